import { formatQuantity } from '@turboprop/aero';
import type { CruiseChoice } from '@turboprop/domain';
import { levelName } from '../airspace.ts';
import { describeExclusion, EXCLUSION_REASONS, isExclusion, type Exclusion } from '../exclusion.ts';
import { fly, type Flight } from '../flight.ts';
import { keepsReserve, rankAltitudes, type Ranking } from '../ranking.ts';
import type { Trip, Wording } from '../trip.ts';
import { describeDifference } from './comparison.ts';

const WIND_ERROR_KT = 20;
const TEMPERATURE_ERROR_C = 10;

const ERRORS = [
  { headwindKt: WIND_ERROR_KT, isaDevC: 0 },
  { headwindKt: -WIND_ERROR_KT, isaDevC: 0 },
  { headwindKt: 0, isaDevC: TEMPERATURE_ERROR_C },
  { headwindKt: 0, isaDevC: -TEMPERATURE_ERROR_C },
];

/** A choice that scores within this share of the best is not worth changing. */
const NEAR_ENOUGH = 0.005;

/** The trip ranked again with the forecast wrong in one way. */
export interface WrongForecast {
  label: string;
  trip: Trip;
  ranking: Ranking;
}

export const rankWrongForecasts = (trip: Trip): WrongForecast[] =>
  ERRORS.flatMap((error) => {
    const forecastError = { headwindAt: () => error.headwindKt, isaDevC: error.isaDevC };
    const wrong = { ...trip, forecastError };
    const ranking = rankAltitudes(wrong);
    return ranking.success
      ? [{ label: labelOf(error, trip), trip: wrong, ranking: ranking.data }]
      : [];
  });

export type ForecastOutcome = { label: string } & (
  | { verdict: 'holds' | 'beaten'; flight: Flight; best: Flight }
  | { verdict: 'fails'; exclusion: Exclusion }
);

function labelOf({ headwindKt, isaDevC }: (typeof ERRORS)[number], { units }: Wording): string {
  return headwindKt
    ? `${Math.abs(headwindKt)} kt more ${headwindKt > 0 ? 'headwind' : 'tailwind'}`
    : `${formatQuantity(Math.abs(isaDevC), 'temperatureDifference', units)} ${isaDevC > 0 ? 'warmer' : 'colder'}`;
}

/** How one choice fares under each wrong forecast. It is compared with the level to file. */
export const checkChoice = (forecasts: WrongForecast[], choice: CruiseChoice): ForecastOutcome[] =>
  forecasts.map(({ label, trip, ranking }) => {
    const flight = fly(trip, ranking, choice);
    if (isExclusion(flight)) return { label, verdict: 'fails', exclusion: flight };
    if (!keepsReserve(flight)) {
      return { label, verdict: 'fails', exclusion: { kind: 'fuel', shortLb: -flight.marginLb } };
    }
    const best = ranking.toFile ?? flight;
    const verdict = flight.score <= best.score * (1 + NEAR_ENOUGH) ? 'holds' : 'beaten';
    return { label, verdict, flight, best };
  });

export function describeOutcome(outcome: ForecastOutcome, wording: Wording): string {
  const { survey, units } = wording;
  if (outcome.verdict === 'fails') return describeExclusion(outcome.exclusion, wording);
  const { flight, best } = outcome;
  const spare = formatQuantity(flight.marginLb, 'weight', units, { round: 'down' });
  const standing =
    outcome.verdict === 'holds'
      ? 'No level does clearly better'
      : `${levelName(survey, best.altitudeFt)} does better: it ${describeDifference(flight, best, units)}`;
  return `${spare} to spare. ${standing}.`;
}

/** The worst of all four, in a sentence or two. */
export function describeOutcomes(outcomes: readonly ForecastOutcome[]): string {
  const failures = new Map<string, string[]>();
  for (const outcome of outcomes) {
    if (outcome.verdict !== 'fails') continue;
    const reason = EXCLUSION_REASONS[outcome.exclusion.kind];
    failures.set(reason, [...(failures.get(reason) ?? []), outcome.label]);
  }
  if (failures.size > 0) {
    return [...failures]
      .map(([reason, labels]) => `${labels.join(', or ')}: ${reason.toLowerCase()}.`)
      .join(' ');
  }
  return outcomes.some(({ verdict }) => verdict === 'beaten')
    ? 'You keep the reserve, but another level can do better.'
    : 'You keep the reserve, and no level does clearly better.';
}
