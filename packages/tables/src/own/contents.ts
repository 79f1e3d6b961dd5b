import { formatNumber, scaleOf } from '@turboprop/aero';
import {
  MAX_RECORD_CHARS,
  STORED_UNITS,
  TABLE_SET_VERSION,
  type Airframe,
  type Envelope,
  type UnitPrefs,
  type TableSet,
  type Variant,
  type WeightLimits,
} from '@turboprop/domain';
import { aboveEnvelope } from '../airframe-checks.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { caution, showField, type Finding, type Grid } from './grid.ts';
import { shapeOf } from './shapes.ts';
import { isPart, slotKey, type Part, type Slot } from './slots.ts';

/** The tables and loading data of a set, or of a cycle. */
export type Contents = Pick<TableSet, 'tables' | Part>;

/** The least and the greatest arm at which the polygon meets this weight. */
function limitsAt(envelope: Envelope, weightLb: number): number[] {
  const arms = envelope.flatMap((from, index) => {
    const to = envelope[(index + 1) % envelope.length]!;
    if (from.weightLb === weightLb) return [from.armIn];
    const share = (weightLb - from.weightLb) / (to.weightLb - from.weightLb);
    return share > 0 && share < 1 ? [from.armIn + share * (to.armIn - from.armIn)] : [];
  });
  return [Math.min(...arms), Math.max(...arms)];
}

function partRows({ limits, envelope, fuelMoments }: Contents, part: Part) {
  if (part === 'limits') {
    const names = shapeOf(part).outputs as (keyof WeightLimits)[];
    return limits && { values: [], data: names.map((name) => limits[name]) };
  }
  if (part === 'fuelMoments') {
    if (!fuelMoments) return undefined;
    const values = fuelMoments.map(({ fuelLb }) => fuelLb);
    return { values, data: fuelMoments.map(({ momentLbIn }) => momentLbIn) };
  }
  if (!envelope) return undefined;
  const values = [...new Set(envelope.map(({ weightLb }) => weightLb))].sort((a, b) => a - b);
  return { values, data: values.flatMap((weightLb) => limitsAt(envelope, weightLb)) };
}

/** What the contents hold in a slot, if anything. */
export function gridOf(contents: Contents, slot: Slot): Grid | undefined {
  if (isPart(slot.kind)) {
    const rows = partRows(contents, slot.kind);
    if (!rows) return undefined;
    const { usualAxes, outputs } = shapeOf(slot.kind);
    const axes = usualAxes.map((name) => ({ name, values: rows.values }));
    return { axes, outputs, data: rows.data, bounds: [], conditions: [] };
  }
  const table = contents.tables.find((each) => slotKey(each) === slotKey(slot));
  if (!table) return undefined;
  const withoutUnit = <T extends { name: string; unit: string }>({ unit, name, ...rest }: T) => ({
    name: name as FieldName,
    ...rest,
  });
  return {
    axes: table.axes.map(withoutUnit),
    outputs: table.outputs.map(({ name }) => name as FieldName),
    data: table.data,
    bounds: table.bounds.map(withoutUnit),
    conditions: table.conditions,
  };
}

/** Up the forward limit and down the aft one, leaving out rows where a limit does not turn. */
function toEnvelope({ axes, data }: Grid): Envelope {
  const side = (output: number) =>
    axes[0]!.values
      .map((weightLb, row) => ({ weightLb, armIn: data[row * 2 + output]! }))
      .filter(
        ({ armIn }, row, all) => armIn !== all[row - 1]?.armIn || armIn !== all[row + 1]?.armIn,
      );
  return [...side(0), ...side(1).reverse()];
}

type Named = Pick<TableSet, 'name' | 'revision'>;

const sourceOf = ({ name, revision }: Named) => ({ kind: 'imported' as const, name, revision });

export function withoutSlot<T extends Contents>(set: T, slot: Slot): T {
  if (isPart(slot.kind)) return { ...set, [slot.kind]: undefined };
  return { ...set, tables: set.tables.filter((table) => slotKey(table) !== slotKey(slot)) };
}

/** The set with this grid in the slot, in place of whatever was there. */
export function withGrid<T extends Contents & Named & { variant: Variant }>(
  set: T,
  slot: Slot,
  grid: Grid,
): T {
  const { kind, selectors } = slot;
  const { axes, outputs, data, bounds, conditions } = grid;
  if (kind === 'envelope') return { ...set, envelope: toEnvelope(grid) };
  if (kind === 'limits') {
    return { ...set, limits: Object.fromEntries(outputs.map((name, i) => [name, data[i]])) };
  }
  if (kind === 'fuelMoments') {
    const rows = axes[0]!.values.map((fuelLb, row) => ({ fuelLb, momentLbIn: data[row]! }));
    // Manuals leave out the row for empty tanks.
    return {
      ...set,
      fuelMoments: rows[0]!.fuelLb > 0 ? [{ fuelLb: 0, momentLbIn: 0 }, ...rows] : rows,
    };
  }
  const withUnit = <C extends { name: FieldName }>({ name, ...rest }: C) => ({
    name,
    unit: scaleOf(FIELDS[name].quantity, STORED_UNITS).unit,
    ...rest,
  });
  const table = {
    id: `${set.variant}/${slotKey(slot)}`,
    variant: set.variant,
    kind,
    selectors,
    axes: axes.map(withUnit),
    outputs: outputs.map((name) => withUnit({ name })),
    bounds: bounds.map(withUnit),
    data,
    conditions,
    source: sourceOf(set),
  };
  return { ...set, version: TABLE_SET_VERSION, tables: [...withoutSlot(set, slot).tables, table] };
}

/** Why a set cannot be stored, if it is longer than a record may be. */
export function overflowOf(set: TableSet): string | undefined {
  const length = JSON.stringify(set).length;
  if (length <= MAX_RECORD_CHARS) return undefined;
  const megabytes = (count: number) => formatNumber(count / 1e6, { digits: 1, round: 'up' });
  return `With this table the set would take ${megabytes(length)} MB, and a set may take ${megabytes(MAX_RECORD_CHARS)} MB. Give the table fewer rows, or remove another from the set.`;
}

/** Why a set's own weight limits cannot be used, if its envelope does not reach them. */
export const conflictOf = (
  { limits, envelope }: Contents,
  published: Airframe,
  units?: UnitPrefs,
): string | undefined =>
  limits && aboveEnvelope({ limits, envelope: envelope ?? published.envelope }, units);

/** A replacement keeps the manual's notes of the table before it, where it starts at the same value. */
export const withNotesOf = (grid: Grid, before: Grid | undefined): Grid => ({
  ...grid,
  axes: grid.axes.map((axis) => {
    const old = before?.axes.find(({ name }) => name === axis.name);
    return old?.useFirstBelow && old.values[0] === axis.values[0]
      ? { ...axis, useFirstBelow: true }
      : axis;
  }),
});

/** Asks about each such note that the replacement does not keep. */
export const lostNotes = (grid: Grid, before: Grid | undefined, units: UnitPrefs): Finding[] =>
  (before?.axes ?? [])
    .filter(
      ({ name, useFirstBelow }) =>
        useFirstBelow && grid.axes.some((axis) => axis.name === name && !axis.useFirstBelow),
    )
    .map(({ name, values }) =>
      caution(
        `The table that this replaces uses ${showField(name, values[0]!, units)} for any ${FIELDS[name].label} below it. This one starts elsewhere: turn its note on if your manual has one.`,
      ),
    );

/** Each table names its set, so a new name or revision goes to all of them. */
export const renamed = (set: TableSet, naming: Named): TableSet => ({
  ...set,
  ...naming,
  tables: set.tables.map((table) => ({ ...table, source: sourceOf(naming) })),
});
