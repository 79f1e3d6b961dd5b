import { isaTempC } from '@turboprop/aero';
import type { Performance } from '@turboprop/tables';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { landingCase, takeoffCase, type Day } from '../evidence/cases.ts';
import { LOWEST_FT } from '../physics/climb.ts';
import {
  COLDEST_OAT_C,
  HIGHEST_FIELD_FT,
  HOTTEST_ISA_DEV_C,
  LIGHTEST_LB,
  LONGEST_RUNWAY_FT,
} from '../tables/grids.ts';
import { randomShares } from './interpolation.ts';

export const CHAINS = {
  'takeoff, flaps up': (day: Day, weightLb: number, antiIce: boolean) =>
    takeoffCase('fieldLengthFt', day, 'up', weightLb, antiIce),
  'takeoff, approach flap': (day: Day, weightLb: number, antiIce: boolean) =>
    takeoffCase('fieldLengthFt', day, 'approach', weightLb, antiIce),
  'landing, flaps up': (day: Day, weightLb: number) => landingCase(day, 'up', weightLb),
  'landing, flaps down': (day: Day, weightLb: number) => landingCase(day, 'down', weightLb),
};

export type Chain = keyof typeof CHAINS;

/** Interpolation can carry a distance this close to the chart's end over it. */
const SURELY_CHARTED_FT = 0.95 * LONGEST_RUNWAY_FT;

/**
 * How much longer than the model's own run the chained tables come out, in per cent, on random
 * runways and days. It is NaN where the chain refuses a run that is well inside the chart.
 */
export function chainErrors(
  aircraft: Aircraft,
  performance: Performance,
  chain: Chain,
  count: number,
): number[] {
  return randomShares(6, count).flatMap((shares) => {
    const between = (axis: number, low: number, high: number) => low + shares[axis]! * (high - low);
    const pressureAltitudeFt = between(0, LOWEST_FT, HIGHEST_FIELD_FT);
    const still = {
      pressureAltitudeFt,
      oatC: between(1, COLDEST_OAT_C, isaTempC(pressureAltitudeFt) + HOTTEST_ISA_DEV_C),
    };
    const sloped = { ...still, slopePct: between(2, -2, 2) };
    const windy = { ...sloped, headwindKt: between(3, -10, 30) };
    const caseOn = (day: Day) =>
      CHAINS[chain](
        day,
        between(4, LIGHTEST_LB, aircraft.airframe.limits.rampLb),
        shares[5]! < 0.5,
      );
    const exact = [still, sloped, windy].map((day) => caseOn(day).model(aircraft));
    const chained = caseOn(windy).tables(performance);
    const mayRefuse = Math.max(...exact) > SURELY_CHARTED_FT;
    return Number.isNaN(chained) && mayRefuse ? [] : 100 * (chained / exact[2]! - 1);
  });
}
