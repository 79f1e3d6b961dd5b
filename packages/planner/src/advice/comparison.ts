import { formatNumber, formatQuantity } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { levelName } from '../airspace.ts';
import type { Exclusion } from '../exclusion.ts';
import { FILING_TAGS, isFileable, type FilingTag } from '../filing.ts';
import { scoreOf, type Flight } from '../flight.ts';
import type { Ranking } from '../ranking.ts';
import type { Wording } from '../trip.ts';

export const SCORE_PARTS = {
  wind: 'Wind',
  speed: 'True airspeed',
  flow: 'Fuel flow',
  climb: 'Climb and descent',
} as const;

export type ScorePart = keyof typeof SCORE_PARTS;

/** Why one level scores above another. Positive is worse than the base. The parts add up to the whole. */
interface Comparison {
  score: number;
  parts: Record<ScorePart, number>;
}

/**
 * A cruise costs its length × its hourly cost ÷ its ground speed. A change in a product is split
 * exactly by taking each factor's change times the other's mean. What is left is the cost of the
 * climb and descent beyond the cruise that they replace.
 */
export function compareLevels(base: Flight, other: Flight): Comparison {
  const mean = (valueOf: (flight: Flight) => number) => (valueOf(base) + valueOf(other)) / 2;
  const change = (valueOf: (flight: Flight) => number) => valueOf(other) - valueOf(base);
  const groundKt = (flight: Flight) => flight.tasKt - flight.headwindKt;
  const hourlyCost = (flight: Flight) => scoreOf({ fuelLb: flight.fuelFlowLbPerHr, timeMin: 60 });

  const bothCruise = base.cruise.timeMin > 0 && other.cruise.timeMin > 0;
  const cruiseNm = mean((flight) => flight.cruise.distanceNm);
  const perKnot = bothCruise
    ? (cruiseNm * mean(hourlyCost)) / (groundKt(base) * groundKt(other))
    : 0;
  const wind = perKnot * change((flight) => flight.headwindKt);
  const speed = -perKnot * change((flight) => flight.tasKt);
  const flow = bothCruise ? cruiseNm * change(hourlyCost) * mean((each) => 1 / groundKt(each)) : 0;
  const score = other.score - base.score;
  return { score, parts: { wind, speed, flow, climb: score - wind - speed - flow } };
}

/** A step climb, or a change of level in flight, must save this share of the score. */
const WORTH_A_CHANGE = 0.01;

export const isWorthAChange = (from: Flight, to: Pick<Flight, 'score'>): boolean =>
  to.score <= from.score * (1 - WORTH_A_CHANGE);

/** Levels of one direction are this far apart. */
const NEXT_LEVEL_FT = 2000;

/** The levels that can be filed next under and over the level to file. */
export const neighboursOf = ({ options, toFile }: Ranking): Flight[] =>
  options
    .filter(
      (flight) =>
        toFile &&
        Math.abs(flight.altitudeFt - toFile.altitudeFt) === NEXT_LEVEL_FT &&
        isFileable(flight),
    )
    .sort((a, b) => a.altitudeFt - b.altitudeFt);

/** How `other` differs from `base`: "takes 3 min longer and burns 40 lb less". */
export function describeDifference(base: Flight, other: Flight, units: UnitPrefs): string {
  const minutes = Math.abs(other.timeMin - base.timeMin);
  const time = `${formatNumber(minutes, { digits: minutes < 0.95 ? 1 : 0 })} min`;
  const fuel = formatQuantity(Math.abs(other.fuelLb - base.fuelLb), 'weight', units);
  const timeChange = other.timeMin > base.timeMin ? `takes ${time} longer` : `saves ${time}`;
  const fuelChange = `burns ${fuel} ${other.fuelLb > base.fuelLb ? 'more' : 'less'}`;
  if (minutes < 0.05)
    return `takes as long and ${fuel.startsWith('0 ') ? 'burns the same' : fuelChange}`;
  if (fuel.startsWith('0 ')) return `${timeChange} and burns the same`;
  const agree = other.timeMin > base.timeMin === other.fuelLb > base.fuelLb;
  return `${timeChange} ${agree ? 'and' : 'but'} ${fuelChange}`;
}

/** Scores closer than this are as good as a tie. */
const TIE = 1;

/** The part that costs `other` most against the best: "the wind is 12 kt worse". */
function mainLoss(best: Flight, other: Flight, units: UnitPrefs): string {
  const { parts } = compareLevels(best, other);
  const [main] = (Object.keys(parts) as ScorePart[]).sort((a, b) => parts[b] - parts[a]);
  const knots = (value: number) => `${formatNumber(value, { digits: value < 1 ? 1 : 0 })} kt`;
  const flow = other.fuelFlowLbPerHr - best.fuelFlowLbPerHr;
  return {
    wind: `the wind is ${knots(other.headwindKt - best.headwindKt)} worse`,
    speed: `true airspeed is ${knots(best.tasKt - other.tasKt)} lower`,
    flow: `fuel flow is ${formatQuantity(flow, 'fuelFlow', units)} higher`,
    climb:
      other.altitudeFt > best.altitudeFt
        ? 'the longer climb does not pay back'
        : 'less of the trip is spent in the descent',
  }[main!];
}

/** What `other` costs against a better level, and why. */
export function describeComparison(
  best: Flight,
  other: Flight,
  { survey, units }: Wording,
): string {
  const difference = `${levelName(survey, other.altitudeFt)} ${describeDifference(best, other, units)}`;
  return other.score - best.score < TIE
    ? `${difference}: as good as a tie.`
    : `${difference}. It loses mainly because ${mainLoss(best, other, units)}.`;
}

/** Why there is nothing to compare with on one side of the level to file. */
const LIMITS: Record<Exclusion['kind'] | 'rvsm' | 'unassured', (way: string) => string> = {
  fuel: (way) => `Any ${way} would eat into the reserve.`,
  tooHigh: (way) => `The trip is too short to go ${way}.`,
  ceiling: (way) => `The ceiling allows nothing ${way}.`,
  terrain: (way) => `The terrain allows nothing ${way}.`,
  unassured: (way) => `No ${way} level is assured clear of the terrain.`,
  rvsm: (way) => `Any ${way} needs RVSM approval.`,
  wind: (way) => `Any ${way}, the wind is too strong.`,
  uncharted: (way) => `Any ${way} is outside charted data.`,
};

const SIDES = [
  { sign: -1, place: 'Down', way: 'lower', end: 'terrain' },
  { sign: 1, place: 'Up', way: 'higher', end: 'ceiling' },
] as const;

/** Why the level to file wins, in brief: what holds it up from below, and down from above. */
export function describeLead(ranking: Ranking, { survey, units }: Wording): string {
  const best = ranking.toFile!;
  return SIDES.map(({ sign, place, way, end }) => {
    const isNext = (level: { altitudeFt: number }) =>
      level.altitudeFt === best.altitudeFt + sign * NEXT_LEVEL_FT;
    const rival = ranking.options.find(isNext);
    if (!rival) return LIMITS[ranking.excluded.find(isNext)?.kind ?? end](way);
    if (!isFileable(rival)) return LIMITS[sign > 0 ? 'rvsm' : 'unassured'](way);
    const level = levelName(survey, rival.altitudeFt);
    return rival.score - best.score < TIE
      ? `${level} does as well.`
      : `${place} at ${level} ${mainLoss(best, rival, units)}.`;
  }).join(' ');
}

const BARS: Record<FilingTag, string> = {
  direction: 'is for the other direction',
  rvsm: 'needs RVSM approval',
  terrain: 'is not assured clear of the terrain',
};

/** What the lowest score would save, and why it is not filed. Nothing when it is the level to file. */
export function describeBadge({ options: [best], toFile }: Ranking, { survey, units }: Wording) {
  if (!toFile || !best || best === toFile) return undefined;
  const bars = FILING_TAGS.filter((tag) => best.tags.includes(tag)).map((tag) => BARS[tag]);
  return `${levelName(survey, best.altitudeFt)} ${describeDifference(toFile, best, units)}; it ${bars.join(' and ')}.`;
}
