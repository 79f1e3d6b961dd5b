import { forecastTime, toIso } from './time.ts';

export interface Span {
  from: number;
  to: number;
}

/** A time in which something is forecast. Periods overlap where a change is gradual or uncertain. */
export type Period<T> = { from: string; to: string } & T;

const BEFORE_CHANGE = /(?<!PROB\d\d) (?=FM ?\d|BECM|TEMPO|INTER |PROB\d)/;

/** A TAF with one change to a line. */
export const tafLines = (raw: string): string[] =>
  raw.split(/ (?=RMK )/).flatMap((part) => part.split(BEFORE_CHANGE));

export function readSpan(
  from: string | undefined,
  to: string | undefined,
  nearMs: number,
): Span | null {
  const fromMs = from ? forecastTime(from, nearMs) : null;
  const toMs = to ? forecastTime(to, nearMs) : null;
  return fromMs !== null && toMs !== null && fromMs < toMs ? { from: fromMs, to: toMs } : null;
}

/** When a change begins, and when it is complete. A temporary one never is. */
function readChange(line: string, validity: Span): { span: Span; settledMs?: number } {
  const sudden = /^FM ?(\d{6})Z?\b/.exec(line);
  const fromMs = sudden && forecastTime(sudden[1]!, validity.from);
  if (fromMs) return { span: { from: fromMs, to: validity.to }, settledMs: fromMs };
  const period = / (\d{4})\/(\d{4})\b/.exec(line);
  const span = readSpan(period?.[1], period?.[2], validity.from);
  // A change whose time is garbled may come at any time.
  if (!span) return { span: validity };
  if (!line.startsWith('BECM')) return { span };
  return { span: { from: span.from, to: validity.to }, settledMs: span.to };
}

/**
 * Follows one element, such as the wind, through a forecast's lines. `read` gives what a line says
 * of it. A line that says nothing leaves it unchanged, unless it starts the forecast afresh.
 */
export function periodsOf<T extends object>(
  lines: string[],
  validity: Span,
  read: (line: string, index: number) => T[],
  unsaid: T,
): Period<T>[] {
  const periods: (Span & { value: T; prevailing: boolean })[] = [];
  lines.forEach((line, index) => {
    const { span, settledMs } =
      index === 0 ? { span: validity, settledMs: validity.from } : readChange(line, validity);
    const [first, ...others] = read(line, index);
    if (first === undefined && index > 0 && !line.startsWith('FM')) return;
    for (const earlier of periods) {
      if (earlier.prevailing) earlier.to = Math.min(earlier.to, settledMs ?? Infinity);
    }
    periods.push({ ...span, value: first ?? unsaid, prevailing: settledMs !== undefined });
    // A second value in one line belongs to a change whose keyword was garbled.
    for (const value of others) periods.push({ ...validity, value, prevailing: false });
  });
  return periods
    .filter(({ from, to }) => from < to)
    .map(({ from, to, value }) => ({ from: toIso(from), to: toIso(to), ...value }));
}

/** The periods that hold at some time from `at` to `until`. */
export function periodsAt<T>(periods: Period<T>[], at: Date, until = at): Period<T>[] {
  const [start, end] = [at.toISOString(), until.toISOString()];
  return periods.filter(({ from, to }) => from <= end && start < to);
}
