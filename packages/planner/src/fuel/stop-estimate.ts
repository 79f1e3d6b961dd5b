import { scoreOf, type Flight } from '../flight.ts';
import type { Trip } from '../trip.ts';

/** What a leg takes, roughly. */
export interface LegEstimate {
  fuelLb: number;
  score: number;
}

/** A level's cost as so much a mile, and what its climb and its descent add to that. */
function lineOf(flight: Flight, costOf: (phase: Flight['climb']) => number) {
  const { climb, cruise, descent } = flight;
  const perNm = costOf(cruise) / cruise.distanceNm;
  return {
    perNm,
    climb: costOf(climb) - perNm * climb.distanceNm,
    descent: costOf(descent) - perNm * descent.distanceNm,
  };
}

/**
 * Estimates any leg of a trip from the flights of the whole of it. It only puts the airports in
 * the order in which they are worth flying in full.
 */
export function legEstimator({ survey }: Trip, flights: readonly Flight[]) {
  const levels = flights
    .filter(({ cruise }) => cruise.distanceNm > 0)
    .map((flight) => ({
      altitudeFt: flight.altitudeFt,
      shortestNm: flight.climb.distanceNm + flight.descent.distanceNm,
      fuel: lineOf(flight, ({ fuelLb }) => fuelLb),
      score: lineOf(flight, scoreOf),
    }));

  return (nm: number, fromFt: number, toFt: number): LegEstimate => {
    const best = { fuelLb: Infinity, score: Infinity };
    for (let index = 0; index < levels.length; index++) {
      const { altitudeFt, shortestNm, fuel, score } = levels[index]!;
      // Thick air costs the most, so the cost of a climb goes with the square of its height.
      const up = Math.max(0, altitudeFt - fromFt) / (altitudeFt - survey.departureFt);
      const down = Math.max(0, altitudeFt - toFt) / (altitudeFt - survey.arrivalFt);
      if (index > 0 && nm < (shortestNm * (up + down)) / 2) break;
      const cost = score.perNm * nm + score.climb * up * up + score.descent * down * down;
      if (cost < best.score) {
        best.score = cost;
        best.fuelLb = fuel.perNm * nm + fuel.climb * up * up + fuel.descent * down * down;
      }
    }
    return best;
  };
}
