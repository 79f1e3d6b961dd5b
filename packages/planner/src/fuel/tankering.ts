import type { Trip } from '../trip.ts';
import { flightWith, type RequiredFuel } from './required.ts';

/** For the same amount of fuel, in one currency. */
export interface PricesPerLb {
  departure: number;
  arrival: number;
}

/** Carrying `addedLb` more than the base load. */
export interface Carry {
  addedLb: number;
  /** What it costs in fuel and time to carry. */
  burnLb: number;
  addedMin: number;
  /** What need not be bought at the destination, less what the added fuel costs. */
  saving: number;
}

export interface Tankering {
  /** The most that fits, whether or not it pays. */
  most: Carry;
  /** The amount that saves the most. Absent when none pays. */
  best?: Carry;
  /** The destination's price for a pound at which carrying the most starts to pay. */
  breakEvenPerLb: number;
}

interface Range {
  /** The load without tankering, the most within every limit, and the fueller's step. */
  baseLb: number;
  mostLb: number;
  stepLb: number;
}

const POINTS_PER_ROUND = 8;

/** Absent when not even one step more fits. All the fuel that arrives is taken to be used later. */
export function planTankering(
  trip: Trip,
  need: RequiredFuel,
  { baseLb, mostLb, stepLb }: Range,
  prices: PricesPerLb,
): Tankering | undefined {
  const base = flightWith(trip, need, baseLb);
  const mostSteps = Math.floor((mostLb - baseLb) / stepLb + 1e-9);
  if (!base || mostSteps < 1) return undefined;

  const carry = (steps: number): Carry | undefined => {
    const addedLb = steps * stepLb;
    const flight = flightWith(trip, need, baseLb + addedLb);
    if (!flight) return undefined;
    const burnLb = flight.fuelLb - base.fuelLb;
    const saving = (addedLb - burnLb) * prices.arrival - addedLb * prices.departure;
    return { addedLb, burnLb, addedMin: flight.timeMin - base.timeMin, saving };
  };
  const most = carry(mostSteps);
  if (!most) return undefined;

  // The saving bends only gently, so each round looks closer around the best of the one before.
  let best = most;
  let bestSteps = mostSteps;
  for (let reach = mostSteps; reach > 1;) {
    const stride = Math.ceil(reach / POINTS_PER_ROUND);
    const last = Math.min(mostSteps, bestSteps + reach);
    for (let steps = Math.max(1, bestSteps - reach); steps <= last; steps += stride) {
      const tried = carry(steps);
      if (tried && tried.saving > best.saving) [best, bestSteps] = [tried, steps];
    }
    reach = stride;
  }
  return {
    most,
    best: best.saving > 0 ? best : undefined,
    breakEvenPerLb: (prices.departure * most.addedLb) / (most.addedLb - most.burnLb),
  };
}
