import { scaleOf } from '@turboprop/aero';
import type { PlotScales } from '@turboprop/report/drawing';
import {
  FIELDS,
  showField,
  strideOf,
  type FieldName,
  type Grid,
  type Review,
} from '@turboprop/tables/own';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Line } from 'react-native-svg';
import { IconAction } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { DataTable } from '../../components/data-table.tsx';
import { Grow, Row, Section, Stack } from '../../components/layout.tsx';
import { Plot } from '../../components/plot.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { usePalette } from '../../theme/theme.ts';

const MOST_POINTS = 60;

const optionsOf = (names: readonly FieldName[]) =>
  names.map((name, value) => ({ value, label: FIELDS[name].label }));

/** Joins neighbouring points, and leaves a gap at a blank. */
function segments(xs: number[], ys: (number | null)[], { x, y }: PlotScales) {
  return ys.flatMap((to, index) => {
    const from = ys[index - 1];
    if (from == null || to === null) return [];
    return [{ x1: x(xs[index - 1]!), y1: y(from), x2: x(xs[index]!), y2: y(to) }];
  });
}

/** One line of the table, drawn and listed beside the modelled one. Any line can be stepped to. */
export function GridSlice({
  grid: { axes, outputs, data },
  modelled,
}: {
  grid: Grid;
  modelled: Review['modelled'];
}) {
  const units = useUnits();
  const { accent, muted } = usePalette();
  const [along, setAlong] = useState(0);
  const [output, setOutput] = useState(0);
  const [at, setAt] = useState(axes.map(({ values }) => values.length >> 1));

  const [xName, yName] = [axes[along]!.name, outputs[output]!];
  const values = axes[along]!.values.slice(0, MOST_POINTS);
  const lineOf = (cells: Grid['data']) =>
    values.map((_, step) => {
      const point = at.reduce(
        (sum, index, axis) => sum + (axis === along ? step : index) * strideOf(axes, axis),
        0,
      );
      return cells[point * outputs.length + output] ?? null;
    });
  const [own, model] = [lineOf(data), lineOf(modelled)];
  const xScale = scaleOf(FIELDS[xName].quantity, units);
  const yScale = scaleOf(FIELDS[yName].quantity, units);
  const xs = values.map(xScale.show);
  const shown = (line: Grid['data']) =>
    line.map((cell) => (cell === null ? null : yScale.show(cell)));
  const cellText = (cell: number | null | undefined) =>
    cell == null ? '–' : showField(yName, cell, units);

  return (
    <Section label="Figures">
      {outputs.length > 1 && (
        <Choice label="Show" options={optionsOf(outputs)} value={output} onChange={setOutput} />
      )}
      {axes.length > 1 && (
        <Choice
          label="Along"
          options={optionsOf(axes.map(({ name }) => name))}
          value={along}
          onChange={setAlong}
        />
      )}
      <Stack gap="xs">
        {axes.map(({ name, values: charted }, axis) => {
          if (axis === along) return null;
          const { label } = FIELDS[name];
          const index = at[axis]!;
          const move = (by: number) => () =>
            setAt(at.map((each, i) => (i === axis ? each + by : each)));
          return (
            <Row key={name} gap="xs">
              <Grow>
                <Words tone="note">{label}</Words>
              </Grow>
              <IconAction
                label={`Lower ${label}`}
                icon="chevron-left"
                disabled={index === 0}
                onPress={move(-1)}
              />
              <Words size="strong" style={styles.stepped}>
                {showField(name, charted[index]!, units)}
              </Words>
              <IconAction
                label={`Higher ${label}`}
                icon="chevron-right"
                disabled={index === charted.length - 1}
                onPress={move(1)}
              />
            </Row>
          );
        })}
      </Stack>
      <Plot
        label={`${FIELDS[yName].label} against ${FIELDS[xName].label}, yours and modelled. The table below lists the figures.`}
        x={{ title: `${FIELDS[xName].label} (${xScale.unit})`, values: xs }}
        y={{
          title: `${FIELDS[yName].label} (${yScale.unit})`,
          values: shown([...own, ...model]).filter((cell) => cell !== null),
        }}
      >
        {(scales) => (
          <>
            {segments(xs, shown(model), scales).map((ends) => (
              <Line
                key={ends.x1}
                {...ends}
                stroke={muted}
                strokeWidth={1.5}
                strokeDasharray="5 4"
              />
            ))}
            {segments(xs, shown(own), scales).map((ends) => (
              <Line key={ends.x1} {...ends} stroke={accent} strokeWidth={2} />
            ))}
            {shown(own).map(
              (cell, index) =>
                cell !== null && (
                  <Circle
                    key={index}
                    cx={scales.x(xs[index]!)}
                    cy={scales.y(cell)}
                    r={3}
                    fill={accent}
                  />
                ),
            )}
          </>
        )}
      </Plot>
      <Words size="small">The solid line is yours, and the dashed one is modelled.</Words>
      <DataTable
        columns={[
          { title: FIELDS[xName].label, flex: 1.3 },
          { title: 'Yours' },
          { title: 'Modelled' },
        ]}
        rows={values.map((value, index) => ({
          cells: [showField(xName, value, units), cellText(own[index]), cellText(model[index])],
        }))}
      />
      {axes[along]!.values.length > MOST_POINTS && (
        <Words size="small">These are the first {MOST_POINTS} values.</Words>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ stepped: { minWidth: 76, textAlign: 'center' } });
