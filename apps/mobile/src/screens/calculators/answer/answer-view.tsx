import {
  cellParts,
  formatCell,
  type Answer,
  type Comparison,
  type Row as AnswerRow,
} from '@turboprop/calculators';
import { MODELLED_DATA, type Result } from '@turboprop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlagList } from '../../../components/banner.tsx';
import { DataTable } from '../../../components/data-table.tsx';
import { DiagramView } from '../../../components/diagram-view.tsx';
import { Disclaimer } from '../../../components/disclaimer.tsx';
import { Fact, Stat, Tag } from '../../../components/figures.tsx';
import { Card, Grow, Row, Section, Stack } from '../../../components/layout.tsx';
import { Fold } from '../../../components/list-row.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import type { Tone } from '../../../theme/theme.ts';
import { RunwayBars } from './runway-bars.tsx';
import { Working } from './working.tsx';

function Note({ note, level }: AnswerRow) {
  return note ? (
    <Words size="small" tone={level}>
      {note}
    </Words>
  ) : null;
}

interface FigureProps {
  row: AnswerRow;
  hero?: boolean;
  /** One of a single line of figures, which share its width by their lengths and not in columns. */
  inLine?: boolean;
  tone?: Tone;
}

export function Figure({ row, hero, inLine, tone }: FigureProps) {
  const parts = cellParts(row.cell, useUnits());
  return (
    <View style={!hero && (inLine ? styles.inLine : styles.figure)}>
      <Stat hero={hero} label={row.label} tone={tone ?? row.level} {...parts} />
      <Note {...row} />
    </View>
  );
}

function Headline({ answer, caption }: Pick<AnswerViewProps, 'answer' | 'caption'>) {
  const { headline, flags, runway, modelled, besideManual } = answer;
  const [main, ...others] = headline;
  // Whatever raised a red flag, the answer must not look like a good one.
  const red = flags.some((flag) => flag.level === 'danger');
  const mixed = flags.some((flag) => flag.code === 'mixedSources');
  const source = besideManual
    ? 'Modelled, not your manual'
    : mixed
      ? 'Partly modelled'
      : 'Modelled';
  return (
    <Card>
      {caption && (
        <Row>
          <Grow>
            <Words size="strong">{caption}</Words>
          </Grow>
          {modelled && <Tag label={source} tone={besideManual || mixed ? 'caution' : 'note'} />}
        </Row>
      )}
      {main && <Figure hero row={main} tone={red ? 'danger' : undefined} />}
      {runway && <RunwayBars bars={[runway]} bare />}
      {others.length > 0 && (
        <Row wrap style={styles.top}>
          {others.map((row, index) => (
            <Figure key={index} row={row} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function Facts({ rows }: { rows: AnswerRow[] }) {
  const units = useUnits();
  return rows.map((row, index) => (
    <View key={index}>
      <Fact label={row.label} value={formatCell(row.cell, units)} tone={row.level} />
      <View style={styles.note}>
        <Note {...row} />
      </View>
    </View>
  ));
}

function ComparisonTable({ title, columns, rows }: Comparison) {
  const units = useUnits();
  return (
    <Section label={title}>
      <DataTable
        columns={[{ title: '', flex: 1.3 }, ...columns.map((column) => ({ title: column }))]}
        rows={rows.map(({ label, cells, chosen }) => ({
          cells: [label, ...cells.map((cell) => formatCell(cell, units))],
          strong: chosen,
          tone: chosen ? 'accent' : undefined,
        }))}
      />
    </Section>
  );
}

interface AnswerViewProps {
  answer: Answer;
  /** What it was worked for. */
  caption?: string;
  /** The same answer with its working. It is called only when the pilot opens the working. */
  explain: () => Result<Answer>;
  /** For when no form stands above the answer. */
  showInputs?: boolean;
  /** Stands under the flags: what the pilot can do about them. */
  children?: ReactNode;
}

/** Any calculator's answer, in the pilot's units. */
export function AnswerView({ answer, caption, explain, showInputs, children }: AnswerViewProps) {
  const { flags, sections, comparison, runwayEnds, given, sources } = answer;
  return (
    <Stack gap="lg">
      <Headline answer={answer} caption={caption} />
      <FlagList flags={flags} />
      {children}
      {showInputs && (
        <Section label="Inputs">
          <Facts rows={given} />
        </Section>
      )}
      {comparison && <ComparisonTable {...comparison} />}
      {sections.map(({ title, diagram, rows }) => (
        <Section key={title} label={title}>
          {diagram && <DiagramView diagram={diagram} />}
          <Facts rows={rows} />
        </Section>
      ))}
      {runwayEnds && (
        <Section label="Every runway end">
          <RunwayBars bars={runwayEnds} />
        </Section>
      )}
      <Fold icon="function-variant" title="Show the working">
        {!showInputs && <Facts rows={given} />}
        <Working explain={explain} />
      </Fold>
      <Stack gap="xs">
        {sources
          .filter((source) => source !== MODELLED_DATA)
          .map((source) => (
            <Words key={source} size="small">{`Source: ${source}`}</Words>
          ))}
        <Disclaimer sources={answer.modelled ? [MODELLED_DATA] : []} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  inLine: { flexGrow: 1, maxWidth: '100%' },
  figure: { minWidth: '30%', maxWidth: '100%' },
  note: { alignItems: 'flex-end' },
});
