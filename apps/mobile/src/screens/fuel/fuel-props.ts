import type { RoutedPlan } from '@turboprop/domain';
import type { Trip } from '@turboprop/planner';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';

export interface FuelProps extends PlanProps<RoutedPlan> {
  /** The plan's fuelled trip. */
  trip: Trip;
}
