import { invalid, ok, type Notam, type Result } from '@turboprop/domain';
import { MONTHS, trailingSchedule } from './notam-schedule.ts';
import { readSnowtam } from './notices/snowtam.ts';
import { toIso } from './time.ts';

/** A NOTAM, and what it does to an earlier one. */
export interface Notice extends Notam {
  /** The number of the NOTAM that this one replaces or cancels. */
  supersedes: string | null;
  cancellation: boolean;
}

const MAX_NOTAM_CHARS = 50_000;
export const NUMBER = String.raw`[A-Z]?\d{1,4}/\d{2,4}`;
export const ICAO_HEADER = new RegExp(String.raw`(${NUMBER}) +NOTAM([NRC])(?: +(${NUMBER}))?`);
// Briefings put the notice's ICAO number after its own: "!TEB 01/012 (KTEB A0012/27) TEB".
const DOMESTIC = new RegExp(
  String.raw`^!\w+ +(${NUMBER}) +(?:\([^)]{1,20}\) +)?(\S+)\s+([\s\S]+)$`,
);
const DOMESTIC_TIMES = /\b(\d{10}) ?[-–]\s?(\d{10}\s?(?:EST)?|PERM)(?!\d)/g;

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Tells the notices of one place apart. A long one comes in parts, all with its number. */
export const notamKey = ({ id, validFrom, raw }: Notam): string =>
  id ? `${id} ${validFrom} ${/\bPART (\d+) OF \d/.exec(raw)?.[1] ?? ''}` : raw;

const CLOCK = String.raw`[ T,]+(?<hour>\d\d?):?(?<minute>\d\d)(?::\d\d(?:\.\d+)?)?(?!\d)`;
/** As web pages show a time. Where day and month are both in figures, the year must come first. */
const WRITTEN_TIMES = [
  String.raw`20(?<year>\d\d)[-/. ](?<month>\d\d|[A-Z]{3})[-/. ](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)[-/ ]?(?<month>[A-Z]{3})[A-Z]*[-/ ]?(?:20)?(?<year>\d\d)`,
  String.raw`(?<month>[A-Z]{3})[A-Z]* (?<day>\d\d?),? 20(?<year>\d\d)`,
].map((date) => new RegExp(`^${date}${CLOCK}`));

/** A time's ten digits, YYMMDDhhmm. */
function timeDigits(text: string): string | undefined {
  const written = WRITTEN_TIMES.map((form) => form.exec(text.toUpperCase())?.groups).find(Boolean);
  if (!written) return /^(?:20(?=\d{10}))?(\d{10})(?!\d)/.exec(text)?.[1];
  const { year, month, day, hour, minute } = written;
  const number = Number(month) || MONTHS.indexOf(month!) + 1;
  return [year, number, day, hour, minute].map((part) => String(part).padStart(2, '0')).join('');
}

/** A time in UTC. */
function readTime(text = ''): string | null {
  const digits = timeDigits(text);
  if (!digits) return null;
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = digits.match(/\d\d/g)!.map(Number);
  const date = new Date(Date.UTC(2000 + year, month - 1, day));
  const real = date.getUTCMonth() === month - 1 && minute < 60 && hour * 60 + minute <= 24 * 60;
  return real ? toIso(date.setUTCHours(hour, minute)) : null;
}

function readEnd(text = ''): Pick<Notam, 'validTo' | 'end'> {
  if (text.startsWith('PERM')) return { validTo: null, end: 'permanent' };
  const validTo = readTime(text);
  return {
    validTo,
    end: !validTo ? 'unknown' : /\d(?: ?(?:Z|UTC))?[\s(]*EST/.test(text) ? 'estimated' : 'fixed',
  };
}

function readDomestic(raw: string): Notice | undefined {
  const [, id, location, body] = DOMESTIC.exec(raw) ?? [];
  if (!body) return undefined;
  const times = [...body.matchAll(DOMESTIC_TIMES)].pop();
  const text = (
    times ? body.slice(0, times.index) + body.slice(times.index + times[0].length) : body
  ).trim();
  return {
    id: id!,
    location: location!,
    text,
    raw,
    validFrom: readTime(times?.[1]),
    ...readEnd(times?.[2]),
    schedule: trailingSchedule(text),
    supersedes: null,
    cancellation: false,
  };
}

function readIcao(raw: string): Notice | undefined {
  // Item markers can occur inside the text, so only what comes before the first E) holds items.
  const start = /(?:^|\s)E\)/.exec(raw);
  const head = raw.slice(0, start?.index);
  const item = (letter: string) =>
    new RegExp(String.raw`(?:^|\s)${letter}\)([\s\S]*?)(?=\s[A-D]\)|$)`).exec(head)?.[1]?.trim();
  const [, id = '', type, supersedes = null] = ICAO_HEADER.exec(head) ?? [];
  const location = item('A');
  if (!location || !(start || type === 'C')) return undefined;
  const text = raw
    .slice(start ? start.index + start[0].length : raw.length)
    .replace(/\sF\)\s?(?:SFC|GND|FL\s?\d+|\d+\s?(?:FT|M)\b)[^)]{0,20}\sG\)[\s\S]*$/, '')
    .trim();
  return {
    id,
    location: oneLine(location),
    text: raw.startsWith('(') ? text.replace(/\)$/, '') : text,
    raw,
    validFrom: readTime(item('B')),
    ...readEnd(item('C')),
    schedule: oneLine(item('D') ?? '') || trailingSchedule(text),
    supersedes,
    cancellation: type === 'C',
  };
}

/** Reads one NOTAM in ICAO or US domestic form, or a SNOWTAM, to which `now` gives its year. */
export function readNotam(text: string, now?: Date): Result<Notice> {
  if (text.length > MAX_NOTAM_CHARS) return invalid('This is too long to be one NOTAM');
  const raw = (/[A-Z]/.test(text) ? text : text.toUpperCase())
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .trim()
    .replace(/^["“]([\s\S]*)["”]$/, '$1');
  // An item E) of a SNOWTAM is not its text, but one inside a NOTAM takes that NOTAM's times.
  const itemE = raw.search(/\sE\)/);
  const snowtam = itemE >= 0 && raw.includes('SNOWTAM', itemE) ? undefined : readSnowtam(raw, now);
  const notice =
    readDomestic(raw) ??
    (snowtam ? { ...snowtam, supersedes: null, cancellation: false } : readIcao(raw));
  return notice
    ? ok(notice)
    : invalid('This is not a NOTAM. One has items A) and E), or starts like "!TEB 01/012 TEB"');
}
