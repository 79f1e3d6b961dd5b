import { DEFAULT_FUEL_POLICY } from '@turboprop/domain';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Card } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { showToast } from '../../components/toast.tsx';
import { useLeaveGuard } from '../../components/use-leave-guard.ts';
import { Words } from '../../components/words.tsx';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { PolicyFields, policyTexts, usePolicyForm } from './policy-form.tsx';

export function FuelPolicyScreen({ navigation }: ScreenProps<'FuelPolicy'>) {
  const { fuelPolicy = DEFAULT_FUEL_POLICY, units } = useSettings();
  const updateSettings = useUpdateSettings();
  const { busy, error, run } = useTask();
  const form = usePolicyForm(fuelPolicy, async (policy) => {
    if (!(await run(() => updateSettings({ fuelPolicy: policy }))).success) return;
    release();
    navigation.goBack();
    showToast('Fuel policy saved');
  });
  const release = useLeaveGuard(form.dirty);
  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Action kind="primary" label="Save" busy={busy} onPress={form.submitForm} />
        </>
      }
    >
      <Words tone="note">
        Each new plan takes a copy, which you can change in that plan. “Fix my load” keeps to it
        too.
      </Words>
      <Card>
        <PolicyFields form={form} />
      </Card>
      <Action
        kind="quiet"
        label="Use the 45-minute rule"
        onPress={() => form.setValues(policyTexts(DEFAULT_FUEL_POLICY, units))}
      />
    </Screen>
  );
}
