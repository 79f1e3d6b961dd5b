import { median } from './median.ts';
import { formatCount, formatDuration, formatNumber, formatQuantity } from '@turboprop/aero';
import {
  enRouteCorrectionsKey,
  type AircraftConfig,
  type FlightLog,
  type FlightPrediction,
  type UnitPrefs,
} from '@turboprop/domain';
import type { Factors } from './trip.ts';

/** Beyond a quarter either way it was another flight, or a slip of the finger. */
const PLAUSIBLE = Math.log(1.25);
/** A flight this close to the median is never an outlier, however alike the others are. */
const ORDINARY = Math.log(1.06);
/** Three standard deviations, in median absolute deviations. */
const OUTLIER_SPREADS = 3 * 1.4826;
/** Two flights cannot outvote each other. */
const FLIGHTS_FOR_OUTLIERS = 3;
/** The number of flights that earns half the trust. */
const HALF_TRUST_FLIGHTS = 2;
/** Factors apply by themselves from this many flights that count. */
const FLIGHTS_TO_APPLY = 3;
/** A figure this far from the plan is more often a slip than a flight. */
const SURPRISING = 0.15;

export interface Learned {
  factors: Factors;
  /** Whether plans use them. */
  applies: boolean;
  /** The share of the flights' mean that the factors take, 0 to 1: a fifth after one flight. */
  trust: number;
  used: FlightLog[];
  outliers: FlightLog[];
  /** Logged against another variant, table set or correction, so they say nothing about these tables. */
  otherTables: FlightLog[];
}

/** How one flight compared with its tables. */
export function factorsOf(log: FlightLog): Factors {
  const speed = log.plannedTimeMin / log.actualTimeMin;
  return { speed, flow: (log.actualFuelLb / log.plannedFuelLb) * speed };
}

const logOf = (log: FlightLog, factor: keyof Factors): number => Math.log(factorsOf(log)[factor]);

function typical(logs: readonly FlightLog[], factor: keyof Factors): (log: FlightLog) => boolean {
  if (logs.length < FLIGHTS_FOR_OUTLIERS) return () => true;
  const values = logs.map((log) => logOf(log, factor));
  const middle = median(values);
  const spread = median(values.map((value) => Math.abs(value - middle)));
  const limit = Math.max(ORDINARY, OUTLIER_SPREADS * spread);
  return (log) => Math.abs(logOf(log, factor) - middle) <= limit;
}

/** Fits one aircraft's factors: the mean of its typical flights, drawn toward 1 while they are few. */
export function learnFactors(
  aircraft: Pick<
    AircraftConfig,
    'id' | 'variant' | 'tableSetId' | 'corrections' | 'useLearnedFactors' | 'learnedFactorsOff'
  >,
  logs: readonly FlightLog[],
): Learned {
  const own = logs.filter((log) => log.configId === aircraft.id);
  const corrections = enRouteCorrectionsKey(aircraft.corrections);
  const sameTables = (log: FlightLog) =>
    log.variant === aircraft.variant &&
    log.tableSetId === aircraft.tableSetId &&
    log.corrections === corrections;
  const comparable = own.filter(sameTables);
  const plausible = comparable.filter(
    (log) => Math.max(Math.abs(logOf(log, 'speed')), Math.abs(logOf(log, 'flow'))) <= PLAUSIBLE,
  );
  const used = plausible.filter(typical(plausible, 'speed')).filter(typical(plausible, 'flow'));
  const trust = used.length ** 2 / (used.length ** 2 + HALF_TRUST_FLIGHTS ** 2);
  const fit = (factor: keyof Factors) =>
    Math.exp(used.reduce((sum, log) => sum + (trust * logOf(log, factor)) / used.length, 0));
  const kept = new Set(used);
  return {
    factors: { speed: fit('speed'), flow: fit('flow') },
    applies:
      !aircraft.learnedFactorsOff &&
      used.length >= (aircraft.useLearnedFactors ? 1 : FLIGHTS_TO_APPLY),
    trust,
    used,
    outliers: comparable.filter((log) => !kept.has(log)),
    otherTables: own.filter((log) => !sameTables(log)),
  };
}

/** The aircraft with its one switch set. An older app, which has another, is switched off too. */
export const switchLearning = (aircraft: AircraftConfig, on: boolean): AircraftConfig => ({
  ...aircraft,
  useLearnedFactors: on && aircraft.useLearnedFactors,
  learnedFactorsOff: !on || undefined,
});

/** What to ask about before a flight is logged: each figure that is far from the plan. */
export function doubtsAbout(
  flight: FlightPrediction & Pick<FlightLog, 'actualTimeMin' | 'actualFuelLb'>,
  units: UnitPrefs,
): string[] {
  const fuel = (lb: number) => formatQuantity(lb, 'weight', units);
  const figures = [
    [flight.actualTimeMin, flight.plannedTimeMin, formatDuration],
    [flight.actualFuelLb, flight.plannedFuelLb, fuel],
  ] as const;
  return figures.flatMap(([actual, planned, show]) => {
    const off = actual / planned - 1;
    if (Math.abs(off) <= SURPRISING) return [];
    const share = `${formatNumber(Math.abs(off) * 100)} % ${off > 0 ? 'more' : 'less'}`;
    return `${show(actual)} is ${share} than the planned ${show(planned)}.`;
  });
}

/** "+3.8" for 1.038. */
export const percentOff = (factor: number): string =>
  formatNumber((factor - 1) * 100, { digits: 1, signed: true });

export const describeFactors = ({ speed, flow }: Factors): string =>
  `speed ${percentOff(speed)} %, fuel flow ${percentOff(flow)} %`;

/** Whether the factors apply, and if not, why. */
export function describeLearning(
  { learnedFactorsOff }: AircraftConfig,
  { applies, factors, used }: Learned,
): string {
  const flights = formatCount(used.length, 'flight', 'flights');
  if (applies) return `In use, from ${flights}: ${describeFactors(factors)}`;
  if (learnedFactorsOff) return 'Switched off for this aircraft';
  return `They apply after ${formatCount(FLIGHTS_TO_APPLY - used.length, 'more logged flight', 'more logged flights')}`;
}
