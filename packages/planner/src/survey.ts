import { clamp } from '@turboprop/aero';
import { finish, type Stepwise } from '@turboprop/calculators';
import { ok, type PlanEnd, type Result, type Waypoint } from '@turboprop/domain';
import type { Terrain } from '@turboprop/navdata';
import { airspaceOf, type Airspace } from './airspace.ts';
import { buildRoute, positionAt, type Route } from './route.ts';

export interface RouteEnd extends Waypoint {
  elevFt: number;
}

export const routeEndOf = ({ icao, lat, lon, elevFt }: PlanEnd['airport']): RouteEnd => ({
  name: icao,
  lat,
  lon,
  elevFt,
});

/** Where a flight is now, in place of a departure airport. */
export interface Aloft extends Waypoint {
  altitudeFt: number;
}

/** What a route is like, whatever flies it and whatever the weather. */
export interface Survey {
  route: Route;
  /** Whether it starts in the air. `departureFt` is then the present altitude. */
  aloft: boolean;
  departureFt: number;
  arrivalFt: number;
  /** The highest terrain within 4 nm of the route, and both airports. */
  highestFt: number;
  /** The top of every terrain square within 4 nm of the route. */
  boundFt: number;
  airspace: Airspace;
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
const SAMPLES_PER_STEP = 40;
const PROFILE_POINTS = 160;

const samplesNm = ({ legs }: Route): number[] =>
  legs.flatMap(({ startNm, distanceNm }) => {
    const count = Math.ceil(distanceNm / SAMPLE_NM);
    return Array.from({ length: count + 1 }, (_, index) => startNm + (distanceNm * index) / count);
  });

/** `at` dates the magnetic variation. */
export function* surveyInSteps(
  departure: RouteEnd | Aloft,
  waypoints: readonly Waypoint[],
  arrival: RouteEnd,
  terrain: Terrain,
  at: Date,
): Stepwise<Result<Survey>> {
  const built = buildRoute([departure, ...waypoints, arrival]);
  if (!built.success) return built;
  const route = built.data;
  const aloft = !('elevFt' in departure);
  let highestFt = aloft ? arrival.elevFt : Math.max(departure.elevFt, arrival.elevFt);
  let boundFt = highestFt;
  let taken = 0;
  for (const nm of samplesNm(route)) {
    if (++taken % SAMPLES_PER_STEP === 0) yield;
    const place = positionAt(route, nm);
    highestFt = Math.max(highestFt, terrain.highestFt(place, SAMPLE_RADIUS_NM));
    boundFt = Math.max(boundFt, terrain.boundFt(place, SAMPLE_RADIUS_NM));
  }
  return ok({
    route,
    aloft,
    departureFt: aloft ? departure.altitudeFt : departure.elevFt,
    arrivalFt: arrival.elevFt,
    highestFt,
    boundFt,
    airspace: airspaceOf(route, at),
  });
}

export const surveyRoute = (...args: Parameters<typeof surveyInSteps>): Result<Survey> =>
  finish(surveyInSteps(...args));

/** The ground along the route, for drawing. No summit falls between its points. */
export function terrainProfile(survey: Survey, terrain: Terrain): TerrainPoint[] {
  const { route, aloft, departureFt, arrivalFt } = survey;
  const stretches = clamp(Math.floor(route.distanceNm / SAMPLE_NM), 1, PROFILE_POINTS);
  const highest = new Array<number>(stretches + 1).fill(-Infinity);
  for (const nm of samplesNm(route)) {
    const place = positionAt(route, nm);
    const stretch = Math.round((stretches * nm) / route.distanceNm);
    highest[stretch] = Math.max(highest[stretch]!, terrain.highestFt(place, SAMPLE_RADIUS_NM));
  }
  return highest.map((highestFt, index) => {
    const nm = (route.distanceNm * index) / stretches;
    const groundFt =
      index === 0 && !aloft
        ? departureFt
        : index === stretches
          ? arrivalFt
          : terrain.meanFt(positionAt(route, nm));
    return { nm, groundFt, highestFt: Math.max(groundFt, highestFt) };
  });
}
