import { JET_A_LB_PER_US_GAL } from '@turboprop/aero';
import { loadingOf, totalLb } from '@turboprop/calculators';
import type { CruiseChoice, Flag, FlightPlan, RoutedPlan } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import {
  canFile,
  capacityOf,
  flightWith,
  LEVEL_STEP_FT,
  mostFuel,
  planTankering,
  requiredFuel,
  suggestAlternates,
  type FuelLimit,
  type FuelNeed,
  type RequiredFuel,
  type Tankering,
  type Trip,
} from '@turboprop/planner';
import type { Performance } from '@turboprop/tables';
import type { Fuelling } from '../edits/fuel-edits.ts';
import { fuelStepLb, isFuelBlank, roundFuelUp } from './amounts.ts';
import type { PlanLimits } from './flight-limits.ts';
import { checkFuel, tanksFlags } from './fuel-check.ts';

/** How much a plan should load, for one level. */
export interface FuelPlan extends RequiredFuel {
  most: FuelLimit;
  /** What "Load this" sets: the required fuel as it is ordered, or what the tanks already hold. */
  toLoadLb: number;
  tankering?: Tankering;
  /** The weight, balance and runway check of the fuel on board or, while that is blank, to load. */
  check: Flag[];
  /** Whether a shorter first leg could get past the limit that the required fuel breaks. */
  needsStop: boolean;
}

type FuelInputs = Pick<RoutedPlan, 'load' | 'inTanksLb' | 'departure' | 'arrival'>;

/** `trip` is the plan's fuelled trip. With no choice, the fuel is for the level that it would file. */
export function planFuel(
  { load, inTanksLb = 0, departure, arrival }: FuelInputs,
  trip: Trip,
  choice: CruiseChoice | undefined,
  limits: PlanLimits,
): FuelPlan | Exclude<FuelNeed, RequiredFuel> {
  const need = requiredFuel(trip, choice);
  if (need.status !== 'solved') return need;
  const { requiredLb } = need.parts;
  const most = mostFuel(trip, need, limits);
  const toLoadLb = Math.max(inTanksLb, roundFuelUp(requiredLb, most.fuelLb, trip.units));
  const [here, there] = [departure.fuelPricePerGal, arrival.fuelPricePerGal];
  const range = { baseLb: toLoadLb, mostLb: most.fuelLb, stepLb: fuelStepLb(trip.units) };
  const runwayLb = capacityOf(trip, limits.takeoff).fuelLb;
  return {
    ...need,
    most,
    toLoadLb,
    tankering:
      here && there
        ? planTankering(trip, need, range, {
            departure: here / JET_A_LB_PER_US_GAL,
            arrival: there / JET_A_LB_PER_US_GAL,
          })
        : undefined,
    check: [
      ...checkFuel(trip, isFuelBlank(load) ? toLoadLb : load.fuelLb, most, limits),
      ...tanksFlags({ load, inTanksLb }, trip.units),
    ],
    needsStop: requiredLb > runwayLb && runwayLb > trip.taxiFuelLb + need.budget.keptLb,
  };
}

/** What `loadFuel` takes, unless the level cannot be flown with this much. */
export function fuellingOf(trip: Trip, need: RequiredFuel, fuelLb: number): Fuelling | undefined {
  const flight = flightWith(trip, need, fuelLb);
  return flight && { fuelLb, taxiFuelLb: trip.taxiFuelLb, flight };
}

/** The load for each level that can be filed and is in range, highest first. */
export function fuelByLevel({ inTanksLb = 0 }: FuelInputs, trip: Trip): Fuelling[] {
  const mostLb = capacityOf(trip).fuelLb;
  const levels: Fuelling[] = [];
  const topFt = Math.floor(trip.performance.airframe.ceilingFt / LEVEL_STEP_FT) * LEVEL_STEP_FT;
  for (let altitudeFt = topFt; altitudeFt > 0; altitudeFt -= LEVEL_STEP_FT) {
    const need = canFile(trip, altitudeFt) && requiredFuel(trip, { altitudeFt, steps: [] });
    if (!need || need.status !== 'solved') continue;
    const fuelLb = Math.max(inTanksLb, roundFuelUp(need.parts.requiredLb, mostLb, trip.units));
    const fuelling = fuellingOf(trip, need, fuelLb);
    if (fuelling) levels.push(fuelling);
  }
  return levels;
}

/** An alternate is reached with about this much fuel. */
const DIVERTED_FUEL_LB = 1000;

/** The nearest suitable airports to a plan's destination, once it has one. */
export function alternatesFor(
  { aircraft, load, arrival }: FlightPlan,
  performance: Performance,
  navdata: Navdata,
) {
  if (!arrival) return [];
  const { airframe } = performance;
  const landingLb = totalLb(loadingOf(airframe, aircraft, load).items) + DIVERTED_FUEL_LB;
  return suggestAlternates(
    arrival.airport,
    Math.min(landingLb, airframe.limits.landingLb),
    performance,
    navdata,
  );
}
