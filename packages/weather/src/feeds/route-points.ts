import { distanceNm, initialCourseDeg, pointAlong } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import { roughTimeAt, routeLengthNm } from '../flight-time.ts';

/** A place on the route, and roughly when the flight passes it. */
export interface RoutePoint extends LatLon {
  atMs: number;
}

/** Evenly spaced points from end to end: `spacingNm` apart at most, unless that makes too many. */
export function routePoints(
  route: LatLon[],
  etd: string,
  spacingNm: number,
  mostPoints: number,
): { points: RoutePoint[]; stepNm: number } {
  const totalNm = routeLengthNm(route);
  const steps = Math.min(mostPoints - 1, Math.max(1, Math.ceil(totalNm / spacingNm)));
  const stepNm = totalNm / steps;
  let leg = 0;
  let legStartNm = 0;
  const legNm = () => distanceNm(route[leg]!, route[leg + 1]!);
  const points = Array.from({ length: steps + 1 }, (_, step) => {
    const nm = step * stepNm;
    for (; leg < route.length - 2 && legStartNm + legNm() < nm; leg++) legStartNm += legNm();
    const courseDeg = initialCourseDeg(route[leg]!, route[leg + 1]!);
    return {
      ...pointAlong(route[leg]!, courseDeg, nm - legStartNm),
      atMs: roughTimeAt(etd, nm).getTime(),
    };
  });
  return { points, stepNm };
}
