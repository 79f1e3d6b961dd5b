import { formatLevel, formatQuantity } from '@turboprop/aero';
import type { CruiseChoice, UnitPrefs } from '@turboprop/domain';
import { describeExclusion, isExclusion, type Exclusion } from '../exclusion.ts';
import { fly, type Flight } from '../flight.ts';
import { isAssignable } from '../level-tags.ts';
import { keepsReserve, rankAltitudes, type Ranking } from '../ranking.ts';
import type { Trip } from '../trip.ts';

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
  trip: Trip;
  ranking: Ranking;
}

export const rankWrongForecasts = (trip: Trip): WrongForecast[] =>
  ERRORS.flatMap((forecastError) => {
    const wrong = { ...trip, forecastError };
    const ranking = rankAltitudes(wrong);
    return ranking.success ? [{ trip: wrong, ranking: ranking.data }] : [];
  });

export type ForecastOutcome = { label: string } & (
  | { verdict: 'holds' | 'beaten'; flight: Flight; best: Flight }
  | { verdict: 'fails'; exclusion: Exclusion }
);

function labelOf({ forecastError, units }: Trip): string {
  const { headwindKt, isaDevC } = forecastError!;
  return headwindKt
    ? `${Math.abs(headwindKt)} kt more ${headwindKt > 0 ? 'headwind' : 'tailwind'}`
    : `${formatQuantity(Math.abs(isaDevC), 'temperatureDifference', units)} ${isaDevC > 0 ? 'warmer' : 'colder'}`;
}

/** How one choice fares under each wrong forecast. A level that ATC can assign is compared only with such levels. */
export const checkChoice = (forecasts: WrongForecast[], choice: CruiseChoice): ForecastOutcome[] =>
  forecasts.map(({ trip, ranking }) => {
    const label = labelOf(trip);
    const flight = fly(trip, ranking, choice);
    if (isExclusion(flight)) return { label, verdict: 'fails', exclusion: flight };
    if (!keepsReserve(flight)) {
      return { label, verdict: 'fails', exclusion: { kind: 'fuel', shortLb: -flight.marginLb } };
    }
    const best =
      ranking.options.find((each) => isAssignable(each) || !isAssignable(flight)) ?? flight;
    const verdict = flight.score <= best.score * (1 + NEAR_ENOUGH) ? 'holds' : 'beaten';
    return { label, verdict, flight, best };
  });

export function describeOutcome(outcome: ForecastOutcome, units: UnitPrefs): string {
  if (outcome.verdict === 'fails') return describeExclusion(outcome.exclusion, units);
  const { flight, best } = outcome;
  const spare = formatQuantity(flight.marginLb, 'weight', units, { round: 'down' });
  const behind = flight.score - best.score;
  const standing =
    behind <= 0
      ? 'No better level'
      : `${formatLevel(best.altitudeFt)} scores ${Math.ceil(behind)} better`;
  return `${standing}. ${spare} to spare.`;
}

/** One sentence for all four. */
export function describeOutcomes(outcomes: readonly ForecastOutcome[]): string {
  const labels = (verdict: ForecastOutcome['verdict']) =>
    outcomes
      .filter((outcome) => outcome.verdict === verdict)
      .map((outcome) => outcome.label)
      .join(', or ');
  if (labels('fails')) return `It does not hold with ${labels('fails')}.`;
  if (labels('beaten'))
    return 'It keeps the reserve in every case, but another level can do better.';
  return 'In every case it keeps the reserve, and no change of level gains more than 0.5 %.';
}
