import { isaDeviationC } from '@turboprop/aero';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { airAt } from '../physics/air.ts';
import { ANTI_ICE } from '../physics/anti-ice.ts';
import {
  APPROACH_CLIMB_OVER_VREF_KT,
  approachClimbPct,
  balkedLanding,
  climbLimitedWeightLb,
  SECOND_SEGMENT_PCT,
} from '../physics/climb.ts';
import { highestWhere } from '../physics/numeric.ts';
import { fieldLengthFt, landing, WIND_CREDIT, type Run } from '../physics/runway.ts';
import {
  stallKcas,
  takeoffSpeeds,
  vrefKt,
  type LandingFlaps,
  type TakeoffFlaps,
} from '../physics/speeds.ts';
import { GRIDS, HOTTEST_ISA_DEV_C, LONGEST_RUNWAY_FT } from './grids.ts';
import { antiIceNote, type Recipe, type Recipes } from './recipe.ts';

interface Day {
  pressureAltitudeFt: number;
  oatC: number;
}

const airOf = ({ pressureAltitudeFt, oatC }: Day) => airAt(pressureAltitudeFt, oatC);

const withinLimit = ({ pressureAltitudeFt, oatC }: Day) =>
  isaDeviationC(pressureAltitudeFt, oatC) <= HOTTEST_ISA_DEV_C;

const UP_TO_HOTTEST = {
  charted: withinLimit,
  bounds: [{ name: 'isaDevC', unit: '°C', max: HOTTEST_ISA_DEV_C }],
};

const STILL_AND_LEVEL = 'Dry, level, paved runway in still air';
const asWarmer = (aircraft: Aircraft, antiIce: boolean) =>
  antiIceNote(aircraft, antiIce, `as a day ${ANTI_ICE.warmerC.takeoff} °C warmer`);

type Distance = (run: Omit<Run<never>, 'flaps'>) => number;

const takeoffDistance =
  (aircraft: Aircraft, flaps: TakeoffFlaps): Distance =>
  (run) =>
    fieldLengthFt(aircraft, { ...run, flaps });

const landingDistance =
  (aircraft: Aircraft, flaps: LandingFlaps): Distance =>
  (run) =>
    landing(aircraft, { ...run, flaps }).distanceFt;

const CORRECTIONS = {
  slopePct: {
    values: [-2, -1.25, -0.6, 0, 0.5, 1, 1.5, 2],
    conditions: ['Uphill is positive', 'Applied before the wind correction'],
  },
  headwindKt: {
    values: [-10, 0, 15, 30],
    conditions: [
      `Enter the reported wind: the table credits ${WIND_CREDIT.headwind * 100} % of a headwind and ${WIND_CREDIT.tailwind * 100} % of a tailwind`,
      'Applied after the slope correction',
    ],
  },
};

/** Far wider than real days, so that the corners around a real one continue its trend. */
const IMAGINED_OAT_C = [-150, 90] as const;

/**
 * Corrects a distance by as much as the model does on the day that needs that distance at this
 * altitude and weight.
 */
function correction<Cause extends keyof typeof CORRECTIONS>(
  cause: Cause,
  distanceFt: Distance,
  grid: Record<'referenceFt' | 'pressureAltitudeFt' | 'weightLb', number[]>,
): Recipe<Cause | keyof typeof grid, 'correctedFt'> {
  const { values, conditions } = CORRECTIONS[cause];
  return {
    grid: { ...grid, [cause]: values } as Record<Cause | keyof typeof grid, number[]>,
    at(point) {
      const { referenceFt, pressureAltitudeFt, weightLb } = point;
      const runAt = (oatC: number) => ({ air: airAt(pressureAltitudeFt, oatC), weightLb });
      const run = runAt(
        highestWhere((oatC) => distanceFt(runAt(oatC)) <= referenceFt, ...IMAGINED_OAT_C),
      );
      const factor = distanceFt({ ...run, [cause]: point[cause] }) / distanceFt(run);
      return { correctedFt: referenceFt * factor };
    },
    conditions,
  };
}

export const RUNWAY_RECIPES = {
  takeoffSpeeds: (aircraft, { flaps }) => ({
    grid: GRIDS.speeds(aircraft),
    at: ({ weightLb }) => takeoffSpeeds(aircraft, flaps, weightLb),
    conditions: ['Indicated airspeeds, the same at every altitude and temperature'],
  }),
  takeoff(aircraft, { flaps, antiIce }) {
    const lengthFt = (point: Day & { weightLb: number }) =>
      fieldLengthFt(aircraft, { air: airOf(point), weightLb: point.weightLb, flaps }, antiIce);
    const { takeoff, accelerateGo } = ANTI_ICE.warmerC;
    return {
      ...UP_TO_HOTTEST,
      grid: GRIDS.takeoff(aircraft),
      at: (point) => ({ fieldLengthFt: lengthFt(point) }),
      charted: (point) => withinLimit(point) && lengthFt(point) <= LONGEST_RUNWAY_FT,
      conditions: [
        'The longest of accelerate-stop, accelerate-go to 35 ft and 115 % of the all-engine distance',
        STILL_AND_LEVEL,
        'Takeoff power set before brake release; no reverse',
        ...antiIceNote(
          aircraft,
          antiIce,
          `as a day ${takeoff} °C warmer, or ${accelerateGo} °C for accelerate-go`,
        ),
      ],
    };
  },
  takeoffSlope: (aircraft, { flaps }) =>
    correction('slopePct', takeoffDistance(aircraft, flaps), GRIDS.takeoffCorrection(aircraft)),
  takeoffWind: (aircraft, { flaps }) =>
    correction('headwindKt', takeoffDistance(aircraft, flaps), GRIDS.takeoffCorrection(aircraft)),
  takeoffClimbWeight: (aircraft, { flaps, antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.takeoffClimbWeight(),
    at: (point) => ({
      maxWeightLb: Math.min(
        aircraft.airframe.limits.rampLb,
        climbLimitedWeightLb(aircraft, flaps, airOf(point), antiIce),
      ),
    }),
    conditions: [
      `On one engine, propeller feathered: a climb at lift-off with the gear down, and ${SECOND_SEGMENT_PCT} % at V2 with it up`,
      'Charted up to the ramp weight; the structural takeoff limit still applies',
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  stall: (aircraft, { flaps }) => ({
    grid: GRIDS.speeds(aircraft),
    at: ({ weightLb }) => ({ stallKcas: stallKcas(aircraft, flaps, weightLb) }),
    conditions: ['Calibrated airspeed, power idle, no ice'],
  }),
  balkedLanding: (aircraft, { antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.goAround(aircraft),
    at: (point) => balkedLanding(aircraft, airOf(point), point.weightLb, antiIce),
    conditions: [
      `Takeoff power on both engines, gear and flaps down, ${Math.ceil(aircraft.balkedLandingKt)} KIAS`,
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  approachClimb: (aircraft, { antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.goAround(aircraft),
    at: (point) => ({
      gradientPct: approachClimbPct(aircraft, airOf(point), point.weightLb, antiIce),
    }),
    conditions: [
      `Takeoff power on one engine, propeller feathered, gear up, approach flap, VREF + ${APPROACH_CLIMB_OVER_VREF_KT} kt`,
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  landingSpeeds: (aircraft, { flaps }) => ({
    grid: GRIDS.speeds(aircraft),
    at: ({ weightLb }) => ({ vrefKt: vrefKt(aircraft, flaps, weightLb) }),
    conditions: ['Indicated airspeed at 50 ft, no ice'],
  }),
  landing: (aircraft, { flaps }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.landing(aircraft),
    at: (point) => landing(aircraft, { air: airOf(point), weightLb: point.weightLb, flaps }),
    conditions: ['From 50 ft at VREF, maximum braking, no reverse, unfactored', STILL_AND_LEVEL],
  }),
  landingSlope: (aircraft, { flaps }) =>
    correction('slopePct', landingDistance(aircraft, flaps), GRIDS.landingCorrection(aircraft)),
  landingWind: (aircraft, { flaps }) =>
    correction('headwindKt', landingDistance(aircraft, flaps), GRIDS.landingCorrection(aircraft)),
} satisfies Partial<Recipes>;
