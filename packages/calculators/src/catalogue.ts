import { card } from './calculators/card.ts';
import { climb, descent } from './calculators/climb-descent.ts';
import { cruise } from './calculators/cruise.ts';
import { driftDown } from './calculators/drift-down.ts';
import { approachClimb, balkedLanding } from './calculators/go-around.ts';
import { holding } from './calculators/holding.ts';
import { landing } from './calculators/landing.ts';
import { maxLandingWeight, maxTakeoffWeight } from './calculators/max-weight.ts';
import { cabinAltitude, pressureController } from './calculators/pressurisation.ts';
import { singleEngineCeiling } from './calculators/single-engine-ceiling.ts';
import { stall } from './calculators/stall.ts';
import { takeoff } from './calculators/takeoff.ts';
import { torque } from './calculators/torque.ts';
import type { Calculator } from './core/calculator.ts';
import {
  airspeed,
  densityAltitude,
  isaDeviation,
  pressureAltitude,
  staticTemperature,
} from './tools/atmosphere-tools.ts';
import { converter } from './tools/converter.ts';
import { fuelOrder, weightShift } from './tools/loading-tools.ts';
import {
  gradient,
  greatCircle,
  timeSpeedDistance,
  topOfDescent,
} from './tools/navigation-tools.ts';
import { runwayWind, windTriangle } from './tools/wind-tools.ts';

/** Every calculator by its kind, in the order that they are listed. */
export const CALCULATORS = {
  converter,
  card,
  takeoff,
  maxTakeoffWeight,
  torque,
  climb,
  cruise,
  holding,
  cabinAltitude,
  singleEngineCeiling,
  driftDown,
  stall,
  descent,
  landing,
  maxLandingWeight,
  balkedLanding,
  approachClimb,
  pressureController,
  pressureAltitude,
  isaDeviation,
  densityAltitude,
  airspeed,
  staticTemperature,
  runwayWind,
  windTriangle,
  timeSpeedDistance,
  gradient,
  topOfDescent,
  greatCircle,
  fuelOrder,
  weightShift,
} satisfies Record<string, Calculator>;

export type CalculatorKind = keyof typeof CALCULATORS;
export const CALCULATOR_KINDS = Object.keys(CALCULATORS) as CalculatorKind[];

export const findCalculator = (kind: string): Calculator | undefined =>
  Object.values(CALCULATORS).find((calculator) => calculator.kind === kind);
