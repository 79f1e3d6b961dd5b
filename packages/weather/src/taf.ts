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
import { forecastTime, issueTime, toIso } from './time.ts';

/** A forecast wind and the time in which it may blow. `null` is a wind that could not be read. */
export interface ForecastWind {
  from: string;
  to: string;
  wind: SurfaceWind | null;
}

export interface Taf {
  station: string;
  issuedAt: string | null;
  validFrom: string | null;
  validTo: string | null;
  /** Spans overlap where a change is gradual, temporary or only probable. */
  winds: ForecastWind[];
  maxTemps: { tempC: number; at: string }[];
  raw: string;
}

interface Span {
  from: number;
  to: number;
}

const HEADER =
  /^(?:[\d/-]{10} \d\d:\d\d )?(?:(?:TAF|AMD|COR|RTD) )*([A-Z][A-Z\d]{2,3}) (?:(?:AMD|COR) )?(?:(\d{6})Z? ?)?(?:(\d{4})\/(\d{4})\b)?/;
/** Bulletins sometimes run two forecasts together. */
export const NEXT_TAF = /(?<!TAF|:\d\d) (?=TAF (?:AMD |COR )?[A-Z\d]{4} \d{6}Z)/;
const BEFORE_CHANGE = / (?=FM ?\d|BECM|TEMPO|INTER |PROB\d)/;
const WIND_LIKE = /^(?!WS).*(KTS?|MPS|KMH|\dG\d\d)$/;
const NOT_A_TAF = 'This is not a TAF. One starts like "TAF KTEB 061120Z 0612/0712"';

function readSpan(from: string | undefined, to: string | undefined, nearMs: number): Span | null {
  const fromMs = from ? forecastTime(from, nearMs) : null;
  const toMs = to ? forecastTime(to, nearMs) : null;
  return fromMs !== null && toMs !== null && fromMs < toMs ? { from: fromMs, to: toMs } : null;
}

const windsOf = (part: string): (SurfaceWind | null)[] =>
  part
    .split(' ')
    .filter((group) => WIND_LIKE.test(group))
    .map((group) => knownWind(readWind([group])));

/** When a change begins, and when it is complete. A temporary one never is. */
function readChange(part: string, validity: Span): { span: Span; settledMs?: number } {
  const sudden = /^FM ?(\d{6})Z?\b/.exec(part);
  const fromMs = sudden && forecastTime(sudden[1]!, validity.from);
  if (fromMs) return { span: { from: fromMs, to: validity.to }, settledMs: fromMs };
  const period = / (\d{4})\/(\d{4})\b/.exec(part);
  const span = readSpan(period?.[1], period?.[2], validity.from);
  // A change whose time is garbled may come at any time.
  if (!span) return { span: validity };
  if (!part.startsWith('BECM')) return { span };
  return { span: { from: span.from, to: validity.to }, settledMs: span.to };
}

function readWinds(forecast: string, validity: Span): ForecastWind[] {
  const spans: (Span & { wind: SurfaceWind | null; prevailing: boolean })[] = [];
  forecast.split(BEFORE_CHANGE).forEach((part, index) => {
    const { span, settledMs } =
      index === 0 ? { span: validity, settledMs: validity.from } : readChange(part, validity);
    const [first, ...others] = windsOf(part);
    const needsWind = index === 0 || part.startsWith('FM');
    if (first === undefined && !needsWind) return;
    for (const earlier of spans) {
      if (earlier.prevailing) earlier.to = Math.min(earlier.to, settledMs ?? Infinity);
    }
    spans.push({ ...span, wind: first ?? null, prevailing: settledMs !== undefined });
    // A second wind in one part belongs to a change whose keyword was garbled.
    for (const wind of others) spans.push({ ...validity, wind, prevailing: false });
  });
  return spans
    .filter(({ from, to }) => from < to)
    .map(({ from, to, wind }) => ({ from: toIso(from), to: toIso(to), wind }));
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
  const forecast = report.slice(head.length).split(' RMK')[0]!;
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
    winds: inForce ? readWinds(forecast, validity) : [],
    maxTemps: inForce ? readMaxTemps(forecast, validity.from) : [],
    raw,
  });
}

/** Every wind that may blow at a time. Empty if the TAF does not cover it, or one is unreadable. */
export function tafWindsAt(taf: Taf, at: Date): SurfaceWind[] {
  const time = at.toISOString();
  const winds = taf.winds.filter(({ from, to }) => from <= time && time < to).map((w) => w.wind);
  return winds.every((wind) => wind !== null) ? winds : [];
}
