import { formatInstant, type AircraftConfig, type FlightPlan } from '@turboprop/domain';
import {
  furthestStep,
  newPlan,
  planTitle,
  repeatRoute,
  STEPS,
  withEdits,
} from '@turboprop/flight-plan';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Action, IconAction } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Grow, Row, Section, SectionLabel, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useRecord, useRecordCount, useRecords } from '../../hooks/use-records.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { trueNow } from '../../services/clock.ts';
import { AircraftChooser } from '../aircraft/aircraft-chooser.tsx';
import { NoAircraft } from '../aircraft/no-aircraft.tsx';
import { currentLoad } from './load-step.tsx';
import { OfflineNotice } from './offline-notice.tsx';

const RECENT_ROUTES = 5;

function sortPlans(plans: readonly FlightPlan[]) {
  const newestFirst = [...plans].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const routes = new Map<string, FlightPlan>();
  for (const plan of newestFirst) {
    if (plan.status === 'reported' && !routes.has(planTitle(plan)))
      routes.set(planTitle(plan), plan);
  }
  return {
    drafts: newestFirst.filter(({ status }) => status !== 'reported'),
    recent: [...routes.values()].slice(0, RECENT_ROUTES),
  };
}

export function PlansScreen({ navigation }: ScreenProps<'Plans'>) {
  const { records } = useAccount();
  const confirm = useConfirm();
  const plans = useRecords('plan');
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

  const draftRow = (plan: FlightPlan) => {
    const step = furthestStep(plan);
    return (
      <Row key={plan.id} gap="xs">
        <Grow>
          <ListRow
            title={planTitle(plan)}
            detail={`${plan.aircraft.name} · ${plan.etd ? formatInstant(plan.etd) : 'no time yet'}\nNext: ${STEPS[step]!.title}`}
            onPress={() => navigation.navigate('Plan', { id: plan.id, step: String(step + 1) })}
          />
        </Grow>
        <IconAction
          label={`Delete draft: ${planTitle(plan)}`}
          icon="trash-can-outline"
          onPress={() => remove(plan)}
        />
      </Row>
    );
  };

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
        {(list) => {
          const { drafts, recent } = sortPlans(list);
          return (
            <>
              {drafts.length > 0 && (
                <Section flush label="Drafts">
                  {drafts.map(draftRow)}
                </Section>
              )}
              {aircraft && recent.length > 0 && (
                <Section flush label="Plan a route again">
                  {recent.map((plan) => (
                    <ListRow
                      key={plan.id}
                      icon="history"
                      title={planTitle(plan)}
                      detail={
                        plan.waypoints.length === 0
                          ? 'Direct'
                          : `Waypoints: ${plan.waypoints.length}`
                      }
                      onPress={() => start(aircraft, plan)}
                    />
                  ))}
                </Section>
              )}
              {list.length === 0 && fleetSize !== 0 && (
                <EmptyState
                  icon="chart-timeline-variant"
                  title="Plan your first flight"
                  message="Give the load, the route and the time. Every level is then ranked by time and fuel, and the one that you choose becomes a full report."
                />
              )}
            </>
          );
        }}
      </Awaiting>
    </Screen>
  );
}
