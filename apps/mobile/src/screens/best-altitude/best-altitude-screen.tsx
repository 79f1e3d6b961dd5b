import { fail, ok, SETTINGS_ID, type FlightPlan, type Result } from '@turboprop/domain';
import { askAbout, newPlan } from '@turboprop/flight-plan';
import type { RecordStore } from '@turboprop/sync';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useRecordCount } from '../../hooks/use-records.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { trueNow } from '../../services/clock.ts';
import { AircraftChooser } from '../aircraft/aircraft-chooser.tsx';
import { NoAircraft } from '../aircraft/no-aircraft.tsx';
import { BestAltitude } from './best-altitude.tsx';
import { readLastLoad } from './last-load.ts';

type Opened = Result<FlightPlan | undefined>;

async function openStored(records: RecordStore, planId: string): Promise<Opened> {
  const plan = await records.fetchOne('plan', planId);
  if (!plan.success) return plan;
  return plan.data
    ? ok(askAbout(plan.data, randomUUID()))
    : fail({
        kind: 'notFound',
        message:
          'This flight’s plan is not on this device. Open Best altitude from Home, and give its airports.',
      });
}

async function openNew(records: RecordStore, configId: string | undefined): Promise<Opened> {
  const found = configId ? await records.fetchOne('aircraft', configId) : ok(undefined);
  if (!found.success) return found;
  const aircraft = found.data;
  if (!aircraft) return ok(undefined);
  const load = await readLastLoad(records, aircraft);
  if (!load.success) return load;
  const now = trueNow();
  const { fuelPolicy } = records.get('settings', SETTINGS_ID) ?? {};
  const plan = newPlan({ id: randomUUID(), aircraft, load: load.data, fuelPolicy, now });
  return ok({ ...plan, etd: now.toISOString() });
}

/** Opens the active aircraft with its last load, or a stored plan, as a plan that is not saved. */
export function BestAltitudeScreen({ route }: ScreenProps<'BestAltitude'>) {
  const { records } = useAccount();
  const planId = route.params?.planId;
  const { activeConfigId } = useSettings();
  const fleetSize = useRecordCount('aircraft');
  const [chosenId, setChosenId] = useState(activeConfigId);
  const configId = chosenId ?? activeConfigId;
  const state = useAsync(
    useCallback(
      () => (planId ? openStored(records, planId) : openNew(records, configId)),
      [records, planId, configId],
    ),
  );
  const opened = state.result?.success ? state.result.data : undefined;
  if (opened) return <BestAltitude key={opened.id} opened={opened} startAloft={Boolean(planId)} />;
  return (
    <Screen>
      <Awaiting state={state}>
        {() =>
          fleetSize === 0 ? (
            <NoAircraft
              icon="chart-timeline-variant"
              message="The best level depends on your aircraft and its weight."
            />
          ) : (
            <AircraftChooser value={undefined} onChange={({ id }) => setChosenId(id)} />
          )
        }
      </Awaiting>
    </Screen>
  );
}
