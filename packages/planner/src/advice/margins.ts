import { formatQuantity } from '@turboprop/aero';
import type { CruiseChoice, UnitPrefs } from '@turboprop/domain';
import { levelName } from '../airspace.ts';
import { isExclusion } from '../exclusion.ts';
import { isFileable } from '../filing.ts';
import { fly, type Flight } from '../flight.ts';
import { keepsReserve, type Ranking } from '../ranking.ts';
import type { Trip, Wording } from '../trip.ts';

/** The search stops here: a margin this wide needs no figure. */
const WIDEST_MARGIN_KT = 100;

/** The most extra headwind, in whole knots over the whole trip, at which a choice keeps the reserve. */
export function spareHeadwindKt(trip: Trip, ranking: Ranking, choice: CruiseChoice): number {
  const holdsAt = (headwindKt: number) => {
    const flight = fly(
      { ...trip, forecastError: { headwindAt: () => headwindKt } },
      ranking,
      choice,
    );
    return !isExclusion(flight) && keepsReserve(flight);
  };
  if (holdsAt(WIDEST_MARGIN_KT)) return WIDEST_MARGIN_KT;
  let holds = 0;
  let fails = WIDEST_MARGIN_KT;
  while (fails - holds > 1) {
    const middle = (holds + fails) >> 1;
    if (holdsAt(middle)) holds = middle;
    else fails = middle;
  }
  return holds;
}

/** What is left if ATC holds the flight low. */
interface HeldLow {
  /** The lowest level that can be filed and keeps the reserve. */
  flight: Flight;
  spareHeadwindKt: number;
  /** Whether the reserve, and not the terrain or the charts, rules out the levels under it. */
  limitedByFuel: boolean;
}

const highestFirst = ({ options }: Ranking): Flight[] =>
  options.filter(isFileable).sort((a, b) => b.altitudeFt - a.altitudeFt);

/**
 * What ATC is likely to give in place of the level to file, highest first: the next one up, the
 * next two down, and the lowest that can be filed.
 */
export function fallbacksOf(ranking: Ranking): Flight[] {
  const levels = highestFirst(ranking);
  const place = levels.indexOf(ranking.toFile!);
  const lower = levels.slice(place + 1);
  return [
    ...new Set([...levels.slice(0, place).slice(-1), ...lower.slice(0, 2), ...lower.slice(-1)]),
  ];
}

/** The ranking must have a level to file. */
export function findHeldLow(trip: Trip, ranking: Ranking): HeldLow {
  const flight = highestFirst(ranking).pop()!;
  return {
    flight,
    spareHeadwindKt: spareHeadwindKt(trip, ranking, flight),
    limitedByFuel: ranking.short.some(
      (level) => isFileable(level) && level.altitudeFt < flight.altitudeFt,
    ),
  };
}

/** "180 lb to spare beyond the reserve, which more than 22 kt of extra headwind would use up". */
export function describeMargin(flight: Flight, spareKt: number, units: UnitPrefs): string {
  const spare = formatQuantity(flight.marginLb, 'weight', units, { round: 'down' });
  const wind =
    spareKt >= WIDEST_MARGIN_KT
      ? `enough for ${WIDEST_MARGIN_KT} kt of extra headwind`
      : `which ${spareKt ? `more than ${spareKt} kt of` : 'any'} extra headwind would use up`;
  return `${spare} to spare beyond the reserve, ${wind}`;
}

export function describeHeldLow(held: HeldLow, { survey, units }: Wording): string {
  const level = levelName(survey, held.flight.altitudeFt);
  const opening = held.limitedByFuel
    ? `${level} is the lowest level you can file that keeps the reserve.`
    : `Even ${level} keeps the reserve.`;
  return `${opening} It has ${describeMargin(held.flight, held.spareHeadwindKt, units)}.`;
}
