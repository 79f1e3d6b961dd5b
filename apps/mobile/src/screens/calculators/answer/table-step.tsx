import { formatNumber, formatQuantity, quantityParts, scaleOf } from '@turboprop/aero';
import { COLUMNS, sourceLabel, type ColumnName, type TableWorking } from '@turboprop/tables';
import { useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Choice } from '../../../components/choice.tsx';
import { DataTable } from '../../../components/data-table.tsx';
import { Fact } from '../../../components/figures.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { CurveChart } from './curve-chart.tsx';

/** A correction can rest on 32 cells, which would bury the steps after it. */
const CELLS_SHOWN = 8;

/** One look-up: where the inputs fall, the cells around them, and the curve with the point on it. */
export function TableStep({ working }: { working: TableWorking }) {
  const { source, conditions, notes, axes, outputs, corners, curve } = working;
  const units = useUnits();
  const [shown, setShown] = useState(outputs.findIndex(({ name }) => name === curve.output));
  const [cellsOpen, setCellsOpen] = useState(corners.length <= CELLS_SHOWN);

  /** A decimal where the figure is small enough for it to matter. */
  const fine = (name: ColumnName, value: number) => {
    const { quantity } = COLUMNS[name];
    const size = Math.abs(scaleOf(quantity, units).show(value));
    const whole = size >= 1000 || Math.abs(size - Math.round(size)) < 0.005;
    return [value, quantity, units, { digits: whole ? 0 : size < 10 ? 2 : 1 }] as const;
  };
  const withUnit = (name: ColumnName, value: number) => formatQuantity(...fine(name, value));
  const bare = (name: ColumnName, value: number) => quantityParts(...fine(name, value)).value;
  const output = outputs[shown]!;
  /** A cell is named by the axes that it differs from its neighbours on. */
  const nameCell = (at: number[]) =>
    axes
      .flatMap(({ name, low, high }, axis) =>
        low === high && corners.length > 1 ? [] : withUnit(name, at[axis]!).replace(' ', '\u00a0'),
      )
      .join(', ');

  return (
    <>
      <Words size="small">{[`Source: ${sourceLabel(source)}`, ...conditions].join('. ')}</Words>
      {notes.map((note) => (
        <Words key={note} size="small" tone="caution">
          {note}
        </Words>
      ))}
      {outputs.map(({ name, value }) => (
        <Fact key={name} label={COLUMNS[name].label} value={withUnit(name, value)} tone="accent" />
      ))}
      <CurveChart curve={curve} />
      <DataTable
        columns={[
          { title: 'Read at', flex: 2 },
          { title: 'Between', flex: 2 },
          { title: 'Fraction', flex: 1.1 },
        ]}
        rows={axes.map(({ name, value, low, high, fraction }) => ({
          cells: [
            `${COLUMNS[name].label}\n${withUnit(name, value)}`,
            low === high ? 'On the line' : `${bare(name, low)} and ${bare(name, high)}`,
            formatNumber(fraction, { digits: 3 }),
          ],
        }))}
      />
      {outputs.length > 1 && (
        <Choice
          label="Cells for"
          options={outputs.map(({ name }, index) => ({ value: index, label: COLUMNS[name].label }))}
          value={shown}
          onChange={setShown}
        />
      )}
      {cellsOpen ? (
        <DataTable
          columns={[
            { title: 'Cell', flex: 3.2 },
            { title: 'Share', flex: 1.2 },
            { title: 'Value', flex: 1.7 },
          ]}
          rows={[
            ...corners.map(({ at, weight, values }) => ({
              cells: [
                nameCell(at),
                formatNumber(weight, { digits: 4 }),
                withUnit(output.name, values[shown]!),
              ],
            })),
            {
              cells: ['Each value times its share', '', withUnit(output.name, output.value)],
              strong: true,
            },
          ]}
        />
      ) : (
        <Action label={`Show the ${corners.length} cells`} onPress={() => setCellsOpen(true)} />
      )}
    </>
  );
}
