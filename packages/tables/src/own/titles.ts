import type { Selectors } from '@turboprop/domain';
import type { Remark } from './pages.ts';
import { textOf, type Row } from './sheet.ts';
import type { SlotKind } from './slots.ts';

/** These lines have meanings of their own, and what they hold is not a title. */
const NOT_TITLES = /^(condition|source|revision|column|lowest|highest|belowthechart)/;

export const proseOf = (titles: Remark[]): Remark[] =>
  titles.filter(({ key }) => !NOT_TITLES.test(key));

/** How the title of a manual's page names each selector. */
const IN_A_TITLE: Record<keyof Selectors, [value: string | boolean, pattern: RegExp][]> = {
  flaps: [
    ['up', /flaps?\W*(up\b|0\s*[%°])/i],
    [
      'approach',
      /flaps?\W*(app(roach|r|ch)?\b|40\s*%|14\s*(°|deg))|approach flap|with take.?off flap/i,
    ],
    ['down', /flaps?\W*(down\b|dn\b|100\s*%|35\s*(°|deg))|full flap/i],
  ],
  antiIce: [
    [true, /anti.?ice\W+on\b|ice vanes? extended/i],
    [false, /anti.?ice\W+off\b|ice vanes? retracted/i],
  ],
  mode: [
    ['normal', /normal (cruise|power)/i],
    ['max', /max(imum)? (cruise|power)/i],
    ['range', /(max(imum)?|long) range/i],
    ['singleEngine', /(one|single).engine/i],
  ],
  rating: [
    ['takeoff', /take.?off (rating|power)/i],
    ['climb', /climb (rating|power)/i],
    ['cruise', /cruise (rating|power)/i],
  ],
};

/** "Add 5 % with anti-ice on" does not make a page one for anti-ice on. */
const INSTRUCTION = /\b(add|subtract|increase|decrease|reduce|multiply)/i;

export interface Mention {
  row: Row;
  words: string;
  value: string | boolean;
}

/** The runway distances have the same axes, so only its title tells one's grid from another's. */
const DISTANCES: [SlotKind, RegExp][] = [
  ['takeoff', /field length/i],
  ['takeoffDistance', /take.?off distance/i],
  ['accelerateStop', /accel\w*\W*stop/i],
  ['accelerateGo', /accel\w*\W*go\b/i],
  ['landingReverse', /landing.*\bwith (\w+ )?revers\w*/i],
  ['landing', /landing distance(?!.*\bwith (\w+ )?revers)/i],
];

export const isDistance = (kind: SlotKind): boolean => DISTANCES.some(([each]) => each === kind);

/** Each setting of a selector, or each runway distance, that these titles name. */
export const mentionsOf = (titles: Remark[], trait: keyof Selectors | 'kind'): Mention[] =>
  proseOf(titles).flatMap((row) => {
    if (INSTRUCTION.test(textOf(row))) return [];
    const patterns = trait === 'kind' ? DISTANCES : IN_A_TITLE[trait];
    const found = patterns.flatMap(([value, pattern]) => {
      const words = pattern.exec(textOf(row))?.[0];
      return words ? [{ row, words, value }] : [];
    });
    // The one-engine pages are headed "maximum cruise power" too.
    const oneEngine = found.filter(({ value }) => value === 'singleEngine');
    return oneEngine.length > 0 ? oneEngine : found;
  });
