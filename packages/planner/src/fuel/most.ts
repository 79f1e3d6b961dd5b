import { exceedancesOf, maxWeights, weightLimitName, type LoadItem } from '@turboprop/calculators';
import { levelName } from '../airspace.ts';
import { EXCLUSION_REASONS, isExclusion } from '../exclusion.ts';
import type { Flight } from '../flight.ts';
import type { Trip } from '../trip.ts';
import { capacityOf, flyWith, type FuelLimit, type WeightLimit } from './loaded.ts';
import type { RequiredFuel } from './required.ts';

/** What bounds the fuel besides the airframe's weights. A part that is left out is not checked. */
export interface FlightLimits {
  /** Everything on board but the fuel, for the CG. */
  items?: LoadItem[];
  takeoff?: WeightLimit;
  landing?: WeightLimit;
  alternate?: WeightLimit;
}

/** The lesser of the tables' and the learned burn leaves the heavier aircraft. */
const leastBurnLb = (flight: Flight): number => Math.min(flight.fuelLb, flight.tableFuelLb);

/** The first limit after takeoff that a flight with this ramp fuel breaks. */
export function limitBroken(
  trip: Trip,
  flight: Flight,
  fuelLb: number,
  { items, landing, alternate }: FlightLimits = {},
): string | undefined {
  const { airframe } = trip.performance;
  const { taxiFuelLb, zeroFuelWeightLb } = trip;
  const mostLb = maxWeights(airframe);
  const tripFuelLb = leastBurnLb(flight);
  const landingLb = zeroFuelWeightLb + Math.max(0, fuelLb - taxiFuelLb - tripFuelLb);
  if (zeroFuelWeightLb > mostLb.zeroFuel) return weightLimitName('zeroFuel');
  if (landingLb > mostLb.landing) return weightLimitName('landing');
  if (landing && landingLb > landing.weightLb) return landing.limit;
  const divertedLb = landingLb - (trip.alternate?.fuelLb ?? 0);
  if (alternate && divertedLb > alternate.weightLb) return alternate.limit;
  return (
    items &&
    exceedancesOf(airframe, { items, fuelLb, taxiFuelLb, tripFuelLb }).find(
      ({ measure }) => measure === 'arm',
    )?.name
  );
}

/**
 * The most ramp fuel with which the flight keeps every limit, to the pound. It is under the
 * required fuel when that breaks one, and zero when any fuel does.
 */
export function mostFuel(trip: Trip, required: RequiredFuel, limits: FlightLimits = {}): FuelLimit {
  const obstacleAt = (fuelLb: number) => {
    const flight = flyWith(trip, required.budget, required.flight, fuelLb);
    if (!isExclusion(flight)) return limitBroken(trip, flight, fuelLb, limits);
    return flight.kind === 'tooHigh'
      ? `Reaching ${levelName(trip.survey, required.flight.altitudeFt)} in this distance`
      : EXCLUSION_REASONS[flight.kind];
  };
  const capacity = capacityOf(trip, limits.takeoff);
  if (capacity.fuelLb <= trip.taxiFuelLb) return { ...capacity, fuelLb: 0 };
  let limit = obstacleAt(capacity.fuelLb);
  if (!limit) return capacity;

  let fails = capacity.fuelLb;
  let fits = Math.min(required.parts.requiredLb, fails);
  const atRequired = obstacleAt(fits);
  if (atRequired) {
    [fits, fails, limit] = [trip.taxiFuelLb, fits, atRequired];
    if (obstacleAt(fits)) return { fuelLb: 0, limit };
  }
  while (Math.ceil(fails) - Math.floor(fits) > 1) {
    const middle = Math.floor((Math.floor(fits) + Math.ceil(fails)) / 2);
    const obstacle = obstacleAt(middle);
    if (obstacle) [fails, limit] = [middle, obstacle];
    else fits = middle;
  }
  return { fuelLb: fits, limit };
}
