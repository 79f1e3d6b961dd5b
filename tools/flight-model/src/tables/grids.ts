import type { CruiseMode } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { LOWEST_FT } from '../physics/climb.ts';

// Grid lines are close where the model bends (the knee of the torque curve, the ceiling, a heavy
// takeoff on one engine) and far apart elsewhere, which keeps the data under its size limit.

export const LIGHTEST_LB = 8000;
export const COLDEST_OAT_C = -54;
const COLDEST_ISA_DEV_C = -40;
export const HOTTEST_ISA_DEV_C = 37;
export const LONGEST_RUNWAY_FT = 12_000;
/** A field at 10,000 ft stays below this at any plausible altimeter setting. */
export const HIGHEST_FIELD_FT = 12_000;
/** Above the top of the gradient of almost any departure procedure. */
const HIGHEST_CLIMB_OUT_FT = 18_000;
/** ISA+37 at the lowest altitude. */
const HOTTEST_OAT_C = 56;

/** Down to the coldest OAT at the lowest altitude. */
const COLD_RUNWAY_DEVIATIONS_C = [-73, -62, -51];

type Stretch = [step: number, stop: number];

/** Values from `first` up to each stop in its own step. A last step may be up to 40 % longer. */
function spaced(first: number, ...stretches: Stretch[]): number[] {
  const values = [first];
  for (const [step, stop] of stretches) {
    while (stop - values.at(-1)! > 1.4 * step) values.push(values.at(-1)! + step);
    values.push(stop);
  }
  return values;
}

/** Up to the ramp limit, with a step of their own for the last 2,500 lb below the takeoff limit. */
const weights = (
  { airframe: { limits } }: Aircraft,
  lightStepLb: number,
  heavyStepLb = lightStepLb,
) =>
  lightStepLb === heavyStepLb
    ? spaced(LIGHTEST_LB, [lightStepLb, limits.rampLb])
    : spaced(LIGHTEST_LB, [lightStepLb, limits.takeoffLb - 2500], [heavyStepLb, limits.rampLb]);

/** With a line on the takeoff limit, where figures are published. */
const limitWeights = ({ airframe: { limits } }: Aircraft, stepLb: number) =>
  spaced(LIGHTEST_LB, [stepLb, limits.takeoffLb], [stepLb, limits.rampLb]);

const fieldAltitudes = (stepFt: number) => spaced(LOWEST_FT, [stepFt, HIGHEST_FIELD_FT]);

const days = (stepFt: number, ...oat: Stretch[]) => ({
  pressureAltitudeFt: fieldAltitudes(stepFt),
  oatC: spaced(COLDEST_OAT_C, ...oat, [6, HOTTEST_OAT_C]),
});

const levels = ({ airframe }: Aircraft, topStepFt: number, ...lower: Stretch[]) =>
  spaced(LOWEST_FT, ...lower, [topStepFt, airframe.ceilingFt]);

const deviations = (warmStepC: number, ...colder: Stretch[]) =>
  spaced(COLDEST_ISA_DEV_C, ...colder, [warmStepC, HOTTEST_ISA_DEV_C]);

/** With a line near each weight at which one of A's takeoff speeds meets its floor. */
const SPEED_KNEES_OF_A = [LIGHTEST_LB, 9500, 10_950, 11_500, 12_900, 14_000, 15_000, 15_100];

const isB = ({ airframe }: Aircraft) => airframe.variant === 'B';

export const GRIDS = {
  speeds: (aircraft: Aircraft) => ({ weightLb: limitWeights(aircraft, 500) }),
  // A's field length has a knee where accelerate-go takes over from accelerate-stop.
  takeoff: (aircraft: Aircraft, stepOfALb = 500) => ({
    ...days(1000, [isB(aircraft) ? 24 : 12, -30], [5, 50]),
    weightLb: limitWeights(aircraft, isB(aircraft) ? 250 : stepOfALb),
  }),
  allEngines: (aircraft: Aircraft) => ({
    ...days(1000, [isB(aircraft) ? 24 : 12, -30], [5, 50]),
    weightLb: isB(aircraft) ? limitWeights(aircraft, 1125) : SPEED_KNEES_OF_A,
  }),
  climbOut: (aircraft: Aircraft, engines: 1 | 2) => ({
    pressureAltitudeFt: spaced(LOWEST_FT, [1000, HIGHEST_CLIMB_OUT_FT]),
    oatC: spaced(COLDEST_OAT_C, [8, HOTTEST_OAT_C]),
    weightLb: weights(aircraft, engines === 1 ? 1100 : 1200),
  }),
  correction: (aircraft: Aircraft) => ({
    referenceFt: [400, 1000, 1500, 2000, 2600, 3300, 4200, 5500, 7500, 9500, LONGEST_RUNWAY_FT],
    pressureAltitudeFt: fieldAltitudes(4700),
    weightLb: weights(aircraft, 1500),
  }),
  singleEngineClimb: (aircraft: Aircraft) => ({
    pressureAltitudeFt: levels(aircraft, 2000, [1500, 22_000]),
    isaDevC: deviations(8),
    weightLb: weights(aircraft, 1200),
  }),
  takeoffWind: (aircraft: Aircraft) => ({
    referenceFt: [1000, 2000, 2600, 3300, 4200, 5500, 7500, 9500, LONGEST_RUNWAY_FT],
    headwindKt: [-10, 0, 30],
    pressureAltitudeFt: fieldAltitudes(4700),
    weightLb: weights(aircraft, 1000),
    slopePct: [-2, 0, 2],
  }),
  takeoffSlope: (aircraft: Aircraft) => ({
    slopePct: [-2, -1, 0, 0.5, 1, 1.5, 2],
    referenceFt: spaced(1000, [1000, 2000], [500, 5000], [1000, 8000], [2000, LONGEST_RUNWAY_FT]),
    pressureAltitudeFt: fieldAltitudes(4700),
    weightLb: weights(aircraft, isB(aircraft) ? 750 : 1000),
  }),
  takeoffClimbWeight: () => days(1000, [24, -30], [4, 50]),
  goAround: (aircraft: Aircraft) => ({
    ...days(1000, [12, -30], [5, 45]),
    weightLb: weights(aircraft, 900),
  }),
  landing: (aircraft: Aircraft) => ({
    ...days(2000, [26, 50]),
    weightLb: limitWeights(aircraft, 500),
  }),
  landingCorrection: (aircraft: Aircraft) => ({
    referenceFt: [400, 2000, 3000, 4000, 6000, LONGEST_RUNWAY_FT],
    pressureAltitudeFt: fieldAltitudes(7000),
    weightLb: weights(aircraft, 2400),
  }),
  torque: (aircraft: Aircraft, onRunway: boolean) => ({
    pressureAltitudeFt: levels(aircraft, 2000, [1000, 27_000]),
    isaDevC: [...(onRunway ? COLD_RUNWAY_DEVIATIONS_C : []), ...deviations(5)],
  }),
  climb: (aircraft: Aircraft) => ({
    pressureAltitudeFt: levels(aircraft, 500, [2000, 22_000], [1000, 30_000]),
    isaDevC: deviations(5, [10, -10]),
    weightLb: weights(aircraft, isB(aircraft) ? 1000 : 1500, 500),
  }),
  climbRate(aircraft: Aircraft) {
    // The rate jumps where the schedule slows, so each step has a line on both sides.
    const steps = aircraft.airframe.climbSchedule.slice(0, -1).map(({ upToFt }) => upToFt);
    const lines = [...levels(aircraft, 1000, [2000, 10_000]), ...steps.map((ft) => ft + 1)];
    return {
      pressureAltitudeFt: lines.sort((a, b) => a - b),
      isaDevC: deviations(5, [10, 0]),
      weightLb: weights(aircraft, 1200),
    };
  },
  cruise(aircraft: Aircraft, mode: CruiseMode) {
    if (mode === 'range') {
      return {
        pressureAltitudeFt: levels(aircraft, 1000, [3000, 28_000]),
        isaDevC: deviations(7.5, [10, 0]),
        weightLb: weights(aircraft, isB(aircraft) ? 900 : 1200),
      };
    }
    if (mode === 'singleEngine') {
      return {
        pressureAltitudeFt: levels(aircraft, 1500, [2000, 14_000], [1000, 32_000]),
        isaDevC: deviations(5, [10, 0]),
        weightLb: weights(aircraft, 1000),
      };
    }
    return {
      pressureAltitudeFt: levels(aircraft, 1000, [2000, 14_000], [1000, 22_000], [2000, 32_000]),
      isaDevC: deviations(5, [isB(aircraft) ? 5 : 8, 0]),
      weightLb: weights(aircraft, 1600),
    };
  },
  holding: (aircraft: Aircraft) => ({
    pressureAltitudeFt: levels(aircraft, 2000, [3000, 10_000]),
    isaDevC: deviations(isB(aircraft) ? 20 : 26),
    weightLb: weights(aircraft, 400),
  }),
  ceiling: (aircraft: Aircraft) => ({
    isaDevC: deviations(4),
    weightLb: limitWeights(aircraft, 400),
  }),
  descent: (aircraft: Aircraft) => ({
    pressureAltitudeFt: levels(aircraft, 1000, [2000, 10_000]),
    isaDevC: deviations(20),
  }),
};
