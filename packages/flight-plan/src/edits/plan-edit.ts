import type { FlightPlan } from '@turboprop/domain';

/** One named change to a plan. It sets its own part alone: `applyEdit` works out what that outdates. */
export interface PlanEdit {
  /** For the notice of what it cleared: "route", "time", "load". */
  changes: string;
  apply(plan: FlightPlan): FlightPlan;
  /** Values that it gives for the plan as it is afterwards, even where they are unchanged. */
  gives?: readonly string[];
  /** Something of the pilot's that it overwrites, for the notice. */
  replaces?: string;
  /** It is made on each keystroke in this field. It must set the whole of its part. */
  typedIn?: string;
  /** New weather, which an undo must not throw away. */
  isWeather?: boolean;
}
