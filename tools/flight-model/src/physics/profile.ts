import type { Aircraft } from '../aircraft/aircraft.ts';
import { FPS_PER_KT, isaAir, trueKt, warmer } from './air.ts';
import { ANTI_ICE, penaltyC } from './anti-ice.ts';
import { climbRateFpm, LOWEST_FT, scheduledClimbKt, SERVICE_CEILING_FPM } from './climb.ts';
import { availableShp, flowLbPerHr } from './engine.ts';
import { CLEAN, dragLb, shpForThrust } from './forces.ts';
import { highestWhere } from './numeric.ts';

export const DESCENT_FPM = 1500;
/** Divides every band of the climb schedules. */
const STEP_FT = 500;

export interface Totals {
  timeMin: number;
  fuelLb: number;
  distanceNm: number;
}

interface Motion {
  rateFpm: number;
  tasKt: number;
  fuelFlowLbPerHr: number;
}

/** Time, fuel and still-air distance between the lowest charted altitude and `topFt`. */
function accumulate(topFt: number, motionAt: (altitudeFt: number, burntLb: number) => Motion) {
  const totals: Totals = { timeMin: 0, fuelLb: 0, distanceNm: 0 };
  for (let fromFt = LOWEST_FT; fromFt < topFt; fromFt += STEP_FT) {
    const heightFt = Math.min(STEP_FT, topFt - fromFt);
    const { rateFpm, tasKt, fuelFlowLbPerHr } = motionAt(fromFt + heightFt / 2, totals.fuelLb);
    const minutes = heightFt / rateFpm;
    totals.timeMin += minutes;
    totals.fuelLb += (fuelFlowLbPerHr * minutes) / 60;
    totals.distanceNm += (tasKt * minutes) / 60;
  }
  return totals;
}

/** `weightLb` is the weight at the start. Past the ceiling, the totals run on at the ceiling's rate. */
export const climbTo = (
  aircraft: Aircraft,
  topFt: number,
  isaDevC: number,
  weightLb: number,
  antiIce = false,
): Totals =>
  accumulate(topFt, (altitudeFt, burntLb) => {
    const air = warmer(isaAir(altitudeFt, isaDevC), penaltyC('climb', antiIce));
    const tasKt = trueKt(air, scheduledClimbKt(aircraft, altitudeFt));
    const shp = availableShp(aircraft, 'climb', air, tasKt);
    const rateFpm = climbRateFpm(aircraft, air, weightLb - burntLb, false);
    return {
      rateFpm: Math.max(SERVICE_CEILING_FPM, rateFpm),
      tasKt,
      fuelFlowLbPerHr: 2 * flowLbPerHr(aircraft, air, tasKt, shp, aircraft.climbRpm),
    };
  });

/** At the descent's airspeed or Mach number, or as near to it as normal cruise power allows. */
export const descentFrom = (
  aircraft: Aircraft,
  topFt: number,
  isaDevC: number,
  antiIce = false,
): Totals =>
  accumulate(topFt, (altitudeFt) => {
    const air = isaAir(altitudeFt, isaDevC);
    const weightLb = aircraft.descentWeightLb;
    const shpAt = (tasKt: number) => {
      const gravityLb = (weightLb * DESCENT_FPM) / (60 * tasKt * FPS_PER_KT);
      const thrust = dragLb(aircraft, CLEAN, air, tasKt, weightLb) - gravityLb;
      return shpForThrust(aircraft, air, tasKt, Math.max(0, thrust) / 2);
    };
    const targetKt = Math.min(trueKt(air, aircraft.descentKt), aircraft.descentMach * air.soundKt);
    const tasKt = highestWhere(
      (speedKt) => shpAt(speedKt) <= availableShp(aircraft, 'normal', air, speedKt),
      targetKt / 2,
      targetKt,
    );
    const flow = 2 * flowLbPerHr(aircraft, air, tasKt, shpAt(tasKt), aircraft.cruiseRpm);
    return {
      rateFpm: DESCENT_FPM,
      tasKt,
      fuelFlowLbPerHr: flow * (antiIce ? ANTI_ICE.partPowerFlow : 1),
    };
  });
