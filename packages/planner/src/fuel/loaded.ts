import { fuelLimitName, maxFuelLb, maxWeights, weightLimitName } from '@turboprop/calculators';
import type { CruiseChoice } from '@turboprop/domain';
import { fly } from '../flight.ts';
import { budgetWith, type FuelBudget } from '../fuel-budget.ts';
import type { Trip } from '../trip.ts';

/** A ramp fuel, and what stops there being more. */
export interface FuelLimit {
  fuelLb: number;
  limit: string;
}

/** The heaviest that a runway allows, and why. */
export interface WeightLimit {
  weightLb: number;
  limit: string;
}

/** The most ramp fuel that can take off: by the tanks, the weights and any limit of the runway. */
export function capacityOf(trip: Trip, runway?: WeightLimit): FuelLimit {
  const { airframe } = trip.performance;
  const { ramp, takeoff } = maxWeights(airframe);
  const atTakeoff = ({ weightLb, limit }: WeightLimit): FuelLimit => ({
    fuelLb: weightLb + trip.taxiFuelLb - trip.zeroFuelWeightLb,
    limit,
  });
  return [
    { fuelLb: maxFuelLb(airframe), limit: fuelLimitName(airframe) },
    atTakeoff({ weightLb: takeoff, limit: weightLimitName('takeoff') }),
    { fuelLb: ramp - trip.zeroFuelWeightLb, limit: weightLimitName('ramp') },
    ...(runway ? [atTakeoff(runway)] : []),
  ].reduce((least, each) => (each.fuelLb < least.fuelLb ? each : least));
}

/** The same trip with another ramp fuel, and its budget. */
export function loadedWith(trip: Trip, budget: FuelBudget, fuelLb: number): [Trip, FuelBudget] {
  const loaded = { ...trip, fuelLb };
  return [loaded, budgetWith(loaded, budget)];
}

export const flyWith = (trip: Trip, budget: FuelBudget, choice: CruiseChoice, fuelLb: number) =>
  fly(...loadedWith(trip, budget, fuelLb), choice);
