/** Stands for every runway of an airport. */
export const ALL_RUNWAYS = 'ALL';

/** "4L" and "04L" are one end. */
export const endName = (ident: string): string => ident.replace(/^\d(?!\d)/, '0$&');

export function reciprocal(ident: string): string {
  const side = ident.replace(/^\d+/, '');
  const number = ((parseInt(ident, 10) + 17) % 36) + 1;
  return endName(`${number}${{ L: 'R', R: 'L' }[side] ?? side}`);
}

/** The number of an end, where no unit or further digit shows it to be a quantity. */
export const END = String.raw`(?:0?[1-9]|[12]\d|3[0-6])[LRCGTW]?(?![A-Z\d%]|[.:]\d| ?(?:M|FT|NM|KM|MIN|HRS?|PCT|DEG)\b)`;

const JOIN = String.raw`(?: ?[/&+-] ?| ?, ?(?!\d\b)| AND | OR )`;
const LIST = new RegExp(
  String.raw`\b(RWY|D?THR)\b(?:[ :.-]*(?:RWY |NR )?\(?(${END}(?:${JOIN}(?:RWY )?${END})*))?`,
  'g',
);
const PAIR = new RegExp(
  String.raw`(?<![A-Z\d/.-]|(?:SUP|AIC|AMDT|NR|TWY|STANDS?|FM|TILL?|UNTIL|ON|WEF|MON|TUE|WED|THU|FRI|SAT|SUN|/\d\d,) )(\d\d[LRC]?)[/-](${END})(?![/-]\d)`,
  'g',
);

/** The word RWY is said once in "RWY 06 OPN, 24 CLSD" and in "RWY 13/31 06/24 CLSD". */
const BEFORE_VERB = String.raw`(?=${END}(?:[ /]${END})* (?:CLSD|NOTAVBL)\b)`;
const UNNAMED = new RegExp(
  String.raw`(RWY [\dLRC/]+ (?:CLSD|NOTAVBL|OPN|AVBL)[.,]?(?: AND| BUT)? )${BEFORE_VERB}`,
  'g',
);
const SPACED = new RegExp(
  String.raw`(?<=RWY [\dLRC/ ]{0,30}[\dLRC]) (?:AS WELL AS )?${BEFORE_VERB}`,
  'g',
);

/** A mention of runways, as `markRunways` writes it. `RWY<>` names none. */
export const MENTION = String.raw`RWY<[^>]*>`;

/** Rewrites each mention as one word: "RWY 6/24 AND RWY 1" becomes "RWY<06/24/01>". */
export function markRunways(text: string): string {
  // In a language that is not known, two opposite numbers still name a runway.
  const named = /\b(?:RWY|D?THR) \d/.test(text)
    ? text.replace(SPACED, '/').replace(UNNAMED, '$1RWY ')
    : text.replace(PAIR, (pair, one: string, other: string) =>
        reciprocal(one) === other ? `RWY ${pair}` : pair,
      );
  return named.replace(LIST, (_, word: string, list = '') => {
    const ends = (list as string).match(/\d+[LRCGTW]?/g)?.map(endName) ?? [];
    if (word === 'RWY') return `RWY<${ends.join('/')}>`;
    return ends.length > 0 ? `${word} RWY<${ends.join('/')}>` : word;
  });
}

/** The ends that marked text names. */
export const endsIn = (marked: string): string[] => [
  ...new Set([...marked.matchAll(/RWY<([^>]+)>/g)].flatMap(([, list]) => list!.split('/'))),
];
