import type { Notam } from '@turboprop/domain';
import { oneLine } from './notam.ts';

interface Closure {
  /** The runway ends named, without leading zeros. None means the whole airport. */
  runways: string[];
  /** Only a part is closed, or only to some aircraft. */
  partial: boolean;
}

const RWY = '(?:RWYS?|RUNWAYS?)';
const END = String.raw`\d\d?[LRC]?\b`;
const CLOSED = String.raw`(?:IS |ARE |WILL BE |TEMPO |TEMPORARILY )*(?:CLSD|CLOSED)\b`;
// The subject must open its sentence, so that "TWY Z BTN RWY 04/22 AND TWY Y CLSD" is no closure.
const RUNWAY = new RegExp(
  `^${RWY} ?(${END}(?:(?: ?[/,-] ?| AND )(?:${RWY} ?)?${END})*) (.*?)(?:${CLOSED}|NOT AVBL)(.*)`,
);
const AIRPORT = new RegExp(`^(?:AD AP|AD|AP|AERODROME|AIRPORT|ALL ${RWY}) ${CLOSED}(.*)`);
const SOME_AIRCRAFT =
  /^ (?:TO|FOR) (?!ALL (?:ACFT|AIRCRAFT|TFC|TRAFFIC)(?:$| EXC| DUE))(?:(?!DUE|EXC).)*\b(?:ACFT|AIRCRAFT|HEL\w*|JETS?|VFR|TRAINING|TGL|TKOF|LDG|TAX\w*)\b/;

export const runwayKey = (ident: string): string => ident.replace(/^0/, '');

/** The runway and airport closures that a NOTAM's text announces. */
export function closuresIn({ text, location }: Notam): Closure[] {
  return text
    .toUpperCase()
    .split(/[.:;](?:\s|$)|\n(?=RWY \S+ CLSD)/)
    .flatMap((sentence) => {
      const words = oneLine(sentence).split(' ');
      // US NOTAMs in ICAO form repeat the airport's code first.
      const subject = words
        .slice(words[0]!.length > 2 && location.endsWith(words[0]!) ? 1 : 0)
        .join(' ');
      const airport = AIRPORT.exec(subject);
      if (airport) return [{ runways: [], partial: SOME_AIRCRAFT.test(airport[1]!) }];
      const [, ends, part, rest] = RUNWAY.exec(subject) ?? [];
      if (!ends) return [];
      const runways = ends.match(new RegExp(END, 'g'))!.map(runwayKey);
      return [{ runways, partial: part !== '' || SOME_AIRCRAFT.test(rest!) }];
    });
}
