import { fail, ok, type FlightPlan } from '@turboprop/domain';
import { useCallback } from 'react';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Wizard } from './wizard.tsx';

export function PlanScreen(props: ScreenProps<'Plan'>) {
  const { records } = useAccount();
  const { id } = props.route.params;
  const state = useAsync<FlightPlan>(
    useCallback(async () => {
      const found = await records.fetchOne('plan', id);
      if (!found.success) return found;
      return found.data
        ? ok(found.data)
        : fail({ kind: 'notFound', message: 'This plan is not on this device.' });
    }, [records, id]),
  );
  if (state.result?.success) return <Wizard key={id} opened={state.result.data} {...props} />;
  return (
    <Screen>
      <Awaiting state={state}>{() => null}</Awaiting>
    </Screen>
  );
}
