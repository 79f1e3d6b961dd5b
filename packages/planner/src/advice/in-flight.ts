import { formatLevel, parseTypedNumber } from '@turboprop/aero';
import { invalid, ok, type Result } from '@turboprop/domain';
import { levelName } from '../airspace.ts';
import { describeExclusion, isExclusion, type Exclusion } from '../exclusion.ts';
import { isFileable } from '../filing.ts';
import type { Flight } from '../flight.ts';
import { keepsReserve, type Ranking } from '../ranking.ts';
import type { Trip } from '../trip.ts';
import { LEVEL_STEP_FT, TOP_LEVEL_FT } from '../wind-column.ts';
import { describeBreakEven, findBreakEven } from './break-even.ts';
import { describeDifference, isWorthAChange } from './comparison.ts';

/** "230", "FL230" or "23,000", in feet. Nobody cruises under 1,000 ft, so a short figure is a flight level. */
export function readPresentLevel(text: string): Result<number> {
  const figure = parseTypedNumber(text.replace(/^\s*FL/i, ''), 'large');
  if (!figure.success) return figure;
  const altitudeFt = figure.data < LEVEL_STEP_FT ? figure.data * 100 : figure.data;
  return altitudeFt >= LEVEL_STEP_FT && altitudeFt <= TOP_LEVEL_FT
    ? ok(altitudeFt)
    : invalid(`Enter a level up to ${formatLevel(TOP_LEVEL_FT)}, such as 230 or 9000`);
}

/** The rest of the flight at the present level, whether or not that keeps the reserve. */
export const stayingFlight = ({ staying }: Ranking): Flight | undefined =>
  staying && !isExclusion(staying) ? staying : undefined;

/**
 * The level to lead with: the level to file or, in flight, the present one unless a change is worth
 * asking for. ATC has assigned the present level, so its direction and RVSM do not count against it.
 */
export function leadingFlight(ranking: Ranking): Flight | undefined {
  const { toFile, noLevel } = ranking;
  const stay = stayingFlight(ranking);
  const canStay =
    stay &&
    keepsReserve(stay) &&
    !stay.tags.includes('terrain') &&
    noLevel?.code !== 'tankCapacity';
  return canStay && !(toFile && isWorthAChange(stay, toFile)) ? stay : toFile;
}

/** The best level to ask for in place of the present one. */
export const bestChange = ({ survey }: Trip, { options }: Ranking): Flight | undefined =>
  options.find((flight) => isFileable(flight) && flight.altitudeFt !== survey.departureFt);

/** The best change against staying, with the wind that would turn the answer. */
export function describeChange(trip: Trip, ranking: Ranking): string | undefined {
  const { survey, units } = trip;
  const present = levelName(survey, survey.departureFt);
  const stay = ranking.staying;
  if (!stay) return undefined;
  const barred = (why: Exclusion) => `${present}: ${describeExclusion(why, trip)}`;
  if (isExclusion(stay)) return barred(stay);
  if (!keepsReserve(stay)) return barred({ kind: 'fuel', shortLb: -stay.marginLb });
  const change = bestChange(trip, ranking);
  if (!change) return undefined;
  if (stay.tags.includes('terrain')) return `${present} is not assured clear of the terrain ahead.`;
  const difference = describeDifference(stay, change, units);
  const level = levelName(survey, change.altitudeFt);
  if (change.score < stay.score && !isWorthAChange(stay, change)) {
    return `${level} ${difference}: too little to ask for.`;
  }
  const even = findBreakEven(trip, ranking, change.altitudeFt, stay.altitudeFt);
  const wind = even && describeBreakEven(even, trip);
  return even?.pays ? `Against ${present} it ${difference}. ${wind}` : wind;
}
