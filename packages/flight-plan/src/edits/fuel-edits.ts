import type { Flight } from '@turboprop/planner';
import { withEnd } from '../given/end-values.ts';
import { CHOICE } from '../settle.ts';
import { chooseLevel } from './cruise-edits.ts';
import type { PlanEdit } from './plan-edit.ts';

/** A ramp fuel, and the flight that was flown with it on board. */
export interface Fuelling {
  fuelLb: number;
  taxiFuelLb: number;
  flight: Flight;
}

/** Sets the fuel, and keeps the level that it was worked out for. */
export const loadFuel = ({ fuelLb, taxiFuelLb, flight }: Fuelling): PlanEdit => ({
  changes: 'fuel',
  gives: [CHOICE],
  apply: (plan) =>
    chooseLevel(flight).apply({ ...plan, load: { ...plan.load, fuelLb, taxiFuelLb } }),
});

export const setFuelInTanks = (inTanksLb: number | undefined): PlanEdit => ({
  changes: 'fuel',
  apply: (plan) => ({ ...plan, inTanksLb }),
});

/** For a US gallon. Undefined takes a price out. */
export const setFuelPrices = (prices: { departure?: number; arrival?: number }): PlanEdit => ({
  changes: 'prices',
  apply: (plan) =>
    withEnd(withEnd(plan, 'departure', { fuelPricePerGal: prices.departure }), 'arrival', {
      fuelPricePerGal: prices.arrival,
    }),
});
