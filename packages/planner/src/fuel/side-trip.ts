import type { Stepwise } from '@turboprop/calculators';
import { DEFAULT_CRUISE_OPTIONS, ok, type Result, type Waypoint } from '@turboprop/domain';
import type { Terrain } from '@turboprop/navdata';
import { buildAirField, type Winds } from '../air-field.ts';
import { surveyInSteps, type RouteEnd } from '../survey.ts';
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
export function* sideTripInSteps(
  trip: Trip,
  from: RouteEnd,
  waypoints: readonly Waypoint[],
  to: RouteEnd,
  { terrain, winds, at }: Surroundings,
): Stepwise<Result<Trip>> {
  const survey = yield* surveyInSteps(from, waypoints, to, terrain, at);
  if (!survey.success) return survey;
  yield;
  const air = buildAirField(survey.data.route, winds);
  yield;
  const { mode, antiIce, extraFuelLb } = trip.cruise;
  return ok({
    ...trip,
    survey: survey.data,
    air,
    cruise: { ...DEFAULT_CRUISE_OPTIONS, mode, antiIce, extraFuelLb },
  });
}
