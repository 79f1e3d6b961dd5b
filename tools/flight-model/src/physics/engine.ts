import type { Aircraft } from '../aircraft/aircraft.ts';
import type { Air } from './air.ts';

const FT_LB_RPM_PER_SHP = 5252.1;

export type Rating = 'takeoff' | 'climb' | 'max' | 'normal' | 'singleEngine';

const RPM = {
  takeoff: 'takeoffRpm',
  climb: 'climbRpm',
  max: 'cruiseRpm',
  normal: 'cruiseRpm',
  singleEngine: 'singleEngineRpm',
} as const;

export const rpmOf = (aircraft: Aircraft, rating: Rating): number => aircraft[RPM[rating]];

export const shpOfTorque = (torqueFtLb: number, rpm: number): number =>
  (torqueFtLb * rpm) / FT_LB_RPM_PER_SHP;

export const torquePct = (aircraft: Aircraft, shp: number, rpm: number): number =>
  (100 * shp) / shpOfTorque(aircraft.airframe.fullTorqueFtLb, rpm);

/** Total pressure and temperature at the compressor, over the standard at sea level. */
function inlet(aircraft: Aircraft, air: Air, tasKt: number) {
  const ram = 1 + 0.2 * (tasKt / air.soundKt) ** 2;
  const ramPressure = ram * ram * ram * Math.sqrt(ram) - 1;
  return { delta: air.delta * (1 + aircraft.ramRecovery * ramPressure), theta: air.theta * ram };
}

/** A rating's share of each thermal limit of maximum cruise. */
function shares(aircraft: Aircraft, rating: Rating): [hot: number, thin: number] {
  if (rating === 'max') return [1, 1];
  if (rating === 'normal') return [aircraft.normalHotShare, aircraft.normalThinShare];
  const boost =
    rating === 'singleEngine'
      ? 1
      : rating === 'climb'
        ? aircraft.climbBoost
        : aircraft.takeoffBoost;
  return [boost * aircraft.highRpmHotShare, boost * aircraft.highRpmThinShare];
}

/** One flat-rated engine: the least of its torque limit and two thermal limits. */
export function availableShp(aircraft: Aircraft, rating: Rating, air: Air, tasKt: number): number {
  const { delta, theta } = inlet(aircraft, air, tasKt);
  const [hot, thin] = shares(aircraft, rating);
  const hotLapse = aircraft.hotLimitTemperature + aircraft.hotLimitBend * (theta - 1);
  const hotShp =
    aircraft.hotLimitShp * delta ** aircraft.hotLimitPressure * (1 - hotLapse * (theta - 1));
  const thinShp =
    (aircraft.thinLimitShp * delta ** aircraft.thinLimitPressure) /
    theta ** aircraft.thinLimitTemperature;
  return Math.min(
    aircraft.engineSize * Math.min(hot * hotShp, thin * thinShp),
    shpOfTorque(aircraft.airframe.fullTorqueFtLb, rpmOf(aircraft, rating)),
  );
}

/** One engine's fuel flow. A single curve serves every rating. */
export function flowLbPerHr(
  aircraft: Aircraft,
  air: Air,
  tasKt: number,
  shp: number,
  rpm: number,
): number {
  const { delta, theta } = inlet(aircraft, air, tasKt);
  const correctedShp = shp / (aircraft.engineSize * delta * Math.sqrt(theta));
  const perShp = aircraft.flowPerShp + (aircraft.flowCurvature * correctedShp) / 1000;
  return (
    (aircraft.idleFlowLbPerHr * delta ** aircraft.flowPressure + delta * perShp * correctedShp) *
    aircraft.engineSize *
    theta ** aircraft.flowTemperature *
    (rpm / aircraft.cruiseRpm) ** aircraft.flowRpm
  );
}
