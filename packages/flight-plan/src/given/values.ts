import type { FlightPlan } from '@turboprop/domain';
import { END_VALUES } from './end-values.ts';
import { FUEL_VALUES } from './fuel-values.ts';
import { givenValue, type GivenValue } from './given-value.ts';
import { ROUTE_PARTS, ROUTE_VALUES } from './route-values.ts';
import { SKIPPED_WORDS } from './skipped-words.ts';

const ROUGH_WEIGHT = givenValue({
  name: 'roughWeight',
  step: 'load',
  label: () => 'the typed weight',
  read: ({ roughZeroFuelLb }) => roughZeroFuelLb,
  write: (plan, roughZeroFuelLb) => ({ ...plan, roughZeroFuelLb }),
  subject: ({ aircraft }) => ({ place: aircraft.id }),
});

/** Every value that has a subject. A value's subject is made only of those before it. */
export const GIVEN_VALUES: readonly GivenValue[] = [
  ROUGH_WEIGHT,
  ...ROUTE_PARTS,
  SKIPPED_WORDS,
  ...END_VALUES,
  ...ROUTE_VALUES,
  ...FUEL_VALUES,
];

/** The values that a plan holds, and that wait for the pilot's word. */
export const unconfirmedValues = (plan: FlightPlan): GivenValue[] =>
  GIVEN_VALUES.filter(
    (value) => plan.givenFor[value.name]?.unconfirmed && value.read(plan) !== undefined,
  );
