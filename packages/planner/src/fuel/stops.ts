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
import { flyVia, type TwoLegs } from './stop-legs.ts';
import { createShortlist, least } from './stop-shortlist.ts';
import { fittingRunway } from './suitable-airport.ts';

/** What a stop adds to the same trip flown without one, were there fuel for it. */
export interface FuelStop extends TwoLegs {
  addedNm: number;
  /** In the air. */
  addedMin: number;
  addedFuelLb: number;
}

export const FUEL_NOT_CONFIRMED = 'Fuel at these airports is not confirmed.';

export const STOPS_OFFERED = 3;
/** An estimate is trusted to this share of the score, and of a leg's burn once it is calibrated. */
const SCORE_DOUBT = 0.03;
const BURN_DOUBT = 0.005;
/** Airports that are flown in full before the search settles for the stops that it has. */
const EFFORT = 5;
const MOST_EFFORT = 30;
/** Airports that are tried although the estimate puts them out of range. */
const LONG_SHOTS = 3;

/**
 * The best few airports at which one stop brings a trip within range, lowest score first. A quick
 * estimate orders the airports, and those at its head are flown in full, terrain and winds included.
 */
export function* searchForStops(
  trip: Trip,
  around: Surroundings & { navdata: Pick<Navdata, 'pinsIn'> },
  limits: FlightLimits = {},
): Stepwise<FuelStop[]> {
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

  const shortlist = createShortlist(trip, fileable, mostLb, around.navdata);
  const found: TwoLegs[] = [];
  let longShots = 0;
  for (let flown = 0; flown < MOST_EFFORT;) {
    const settling = flown >= EFFORT;
    if (settling && found.length >= STOPS_OFFERED) break;
    const taken = yield* shortlist.take(settling ? -BURN_DOUBT : BURN_DOUBT);
    if (!taken) break;
    const { candidate, longShot } = taken;
    const toBeat = (found[STOPS_OFFERED - 1]?.score ?? Infinity) * (1 + SCORE_DOUBT);
    if (longShot ? longShots === LONG_SHOTS : candidate.score > toBeat) break;

    const { airport, place } = candidate;
    const onwardLb = Math.min(shortlist.burnLb(candidate, 1), mostLb[1]) * (1 - SCORE_DOUBT);
    const takeoff = trip.zeroFuelWeightLb + budget.data.keptLb + onwardLb;
    const mayFit = fittingRunway(trip.performance, airport, { takeoff });
    yield;
    if (!mayFit) continue;
    flown++;
    const stop = yield* flyVia(trip, airport, place.legIndex, around, limits, (index, burnLb) =>
      shortlist.calibrate(candidate, index, burnLb),
    );
    if (stop) found.push(stop);
    else if (longShot) longShots++;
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
