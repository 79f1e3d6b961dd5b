import {
  invalid,
  ok,
  VARIANTS,
  type Result,
  type Selectors,
  type Variant,
} from '@turboprop/domain';
import type { Finding } from './grid.ts';
import { squash } from './headings.ts';
import { quote, type Row, type Spreadsheet } from './sheet.ts';
import { kindTitle, selectorsOf, SLOT_KINDS, type Slot, type SlotKind } from './slots.ts';

/** Which table of which aircraft a file holds. */
export interface Identity extends Slot {
  variant: Variant;
}

const LABELS = {
  kind: 'Table',
  variant: 'Variant',
  flaps: 'Flaps',
  mode: 'Mode',
  rating: 'Rating',
  antiIce: 'Anti-ice',
};
type Trait = keyof typeof LABELS;
type Value = string | boolean;

/** What the pilot has already chosen, on the screen or the command line. */
export type Chosen = Partial<Record<Trait, Value>>;

const wordFor = (value: Value): string => (value === true ? 'on' : value === false ? 'off' : value);

const spellings = (trait: Trait, value: Value): string[] =>
  [String(value), wordFor(value), trait === 'kind' ? kindTitle(value as SlotKind) : ''].map(squash);

/** The remarks that `identify` reads back. */
export const identityRemarks = ({ kind, variant, selectors }: Identity): string[] =>
  Object.entries({ kind, variant, ...selectors }).map(
    ([trait, value]) => `${LABELS[trait as Trait]}: ${wordFor(value)}`,
  );

export const isIdentityColumn = (heading: string): boolean =>
  Object.values(LABELS).some((label) => squash(label) === squash(heading));

/** Whatever the file says of a trait, in a remark or in a column of that name. */
function statements(sheet: Spreadsheet, trait: Trait): { row: Row; value: string }[] {
  const key = squash(LABELS[trait]);
  const column = sheet.header.cells.findIndex((cell) => squash(cell) === key);
  const inColumn =
    column < 0 ? [] : sheet.body.map((row) => ({ row, value: row.cells[column] ?? '' }));
  return [
    ...sheet.remarks
      .filter((remark) => remark.key === key)
      .map((row) => ({ row, value: row.value })),
    ...inColumn,
  ].filter(({ value }) => value !== '' && squash(value) !== key);
}

function settle(
  trait: Trait,
  options: readonly Value[],
  chosen: Chosen,
  sheet?: Spreadsheet,
): Result<Value> {
  const label = LABELS[trait];
  const listed = options.map(wordFor).join(', ');
  const find = (text: string) =>
    options.find((each) => spellings(trait, each).includes(squash(text)));
  const given = chosen[trait];
  let settled = given === undefined ? undefined : find(String(given));
  if (given !== undefined && settled === undefined) {
    return invalid(`${label} must be one of: ${listed}.`);
  }
  for (const { row, value } of sheet ? statements(sheet, trait) : []) {
    const stated = find(value);
    if (stated === undefined) {
      // "Table: 5-12" is a title, which is harmless once the table is known.
      if (trait === 'kind' && settled !== undefined) continue;
      return invalid(
        `Row ${row.number}: ${label} is ${quote(value)}; it must be one of: ${listed}.`,
      );
    }
    if (settled !== undefined && stated !== settled) {
      return invalid(
        `Row ${row.number}: ${label} is ${quote(value)}, but this import is for "${wordFor(settled)}".`,
      );
    }
    settled = stated;
  }
  if (settled !== undefined) return ok(settled);
  const example = `# ${label}: ${wordFor(options[0]!)}`;
  return invalid(
    `${label} is not stated. Choose it, or add a line such as "${example}" (one of: ${listed}).`,
  );
}

/** Settles the table from the pilot's choice and the file's own words, which must agree. */
export function identify(chosen: Chosen, sheet?: Spreadsheet): Result<Identity> {
  const kind = settle('kind', SLOT_KINDS, chosen, sheet);
  if (!kind.success) return kind;
  const variant = settle('variant', VARIANTS, chosen, sheet);
  if (!variant.success) return variant;
  const selectors: Record<string, Value> = {};
  for (const [trait, options] of Object.entries(selectorsOf(kind.data as SlotKind))) {
    const value = settle(trait as Trait, options, chosen, sheet);
    if (!value.success) return value;
    selectors[trait] = value.data;
  }
  return ok({
    kind: kind.data as SlotKind,
    variant: variant.data as Variant,
    selectors: selectors as Selectors,
  });
}

/** How the title of a manual's page names each selector. */
const IN_A_TITLE: { [S in keyof Selectors]: Record<string, RegExp> } = {
  flaps: {
    up: /flaps?\W+up\b/i,
    approach: /flaps?\W+approach|approach flap/i,
    down: /flaps?\W+down\b/i,
  },
  antiIce: { on: /anti.?ice\W+on\b/i, off: /anti.?ice\W+off\b/i },
  mode: {
    normal: /normal (cruise|power)/i,
    max: /max(imum)? (cruise|power)/i,
    range: /max(imum)? range/i,
    singleEngine: /(one|single).engine/i,
  },
};

/** A title is prose, so one that seems to be of another table is a caution and not a refusal. */
export function titleCautions({ remarks }: Spreadsheet, selectors: Selectors): Finding[] {
  const titles = remarks.filter(({ key }) => key !== 'condition');
  return Object.entries(IN_A_TITLE).flatMap(([trait, patterns]): Finding[] => {
    const chosen = selectors[trait as keyof Selectors];
    if (chosen === undefined) return [];
    for (const { number, cells } of titles) {
      const text = cells.join(' ');
      const said = Object.values(patterns).find((pattern) => pattern.test(text));
      if (!said || patterns[wordFor(chosen)]!.test(text)) continue;
      const message = `Row ${number} says ${quote(said.exec(text)![0])}, but this import is for "${LABELS[trait as Trait]}: ${wordFor(chosen)}".`;
      return [{ level: 'caution', message }];
    }
    return [];
  });
}
