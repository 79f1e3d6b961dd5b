import {
  DAY_MS,
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
  planningWind,
  type SurfaceWind,
} from '@turboprop/aero';
import {
  SAMPLE_WEATHER,
  type FieldConditions,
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
  runwayTime,
  tafWindsAt,
  type Metar,
  type PlanSide,
  type Taf,
} from '@turboprop/weather';

const METAR_WIND_MAX_AGE_MS = 90 * MINUTE_MS;
const METAR_WIND_AHEAD_MS = HOUR_MS;
const METAR_AIR_SERVES_MS = 2 * HOUR_MS;

export type RunwayWeather =
  | {
      status: 'ready';
      conditions: FieldConditions;
      /** Where each figure came from, in words. */
      source: string;
      /** The strongest crosswind forecast, which may come with another wind than `conditions`. */
      crosswindKt: number;
    }
  | { status: 'confirm'; reason: string; prefill: Partial<FieldConditions> }
  | { status: 'unavailable'; reason: string };

function latest<T>(
  items: WeatherItem[],
  kind: WeatherItem['kind'],
  read: (raw: string, now: Date) => Result<T>,
  fetchedAt: string,
): T | undefined {
  const item = items
    .filter((each) => each.kind === kind)
    .sort((a, b) => (b.observedAt ?? '').localeCompare(a.observedAt ?? ''))[0];
  const result = item && read(item.raw, new Date(item.observedAt ?? fetchedAt));
  return result?.success ? result.data : undefined;
}

/** How far a time lies from an observation. One without a time is too old for anything. */
const gapMs = (metar: Metar | undefined, ms: number): number =>
  metar?.observedAt ? Math.abs(ms - Date.parse(metar.observedAt)) : Infinity;

const nameOf = (metar: Metar): string => `METAR of ${clockZ(metar.observedAt!)}`;

/** An airport's latest reports, and every wind that they give for a time. */
function reportsAt({ briefing }: RoutedPlan, icao: string, at: Date) {
  if (briefing?.reports.status !== 'fetched') return { winds: [] };
  const { fetchedAt } = briefing.reports;
  const items = briefing.reports.items.filter(({ station }) => station === icao);
  const metar = latest(items, 'METAR', readMetar, fetchedAt);
  const taf = latest(items, 'TAF', readTaf, fetchedAt);
  const fetchedMs = Date.parse(fetchedAt);
  const observed =
    metar &&
    gapMs(metar, fetchedMs) <= METAR_WIND_MAX_AGE_MS &&
    Math.abs(at.getTime() - fetchedMs) <= METAR_WIND_AHEAD_MS &&
    knownWind(metar);
  if (observed) return { metar, taf, winds: [observed], windSource: nameOf(metar) };
  const windSource = `Worst TAF wind at ${clockZ(at.toISOString())}`;
  return { metar, taf, winds: taf ? tafWindsAt(taf, at) : [], windSource };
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
    return `The METAR was observed ${formatDuration(gap / MINUTE_MS)} from this time, so the temperature and altimeter setting may differ.`;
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

/**
 * The conditions to plan one end's runway with, or what the pilot must supply first. Nothing is
 * assumed. Reports are aged from when they were fetched, so a plan always gets the same answer.
 */
export function runwayWeather(
  plan: RoutedPlan,
  side: PlanSide,
  at: Date = runwayTime(plan, side),
): RunwayWeather {
  const { airport, runway, conditions } = plan[side];
  const { metar, taf, winds, windSource } = reportsAt(plan, airport.icao, at);
  const wind = worstWind(winds, runway.headingDeg);
  const reported = (all: FieldConditions, source: string) => {
    const label = plan.briefing?.sample ? `${SAMPLE_WEATHER}: ${source}` : source;
    return ready(all, label, winds, runway.headingDeg);
  };
  if (conditions?.windFromReports && wind) {
    const { oatC, altimeterInHg } = conditions;
    const source = `${windSource}; temperature and altimeter from the pilot`;
    return reported({ ...wind, oatC, altimeterInHg }, source);
  }
  if (conditions) return ready(conditions, 'Entered by the pilot', [conditions], runway.headingDeg);
  if (!metar && !taf) return { status: 'unavailable', reason: `No report for ${airport.icao}.` };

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
    return reported({ ...wind, oatC, altimeterInHg }, source);
  }

  const needsTemp = oatC === undefined || gapMs(metar, atMs) > METAR_AIR_SERVES_MS;
  const maxC = needsTemp ? forecastMaxC(taf, atMs) : undefined;
  const reason = [
    problem,
    maxC !== undefined && 'The temperature offered is the TAF’s maximum.',
    !wind && 'No report gives the wind for this time.',
  ];
  return {
    status: 'confirm',
    reason: reason.filter(Boolean).join(' '),
    prefill: { ...(wind ?? observed), oatC: maxC ?? oatC, altimeterInHg },
  };
}
