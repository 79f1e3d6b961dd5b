import { isaDeviationC, isaTempC } from '@turboprop/aero';
import type { PerfTable } from '@turboprop/domain';
import type { ColumnName } from './columns.ts';

/** Conditions by name. A table takes the ones that it has axes for. */
export type Conditions = Partial<Record<ColumnName, number>>;

/** A unit conversion can leave an input this far past the edge that it stands on. */
export const EDGE_DUST = 1e-9;

/** Given the altitude, either way of stating the temperature gives the other. */
export function valueOf(name: string, conditions: Conditions): number | undefined {
  const given = conditions[name as ColumnName];
  if (given !== undefined) return given;
  const { pressureAltitudeFt: altitude, oatC, isaDevC } = conditions;
  if (altitude === undefined) return undefined;
  if (name === 'oatC' && isaDevC !== undefined) return isaTempC(altitude) + isaDevC;
  if (name === 'isaDevC' && oatC !== undefined) return isaDeviationC(altitude, oatC);
  return undefined;
}

export const isWithin = (value: number, min = -Infinity, max = Infinity): boolean =>
  value >= min - EDGE_DUST && value <= max + EDGE_DUST;

/** Names the values of a point that is in the table's axis order. */
export const conditionsAt = (table: PerfTable, point: readonly number[]): Conditions =>
  Object.fromEntries(table.axes.map(({ name }, index) => [name, point[index]]));
