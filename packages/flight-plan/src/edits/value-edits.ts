import type { GivenValue } from '../given/given-value.ts';
import type { PlanEdit } from './plan-edit.ts';

/** The pilot says that a value still holds. */
export const confirmValue = ({ name }: GivenValue): PlanEdit => ({
  changes: 'figures',
  gives: [name],
  apply: (plan) => plan,
});

export const removeValue = (value: GivenValue): PlanEdit => ({
  changes: 'figures',
  apply: (plan) => value.write(plan, undefined),
});
