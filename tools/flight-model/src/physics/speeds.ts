import type { Flaps } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { dynamicPressurePsf, isaAir } from './air.ts';

export type TakeoffFlaps = Exclude<Flaps, 'down'>;
export type LandingFlaps = Exclude<Flaps, 'approach'>;

const PSF_AT_ONE_KNOT = dynamicPressurePsf(isaAir(0, 0), 1);

/** The equivalent airspeed at which the wing carries the weight at this lift coefficient. */
export const speedForLiftKt = (aircraft: Aircraft, weightLb: number, lift: number): number =>
  Math.sqrt(weightLb / (PSF_AT_ONE_KNOT * aircraft.wingAreaSqFt * lift));

const MAX_LIFT = { up: 'maxLiftUp', approach: 'maxLiftApproach', down: 'maxLiftDown' } as const;

export const stallKcas = (aircraft: Aircraft, flaps: Flaps, weightLb: number): number =>
  speedForLiftKt(aircraft, weightLb, aircraft[MAX_LIFT[flaps]]);

/** A speed that follows a power of the weight, down to a margin over the minimum control speed. */
function scheduled(aircraft: Aircraft, weightLb: number) {
  const { limits, speeds } = aircraft.airframe;
  return (atMaxKt: number, exponent: number, overVmca: number) =>
    Math.max(atMaxKt * (weightLb / limits.takeoffLb) ** exponent, overVmca * speeds.vmcaKt);
}

export function takeoffSpeeds(aircraft: Aircraft, flaps: TakeoffFlaps, weightLb: number) {
  const speed = scheduled(aircraft, weightLb);
  const name = flaps === 'up' ? 'Up' : 'Approach';
  return {
    v1Kt: speed(aircraft[`v1${name}Kt`], aircraft.rotationExponent, 1),
    vrKt: speed(aircraft[`vr${name}Kt`], aircraft.rotationExponent, 1.05),
    v2Kt: speed(aircraft[`v2${name}Kt`], aircraft[`v2${name}Exponent`], 1.1),
  };
}

export function vrefKt(aircraft: Aircraft, flaps: LandingFlaps, weightLb: number): number {
  const name = flaps === 'up' ? 'Up' : 'Down';
  const speed = scheduled(aircraft, weightLb);
  // What the floor adds with flaps down is added with flaps up too, which so keeps its margin.
  const downKt = speed(aircraft.vrefDownKt, aircraft.vrefDownExponent, 0);
  const addedKt = Math.max(0, aircraft.leastVrefKt - downKt);
  const scheduledKt = speed(aircraft[`vref${name}Kt`], aircraft[`vref${name}Exponent`], 0);
  return Math.max(scheduledKt + addedKt, 1.05 * aircraft.airframe.speeds.vmcaKt);
}
