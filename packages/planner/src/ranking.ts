import { ok, type Flag, type Result } from '@turboprop/domain';
import { isExclusion, type ExcludedLevel, type Exclusion } from './exclusion.ts';
import { isFileable } from './filing.ts';
import { checkOverlap, fly, summarise, type Flight } from './flight.ts';
import { copyOf, createFlyer } from './flyer.ts';
import { budgetFuel, type FuelBudget } from './fuel-budget.ts';
import { createTagger } from './level-tags.ts';
import { whyNoLevel, type FlownLevels } from './no-level.ts';
import { limitFlags, tripFlags } from './trip-flags.ts';
import {
  highestElevationFt,
  highestLevelFt,
  lowestLevelFt,
  takeoffWeightLb,
  type Trip,
} from './trip.ts';
import { LEVEL_STEP_FT } from './wind-column.ts';

export interface Ranking extends FuelBudget {
  /** The lowest score that is right for the direction, needs no approval and is assured. */
  toFile?: Flight;
  /** In flight, the rest of the trip at the present level, or why it cannot be flown there. */
  staying?: Flight | Exclusion;
  /** Why there is no level to file. It is not among `flags`. */
  noLevel?: Flag;
  /** The levels that keep the reserve, best first. The first has the only badge. */
  options: Flight[];
  /** The levels that break the reserve, lowest first. */
  short: Flight[];
  /** Lowest first, with those that break the reserve. */
  excluded: ExcludedLevel[];
  distanceNm: number;
  highestElevationFt: number;
  /** The service ceiling at takeoff weight, unless the chart has none for these conditions. */
  ceilingFt?: number;
  zeroWind: boolean;
  flags: Flag[];
}

type Rankable = Pick<Flight, 'altitudeFt' | 'fuelLb' | 'score' | 'marginLb'>;

export const keepsReserve = (flight: Pick<Flight, 'marginLb'>): boolean => flight.marginLb >= 0;

/** The levels that keep the reserve: lowest score first, then less fuel, then the lower level. */
export const orderLevels = <T extends Rankable>(flights: readonly T[]): T[] =>
  flights
    .filter(keepsReserve)
    .sort((a, b) => a.score - b.score || a.fuelLb - b.fuelLb || a.altitudeFt - b.altitudeFt);

/** Flies every candidate. The climb to a level, and the descent from it, extend those of the level below. */
export function flyLevels(trip: Trip, budget: FuelBudget, flyer = createFlyer(trip)): FlownLevels {
  const tagsOf = createTagger(trip);
  const flights: Flight[] = [];
  const excluded: ExcludedLevel[] = [];
  const weightLb = takeoffWeightLb(trip);
  const lowestFt = lowestLevelFt(trip);
  const highestFt = highestLevelFt(trip);
  const climb = flyer.atDeparture();
  const descent = flyer.atArrival();
  let ceilingFt: number | undefined = highestFt;
  let blocked: Exclusion | undefined;
  let overlap: Exclusion | undefined;

  for (let altitudeFt = lowestFt; altitudeFt <= highestFt; altitudeFt += LEVEL_STEP_FT) {
    // In flight, a level below the present one is reached by a descent of its own.
    const top = altitudeFt < trip.survey.departureFt ? flyer.atDeparture() : climb;
    if (top === climb) blocked ??= flyer.climb(climb, altitudeFt, weightLb);
    blocked ??= flyer.retraceDescent(descent, altitudeFt);
    const stuck = top === climb ? blocked : (blocked ?? flyer.descend(top, altitudeFt));
    const ceiling = flyer.checkCeiling(top, altitudeFt, weightLb);
    if (ceiling?.kind === 'ceiling') {
      // Cooler air just below may have allowed a level that this one's temperature would not.
      ceilingFt = Math.max(
        ceiling.ceilingFt,
        altitudeFt > lowestFt ? altitudeFt - LEVEL_STEP_FT : 0,
      );
      break;
    }
    ceilingFt = ceiling ? undefined : highestFt;
    if (!stuck) overlap = checkOverlap(trip, top, descent);
    const at = copyOf(top);
    const exclusion = overlap ?? stuck ?? ceiling ?? flyer.cruise(at, descent.nm);
    if (exclusion) {
      excluded.push({ altitudeFt, ...exclusion });
      continue;
    }
    const track = { topOfClimb: top, topOfDescent: at, descent };
    const flight = summarise(trip, budget, tagsOf, [], track);
    flights.push(flight);
    if (!keepsReserve(flight)) {
      excluded.push({ altitudeFt, kind: 'fuel', shortLb: -flight.marginLb });
    }
  }
  return { flights, excluded, ceilingFt };
}

/** Visual flights cruise halfway between the levels. Any other altitude is being passed through. */
const HELD_STEP_FT = LEVEL_STEP_FT / 2;

function flyStaying(trip: Trip, budget: FuelBudget, { flights }: FlownLevels): Ranking['staying'] {
  const { aloft, departureFt: altitudeFt } = trip.survey;
  if (!aloft || altitudeFt % HELD_STEP_FT !== 0) return undefined;
  const listed = flights.find((flight) => flight.altitudeFt === altitudeFt);
  if (listed) return listed;
  const flight = fly(trip, budget, { altitudeFt, steps: [] });
  // The direction rule speaks only of whole thousands.
  return isExclusion(flight)
    ? flight
    : { ...flight, tags: flight.tags.filter((tag) => tag !== 'direction') };
}

/** Scores every 1,000 ft level from above the terrain up to the ceiling. */
export function rankAltitudes(trip: Trip): Result<Ranking> {
  const budget = budgetFuel(trip);
  if (!budget.success) return budget;
  const flyer = createFlyer(trip);
  const levels = flyLevels(trip, budget.data, flyer);
  const options = orderLevels(levels.flights);
  const limits = limitFlags(trip);
  const overfull = limits.find(({ code }) => code === 'tankCapacity');
  const toFile = overfull ? undefined : options.find(isFileable);
  const { reserve, approach, keptLb, contingencyShare, maxTripFuelLb } = budget.data;
  return ok({
    reserve,
    approach,
    keptLb,
    contingencyShare,
    maxTripFuelLb,
    toFile,
    staying: flyStaying(trip, budget.data, levels),
    noLevel: overfull ?? (toFile ? undefined : whyNoLevel(trip, levels)),
    options,
    short: levels.flights.filter((flight) => !keepsReserve(flight)),
    excluded: levels.excluded,
    distanceNm: trip.survey.route.distanceNm,
    highestElevationFt: highestElevationFt(trip),
    ceilingFt: levels.ceilingFt,
    zeroWind: trip.air.source === 'none',
    flags: [...limits.filter((flag) => flag !== overfull), ...tripFlags(trip, budget.data, flyer)],
  });
}
