import { formatQuantity } from '@turboprop/aero';
import type { Flag } from '@turboprop/domain';
import { levelName } from './airspace.ts';
import { describeExclusion, type ExcludedLevel } from './exclusion.ts';
import { assuredByDataFt, describeFileable, isAssignable, isFileable } from './filing.ts';
import type { Flight } from './flight.ts';
import { lowestLevelFt, type Trip } from './trip.ts';

/** Every candidate level, as it was flown or why it could not be. */
export interface FlownLevels {
  /** Lowest first, whether or not they keep the reserve. */
  flights: Flight[];
  /** Lowest first. It has those of `flights` that break the reserve too. */
  excluded: ExcludedLevel[];
  /** The service ceiling at takeoff weight, unless the chart has none for these conditions. */
  ceilingFt?: number;
}

function shortOfFuel({ survey, units }: Trip, flights: readonly Flight[], which: string): Flag {
  const closest = flights.reduce((best, each) => (each.marginLb > best.marginLb ? each : best));
  const short = formatQuantity(-closest.marginLb, 'weight', units, { round: 'up' });
  const message = `No ${which} keeps the reserve. The closest, ${levelName(survey, closest.altitudeFt)}, is ${short} short.`;
  return { level: 'danger', code: 'reserve', message };
}

function describeUnflyable(trip: Trip, { flights, excluded, ceilingFt }: FlownLevels): string {
  const { survey, units } = trip;
  if (flights.length > 0) {
    return `You can file ${describeFileable(trip)}, and none of them can be flown on this route.`;
  }
  const [lowest] = excluded;
  if (lowest?.kind === 'tooHigh' && survey.aloft && survey.departureFt >= lowest.altitudeFt) {
    return 'No cruise is left: the top of descent is behind you.';
  }
  if (lowest) {
    const remedy =
      lowest.kind === 'tooHigh' ? ' Add waypoints for the route that you will fly.' : '';
    return `No level can be flown. The lowest is ${levelName(survey, lowest.altitudeFt)}: ${describeExclusion(lowest, trip)}${remedy}`;
  }
  const floorFt = lowestLevelFt(trip);
  const gap = formatQuantity(floorFt - ceilingFt!, 'altitude', units, { round: 'up', step: 100 });
  return `The terrain needs ${levelName(survey, floorFt)}, which is ${gap} above the service ceiling.`;
}

/** Why none of the levels can be filed. The code `terrain` asks for the chart's minimum altitude. */
export function whyNoLevel(trip: Trip, levels: FlownLevels): Flag {
  const fileable = levels.flights.filter(isFileable);
  if (fileable.length > 0) return shortOfFuel(trip, fileable, 'level that you can file');
  const unassured = levels.flights.filter(isAssignable);
  if (unassured.length > 0 && trip.cruise.minimumAltitudeFt === undefined) {
    if (unassured.every((flight) => flight.marginLb < 0))
      return shortOfFuel(trip, unassured, 'level');
    const assured = levelName(trip.survey, assuredByDataFt(trip));
    const message = `The terrain data assures no level below ${assured}, and none from there up can be filed and flown. Give the chart’s minimum altitude for this route.`;
    return { level: 'caution', code: 'terrain', message };
  }
  return { level: 'danger', code: 'noLevel', message: describeUnflyable(trip, levels) };
}
