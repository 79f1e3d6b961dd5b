import {
  invalid,
  ok,
  VARIANTS,
  type Result,
  type Selectors,
  type Variant,
} from '@turboprop/domain';
import { caution, note, type Finding } from './grid.ts';
import { squash } from './headings.ts';
import type { Spreadsheet } from './pages.ts';
import { capitalised, quote, refuseRow, rowName, textOf, type Row } from './sheet.ts';
import { kindTitle, selectorsOf, SLOT_KINDS, type Slot, type SlotKind } from './slots.ts';
import { isDistance, mentionsOf, proseOf } from './titles.ts';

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

const PLAIN_WORDS: Record<string, string> = { max: 'maximum', singleEngine: 'one engine' };

/** As a pilot would say it. */
const nameOf = (trait: Trait, value: Value): string =>
  trait === 'kind' ? kindTitle(value as SlotKind) : (PLAIN_WORDS[String(value)] ?? wordFor(value));

const spellings = (trait: Trait, value: Value): string[] =>
  [String(value), wordFor(value), nameOf(trait, value)].map(squash);

/** The remarks that `identify` reads back. */
export const identityRemarks = ({ kind, variant, selectors }: Identity): string[] =>
  Object.entries({ kind, variant, ...selectors }).map(
    ([trait, value]) => `${LABELS[trait as Trait]}: ${wordFor(value)}`,
  );

export const isIdentityColumn = (heading: string): boolean =>
  Object.values(LABELS).some((label) => squash(label) === squash(heading));

/** Whatever the sheet says of a trait, in a remark or in a column of that name. */
function statements(sheet: Spreadsheet, trait: Trait): { row: Row; value: string }[] {
  const key = squash(LABELS[trait]);
  const inColumns = sheet.pages.flatMap(({ header, body }) => {
    const column = header.row.cells.findIndex((cell) => squash(cell) === key);
    return column < 0 ? [] : body.map((row) => ({ row, value: row.cells[column] ?? '' }));
  });
  return [
    ...sheet.remarks
      .filter((remark) => remark.key === key)
      .map((row) => ({ row, value: row.value })),
    ...inColumns,
  ].filter(({ value }) => value !== '' && squash(value) !== key);
}

/** The kind whose longest name stands in a title. `inFull` asks for its whole title. */
function kindInTitle({ pages }: Spreadsheet, inFull: boolean): SlotKind | undefined {
  const titles = proseOf(pages[0]!.titles).map((row) => squash(textOf(row)));
  const found = SLOT_KINDS.flatMap((kind) =>
    [kindTitle(kind), ...(inFull ? [] : [kind])]
      .map(squash)
      .filter((name) => titles.some((title) => title.includes(name)))
      .map(({ length }) => ({ kind, length })),
  );
  return found.sort((a, b) => b.length - a.length)[0]?.kind;
}

/** What the first page's title says of a trait, if it says one thing. */
function inTitle(sheet: Spreadsheet, trait: Trait, hasDefault: boolean): Value | undefined {
  if (trait === 'variant') return undefined;
  const kind = trait === 'kind' ? kindInTitle(sheet, hasDefault) : undefined;
  if (kind && !isDistance(kind)) return kind;
  const values = new Set(mentionsOf(sheet.pages[0]!.titles, trait).map(({ value }) => value));
  return values.size === 1 ? [...values][0] : kind;
}

/** A title is prose, so one for another table is a caution. Pages for two tables are never mixed. */
function checkTitles(
  sheet: Spreadsheet,
  trait: keyof Selectors | 'kind',
  settled: Value,
): Result<Finding[]> {
  const wanted = `"${trait === 'kind' ? '' : `${LABELS[trait]}: `}${nameOf(trait, settled)}"`;
  const said = sheet.pages.map(({ titles }) => mentionsOf(titles, trait));
  const others = said.map((mentions) =>
    mentions.some(({ value }) => value === settled) ? undefined : mentions[0],
  );
  const other = others.find(Boolean);
  if (!other) return ok([]);
  const words = `${capitalised(rowName(other.row))} says ${quote(other.words)}`;
  const isWholeSheet =
    others[0] &&
    said.every((mentions, page) => mentions.length === 0 || others[page]?.value === other.value);
  if (isWholeSheet) return ok([caution(`${words}, but this import is for ${wanted}.`)]);
  return invalid(
    `${words}, but this import is for ${wanted}. Pages for different tables go in different files or sheets.`,
  );
}

interface Evidence {
  /** The pilot's choice, which the sheet must agree with. */
  chosen: Chosen;
  /** For a sheet that does not say. */
  usual?: Chosen;
  sheet?: Spreadsheet;
}

function settle(
  trait: Trait,
  options: readonly Value[],
  { chosen, usual = {}, sheet }: Evidence,
  fromTitle: string[],
): Result<Value> {
  const label = LABELS[trait];
  const listed = options.map((each) => nameOf(trait, each)).join(trait === 'kind' ? '; ' : ', ');
  const find = (text: Value | undefined) =>
    options.find((each) => spellings(trait, each).includes(squash(String(text))));
  const given = chosen[trait] ?? usual[trait];
  if (given !== undefined && find(given) === undefined) {
    // A workbook's takeoff sheet has no "flaps down", whatever was chosen for its landing sheet.
    if (chosen[trait] !== undefined || trait === 'kind' || trait === 'variant') {
      return invalid(`${label} must be one of: ${listed}.`);
    }
  }
  let settled = find(chosen[trait]);
  const titled = sheet && find(inTitle(sheet, trait, given !== undefined));
  for (const { row, value } of sheet ? statements(sheet, trait) : []) {
    const stated = find(value);
    if (stated === undefined) {
      // "Table: 5-12" is a title, which is harmless once the table is known.
      if (trait === 'kind' && (settled ?? titled ?? given) !== undefined) continue;
      return refuseRow(row, `${label} is ${quote(value)}; it must be one of: ${listed}.`);
    }
    if (settled !== undefined && stated !== settled) {
      const wanted = nameOf(trait, settled);
      return refuseRow(row, `${label} is ${quote(value)}, but this import is for "${wanted}".`);
    }
    settled = stated;
  }
  if (settled === undefined && titled !== undefined) {
    fromTitle.push(`${trait === 'kind' ? '' : `${label.toLowerCase()} `}${nameOf(trait, titled)}`);
  }
  settled ??= titled ?? find(given);
  if (settled !== undefined) return ok(settled);
  const example = `# ${label}: ${nameOf(trait, options[0]!)}`;
  const choices = trait === 'kind' ? '' : ` (one of: ${listed})`;
  return invalid(
    `${label} is not stated. Choose it, or add a line such as "${example}"${choices}.`,
  );
}

/** Settles the table from the pilot's choice and the sheet's own words. */
export function identifySheet(evidence: Evidence): Result<Identity & { findings: Finding[] }> {
  const findings: Finding[] = [];
  const fromTitle: string[] = [];
  const kind = settle('kind', SLOT_KINDS, evidence, fromTitle);
  if (!kind.success) return kind;
  const variant = settle('variant', VARIANTS, evidence, fromTitle);
  if (!variant.success) return variant;
  if (evidence.sheet && isDistance(kind.data as SlotKind)) {
    const titles = checkTitles(evidence.sheet, 'kind', kind.data);
    if (!titles.success) return titles;
    findings.push(...titles.data);
  }
  const selectors: Record<string, Value> = {};
  for (const [name, options] of Object.entries(selectorsOf(kind.data as SlotKind))) {
    const trait = name as keyof Selectors;
    const value = settle(trait, options, evidence, fromTitle);
    if (!value.success) return value;
    const titles = evidence.sheet ? checkTitles(evidence.sheet, trait, value.data) : ok([]);
    if (!titles.success) return titles;
    findings.push(...titles.data);
    selectors[trait] = value.data;
  }
  if (fromTitle.length > 0) findings.push(note(`Taken from the title: ${fromTitle.join(', ')}.`));
  return ok({
    kind: kind.data as SlotKind,
    variant: variant.data as Variant,
    selectors: selectors as Selectors,
    findings,
  });
}

export const identify = (chosen: Chosen): Result<Identity> => identifySheet({ chosen });
