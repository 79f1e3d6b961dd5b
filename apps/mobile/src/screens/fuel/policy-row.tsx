import { DEFAULT_FUEL_POLICY } from '@turboprop/domain';
import { setFuelPolicy } from '@turboprop/flight-plan';
import { describePolicy } from '@turboprop/planner';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import { PolicyFields, policyTexts, usePolicyForm } from './policy-form.tsx';

function PolicySheet({ plan, onEdit, onClose }: PlanProps & { onClose: () => void }) {
  const { fuelPolicy = DEFAULT_FUEL_POLICY, units } = useSettings();
  const form = usePolicyForm(plan.fuelPolicy, (policy) => {
    onEdit(setFuelPolicy(policy));
    onClose();
  });
  return (
    <Sheet
      title="Fuel policy of this plan"
      onClose={onClose}
      footer={<Action kind="primary" label="Apply" onPress={form.submitForm} />}
    >
      <PolicyFields form={form} />
      <Action
        kind="quiet"
        label="Use the policy in Settings"
        onPress={() => form.setValues(policyTexts(fuelPolicy, units))}
      />
    </Sheet>
  );
}

/** A plan's own fuel policy, and the way to override it. */
export function PolicyRow(props: PlanProps) {
  const { units } = useSettings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Fuel policy"
        detail={describePolicy(props.plan.fuelPolicy, units)}
        onPress={() => setOpen(true)}
      />
      {open && <PolicySheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
