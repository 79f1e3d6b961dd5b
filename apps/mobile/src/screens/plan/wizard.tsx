import { isRouted, type FlightPlan } from '@turboprop/domain';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { useHardwareBack } from '../../hooks/use-hardware-back.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { CruiseAltitudeStep } from '../cruise-altitude/cruise-altitude-step.tsx';
import { WeatherStep } from '../weather/weather-step.tsx';
import { AirportsStep } from './airports-step.tsx';
import { LoadStep } from './load-step.tsx';
import { OfflineNotice } from './offline-notice.tsx';
import { StepBar } from './step-bar.tsx';
import { furthestStep, STEPS } from './steps.ts';
import { GenerateAction, SummaryStep } from './summary-step.tsx';
import { TimeStep } from './time-step.tsx';
import { usePlanDraft } from './use-plan-draft.ts';
import { WaypointsStep } from './waypoints-step.tsx';

const TITLES = STEPS.map(({ title }) => title);
const WEATHER_STEP = TITLES.indexOf('Weather');

export function Wizard({
  opened,
  navigation,
  route,
}: ScreenProps<'Plan'> & { opened: FlightPlan }) {
  const { plan, change, save, error } = usePlanDraft(opened);
  const furthest = furthestStep(plan);
  const step = Math.min(Math.max(0, Math.floor(Number(route.params.step)) - 1 || 0), furthest);
  const { title } = STEPS[step]!;
  const generating = useTask();
  const [balance, setBalance] = useState<unknown>();
  const [refusedAt, setRefusedAt] = useState<number>();
  const missing =
    STEPS[step]!.missing(plan) ??
    (step === 0 && !balance ? 'Correct the field marked in red.' : undefined);

  useEffect(
    () => navigation.setOptions({ title: `${step + 1} of ${STEPS.length} · ${title}` }),
    [navigation, step, title],
  );

  function goTo(target: number) {
    const refused = target > step && missing !== undefined;
    setRefusedAt(refused ? step : undefined);
    void save();
    if (!refused) navigation.setParams({ step: String(target + 1) });
  }

  useHardwareBack(step > 0 ? () => goTo(step - 1) : undefined);

  async function openReport(id: string) {
    change({ status: 'reported' });
    await save();
    const routes = [
      { name: 'Home' },
      { name: 'Reports' },
      { name: 'Report', params: { id } },
    ] as const;
    navigation.reset({ index: routes.length - 1, routes: [...routes] });
  }

  const props = { plan, onChange: change };
  const routed = isRouted(plan) && { plan, onChange: change };
  const body = [
    <LoadStep {...props} onReadable={setBalance} />,
    <AirportsStep {...props} />,
    <WaypointsStep {...props} />,
    <TimeStep {...props} />,
    routed && <WeatherStep {...routed} />,
    routed && <CruiseAltitudeStep {...routed} />,
    routed && <SummaryStep {...routed} />,
  ][step];

  return (
    <Screen
      key={step}
      footer={
        <>
          {error && <FailureBanner error={error} onRetry={save} />}
          {step === STEPS.length - 1 && generating.error && (
            <FailureBanner error={generating.error} />
          )}
          {refusedAt === step && missing && <Banner tone="danger" message={missing} />}
          <Row>
            {step > 0 && (
              <Grow>
                <Action label="Previous" onPress={() => goTo(step - 1)} />
              </Grow>
            )}
            <Grow style={styles.onward}>
              {routed && step === STEPS.length - 1 ? (
                <GenerateAction plan={routed.plan} task={generating} onGenerated={openReport} />
              ) : (
                <Action kind="primary" label="Next" onPress={() => goTo(step + 1)} />
              )}
            </Grow>
          </Row>
        </>
      }
    >
      <StepBar titles={TITLES} current={step} furthest={furthest} onPick={goTo} />
      {step < WEATHER_STEP && <OfflineNotice />}
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({ onward: { flex: 1.6 } });
