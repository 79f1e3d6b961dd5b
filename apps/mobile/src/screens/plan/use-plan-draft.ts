import type { FlightPlan } from '@turboprop/domain';
import { useRef } from 'react';
import { useDraft } from '../../components/use-draft.ts';
import { useAccount } from '../../hooks/use-account.tsx';
import { usePlanEditing } from '../../hooks/use-plan-editing.ts';

/** A stored plan being edited. If a sync changes it meanwhile, both versions are kept. */
export function usePlanDraft(opened: FlightPlan) {
  const { records } = useAccount();
  const stored = useRef(opened);
  const { set, flush, error } = useDraft(opened, async (plan) => {
    const saved = await records.save('plan', plan, { basedOn: stored.current });
    if (saved.success) stored.current = saved.data;
    return saved;
  });
  return { open: usePlanEditing(opened, set), flush, error };
}
