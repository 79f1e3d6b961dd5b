import { tableKindSchema, type Selectors, type TableKind } from '@turboprop/domain';
import { describeKind, selectorCombinations, tableKey, tableTitle } from '../catalogue.ts';
import type { FieldName } from './fields.ts';

/** The loading data that a set can replace. Each is typed as a small table. */
const PARTS = {
  limits: {
    title: 'Weight limits',
    axes: [],
    outputs: ['rampLb', 'takeoffLb', 'landingLb', 'zeroFuelLb', 'usableFuelLb'],
  },
  envelope: { title: 'CG envelope', axes: ['weightLb'], outputs: ['forwardIn', 'aftIn'] },
  fuelMoments: { title: 'Fuel moments', axes: ['fuelLb'], outputs: ['momentLbIn'] },
} as const;

export type Part = keyof typeof PARTS;
export type SlotKind = TableKind | Part;

/** One thing that a set can hold: a table, or a part of the loading data. */
export interface Slot {
  kind: SlotKind;
  selectors: Selectors;
}

export const SLOT_KINDS: SlotKind[] = [
  ...tableKindSchema.options,
  ...(Object.keys(PARTS) as Part[]),
];

export const isPart = (kind: SlotKind): kind is Part => kind in PARTS;

export const kindTitle = (kind: SlotKind): string =>
  (isPart(kind) ? PARTS[kind] : describeKind(kind)).title;

export const selectorsOf = (kind: SlotKind) => (isPart(kind) ? {} : describeKind(kind).selectors);

export const slotsOf = (kind: SlotKind): Slot[] =>
  (isPart(kind) ? [{}] : selectorCombinations(kind)).map((selectors) => ({ kind, selectors }));

export const slotKey = ({ kind, selectors }: Slot): string =>
  isPart(kind) ? kind : tableKey(kind, selectors);

export const slotTitle = ({ kind, selectors }: Slot): string =>
  isPart(kind) ? kindTitle(kind) : tableTitle(kind, selectors);

/** The columns of a kind of table. */
export interface Shape {
  /** The bundled table's axes. */
  usualAxes: readonly FieldName[];
  /** Those that no manual leaves out. OAT and ISA deviation stand for each other. */
  requiredAxes: readonly FieldName[];
  /** Every axis that is accepted, in the order of the stored table. */
  allowedAxes: readonly FieldName[];
  outputs: readonly FieldName[];
}

const CORRECTION = ['pressureAltitudeFt', 'weightLb'] as const;

const OPTIONAL_AXES: Partial<Record<TableKind, readonly FieldName[]>> = {
  takeoffSlope: CORRECTION,
  takeoffWind: [...CORRECTION, 'slopePct'],
  takeoffDistanceSlope: CORRECTION,
  takeoffDistanceWind: CORRECTION,
  accelerateStopSlope: CORRECTION,
  accelerateStopWind: CORRECTION,
  accelerateGoSlope: CORRECTION,
  accelerateGoWind: CORRECTION,
  landingSlope: CORRECTION,
  landingWind: CORRECTION,
  cruise: ['weightLb'],
  holding: ['isaDevC', 'weightLb'],
  descent: ['isaDevC'],
  landing: ['weightLb'],
  landingReverse: ['weightLb'],
};

const CONDITIONS = ['pressureAltitudeFt', 'oatC', 'isaDevC', 'weightLb'] as const;

/** Axes that a manual may add. Each is one that every reader of that table knows. */
const EXTRA_AXES: Partial<Record<TableKind, readonly FieldName[]>> = {
  // A ceiling has no altitude at which to turn an OAT into an ISA deviation.
  serviceCeiling: [],
  singleEngineCeiling: [],
  stall: [],
  takeoffClimbWeight: ['isaDevC'],
  torque: ['oatC'],
  descent: ['oatC'],
};

export const isTemperature = (name: FieldName): boolean => name === 'oatC' || name === 'isaDevC';

export function shapeOf(kind: SlotKind): Shape {
  const { axes, outputs } = isPart(kind) ? PARTS[kind] : describeKind(kind);
  if (isPart(kind)) return { usualAxes: axes, requiredAxes: axes, allowedAxes: axes, outputs };
  const usualAxes: readonly FieldName[] = axes;
  const allowed = [...usualAxes, ...(EXTRA_AXES[kind] ?? CONDITIONS)];
  const order: FieldName[] = [...new Set([...usualAxes, ...CONDITIONS])];
  return {
    usualAxes,
    requiredAxes: usualAxes.filter((name) => !OPTIONAL_AXES[kind]?.includes(name)),
    allowedAxes: order.filter((name) => allowed.includes(name)),
    outputs,
  };
}

/** Where a manual may say "below this, use this". For wind or slope that would never be safe. */
export const mayUseFirstBelow = (kind: SlotKind, axis: FieldName): boolean =>
  !isPart(kind) && (CONDITIONS as readonly FieldName[]).includes(axis);
