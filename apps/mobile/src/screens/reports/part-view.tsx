import type { ReportPart, Row as FigureRow } from '@turboprop/domain';
import { showTable } from '@turboprop/report';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Banner, FlagList } from '../../components/banner.tsx';
import { DataTable } from '../../components/data-table.tsx';
import { DiagramView } from '../../components/diagram-view.tsx';
import { Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { EnvelopeView } from '../aircraft/load/envelope-view.tsx';
import { LoadingTable } from '../aircraft/load/loading-table.tsx';
import { Facts, Figure } from '../calculators/answer/answer-view.tsx';

function PartWorking({ part: { title, given = [], working } }: { part: ReportPart }) {
  const [open, setOpen] = useState(false);
  const label = open ? 'Hide the working' : 'Show the working';
  return (
    <>
      <Action
        kind="quiet"
        label={label}
        spokenLabel={`${label}: ${title}`}
        onPress={() => setOpen(!open)}
      />
      {open && <Facts rows={given} />}
      {open &&
        working?.map((step, index) => (
          <View key={index}>
            <Words size="strong">{`${index + 1}. ${step.title}`}</Words>
            <Words size="small">{step.text}</Words>
          </View>
        ))}
    </>
  );
}

const FIGURES_IN_LINE = 3;

/** What does not fit on one line goes above it, so that V1, VR and V2 stay together. */
function Headline({ rows, red }: { rows: FigureRow[]; red: boolean }) {
  const figures = rows.map((row, index) => (
    <Figure key={index} inLine row={row} tone={index === 0 && red ? 'danger' : undefined} />
  ));
  return (
    <>
      {figures.slice(0, -FIGURES_IN_LINE)}
      <Row wrap style={styles.headline}>
        {figures.slice(-FIGURES_IN_LINE)}
      </Row>
    </>
  );
}

/** One result of a report, whatever its kind. */
export function PartView({ part }: { part: ReportPart }) {
  const units = useUnits();
  const {
    title,
    missing,
    flags = [],
    headline,
    raw,
    groups,
    table,
    loading,
    given,
    sources,
  } = part;
  const red = flags.some(({ level }) => level === 'danger');
  const shown = table && showTable(table, units);
  return (
    <>
      <Words size="heading" role="heading" aria-level={3}>
        {title}
      </Words>
      {missing && (
        <Banner tone={missing.level ?? 'note'} message={missing.message} detail={missing.detail} />
      )}
      <FlagList flags={flags} />
      {headline && <Headline rows={headline} red={red} />}
      {raw ? (
        <Words selectable style={styles.raw}>
          {raw}
        </Words>
      ) : null}
      {groups?.map((group, index) => (
        <Stack key={index} gap="sm">
          {group.title ? <Words size="label">{group.title}</Words> : null}
          {group.diagram && <DiagramView diagram={group.diagram} />}
          <Facts rows={group.rows} />
        </Stack>
      ))}
      {shown && (
        <DataTable
          columns={shown.columns.map((column, index) => ({
            title: column,
            flex: index === 0 ? 1.4 : 1,
          }))}
          rows={shown.rows}
        />
      )}
      {loading && (
        <>
          <EnvelopeView envelope={loading.envelope} balance={loading} units={units} />
          <LoadingTable balance={loading} units={units} />
        </>
      )}
      {sources?.length ? (
        <View>
          {sources.map((source) => (
            <Words
              key={source}
              size="small"
              tone={part.warnings?.includes(source) ? 'caution' : undefined}
            >
              {source}
            </Words>
          ))}
        </View>
      ) : null}
      {given && <PartWorking part={part} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start' },
  raw: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 14 },
});
