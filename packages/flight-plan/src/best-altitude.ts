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
  return flight && rankedOnLoad
    ? withEdits(plan, [chooseLevel(flight)], now)
    : withEdits(
        plan,
        [{ changes: 'level', apply: (each) => ({ ...each, choice: undefined }) }],
        now,
      );
}
