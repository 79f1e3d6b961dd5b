import { formatQuantity } from '@turboprop/aero';
import { exceedancesOf } from '@turboprop/calculators';
import type { Flag, FlightPlan, UnitPrefs } from '@turboprop/domain';
import type { FuelLimit, Trip } from '@turboprop/planner';
import { isFuelBlank } from './amounts.ts';
import type { PlanLimits } from './flight-limits.ts';

const DUST_LB = 1e-6;

/** A plan is weighed with its own fuel, so that must not be less than what the tanks hold. */
export function tanksFlags(
  { load, inTanksLb = 0 }: Pick<FlightPlan, 'load' | 'inTanksLb'>,
  units: UnitPrefs,
): Flag[] {
  if (isFuelBlank(load) || inTanksLb <= load.fuelLb + DUST_LB) return [];
  const message = `The tanks are said to hold ${formatQuantity(inTanksLb, 'weight', units)}, more than this plan’s fuel. Correct one of the two.`;
  return [{ level: 'caution', code: 'moreInTanks', message }];
}

/** Limits of the cabin, which no amount of fuel changes. */
function payloadFlags({ performance }: Trip, { items = [] }: PlanLimits): Flag[] {
  const unfuelled = { items, fuelLb: 0, taxiFuelLb: 0, tripFuelLb: 0 };
  return exceedancesOf(performance.airframe, unfuelled)
    .filter(
      ({ code, measure }) =>
        measure === 'weight' && !/^(zeroFuel|ramp|takeoff|landing)Weight/.test(code),
    )
    .slice(0, 1)
    .map(({ code, name }) => ({
      level: 'danger',
      code,
      message: `${name}: not kept. See step 1.`,
    }));
}

/** Weight, balance and each runway with this ramp fuel. It is empty when all are within limits. */
export function checkFuel(trip: Trip, fuelLb: number, most: FuelLimit, limits: PlanLimits): Flag[] {
  const flags = payloadFlags(trip, limits);
  if (fuelLb > most.fuelLb + DUST_LB) {
    const over = formatQuantity(fuelLb - most.fuelLb, 'weight', trip.units, { round: 'up' });
    const message = most.fuelLb
      ? `${most.limit}: ${over} too much fuel.`
      : `${most.limit}: exceeded with any fuel.`;
    flags.push({ level: 'danger', code: 'aboveMostFuel', message });
  }
  if (limits.unchecked.length > 0) {
    const message = `The runway at ${limits.unchecked.join(' and ')} is not checked against this fuel.`;
    flags.push({ level: 'caution', code: 'runwayUnchecked', message });
  }
  return flags;
}
