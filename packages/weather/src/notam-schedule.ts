import { DAY_MS, MINUTE_MS } from '@turboprop/aero';

export const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const WEEKDAYS = 'SUN MON TUE WED THU FRI SAT'.split(' ');
const MONTH = MONTHS.join('|');
const WEEKDAY = WEEKDAYS.join('|');
const DAY_MIN = 24 * 60;

/** The last alternative catches whatever is not understood, such as SR-SS or EXC. */
const TERM = new RegExp(
  [
    String.raw`\d{4}-\d{4}\b`,
    String.raw`(?:(?:${MONTH}) )?\d\d?(?:-(?:(?:${MONTH}) )?\d\d?)?\b`,
    String.raw`[^\s,]+`,
  ].join('|'),
  'g',
);
const DATES = new RegExp(String.raw`^(?:(${MONTH}) )?(\d\d?)(?:-(?:(${MONTH}) )?(\d\d?))?$`);
const DAYS = new RegExp(`^(${WEEKDAY})(?:-(${WEEKDAY}))?$`);
const TRAILING = new RegExp(
  String.raw`\b(?:EXC )?(?:DLY|${WEEKDAY})\b(?:[ ,-]+(?:DLY|EXC|H24|SR|SS|\d{4}|${WEEKDAY})\b)*(?=\.?$)`,
);

type Range = [from: number, to: number];

/** Some days, and the hours that start on each of them. An empty list sets no limit. */
interface Rule {
  dates: { range: Range; hasMonth: boolean }[];
  weekdays: Range[];
  minutes: Range[];
}

/** US NOTAMs have no item D): a schedule ends the text. */
export const trailingSchedule = (text: string): string | null =>
  TRAILING.exec(text.slice(-200).replace(/\s+/g, ' '))?.[0] ?? null;

const minuteOfDay = (hhmm: string) => Number(hhmm.slice(0, 2)) * 60 + Number(hhmm.slice(2));
const monthDay = (month: number, day: number) => month * 100 + day;

function readRules(schedule: string): Rule[] | null {
  const rules: Rule[] = [];
  let month: string | undefined;
  for (const term of schedule
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?- ?/g, '-')
    .match(TERM) ?? []) {
    if (term === 'AND' || term === 'EVERY') continue;
    const isTime = term === 'H24' || /^\d{4}-\d{4}$/.test(term);
    // Days that follow hours begin a new rule.
    if (rules.length === 0 || (!isTime && rules[rules.length - 1]!.minutes.length > 0)) {
      rules.push({ dates: [], weekdays: [], minutes: [] });
    }
    const rule = rules[rules.length - 1]!;
    const dates = DATES.exec(term);
    const days = DAYS.exec(term);
    if (isTime) {
      const [from = 0, to = DAY_MIN] = term === 'H24' ? [] : term.split('-').map(minuteOfDay);
      if (from > DAY_MIN || to > DAY_MIN) return null;
      rule.minutes.push([from, to > from ? to : to + DAY_MIN]);
    } else if (dates) {
      const first = dates[1] ?? month;
      month = dates[3] ?? first;
      if (month && !first) return null;
      const key = (name: string | undefined, day: string) =>
        monthDay(name ? MONTHS.indexOf(name) : 0, Number(day));
      const range: Range = [key(first, dates[2]!), key(month, dates[4] ?? dates[2]!)];
      rule.dates.push({ range, hasMonth: Boolean(month) });
    } else if (days) {
      rule.weekdays.push([WEEKDAYS.indexOf(days[1]!), WEEKDAYS.indexOf(days[2] ?? days[1]!)]);
    } else if (term !== 'DLY' && term !== 'DAILY') return null;
  }
  return rules.length > 0 ? rules : null;
}

/** Ranges can wrap, as FRI-MON and DEC 20-JAN 03 do. */
const within = ([from, to]: Range, value: number): boolean =>
  from <= to ? value >= from && value <= to : value >= from || value <= to;

const appliesOn = ({ dates, weekdays }: Rule, day: Date): boolean =>
  (weekdays.length === 0 || weekdays.some((range) => within(range, day.getUTCDay()))) &&
  (dates.length === 0 ||
    dates.some(({ range, hasMonth }) =>
      within(range, monthDay(hasMonth ? day.getUTCMonth() : 0, day.getUTCDate())),
    ));

/** Whether a NOTAM's schedule covers a time. `null` if the schedule is not fully understood. */
export function scheduleCovers(schedule: string, atMs: number): boolean | null {
  const rules = readRules(schedule);
  if (!rules) return null;
  // Hours that pass midnight belong to the day on which they start.
  return [0, 1].some((daysBack) => {
    const minute = (atMs % DAY_MS) / MINUTE_MS + daysBack * DAY_MIN;
    return rules.some(
      (rule) =>
        appliesOn(rule, new Date(atMs - daysBack * DAY_MS)) &&
        (rule.minutes.length === 0
          ? daysBack === 0
          : rule.minutes.some(([from, to]) => minute >= from && minute <= to)),
    );
  });
}
