import {
  BRIEFING_ITEMS,
  formatInstant,
  SAMPLE_WEATHER,
  type Briefing,
  type FlightPlan,
  type RoutedPlan,
} from '@turboprop/domain';
import { briefingTime, reviewNotams } from '@turboprop/weather';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner, FlagList } from '../../components/banner.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import { CONNECTION_NEEDED } from '../../services/api-client.ts';
import { ItemStatus } from './item-status.tsx';
import { RunwayConditions } from './runway-conditions.tsx';
import { useBriefing } from './use-briefing.ts';

interface WeatherStepProps {
  plan: RoutedPlan;
  onChange: (patch: Partial<FlightPlan>) => void;
}

/** The wizard's weather step: fetch a briefing, then settle the conditions at both runways. */
export function WeatherStep({ plan, onChange }: WeatherStepProps) {
  const online = useOnline();
  const { briefing, departure, arrival } = plan;
  const { results, busy, error, fetchItems } = useBriefing(plan, keep);

  function keep(fetched: Briefing) {
    // Conditions confirmed from sample weather must not pass for real ones.
    const clear =
      briefing?.sample && !fetched.sample && (departure.conditions ?? arrival.conditions);
    if (clear) showToast('Conditions entered for the practice flight were cleared');
    onChange({
      briefing: fetched,
      status: 'weatherFetched',
      ...(clear && {
        departure: { ...departure, conditions: undefined },
        arrival: { ...arrival, conditions: undefined },
      }),
    });
  }

  const sample = briefing?.sample ?? false;
  const fetchedAt = briefing && briefingTime(briefing);
  const failed = BRIEFING_ITEMS.filter((item) => briefing?.[item].status === 'unavailable');
  const retry = () => fetchItems(sample, failed.length > 0 ? failed : BRIEFING_ITEMS);

  return (
    <Stack gap="lg">
      {!online && (
        <Banner
          tone="danger"
          message={CONNECTION_NEEDED}
          detail="The weather cannot be fetched while you are offline."
        />
      )}
      {online && error && <FailureBanner error={error} onRetry={retry} />}
      {sample && (
        <Banner
          tone="caution"
          message={SAMPLE_WEATHER}
          detail="Invented for a practice flight. It is not the real weather."
        />
      )}
      <FlagList flags={reviewNotams(plan).flatMap(({ flags }) => flags)} />

      {results && (
        <Section label="Briefing">
          {BRIEFING_ITEMS.map((item) => (
            <ItemStatus key={item} item={item} result={results[item]} />
          ))}
          {!busy && fetchedAt && <Words size="small">{`As of ${formatInstant(fetchedAt)}`}</Words>}
          {!busy && failed.includes('winds') && (
            <Words size="small">
              The cruise altitude tool will assume zero wind and ISA, unless you type winds there.
            </Words>
          )}
          {online && !busy && !error && (
            <Action
              icon="refresh"
              label={failed.length > 0 ? 'Retry' : 'Refresh'}
              onPress={retry}
            />
          )}
          {online && (
            <Action
              kind={!sample && failed.includes('reports') ? 'secondary' : 'quiet'}
              label={sample ? 'Use real weather' : 'Use sample weather'}
              onPress={() => fetchItems(!sample)}
            />
          )}
        </Section>
      )}

      <RunwayConditions plan={plan} side="departure" waiting={busy} onChange={onChange} />
      <RunwayConditions plan={plan} side="arrival" waiting={busy} onChange={onChange} />
    </Stack>
  );
}
