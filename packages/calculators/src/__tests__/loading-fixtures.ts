import { randomUUID } from 'node:crypto';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { EMPTY_LOAD, type AircraftConfig, type Load, type Variant } from '@turboprop/domain';
import { createAircraft, withBaggage, withSeat } from '../weight-balance/index.ts';

export const DATA = { A: await loadBundledPerformance('A'), B: await loadBundledPerformance('B') };
export const AIRFRAMES = { A: DATA.A.airframe, B: DATA.B.airframe };

export const aircraftOf = (
  variant: Variant,
  emptyWeightLb: number,
  emptyArmIn: number,
): AircraftConfig =>
  createAircraft(
    { name: 'Test', variant, emptyWeightLb, emptyArmIn, updatedAt: '2027-01-01T00:00:00Z' },
    randomUUID,
  );

/** `seats` is by seat id, and `bags` in the order of the variant's compartments. */
export function loadOf(
  aircraft: AircraftConfig,
  seats: Record<string, number>,
  bags: number[] = [],
  fuel: Partial<Load> = {},
): Load {
  let load = { ...EMPTY_LOAD, ...fuel };
  for (const seat of aircraft.seats) load = withSeat(load, seat, seats[seat.seatId] ?? 0);
  AIRFRAMES[aircraft.variant].compartments.forEach((compartment, index) => {
    load = withBaggage(load, compartment, bags[index] ?? 0);
  });
  return load;
}
