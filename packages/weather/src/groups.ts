import { convert, type SurfaceWind } from '@turboprop/aero';

/** No report is near this long, so longer text is something else. */
export const MAX_REPORT_CHARS = 4000;

/** Wider than anything on record: a figure beyond these is a garbled group. */
export const PLAUSIBLE = {
  windKt: { min: 0, max: 200 },
  tempC: { min: -80, max: 60 },
  altimeterInHg: { min: 25, max: 32.5 },
};

export const plausible = (name: keyof typeof PLAUSIBLE, value: number): number | null =>
  value >= PLAUSIBLE[name].min && value <= PLAUSIBLE[name].max ? value : null;

/** One line in upper case, without the "=" that ends a report, or a message's punctuation. */
export const tidyReport = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[\s="'‘’“”\u200b]+/g, ' ')
    .trim()
    .replace(/[.,]$/, '');

const STATION_AND_TIME = /\b[A-Z][A-Z\d]{2,3} (?:(?:AMD|COR) )?\d{6}Z/;

/** Skips a heading that was copied with a report, such as "METAR for KTEB:". One has no wind. */
export function withoutHeading(report: string): string {
  const start = Math.max(0, report.search(STATION_AND_TIME));
  return /\d(?:KT|MPS)/.test(report.slice(0, start)) ? report : report.slice(start);
}

export function firstMatch(groups: string[], pattern: RegExp): RegExpExecArray | undefined {
  for (const group of groups) {
    const match = pattern.exec(group);
    if (match) return match;
  }
  return undefined;
}

/** "M05" is −5, and "M00" is 0. */
export const signedTemp = (digits: string): number => Number(digits.replace('M', '-')) + 0;

export interface ReportedWind {
  /** True. */
  windDirDeg: number | 'VRB' | null;
  windKt: number | null;
  gustKt: number | null;
  sectorDeg: [number, number] | null;
}

// A leading E marks an estimate. "P99KT" is more than can be coded, so it stays unknown.
const WIND = /^E?(\d{3}|VRB|\/{3})(\d{2,3})(?:G(\d{2,3}))?(KTS?|MPS|KMH)$/;
const SECTOR = /^([0-3]\d\d)V([0-3]\d\d)$/;
const NO_WIND: ReportedWind = { windDirDeg: null, windKt: null, gustKt: null, sectorDeg: null };

export function readWind(groups: string[]): ReportedWind {
  const match = firstMatch(groups, WIND);
  if (!match) return NO_WIND;
  const [, direction, speed, gust, code] = match;
  const unit = code === 'MPS' ? 'm/s' : code === 'KMH' ? 'km/h' : 'kt';
  const knots = (digits: string) =>
    plausible('windKt', convert('speed', Number(digits), unit, 'kt'));
  const windKt = knots(speed!);
  const gustKt = gust ? knots(gust) : null;
  if (windKt === null || (gust && gustKt === null)) return NO_WIND;
  // North is 360, so 000 with a speed gives no direction.
  const variable = direction === 'VRB' || (direction === '000' && windKt > 0);
  const sector = firstMatch(groups, SECTOR);
  return {
    windDirDeg: variable ? 'VRB' : Number(direction) <= 360 ? Number(direction) : null,
    windKt,
    gustKt,
    sectorDeg: sector ? [Number(sector[1]), Number(sector[2])] : null,
  };
}

/** The wind to plan with, if both its direction and its speed are known. */
export function knownWind(wind: ReportedWind): SurfaceWind | null {
  const { windDirDeg, windKt, gustKt, sectorDeg } = wind;
  if (windDirDeg === null || windKt === null) return null;
  return { windDirDeg, windKt, ...(gustKt ? { gustKt } : {}), ...(sectorDeg && { sectorDeg }) };
}
