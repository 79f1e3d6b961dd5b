import { formatNumber } from '@turboprop/aero';
import { invalid, type Result, type RoutedPlan, type Waypoint } from '@turboprop/domain';
import type { Terrain } from '@turboprop/navdata';
import { buildRoute, positionAt, routeEndOf, surveyRoute, type Survey } from '@turboprop/planner';
import { waypointsAhead } from '@turboprop/route';
import { routePoints } from './plan.ts';

/** A flight as it is now: at a place, or so far from the end of its route. */
export interface Present {
  altitudeFt: number;
  fuelLb: number;
  where: { place: Waypoint } | { toGoNm: number };
  /** When the pilot gave these. */
  at: string;
}

/** By then an aircraft has flown some 50 nm, and the answer is for a place that it has left. */
export const PRESENT_LASTS_MIN = 10;

type Flown = Pick<RoutedPlan, 'departure' | 'waypoints' | 'arrival'>;

/** What is left of a plan's route. */
export function surveyAhead(
  plan: Flown,
  { altitudeFt, where, at }: Present,
  terrain: Terrain,
): Result<Survey> {
  const points = routePoints(plan);
  const from = (place: Waypoint, waypoints: Waypoint[]) =>
    surveyRoute(
      { ...place, altitudeFt },
      waypoints,
      routeEndOf(plan.arrival.airport),
      terrain,
      new Date(at),
    );
  if ('place' in where) return from(where.place, waypointsAhead(points, where.place));

  const route = buildRoute(points);
  if (!route.success) return route;
  const { legs, distanceNm } = route.data;
  const flownNm = distanceNm - where.toGoNm;
  if (flownNm < 0) {
    const whole = formatNumber(distanceNm, { round: 'down' });
    return invalid(`The distance to go is more than the whole route, ${whole} nm.`, 'toGoNm');
  }
  const ahead = legs.filter((leg) => leg.startNm > flownNm).map((leg) => leg.from);
  return from(positionAt(route.data, flownNm), ahead);
}
