import type { Aircraft } from '../aircraft/aircraft.ts';
import { airAt } from '../physics/air.ts';
import { highestWhere } from '../physics/numeric.ts';
import {
  landing,
  TAKEOFF,
  WIND_CREDIT,
  type Run,
  type TakeoffDistance,
} from '../physics/runway.ts';
import type { LandingFlaps, TakeoffFlaps } from '../physics/speeds.ts';
import { GRIDS, LONGEST_RUNWAY_FT } from './grids.ts';
import type { Recipes } from './recipe.ts';

/** Far wider than real days, so that the corners around a real one continue its trend. */
const IMAGINED_OAT_C = [-150, 85] as const;
/** Past this, a corner would only spoil the points beside it. */
const LONGEST_CORNER_FT = 3 * LONGEST_RUNWAY_FT;
/**
 * A field length's correction changes abruptly where accelerate-stop gives way to accelerate-go. So that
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
function factor(distanceFt: Distance, cause: Cause, point: Point): number {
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

type Cause = 'slopePct' | 'headwindKt';

/** `days` are the shares of the reference distance whose worst correction is taken. */
const corrected =
  (distanceFt: Distance, cause: Cause, days = [1]) =>
  (point: Point) => {
    const factors = days.map((share) =>
      factor(distanceFt, cause, { ...point, referenceFt: share * point.referenceFt }),
    );
    const correctedFt = point.referenceFt * Math.max(...factors);
    return { correctedFt: correctedFt <= LONGEST_CORNER_FT ? correctedFt : Infinity };
  };

const takingOff =
  (aircraft: Aircraft, output: TakeoffDistance, flaps: TakeoffFlaps): Distance =>
  (run) =>
    TAKEOFF[output](aircraft, { ...run, flaps });

const landingWith =
  (aircraft: Aircraft, flaps: LandingFlaps): Distance =>
  (run) =>
    landing(aircraft, { ...run, flaps }).distanceFt;

const SLOPE = ['Uphill is positive', 'Applied before the wind correction'];
const WIND = [
  `Enter the reported wind: the table credits ${WIND_CREDIT.headwind * 100} % of a headwind and ${WIND_CREDIT.tailwind * 100} % of a tailwind`,
  '10 kt of tailwind adds at least a quarter to the distance',
  'Applied after the slope correction',
];

const TO_THE_SCREEN = 'Uphill counts up to the screen height, downhill on the ground run alone';

interface Takeoff {
  flaps: TakeoffFlaps;
}

const slopeOn =
  (output: TakeoffDistance) =>
  (aircraft: Aircraft, { flaps }: Takeoff) => ({
    grid:
      output === 'accelerateGoFt'
        ? GRIDS.takeoffSlope(aircraft)
        : { ...GRIDS.correction(aircraft), slopePct: [-2, -1, 0, 1, 2] },
    at: corrected(takingOff(aircraft, output, flaps), 'slopePct'),
    conditions: output === 'accelerateStopFt' ? SLOPE : [...SLOPE, TO_THE_SCREEN],
  });

const windOn =
  (output: TakeoffDistance) =>
  (aircraft: Aircraft, { flaps }: Takeoff) => ({
    grid: { ...GRIDS.correction(aircraft), headwindKt: [-10, 0, 15, 30] },
    at: corrected(takingOff(aircraft, output, flaps), 'headwindKt'),
    conditions: WIND,
  });

export const CORRECTION_RECIPES = {
  takeoffSlope: (aircraft, { flaps }) => ({
    grid: GRIDS.takeoffSlope(aircraft),
    at: corrected(takingOff(aircraft, 'fieldLengthFt', flaps), 'slopePct', [1, SHORTER_DAY]),
    conditions: [...SLOPE, TO_THE_SCREEN],
  }),
  takeoffWind: (aircraft, { flaps }) => ({
    grid: GRIDS.takeoffWind(aircraft),
    at: corrected(takingOff(aircraft, 'fieldLengthFt', flaps), 'headwindKt', [1, SHORTER_DAY]),
    conditions: WIND,
  }),
  takeoffDistanceSlope: slopeOn('allEngineFt'),
  takeoffDistanceWind: windOn('allEngineFt'),
  accelerateStopSlope: slopeOn('accelerateStopFt'),
  accelerateStopWind: windOn('accelerateStopFt'),
  accelerateGoSlope: slopeOn('accelerateGoFt'),
  accelerateGoWind: (aircraft, selectors) => ({
    ...windOn('accelerateGoFt')(aircraft, selectors),
    grid: { ...GRIDS.correction(aircraft), headwindKt: [-10, 0, 30], slopePct: [-2, 0, 2] },
  }),
  landingSlope: (aircraft, { flaps }) => ({
    grid: { ...GRIDS.landingCorrection(aircraft), slopePct: [-2, -1, 0, 1, 2] },
    at: corrected(landingWith(aircraft, flaps), 'slopePct'),
    conditions: SLOPE,
  }),
  landingWind: (aircraft, { flaps }) => ({
    grid: { ...GRIDS.landingCorrection(aircraft), headwindKt: [-10, 0, 15, 30] },
    at: corrected(landingWith(aircraft, flaps), 'headwindKt'),
    conditions: WIND,
  }),
} satisfies Partial<Recipes>;
