import { isaDeviationC } from '@turboprop/aero';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { airAt } from '../physics/air.ts';
import { ANTI_ICE } from '../physics/anti-ice.ts';
import {
  allEngineClimb,
  APPROACH_CLIMB_OVER_VREF_KT,
  approachClimbPct,
  balkedLanding,
  climbLimitedWeightLb,
  NET_MARGIN_PCT,
  netGradientPct,
  SECOND_SEGMENT_PCT,
} from '../physics/climb.ts';
import { landing, TAKEOFF, type TakeoffDistance } from '../physics/runway.ts';
import { stallKcas, takeoffSpeeds, vrefKt, type TakeoffFlaps } from '../physics/speeds.ts';
import { GRIDS, HOTTEST_ISA_DEV_C, LONGEST_RUNWAY_FT } from './grids.ts';
import { antiIceNote, type Recipes } from './recipe.ts';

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

const FROM_BRAKE_RELEASE = [STILL_AND_LEVEL, 'Takeoff power set before brake release; no reverse'];

/** The first output is the longest, and the chart ends where it passes the longest runway. */
function distances<Output extends TakeoffDistance>(
  aircraft: Aircraft,
  { flaps, antiIce }: { flaps: TakeoffFlaps; antiIce: boolean },
  outputs: [Output, ...Output[]],
) {
  type Point = Day & { weightLb: number };
  const lengthFt = (output: Output, point: Point) =>
    TAKEOFF[output](aircraft, { air: airOf(point), weightLb: point.weightLb, flaps }, antiIce);
  return {
    bounds: UP_TO_HOTTEST.bounds,
    at: (point: Point) =>
      Object.fromEntries(outputs.map((name) => [name, lengthFt(name, point)])) as Record<
        Output,
        number
      >,
    charted: (point: Point) =>
      withinLimit(point) && lengthFt(outputs[0], point) <= LONGEST_RUNWAY_FT,
  };
}

export const RUNWAY_RECIPES = {
  takeoffSpeeds: (aircraft, { flaps }) => ({
    grid: GRIDS.speeds(aircraft),
    at: ({ weightLb }) => takeoffSpeeds(aircraft, flaps, weightLb),
    conditions: ['Indicated airspeeds, the same at every altitude and temperature'],
  }),
  takeoff: (aircraft, selectors) => ({
    ...distances(aircraft, selectors, ['fieldLengthFt']),
    grid: GRIDS.takeoff(aircraft, 350),
    conditions: [
      'The longest of accelerate-stop, accelerate-go to 35 ft and 115 % of the all-engine distance',
      ...FROM_BRAKE_RELEASE,
      ...antiIceNote(
        aircraft,
        selectors.antiIce,
        `as a day ${ANTI_ICE.warmerC.takeoff} °C warmer, or ${ANTI_ICE.warmerC.accelerateGo} °C for accelerate-go`,
      ),
    ],
  }),
  takeoffDistance: (aircraft, selectors) => ({
    ...distances(aircraft, selectors, ['allEngineFt', 'groundRollFt']),
    grid: GRIDS.allEngines(aircraft),
    conditions: [
      'Both engines, to lift-off and to 50 ft, unfactored',
      ...FROM_BRAKE_RELEASE,
      ...asWarmer(aircraft, selectors.antiIce),
    ],
  }),
  accelerateStop: (aircraft, selectors) => ({
    ...distances(aircraft, selectors, ['accelerateStopFt']),
    grid: GRIDS.allEngines(aircraft),
    conditions: [
      'To V1 and then to a stop, with maximum braking',
      ...FROM_BRAKE_RELEASE,
      ...asWarmer(aircraft, selectors.antiIce),
    ],
  }),
  accelerateGo: (aircraft, selectors) => ({
    ...distances(aircraft, selectors, ['accelerateGoFt']),
    grid: GRIDS.takeoff(aircraft),
    conditions: [
      'An engine fails at V1 and is feathered; to 35 ft at V2',
      ...FROM_BRAKE_RELEASE,
      ...antiIceNote(
        aircraft,
        selectors.antiIce,
        `as a day ${ANTI_ICE.warmerC.accelerateGo} °C warmer`,
      ),
    ],
  }),
  netGradient: (aircraft, { flaps, antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.climbOut(aircraft, 1),
    at: (point) => ({
      gradientPct: netGradientPct(aircraft, flaps, airOf(point), point.weightLb, antiIce),
    }),
    conditions: [
      'Takeoff power on one engine, propeller feathered, gear up, at V2, in still air',
      `Net: at least ${NET_MARGIN_PCT} % below the gross gradient`,
      ...asWarmer(aircraft, antiIce),
    ],
  }),
  allEngineGradient: (aircraft, { flaps, antiIce }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.climbOut(aircraft, 2),
    at: (point) => allEngineClimb(aircraft, flaps, airOf(point), point.weightLb, antiIce),
    conditions: [
      `Maximum continuous power on both engines, gear up, ${aircraft.bestClimbKt} KIAS, in still air`,
      ...asWarmer(aircraft, antiIce),
    ],
  }),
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
  landingReverse: (aircraft, { flaps }) => ({
    ...UP_TO_HOTTEST,
    grid: GRIDS.landing(aircraft),
    at: (point) => landing(aircraft, { air: airOf(point), weightLb: point.weightLb, flaps }, true),
    conditions: [
      `From 50 ft at VREF, maximum braking and reverse, unfactored${aircraft.airframe.variant === 'A' ? ' (reverse thrust assumed from variant B)' : ''}`,
      STILL_AND_LEVEL,
    ],
  }),
} satisfies Partial<Recipes>;
