import { EARTH_RADIUS_NM, RAD_PER_DEG } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import type { RouteLeg } from './route.ts';

/** A direction from the Earth's centre; z points north. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lon }: LatLon): Vector {
  const ring = Math.cos(lat * RAD_PER_DEG);
  return {
    x: ring * Math.cos(lon * RAD_PER_DEG),
    y: ring * Math.sin(lon * RAD_PER_DEG),
    z: Math.sin(lat * RAD_PER_DEG),
  };
}

/** A leg's great circle: after an arc θ it is at `start` cos θ + `ahead` sin θ. */
export interface Circle {
  start: Vector;
  ahead: Vector;
}

export function toCircle({ from, courseDeg }: RouteLeg): Circle {
  const start = toVector(from);
  const east = Math.sin(courseDeg * RAD_PER_DEG);
  const north = Math.cos(courseDeg * RAD_PER_DEG);
  const sinLon = Math.sin(from.lon * RAD_PER_DEG);
  const cosLon = Math.cos(from.lon * RAD_PER_DEG);
  const ahead = {
    x: -east * sinLon - north * start.z * cosLon,
    y: east * cosLon - north * start.z * sinLon,
    z: north * Math.cos(from.lat * RAD_PER_DEG),
  };
  return { start, ahead };
}

/** The true course `nm` along the circle, as its east and north parts. */
export function trackAt({ start, ahead }: Circle, nm: number) {
  // Clairaut: the east part times the cosine of the latitude is the same all along a great circle.
  const east = start.x * ahead.y - start.y * ahead.x;
  const arc = nm / EARTH_RADIUS_NM;
  const north = ahead.z * Math.cos(arc) - start.z * Math.sin(arc);
  const size = Math.sqrt(east * east + north * north);
  return size > 0 ? { east: east / size, north: north / size } : { east: 0, north: 1 };
}

/** The stretch of a great circle that lies within reach of a place. */
export interface Passage {
  fromNm: number;
  toNm: number;
  abeamNm: number;
  /** The cosine of the arc by which the circle misses the place. */
  cosMiss: number;
}

export function passageOf(circle: Circle, place: Vector, cosReach: number): Passage | undefined {
  const { start, ahead } = circle;
  const behind = start.x * place.x + start.y * place.y + start.z * place.z;
  const before = ahead.x * place.x + ahead.y * place.y + ahead.z * place.z;
  const cosMiss = Math.min(1, Math.sqrt(behind * behind + before * before));
  if (cosMiss <= cosReach) return undefined;
  const turn = Math.atan2(before, behind);
  // A leg spans at most half the circle, so count from a quarter turn behind its start.
  const abeamNm = (turn < -Math.PI / 2 ? turn + 2 * Math.PI : turn) * EARTH_RADIUS_NM;
  const halfNm = Math.acos(Math.max(-1, cosReach / cosMiss)) * EARTH_RADIUS_NM;
  return { fromNm: abeamNm - halfNm, toNm: abeamNm + halfNm, abeamNm, cosMiss };
}

/** How far the place is from the point `nm` along the circle. */
export const rangeNm = ({ abeamNm, cosMiss }: Passage, nm: number): number =>
  Math.acos(cosMiss * Math.cos((nm - abeamNm) / EARTH_RADIUS_NM)) * EARTH_RADIUS_NM;
