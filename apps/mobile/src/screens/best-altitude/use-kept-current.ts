import { aircraftChanges, isLeavingNow, setTime, updateAircraft } from '@turboprop/flight-plan';
import { useEffect } from 'react';
import { useNow } from '../../hooks/use-now.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useRecord } from '../../hooks/use-records.ts';
import { useUnits } from '../../hooks/use-settings.ts';

/** Follows the clock and the stored aircraft. In flight the departure is past, and its forecast must stay. */
export function useKeptCurrent({ plan, onEdit }: PlanProps, aloft: boolean) {
  const now = useNow();
  const late = !aloft && !isLeavingNow(plan, now);
  useEffect(() => {
    if (late) onEdit(setTime(now.toISOString()));
  }, [late, now, onEdit]);

  const { result } = useRecord('aircraft', plan.aircraft.id);
  const saved = result?.success ? result.data : undefined;
  const edited = aircraftChanges(plan, saved, useUnits()).length > 0;
  useEffect(() => {
    if (edited && saved) onEdit(updateAircraft(saved));
  }, [edited, saved, onEdit]);
}
