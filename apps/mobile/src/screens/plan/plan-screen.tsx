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
      if (!found.data)
        return fail({ kind: 'notFound', message: 'This plan is not on this device.' });
      // No step shows before it is known whether the aircraft has been edited since.
      const aircraft = await records.fetchOne('aircraft', found.data.aircraft.id);
      return aircraft.success ? ok(found.data) : aircraft;
    }, [records, id]),
  );
  if (state.result?.success) return <Wizard key={id} opened={state.result.data} {...props} />;
  return (
    <Screen>
      <Awaiting state={state}>{() => null}</Awaiting>
    </Screen>
  );
}
