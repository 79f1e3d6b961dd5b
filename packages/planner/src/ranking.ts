import { formatLevel, formatQuantity } from '@turboprop/aero';
import { ok, type Flag, type Result } from '@turboprop/domain';
import { describeExclusion, type Exclusion } from './exclusion.ts';
import { checkOverlap, summarise, type Flight } from './flight.ts';
import { copyOf, createFlyer, type Flyer } from './flyer.ts';
import { budgetFuel, type FuelBudget } from './fuel-budget.ts';
import { tripFlags } from './trip-flags.ts';
import {
  highestElevationFt,
  highestLevelFt,
  lowestLevelFt,
  takeoffWeightLb,
  type Trip,
} from './trip.ts';
import { LEVEL_STEP_FT } from './wind-column.ts';

export type ExcludedLevel = Exclusion & { altitudeFt: number };

export interface Ranking extends FuelBudget {
  /** Best first. The first has the only badge. */
  options: Flight[];
  /** Lowest first. */
  excluded: ExcludedLevel[];
  /** With no level left: what falls short, and by how much. */
  shortfall?: string;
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
function flyLevels(trip: Trip, budget: FuelBudget, flyer: Flyer) {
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
    blocked ??=
      flyer.climb(climb, altitudeFt, weightLb) ?? flyer.retraceDescent(descent, altitudeFt);
    const ceiling = flyer.checkCeiling(climb, altitudeFt, weightLb);
    if (ceiling?.kind === 'ceiling') {
      // Cooler air just below may have allowed a level that this one's temperature would not.
      ceilingFt = Math.max(
        ceiling.ceilingFt,
        altitudeFt > lowestFt ? altitudeFt - LEVEL_STEP_FT : 0,
      );
      break;
    }
    ceilingFt = ceiling ? undefined : highestFt;
    if (!blocked) overlap = checkOverlap(trip, climb, descent);
    const at = copyOf(climb);
    const exclusion = overlap ?? blocked ?? ceiling ?? flyer.cruise(at, descent.nm);
    if (exclusion) {
      excluded.push({ altitudeFt, ...exclusion });
      continue;
    }
    const stretches = [{ altitudeFt, firstCell: climb.cell, lastCell: at.cell }];
    const track = { topOfClimb: climb, topOfDescent: at, descent, stretches };
    const flight = summarise(trip, budget, [], track);
    flights.push(flight);
    if (!keepsReserve(flight)) {
      excluded.push({ altitudeFt, kind: 'fuel', shortLb: -flight.marginLb });
    }
  }
  return { flights, excluded, ceilingFt };
}

function describeShortfall(trip: Trip, levels: ReturnType<typeof flyLevels>): string {
  const { units } = trip;
  const [closest] = [...levels.flights].sort((a, b) => b.marginLb - a.marginLb);
  if (closest) {
    const short = formatQuantity(-closest.marginLb, 'weight', units, { round: 'up' });
    return `No level keeps the reserve. The closest, ${formatLevel(closest.altitudeFt)}, is ${short} short.`;
  }
  const [lowest] = levels.excluded;
  if (lowest) {
    const remedy =
      lowest.kind === 'tooHigh' ? ' Add waypoints for the route that you will fly.' : '';
    return `No level can be flown. The lowest is ${formatLevel(lowest.altitudeFt)}: ${describeExclusion(lowest, units)}${remedy}`;
  }
  const floorFt = lowestLevelFt(trip);
  const gap = formatQuantity(floorFt - levels.ceilingFt!, 'altitude', units, {
    round: 'up',
    step: 100,
  });
  return `The terrain needs ${formatLevel(floorFt)}, which is ${gap} above the service ceiling.`;
}

/** Scores every 1,000 ft level from above the terrain up to the ceiling. */
export function rankAltitudes(trip: Trip): Result<Ranking> {
  const budget = budgetFuel(trip);
  if (!budget.success) return budget;
  const flyer = createFlyer(trip);
  const levels = flyLevels(trip, budget.data, flyer);
  const options = orderLevels(levels.flights);
  return ok({
    ...budget.data,
    options,
    excluded: levels.excluded,
    shortfall: options.length ? undefined : describeShortfall(trip, levels),
    distanceNm: trip.survey.route.distanceNm,
    highestElevationFt: highestElevationFt(trip),
    ceilingFt: levels.ceilingFt,
    zeroWind: trip.air.source === 'none',
    flags: tripFlags(trip, budget.data, flyer),
  });
}
