import type { TableSet } from '@turboprop/domain';
import {
  gridOf,
  SLOT_KINDS,
  slotKey,
  slotsOf,
  type Slot,
  type SlotKind,
} from '@turboprop/tables/own';

const GROUP_OF: Record<SlotKind, string> = {
  takeoffSpeeds: 'Takeoff',
  takeoff: 'Takeoff',
  takeoffSlope: 'Takeoff',
  takeoffWind: 'Takeoff',
  takeoffClimbWeight: 'Takeoff',
  netGradient: 'Takeoff',
  allEngineGradient: 'Takeoff',
  takeoffDistance: 'Each takeoff distance',
  takeoffDistanceSlope: 'Each takeoff distance',
  takeoffDistanceWind: 'Each takeoff distance',
  accelerateStop: 'Each takeoff distance',
  accelerateStopSlope: 'Each takeoff distance',
  accelerateStopWind: 'Each takeoff distance',
  accelerateGo: 'Each takeoff distance',
  accelerateGoSlope: 'Each takeoff distance',
  accelerateGoWind: 'Each takeoff distance',
  torque: 'En route',
  climb: 'En route',
  climbRate: 'En route',
  cruise: 'En route',
  holding: 'En route',
  serviceCeiling: 'En route',
  singleEngineCeiling: 'En route',
  singleEngineClimb: 'En route',
  stall: 'En route',
  descent: 'En route',
  balkedLanding: 'Landing',
  approachClimb: 'Landing',
  landingSpeeds: 'Landing',
  landing: 'Landing',
  landingReverse: 'Landing',
  landingSlope: 'Landing',
  landingWind: 'Landing',
  limits: 'Weight and balance',
  envelope: 'Weight and balance',
  fuelMoments: 'Weight and balance',
};

export const GROUPS = [...new Set(Object.values(GROUP_OF))].map((title) => ({
  title,
  kinds: SLOT_KINDS.filter((kind) => GROUP_OF[kind] === title),
}));

export const SLOTS = SLOT_KINDS.flatMap(slotsOf);

export const findSlot = (key: string | undefined): Slot | undefined =>
  SLOTS.find((slot) => slotKey(slot) === key);

export const filledSlots = (set: TableSet): Slot[] => SLOTS.filter((slot) => gridOf(set, slot));

/** "Variant B, revision C4". */
export const describeSet = ({ variant, revision }: TableSet): string =>
  `Variant ${variant}${revision ? `, revision ${revision}` : ''}`;
