import type { FlightPlan } from '@turboprop/domain';
import {
  editPlan,
  recallClimb,
  undoDrop,
  type PlanEdit,
  type PlanEditing,
} from '@turboprop/flight-plan';
import { useEffect, useState } from 'react';
import { trueNow } from '../services/clock.ts';
import { useSettings } from './use-settings.ts';

/** What any part of a screen gets to show and change a plan. */
export interface PlanProps<Plan = FlightPlan> {
  plan: Plan;
  onEdit: (edit: PlanEdit) => void;
}

export type OpenPlan = ReturnType<typeof usePlanEditing>;

/** A plan that is open on a screen, with the notice of what its edits cleared. It stores nothing. */
export function usePlanEditing(opened: FlightPlan, onChanged?: (plan: FlightPlan) => void) {
  const { climbs } = useSettings();
  const [editing, setEditing] = useState(() =>
    recallClimb({ plan: opened }, undefined, climbs, trueNow()),
  );
  const [{ latest, ...actions }] = useState(() => {
    // Several edits can come in one turn, and each must build on the last.
    const latest = { editing, onChanged, climbs };
    function change(next: (current: PlanEditing, now: Date) => PlanEditing) {
      const before = latest.editing.plan;
      latest.editing = next(latest.editing, trueNow());
      setEditing(latest.editing);
      if (latest.editing.plan !== before) latest.onChanged?.(latest.editing.plan);
    }
    return {
      latest,
      onEdit: (edit: PlanEdit) =>
        change((current, now) =>
          recallClimb(editPlan(current, edit, now), current.plan, latest.climbs, now),
        ),
      undo: () => change(undoDrop),
      dismiss: () => change(({ plan }) => ({ plan })),
    };
  });
  useEffect(() => void Object.assign(latest, { onChanged, climbs }));
  return { plan: editing.plan, notice: editing.notice, ...actions };
}
