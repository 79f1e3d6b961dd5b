import { ok, type CruiseChoice, type PlanEnd, type Result } from '@turboprop/domain';
import {
  capacityOf,
  requiredFuel,
  routeEndOf,
  withAlternate,
  type Surroundings,
  type Trip,
} from '@turboprop/planner';
import { isFuelBlank, roundFuelUp } from './amounts.ts';

/**
 * The trip that a plan is ranked and flown with: the direct one, and the leg to its alternate.
 * While the fuel is blank, it has what the choice or the level to file would need, or else all that fits.
 */
export function fuelledTrip(
  direct: Trip,
  alternate: PlanEnd['airport'] | undefined,
  around: Surroundings,
  choice?: CruiseChoice,
): Result<Trip> {
  const whole = alternate ? withAlternate(direct, routeEndOf(alternate), around) : ok(direct);
  if (!whole.success || !isFuelBlank(direct)) return whole;
  const taxiFuelLb = direct.taxiFuelLb || direct.performance.airframe.taxiFuelLb;
  const trip = { ...whole.data, taxiFuelLb };
  const need = requiredFuel(trip, choice);
  const mostLb = Math.max(taxiFuelLb, capacityOf(trip).fuelLb);
  const fuelLb =
    need.status === 'solved' ? roundFuelUp(need.parts.requiredLb, mostLb, trip.units) : mostLb;
  return ok({ ...trip, fuelLb, loadableLb: mostLb });
}
