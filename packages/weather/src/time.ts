import { DAY_MS, HOUR_MS, MINUTE_MS } from '@turboprop/aero';

export const toIso = (ms: number): string => new Date(ms).toISOString();

/** Every instant near `nearMs` that DDhh or DDhhmm could mean, earliest first. */
function candidates(digits: string, nearMs: number): number[] {
  const [day = 0, hour = 0, minute = 0] = digits.match(/\d\d/g)!.map(Number);
  if (minute > 59 || hour * 60 + minute > 24 * 60) return [];
  const near = new Date(nearMs);
  return [-2, -1, 0, 1]
    .map((months) => Date.UTC(near.getUTCFullYear(), near.getUTCMonth() + months, day))
    .filter((midnight) => new Date(midnight).getUTCDate() === day)
    .map((midnight) => midnight + hour * HOUR_MS + minute * MINUTE_MS);
}

/** Reports carry no month. One that exists was issued in the past, give or take a day. */
export const issueTime = (digits: string, nowMs: number): number | null =>
  candidates(digits, nowMs)
    .filter((ms) => ms <= nowMs + DAY_MS)
    .pop() ?? null;

/** A time inside a forecast lies within a few days of the forecast's issue. */
export const forecastTime = (digits: string, issuedMs: number): number | null =>
  candidates(digits, issuedMs).find((ms) => Math.abs(ms - issuedMs) <= 4 * DAY_MS) ?? null;

/** "0615Z" */
export const clockZ = (iso: string): string => `${iso.slice(11, 13)}${iso.slice(14, 16)}Z`;
