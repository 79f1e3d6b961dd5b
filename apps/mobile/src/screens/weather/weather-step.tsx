import { BRIEFING_ITEMS, formatInstant, SAMPLE_WEATHER, type RoutedPlan } from '@turboprop/domain';
import { briefingOf, isAwaited, runwayToday, sidesOf, unreadFlags } from '@turboprop/flight-plan';
import { briefingTime } from '@turboprop/weather';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner, FlagList } from '../../components/banner.tsx';
import { Section } from '../../components/layout.tsx';
import { Panes } from '../../components/panes.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import { Words } from '../../components/words.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { CONNECTION_NEEDED } from '../../services/api-client.ts';
import { useWide } from '../../theme/theme.ts';
import { ItemStatus } from './item-status.tsx';
import { NotamList } from './notam-list.tsx';
import { PastedPages } from './pasted-pages.tsx';
import { RunwayConditions } from './runway-conditions.tsx';
import type { Fetching } from './use-briefing.ts';

type WeatherStepProps = PlanProps<RoutedPlan> & { fetching: Fetching };

/** The wizard's weather step: fetch or paste a briefing, then settle the conditions at each runway. */
export function WeatherStep({ plan, onEdit, fetching }: WeatherStepProps) {
  const { pending, error, fetchAll } = fetching;
  const online = useOnline();
  const briefing = briefingOf(plan);
  const busy = pending.length > 0;
  const sample = briefing?.sample ?? false;
  const fetchedAt = briefing && briefingTime(briefing);
  const lacks = (item: 'reports' | 'winds') => !busy && briefing?.[item].status !== 'fetched';
  const listed = BRIEFING_ITEMS.filter(
    (item) => pending.includes(item) || (briefing && !isAwaited(briefing[item])),
  );
  // On a phone the runways are out of sight, under the briefing.
  const wide = useWide();
  const red = sidesOf(plan)
    .filter((side) => {
      const { closed, weatherFlags } = runwayToday(plan, side);
      return closed || weatherFlags.some(({ level }) => level === 'danger');
    })
    .map((side) => `the ${side}`);

  return (
    <Panes
      aside={sidesOf(plan).map((side) => (
        <RunwayConditions
          key={side}
          plan={plan}
          side={side}
          waiting={pending.includes('reports')}
          onEdit={onEdit}
        />
      ))}
    >
      {!online && (
        <Banner
          tone="danger"
          message={CONNECTION_NEEDED}
          detail="The weather cannot be fetched while you are offline. You can paste a briefing."
        />
      )}
      {online && error && <FailureBanner error={error} onRetry={() => fetchAll(sample)} />}
      {sample && (
        <Banner
          tone="caution"
          message={SAMPLE_WEATHER}
          detail="Invented for a practice flight. It is not the real weather."
        />
      )}
      {!wide && red.length > 0 && (
        <Banner tone="danger" message={`Red flags below for ${red.join(' and ')}`} />
      )}
      <FlagList flags={unreadFlags(plan)} />

      <ScrollTarget name="briefing">
        <Section label="Briefing">
          {listed.map((item) => (
            <ItemStatus
              key={item}
              item={item}
              result={pending.includes(item) ? undefined : briefing![item]}
              fetched={plan.fetched?.[item]}
            />
          ))}
          {!busy && fetchedAt && <Words size="small">{`As of ${formatInstant(fetchedAt)}`}</Words>}
          {briefing && lacks('winds') && (
            <Words size="small">
              The cruise altitude tool will assume zero wind and ISA, unless you type winds there.
            </Words>
          )}
          <PastedPages plan={plan} onEdit={onEdit} urged={lacks('reports')} />
          {online && (
            <>
              <Action icon="refresh" label="Refresh" busy={busy} onPress={() => fetchAll(sample)} />
              <Action
                kind="quiet"
                label={sample ? 'Use real weather' : 'Use sample weather'}
                onPress={() => fetchAll(!sample)}
              />
            </>
          )}
        </Section>
      </ScrollTarget>
      <NotamList plan={plan} />
    </Panes>
  );
}
