import type { Stepwise } from '@turboprop/calculators';
import type { Runway, Waypoint } from '@turboprop/domain';
import { filingRules } from '../filing.ts';
import { scoreOf } from '../flight.ts';
import { surveyInSteps, type RouteEnd, type Survey } from '../survey.ts';
import type { Trip } from '../trip.ts';
import { capacityOf } from './loaded.ts';
import { limitBroken, type FlightLimits } from './most.ts';
import { requiredFuel } from './required.ts';
import {
  arrivalOf,
  departureOf,
  later,
  routeEndOf,
  roughSurvey,
  sideTrip,
  type Surroundings,
} from './side-trip.ts';
import { fittingRunway, type UsableAirport } from './suitable-airport.ts';

/** From landing to the next takeoff. */
export const TURNAROUND_MIN = 45;

/** One of the two flights, at its level to file and with its required fuel. */
export interface StopLeg {
  waypoints: Waypoint[];
  distanceNm: number;
  altitudeFt: number;
  timeMin: number;
  tripLb: number;
  requiredLb: number;
}

export interface TwoLegs {
  airport: UsableAirport;
  runway: Runway;
  legs: [StopLeg, StopLeg];
  /** Of both legs, with the second taxi. */
  score: number;
}

/** Told how much each leg that was flown burns, whether or not it is in range. */
export type OnLeg = (index: 0 | 1, burnLb: number) => void;

/** Levels that can be filed are this far apart. */
const LEVEL_GAP_FT = 2000;

/** The terrain is surveyed closely only where its rough bound may have decided the level. */
function* flyLeg(
  trip: Trip,
  route: [from: RouteEnd, waypoints: Waypoint[], to: RouteEnd],
  around: Surroundings,
  { takeoff }: FlightLimits,
) {
  const over = (survey: Survey) => {
    const leg = sideTrip(trip, survey, around.winds);
    return { leg, need: requiredFuel(leg, undefined, capacityOf(leg, takeoff)) };
  };
  const bounded = roughSurvey(...route, around);
  if (!bounded) return undefined;
  const rough = over(bounded);
  yield;
  const clearFt = filingRules(rough.leg).assuredFt + LEVEL_GAP_FT;
  if (rough.need.status !== 'unknown' && rough.need.flight.altitudeFt >= clearFt) return rough;
  const survey = yield* surveyInSteps(...route, around.terrain, around.at);
  yield;
  return survey.success ? over(survey.data) : undefined;
}

/** The trip by way of an airport, if both legs and the runway between them keep every limit. */
export function* flyVia(
  trip: Trip,
  airport: UsableAirport,
  legIndex: number,
  around: Surroundings,
  limits: FlightLimits,
  onLeg?: OnLeg,
): Stepwise<TwoLegs | undefined> {
  const turns = trip.survey.route.legs.slice(1).map(({ from }) => from);
  const stop = routeEndOf(airport);
  const { items, takeoff, landing, alternate } = limits;
  const parts = [
    {
      trip: { ...trip, alternate: undefined },
      ends: [departureOf(trip), stop],
      waypoints: turns.slice(0, legIndex),
      limits: { items, takeoff },
    },
    {
      trip,
      ends: [stop, arrivalOf(trip)],
      waypoints: turns.slice(legIndex),
      limits: { items, landing, alternate },
    },
  ] as const;

  const legs: StopLeg[] = [];
  for (const index of [0, 1] as const) {
    const { ends, waypoints, ...part } = parts[index];
    const winds = legs[0] ? later(around.winds, legs[0].timeMin + TURNAROUND_MIN) : around.winds;
    const bounds: FlightLimits = part.limits;
    const flown = yield* flyLeg(
      part.trip,
      [ends[0], waypoints, ends[1]],
      { ...around, winds },
      bounds,
    );
    if (!flown) return undefined;
    const { leg, need } = flown;
    if (need.status === 'unknown') return undefined;
    onLeg?.(index, Math.max(need.flight.fuelLb, need.flight.tableFuelLb));
    if (need.status === 'outOfRange') return undefined;
    const { requiredLb, tripLb } = need.parts;
    if (limitBroken(leg, need.flight, requiredLb, bounds)) return undefined;
    const { altitudeFt, timeMin } = need.flight;
    const { distanceNm } = leg.survey.route;
    legs.push({ waypoints, distanceNm, altitudeFt, timeMin, tripLb, requiredLb });
  }

  const [first, second] = legs as [StopLeg, StopLeg];
  const { zeroFuelWeightLb, taxiFuelLb } = trip;
  const runway = fittingRunway(trip.performance, airport, {
    landing: zeroFuelWeightLb + first.requiredLb - taxiFuelLb - first.tripLb,
    takeoff: zeroFuelWeightLb + second.requiredLb - taxiFuelLb,
  });
  const score = scoreOf({
    fuelLb: first.tripLb + taxiFuelLb + second.tripLb,
    timeMin: first.timeMin + second.timeMin,
  });
  return runway && { airport, runway, legs: [first, second], score };
}
