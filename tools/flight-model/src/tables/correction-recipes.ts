import type { Aircraft } from '../aircraft/aircraft.ts';
import { airAt } from '../physics/air.ts';
import { highestWhere } from '../physics/numeric.ts';
import { fieldLengthFt, landing, WIND_CREDIT, type Run } from '../physics/runway.ts';
import type { LandingFlaps, TakeoffFlaps } from '../physics/speeds.ts';
import { GRIDS, LONGEST_RUNWAY_FT } from './grids.ts';
import type { Recipes } from './recipe.ts';

/** Far wider than real days, so that the corners around a real one continue its trend. */
const IMAGINED_OAT_C = [-150, 120] as const;
/** Past this, a corner would only spoil the points beside it. */
const LONGEST_CORNER_FT = 3 * LONGEST_RUNWAY_FT;
/**
 * A takeoff correction changes abruptly where accelerate-stop gives way to accelerate-go. So that
 * interpolating across that change errs long, each cell also covers a day this much shorter.
 */
const SHORTER_DAY = 0.84;

type Distance = (run: Omit<Run<never>, 'flaps'>) => number;

interface Point {
  referenceFt: number;
  pressureAltitudeFt: number;
  weightLb: number;
  slopePct?: number;
  headwindKt?: number;
}

/** What `cause` multiplies the distance by, on the day that needs `referenceFt` without it. */
function factor(distanceFt: Distance, cause: 'slopePct' | 'headwindKt', point: Point): number {
  if (point[cause] === 0) return 1;
  const onDayFt = (oatC: number, { weightLb, slopePct, headwindKt }: Point) =>
    distanceFt({ air: airAt(point.pressureAltitudeFt, oatC), weightLb, slopePct, headwindKt });
  const without = { ...point, [cause]: 0 };
  const oatC = highestWhere(
    (trial) => onDayFt(trial, without) <= point.referenceFt,
    ...IMAGINED_OAT_C,
  );
  return onDayFt(oatC, point) / onDayFt(oatC, without);
}

const forTakeoff =
  (aircraft: Aircraft, flaps: TakeoffFlaps, cause: 'slopePct' | 'headwindKt') => (point: Point) => {
    const distanceFt: Distance = (run) => fieldLengthFt(aircraft, { ...run, flaps });
    const shorter = { ...point, referenceFt: SHORTER_DAY * point.referenceFt };
    const correctedFt =
      point.referenceFt *
      Math.max(factor(distanceFt, cause, point), factor(distanceFt, cause, shorter));
    return { correctedFt: correctedFt <= LONGEST_CORNER_FT ? correctedFt : Infinity };
  };

const forLanding =
  (aircraft: Aircraft, flaps: LandingFlaps, cause: 'slopePct' | 'headwindKt') => (point: Point) => {
    const distanceFt: Distance = (run) => landing(aircraft, { ...run, flaps }).distanceFt;
    return { correctedFt: point.referenceFt * factor(distanceFt, cause, point) };
  };

const SLOPE = ['Uphill is positive', 'Applied before the wind correction'];
const WIND = [
  `Enter the reported wind: the table credits ${WIND_CREDIT.headwind * 100} % of a headwind and ${WIND_CREDIT.tailwind * 100} % of a tailwind`,
  'Applied after the slope correction',
];

export const CORRECTION_RECIPES = {
  takeoffSlope: (aircraft, { flaps }) => ({
    grid: GRIDS.takeoffSlope(aircraft),
    at: forTakeoff(aircraft, flaps, 'slopePct'),
    conditions: [
      ...SLOPE,
      'Uphill counts up to the 35 ft screen, downhill on the ground run alone',
    ],
  }),
  takeoffWind: (aircraft, { flaps }) => ({
    grid: GRIDS.takeoffWind(aircraft),
    at: forTakeoff(aircraft, flaps, 'headwindKt'),
    conditions: WIND,
  }),
  landingSlope: (aircraft, { flaps }) => ({
    grid: { ...GRIDS.landingCorrection(aircraft), slopePct: [-2, -1, 0, 1, 2] },
    at: forLanding(aircraft, flaps, 'slopePct'),
    conditions: SLOPE,
  }),
  landingWind: (aircraft, { flaps }) => ({
    grid: { ...GRIDS.landingCorrection(aircraft), headwindKt: [-10, 0, 15, 30] },
    at: forLanding(aircraft, flaps, 'headwindKt'),
    conditions: WIND,
  }),
} satisfies Partial<Recipes>;
