import type { CruiseMode } from '@turboprop/domain';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { isaAir, trueKt, warmer } from '../physics/air.ts';
import { ANTI_ICE, penaltyC } from '../physics/anti-ice.ts';
import {
  climbRateFpm,
  scheduledClimbKt,
  SERVICE_CEILING_FPM,
  serviceCeilingFt,
  SINGLE_ENGINE_CEILING_FPM,
  singleEngineCeilingFt,
  singleEngineRateFpm,
} from '../physics/climb.ts';
import { availableShp, rpmOf, torquePct } from '../physics/engine.ts';
import { canHold, cruise, holding } from '../physics/level-flight.ts';
import { climbTo, DESCENT_FPM, descentFrom } from '../physics/profile.ts';
import { GRIDS } from './grids.ts';
import { antiIceNote, type Recipes } from './recipe.ts';

/** Covers what interpolating a ceiling table can add to the model's ceiling. */
const CEILING_SLACK_FT = 100;

interface AirAloft {
  pressureAltitudeFt: number;
  isaDevC: number;
}

const airOf = ({ pressureAltitudeFt, isaDevC }: AirAloft) => isaAir(pressureAltitudeFt, isaDevC);

function below(ceilingFt: typeof serviceCeilingFt, aircraft: Aircraft, antiIce: boolean) {
  const ceilings = new Map<string, number>();
  return ({ pressureAltitudeFt, isaDevC, weightLb }: AirAloft & { weightLb: number }) => {
    const key = `${isaDevC} ${weightLb}`;
    if (!ceilings.has(key)) ceilings.set(key, ceilingFt(aircraft, isaDevC, weightLb, antiIce));
    return pressureAltitudeFt <= ceilings.get(key)! + CEILING_SLACK_FT;
  };
}

const percentLess = (share: number) => `${Math.round(100 * (1 - share))} % less`;

const climbConditions = (aircraft: Aircraft, antiIce: boolean) => [
  `Climb power on both engines at ${aircraft.climbRpm} rpm, gear and flaps up, on the climb speed schedule`,
  ...antiIceNote(aircraft, antiIce, `as a day ${ANTI_ICE.warmerC.climb} °C warmer`),
];

const FROM_LOWEST = 'Totals in still air, counted from −2,000 ft: take the top less the bottom';
const PART_POWER = `${Math.round(100 * (ANTI_ICE.partPowerFlow - 1))} % more fuel`;

const CRUISE_POWER: Record<CruiseMode, string> = {
  normal: 'Normal cruise power',
  max: 'Maximum cruise power',
  range: 'Power for the maximum-range speed in still air',
  singleEngine: 'Maximum cruise power on one engine, the other feathered,',
};

const TORQUE_SPEED = {
  takeoff: 'at the rotation speed',
  climb: 'on the climb speed schedule',
  cruise: 'in level flight at a middling weight',
};

export const EN_ROUTE_RECIPES = {
  torque(aircraft, { rating, antiIce }) {
    const engineRating = rating === 'cruise' ? 'max' : rating;
    const rpm = rpmOf(aircraft, engineRating);
    return {
      grid: GRIDS.torque(aircraft, rating === 'takeoff'),
      at(point) {
        const day = airOf(point);
        const air = rating === 'cruise' ? day : warmer(day, penaltyC(rating, antiIce));
        const tasKt = {
          takeoff: () => trueKt(air, aircraft.vrUpKt),
          climb: () => trueKt(air, scheduledClimbKt(aircraft, air.altitudeFt)),
          cruise: () => cruise(aircraft, 'max', air, aircraft.descentWeightLb).tasKt,
        }[rating]();
        const share = rating === 'cruise' && antiIce ? ANTI_ICE.cruise.max.torque : 1;
        const shp = share * availableShp(aircraft, engineRating, air, tasKt);
        return { torquePct: torquePct(aircraft, shp, rpm) };
      },
      conditions: [
        `${rpm} rpm, ${TORQUE_SPEED[rating]}`,
        ...antiIceNote(
          aircraft,
          antiIce,
          rating === 'cruise'
            ? `${percentLess(ANTI_ICE.cruise.max.torque)} torque`
            : `as a day ${ANTI_ICE.warmerC[rating]} °C warmer`,
        ),
      ],
    };
  },
  climb: (aircraft, { antiIce }) => ({
    grid: GRIDS.climb(aircraft),
    at: ({ pressureAltitudeFt, isaDevC, weightLb }) =>
      climbTo(aircraft, pressureAltitudeFt, isaDevC, weightLb, antiIce),
    charted: below(serviceCeilingFt, aircraft, antiIce),
    conditions: [
      FROM_LOWEST,
      'Weight at the start of the climb; no taxi or takeoff fuel',
      ...climbConditions(aircraft, antiIce),
    ],
  }),
  climbRate: (aircraft, { antiIce }) => ({
    grid: GRIDS.climbRate(aircraft),
    at: (point) => ({ rateFpm: climbRateFpm(aircraft, airOf(point), point.weightLb, antiIce) }),
    charted: below(serviceCeilingFt, aircraft, antiIce),
    conditions: climbConditions(aircraft, antiIce),
  }),
  cruise(aircraft, { mode, antiIce }) {
    const single = mode === 'singleEngine';
    const { lossKt, torque, flow } = ANTI_ICE.cruise[mode];
    const fuel = flow === 1 ? 'the same' : percentLess(flow);
    return {
      grid: GRIDS.cruise(aircraft, mode),
      at: (point) => cruise(aircraft, mode, airOf(point), point.weightLb, antiIce),
      charted: below(single ? singleEngineCeilingFt : serviceCeilingFt, aircraft, antiIce),
      conditions: [
        `${CRUISE_POWER[mode]} at ${rpmOf(aircraft, single ? mode : 'normal')} rpm, within VMO and MMO`,
        ...(single ? [] : ['Close to the ceiling, power is added to keep the climb speed']),
        ...antiIceNote(
          aircraft,
          antiIce,
          `${lossKt} kt slower, ${percentLess(torque)} torque, ${fuel} fuel flow`,
        ),
      ],
    };
  },
  holding: (aircraft, { antiIce }) => ({
    grid: GRIDS.holding(aircraft),
    at: (point) => holding(aircraft, airOf(point), point.weightLb, antiIce),
    charted: (point) => canHold(aircraft, airOf(point), point.weightLb, antiIce),
    conditions: [
      `${aircraft.holdingTorqueFtLb} ft-lb at ${aircraft.cruiseRpm} rpm, with power added to keep ${aircraft.airframe.speeds.leastIcingKt} KIAS`,
      'Wings level, gear and flaps up',
      ...antiIceNote(aircraft, antiIce, PART_POWER),
    ],
  }),
  serviceCeiling: (aircraft, { antiIce }) => ({
    grid: GRIDS.ceiling(aircraft),
    at: ({ isaDevC, weightLb }) => ({
      ceilingFt: serviceCeilingFt(aircraft, isaDevC, weightLb, antiIce),
    }),
    conditions: [
      `${SERVICE_CEILING_FPM} ft/min, and no higher than the certified ceiling`,
      ...climbConditions(aircraft, antiIce),
    ],
  }),
  singleEngineCeiling: (aircraft, { antiIce }) => ({
    grid: GRIDS.ceiling(aircraft),
    at: ({ isaDevC, weightLb }) => ({
      ceilingFt: singleEngineCeilingFt(aircraft, isaDevC, weightLb, antiIce),
    }),
    conditions: [
      `${SINGLE_ENGINE_CEILING_FPM} ft/min at ${aircraft.airframe.speeds.vyseKt} KIAS, maximum continuous power, propeller feathered, gear and flaps up`,
      ...antiIceNote(aircraft, antiIce, `${ANTI_ICE.singleEngineCeilingLossFt} ft lower`),
    ],
  }),
  singleEngineClimb: (aircraft, { antiIce }) => ({
    grid: GRIDS.singleEngineClimb(aircraft),
    at: ({ pressureAltitudeFt, isaDevC, weightLb }) => ({
      rateFpm: singleEngineRateFpm(aircraft, pressureAltitudeFt, isaDevC, weightLb, antiIce),
    }),
    conditions: [
      `${aircraft.airframe.speeds.vyseKt} KIAS, maximum continuous power, propeller feathered, gear and flaps up; negative is a descent`,
      ...antiIceNote(aircraft, antiIce, `as if ${ANTI_ICE.singleEngineCeilingLossFt} ft higher`),
    ],
  }),
  descent: (aircraft, { antiIce }) => ({
    grid: GRIDS.descent(aircraft),
    at: ({ pressureAltitudeFt, isaDevC }) =>
      descentFrom(aircraft, pressureAltitudeFt, isaDevC, antiIce),
    conditions: [
      FROM_LOWEST,
      `${DESCENT_FPM} ft/min at the lesser of Mach ${aircraft.descentMach.toFixed(2)} and ${Math.round(aircraft.descentKt)} KIAS, as power allows`,
      ...antiIceNote(aircraft, antiIce, `${PART_POWER}, as in holding`),
    ],
  }),
} satisfies Partial<Recipes>;
