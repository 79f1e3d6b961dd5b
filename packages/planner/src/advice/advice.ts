import { formatLevel } from '@turboprop/aero';
import { planningModeSchema, type PlanningMode } from '@turboprop/domain';
import type { Flight } from '../flight.ts';
import { isAssignable } from '../level-tags.ts';
import { rankAltitudes, type Ranking } from '../ranking.ts';
import type { Trip } from '../trip.ts';
import { rankWrongForecasts, type WrongForecast } from './forecast-check.ts';
import { bestStepClimb } from './step-climb.ts';

/** The levels worth pointing out in a ranking. */
export interface Highlights {
  best: Flight;
  fastest: Flight;
  leastFuel: Flight;
  /** The best with no tag for direction or RVSM. It may be `best` itself. */
  bestAssignable?: Flight;
}

export function highlightsOf({ options }: Ranking): Highlights | undefined {
  const [best] = options;
  if (!best) return undefined;
  const least = (figure: 'timeMin' | 'fuelLb') =>
    options.reduce((low, flight) => (flight[figure] < low[figure] ? flight : low));
  return {
    best,
    fastest: least('timeMin'),
    leastFuel: least('fuelLb'),
    bestAssignable: options.find(isAssignable),
  };
}

/** The same trip in each power mode. Every mode has the same reserve, so none fails alone. */
function rankModes(trip: Trip, ranking: Ranking): { mode: PlanningMode; ranking: Ranking }[] {
  return planningModeSchema.options.flatMap((mode) => {
    if (mode === trip.cruise.mode) return [{ mode, ranking }];
    const other = rankAltitudes({ ...trip, cruise: { ...trip.cruise, mode } });
    return other.success ? [{ mode, ranking: other.data }] : [];
  });
}

const MODE_WORDS: Record<PlanningMode, string> = {
  normal: 'Normal cruise power',
  max: 'Maximum cruise power',
  range: 'Maximum range power',
};

export function describeModes(modes: Advice['modes']): string {
  const [winner] = modes
    .flatMap(({ mode, ranking }) => ranking.options.slice(0, 1).map((flight) => ({ mode, flight })))
    .sort((a, b) => a.flight.score - b.flight.score);
  return winner
    ? `${MODE_WORDS[winner.mode]} at ${formatLevel(winner.flight.altitudeFt)} scores best of all.`
    : 'No power mode leaves a level.';
}

/** The advice that takes a search. It costs several rankings, so a screen may show it a moment later. */
export interface Advice {
  modes: ReturnType<typeof rankModes>;
  /** Present when it beats the best single level. */
  stepClimb?: Flight;
  wrongForecasts: WrongForecast[];
}

/** With `assignableOnly`, the step climb uses and must beat only levels that ATC can assign. */
export function advise(trip: Trip, ranking: Ranking, assignableOnly = false): Advice {
  const rival = assignableOnly ? ranking.options.find(isAssignable) : ranking.options[0];
  return {
    modes: rankModes(trip, ranking),
    stepClimb: rival && bestStepClimb(trip, ranking, rival, assignableOnly),
    wrongForecasts: rankWrongForecasts(trip),
  };
}
