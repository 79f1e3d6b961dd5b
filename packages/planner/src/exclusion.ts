import { formatLevel, formatQuantity } from '@turboprop/aero';
import { OUTSIDE_CHARTED_DATA, type UnitPrefs } from '@turboprop/domain';

/** Why a level cannot be flown. */
export type Exclusion = { reason: string; detail: string } & (
  | { kind: 'uncharted' | 'wind' | 'tooHigh' | 'terrain' }
  | { kind: 'ceiling'; ceilingFt: number }
  | { kind: 'fuel'; shortLb: number }
);

export const uncharted = (detail: string): Exclusion => ({
  kind: 'uncharted',
  reason: OUTSIDE_CHARTED_DATA,
  detail,
});

export const windTooStrong = (altitudeFt: number): Exclusion => ({
  kind: 'wind',
  reason: 'The wind is too strong',
  detail: `Near ${formatLevel(altitudeFt)} the aircraft would make no headway on its course.`,
});

export function tooHigh(neededNm: number, routeNm: number, units: UnitPrefs): Exclusion {
  const nm = (value: number, round: 'up' | 'down') =>
    formatQuantity(value, 'distance', units, { round });
  return {
    kind: 'tooHigh',
    reason: 'Too high for this distance',
    detail: `Climb and descent need at least ${nm(neededNm, 'up')}; the route is ${nm(routeNm, 'down')}.`,
  };
}

export const aboveCeiling = (ceilingFt: number, units: UnitPrefs): Exclusion => ({
  kind: 'ceiling',
  ceilingFt,
  reason: 'Above the service ceiling',
  detail: `The ceiling at this weight and temperature is ${formatQuantity(ceilingFt, 'altitude', units, { round: 'down', step: 100 })}.`,
});

export const belowFloor = (lowestFt: number): Exclusion => ({
  kind: 'terrain',
  reason: 'Too low for the terrain',
  detail: `The lowest level for this route is ${formatLevel(lowestFt)}.`,
});

export const shortOfFuel = (shortLb: number, units: UnitPrefs): Exclusion => ({
  kind: 'fuel',
  shortLb,
  reason: 'Not enough fuel to keep the reserve',
  detail: `It needs ${formatQuantity(shortLb, 'weight', units, { round: 'up' })} more.`,
});
