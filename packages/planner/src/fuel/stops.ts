import type { Stepwise } from '@turboprop/calculators';
import type { Navdata } from '@turboprop/navdata';
import type { Flight } from '../flight.ts';
import { budgetFuel } from '../fuel-budget.ts';
import { isFileable } from '../filing.ts';
import { flyLevels } from '../ranking.ts';
import type { Trip } from '../trip.ts';
import { capacityOf, loadedWith } from './loaded.ts';
import type { FlightLimits } from './most.ts';
import type { Surroundings } from './side-trip.ts';
import { legEstimator, type LegEstimate } from './stop-estimate.ts';
import { flyVia, type TwoLegs } from './stop-legs.ts';
import { placesAlong, type StopPlace } from './stop-places.ts';
import { fittingRunway, isUsable, type UsableAirport } from './suitable-airport.ts';

/** What a stop adds to the same trip flown without one, were there fuel for it. */
export interface FuelStop extends TwoLegs {
  addedNm: number;
  /** In the air. */
  addedMin: number;
  addedFuelLb: number;
}

export const FUEL_NOT_CONFIRMED = 'Fuel at these airports is not confirmed.';

export const STOPS_OFFERED = 3;
/** A leg may have better winds than the whole trip, and so reach this much further. */
const REACH = 1.25;
/** An estimate is trusted to this share of the score, and of a leg's burn once it is calibrated. */
const SCORE_DOUBT = 0.03;
const BURN_DOUBT = 0.01;
/** The miles that are flown in full before the search settles for the stops that it has. */
const EFFORT_NM = 7000;
const MOST_EFFORT_NM = 60_000;
/** Legs that are tried although the estimate puts them out of range. */
const LONG_SHOTS = 3;
const READS_PER_STEP = 40;

interface Candidate {
  place: StopPlace;
  airport: UsableAirport;
  legs: [LegEstimate, LegEstimate];
  score: number;
}

const least = <T>(all: readonly T[], valueOf: (each: T) => number): T | undefined =>
  all.reduce<T | undefined>((a, b) => (a && valueOf(a) <= valueOf(b) ? a : b), undefined);

/**
 * The best few airports at which one stop brings a trip within range, lowest score first. A quick
 * estimate orders the airports, and those at its head are flown in full, terrain and winds included.
 */
export function* searchForStops(
  trip: Trip,
  around: Surroundings & { navdata: Pick<Navdata, 'pinsBetween'> },
  limits: FlightLimits = {},
): Stepwise<FuelStop[]> {
  const { survey, taxiFuelLb, zeroFuelWeightLb } = trip;
  const wholeNm = survey.route.distanceNm;
  const full = { ...trip, fuelLb: capacityOf(trip).fuelLb };
  const budget = budgetFuel(full);
  const firstBudget = budgetFuel({ ...full, alternate: undefined });
  if (!budget.success || !firstBudget.success) return [];
  const { flights } = flyLevels(full, budget.data);
  const fileable = flights.filter(isFileable);
  const direct = least(fileable, ({ score }) => score);
  if (!direct) return [];
  const [, first] = loadedWith(trip, firstBudget.data, capacityOf(trip, limits.takeoff).fuelLb);
  const mostLb = [first.maxTripFuelLb, budget.data.maxTripFuelLb] as const;
  if (Math.min(...mostLb) <= 0) return [];
  yield;

  const thriftiestLb = Math.min(...fileable.map(({ fuelLb }) => fuelLb));
  const reachNm = (REACH * wholeNm * Math.max(...mostLb)) / thriftiestLb;
  const places = yield* placesAlong(survey.route, reachNm, around.navdata);
  const estimate = legEstimator(trip, fileable);
  /** Flown burn over estimated, for each leg: the winds of the two are seldom alike. */
  const calibration = [1, 1];
  const overOf = ({ legs }: Candidate) =>
    Math.max(
      (legs[0].fuelLb * calibration[0]!) / mostLb[0],
      (legs[1].fuelLb * calibration[1]!) / mostLb[1],
    ) - 1;
  const floorOf = ({ firstNm, secondNm }: StopPlace) =>
    ((firstNm + secondNm) * direct.score) / wholeNm;

  const found: TwoLegs[] = [];
  let pool: Candidate[] = [];
  let read = 0;
  let flownNm = 0;
  let longShots = 0;
  while (flownNm < MOST_EFFORT_NM) {
    const settling = flownNm >= EFFORT_NM;
    if (settling && found.length >= STOPS_OFFERED) break;
    const inRange = (each: Candidate) => overOf(each) <= (settling ? -BURN_DOUBT : BURN_DOUBT) / 2;
    let next = least(pool.filter(inRange), ({ score }) => score);
    while (read < places.length && !(next && next.score < floorOf(places[read]!))) {
      const place = places[read++]!;
      if (read % READS_PER_STEP === 0) yield;
      const airport = place.pin.read();
      if (!isUsable(airport)) continue;
      const there = estimate(place.firstNm, survey.departureFt, airport.elevFt);
      const onward = estimate(place.secondNm, airport.elevFt, survey.arrivalFt);
      const score = there.score + taxiFuelLb + onward.score;
      const candidate: Candidate = { place, airport, legs: [there, onward], score };
      pool.push(candidate);
      if (inRange(candidate) && score < (next?.score ?? Infinity)) next = candidate;
    }
    const candidate = next ?? least(pool, overOf);
    const toBeat = found[STOPS_OFFERED - 1]?.score ?? Infinity;
    if (!candidate || (next && next.score > toBeat * (1 + SCORE_DOUBT))) break;
    if (!next && longShots === LONG_SHOTS) break;
    pool = pool.filter((each) => each !== candidate);

    const { airport, place, legs } = candidate;
    const onwardLb = Math.min(legs[1].fuelLb * calibration[1]!, mostLb[1]) * (1 - SCORE_DOUBT);
    const mayFit = fittingRunway(trip.performance, airport, {
      takeoff: zeroFuelWeightLb + budget.data.keptLb + onwardLb,
    });
    yield;
    if (!mayFit) continue;
    const stop = yield* flyVia(trip, airport, place.legIndex, around, limits, (index, burnLb) => {
      const legNm = index ? place.secondNm : place.firstNm;
      flownNm += legNm;
      if (burnLb > mostLb[index] * 0.7) calibration[index] = burnLb / legs[index].fuelLb;
    });
    flownNm += 100;
    if (stop) found.push(stop);
    else if (!next) longShots++;
    found.sort((a, b) => a.score - b.score);
  }
  return found.slice(0, STOPS_OFFERED).map((stop) => against(stop, direct, trip));
}

function against(stop: TwoLegs, direct: Flight, { survey, taxiFuelLb }: Trip): FuelStop {
  const [first, second] = stop.legs;
  return {
    ...stop,
    addedNm: first.distanceNm + second.distanceNm - survey.route.distanceNm,
    addedMin: first.timeMin + second.timeMin - direct.timeMin,
    addedFuelLb:
      first.tripLb + taxiFuelLb + second.tripLb - Math.max(direct.fuelLb, direct.tableFuelLb),
  };
}
