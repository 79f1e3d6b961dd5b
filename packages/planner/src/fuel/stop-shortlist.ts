import type { Stepwise } from '@turboprop/calculators';
import type { Navdata } from '@turboprop/navdata';
import type { Flight } from '../flight.ts';
import type { Trip } from '../trip.ts';
import { legEstimator, type LegEstimate } from './stop-estimate.ts';
import { placesAlong, type StopPlace } from './stop-places.ts';
import { isUsable, type UsableAirport } from './suitable-airport.ts';

export interface Candidate {
  place: StopPlace;
  airport: UsableAirport;
  legs: [LegEstimate, LegEstimate];
  score: number;
}

/** A leg may have better winds than the whole trip, and so reach this much further. */
const REACH = 1.25;
/** The estimate chooses among this many airports in range: those with the least detour. */
const SHORTLIST = 40;
const READS_PER_STEP = 40;
/** A leg that burns less than this share of its fuel says little about the limit of range. */
const TELLING_SHARE = 0.7;

export const least = <T>(all: readonly T[], valueOf: (each: T) => number): T | undefined =>
  all.reduce<T | undefined>((a, b) => (a && valueOf(a) <= valueOf(b) ? a : b), undefined);

/**
 * Hands out airports in the order in which they are worth flying in full. `flights` are the whole
 * trip's, at the levels that can be filed, and `mostLb` is what each leg may burn.
 */
export function createShortlist(
  trip: Trip,
  flights: readonly Flight[],
  mostLb: readonly [number, number],
  navdata: Pick<Navdata, 'pinsIn'>,
) {
  const { survey, taxiFuelLb } = trip;
  const wholeNm = survey.route.distanceNm;
  const leastPerNm = (figure: 'fuelLb' | 'score') =>
    Math.min(...flights.map((flight) => flight[figure])) / wholeNm;
  const scorePerNm = leastPerNm('score');
  const reachNm = (REACH * Math.max(...mostLb)) / leastPerNm('fuelLb');
  const places = placesAlong(survey.route, reachNm, navdata);
  const estimate = legEstimator(trip, flights);
  /** Flown burn over estimated, for each leg: the winds of the two are seldom alike. */
  const calibration: [number, number] = [1, 1];
  const pool = new Set<Candidate>();
  /** No airport that is still unread can score less. */
  let floor = 0;
  let reads = 0;

  const burnLb = ({ legs }: Candidate, index: 0 | 1) => legs[index].fuelLb * calibration[index];
  const overOf = (each: Candidate) =>
    Math.max(burnLb(each, 0) / mostLb[0], burnLb(each, 1) / mostLb[1]) - 1;

  function admit(place: StopPlace): Candidate | undefined {
    floor = (place.firstNm + place.secondNm) * scorePerNm + taxiFuelLb;
    const airport = place.pin.read();
    if (!isUsable(airport)) return undefined;
    const there = estimate(place.firstNm, survey.departureFt, airport.elevFt);
    const onward = estimate(place.secondNm, airport.elevFt, survey.arrivalFt);
    return {
      place,
      airport,
      legs: [there, onward],
      score: there.score + taxiFuelLb + onward.score,
    };
  }

  return {
    burnLb,

    /** The best whose burn is at most this share over its fuel or, as a long shot, the nearest to that. */
    *take(overShare: number): Stepwise<{ candidate: Candidate; longShot: boolean } | undefined> {
      const inRange = [...pool].filter((each) => overOf(each) <= overShare);
      let best = least(inRange, ({ score }) => score);
      while (inRange.length < SHORTLIST && !(best && best.score < floor)) {
        const { done, value: place } = places.next();
        if (done) break;
        if (!place || ++reads % READS_PER_STEP === 0) yield;
        const admitted = place && admit(place);
        if (!admitted) continue;
        pool.add(admitted);
        if (overOf(admitted) > overShare) continue;
        inRange.push(admitted);
        if (admitted.score < (best?.score ?? Infinity)) best = admitted;
      }
      const candidate = best ?? least([...pool], overOf);
      if (candidate) pool.delete(candidate);
      return candidate && { candidate, longShot: !best };
    },

    calibrate({ legs }: Candidate, index: 0 | 1, flownLb: number): void {
      if (flownLb > mostLb[index] * TELLING_SHARE)
        calibration[index] = flownLb / legs[index].fuelLb;
    },
  };
}
