import { DAY_MS, HOUR_MS } from '@turboprop/aero';
import type { Notam } from '@turboprop/domain';
import { toIso } from '../time.ts';

/** A SNOWTAM lapses this long after its newest assessment. */
const LIFE_MS = 8 * HOUR_MS;
const HEADER = /\bSNOWTAM +(\d{1,4})\s+(?:A\) ?)?([A-Z]{4})\s+([\s\S]+)/;
const ASSESSED = /\b(\d\d)(\d\d)(\d\d)(\d\d)(?=\s+(?:C\) ?|RWY ?)?\d\d[LRC]?\s)/g;

/** A SNOWTAM gives no year. It is of the past, give or take a day. */
function assessedMs([, ...digits]: RegExpMatchArray, now: Date): number {
  const [month = 0, day = 0, hour = 0, minute = 0] = digits.map(Number);
  const year = now.getUTCFullYear();
  return (
    [year + 1, year, year - 1]
      .map((each) => Date.UTC(each, month - 1, day, hour, minute))
      .find((ms) => new Date(ms).getUTCMonth() === month - 1 && ms <= now.getTime() + DAY_MS) ?? NaN
  );
}

/** Reads a SNOWTAM in its own form. Without `now`, its times are unknown. */
export function readSnowtam(raw: string, now: Date | undefined): Notam | undefined {
  const [, number, location, body] = HEADER.exec(raw) ?? [];
  if (!body) return undefined;
  const times = now ? [...body.matchAll(ASSESSED)].map((match) => assessedMs(match, now)) : [];
  const dated = times.length > 0 && times.every(Number.isFinite);
  return {
    id: `SNOWTAM ${number}`,
    location: location!,
    text: body.trim().replace(/^\(|\)$/g, ''),
    raw,
    validFrom: dated ? toIso(Math.min(...times)) : null,
    validTo: dated ? toIso(Math.max(...times) + LIFE_MS) : null,
    end: dated ? 'fixed' : 'unknown',
    schedule: null,
  };
}
