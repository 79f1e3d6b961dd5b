import type { FlightReport } from '@turboprop/domain';
import { ageNotes, describeFetch, isReportStale, NO_RED_FLAGS } from '@turboprop/report';
import { Banner, FlagList } from '../../components/banner.tsx';
import { SourceTag } from '../../components/disclaimer.tsx';
import { Tag } from '../../components/figures.tsx';
import { Card, Row, Stack } from '../../components/layout.tsx';
import { SideProfile } from '../../components/side-profile.tsx';
import { Words } from '../../components/words.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { PartView } from './part-view.tsx';

/** What a report is of, its labels, and every flag. */
export function ReportHead({ report }: { report: FlightReport }) {
  const { title, aircraft, labels, flags } = report;
  const now = useNow();
  const stale = isReportStale(report, now);
  return (
    <>
      <Stack gap="xs">
        <Words size="title" role="heading" aria-level={2}>
          {title}
        </Words>
        <Words>{aircraft}</Words>
        <Words size="small">{describeFetch(report)}</Words>
        <Row wrap gap="xs">
          {stale && <Tag tone="caution" label="Stale" />}
          {labels.map((label) => (
            <SourceTag key={label} source={label} />
          ))}
        </Row>
        {ageNotes(report, now).map((note) => (
          <Words key={note} size="small" tone="caution">
            {note}
          </Words>
        ))}
      </Stack>
      <Stack gap="sm">
        {!flags.some(({ level }) => level === 'danger') && (
          <Banner tone="note" message={NO_RED_FLAGS} />
        )}
        <FlagList flags={flags} />
      </Stack>
    </>
  );
}

/** The flight in brief. */
export function ReportSummary({ report: { summary, profile } }: { report: FlightReport }) {
  return (
    <Card>
      <PartView part={summary} />
      <SideProfile profile={profile} />
    </Card>
  );
}
