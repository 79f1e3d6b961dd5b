import { formatQuantity, isaDeviationC, isaTempC } from '@turboprop/aero';
import {
  ok,
  outsideChart,
  STORED_UNITS,
  type PerfTable,
  type Refusal,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { tableTitle } from './catalogue.ts';
import { COLUMNS, type ColumnName } from './columns.ts';
import { createInterpolator, type Interpolator } from './interpolator.ts';

/** Conditions by name. A table takes the ones that it has axes for. */
export type Conditions = Partial<Record<ColumnName, number>>;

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
  /** Reads by name, checks the chart's bounds, and explains a refusal in the pilot's units. */
  lookUp(conditions: Conditions, units?: UnitPrefs): Result<Reading<Output>>;
  /** The bare grid, in the table's own axis and output order, for inner loops. */
  read: Interpolator;
}

/** A unit conversion can leave an input this far past the edge that it stands on. */
const EDGE_DUST = 1e-9;

/** Given the altitude, either way of stating the temperature gives the other. */
function valueOf(name: string, conditions: Conditions): number | undefined {
  const { pressureAltitudeFt: altitude, oatC, isaDevC } = conditions;
  const given = conditions[name as ColumnName];
  if (given !== undefined || altitude === undefined) return given;
  if (name === 'oatC' && isaDevC !== undefined) return isaTempC(altitude) + isaDevC;
  if (name === 'isaDevC' && oatC !== undefined) return isaDeviationC(altitude, oatC);
  return undefined;
}

export function createChart<Output extends string = string>(table: PerfTable): Chart<Output> {
  const title = tableTitle(table.kind, table.selectors);
  const read = createInterpolator(
    table.axes.map((axis) => axis.values),
    table.outputs.length,
    table.data,
  );

  function refuse(
    input: string,
    value: number | undefined,
    { min, max }: { min?: number; max?: number },
    units: UnitPrefs,
  ): Refusal {
    const { label, quantity } = COLUMNS[input as ColumnName];
    if (value === undefined) return outsideChart(`${title} needs ${label}.`, { input });
    const show = (edge: number, round: 'up' | 'down') =>
      formatQuantity(edge, quantity, units, { round });
    const range = [
      min !== undefined && `from ${show(min, 'up')}`,
      max !== undefined && `up to ${show(max, 'down')}`,
    ].filter(Boolean);
    const given = show(value, value < (min ?? -Infinity) ? 'down' : 'up');
    return outsideChart(`${label} is ${given}; the chart runs ${range.join(' ')}.`, {
      input,
      min,
      max,
    });
  }

  function lookUp(conditions: Conditions, units = STORED_UNITS): Result<Reading<Output>> {
    const point: number[] = [];
    const heldAxes: string[] = [];
    for (const { name, values, useFirstBelow } of table.axes) {
      const value = valueOf(name, conditions);
      const min = values[0]!;
      const max = values[values.length - 1]!;
      const held = useFirstBelow && value !== undefined && value < min - EDGE_DUST;
      if (held) heldAxes.push(name);
      else if (value === undefined || !(value >= min - EDGE_DUST && value <= max + EDGE_DUST)) {
        return refuse(name, value, { min, max }, units);
      }
      point.push(Math.min(max, Math.max(min, value!)));
    }
    for (const bound of table.bounds) {
      const value = valueOf(bound.name, conditions);
      const { min = -Infinity, max = Infinity } = bound;
      if (value === undefined || value < min - EDGE_DUST || value > max + EDGE_DUST) {
        return refuse(bound.name, value, bound, units);
      }
    }
    const out: number[] = [];
    if (!read(point, out))
      return outsideChart(`${title}: the chart is blank for these conditions.`);
    const values = {} as Record<Output, number>;
    table.outputs.forEach(({ name }, index) => (values[name as Output] = out[index]!));
    return ok({ values, point, heldAxes });
  }

  return { table, title, lookUp, read };
}
