import { distanceNm, formatNumber } from '@turboprop/aero';
import {
  invalid,
  MAX_WAYPOINTS,
  type Airport,
  type LatLon,
  type Refusal,
  type SkippedWord,
  type Waypoint,
} from '@turboprop/domain';

/** A route, from text or from a file. */
export interface ReadRoute {
  /** Absent where the route does not begin at an airport of the database. */
  departure?: Airport;
  arrival?: Airport;
  /** Every other point, in order. */
  waypoints: Waypoint[];
  skipped: SkippedWord[];
}

export const tooManyWaypoints = (count: number): Refusal =>
  invalid(`This route has ${formatNumber(count)} waypoints. The most is ${MAX_WAYPOINTS}.`);

/** The waypoints that an aircraft has still to pass: those after the leg that it is nearest to. */
export function waypointsAhead(points: readonly Waypoint[], position: LatLon): Waypoint[] {
  const detours = points.slice(1).map((to, leg) => {
    const from = points[leg]!;
    return distanceNm(from, position) + distanceNm(position, to) - distanceNm(from, to);
  });
  return points.slice(detours.indexOf(Math.min(...detours)) + 1, -1);
}

/** From the departure to the destination, where it has them. */
export function pointsOf(route: Omit<ReadRoute, 'skipped'>): Waypoint[] {
  const end = (airport?: Airport) =>
    airport ? [{ lat: airport.lat, lon: airport.lon, name: airport.icao }] : [];
  return [...end(route.departure), ...route.waypoints, ...end(route.arrival)];
}

/** `legsNm` has the leg that ends at each point, so it begins with 0. */
export function routeLengths(points: readonly LatLon[]) {
  const legsNm = points.map((point, index) => distanceNm(points[index - 1] ?? point, point));
  const totalNm = legsNm.reduce((sum, nm) => sum + nm);
  return { legsNm, totalNm, detourNm: totalNm - distanceNm(points[0]!, points.at(-1)!) };
}
