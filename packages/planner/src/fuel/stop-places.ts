import { distanceNm, NM_PER_DEG } from '@turboprop/aero';
import type { Stepwise } from '@turboprop/calculators';
import type { LatLon } from '@turboprop/domain';
import type { AirportPin, Navdata } from '@turboprop/navdata';
import type { Route } from '../route.ts';

/** An airport as a break in a route: it is flown to from the start of leg `legIndex`. */
export interface StopPlace {
  pin: AirportPin;
  legIndex: number;
  firstNm: number;
  secondNm: number;
}

const DISTANCES_PER_STEP = 400;

/** The break that adds the least distance, of those that keep both parts within reach. */
export function breakAt(
  { legs, distanceNm: wholeNm }: Route,
  point: LatLon,
  reachNm: number,
): Omit<StopPlace, 'pin'> | undefined {
  let best: Omit<StopPlace, 'pin'> | undefined;
  for (let legIndex = 0; legIndex < legs.length; legIndex++) {
    const leg = legs[legIndex]!;
    const afterNm = wholeNm - leg.startNm - leg.distanceNm;
    if (afterNm > reachNm) continue;
    if (leg.startNm > reachNm) break;
    const firstNm = leg.startNm + distanceNm(leg.from, point);
    if (firstNm > reachNm) continue;
    const secondNm = distanceNm(point, leg.to) + afterNm;
    if (secondNm > reachNm) continue;
    if (!best || firstNm + secondNm < best.firstNm + best.secondNm) {
      best = { legIndex, firstNm, secondNm };
    }
  }
  return best;
}

/** Every airport within reach of both ends of a route, the least detour first. */
export function* placesAlong(
  route: Route,
  reachNm: number,
  navdata: Pick<Navdata, 'pinsBetween'>,
): Stepwise<StopPlace[]> {
  if (route.distanceNm > 2 * reachNm) return [];
  const { legs } = route;
  const lats = [legs[0]!.from.lat, legs[legs.length - 1]!.to.lat];
  const reachDeg = reachNm / NM_PER_DEG;
  const places: StopPlace[] = [];
  let work = 0;
  for (const pin of navdata.pinsBetween(
    Math.max(...lats) - reachDeg,
    Math.min(...lats) + reachDeg,
  )) {
    const found = breakAt(route, pin, reachNm);
    if (found) places.push({ pin, ...found });
    work += legs.length;
    if (work >= DISTANCES_PER_STEP) {
      work = 0;
      yield;
    }
  }
  return places.sort((a, b) => a.firstNm + a.secondNm - b.firstNm - b.secondNm);
}
