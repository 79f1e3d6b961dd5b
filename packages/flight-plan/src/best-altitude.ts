import { MINUTE_MS } from '@turboprop/aero';
import { hasPilot } from '@turboprop/calculators';
import {
  EMPTY_LOAD,
  loadSchema,
  type AircraftConfig,
  type FlightPlan,
  type Load,
  type LoadSheet,
} from '@turboprop/domain';
import type { Flight } from '@turboprop/planner';
import { briefingOf, isAwaited } from './briefing.ts';
import { chooseLevel } from './edits/cruise-edits.ts';
import type { PlanEdit } from './edits/plan-edit.ts';
import { isFuelBlank } from './fuel/amounts.ts';
import { withEdits } from './settle.ts';

/** The newest load with a pilot in it: that of the aircraft's working sheet, or of one of its plans. */
export function lastLoad(
  aircraft: AircraftConfig,
  sheet: LoadSheet | undefined,
  plans: readonly FlightPlan[],
): Load {
  const [newest] = [
    ...(sheet ? [{ load: sheet, updatedAt: sheet.updatedAt }] : []),
    ...plans.filter((plan) => plan.aircraft.id === aircraft.id),
  ]
    .filter(({ load }) => hasPilot(aircraft, load))
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  return loadSchema.parse(newest?.load ?? sheet ?? EMPTY_LOAD);
}

/** Whether there is a weight to rank with. An empty cabin is none. */
export const isWeighed = ({ aircraft, load, roughZeroFuelLb }: FlightPlan): boolean =>
  roughZeroFuelLb !== undefined || hasPilot(aircraft, load);

/** Whether the plan has no winds, and the feed has yet to answer. */
export function awaitsWinds(plan: FlightPlan): boolean {
  const winds = briefingOf(plan)?.winds;
  return !plan.cruise.winds && (!winds || isAwaited(winds));
}

interface Weights {
  /** Undefined goes back to the load. */
  zeroFuelLb: number | undefined;
  /** Undefined leaves it to what the flight needs. */
  fuelLb: number | undefined;
  taxiFuelLb: number;
}

export const setWeights = ({ zeroFuelLb, fuelLb = 0, taxiFuelLb }: Weights): PlanEdit => ({
  changes: 'load',
  apply: (plan) => ({
    ...plan,
    roughZeroFuelLb: zeroFuelLb,
    load: { ...plan.load, fuelLb, taxiFuelLb: fuelLb && (plan.load.taxiFuelLb || taxiFuelLb) },
  }),
});

export const forgetRoughWeight = (): PlanEdit => ({
  changes: 'load',
  apply: (plan) => ({ ...plan, roughZeroFuelLb: undefined }),
});

/**
 * The plan that Best altitude hands to the wizard. Its level goes with it only if that was ranked
 * on the load which the wizard will use.
 */
export function planFromBestAltitude(
  plan: FlightPlan,
  flight: Flight | undefined,
  now: Date,
): FlightPlan {
  const rankedOnLoad = plan.roughZeroFuelLb === undefined && !isFuelBlank(plan.load);
  return withEdits(plan, flight && rankedOnLoad ? [chooseLevel(flight)] : [], now);
}

/** A stored plan with its route and weather, to ask about under a new id. Its level is left behind. */
export const askAbout = (plan: FlightPlan, id: string): FlightPlan => ({
  ...plan,
  id,
  status: 'draft',
  copy: undefined,
  choice: undefined,
  roughZeroFuelLb: undefined,
  load: { ...plan.load, tripFuelLb: 0 },
});

/** Best altitude is for leaving now, so its time moves on once it is this old. */
const NOW_LASTS_MS = 20 * MINUTE_MS;

export const isLeavingNow = ({ etd }: FlightPlan, now: Date): boolean =>
  etd !== undefined && Math.abs(now.getTime() - Date.parse(etd)) <= NOW_LASTS_MS;
