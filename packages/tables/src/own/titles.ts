import type { Selectors } from '@turboprop/domain';
import type { FieldName } from './fields.ts';
import { readHeading, type Heading } from './headings.ts';
import type { Remark } from './pages.ts';
import { textOf, type Row } from './sheet.ts';

/** These lines have meanings of their own, and what they hold is not a title. */
const NOT_TITLES = /^(condition|source|revision|column|lowest|highest|belowthechart)/;

export const proseOf = (titles: Remark[]): Remark[] =>
  titles.filter(({ key }) => !NOT_TITLES.test(key));

/** How the title of a manual's page names each selector. */
const IN_A_TITLE: Record<keyof Selectors, [value: string | boolean, pattern: RegExp][]> = {
  flaps: [
    ['up', /flaps?\W*(up\b|0\s*[%°])/i],
    ['approach', /flaps?\W*(app(roach|r|ch)?\b|40\s*%)|approach flap/i],
    ['down', /flaps?\W*(down\b|dn\b|100\s*%)|full flap/i],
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

/** Each setting of a selector that these titles name. */
export const mentionsOf = (titles: Remark[], selector: keyof Selectors): Mention[] =>
  proseOf(titles).flatMap((row) => {
    if (INSTRUCTION.test(textOf(row))) return [];
    const found = IN_A_TITLE[selector].flatMap(([value, pattern]) => {
      const words = pattern.exec(textOf(row))?.[0];
      return words ? [{ row, words, value }] : [];
    });
    // The one-engine pages are headed "maximum cruise power" too.
    const oneEngine = found.filter(({ value }) => value === 'singleEngine');
    return oneEngine.length > 0 ? oneEngine : found;
  });

/** An axis that a page gives once, in its title, for all of its figures. */
export interface PageValue extends Heading {
  /** Its only cell is the value. */
  row: Row;
  /** It is on a line of its own, as in "Weight (lb): 12500", and not picked out of prose. */
  stated: boolean;
}

const THOUSANDS = String.raw`\b(?:\d{1,2}[ ,.]\d{3}|\d{4,5})`;

const IN_PROSE: Partial<Record<FieldName, RegExp>> = {
  weightLb: new RegExp(String.raw`${THOUSANDS}\s*(?:lbs?|pounds|kg)\b`, 'gi'),
  pressureAltitudeFt: new RegExp(
    String.raw`${THOUSANDS}\s*(?:ft|feet)\b(?![-·/ ]?(?:lb|min))|\bsea level\b`,
    'gi',
  ),
  isaDevC: /\bisa\b(?: ?[-−–+] ?\d+(?: ?°? ?[cf]\b)?)?/gi,
};

const PAGE_AXES: FieldName[] = ['weightLb', 'pressureAltitudeFt', 'oatC', 'isaDevC'];
const ONE_VALUE =
  /^([-−–+]? ?\d[\d\s.,]*(°? ?[a-z]{1,6})?|isa( ?[-−–+] ?\d+)?|s\.?l\.?|sea level)$/i;

/** The values that a page's titles give. Prose that gives two for one axis gives none. */
export function pageValuesOf(titles: Remark[]): PageValue[] {
  const prose = proseOf(titles);
  return PAGE_AXES.flatMap((name): PageValue[] => {
    for (const row of [...prose].reverse()) {
      const heading = readHeading(row.label, [name]);
      if (!heading || heading.unknownUnit || !ONE_VALUE.test(row.value)) continue;
      if (name === 'oatC' && /^isa/i.test(row.value)) continue;
      return [{ ...heading, row: { ...row, cells: [row.value] }, stated: true }];
    }
    const pattern = IN_PROSE[name];
    const found = prose.flatMap((row) =>
      ((pattern && textOf(row).match(pattern)) ?? []).map((text) => ({ ...row, cells: [text] })),
    );
    const different = new Set(found.map(({ cells }) => cells[0]!.replace(/[^-−–\d]/g, '')));
    return different.size === 1 ? [{ name, row: found[0]!, stated: false }] : [];
  });
}
