import type { AircraftConfig, FlightPlan } from '@turboprop/domain';
import { newPlan, planTitle, repeatRoute, withEdits } from '@turboprop/flight-plan';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { SectionLabel, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useRecord, useRecordCount, useSummaries } from '../../hooks/use-records.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { trueNow } from '../../services/clock.ts';
import { AircraftChooser } from '../aircraft/aircraft-chooser.tsx';
import { NoAircraft } from '../aircraft/no-aircraft.tsx';
import { DraftList } from './draft-list.tsx';
import { LastFlight } from './last-flight.tsx';
import { currentLoad } from './load-step.tsx';
import { OfflineNotice } from './offline-notice.tsx';
import { RecentRoutes } from './recent-routes.tsx';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>) {
  const { records } = useAccount();
  const confirm = useConfirm();
  const plans = useSummaries('plan');
  const fleetSize = useRecordCount('aircraft');
  const [chosenId, setChosenId] = useState<string>();
  const { activeConfigId, fuelPolicy } = useSettings();
  const { result } = useRecord('aircraft', chosenId ?? activeConfigId);
  const aircraft = result?.success ? result.data : undefined;
  const { busy, error, run } = useTask();

  async function start(config: AircraftConfig, earlier?: FlightPlan) {
    if (busy) return;
    const saved = await run(async () => {
      const load = await currentLoad(records, config);
      if (!load.success) return load;
      const now = trueNow();
      const plan = newPlan({
        id: randomUUID(),
        aircraft: config,
        load: load.data,
        fuelPolicy,
        now,
      });
      return records.save('plan', withEdits(plan, earlier ? [repeatRoute(earlier)] : [], now));
    });
    if (saved.success) navigation.navigate('Plan', { id: saved.data.id, step: '1' });
  }

  async function remove(plan: FlightPlan) {
    const question = {
      title: 'Delete this draft?',
      message: `${planTitle(plan)}, in ${plan.aircraft.name}.`,
    };
    if (await confirm({ ...question, confirmLabel: 'Delete', destructive: true })) {
      await run(() => records.remove('plan', plan.id));
    }
  }

  return (
    <Screen
      footer={
        fleetSize !== 0 && (
          <Action
            kind="primary"
            icon="plus"
            label="New flight"
            busy={busy}
            disabled={!aircraft}
            onPress={() => start(aircraft!)}
          />
        )
      }
    >
      <OfflineNotice />
      {error && <FailureBanner error={error} />}
      {fleetSize === 0 ? (
        <NoAircraft
          icon="airplane"
          message="A plan starts from your aircraft’s empty weight and cabin."
        />
      ) : (
        <Stack gap="sm">
          <SectionLabel>Aircraft</SectionLabel>
          <AircraftChooser value={aircraft} onChange={({ id }) => setChosenId(id)} />
        </Stack>
      )}
      <Awaiting state={plans}>
        {(list) => (
          <>
            <DraftList
              plans={list}
              onOpen={(id, step) => navigation.navigate('Plan', { id, step: String(step + 1) })}
              onDelete={remove}
            />
            <LastFlight />
            {aircraft && <RecentRoutes plans={list} onPick={(plan) => start(aircraft, plan)} />}
            {list.length === 0 && fleetSize !== 0 && (
              <EmptyState
                icon="chart-timeline-variant"
                title="Plan your first flight"
                message="Give the load, the route and the time, and get the level to file and a full report."
              />
            )}
          </>
        )}
      </Awaiting>
    </Screen>
  );
}
