import type { CruiseChoice } from '@turboprop/domain';
import {
  advise,
  highlightsOf,
  type Flight,
  type Ranking,
  type TerrainPoint,
  type Trip,
} from '@turboprop/planner';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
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
function useAdvice(trip: Trip, ranking: Ranking, assignableOnly: boolean) {
  const wanted = useMemo(
    () => ({ trip, ranking, assignableOnly }),
    [trip, ranking, assignableOnly],
  );
  const settled = useDeferredValue<typeof wanted | null>(wanted, null);
  const advice = useMemo(
    () => settled && advise(settled.trip, settled.ranking, settled.assignableOnly),
    [settled],
  );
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
  const [assignableOnly, setAssignableOnly] = useState(false);
  const advice = useAdvice(trip, ranking, assignableOnly);
  const highlights = highlightsOf(ranking);
  const rival = assignableOnly ? highlights?.bestAssignable : highlights?.best;
  const shown = choice ?? highlights?.best;
  const { units } = trip;

  return (
    <>
      <FlagList flags={ranking.flags} />
      {highlights ? (
        <BestLevelCard
          trip={trip}
          ranking={ranking}
          highlights={highlights}
          choice={choice}
          onChoose={onChoose}
        />
      ) : (
        <>
          <Banner tone="danger" message="No level to recommend" detail={ranking.shortfall} />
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
          units={units}
          chosen={isSameChoice(advice.stepClimb, choice)}
          onChoose={onChoose}
        />
      )}
      {highlights && (
        <LevelList
          trip={trip}
          ranking={ranking}
          highlights={highlights}
          assignableOnly={assignableOnly}
          onFilter={setAssignableOnly}
          choice={choice}
          onChoose={onChoose}
        />
      )}
      <ExcludedLevels excluded={ranking.excluded} units={units} />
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
      {highlights && <WhyBest ranking={ranking} choice={choice} units={units} />}
      <ModeComparison modes={advice?.modes} units={units} />
    </>
  );
}
