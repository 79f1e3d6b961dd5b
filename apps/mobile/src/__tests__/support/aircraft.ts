import { randomUUID } from 'node:crypto';
import { createAircraft } from '@turboprop/calculators';

/** A variant A of 9,000 lb at 195 in. */
export const aircraftRecord = (changes = {}) =>
  createAircraft(
    {
      name: 'Trainer',
      variant: 'A',
      emptyWeightLb: 9000,
      emptyArmIn: 195,
      updatedAt: '2027-01-01T00:00:00.000Z',
      ...changes,
    },
    randomUUID,
  );
