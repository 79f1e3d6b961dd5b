import type { Flaps } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { dynamicPressurePsf, FPS_PER_KT, SEA_LEVEL_SLUG_PER_CU_FT, type Air } from './air.ts';
import { availableShp, type Rating } from './engine.ts';

const FT_LB_PER_S_PER_HP = 550;

export interface Configuration {
  engines: 1 | 2;
  flaps: Flaps;
  /** The share of the gear's drag that acts: 0 up, 1 down. */
  gear: number;
  /** The share of the induced drag that the ground takes away. */
  groundEffect?: number;
}

export const CLEAN: Configuration = { engines: 2, flaps: 'up', gear: 0 };
export const ONE_ENGINE: Configuration = { ...CLEAN, engines: 1 };

/** 2ρA of momentum theory, in which thrust is 2ρA·u(u − V) for a speed u through the disc. */
const discFactor = (aircraft: Aircraft, air: Air): number =>
  2 *
  SEA_LEVEL_SLUG_PER_CU_FT *
  air.sigma *
  aircraft.discShare *
  Math.PI *
  (aircraft.propellerDiameterIn / 24) ** 2;

/** One propeller's thrust at an engine rating. */
export function thrustLb(aircraft: Aircraft, rating: Rating, air: Air, tasKt: number): number {
  const shp = availableShp(aircraft, rating, air, tasKt);
  const power = shp * FT_LB_PER_S_PER_HP * aircraft.propellerEfficiency;
  // Cardano's root of u³ − V·u² = power / 2ρA.
  const third = (tasKt * FPS_PER_KT) / 3;
  const half = power / discFactor(aircraft, air) / 2;
  const root = Math.cbrt(third ** 3 + half + Math.sqrt(half * (half + 2 * third ** 3)));
  return power / (third + root + (third * third) / root);
}

/** The shaft power at which one propeller gives this thrust. */
export function shpForThrust(aircraft: Aircraft, air: Air, tasKt: number, thrust: number): number {
  const half = (tasKt * FPS_PER_KT) / 2;
  const throughDisc = half + Math.sqrt(half * half + thrust / discFactor(aircraft, air));
  return (thrust * throughDisc) / (FT_LB_PER_S_PER_HP * aircraft.propellerEfficiency);
}

export function dragCoefficient(
  aircraft: Aircraft,
  { engines, flaps, gear, groundEffect = 0 }: Configuration,
  lift: number,
): number {
  const aspectRatio = aircraft.spanFt ** 2 / aircraft.wingAreaSqFt;
  const approachFlap = aircraft.approachFlapDrag + aircraft.approachFlapLiftDrag * lift * lift;
  return (
    aircraft.cleanDrag +
    (flaps === 'up' ? 0 : flaps === 'down' ? aircraft.fullFlapDrag : approachFlap) +
    gear * aircraft.gearDrag +
    (engines === 1 ? aircraft.featheredDrag : 0) +
    ((1 - groundEffect) * lift * lift) / (Math.PI * aspectRatio * aircraft.spanEfficiency)
  );
}

/** Drag in flight. On one engine it grows with the thrust that the rudder must balance. */
export function dragLb(
  aircraft: Aircraft,
  configuration: Configuration,
  air: Air,
  tasKt: number,
  weightLb: number,
  thrust = 0,
): number {
  const force = dynamicPressurePsf(air, tasKt) * aircraft.wingAreaSqFt;
  const yaw = configuration.engines === 1 ? aircraft.yawDrag * (thrust / force) ** 2 : 0;
  return force * (dragCoefficient(aircraft, configuration, weightLb / force) + yaw);
}

/** Thrust less drag, over weight: the sine of a steady climb's angle. */
export function excessThrust(
  aircraft: Aircraft,
  configuration: Configuration,
  rating: Rating,
  air: Air,
  tasKt: number,
  weightLb: number,
): number {
  const thrust = configuration.engines * thrustLb(aircraft, rating, air, tasKt);
  return (thrust - dragLb(aircraft, configuration, air, tasKt, weightLb, thrust)) / weightLb;
}
