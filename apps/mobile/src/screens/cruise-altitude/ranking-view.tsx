import type { CruiseChoice } from '@turboprop/domain';
import {
  advise,
  type Flight,
  type Ranking,
  type TerrainPoint,
  type Trip,
} from '@turboprop/planner';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Banner, FlagList } from '../../components/banner.tsx';
import { Words } from '../../components/words.tsx';
import { BestLevelCard } from './best-level-card.tsx';
import { ChoiceDetail } from './choice-detail.tsx';
import { ExcludedLevels } from './excluded-levels.tsx';
import { isSameChoice } from './figures.ts';
import { LevelList } from './level-list.tsx';
import { ModeComparison } from './mode-comparison.tsx';
import { StepClimbCard } from './step-climb-card.tsx';
import { WhyBest } from './why-best.tsx';

interface RankingViewProps {
  trip: Trip;
  ranking: Ranking;
  ground: TerrainPoint[];
  choice: CruiseChoice | undefined;
  onChoose: (flight: Flight) => void;
  /** Stands between the answer and the list. */
  controls: ReactNode;
}

/** The searches follow the ranking by a moment. Until they catch up there is no advice, never old advice. */
function useAdvice(trip: Trip, ranking: Ranking) {
  const wanted = useMemo(() => ({ trip, ranking }), [trip, ranking]);
  const settled = useDeferredValue<typeof wanted | null>(wanted, null);
  const advice = useMemo(() => settled && advise(settled.trip, settled.ranking), [settled]);
  return (settled === wanted && advice) || undefined;
}

export function RankingView({
  trip,
  ranking,
  ground,
  choice,
  onChoose,
  controls,
}: RankingViewProps) {
  const advice = useAdvice(trip, ranking);
  const { toFile: rival, noLevel } = ranking;
  const shown = choice ?? rival;

  return (
    <>
      <FlagList flags={ranking.flags} />
      {rival ? (
        <BestLevelCard
          trip={trip}
          ranking={ranking}
          best={rival}
          choice={choice}
          onChoose={onChoose}
        />
      ) : (
        <>
          <Banner tone={noLevel!.level} message="No level to file" detail={noLevel!.message} />
          <Words tone="note">
            Change the fuel, the load or the route in the earlier steps, or the settings below.
          </Words>
        </>
      )}
      {controls}
      {advice?.stepClimb && rival && (
        <StepClimbCard
          flight={advice.stepClimb}
          rival={rival}
          trip={trip}
          chosen={isSameChoice(advice.stepClimb, choice)}
          onChoose={onChoose}
        />
      )}
      {ranking.options.length > 0 && (
        <LevelList trip={trip} ranking={ranking} choice={choice} onChoose={onChoose} />
      )}
      <ExcludedLevels excluded={ranking.excluded} trip={trip} />
      {shown && (
        <ChoiceDetail
          trip={trip}
          ranking={ranking}
          ground={ground}
          choice={shown}
          chosen={choice !== undefined}
          advice={advice}
        />
      )}
      {rival && <WhyBest ranking={ranking} choice={choice} trip={trip} />}
      <ModeComparison modes={advice?.modes} trip={trip} />
    </>
  );
}
