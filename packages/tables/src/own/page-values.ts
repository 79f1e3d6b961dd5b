import type { FieldName } from './fields.ts';
import { readHeading, type Heading } from './headings.ts';
import type { Remark } from './pages.ts';
import { textOf, type Row } from './sheet.ts';
import { proseOf } from './titles.ts';

/** An axis that a page gives once, in its title, for all of its figures. */
export interface PageValue extends Heading {
  /** Its only cell is the value. */
  row: Row;
  /** It is on a line of its own, as in "Weight (lb): 12500", and not picked out of prose. */
  stated: boolean;
}

const THOUSANDS = String.raw`\b(?:\d{1,2}[ ,.]\d{3}|\d{4,5})`;
const WEIGHT = String.raw`${THOUSANDS}\s*(?:lbs?|pounds|kg)\b`;
/** Not the 12 of "ISA - 12,500 lb", where the dash only parts the title. */
const DEGREES = String.raw`\d{1,2}(?:[.,]\d)?(?!\d|[ ,.]\d{3}\b| ?%)`;

const IN_PROSE: Partial<Record<FieldName, RegExp>> = {
  weightLb: new RegExp(WEIGHT, 'gi'),
  pressureAltitudeFt: new RegExp(
    String.raw`(?:(?:\B-)?${THOUSANDS}|(?<=altitude:? )-?\d{1,3})\s*(?:ft|feet)\b(?![-·/ ]?(?:lb|min))|\bsea level\b`,
    'gi',
  ),
  // "ISA 20" may have lost either sign, so it gives no value.
  isaDevC: new RegExp(
    String.raw`\bisa\b(?: ?[-+] ?${DEGREES}(?: ?°? ?[cf]\b)?|(?! (?!0)${DEGREES}| ?(?:dev|±)))`,
    'gi',
  ),
};

/** A title that speaks of an axis, whether or not its value can be made out. */
const SPOKEN_OF: Partial<Record<FieldName, RegExp>> = {
  weightLb: new RegExp(String.raw`${WEIGHT}|\b(weight|mass)\b.{0,8}\d`, 'i'),
  pressureAltitudeFt: new RegExp(
    String.raw`${THOUSANDS}\s*(ft|feet|m)\b(?![-·/ ]?(lb|min))|\baltitude\b.{0,8}\d|\bFL ?\d`,
    'i',
  ),
  oatC: /\b(oat|temperature)\b.{0,8}\d/i,
  isaDevC: /\bisa\b/i,
};

/** A title with its signs written one way, and without a weight's repeat in the other unit. */
const plainly = (row: Row): string =>
  textOf(row)
    .replace(/_/g, ' ')
    .replace(/[−–—‑]|\bminus ?|(?<=\bisa ?)m(?=\d)/gi, '-')
    .replace(/\bplus ?|(?<=\bisa ?)p(?=\d)/gi, '+')
    .replace(/(?<=\bisa) ?(?:dev(?:iation)?\b)?[ (:=]*(?=[-+] ?\d)/gi, ' ')
    .replace(/(?<=lbs?|pounds) ?[(/] ?[\d ,.]+kg|(?<=kg) ?[(/] ?[\d ,.]+lb/gi, ' ');

const PAGE_AXES: FieldName[] = ['weightLb', 'pressureAltitudeFt', 'oatC', 'isaDevC'];
const ONE_VALUE =
  /^([-−–+]? ?\d[\d\s.,]*(°? ?[a-z]{1,6})?|isa( ?[-−–+] ?\d+)?|s\.?l\.?|sea level)$/i;

/** The values that a page's titles give. Prose that gives two for one axis gives none. */
function pageValuesOf(titles: Remark[]): PageValue[] {
  const prose = proseOf(titles);
  const texts = prose.map(plainly);
  return PAGE_AXES.flatMap((name): PageValue[] => {
    for (const row of [...prose].reverse()) {
      const heading = readHeading(row.label, [name]);
      if (!heading || heading.unknownUnit || !ONE_VALUE.test(row.value)) continue;
      if (name === 'oatC' && /^isa/i.test(row.value)) continue;
      return [{ ...heading, row: { ...row, cells: [row.value] }, stated: true }];
    }
    const pattern = IN_PROSE[name];
    const found = prose.flatMap((row, at) =>
      ((pattern && texts[at]!.match(pattern)) ?? []).map((text) => ({ ...row, cells: [text] })),
    );
    const different = new Set(found.map(({ cells }) => cells[0]!.replace(/[^-\d]/g, '')));
    return different.size === 1 ? [{ name, row: found[0]!, stated: false }] : [];
  });
}

const isAnswer = ({ number, sheet }: Row) => number === 0 && sheet === undefined;

/** A title holds for the pages below it, until another speaks of the same axis. */
export function valuesUnder(titles: Remark[], above: PageValue[] = []): PageValue[] {
  const own = pageValuesOf(titles);
  const isReplaced = ({ name, row }: PageValue) =>
    own.some((each) => each.name === name) ||
    // The pilot's answer stands in for a title that could not be made out.
    (!isAnswer(row) && proseOf(titles).some((title) => SPOKEN_OF[name]!.test(plainly(title))));
  return [...own, ...above.filter((value) => !isReplaced(value))];
}

const OR_LIGHTER = new RegExp(
  String.raw`\bup to (and including )?${WEIGHT}|${WEIGHT}\W*(or|and) (less|below|under|lighter)|\ball weights\b`,
  'i',
);

/** Whether a title says that its page serves for lighter weights too. */
export const servesLighter = (titles: Remark[]): boolean =>
  proseOf(titles).some((row) => OR_LIGHTER.test(plainly(row)));
