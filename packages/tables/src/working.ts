import { formatQuantity } from '@turboprop/aero';
import { STORED_UNITS, tableSourceSchema, type Axis, type UnitPrefs } from '@turboprop/domain';
import { z } from 'zod';
import type { Chart, Reading } from './chart.ts';
import { COLUMNS, columnNameSchema, type ColumnName } from './columns.ts';
import { conditionsAt, isWithin, valueOf } from './conditions.ts';

const curveSchema = z.object({
  axis: columnNameSchema,
  output: columnNameSchema,
  /** One for each charted value of the axis. `y` is null where the chart gives no answer. */
  points: z.array(z.object({ x: z.number(), y: z.number().nullable() })),
  at: z.object({ x: z.number(), y: z.number() }),
});
export type Curve = z.infer<typeof curveSchema>;

/** How one look-up came to its answer. Every figure is in stored units. */
export const tableWorkingSchema = z.object({
  title: z.string(),
  source: tableSourceSchema,
  conditions: z.array(z.string()),
  axes: z.array(
    z.object({
      name: columnNameSchema,
      value: z.number(),
      /** The charted values on either side, which are equal on a grid line. */
      low: z.number(),
      high: z.number(),
      fraction: z.number(),
      /** The manual's note put `value` in place of a lower input. */
      held: z.boolean(),
    }),
  ),
  outputs: z.array(z.object({ name: columnNameSchema, value: z.number() })),
  /** The cells that have any weight: `at` follows `axes`, and `values` follows `outputs`. */
  corners: z.array(
    z.object({ at: z.array(z.number()), weight: z.number(), values: z.array(z.number()) }),
  ),
  notes: z.array(z.string()),
  curve: curveSchema,
});
export type TableWorking = z.infer<typeof tableWorkingSchema>;

function bracket({ values }: Axis, value: number) {
  const index = values.findIndex((charted) => charted >= value);
  const high = values[index]!;
  const low = high === value ? high : values[index - 1]!;
  return { low, high, fraction: low === high ? 0 : (value - low) / (high - low) };
}

/** Says, for each held axis, which charted value stood in for the input. */
export function heldAxisNotes(
  { table }: Chart,
  heldAxes: readonly string[],
  units: UnitPrefs = STORED_UNITS,
): string[] {
  return table.axes
    .filter(({ name }) => heldAxes.includes(name))
    .map(({ name, values }) => {
      const { label, quantity } = COLUMNS[name as ColumnName];
      const first = formatQuantity(values[0]!, quantity, units);
      return `${label} is below the chart: the figures for ${first} are used, by the manual's note.`;
    });
}

/** One output at each charted value of one axis, with the other axes as they are at `point`. */
function traceCurve(
  { table, read }: Chart,
  point: readonly number[],
  axis: number,
  output: number,
): Curve['points'] {
  const out: number[] = [];
  return table.axes[axis]!.values.map((x) => {
    const moved = point.map((value, index) => (index === axis ? x : value));
    const inBounds = table.bounds.every(({ name, min, max }) => {
      const value = valueOf(name, conditionsAt(table, moved));
      return value === undefined || isWithin(value, min, max);
    });
    return { x, y: inBounds && read(moved, out) ? out[output]! : null };
  });
}

export interface WorkingOptions {
  /** The curve's axis and output. Each defaults to the table's first, also if it has no such one. */
  along?: ColumnName;
  output?: ColumnName;
  /** For the wording of the notes. */
  units?: UnitPrefs;
}

/** The working of a reading, as plain data. A look-up never pays for it. */
export function explainReading(
  chart: Chart,
  { point, values, heldAxes }: Reading<string>,
  { along, output, units }: WorkingOptions = {},
): TableWorking {
  const { table, title, read } = chart;
  const axes = table.axes.map((axis, index) => ({
    name: axis.name as ColumnName,
    value: point[index]!,
    ...bracket(axis, point[index]!),
    held: heldAxes.includes(axis.name),
  }));
  const outputs = table.outputs.map(({ name }) => ({
    name: name as ColumnName,
    value: values[name]!,
  }));

  let corners = [{ at: [] as number[], weight: 1 }];
  for (const { low, high, fraction } of axes) {
    corners = corners.flatMap(({ at, weight }) => [
      { at: [...at, low], weight: weight * (1 - fraction) },
      ...(low === high ? [] : [{ at: [...at, high], weight: weight * fraction }]),
    ]);
  }

  const indexOf = (columns: { name: string }[], wanted?: string) =>
    Math.max(
      0,
      columns.findIndex(({ name }) => name === wanted),
    );
  const curveAxis = indexOf(axes, along);
  const curveOutput = indexOf(outputs, output);

  return {
    title,
    source: table.source,
    conditions: table.conditions,
    axes,
    outputs,
    corners: corners.map((corner) => {
      const cell: number[] = [];
      read(corner.at, cell);
      return { ...corner, values: cell };
    }),
    notes: heldAxisNotes(chart, heldAxes, units),
    curve: {
      axis: axes[curveAxis]!.name,
      output: outputs[curveOutput]!.name,
      points: traceCurve(chart, point, curveAxis, curveOutput),
      at: { x: point[curveAxis]!, y: outputs[curveOutput]!.value },
    },
  };
}
