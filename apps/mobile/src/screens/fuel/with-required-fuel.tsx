import { isRouted, type FlightPlan, type RoutedPlan } from '@turboprop/domain';
import { isBriefed, tripOfPlan } from '@turboprop/flight-plan';
import { requiredFuel } from '@turboprop/planner';
import { useMemo, type ReactNode } from 'react';
import { usePlanContext } from '../../hooks/use-plan-context.ts';

interface Props<Plan> {
  plan: Plan;
  children: (requiredLb: number | undefined) => ReactNode;
}

function Solved({ plan, children }: Props<RoutedPlan>) {
  const { result } = usePlanContext(plan.aircraft);
  const requiredLb = useMemo(() => {
    const trip = result?.success ? tripOfPlan(plan, result.data) : undefined;
    const need = trip?.success ? requiredFuel(trip.data, plan.choice) : undefined;
    if (need?.status === 'outOfRange') return need.capacity.fuelLb + need.shortLb;
    return need?.status === 'solved' ? need.parts.requiredLb : undefined;
  }, [plan, result]);
  return children(requiredLb);
}

/** Gives a plan's required fuel once its route and weather are known, and reads no terrain before. */
export const WithRequiredFuel = ({ plan, children }: Props<FlightPlan>) =>
  isRouted(plan) && isBriefed(plan) ? <Solved plan={plan}>{children}</Solved> : children(undefined);
