import { distanceNm } from '@turboprop/aero';
import type { LatLon, Notam } from '@turboprop/domain';

/** Item Q) codes for airspace organisation, restrictions and warnings. */
const AIRSPACE_CODE = /\/ ?Q[ARW]\w{3} ?\//;
const AIRSPACE_WORDS =
  /\b(?:AIRSPACE|TFR|(?:FLIGHT|FLT) RESTRICTIONS?|(?:RESTRICTED|DANGER|PROHIBITED|RESERVED|SEGREGATED) AREAS?)\b/i;
/** Degrees, minutes and perhaps seconds, then the radius that item Q) adds. */
const POSITION =
  /\b(\d\d)(\d\d)(?:\d\d(?:\.\d+)?)?([NS])[ /]?(\d{3})(\d\d)(?:\d\d(?:\.\d+)?)?([EW])(\d{3})?\b/g;
/** Wider than a flight restriction's ring, with room for leaving the direct track. */
const NEAR_NM = 60;

export const isAirspace = ({ raw, text }: Notam): boolean =>
  AIRSPACE_CODE.test(raw) || AIRSPACE_WORDS.test(text);

/** Whether a notice gives a position near any of some places. `null` if it gives none. */
export function liesNear({ raw }: Notam, places: LatLon[]): boolean | null {
  const circles = [...raw.matchAll(POSITION)].map(([, lat, latMin, ns, lon, lonMin, ew, nm]) => ({
    lat: (Number(lat) + Number(latMin) / 60) * (ns === 'S' ? -1 : 1),
    lon: (Number(lon) + Number(lonMin) / 60) * (ew === 'W' ? -1 : 1),
    reachNm: Number(nm ?? 0) + NEAR_NM,
  }));
  if (circles.length === 0) return null;
  return circles.some((circle) =>
    places.some((place) => distanceNm(circle, place) <= circle.reachNm),
  );
}
