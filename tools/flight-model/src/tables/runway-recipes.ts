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
import { fieldLengthFt, landing } from '../physics/runway.ts';
import { stallKcas, takeoffSpeeds, vrefKt } from '../physics/speeds.ts';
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
      grid: GRIDS.takeoff(aircraft, flaps),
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
} satisfies Partial<Recipes>;
