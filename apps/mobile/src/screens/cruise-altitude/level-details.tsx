import { advise, leadingFlight, tripSources, type Ranking, type Trip } from '@turboprop/planner';
import { sourceLabel } from '@turboprop/tables';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Stack } from '../../components/layout.tsx';
import { ChoiceDetail } from './choice-detail.tsx';
import { CompareLevels } from './compare-levels.tsx';
import { Fallbacks } from './fallbacks.tsx';
import { isSameChoice } from './figures.ts';
import { LevelsCard } from './levels-card.tsx';
import { ModeComparison } from './mode-comparison.tsx';
import { PowerCard } from './power-card.tsx';
import { StepClimbCard } from './step-climb-card.tsx';
import type { LevelProps, SetCruise } from './tool-props.ts';
import type { Ranked } from './use-ranked.ts';
import { WhyBest } from './why-best.tsx';

/** The searches follow the ranking by a moment. Until they catch up there is no advice, never old advice. */
function useAdvice(trip: Trip, ranking: Ranking | undefined) {
  const wanted = useMemo(() => ranking && { trip, ranking }, [trip, ranking]);
  const settled = useDeferredValue<typeof wanted | null>(wanted, null);
  const advice = useMemo(() => settled && advise(settled.trip, settled.ranking), [settled]);
  return (settled === wanted && advice) || undefined;
}

interface LevelDetailsProps extends Pick<LevelProps, 'choice' | 'onChoose'> {
  ranked: Ranked;
  onCruise: SetCruise;
  /** What the ranking rests on. */
  children: ReactNode;
}

/** All that follows the answer and its picture, or stands beside them on a tablet. */
export function LevelDetails({ ranked, onCruise, children, choice, onChoose }: LevelDetailsProps) {
  const { trip } = ranked;
  const ranking = ranked.ranking.success ? ranked.ranking.data : undefined;
  const advice = useAdvice(trip, ranking);
  const props = ranking && { trip, ranking, choice, onChoose };
  const shown = choice ?? (ranking && leadingFlight(ranking));
  return (
    <>
      {props && <LevelsCard {...props} />}
      {advice?.stepClimb && (
        <StepClimbCard
          flight={advice.stepClimb}
          rival={ranking!.toFile!}
          trip={trip}
          chosen={isSameChoice(advice.stepClimb, choice)}
          onChoose={onChoose}
        />
      )}
      <PowerCard cruise={trip.cruise} onChange={onCruise} />
      {props && (
        <Stack gap="sm">
          <CompareLevels {...props} />
          {props.ranking.toFile && !trip.survey.aloft && (
            <>
              <WhyBest {...props} />
              <Fallbacks {...props} />
            </>
          )}
          {shown && (
            <ChoiceDetail trip={trip} ranking={props.ranking} choice={shown} advice={advice} />
          )}
          <ModeComparison modes={advice?.modes} trip={trip} />
        </Stack>
      )}
      {children}
      <Disclaimer sources={tripSources(trip).map(sourceLabel)} />
    </>
  );
}
