import type { CruiseOptions } from '@turboprop/domain';
import type { Flight } from '@turboprop/planner';
import { isFuelBlank } from '../fuel/amounts.ts';
import { CHOICE } from '../settle.ts';
import type { PlanEdit } from './plan-edit.ts';

export const setCruise = (options: Partial<CruiseOptions>): PlanEdit => ({
  changes: 'cruise settings',
  apply: (plan) => ({ ...plan, cruise: { ...plan.cruise, ...options } }),
});

type ChosenFlight = Pick<Flight, 'altitudeFt' | 'steps' | 'tableFuelLb'>;

export const chooseLevel = ({ altitudeFt, steps, tableFuelLb }: ChosenFlight): PlanEdit => ({
  changes: 'level',
  gives: [CHOICE],
  apply: (plan) => ({
    ...plan,
    choice: { altitudeFt, steps },
    // The landing weight follows from this, and learned factors never touch runway figures.
    load: { ...plan.load, tripFuelLb: isFuelBlank(plan.load) ? 0 : tableFuelLb },
  }),
});

export const markReported = (): PlanEdit => ({
  changes: 'report',
  apply: (plan) => ({ ...plan, status: 'reported' }),
});
