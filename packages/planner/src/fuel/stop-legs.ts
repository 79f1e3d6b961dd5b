import type { Stepwise } from '@turboprop/calculators';
import type { Runway, Waypoint } from '@turboprop/domain';
import { scoreOf } from '../flight.ts';
import type { Trip } from '../trip.ts';
import { capacityOf } from './loaded.ts';
import { limitBroken, type FlightLimits } from './most.ts';
import { requiredFuel } from './required.ts';
import {
  arrivalOf,
  departureOf,
  later,
  routeEndOf,
  sideTripInSteps,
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
    const leg = yield* sideTripInSteps(part.trip, ends[0], waypoints, ends[1], {
      ...around,
      winds,
    });
    if (!leg.success) return undefined;
    const bounds: FlightLimits = part.limits;
    const need = requiredFuel(leg.data, undefined, capacityOf(leg.data, bounds.takeoff));
    yield;
    if (need.status === 'unknown') return undefined;
    onLeg?.(index, Math.max(need.flight.fuelLb, need.flight.tableFuelLb));
    if (need.status === 'outOfRange') return undefined;
    const { requiredLb, tripLb } = need.parts;
    if (limitBroken(leg.data, need.flight, requiredLb, bounds)) return undefined;
    const { altitudeFt, timeMin } = need.flight;
    const { distanceNm } = leg.data.survey.route;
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
