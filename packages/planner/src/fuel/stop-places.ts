import { distanceNm, NM_PER_DEG, RAD_PER_DEG, wrapSignedDeg } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import type { AirportPin, Box, Navdata } from '@turboprop/navdata';
import { positionAt, type Route } from '../route.ts';

/** An airport as a break in a route: it is flown to from the start of leg `legIndex`. */
export interface StopPlace {
  pin: AirportPin;
  legIndex: number;
  firstNm: number;
  secondNm: number;
}

const DETOUR_BANDS_NM = [10, 40, 120, 300, Infinity];
const SAMPLE_NM = 50;
const DISTANCES_PER_STEP = 400;

/** The break that adds the least distance, of those that keep both parts within reach. */
function breakAt(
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

/** A box around every place that is within reach of both ends, and adds no more than this. */
function boxAround(route: Route, reachNm: number, addedNm: number): Box {
  const wholeNm = route.distanceNm;
  const fromNm = Math.max(0, wholeNm - reachNm);
  const spanNm = Math.min(wholeNm, reachNm) - fromNm;
  const count = Math.ceil(spanNm / SAMPLE_NM) + 1;
  const centre = positionAt(route, fromNm + spanNm / 2);
  const points = Array.from({ length: count + 1 }, (_, index) =>
    positionAt(route, fromNm + (spanNm * index) / count),
  );
  // Such places fill an ellipse, which is a little wider on a sphere than this.
  const widthDeg =
    (1.1 * Math.sqrt((wholeNm * addedNm) / 2 + addedNm ** 2 / 4) + SAMPLE_NM) / NM_PER_DEG;
  const latSpanDeg = widthDeg + Math.max(...points.map(({ lat }) => Math.abs(lat - centre.lat)));
  const polewardDeg = Math.min(90, Math.abs(centre.lat) + latSpanDeg);
  const lonSpanDeg =
    widthDeg / Math.cos(polewardDeg * RAD_PER_DEG) +
    Math.max(...points.map(({ lon }) => Math.abs(wrapSignedDeg(lon - centre.lon))));
  return { lat: centre.lat, lon: centre.lon, latSpanDeg, lonSpanDeg };
}

/**
 * Every airport within reach of both ends of a route, the least detour first. Those far to the side
 * are looked for only if they are asked for. It yields nothing where it can pause.
 */
export function* placesAlong(
  route: Route,
  reachNm: number,
  navdata: Pick<Navdata, 'pinsIn'>,
): Generator<StopPlace | undefined, void> {
  const mostNm = 2 * reachNm - route.distanceNm;
  const addedBy = (place: Omit<StopPlace, 'pin'>) =>
    place.firstNm + place.secondNm - route.distanceNm;
  let doneNm = -1;
  let work = 0;
  for (const bandNm of DETOUR_BANDS_NM) {
    if (doneNm >= mostNm || mostNm < 0) return;
    const places: StopPlace[] = [];
    for (const pins of navdata.pinsIn(boxAround(route, reachNm, Math.min(bandNm, mostNm)))) {
      yield;
      for (const pin of pins) {
        const found = breakAt(route, pin, reachNm);
        if (found && addedBy(found) > doneNm && addedBy(found) <= bandNm)
          places.push({ pin, ...found });
        work += route.legs.length;
        if (work < DISTANCES_PER_STEP) continue;
        work = 0;
        yield;
      }
    }
    yield* places.sort((a, b) => addedBy(a) - addedBy(b));
    doneNm = bandNm;
  }
}
