import { isRouted, type FlightPlan } from '@turboprop/domain';
import {
  chooseLevel,
  furthestStep,
  markReported,
  missingAt,
  stepIndex,
  STEPS,
} from '@turboprop/flight-plan';
import type { Flight } from '@turboprop/planner';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { DropBanner } from '../../components/drop-banner.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { WithNotices } from '../../components/panes.tsx';
import { Screen } from '../../components/screen.tsx';
import { MISTAKE, WantedTarget } from '../../components/scroll-target.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useHardwareBack } from '../../hooks/use-hardware-back.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { CruiseAltitudeStep } from '../cruise-altitude/cruise-altitude-step.tsx';
import { useBriefing } from '../weather/use-briefing.ts';
import { WeatherStep } from '../weather/weather-step.tsx';
import { AirportsStep } from './airports-step.tsx';
import { LoadStep } from './load-step.tsx';
import { OfflineNotice } from './offline-notice.tsx';
import { PlanQuestions } from './plan-questions.tsx';
import { StepBar } from './step-bar.tsx';
import { GenerateAction, SummaryStep } from './summary-step.tsx';
import { TimeNotices } from './time-notices.tsx';
import { TimeStep } from './time-step.tsx';
import { usePlanDraft } from './use-plan-draft.ts';
import { WaypointsStep } from './waypoints-step.tsx';

const TITLES = STEPS.map(({ title }) => title);
const UNREADABLE = { at: MISTAKE, message: 'Correct the field marked in red.' };

export function Wizard({
  opened,
  navigation,
  route,
}: ScreenProps<'Plan'> & { opened: FlightPlan }) {
  const { open, flush, error } = usePlanDraft(opened);
  const { plan, onEdit } = open;
  const { records } = useAccount();
  const saved = useSyncExternalStore(records.subscribe, () =>
    records.get('aircraft', plan.aircraft.id),
  );
  const furthest = furthestStep(plan, saved);
  const asked = Math.max(0, Math.floor(Number(route.params.step)) - 1 || 0);
  const step = Math.min(asked, furthest);
  const { name, title } = STEPS[step]!;
  const generating = useTask();
  const fetching = useBriefing({ plan, onEdit }, step >= stepIndex('weather'));
  const [balance, setBalance] = useState<unknown>();
  const [offered, setOffered] = useState<Flight>();
  const [refused, setRefused] = useState<{ step: number; name: string }>();
  const missing =
    missingAt(plan, step, saved) ?? (name === 'load' && !balance ? UNREADABLE : undefined);

  useEffect(() => void records.fetchOne('aircraft', plan.aircraft.id), [records, plan.aircraft.id]);
  useEffect(() => {
    navigation.setOptions({ title: `${step + 1} of ${STEPS.length} · ${title}` });
    // Sent back to a step, the pilot stays there until they go on.
    if (asked !== step) navigation.setParams({ step: String(step + 1) });
  }, [navigation, asked, step, title]);

  function goTo(target: number) {
    if (target > step && missing) {
      if (missing.at !== 'level' || !offered) return setRefused({ step, name: missing.at });
      onEdit(chooseLevel(offered));
    }
    setRefused(undefined);
    open.dismiss();
    navigation.setParams({ step: String(target + 1) });
  }

  useHardwareBack(step > 0 ? () => goTo(step - 1) : undefined);

  async function openReport(id: string) {
    onEdit(markReported());
    await flush();
    const routes = [
      { name: 'Home' },
      { name: 'Reports' },
      { name: 'Report', params: { id } },
    ] as const;
    navigation.reset({ index: routes.length - 1, routes: [...routes] });
  }

  const props = { plan, onEdit };
  const routed = isRouted(plan) && { plan, onEdit };
  const body = {
    load: <LoadStep {...props} onReadable={setBalance} />,
    airports: <AirportsStep {...props} />,
    waypoints: <WaypointsStep {...props} />,
    time: <TimeStep {...props} />,
    weather: routed && <WeatherStep {...routed} fetching={fetching} />,
    cruise: routed && <CruiseAltitudeStep {...routed} onOffer={setOffered} />,
    summary: routed && <SummaryStep {...routed} saved={saved} />,
  }[name];
  const notices = (
    <>
      {step < stepIndex('weather') && <OfflineNotice />}
      {step >= stepIndex('time') && (
        <TimeNotices
          etd={name === 'summary' ? undefined : plan.etd}
          onChangeTime={name === 'time' ? undefined : () => goTo(stepIndex('time'))}
        />
      )}
      <PlanQuestions {...props} step={name} saved={saved} />
    </>
  );

  return (
    <WantedTarget value={refused?.step === step ? refused : undefined}>
      <Screen
        key={step}
        footer={
          <>
            {error && <FailureBanner error={error} onRetry={flush} />}
            {name === 'summary' && generating.error && <FailureBanner error={generating.error} />}
            <DropBanner {...open} />
            {refused?.step === step && missing && (
              <Banner tone="danger" message={missing.message} />
            )}
            <Row>
              {step > 0 && (
                <Grow>
                  <Action label="Previous" onPress={() => goTo(step - 1)} />
                </Grow>
              )}
              <Grow style={styles.onward}>
                {routed && name === 'summary' ? (
                  <GenerateAction
                    plan={routed.plan}
                    saved={saved}
                    waiting={fetching.pending.length > 0}
                    task={generating}
                    onGenerated={openReport}
                  />
                ) : (
                  <Action kind="primary" label="Next" onPress={() => goTo(step + 1)} />
                )}
              </Grow>
            </Row>
          </>
        }
      >
        <StepBar titles={TITLES} current={step} furthest={furthest} onPick={goTo} />
        <WithNotices notices={notices}>{body}</WithNotices>
      </Screen>
    </WantedTarget>
  );
}

const styles = StyleSheet.create({ onward: { flex: 1.6 } });
