import { formatLevel, formatNumber, formatQuantity } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import type { Exclusion } from '../exclusion.ts';
import { scoreOf, type Flight } from '../flight.ts';
import { describeAssignable } from '../level-tags.ts';
import type { Ranking } from '../ranking.ts';
import type { Trip } from '../trip.ts';
import { LEVEL_STEP_FT } from '../wind-column.ts';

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

/** The ranked levels 2,000 ft under and over the best, as ATC would offer; failing that, 1,000 ft. */
export function neighboursOf({ options }: Ranking): Flight[] {
  const [best] = options;
  if (!best) return [];
  const at = (steps: number) =>
    options.find((flight) => flight.altitudeFt === best.altitudeFt + steps * LEVEL_STEP_FT);
  return [at(-2) ?? at(-1), at(2) ?? at(1)].filter((flight) => flight !== undefined);
}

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

/** What `other` costs against the best level, and why. */
export function describeComparison(best: Flight, other: Flight, units: UnitPrefs): string {
  const difference = `${formatLevel(other.altitudeFt)} ${describeDifference(best, other, units)}`;
  return other.score - best.score < TIE
    ? `${difference}: as good as a tie.`
    : `${difference}. It loses mainly because ${mainLoss(best, other, units)}.`;
}

/** Why there is nothing to compare with on one side of the best level. */
const LIMITS: Record<Exclusion['kind'], (way: string) => string> = {
  fuel: (way) => `Any ${way} would eat into the reserve.`,
  tooHigh: (way) => `The trip is too short to go ${way}.`,
  ceiling: (way) => `The ceiling allows nothing ${way}.`,
  terrain: (way) => `The terrain allows nothing ${way}.`,
  wind: (way) => `Any ${way}, the wind is too strong.`,
  uncharted: (way) => `Any ${way} is outside charted data.`,
};

const SIDES = [
  { sign: -1, place: 'Down', way: 'lower', end: 'terrain' },
  { sign: 1, place: 'Up', way: 'higher', end: 'ceiling' },
] as const;

/** Why the best level is best, in brief: what holds it up from below, and down from above. */
export function describeLead(ranking: Ranking, units: UnitPrefs): string {
  const best = ranking.options[0]!;
  const neighbours = neighboursOf(ranking);
  return SIDES.map(({ sign, place, way, end }) => {
    const rival = neighbours.find((flight) => (flight.altitudeFt - best.altitudeFt) * sign > 0);
    if (!rival) {
      const nextFt = best.altitudeFt + sign * LEVEL_STEP_FT;
      return LIMITS[ranking.excluded.find((level) => level.altitudeFt === nextFt)?.kind ?? end](
        way,
      );
    }
    const level = formatLevel(rival.altitudeFt);
    return rival.score - best.score < TIE
      ? `${level} does as well.`
      : `${place} at ${level} ${mainLoss(best, rival, units)}.`;
  }).join(' ');
}

/** Why the best level cannot be filed, and what the best that can be costs against it. */
export function describeFiling(trip: Trip, best: Flight, fileable: Flight | undefined): string {
  const rule = `You can file ${describeAssignable(trip)}`;
  return fileable
    ? `${rule}. The best is ${formatLevel(fileable.altitudeFt)}, which ${describeDifference(best, fileable, trip.units)}.`
    : `${rule}, but none of them works for this trip.`;
}
