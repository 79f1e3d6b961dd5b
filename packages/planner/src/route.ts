import {
  distanceNm,
  EARTH_RADIUS_NM,
  formatNumber,
  initialCourseDeg,
  pointAlong,
} from '@turboprop/aero';
import { invalid, ok, type LatLon, type Result, type Waypoint } from '@turboprop/domain';

/** One great circle of a route. */
export interface RouteLeg {
  from: Waypoint;
  to: Waypoint;
  /** Distance from departure at which the leg begins. */
  startNm: number;
  distanceNm: number;
  /** True, on leaving `from`. */
  courseDeg: number;
}

export interface Route {
  legs: RouteLeg[];
  distanceNm: number;
}

/** A little more than the longest direct flight on Earth. */
const MAX_ROUTE_NM = 11_000;

/** Points closer than this are one place, and have no course between them. */
const SAME_PLACE_NM = 0.01;

export function buildRoute(points: readonly Waypoint[]): Result<Route> {
  const legs: RouteLeg[] = [];
  let from = points[0]!;
  let startNm = 0;
  for (const to of points.slice(1)) {
    const length = distanceNm(from, to);
    if (length < SAME_PLACE_NM) continue;
    if (Math.PI * EARTH_RADIUS_NM - length < 1) {
      return invalid('Two points are on opposite sides of the Earth: add a waypoint.', 'waypoints');
    }
    legs.push({ from, to, startNm, distanceNm: length, courseDeg: initialCourseDeg(from, to) });
    from = to;
    startNm += length;
  }
  if (legs.length === 0) {
    return invalid('The same airport at both ends needs a waypoint.', 'waypoints');
  }
  if (startNm > MAX_ROUTE_NM) {
    return invalid(`A route can be at most ${formatNumber(MAX_ROUTE_NM)} nm long.`, 'waypoints');
  }
  return ok({ legs, distanceNm: startNm });
}

function legAt({ legs }: Route, nm: number): RouteLeg {
  let low = 0;
  let high = legs.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (legs[middle]!.startNm <= nm) low = middle;
    else high = middle - 1;
  }
  return legs[low]!;
}

/** Where the route is, `nm` from departure. */
export function positionAt(route: Route, nm: number): LatLon {
  const { from, courseDeg, startNm } = legAt(route, nm);
  return pointAlong(from, courseDeg, nm - startNm);
}

/** The true course `nm` from departure. At a waypoint it is that of the leg that begins there. */
export function courseAt(route: Route, nm: number): number {
  const { from, courseDeg, startNm } = legAt(route, nm);
  const along = (extraNm: number) => pointAlong(from, courseDeg, nm - startNm + extraNm);
  return initialCourseDeg(along(0), along(1));
}
