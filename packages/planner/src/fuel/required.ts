import { clamp, formatQuantity } from '@turboprop/aero';
import { dataOf, type CruiseChoice, type Failure, type UnitPrefs } from '@turboprop/domain';
import { describeExclusion, isExclusion, type Exclusion } from '../exclusion.ts';
import type { Flight } from '../flight.ts';
import { budgetFuel, type FuelBudget } from '../fuel-budget.ts';
import { isFileable } from '../filing.ts';
import { flyLevels } from '../ranking.ts';
import type { Trip } from '../trip.ts';
import { capacityOf, flyWith, loadedWith, type FuelLimit } from './loaded.ts';

/** The least ramp fuel, and the parts that add up to it. */
export interface FuelParts {
  taxiLb: number;
  /** The greater of the tables' and the learned burn. */
  tripLb: number;
  contingencyLb: number;
  approachLb: number;
  alternateLb: number;
  reserveLb: number;
  extraLb: number;
  requiredLb: number;
}

export interface RequiredFuel {
  status: 'solved';
  parts: FuelParts;
  /** Flown with the required fuel on board. */
  flight: Flight;
  budget: FuelBudget;
}

export interface OutOfRange {
  status: 'outOfRange';
  capacity: FuelLimit;
  /** At the level that comes closest, with all the fuel that can take off. */
  flight: Flight;
  shortLb: number;
}

export type FuelNeed = RequiredFuel | OutOfRange | { status: 'unknown'; error: Failure };

const TOLERANCE_LB = 0.0005;
/** Only for the first guess: about what a mile takes, and a climb on top. */
const ROUGH_LB_PER_NM = 2.2;
const ROUGH_CLIMB_LB = 150;
/** A pound more on board never burns more than this. */
const MOST_BURN_PER_LB = 0.15;

interface Solution {
  fuelLb: number;
  /** Its margin is just above zero, or below zero at capacity. */
  flight: Flight;
}

interface Problem {
  trip: Trip;
  budget: FuelBudget;
  capacityLb: number;
}

/** The secant method on the margin. The tolerance widens, so that a step in a chart cannot trap it. */
function solve(
  { trip, budget, capacityLb }: Problem,
  choice: CruiseChoice,
  startLb: number,
): Solution | Exclusion {
  let fuelLb = Math.min(startLb, capacityLb);
  let last: Solution | undefined;
  for (let toleranceLb = TOLERANCE_LB; ; toleranceLb *= 1.5) {
    const flight = flyWith(trip, budget, choice, fuelLb);
    if (isExclusion(flight)) return flight;
    const { marginLb } = flight;
    if (marginLb >= 0 ? marginLb <= toleranceLb : fuelLb === capacityLb) return { fuelLb, flight };
    const slope = last ? (marginLb - last.flight.marginLb) / (fuelLb - last.fuelLb) : 1;
    last = { fuelLb, flight };
    const stepLb = (toleranceLb / 2 - marginLb) / clamp(slope, 0.5, 1.5);
    fuelLb = Math.min(capacityLb, fuelLb + stepLb);
  }
}

/** Of the levels that can be filed, the best score that fits, or else the one that comes closest. */
function solveBest(problem: Problem, fuelLb: number, known?: Solution): Solution | undefined {
  const { trip, budget, capacityLb } = problem;
  const flights = flyLevels(...loadedWith(trip, budget, fuelLb))
    .flights.filter(isFileable)
    .sort((a, b) => a.score - b.score);
  const mostMarginLb = Math.max(...flights.map(({ marginLb }) => marginLb));
  const roomLb = (capacityLb - fuelLb) * (1 + MOST_BURN_PER_LB);
  let closest: Solution | undefined;
  for (const { altitudeFt, marginLb } of flights) {
    if (marginLb + roomLb < 0 && marginLb < mostMarginLb) continue;
    const solution =
      known?.flight.altitudeFt === altitudeFt
        ? known
        : solve(problem, { altitudeFt, steps: [] }, fuelLb - marginLb);
    if (isExclusion(solution)) continue;
    if (solution.flight.marginLb >= 0) return solution;
    if (!closest || solution.flight.marginLb > closest.flight.marginLb) closest = solution;
  }
  return closest;
}

function partsOf(trip: Trip, budget: FuelBudget, { fuelLb, flight }: Solution): FuelParts {
  const tripLb = Math.max(flight.fuelLb, flight.tableFuelLb);
  return {
    taxiLb: trip.taxiFuelLb,
    tripLb,
    contingencyLb: tripLb * budget.contingencyShare,
    approachLb: budget.approach?.fuelLb ?? 0,
    alternateLb: trip.alternate?.fuelLb ?? 0,
    reserveLb: budget.reserve.fuelLb,
    extraLb: trip.cruise.extraFuelLb,
    requiredLb: fuelLb,
  };
}

const unknown = (message: string): FuelNeed => ({
  status: 'unknown',
  error: { kind: 'noSolution', message },
});

/**
 * The least ramp fuel for a choice, flown with that fuel on board. With no choice, it is for the
 * level that would then be filed. The trip's own fuel plays no part.
 */
export function requiredFuel(
  trip: Trip,
  choice?: CruiseChoice,
  capacity = capacityOf(trip),
): FuelNeed {
  const budgeted = budgetFuel({ ...trip, fuelLb: trip.taxiFuelLb });
  if (!budgeted.success) return { status: 'unknown', error: budgeted.error };
  const budget = budgeted.data;
  const problem = { trip, budget, capacityLb: capacity.fuelLb };
  const lightLb = Math.min(capacity.fuelLb, trip.taxiFuelLb + budget.keptLb);
  const roughLb = lightLb + ROUGH_CLIMB_LB + ROUGH_LB_PER_NM * trip.survey.route.distanceNm;

  // A guess that is too heavy can put a level above the ceiling, so a light one has a turn too.
  let solution: Solution | Exclusion | undefined;
  if (choice) {
    solution = solve(problem, choice, roughLb);
    if (isExclusion(solution)) solution = solve(problem, choice, lightLb);
    if (isExclusion(solution)) return unknown(describeExclusion(solution, trip));
  } else {
    const first =
      solveBest(problem, Math.min(roughLb, capacity.fuelLb)) ?? solveBest(problem, lightLb);
    if (!first) return unknown('There is no level to file, so the fuel is not known.');
    const second = solveBest(problem, first.fuelLb, first);
    solution =
      second && second.flight.marginLb >= Math.min(0, first.flight.marginLb) ? second : first;
  }

  const { flight } = solution;
  return flight.marginLb < 0
    ? { status: 'outOfRange', capacity, flight, shortLb: -flight.marginLb }
    : { status: 'solved', parts: partsOf(trip, budget, solution), flight, budget };
}

/** What a flight needs as it was flown, with the trip's own fuel and so perhaps heavier. */
export function fuelAsFlown(trip: Trip, flight: Flight): RequiredFuel {
  const budget = dataOf(budgetFuel(trip));
  const parts = partsOf(trip, budget, { fuelLb: trip.fuelLb - flight.marginLb, flight });
  return { status: 'solved', parts, flight, budget };
}

/** The same level flown with another ramp fuel, unless that is too heavy for it. */
export function flightWith(trip: Trip, need: RequiredFuel, fuelLb: number): Flight | undefined {
  const flight = flyWith(trip, need.budget, need.flight, fuelLb);
  return isExclusion(flight) ? undefined : flight;
}

export function describeOutOfRange({ capacity, shortLb }: OutOfRange, units: UnitPrefs) {
  const short = formatQuantity(shortLb, 'weight', units, { round: 'up' });
  const most = formatQuantity(Math.max(0, capacity.fuelLb), 'weight', units, { round: 'down' });
  return {
    message: `Out of range by ${short} of fuel`,
    detail: `${capacity.limit} allows ${most}.`,
  };
}
