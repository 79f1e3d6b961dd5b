import { planningModeSchema, type PlanningMode } from '@turboprop/domain';
import { levelName } from '../airspace.ts';
import type { Flight } from '../flight.ts';
import { rankAltitudes, type Ranking } from '../ranking.ts';
import type { Trip, Wording } from '../trip.ts';
import { rankWrongForecasts, type WrongForecast } from './forecast-check.ts';
import { bestStepClimb } from './step-climb.ts';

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

export function describeModes(modes: Advice['modes'], { survey }: Wording): string {
  const [winner] = modes
    .flatMap(({ mode, ranking }) => (ranking.toFile ? [{ mode, flight: ranking.toFile }] : []))
    .sort((a, b) => a.flight.score - b.flight.score);
  return winner
    ? `${MODE_WORDS[winner.mode]} at ${levelName(survey, winner.flight.altitudeFt)} scores best of all.`
    : 'No power mode leaves a level to file.';
}

/** The advice that takes a search. It costs several rankings, so a screen may show it a moment later. */
export interface Advice {
  modes: ReturnType<typeof rankModes>;
  /** Present when it beats the level to file by 1 % or more. */
  stepClimb?: Flight;
  wrongForecasts: WrongForecast[];
}

export function advise(trip: Trip, ranking: Ranking): Advice {
  return {
    modes: rankModes(trip, ranking),
    stepClimb: trip.survey.aloft ? undefined : bestStepClimb(trip, ranking),
    wrongForecasts: rankWrongForecasts(trip),
  };
}
