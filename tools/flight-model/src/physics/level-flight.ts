import { clamp, isaTempC, temperatureRatio } from '@turboprop/aero';
import type { CruiseMode } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { calibratedKt, trueKt, type Air } from './air.ts';
import { ANTI_ICE } from './anti-ice.ts';
import { slowestClimbKt } from './climb.ts';
import { availableShp, flowLbPerHr, rpmOf, shpOfTorque, torquePct, type Rating } from './engine.ts';
import { CLEAN, dragLb, excessThrust, ONE_ENGINE, shpForThrust } from './forces.ts';
import { highestWhere } from './numeric.ts';
import { speedForLiftKt } from './speeds.ts';

/** On one engine, level flight takes the least power at about this share of VYSE. */
const LEAST_POWER_OVER_VYSE = 0.85;

const configurationOf = (rating: Rating) => (rating === 'singleEngine' ? ONE_ENGINE : CLEAN);

/** Each engine's power in level flight on both. */
const requiredShp = (aircraft: Aircraft, air: Air, tasKt: number, weightLb: number): number =>
  shpForThrust(aircraft, air, tasKt, dragLb(aircraft, CLEAN, air, tasKt, weightLb) / 2);

function gauges(aircraft: Aircraft, rating: Rating, air: Air, tasKt: number, shp: number) {
  const rpm = rpmOf(aircraft, rating);
  return {
    torquePct: torquePct(aircraft, shp, rpm),
    fuelFlowLbPerHr: configurationOf(rating).engines * flowLbPerHr(aircraft, air, tasKt, shp, rpm),
  };
}

/** The lesser of VMO and MMO. */
const fastestKt = ({ airframe: { speeds } }: Aircraft, air: Air): number =>
  Math.min(trueKt(air, speeds.vmoKt), speeds.mmo * air.soundKt);

const trueOfIndicated = (aircraft: Aircraft, air: Air, iasKt: number): number =>
  trueKt(air, iasKt + aircraft.positionErrorKt);

const indicatedKt = (aircraft: Aircraft, air: Air, tasKt: number): number =>
  calibratedKt(air, tasKt) - aircraft.positionErrorKt;

function rangeKt(aircraft: Aircraft, air: Air, weightLb: number): number {
  const warmth = air.theta / temperatureRatio(isaTempC(air.altitudeFt));
  const low =
    aircraft.rangeLowKt *
    air.delta ** aircraft.rangePressure *
    warmth ** aircraft.rangeLowWarmth *
    (weightLb / aircraft.descentWeightLb) ** aircraft.rangeLowWeight;
  const highWarmth = aircraft.rangeLiftWarmth - aircraft.rangeLiftBend * (warmth - 1);
  const high = speedForLiftKt(aircraft, weightLb, aircraft.rangeLift) * warmth ** highWarmth;
  return (low ** 4 + high ** 4) ** 0.25 / Math.sqrt(air.sigma);
}

/**
 * Level flight at a mode's power, or at its speed for maximum range. Close to the ceiling on both
 * engines, power is added to keep the climb speed.
 */
export function cruise(
  aircraft: Aircraft,
  mode: CruiseMode,
  air: Air,
  weightLb: number,
  antiIce = false,
) {
  const rating = mode === 'range' ? 'normal' : mode;
  const slowest = trueKt(
    air,
    mode === 'singleEngine'
      ? LEAST_POWER_OVER_VYSE * aircraft.airframe.speeds.vyseKt
      : slowestClimbKt(aircraft),
  );
  const fastest = fastestKt(aircraft, air);
  const cleanKt = highestWhere(
    (tasKt) => excessThrust(aircraft, configurationOf(rating), rating, air, tasKt, weightLb) >= 0,
    slowest,
    mode === 'range' ? clamp(rangeKt(aircraft, air, weightLb), slowest, fastest) : fastest,
  );
  const shp =
    mode === 'singleEngine'
      ? availableShp(aircraft, rating, air, cleanKt)
      : requiredShp(aircraft, air, cleanKt, weightLb);
  const level = gauges(aircraft, rating, air, cleanKt, shp);
  const { lossKt, torque, flow } = antiIce
    ? ANTI_ICE.cruise[mode]
    : { lossKt: 0, torque: 1, flow: 1 };
  const tasKt = Math.max(slowest, cleanKt - lossKt);
  return {
    tasKt,
    iasKt: indicatedKt(aircraft, air, tasKt),
    torquePct: level.torquePct * torque,
    fuelFlowLbPerHr: level.fuelFlowLbPerHr * flow,
  };
}

const leastHoldingKt = (aircraft: Aircraft, air: Air): number =>
  trueOfIndicated(aircraft, air, aircraft.airframe.speeds.leastIcingKt);

/** At the holding torque, with power added where that would not keep the least speed for icing. */
export function holding(aircraft: Aircraft, air: Air, weightLb: number, antiIce = false) {
  const shp = shpOfTorque(aircraft.holdingTorqueFtLb, aircraft.cruiseRpm);
  const tasKt = highestWhere(
    (speedKt) => requiredShp(aircraft, air, speedKt, weightLb) <= shp,
    leastHoldingKt(aircraft, air),
    fastestKt(aircraft, air),
  );
  const level = gauges(aircraft, 'normal', air, tasKt, requiredShp(aircraft, air, tasKt, weightLb));
  return {
    iasKt: indicatedKt(aircraft, air, tasKt),
    torquePct: level.torquePct,
    fuelFlowLbPerHr: level.fuelFlowLbPerHr * (antiIce ? ANTI_ICE.partPowerFlow : 1),
  };
}

export function canHold(aircraft: Aircraft, air: Air, weightLb: number, antiIce: boolean): boolean {
  const tasKt = leastHoldingKt(aircraft, air);
  const share = antiIce ? ANTI_ICE.cruise.max.torque : 1;
  return (
    requiredShp(aircraft, air, tasKt, weightLb) <= share * availableShp(aircraft, 'max', air, tasKt)
  );
}
