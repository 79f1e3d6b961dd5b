import { isaDeviationC, isaTempC } from '@turboprop/aero';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { airAt } from '../physics/air.ts';
import { ANTI_ICE } from '../physics/anti-ice.ts';
import {
  APPROACH_CLIMB_OVER_VREF_KT,
  approachClimbPct,
  balkedLanding,
  climbLimitedWeightLb,
  LOWEST_FT,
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
import {
  antiIceNote,
  HOTTEST_ISA_DEV_C,
  runwayWeights,
  spaced,
  weights,
  type Recipe,
  type Recipes,
} from './recipe.ts';

export const LONGEST_RUNWAY_FT = 12_000;
/** A field at 10,000 ft stays below this at any plausible altimeter setting. */
const HIGHEST_FT = 12_000;
const COLDEST_C = -54;
const HOTTEST_C = 56;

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

const days = (stepFt: number, warmStepC: number) => ({
  pressureAltitudeFt: spaced(LOWEST_FT, [stepFt, HIGHEST_FT]),
  oatC: spaced(COLDEST_C, [14, -40], [10, -10], [warmStepC, 50], [6, HOTTEST_C]),
});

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
    values: spaced(-2, [0.5, 2]),
    conditions: ['Uphill is positive', 'Applied before the wind correction'],
  },
  headwindKt: {
    values: [-10, -5, 0, 15, 30],
    conditions: [
      `Enter the reported wind: the table credits ${WIND_CREDIT.headwind * 100} % of a headwind and ${WIND_CREDIT.tailwind * 100} % of a tailwind`,
      'Applied after the slope correction',
    ],
  },
};

/**
 * Corrects a distance by as much as the model does on the day that needs that distance at this
 * altitude and weight, or on the charted day that comes nearest.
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
      const hottestC = isaTempC(pressureAltitudeFt) + HOTTEST_ISA_DEV_C + ANTI_ICE.warmerC.takeoff;
      const run = runAt(
        highestWhere((oatC) => distanceFt(runAt(oatC)) <= referenceFt, COLDEST_C, hottestC),
      );
      const factor = distanceFt({ ...run, [cause]: point[cause] }) / distanceFt(run);
      return { correctedFt: referenceFt * factor };
    },
    conditions,
  };
}

const takeoffCorrections = (aircraft: Aircraft) => ({
  referenceFt: spaced(1000, [500, 6000], [1000, LONGEST_RUNWAY_FT]),
  pressureAltitudeFt: spaced(LOWEST_FT, [3500, HIGHEST_FT]),
  weightLb: weights(aircraft, 1200),
});

const landingCorrections = (aircraft: Aircraft) => ({
  referenceFt: [400, 2000, 3000, 4000, 6000, LONGEST_RUNWAY_FT],
  pressureAltitudeFt: spaced(LOWEST_FT, [7000, HIGHEST_FT]),
  weightLb: weights(aircraft, 3600),
});

export const RUNWAY_RECIPES = {
  takeoffSpeeds: (aircraft, { flaps }) => ({
    grid: { weightLb: runwayWeights(aircraft, 500) },
    at: ({ weightLb }) => takeoffSpeeds(aircraft, flaps, weightLb),
    conditions: ['Indicated airspeeds, the same at every altitude and temperature'],
  }),
  takeoff(aircraft, { flaps, antiIce }) {
    const lengthFt = (point: Day & { weightLb: number }) =>
      fieldLengthFt(aircraft, { air: airOf(point), weightLb: point.weightLb, flaps }, antiIce);
    const { takeoff, accelerateGo } = ANTI_ICE.warmerC;
    return {
      ...UP_TO_HOTTEST,
      grid: { ...days(1000, 4), weightLb: runwayWeights(aircraft, 500) },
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
    correction('slopePct', takeoffDistance(aircraft, flaps), takeoffCorrections(aircraft)),
  takeoffWind: (aircraft, { flaps }) =>
    correction('headwindKt', takeoffDistance(aircraft, flaps), takeoffCorrections(aircraft)),
  takeoffClimbWeight: (aircraft, { flaps, antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: days(500, 2),
    at: (point) => ({
      maxWeightLb: Math.min(
        aircraft.airframe.limits.rampLb,
        climbLimitedWeightLb(aircraft, flaps, airOf(point), antiIce),
      ),
    }),
    conditions: [
      `A ${SECOND_SEGMENT_PCT} % gradient at V2 on one engine, gear up, propeller feathered`,
      'Charted up to the ramp weight; the structural takeoff limit still applies',
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  stall: (aircraft, { flaps }) => ({
    grid: { weightLb: runwayWeights(aircraft, 500) },
    at: ({ weightLb }) => ({ stallKcas: stallKcas(aircraft, flaps, weightLb) }),
    conditions: ['Calibrated airspeed, power idle, no ice'],
  }),
  balkedLanding: (aircraft, { antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: { ...days(1000, 5), weightLb: weights(aircraft, 1000) },
    at: (point) => balkedLanding(aircraft, airOf(point), point.weightLb, antiIce),
    conditions: [
      `Takeoff power on both engines, gear and flaps down, ${Math.ceil(aircraft.balkedLandingKt)} KIAS`,
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  approachClimb: (aircraft, { antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: { ...days(1000, 5), weightLb: weights(aircraft, 800) },
    at: (point) => ({
      gradientPct: approachClimbPct(aircraft, airOf(point), point.weightLb, antiIce),
    }),
    conditions: [
      `Takeoff power on one engine, propeller feathered, gear up, approach flap, VREF + ${APPROACH_CLIMB_OVER_VREF_KT} kt`,
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  landingSpeeds: (aircraft, { flaps }) => ({
    grid: { weightLb: runwayWeights(aircraft, 500) },
    at: ({ weightLb }) => ({ vrefKt: vrefKt(aircraft, flaps, weightLb) }),
    conditions: ['Indicated airspeed at 50 ft, no ice'],
  }),
  landing: (aircraft, { flaps }) => ({
    ...UP_TO_HOTTEST,
    grid: { ...days(2000, 10), weightLb: runwayWeights(aircraft, 1000) },
    at: (point) => landing(aircraft, { air: airOf(point), weightLb: point.weightLb, flaps }),
    conditions: ['From 50 ft at VREF, maximum braking, no reverse, unfactored', STILL_AND_LEVEL],
  }),
  landingSlope: (aircraft, { flaps }) =>
    correction('slopePct', landingDistance(aircraft, flaps), landingCorrections(aircraft)),
  landingWind: (aircraft, { flaps }) =>
    correction('headwindKt', landingDistance(aircraft, flaps), landingCorrections(aircraft)),
} satisfies Partial<Recipes>;
