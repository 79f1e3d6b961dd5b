import { endsKey, givenValue } from './given-value.ts';

/** They outlast a change to one waypoint, which may or may not have made up for them. */
export const SKIPPED_WORDS = givenValue({
  name: 'skipped',
  step: 'waypoints',
  label: () => 'the list of what was skipped',
  read: ({ skipped }) => skipped,
  write: (plan, skipped) => ({ ...plan, skipped }),
  subject: (plan) => ({ place: endsKey(plan) }),
});
