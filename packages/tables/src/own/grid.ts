import { formatQuantity } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { FIELDS, type FieldName } from './fields.ts';

export const MAX_CELLS = 200_000;

interface GridAxis {
  name: FieldName;
  values: number[];
  useFirstBelow?: boolean;
}

/** A table or a part of the loading data as plain rows and columns, laid out as a `PerfTable` is. */
export interface Grid {
  axes: GridAxis[];
  outputs: readonly FieldName[];
  data: (number | null)[];
  bounds: { name: FieldName; min?: number; max?: number }[];
  conditions: string[];
}

/** Something about an import that the pilot should know. It never stops the import. */
export interface Finding {
  level: 'caution' | 'note';
  message: string;
}

export const caution = (message: string): Finding => ({ level: 'caution', message });
export const note = (message: string): Finding => ({ level: 'note', message });

export const pointCount = (axes: readonly GridAxis[]): number =>
  axes.reduce((count, { values }) => count * values.length, 1);

/** How many points apart two neighbours on this axis are. */
export const strideOf = (axes: readonly GridAxis[], axis: number): number =>
  pointCount(axes.slice(axis + 1));

/** Every point of the grid, in the order of its data. */
export const pointsOf = (axes: readonly GridAxis[]): number[][] =>
  axes.reduce<number[][]>(
    (points, { values }) => points.flatMap((point) => values.map((value) => [...point, value])),
    [[]],
  );

/** The point at this place in the order of the grid's data. */
export const pointAt = (axes: readonly GridAxis[], place: number): number[] =>
  axes.map(({ values }, axis) => values[Math.floor(place / strideOf(axes, axis)) % values.length]!);

export const showField = (name: FieldName, value: number, units: UnitPrefs): string =>
  formatQuantity(value, FIELDS[name].quantity, units);

/** "Pressure altitude 4,000 ft, OAT 20 °C". */
export const showPoint = (
  axes: readonly { name: FieldName }[],
  point: readonly number[],
  units: UnitPrefs,
): string =>
  axes
    .map(({ name }, axis) => `${FIELDS[name].label} ${showField(name, point[axis]!, units)}`)
    .join(', ');
