import { DAY_MS, type SurfaceWind } from '@turboprop/aero';
import { invalid, ok, type Result } from '@turboprop/domain';
import {
  knownWind,
  MAX_REPORT_CHARS,
  plausible,
  readWind,
  signedTemp,
  tidyReport,
  withoutHeading,
} from './groups.ts';
import { readSky, type Sky } from './sky.ts';
import { groupsOf } from './split-groups.ts';
import { periodsAt, periodsOf, readSpan, tafLines, type Period, type Span } from './taf-periods.ts';
import { forecastTime, issueTime, toIso } from './time.ts';

interface Periods {
  /** `null` is a wind that could not be read. */
  winds: Period<{ wind: SurfaceWind | null }>[];
  weather: Period<{ value: Sky['weather'] }>[];
  visibilitiesM: Period<{ value: Sky['visibilityM'] }>[];
  ceilingsFt: Period<{ value: Sky['ceilingFt'] }>[];
}

const NO_PERIODS: Periods = { winds: [], weather: [], visibilitiesM: [], ceilingsFt: [] };

export interface Taf extends Periods {
  station: string;
  issuedAt: string | null;
  validFrom: string | null;
  validTo: string | null;
  maxTemps: { tempC: number; at: string }[];
  raw: string;
}

const HEADER =
  /^(?:[\d/-]{10} \d\d:\d\d )?(?:(?:TAF|AMD|COR|RTD) )*([A-Z][A-Z\d]{2,3}) (?:(?:AMD|COR) )?(?:(\d{6})Z? ?)?(?:(\d{4})\/(\d{4})\b)?/;
/** Bulletins sometimes run two forecasts together. */
export const NEXT_TAF = /(?<!TAF|:\d\d) (?=TAF (?:AMD |COR )?[A-Z\d]{4} \d{6}Z)/;
const WIND_LIKE = /^(?!WS).*(KTS?|MPS|KMH|\dG\d\d)$/;
const NOT_A_TAF = 'This is not a TAF. One starts like "TAF KTEB 061120Z 0612/0712"';

const windsOf = (line: string) =>
  line
    .split(' ')
    .filter((group) => WIND_LIKE.test(group))
    .map((group) => ({ wind: knownWind(readWind([group])) }));

function readPeriods(forecast: string, validity: Span): Periods {
  const lines = tafLines(forecast);
  const skies = lines.map((line) => readSky(line.split(' ')));
  const follow = <Name extends keyof Sky>(
    name: Name,
    unsaid: Sky[Name],
    isSaid: (value: Sky[Name], line: string) => boolean,
  ) =>
    periodsOf(
      lines,
      validity,
      (line, index) => (isSaid(skies[index]![name], line) ? [{ value: skies[index]![name] }] : []),
      { value: unsaid },
    );
  return {
    winds: periodsOf(lines, validity, windsOf, { wind: null }),
    weather: follow(
      'weather',
      [],
      (groups, line) => groups.length > 0 || /\b(?:NSW|CAVOK)\b/.test(line),
    ),
    visibilitiesM: follow('visibilityM', null, (metres) => metres !== null),
    ceilingsFt: follow(
      'ceilingFt',
      null,
      (ft, line) => ft !== null || /\b(?:BKN|OVC|VV)/.test(line),
    ),
  };
}

const readMaxTemps = (forecast: string, nearMs: number): Taf['maxTemps'] =>
  [...forecast.matchAll(/ TX(M?\d\d)\/(\d{4})Z?\b/g)].flatMap(([, digits, time]) => {
    const tempC = plausible('tempC', signedTemp(digits!));
    const atMs = forecastTime(time!, nearMs);
    return tempC === null || atMs === null ? [] : [{ tempC, at: toIso(atMs) }];
  });

/** Reads one TAF. `now` supplies the month and year, which the report lacks. */
export function readTaf(text: string, now: Date): Result<Taf> {
  if (text.length > MAX_REPORT_CHARS) return invalid('This is too long to be one TAF');
  const raw = tidyReport(text).split(NEXT_TAF)[0]!;
  const report = withoutHeading(raw);
  const header = HEADER.exec(report);
  if (!header) return invalid(NOT_A_TAF);
  const [head, station, issued, from, to] = header;
  if (!from && !(issued && /\bTAF\b|\bNIL\b/.test(raw))) return invalid(NOT_A_TAF);
  const forecast = ` ${groupsOf(report.slice(head.length).split(' RMK')[0]!).join(' ')}`;
  if (/ \d{6}Z \d{4}\/\d{4} /.test(forecast)) {
    return invalid('This holds several forecasts. Give one TAF');
  }
  const issuedMs = issued ? issueTime(issued, now.getTime()) : null;
  const nearMs = issuedMs ?? (from ? issueTime(from, now.getTime() + DAY_MS) : null);
  const validity = nearMs === null ? null : readSpan(from, to, nearMs);
  const inForce = validity && !/\b(CNL|NIL)\b/.test(forecast.slice(0, 5));
  return ok({
    station: station!,
    issuedAt: issuedMs === null ? null : toIso(issuedMs),
    validFrom: validity && toIso(validity.from),
    validTo: validity && toIso(validity.to),
    ...(inForce ? readPeriods(forecast, validity) : NO_PERIODS),
    maxTemps: inForce ? readMaxTemps(forecast, validity.from) : [],
    raw,
  });
}

/** Every wind that may blow at a time. Empty if the TAF does not cover it, or one is unreadable. */
export function tafWindsAt(taf: Taf, at: Date): SurfaceWind[] {
  const winds = periodsAt(taf.winds, at).map(({ wind }) => wind);
  return winds.every((wind) => wind !== null) ? winds : [];
}

/** The worst of all that is forecast at a time, or from it `until` another. */
export function tafSkyAt(taf: Taf, at: Date, until = at): Sky | undefined {
  const values = <T>(periods: Period<{ value: T }>[]) =>
    periodsAt(periods, at, until).map(({ value }) => value);
  const [weather, metres, ceilings] = [
    values(taf.weather),
    values(taf.visibilitiesM),
    values(taf.ceilingsFt),
  ];
  if (weather.length === 0) return undefined;
  const heights = ceilings.filter((ft) => typeof ft === 'number');
  return {
    weather: weather.flat(),
    visibilityM: metres.every((each) => each !== null) ? Math.min(...metres) : null,
    ceilingFt: ceilings.includes(null) ? null : heights.length > 0 ? Math.min(...heights) : 'none',
  };
}
