import { freezeCalculation, type FieldReport } from '@turboprop/calculators';
import { ok } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Action } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Grow, Row } from '../../../components/layout.tsx';
import { showToast } from '../../../components/toast.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import { nameOf, type AircraftState } from './aircraft-in-view.tsx';
import type { CalculationState } from './use-calculation.ts';

interface SaveActionProps {
  kind: string;
  calculation: CalculationState;
  aircraft?: AircraftState;
  report?: FieldReport;
  /** Stands beside the button. */
  children?: ReactNode;
}

/** Saves the answer in view to the history, once. */
export function SaveAction({ kind, calculation, aircraft, report, children }: SaveActionProps) {
  const { records } = useAccount();
  const units = useUnits();
  const saving = useTask();
  const [saved, setSaved] = useState<object>();
  const { current, inputs, explain } = calculation;

  async function save() {
    const stored = await saving.run(async () => {
      const answer = explain();
      if (!answer.success) return answer;
      const record = {
        id: randomUUID(),
        kind,
        aircraft: aircraft && {
          id: aircraft.config?.id,
          name: nameOf(aircraft),
          variant: aircraft.variant,
        },
        createdAt: new Date().toISOString(),
      };
      const used = calculation.reportFlags.length > 0 ? report : undefined;
      const frozen = freezeCalculation(record, inputs, answer.data, { units, report: used });
      const written = await records.save('calculation', frozen);
      return written.success ? ok(null) : written;
    });
    if (!stored.success) return;
    setSaved(current);
    showToast('Saved to history');
  }

  return (
    <>
      {saving.error && <FailureBanner error={saving.error} onRetry={save} />}
      <Row gap="sm">
        {children && <Grow>{children}</Grow>}
        <Grow>
          <Action
            kind="primary"
            label={saved === current ? 'Saved' : 'Save to history'}
            disabled={saved === current}
            busy={saving.busy}
            onPress={save}
          />
        </Grow>
      </Row>
    </>
  );
}
