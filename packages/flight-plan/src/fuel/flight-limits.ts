import { heaviestWeight, loadingOf } from '@turboprop/calculators';
import type { PlanSide, RoutedPlan } from '@turboprop/domain';
import type { FlightLimits, WeightLimit } from '@turboprop/planner';
import type { Performance } from '@turboprop/tables';
import { runwayUseOf, sidesOf } from '../ends.ts';
import { runwayInputs, runwayToday } from '../runway-today.ts';

export interface PlanLimits extends FlightLimits {
  /** The airports whose runway has no figure: it is closed, off the chart or without conditions. */
  unchecked: string[];
}

const KEYS = { departure: 'takeoff', arrival: 'landing', alternate: 'alternate' } as const;

function runwayLimit(
  plan: RoutedPlan,
  side: PlanSide,
  performance: Performance,
  at: Date | undefined,
): WeightLimit | undefined {
  const inputs = runwayToday(plan, side, at).closed ? undefined : runwayInputs(plan, side, at);
  const found = inputs && heaviestWeight(performance, runwayUseOf(side), inputs);
  if (!found?.success) return undefined;
  const { weightLb, limitedBy, limitName } = found.data;
  // The airframe's own limits are checked anyway, under their own names.
  if (limitedBy === 'structural') return { weightLb: Infinity, limit: limitName };
  return { weightLb: weightLb ?? 0, limit: `${limitName} at ${plan[side]!.airport.icao}` };
}

/** A plan's balance and runways, as limits on its fuel. Without `times`, arrivals are estimated. */
export function planLimits(
  plan: RoutedPlan,
  performance: Performance,
  times: Partial<Record<PlanSide, Date>> = {},
): PlanLimits {
  const { items } = loadingOf(performance.airframe, plan.aircraft, plan.load);
  const limits: PlanLimits = { items, unchecked: [] };
  for (const side of sidesOf(plan)) {
    const limit = runwayLimit(plan, side, performance, times[side]);
    if (limit) limits[KEYS[side]] = limit;
    else limits.unchecked.push(plan[side]!.airport.icao);
  }
  return limits;
}
