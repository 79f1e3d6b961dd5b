import type { Aircraft } from '../aircraft/aircraft.ts';
import { FPS_PER_KT, isaAir, trueKt, warmer, type Air } from './air.ts';
import { ANTI_ICE, penaltyC } from './anti-ice.ts';
import type { Rating } from './engine.ts';
import { CLEAN, excessThrust, ONE_ENGINE, type Configuration } from './forces.ts';
import { highestWhere } from './numeric.ts';
import { takeoffSpeeds, vrefKt, type TakeoffFlaps } from './speeds.ts';

export const LOWEST_FT = -2000;
export const SERVICE_CEILING_FPM = 100;
export const SINGLE_ENGINE_CEILING_FPM = 50;
export const SECOND_SEGMENT_PCT = 2;
/** A net flight path is this much below the gross one. */
export const NET_MARGIN_PCT = 0.8;
/** A discontinued approach is flown this much above the landing speed. */
export const APPROACH_CLIMB_OVER_VREF_KT = 10;
/** At a constant calibrated airspeed, this times Mach² of the excess power goes into true speed. */
const ACCELERATION_FACTOR = 0.567;

export function steadyClimb(
  aircraft: Aircraft,
  configuration: Configuration,
  rating: Rating,
  air: Air,
  iasKt: number,
  weightLb: number,
) {
  const tasKt = trueKt(air, iasKt);
  const sine =
    excessThrust(aircraft, configuration, rating, air, tasKt, weightLb) /
    (1 + ACCELERATION_FACTOR * (tasKt / air.soundKt) ** 2);
  return { rateFpm: sine * tasKt * FPS_PER_KT * 60, gradientPct: 100 * Math.tan(Math.asin(sine)) };
}

/** The last speed of the climb schedule, which is close to that of the best rate at altitude. */
export const slowestClimbKt = ({ airframe }: Aircraft): number =>
  airframe.climbSchedule.at(-1)!.iasKt;

export const scheduledClimbKt = (aircraft: Aircraft, altitudeFt: number): number =>
  aircraft.airframe.climbSchedule.find(({ upToFt }) => altitudeFt <= upToFt)?.iasKt ??
  slowestClimbKt(aircraft);

const enRouteFpm = (aircraft: Aircraft, air: Air, iasKt: number, weightLb: number): number =>
  steadyClimb(aircraft, CLEAN, 'climb', air, iasKt, weightLb).rateFpm;

/** On the speed schedule, slowing down where that would not keep the ceiling's rate. */
export function climbRateFpm(aircraft: Aircraft, day: Air, weightLb: number, antiIce: boolean) {
  const air = warmer(day, penaltyC('climb', antiIce));
  const rate = enRouteFpm(aircraft, air, scheduledClimbKt(aircraft, air.altitudeFt), weightLb);
  if (rate >= SERVICE_CEILING_FPM) return rate;
  const slowest = enRouteFpm(aircraft, air, slowestClimbKt(aircraft), weightLb);
  return Math.max(rate, Math.min(SERVICE_CEILING_FPM, slowest));
}

const ceilingFt = ({ airframe }: Aircraft, climbs: (altitudeFt: number) => boolean): number =>
  highestWhere(climbs, LOWEST_FT, airframe.ceilingFt);

export const serviceCeilingFt = (
  aircraft: Aircraft,
  isaDevC: number,
  weightLb: number,
  antiIce: boolean,
): number =>
  ceilingFt(
    aircraft,
    (altitudeFt) =>
      climbRateFpm(aircraft, isaAir(altitudeFt, isaDevC), weightLb, antiIce) >= SERVICE_CEILING_FPM,
  );

/** At VYSE. Anti-ice costs as much as some extra altitude. */
export function singleEngineRateFpm(
  aircraft: Aircraft,
  altitudeFt: number,
  isaDevC: number,
  weightLb: number,
  antiIce = false,
): number {
  const air = isaAir(altitudeFt + (antiIce ? ANTI_ICE.singleEngineCeilingLossFt : 0), isaDevC);
  const { vyseKt } = aircraft.airframe.speeds;
  return steadyClimb(aircraft, ONE_ENGINE, 'takeoff', air, vyseKt, weightLb).rateFpm;
}

export function singleEngineCeilingFt(
  aircraft: Aircraft,
  isaDevC: number,
  weightLb: number,
  antiIce: boolean,
): number {
  return ceilingFt(
    aircraft,
    (altitudeFt) =>
      singleEngineRateFpm(aircraft, altitudeFt, isaDevC, weightLb, antiIce) >=
      SINGLE_ENGINE_CEILING_FPM,
  );
}

/** Climbs near the runway, at takeoff power. */
const nearRunway = (
  aircraft: Aircraft,
  configuration: Configuration,
  air: Air,
  iasKt: number,
  weightLb: number,
  antiIce: boolean,
) => {
  const day = warmer(air, penaltyC('takeoff', antiIce));
  return steadyClimb(aircraft, configuration, 'takeoff', day, iasKt, weightLb);
};

/** The gross climb on one engine at V2, gear up. */
export function secondSegment(
  aircraft: Aircraft,
  flaps: TakeoffFlaps,
  air: Air,
  weightLb: number,
  antiIce = false,
) {
  const { v2Kt } = takeoffSpeeds(aircraft, flaps, weightLb);
  return nearRunway(aircraft, { ...ONE_ENGINE, flaps }, air, v2Kt, weightLb, antiIce);
}

export function netGradientPct(
  aircraft: Aircraft,
  flaps: TakeoffFlaps,
  air: Air,
  weightLb: number,
  antiIce = false,
): number {
  const { gradientPct } = secondSegment(aircraft, flaps, air, weightLb, antiIce);
  return Math.min(gradientPct, aircraft.netShare * gradientPct) - NET_MARGIN_PCT;
}

/** Both engines at maximum continuous power, gear up, at the best-rate speed. */
export function allEngineClimb(
  aircraft: Aircraft,
  flaps: TakeoffFlaps,
  air: Air,
  weightLb: number,
  antiIce = false,
) {
  return nearRunway(aircraft, { ...CLEAN, flaps }, air, aircraft.bestClimbKt, weightLb, antiIce);
}

/**
 * The heaviest weight at which one engine climbs at lift-off with the gear down, and makes the
 * second segment's gradient. It may pass the structural limit.
 */
export function climbLimitedWeightLb(
  aircraft: Aircraft,
  flaps: TakeoffFlaps,
  air: Air,
  antiIce = false,
): number {
  const gearDown = { ...ONE_ENGINE, flaps, gear: 1 };
  const climbs = (weightLb: number) => {
    const { vrKt } = takeoffSpeeds(aircraft, flaps, weightLb);
    return (
      nearRunway(aircraft, gearDown, air, vrKt, weightLb, antiIce).gradientPct >= 0 &&
      secondSegment(aircraft, flaps, air, weightLb, antiIce).gradientPct >= SECOND_SEGMENT_PCT
    );
  };
  return highestWhere(climbs, 4000, 30_000);
}

export function balkedLanding(aircraft: Aircraft, air: Air, weightLb: number, antiIce = false) {
  const configuration = { engines: 2, flaps: 'down', gear: 1 } as const;
  return nearRunway(aircraft, configuration, air, aircraft.balkedLandingKt, weightLb, antiIce);
}

export function approachClimbPct(aircraft: Aircraft, air: Air, weightLb: number, antiIce = false) {
  const iasKt = vrefKt(aircraft, 'down', weightLb) + APPROACH_CLIMB_OVER_VREF_KT;
  const configuration = { ...ONE_ENGINE, flaps: 'approach' } as const;
  return nearRunway(aircraft, configuration, air, iasKt, weightLb, antiIce).gradientPct;
}
