import type { LatLon } from '@turboprop/domain';
import { clamp } from './clamp.ts';
import { EARTH_RADIUS_NM, RAD_PER_DEG } from './constants.ts';

/** Brings any angle into 0 ≤ angle < 360. */
export const wrapDeg = (deg: number): number => ((deg % 360) + 360) % 360;

/** Brings any angle into −180 ≤ angle < 180. */
export const wrapSignedDeg = (deg: number): number => wrapDeg(deg + 180) - 180;

export function distanceNm(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const east = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const haversine =
    north * north + Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG) * east * east;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The true course on leaving `from`. */
export function initialCourseDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RAD_PER_DEG;
  const toLat = to.lat * RAD_PER_DEG;
  const lonGap = (to.lon - from.lon) * RAD_PER_DEG;
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return wrapDeg(Math.atan2(east, north) / RAD_PER_DEG);
}

/** The true course on reaching `to`. */
export const finalCourseDeg = (from: LatLon, to: LatLon): number =>
  wrapDeg(initialCourseDeg(to, from) + 180);

/** Where the great circle that leaves `from` on a true course is after `nm`. */
export function pointAlong(from: LatLon, courseDeg: number, nm: number): LatLon {
  const sinLat = Math.sin(from.lat * RAD_PER_DEG);
  const cosLat = Math.cos(from.lat * RAD_PER_DEG);
  const sinArc = Math.sin(nm / EARTH_RADIUS_NM);
  const cosArc = Math.cos(nm / EARTH_RADIUS_NM);
  const course = courseDeg * RAD_PER_DEG;
  const sinEnd = sinLat * cosArc + cosLat * sinArc * Math.cos(course);
  const lonGap = Math.atan2(
    Math.sin(course) * sinArc,
    cosLat * cosArc - sinLat * sinArc * Math.cos(course),
  );
  return {
    lat: Math.asin(clamp(sinEnd, -1, 1)) / RAD_PER_DEG,
    lon: wrapSignedDeg(from.lon + lonGap / RAD_PER_DEG),
  };
}
