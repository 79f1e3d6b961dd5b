import { formatLevel, formatNumber, formatQuantity } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { LB_PER_MINUTE, scoreOf, type Flight } from '../flight.ts';
import type { Ranking } from '../ranking.ts';
import { LEVEL_STEP_FT } from '../wind-column.ts';

export const SCORE_PARTS = {
  wind: 'Wind',
  speed: 'True airspeed',
  flow: 'Fuel flow',
  climb: 'Climb and descent',
} as const;

export type ScorePart = keyof typeof SCORE_PARTS;

/** Why one level scores above another. Positive is worse than the base. The parts add up to the whole. */
export interface Comparison {
  altitudeFt: number;
  score: number;
  timeMin: number;
  fuelLb: number;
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
  return {
    altitudeFt: other.altitudeFt,
    score,
    timeMin: other.timeMin - base.timeMin,
    fuelLb: other.fuelLb - base.fuelLb,
    parts: { wind, speed, flow, climb: score - wind - speed - flow },
  };
}

/** The ranked levels 2,000 ft under and over the best, as ATC would offer; failing that, 1,000 ft. */
export function neighboursOf({ options }: Ranking): Flight[] {
  const [best] = options;
  if (!best) return [];
  const at = (steps: number) =>
    options.find((flight) => flight.altitudeFt === best.altitudeFt + steps * LEVEL_STEP_FT);
  return [at(-2) ?? at(-1), at(2) ?? at(1)].filter((flight) => flight !== undefined);
}

/** "takes 3 min longer and burns 40 lb less". */
export function describeDifference(
  { timeMin, fuelLb }: { timeMin: number; fuelLb: number },
  units: UnitPrefs,
): string {
  const minutes = Math.abs(timeMin);
  const time = `${formatNumber(minutes, { digits: minutes < 9.95 ? 1 : 0 })} min`;
  const fuel = formatQuantity(Math.abs(fuelLb), 'weight', units);
  const timeWords =
    minutes < 0.05 ? 'takes as long' : timeMin > 0 ? `takes ${time} longer` : `saves ${time}`;
  const fuelWords = fuel.startsWith('0 ')
    ? 'burns the same'
    : `burns ${fuel} ${fuelLb > 0 ? 'more' : 'less'}`;
  return `${timeWords} and ${fuelWords}`;
}

/** One sentence on why `other` loses to the best level. */
export function describeComparison(best: Flight, other: Flight, units: UnitPrefs): string {
  const comparison = compareLevels(best, other);
  const level = formatLevel(other.altitudeFt);
  const difference = `${level} ${describeDifference(comparison, units)}`;
  if (comparison.score < LB_PER_MINUTE / 10) return `${difference}: as good as a tie.`;
  const knots = (value: number) => `${formatNumber(value, { digits: value < 1 ? 1 : 0 })} kt`;
  const causes: Record<ScorePart, () => string> = {
    wind: () => `its wind is ${knots(other.headwindKt - best.headwindKt)} worse`,
    speed: () => `its true airspeed is ${knots(best.tasKt - other.tasKt)} lower`,
    flow: () =>
      `its fuel flow is ${formatQuantity(other.fuelFlowLbPerHr - best.fuelFlowLbPerHr, 'fuelFlow', units)} higher`,
    climb: () =>
      other.altitudeFt > best.altitudeFt
        ? 'the longer climb does not pay back'
        : 'its climb and descent gain less',
  };
  const { parts } = comparison;
  const [main] = (Object.keys(parts) as ScorePart[]).sort((a, b) => parts[b] - parts[a]);
  return `${difference}. It loses mainly because ${causes[main!]()}.`;
}
