import { DAY_MS, HOUR_MS, MINUTE_MS } from '@turboprop/aero';
import { invalid, ok, type Result, type WindLevel } from '@turboprop/domain';
import { forecastTime, issueTime } from '../time.ts';

/** One winds and temperatures aloft bulletin. Times are in milliseconds. */
export interface FbBulletin {
  /** From the product's name: US, AK, HW, CN or OC. */
  region: string | undefined;
  basedOn: number;
  validAt: number;
  useFrom: number;
  useTo: number;
  stations: Map<string, WindLevel[]>;
}

const BEFORE_BULLETIN = /(?=^FD\w{4}\s*$)|(?=^DATA BASED ON)(?<!^FD\w{4}\s*)/m;
const TIMES = /DATA BASED ON (\d{6})Z\s+VALID (\d{6})Z\s+FOR USE (\d{4})-(\d{4})Z/;

function readGroup(group: string, altitudeFt: number): WindLevel | undefined {
  const [, tens, knots, sign, degrees] = /^(\d\d)(\d\d)(?:([+-]?)(\d\d))?$/.exec(group) ?? [];
  // Only temperatures above 24,000 ft come without a sign, and those are negative.
  if (!tens || (degrees && !sign && altitudeFt <= 24_000)) return undefined;
  const tempC = degrees ? (sign === '+' ? 1 : -1) * Number(degrees) + 0 : null;
  if (tempC !== null && tempC > 60) return undefined;
  if (tens === '99' && knots === '00') return { altitudeFt, windDirDeg: 0, windKt: 0, tempC };
  const over100 = Number(tens) > 50;
  const windDirDeg = (Number(tens) - (over100 ? 50 : 0)) * 10;
  if (windDirDeg > 360) return undefined;
  return { altitudeFt, windDirDeg, windKt: Number(knots) + (over100 ? 100 : 0), tempC };
}

const cellsOf = (line: string) =>
  [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));

/** Levels near the ground are blank, so a group belongs to the heading above it. */
function readStations(text: string): FbBulletin['stations'] {
  const stations: FbBulletin['stations'] = new Map();
  let headings: ReturnType<typeof cellsOf> = [];
  for (const line of text.split('\n')) {
    if (line.startsWith('FT ')) headings = cellsOf(line);
    if (!/^[A-Z\d]{3} /.test(line)) continue;
    const row = cellsOf(line)
      .slice(1)
      .map(({ text: group, start, end }) => {
        const column = headings.findIndex((heading) => heading.end >= end);
        const aligned = column > 0 && headings[column - 1]!.end < start;
        return { group, altitudeFt: aligned ? Number(headings[column]!.text) : NaN };
      });
    if (row.some(({ altitudeFt }) => Number.isNaN(altitudeFt))) continue;
    const levels = row.flatMap(({ group, altitudeFt }) => readGroup(group, altitudeFt) ?? []);
    if (levels.length > 0) stations.set(line.slice(0, 3), levels);
  }
  return stations;
}

function readBulletin(text: string, nowMs: number): FbBulletin[] {
  const [, based, valid, from, to] = TIMES.exec(text) ?? [];
  const basedOn = based ? issueTime(based, nowMs) : null;
  const validAt = basedOn && forecastTime(valid!, basedOn);
  const stations = readStations(text);
  if (!basedOn || !validAt || stations.size === 0) return [];
  // The window has no date: it is the one that holds the valid time.
  const sinceValid = (hhmm: string) =>
    Number(hhmm.slice(0, 2)) * HOUR_MS + Number(hhmm.slice(2)) * MINUTE_MS - (validAt % DAY_MS);
  const useFrom = validAt - ((DAY_MS - sinceValid(from!)) % DAY_MS);
  const useTo = validAt + ((DAY_MS + sinceValid(to!)) % DAY_MS);
  return [
    { region: /^FD\d([A-Z]{2})/.exec(text)?.[1], basedOn, validAt, useFrom, useTo, stations },
  ];
}

/** Reads one FB bulletin, or several in a row. `now` supplies the month and year. */
export function readFbBulletins(text: string, now: Date): Result<FbBulletin[]> {
  const bulletins = text
    .trim()
    .split(BEFORE_BULLETIN)
    .flatMap((part) => readBulletin(part, now.getTime()));
  return bulletins.length > 0 ? ok(bulletins) : invalid('The reply holds no readable winds aloft');
}
