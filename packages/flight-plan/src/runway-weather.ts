import {
  DAY_MS,
  formatGap,
  HOUR_MS,
  MINUTE_MS,
  planningWind,
  type SurfaceWind,
} from '@turboprop/aero';
import {
  fieldConditionsSchema,
  SAMPLE_WEATHER,
  type Briefing,
  type FieldConditions,
  type PlanSide,
  type Result,
  type RoutedPlan,
  type WeatherItem,
} from '@turboprop/domain';
import {
  clockZ,
  knownWind,
  metarConditions,
  readMetar,
  readTaf,
  remembered,
  tafWindsAt,
  type Metar,
  type Taf,
} from '@turboprop/weather';
import { briefingOf } from './briefing.ts';
import { endTime } from './ends.ts';

const METAR_WIND_MAX_AGE_MS = 90 * MINUTE_MS;
const METAR_WIND_AHEAD_MS = HOUR_MS;
export const METAR_AIR_SERVES_MS = 2 * HOUR_MS;

export type RunwayWeather =
  | {
      status: 'ready';
      conditions: FieldConditions;
      /** Where each figure came from, in words. */
      source: string;
      /** The source is sample weather, and says so. */
      sample?: boolean;
      /** The strongest crosswind forecast, which may come with another wind than `conditions`. */
      crosswindKt: number;
    }
  /** The reports give every figure, but not for this time. */
  | { status: 'confirm'; reason: string; prefill: FieldConditions }
  | { status: 'unavailable'; reason: string; prefill: Partial<FieldConditions> };

const reportKey = (raw: string, now: Date) => `${now.getTime()} ${raw}`;
const metarOf = remembered(readMetar, reportKey);
const tafOf = remembered(readTaf, reportKey);

/** An airport's newest report of one kind, as read, and when it arrived. */
function latest<T>(
  reports: Briefing['reports'] | undefined,
  icao: string,
  kind: WeatherItem['kind'],
  read: (raw: string, now: Date) => Result<T>,
): { report?: T; fetchedMs: number } {
  if (reports?.status !== 'fetched') return { fetchedMs: NaN };
  const item = reports.items
    .filter((each) => each.station === icao && each.kind === kind)
    .sort((a, b) => (b.observedAt ?? '').localeCompare(a.observedAt ?? ''))[0];
  const fetchedAt = item?.fetchedAt ?? reports.fetchedAt;
  const result = item && read(item.raw, new Date(item.observedAt ?? fetchedAt));
  return { report: result?.success ? result.data : undefined, fetchedMs: Date.parse(fetchedAt) };
}

/** How far a time lies from an observation. One without a time is too old for anything. */
const gapMs = (metar: Metar | undefined, ms: number): number =>
  metar?.observedAt ? Math.abs(ms - Date.parse(metar.observedAt)) : Infinity;

const nameOf = (metar: Metar): string => `METAR of ${clockZ(metar.observedAt!)}`;

/** An airport's latest reports, and every wind that they give for a time. */
export function reportsAt(plan: RoutedPlan, icao: string, at: Date) {
  const reports = briefingOf(plan)?.reports;
  const { report: metar, fetchedMs } = latest(reports, icao, 'METAR', metarOf);
  const { report: taf } = latest(reports, icao, 'TAF', tafOf);
  const metarServes =
    gapMs(metar, fetchedMs) <= METAR_WIND_MAX_AGE_MS &&
    Math.abs(at.getTime() - fetchedMs) <= METAR_WIND_AHEAD_MS;
  const observed = metar && metarServes && knownWind(metar);
  const both = { metar, taf, metarServes };
  if (observed) return { ...both, winds: [observed], windSource: nameOf(metar) };
  const windSource = `Worst TAF wind at ${clockZ(at.toISOString())}`;
  return { ...both, winds: taf ? tafWindsAt(taf, at) : [], windSource };
}

/** The least headwind lengthens the runway most; a tie goes to the stronger crosswind. */
const worstWind = (winds: SurfaceWind[], headingDeg: number): SurfaceWind | undefined =>
  winds
    .map((wind) => ({ wind, ...planningWind(headingDeg, wind) }))
    .sort((a, b) => a.headwindKt - b.headwindKt || b.crosswindKt - a.crosswindKt)[0]?.wind;

const forecastMaxC = (taf: Taf | undefined, atMs: number): number | undefined =>
  taf?.maxTemps
    .map(({ tempC, at }) => ({ tempC, gap: Math.abs(Date.parse(at) - atMs) }))
    .filter(({ gap }) => gap < DAY_MS)
    .sort((a, b) => a.gap - b.gap)[0]?.tempC;

/** Why the METAR's temperature and altimeter setting cannot be used as they stand. */
function airProblem(metar: Metar | undefined, atMs: number): string | undefined {
  if (!metar) return 'There is no METAR to give the temperature and altimeter setting.';
  const gap = gapMs(metar, atMs);
  if (gap === Infinity) return 'The METAR’s time could not be read.';
  if (gap > METAR_AIR_SERVES_MS) {
    return `The METAR was observed ${formatGap(gap)} from this time, so the temperature and altimeter setting may differ.`;
  }
  if (metar.tempC === null) return 'The METAR gives no temperature.';
  if (metar.altimeterInHg === null) return 'The METAR gives no altimeter setting.';
  return undefined;
}

function ready(
  conditions: FieldConditions,
  source: string,
  winds: SurfaceWind[],
  headingDeg: number,
): RunwayWeather {
  const crosswindKt = Math.max(...winds.map((wind) => planningWind(headingDeg, wind).crosswindKt));
  return { status: 'ready', conditions, source, crosswindKt };
}

/** One end's reports, and the wind of theirs that is worst for its runway. */
function reportedWind(plan: RoutedPlan, side: PlanSide, at: Date) {
  const { airport, runway } = plan[side]!;
  const reports = reportsAt(plan, airport.icao, at);
  const readyWith = (conditions: FieldConditions, source: string) => {
    const weather = ready(conditions, source, reports.winds, runway.headingDeg);
    return plan.fetched?.sample
      ? { ...weather, source: `${SAMPLE_WEATHER}: ${source}`, sample: true }
      : weather;
  };
  return { ...reports, wind: worstWind(reports.winds, runway.headingDeg), readyWith };
}

/**
 * What the reports alone give for one end's runway, or what they lack. Nothing is assumed. Reports
 * are aged from when they arrived, so a plan always gets the same answer.
 */
export function reportedWeather(
  plan: RoutedPlan,
  side: PlanSide,
  at: Date = endTime(plan, side),
): RunwayWeather {
  const { metar, taf, wind, windSource, readyWith } = reportedWind(plan, side, at);
  if (!metar && !taf) {
    const reason = `No report for ${plan[side]!.airport.icao}.`;
    return { status: 'unavailable', reason, prefill: {} };
  }

  const atMs = at.getTime();
  const observed = metar ? metarConditions(metar) : {};
  const { oatC, altimeterInHg } = observed;
  const problem = airProblem(metar, atMs);

  if (wind && !problem && oatC !== undefined && altimeterInHg !== undefined) {
    const observation = nameOf(metar!);
    const source =
      windSource === observation
        ? observation
        : `${windSource}; temperature and altimeter from the ${observation}`;
    return readyWith({ ...wind, oatC, altimeterInHg }, source);
  }

  const needsTemp = oatC === undefined || gapMs(metar, atMs) > METAR_AIR_SERVES_MS;
  const maxC = needsTemp ? forecastMaxC(taf, atMs) : undefined;
  const reason = [
    problem,
    maxC !== undefined && 'The temperature offered is the TAF’s maximum.',
    !wind && 'No report gives the wind for this time.',
  ]
    .filter(Boolean)
    .join(' ');
  const prefill = { ...(wind ?? observed), oatC: maxC ?? oatC, altimeterInHg };
  const whole = fieldConditionsSchema.safeParse(prefill).data;
  return whole
    ? { status: 'confirm', reason, prefill: whole }
    : { status: 'unavailable', reason, prefill };
}

/** The conditions to plan one end's runway with: the pilot's, and else those of the reports. */
export function runwayWeather(
  plan: RoutedPlan,
  side: PlanSide,
  at: Date = endTime(plan, side),
): RunwayWeather {
  const { runway, conditions } = plan[side]!;
  if (!conditions) return reportedWeather(plan, side, at);
  const { wind, windSource, readyWith } = reportedWind(plan, side, at);
  if (!conditions.windFromReports || !wind) {
    return ready(conditions, 'Entered by the pilot', [conditions], runway.headingDeg);
  }
  const { oatC, altimeterInHg } = conditions;
  const source = `${windSource}; temperature and altimeter from the pilot`;
  return readyWith({ ...wind, oatC, altimeterInHg }, source);
}
