import type { FlightReport } from '@turboprop/domain';
import { describeGeneration, describeGist, LEVEL_WORDS } from '@turboprop/report';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Tag } from '../../components/figures.tsx';
import { Stack } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Panes } from '../../components/panes.tsx';
import { Words } from '../../components/words.tsx';
import { FrozenUnits } from '../../hooks/use-settings.ts';
import { SPACE, usePalette, useWide } from '../../theme/theme.ts';
import { KneeboardView } from './kneeboard-view.tsx';
import { PartView } from './part-view.tsx';
import { ReportHead, ReportSummary } from './report-overview.tsx';

interface ReportViewProps {
  report: FlightReport;
  /** For a report that is itself a pane. */
  column?: boolean;
  /** What follows from the flight. It stands after the summary, or beside it. */
  onward?: ReactNode;
  children?: ReactNode;
}

/** A whole report, for its owner and for whoever has its link. The children stand above the disclaimer. */
export function ReportView({ report, column, onward, children }: ReportViewProps) {
  const { units } = report;
  const { raised } = usePalette();
  const beside = useWide() && !column;
  const overview = (
    <>
      <ReportHead report={report} />
      <ReportSummary report={report} />
      {!beside && onward}
      {report.kneeboard && <KneeboardView kneeboard={report.kneeboard} />}
    </>
  );
  const sections = (
    <>
      {beside && onward}
      <Stack gap="sm">
        {report.sections.map((section) => (
          <Fold
            key={section.title}
            title={section.title}
            detail={describeGist(section, units)}
            trailing={
              section.level && <Tag tone={section.level} label={LEVEL_WORDS[section.level]} />
            }
          >
            {section.parts.map((part, index) => (
              <Stack key={index} style={[styles.part, { borderTopColor: raised }]}>
                <PartView part={part} />
              </Stack>
            ))}
          </Fold>
        ))}
      </Stack>
      {children}
      <Stack gap="xs">
        <Words size="small">{describeGeneration(report)}</Words>
        <Disclaimer sources={report.labels} />
      </Stack>
    </>
  );
  return (
    <FrozenUnits value={units}>
      {column ? (
        <>
          {overview}
          {sections}
        </>
      ) : (
        <Panes aside={sections}>{overview}</Panes>
      )}
    </FrozenUnits>
  );
}

const styles = StyleSheet.create({ part: { borderTopWidth: 1, paddingTop: SPACE.md } });
