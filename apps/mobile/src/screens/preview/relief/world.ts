import { distanceNm, FT_PER_NM, initialCourseDeg, pointAlong, RAD_PER_DEG } from '@turboprop/aero';
import type { LatLon, ReportProfile } from '@turboprop/domain';
import type { Terrain } from '@turboprop/navdata';
import { greatest } from 'd3-array';

/** In nm from the departure: x to the camera's right, y up and z away from it. */
export interface Spot {
  x: number;
  y: number;
  z: number;
}

/** The flight's surroundings, laid flat around the departure. It has no seam at ±180°. */
export interface World {
  spotOf(place: LatLon, altitudeFt: number): Spot;
  groundFt(x: number, z: number): number;
}

const VERTICAL_STRETCH = 5;

/** From off the course, the climb and the descent show as slopes. */
const CAMERA_OFF_COURSE_DEG = 44;

/** The grid rounds low coasts down to the sea, so each airport is given some land to stand on. */
const AIRFIELD = { radiusNm: 5, heightFt: 80 };

export const heightOf = (altitudeFt: number): number => (altitudeFt / FT_PER_NM) * VERTICAL_STRETCH;

export function createWorld({ points }: ReportProfile, terrain: Terrain): World {
  const origin = points[0]!;
  const farthest = greatest(points, (point) => distanceNm(origin, point))!;
  const facingDeg = initialCourseDeg(origin, farthest) - CAMERA_OFF_COURSE_DEG;

  function spotOf(place: LatLon, altitudeFt: number): Spot {
    const nm = distanceNm(origin, place);
    const angle = (initialCourseDeg(origin, place) - facingDeg) * RAD_PER_DEG;
    return { x: nm * Math.sin(angle), y: heightOf(altitudeFt), z: nm * Math.cos(angle) };
  }
  const end = spotOf(points[points.length - 1]!, 0);

  return {
    spotOf,
    groundFt(x, z) {
      const nm = Math.hypot(x, z);
      const place = pointAlong(origin, facingDeg + Math.atan2(x, z) / RAD_PER_DEG, nm);
      const toAirportNm = Math.min(nm, Math.hypot(x - end.x, z - end.z));
      return Math.max(
        terrain.meanFt(place),
        AIRFIELD.heightFt * (1 - toAirportNm / AIRFIELD.radiusNm),
      );
    },
  };
}
