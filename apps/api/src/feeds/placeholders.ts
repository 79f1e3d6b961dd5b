import { HOUR_MS } from '@turboprop/aero';

/** What a briefing wants of a feed. */
export interface Wanted {
  stations: string[];
  /** When the flight passes each part of its route. */
  timesMs: number[];
}

interface Schedule {
  nowMs: number;
  cycleHours: number;
  stepHours: number;
  /** Whether an earlier cycle serves until the latest is published. */
  fallsBack: boolean;
}

/** One thing to fetch. Where its first address is not there, the next one serves. */
export interface Source {
  addresses: string[];
  /** A source with no station placeholder is a whole file, the same for every flight. */
  scope: 'whole' | 'stations' | 'station';
  /** Its address goes out of use as time passes. */
  dated: boolean;
}

const STATION_CODE = /^[A-Z\d-]+$/i;
const TIME_PLACEHOLDER = /\{(date|year|month|day|cycle|hour)(?::([1-3]))?\}/g;
/** A model run takes some hours to be published, and one can be missed. */
const FALL_BACK_MS = 24 * HOUR_MS;
const MOST_CYCLES = 6;
/** No flight is longer, and each forecast hour is a large file. */
const MOST_FORECASTS = 12;

function fillTimes(template: string, cycleMs: number, validMs: number): string {
  const [year, month, day, cycle] = new Date(cycleMs).toISOString().split(/\D/);
  const hour = String((validMs - cycleMs) / HOUR_MS);
  const parts = { date: `${year}${month}${day}`, year, month, day, cycle };
  return template.replace(TIME_PLACEHOLDER, (_, name: keyof typeof parts | 'hour', digits = 3) =>
    name === 'hour' ? hour.padStart(Number(digits), '0') : parts[name]!,
  );
}

/** For each forecast that the flight needs, its address in each cycle, the latest first. */
function overTime(template: string, timesMs: number[], schedule: Schedule): string[][] {
  const [cycleMs, stepMs] = [schedule.cycleHours * HOUR_MS, schedule.stepHours * HOUR_MS];
  const count = schedule.fallsBack ? Math.min(FALL_BACK_MS / cycleMs + 1, MOST_CYCLES) : 1;
  const validTimes = /\{hour\b/.test(template)
    ? new Set(timesMs.map((ms) => Math.round(ms / stepMs) * stepMs))
    : [schedule.nowMs];
  return [...validTimes].slice(0, MOST_FORECASTS).map((validMs) => {
    const latestMs = Math.floor(Math.min(schedule.nowMs, validMs) / cycleMs) * cycleMs;
    const cycles = Array.from({ length: count }, (_, back) => latestMs - back * cycleMs);
    return [...new Set(cycles.map((ms) => fillTimes(template, ms, validMs)))];
  });
}

/** The sources that one of an operator's addresses or paths stands for. */
export function fillPlaceholders(template: string, wanted: Wanted, schedule: Schedule): Source[] {
  const codes = wanted.stations.filter((code) => STATION_CODE.test(code));
  const scope = (/\{(stations?)\}/.exec(template)?.[1] ?? 'whole') as Source['scope'];
  const dated = template.search(TIME_PLACEHOLDER) >= 0;
  return (scope === 'station' ? codes : [codes.join(',')])
    .map((code) => template.replace(/\{stations?\}/g, code))
    .flatMap((address) => overTime(address, wanted.timesMs, schedule))
    .map((addresses) => ({ addresses, scope, dated }));
}
