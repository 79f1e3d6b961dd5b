import { StackActions, useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@turboprop/aero';
import { isRouted, type FlightPlan } from '@turboprop/domain';
import {
  awaitsWinds,
  isFuelBlank,
  isWeighed,
  planFromBestAltitude,
  setCruise,
} from '@turboprop/flight-plan';
import type { Flight, Trip } from '@turboprop/planner';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Choice } from '../../components/choice.tsx';
import { DropBanner } from '../../components/drop-banner.tsx';
import { Panes } from '../../components/panes.tsx';
import { Screen } from '../../components/screen.tsx';
import { EmptyState, Loading } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { usePlanContext } from '../../hooks/use-plan-context.ts';
import { usePlanEditing } from '../../hooks/use-plan-editing.ts';
import { useTask } from '../../hooks/use-task.ts';
import { trueNow } from '../../services/clock.ts';
import { Assumptions } from '../cruise-altitude/assumptions.tsx';
import { LevelAnswer } from '../cruise-altitude/level-answer.tsx';
import { LevelDetails } from '../cruise-altitude/level-details.tsx';
import type { SetCruise } from '../cruise-altitude/tool-props.ts';
import { useRanked } from '../cruise-altitude/use-ranked.ts';
import { EnterRoute } from '../route/enter-route.tsx';
import { SkippedWords } from '../route/skipped-banner.tsx';
import { useBriefing } from '../weather/use-briefing.ts';
import { PresentForm } from './present-form.tsx';
import { PresentRow } from './present-row.tsx';
import { TripInputs } from './trip-inputs.tsx';
import { useKeptCurrent } from './use-kept-current.ts';
import { usePresent } from './use-present.ts';

const MOMENTS = [
  { value: false, label: 'Leaving now' },
  { value: true, label: 'In flight' },
];

/** The cruise altitude tool on its own, on a plan that is saved only if the pilot asks. */
export function BestAltitude({ opened, startAloft }: { opened: FlightPlan; startAloft: boolean }) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const open = usePlanEditing(opened);
  const { plan, onEdit } = open;
  const [aloft, setAloft] = useState(startAloft);
  const [updating, setUpdating] = useState(false);
  const [picked, setPicked] = useState<{ trip: Trip; flight: Flight }>();
  const saving = useTask();
  useKeptCurrent(open, aloft);

  const routed = isRouted(plan) ? plan : undefined;
  const fetching = useBriefing(open, Boolean(routed));
  // A figure for zero wind must not stand where the pilot will read it as the answer.
  const waiting = useOnline() && !fetching.error && awaitsWinds(plan);
  const { present, earlier, give } = usePresent(plan);
  const asksPresent = aloft && (!present || updating);
  const loading = usePlanContext(plan.aircraft);
  const context = loading.result?.success ? loading.result.data : undefined;
  const ready = isWeighed(plan) && !asksPresent;
  const result = useRanked(ready && !waiting ? routed : undefined, context, {
    zeroFuelLb: plan.roughZeroFuelLb,
    present: aloft ? present : undefined,
  });
  const ranked = result?.success ? result.data : undefined;
  const choice = picked && picked.trip === ranked?.trip ? picked.flight : undefined;
  const onCruise: SetCruise = (options) => onEdit(setCruise(options));
  const tool = ranked && {
    ranked,
    choice,
    onCruise,
    onChoose: (flight: Flight) => setPicked({ trip: ranked.trip, flight }),
  };

  async function makePlan() {
    const flight = choice ?? (ranked?.ranking.success ? ranked.ranking.data.toFile : undefined);
    const saved = await saving.run(() =>
      records.save('plan', planFromBestAltitude(plan, flight, trueNow())),
    );
    if (saved.success)
      navigation.dispatch(StackActions.replace('Plan', { id: plan.id, step: '1' }));
  }

  const makesPlan = routed && !aloft;
  return (
    <Screen
      footer={
        (makesPlan || open.notice) && (
          <>
            {saving.error && <FailureBanner error={saving.error} />}
            <DropBanner {...open} />
            {makesPlan && (
              <Action
                kind="primary"
                label="Make this a plan"
                busy={saving.busy}
                onPress={makePlan}
              />
            )}
          </>
        )
      }
    >
      <Panes
        aside={
          tool ? (
            <LevelDetails {...tool}>
              <EnterRoute plan={plan} onEdit={onEdit} />
              <Assumptions
                plan={plan}
                ranked={tool.ranked}
                flightLogs={context!.flightLogs}
                onCruise={onCruise}
                withoutWinds
              />
            </LevelDetails>
          ) : (
            <>
              {routed && ready && !result && loading.result?.success !== false && (
                <Loading label={waiting ? 'Fetching winds aloft' : 'Ranking levels'} />
              )}
              {!routed && (
                <EmptyState
                  icon="chart-timeline-variant"
                  title="Choose two airports"
                  message={
                    aloft
                      ? 'Then give your level, fuel and position. It works offline.'
                      : 'Every level is flown in the winds of the day, and you get the best one that you can file.'
                  }
                >
                  <EnterRoute plan={plan} onEdit={onEdit} />
                </EmptyState>
              )}
            </>
          )
        }
      >
        <Choice bare label="When" options={MOMENTS} value={aloft} onChange={setAloft} />
        <TripInputs
          plan={plan}
          onEdit={onEdit}
          performance={context?.performance}
          ranked={ranked}
          aloft={aloft}
        />
        {loading.result?.success === false && (
          <FailureBanner error={loading.result.error} onRetry={loading.retry} />
        )}
        {routed && asksPresent && (
          <PresentForm
            plan={routed}
            earlier={earlier}
            onGive={(given) => {
              give(given);
              setUpdating(false);
            }}
          />
        )}
        {aloft && present && !updating && (
          <PresentRow present={present} onPress={() => setUpdating(true)} />
        )}
        {result?.success === false && <FailureBanner error={result.error} />}
        <SkippedWords plan={plan} onEdit={onEdit} />
        {tool && <LevelAnswer {...tool} />}
        {ranked && !aloft && isFuelBlank(plan.load) && (
          <Words size="small">{`No fuel was given, so this is with ${formatQuantity(ranked.trip.fuelLb, 'weight', ranked.trip.units)}: what the flight needs, as far as that fits.`}</Words>
        )}
      </Panes>
    </Screen>
  );
}
