import type { TableKind } from '@turboprop/domain';
import { describeKind, isCorrection } from '../catalogue.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { isPart, type Part, type SlotKind } from './slots.ts';

/** The columns of a kind of table. */
export interface Shape {
  /** The bundled table's axes. */
  usualAxes: readonly FieldName[];
  /** Those that no manual leaves out. OAT and ISA deviation stand for each other. */
  requiredAxes: readonly FieldName[];
  /** Every axis that is accepted, in the order of the stored table. */
  allowedAxes: readonly FieldName[];
  outputs: readonly FieldName[];
  /** The figures without which the table is of no use. */
  requiredOutputs: readonly FieldName[];
}

const PARTS: Record<Part, Record<'axes' | 'outputs', readonly FieldName[]>> = {
  limits: { axes: [], outputs: ['rampLb', 'takeoffLb', 'landingLb', 'zeroFuelLb', 'usableFuelLb'] },
  envelope: { axes: ['weightLb'], outputs: ['forwardIn', 'aftIn'] },
  fuelMoments: { axes: ['fuelLb'], outputs: ['momentLbIn'] },
};

const OPTIONAL_AXES: Partial<Record<TableKind, readonly FieldName[]>> = {
  cruise: ['weightLb'],
  holding: ['isaDevC', 'weightLb'],
  descent: ['isaDevC'],
  landing: ['weightLb'],
  landingReverse: ['weightLb'],
};

/** Results go without these, except that an indicated cruise speed is worked out from the true one. */
const OPTIONAL_OUTPUTS: Partial<Record<TableKind, readonly FieldName[]>> = {
  takeoffDistance: ['groundRollFt'],
  cruise: ['iasKt', 'torquePct'],
  holding: ['torquePct'],
  balkedLanding: ['rateFpm'],
  landing: ['groundRollFt'],
  landingReverse: ['groundRollFt'],
};

const CONDITIONS: readonly FieldName[] = ['pressureAltitudeFt', 'oatC', 'isaDevC', 'weightLb'];

/** A distance table may have these as axes of its own, and then needs no table to correct it. */
export const OWN_CORRECTIONS: readonly FieldName[] = ['slopePct', 'headwindKt'];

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
  const { axes, outputs }: (typeof PARTS)[Part] = isPart(kind) ? PARTS[kind] : describeKind(kind);
  if (isPart(kind)) {
    return {
      usualAxes: axes,
      requiredAxes: axes,
      allowedAxes: axes,
      outputs,
      requiredOutputs: outputs,
    };
  }
  const isDistance = !isCorrection(kind) && FIELDS[outputs[0]!].quantity === 'runwayLength';
  const extra = [...(EXTRA_AXES[kind] ?? CONDITIONS), ...(isDistance ? OWN_CORRECTIONS : [])];
  // A correction needs only the distance and what it corrects for, which are its first two axes.
  const optional = isCorrection(kind) ? axes.slice(2) : OPTIONAL_AXES[kind];
  return {
    usualAxes: axes,
    requiredAxes: axes.filter((name) => !optional?.includes(name)),
    allowedAxes: [...new Set([...axes, ...extra])],
    outputs,
    requiredOutputs: outputs.filter((name) => !OPTIONAL_OUTPUTS[kind]?.includes(name)),
  };
}

/** Where a manual may say "below this, use this". For wind or slope that would never be safe. */
export const mayUseFirstBelow = (kind: SlotKind, axis: FieldName): boolean =>
  !isPart(kind) && CONDITIONS.includes(axis);
