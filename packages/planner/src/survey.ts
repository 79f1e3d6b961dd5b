import { clamp, wrapDeg } from '@turboprop/aero';
import { ok, type Result, type Waypoint } from '@turboprop/domain';
import { magneticVariationDeg, type Terrain } from '@turboprop/navdata';
import { buildRoute, courseAt, positionAt, type Route } from './route.ts';

export interface RouteEnd extends Waypoint {
  elevFt: number;
}

/** What a route is like, whatever flies it and whatever the weather. */
export interface Survey {
  route: Route;
  departureFt: number;
  arrivalFt: number;
  /** The highest terrain within 4 nm of the route, and both airports. */
  highestFt: number;
  /** A magnetic course typical of the half of the compass in which most of the route lies. */
  magneticCourseDeg: number;
  /** Whether some of the route lies in the other half. */
  mixedDirections: boolean;
}

export interface TerrainPoint {
  nm: number;
  /** The mean ground under the route. */
  groundFt: number;
  /** The estimated highest ground within 4 nm. */
  highestFt: number;
}

const CORRIDOR_NM = 4;
const SAMPLE_NM = 4;
/** Circles of this radius, one at each sample, leave no gap at the corridor's edge. */
const SAMPLE_RADIUS_NM = Math.hypot(CORRIDOR_NM, SAMPLE_NM / 2);
/** Odd, so that one half of the compass always has the majority. */
const COURSE_SAMPLES = 7;
const PROFILE_POINTS = 160;

/** The highest terrain beside each of a row of equal stretches of the route. */
function highestByStretch(route: Route, terrain: Terrain, stretches: number): number[] {
  const highest = new Array<number>(stretches + 1).fill(-Infinity);
  for (const { startNm, distanceNm } of route.legs) {
    const samples = Math.ceil(distanceNm / SAMPLE_NM);
    for (let sample = 0; sample <= samples; sample++) {
      const nm = startNm + (distanceNm * sample) / samples;
      const stretch = Math.round((stretches * nm) / route.distanceNm);
      const ft = terrain.highestFt(positionAt(route, nm), SAMPLE_RADIUS_NM);
      if (ft > highest[stretch]!) highest[stretch] = ft;
    }
  }
  return highest;
}

export const isEastbound = (magneticCourseDeg: number): boolean => magneticCourseDeg < 180;

function direction(route: Route, at: Date) {
  const courses = Array.from({ length: COURSE_SAMPLES }, (_, sample) => {
    const nm = (route.distanceNm * (sample + 0.5)) / COURSE_SAMPLES;
    const variation = magneticVariationDeg(positionAt(route, nm), at);
    return wrapDeg(Math.round(courseAt(route, nm) - variation));
  });
  const east = courses.filter(isEastbound);
  const most = east.length * 2 > courses.length ? east : courses.filter((c) => !isEastbound(c));
  return {
    magneticCourseDeg: most[most.length >> 1]!,
    mixedDirections: most.length < courses.length,
  };
}

/** `at` dates the magnetic variation. */
export function surveyRoute(
  departure: RouteEnd,
  waypoints: readonly Waypoint[],
  arrival: RouteEnd,
  terrain: Terrain,
  at: Date,
): Result<Survey> {
  const built = buildRoute([departure, ...waypoints, arrival]);
  if (!built.success) return built;
  const route = built.data;
  return ok({
    route,
    departureFt: departure.elevFt,
    arrivalFt: arrival.elevFt,
    highestFt: Math.max(departure.elevFt, arrival.elevFt, ...highestByStretch(route, terrain, 0)),
    ...direction(route, at),
  });
}

/** The ground along the route, for drawing. No summit falls between its points. */
export function terrainProfile(survey: Survey, terrain: Terrain): TerrainPoint[] {
  const { route, departureFt, arrivalFt } = survey;
  const stretches = clamp(Math.floor(route.distanceNm / SAMPLE_NM), 1, PROFILE_POINTS);
  return highestByStretch(route, terrain, stretches).map((highestFt, index) => {
    const nm = (route.distanceNm * index) / stretches;
    const groundFt =
      index === 0
        ? departureFt
        : index === stretches
          ? arrivalFt
          : terrain.meanFt(positionAt(route, nm));
    return { nm, groundFt, highestFt: Math.max(groundFt, highestFt) };
  });
}
