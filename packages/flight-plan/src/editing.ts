import { formatList } from '@turboprop/aero';
import { runwayEndKey, type FlightPlan, type RememberedClimbs } from '@turboprop/domain';
import type { PlanEdit } from './edits/plan-edit.ts';
import { setClimb } from './edits/route-edits.ts';
import { applyEdit } from './settle.ts';

/** Tells the pilot what the latest edits took out of the plan. */
export interface DropNotice {
  /** Such as "the typed winds aloft". */
  labels: string[];
  /** What changed: "route", "time" or "weather". */
  cause: string;
  /** Undoing what the pilot did takes it back. Undoing what new weather did keeps that weather. */
  byPilot: boolean;
  undone: FlightPlan;
}

/** A plan that is open on a screen. */
export interface PlanEditing {
  plan: FlightPlan;
  notice?: DropNotice;
  /** Where a run of keystrokes in one figure began. */
  typing?: { field: string; from: PlanEditing };
}

function edited({ plan: before, notice }: PlanEditing, edit: PlanEdit, now: Date): PlanEditing {
  const { plan, dropped } = applyEdit(before, edit, now);
  if (plan === before) return { plan, notice };
  const byPilot = !edit.isWeather;
  // Values that the weather displaced could not be put back for another route or time.
  const earlier = notice?.byPilot || !byPilot ? notice : undefined;
  const lost = [...dropped.map(({ label }) => label), ...(edit.replaces ? [edit.replaces] : [])];
  const labels = [...new Set([...(earlier?.labels ?? []), ...lost])];
  if (labels.length === 0) return { plan };

  let undone = earlier?.undone ?? before;
  if (!byPilot) {
    const briefed = applyEdit(undone, edit, now);
    undone = briefed.dropped.reduce((each, { restore }) => restore(each), briefed.plan);
  }
  const cause = earlier?.cause ?? edit.changes;
  return { plan, notice: { labels, cause, byPilot: earlier?.byPilot ?? byPilot, undone } };
}

/** A figure that is being typed is judged as a whole, so retyping a digit outdates nothing. */
export function editPlan(editing: PlanEditing, edit: PlanEdit, now: Date): PlanEditing {
  const { typing, ...current } = editing;
  if (!edit.typedIn) return edited(current, edit, now);
  const from = typing?.field === edit.typedIn ? typing.from : current;
  return { ...edited(from, edit, now), typing: { field: edit.typedIn, from } };
}

const departureKey = (plan?: FlightPlan) =>
  plan?.departure && runwayEndKey(plan.departure.airport.icao, plan.departure.runway.ident);

/** A departure runway end that is new since `before` takes the climb that was last given for it. */
export function recallClimb(
  editing: PlanEditing,
  before: FlightPlan | undefined,
  climbs: RememberedClimbs | undefined,
  now: Date,
): PlanEditing {
  const key = departureKey(editing.plan);
  const climb = key && key !== departureKey(before) && climbs?.[key];
  return climb && !editing.plan.departure!.climb ? edited(editing, setClimb(climb), now) : editing;
}

export const undoDrop = ({ plan, notice }: PlanEditing, now: Date): PlanEditing => ({
  plan: notice ? { ...notice.undone, updatedAt: now.toISOString() } : plan,
});

/** "Cleared for the new route: the waypoints and the typed winds aloft". */
export const describeDrop = ({ labels, cause }: DropNotice): string =>
  `Cleared for the new ${cause}: ${formatList(labels)}`;
