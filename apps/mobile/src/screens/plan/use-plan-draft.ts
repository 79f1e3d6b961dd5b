import { ok, type Failure, type FlightPlan, type Result } from '@turboprop/domain';
import { createQueue } from '@turboprop/sync';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount } from '../../hooks/use-account.tsx';
import { useLeaveGuard } from '../../components/use-leave-guard.ts';
import { editPlan, type PlanPatch } from './plan-edits.ts';

const SAVE_AFTER_MS = 300;

/** A plan being edited. Edits show at once, and are stored a moment later and on leaving. */
export function usePlanDraft(opened: FlightPlan) {
  const { records } = useAccount();
  const [plan, setPlan] = useState(opened);
  const [error, setError] = useState<Failure>();
  useLeaveGuard(error !== undefined);
  const draft = useRef({
    plan: opened,
    stored: records.get('plan', opened.id),
    unsaved: false,
    inTurn: createQueue(),
  }).current;

  const save = useCallback(
    () =>
      draft.inTurn<Result<unknown>>(async () => {
        if (!draft.unsaved) return ok(null);
        draft.unsaved = false;
        const saved = await records.save('plan', draft.plan, { basedOn: draft.stored });
        if (saved.success) draft.stored = saved.data;
        else draft.unsaved = true;
        setError(saved.success ? undefined : saved.error);
        return saved;
      }),
    [draft, records],
  );

  const change = useCallback(
    (patch: PlanPatch) => {
      draft.plan = editPlan(draft.plan, patch);
      draft.unsaved = true;
      setPlan(draft.plan);
    },
    [draft],
  );

  useEffect(() => {
    const timer = setTimeout(save, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [plan, save]);
  useEffect(() => () => void save(), [save]);

  return { plan, change, save, error };
}
