import { DEFAULT_CRUISE_OPTIONS, type Waypoint } from '@turboprop/domain';
import type { Terrain } from '@turboprop/navdata';
import { buildAirField, type Winds } from '../air-field.ts';
import { airspaceOf } from '../airspace.ts';
import { buildRoute, positionAt } from '../route.ts';
import type { RouteEnd, Survey } from '../survey.ts';
import type { Trip } from '../trip.ts';
import type { UsableAirport } from './suitable-airport.ts';

/** What another route than the trip's own is flown over and in. */
export interface Surroundings {
  terrain: Terrain;
  winds: Winds;
  /** Dates the magnetic variation. */
  at: Date;
}

export const routeEndOf = ({ icao, lat, lon, elevFt }: UsableAirport): RouteEnd => ({
  name: icao,
  lat,
  lon,
  elevFt,
});

export const departureOf = ({ survey }: Trip): RouteEnd => ({
  ...survey.route.legs[0]!.from,
  elevFt: survey.departureFt,
});

export const arrivalOf = ({ survey }: Trip): RouteEnd => ({
  ...survey.route.legs[survey.route.legs.length - 1]!.to,
  elevFt: survey.arrivalFt,
});

/** The same winds, for a leg that begins some minutes later. */
export const later = (winds: Winds, minutes: number): Winds =>
  'departsAt' in winds
    ? { ...winds, departsAt: new Date(winds.departsAt.getTime() + minutes * 60_000) }
    : winds;

/** The same aircraft on another route, without what the pilot gave for the first one. */
export function sideTrip(trip: Trip, survey: Survey, winds: Winds): Trip {
  const { mode, antiIce, extraFuelLb } = trip.cruise;
  const cruise = { ...DEFAULT_CRUISE_OPTIONS, mode, antiIce, extraFuelLb };
  return { ...trip, survey, air: buildAirField(survey.route, winds), cruise };
}

const ROUGH_STEP_NM = 100;
/** Circles of this radius leave no gap in the 4 nm corridor. */
const ROUGH_RADIUS_NM = 55;

/** A quick survey that reads no terrain tile. It takes the ground to be as high as it can be. */
export function roughSurvey(
  from: RouteEnd,
  waypoints: readonly Waypoint[],
  to: RouteEnd,
  { terrain, at }: Surroundings,
): Survey | undefined {
  const built = buildRoute([from, ...waypoints, to]);
  if (!built.success) return undefined;
  const route = built.data;
  const count = Math.ceil(route.distanceNm / ROUGH_STEP_NM);
  let boundFt = Math.max(from.elevFt, to.elevFt);
  for (let index = 0; index <= count; index++) {
    const place = positionAt(route, (route.distanceNm * index) / count);
    boundFt = Math.max(boundFt, terrain.boundFt(place, ROUGH_RADIUS_NM));
  }
  return {
    route,
    aloft: false,
    departureFt: from.elevFt,
    arrivalFt: to.elevFt,
    highestFt: boundFt,
    boundFt,
    airspace: airspaceOf(route, at),
  };
}
