import { formatQuantity } from '@turboprop/aero';
import {
  ok,
  outsideChart,
  STORED_UNITS,
  type PerfTable,
  type Refusal,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { describeKind, tableTitle } from './catalogue.ts';
import { COLUMNS, type ColumnName } from './columns.ts';
import { EDGE_DUST, isWithin, valueOf, type Conditions } from './conditions.ts';
import type { TableCorrection } from './corrections.ts';
import { createInterpolator, type Interpolator } from './interpolator.ts';

export interface Reading<Output extends string> {
  values: Record<Output, number>;
  /** The point that was read, in axis order. */
  point: number[];
  /** Axes on which the manual's note replaced a lower input with the first charted value. */
  heldAxes: string[];
}

/** A table that is ready to be read. */
export interface Chart<Output extends string = string> {
  table: PerfTable;
  title: string;
  /** The aircraft's corrections that bear on this table. Those applied are already in `table`. */
  corrections: readonly TableCorrection[];
  /** Reads by name, checks the chart's bounds, and explains a refusal in the pilot's units. */
  lookUp(conditions: Conditions, units?: UnitPrefs): Result<Reading<Output>>;
  /**
   * For inner loops: reads a point whose values are in the order of `inputs`, whatever axes the
   * table has, and refuses what `lookUp` refuses. Outputs come in the catalogue's order, with NaN
   * for one that the manual leaves out.
   */
  reader(inputs: readonly ColumnName[]): Interpolator;
  /** The bare grid in the table's own axis order, without its bounds or the manual's notes. */
  read: Interpolator;
}

interface Range {
  name: string;
  min?: number;
  max?: number;
}

interface ChartOptions {
  corrections?: readonly TableCorrection[];
  /** The most that the aircraft may weigh, which a modification can put beyond its tables. */
  rampLb?: number;
}

export function createChart<Output extends string = string>(
  table: PerfTable,
  { corrections = [], rampLb = 0 }: ChartOptions = {},
): Chart<Output> {
  const { axes, bounds, outputs } = table;
  const title = tableTitle(table.kind, table.selectors);
  const read = createInterpolator(
    axes.map((axis) => axis.values),
    outputs.length,
    table.data,
  );
  const ranges = axes.map(({ name, values, useFirstBelow }) => ({
    name,
    min: values[0]!,
    max: values[values.length - 1]!,
    useFirstBelow,
  }));

  /** Puts the conditions on the grid, or returns the range that they fall outside. */
  function locate(conditions: Conditions, point: number[], heldAxes?: string[]): Range | undefined {
    for (let axis = 0; axis < ranges.length; axis++) {
      const range = ranges[axis]!;
      const { name, min, max } = range;
      const value = valueOf(name, conditions) ?? NaN;
      if (range.useFirstBelow && value < min - EDGE_DUST) heldAxes?.push(name);
      else if (!isWithin(value, min, max)) return range;
      point[axis] = value < min ? min : value > max ? max : value;
    }
    for (let index = 0; index < bounds.length; index++) {
      const bound = bounds[index]!;
      if (!isWithin(valueOf(bound.name, conditions) ?? NaN, bound.min, bound.max)) return bound;
    }
    return undefined;
  }

  /** A sum of weights can land a hair past a grid line, which must not bring in a blank beyond it. */
  function readOrSnap(point: number[], out: number[]): boolean {
    if (read(point, out)) return true;
    for (let axis = 0; axis < axes.length; axis++) {
      const value = point[axis]!;
      point[axis] = axes[axis]!.values.find((line) => isWithin(value, line, line)) ?? value;
    }
    return read(point, out);
  }

  function refuse({ name, min, max }: Range, conditions: Conditions, units: UnitPrefs): Refusal {
    const { label, quantity } = COLUMNS[name as ColumnName];
    const value = valueOf(name, conditions);
    if (value === undefined || !Number.isFinite(value)) {
      return outsideChart(`${title} needs ${label}.`, { input: name });
    }
    const show = (edge: number, round: 'up' | 'down') =>
      formatQuantity(edge, quantity, units, { round });
    const range = [
      min !== undefined && `from ${show(min, 'up')}`,
      max !== undefined && `up to ${show(max, 'down')}`,
    ].filter(Boolean);
    const given = show(value, value < (min ?? -Infinity) ? 'down' : 'up');
    const charted =
      min === max
        ? `is for ${formatQuantity(min!, quantity, units)} only`
        : `runs ${range.join(' ')}`;
    const isAllowed = name === 'weightLb' && value > (max ?? Infinity) && value <= rampLb;
    const advice = isAllowed ? ` Import "${title}" for this weight from your manual.` : '';
    const detail = `${label} is ${given}; the chart ${charted}.${advice}`;
    return outsideChart(detail, { input: name, min, max });
  }

  function lookUp(conditions: Conditions, units = STORED_UNITS): Result<Reading<Output>> {
    const point: number[] = [];
    const heldAxes: string[] = [];
    const outside = locate(conditions, point, heldAxes);
    if (outside) return refuse(outside, conditions, units);
    const out: number[] = [];
    if (!readOrSnap(point, out)) {
      return outsideChart(`${title}: the chart is blank for these conditions.`);
    }
    const values = {} as Record<Output, number>;
    for (let index = 0; index < outputs.length; index++) {
      values[outputs[index]!.name as Output] = out[index]!;
    }
    return ok({ values, point, heldAxes });
  }

  function reader(inputs: readonly ColumnName[]): Interpolator {
    const conditions: Conditions = {};
    const onGrid: number[] = [];
    const byName: Interpolator = (point, out) => {
      for (let index = 0; index < inputs.length; index++) conditions[inputs[index]!] = point[index];
      return !locate(conditions, onGrid) && readOrSnap(onGrid, out);
    };
    const isBareGrid = bounds.length === 0 && axes.every(({ name }, i) => name === inputs[i]);
    // What the bare grid refuses may still be a hair past an edge, or under the manual's note.
    const readAll: Interpolator = isBareGrid
      ? (point, out) => read(point, out) || byName(point, out)
      : byName;
    const places = describeKind(table.kind).outputs.map((name) =>
      outputs.findIndex((output) => output.name === name),
    );
    if (!places.includes(-1)) return readAll;
    const given: number[] = [];
    return (point, out) => {
      if (!readAll(point, given)) return false;
      for (let index = 0; index < places.length; index++) out[index] = given[places[index]!] ?? NaN;
      return true;
    };
  }

  return { table, title, corrections, lookUp, reader, read };
}
