import { ok, type Result } from '@turboprop/domain';
import { FIELDS, type FieldName } from './fields.ts';
import type { HeaderColumn } from './header-columns.ts';
import { findUnit, readHeading, squash, writeHeading, type Heading } from './headings.ts';
import type { Page, Remark } from './pages.ts';
import { quote, refuseRow, rowName, type Row } from './sheet.ts';
import { isTemperature, type Shape } from './shapes.ts';

/** The remarks that say which figure fills a grid, and what runs across its top. */
export const CELLS = 'Cells';
export const ACROSS = 'Across the top';

/** OAT and ISA deviation stand for each other. */
export const covers = (found: readonly FieldName[], name: FieldName): boolean =>
  found.some((each) => each === name || (isTemperature(name) && isTemperature(each)));

export function missingAxes({ requiredAxes, allowedAxes }: Shape, found: FieldName[]): FieldName[] {
  // An OAT and an ISA deviation mean the same only at a known altitude.
  const needsAltitude = found.some(isTemperature) && allowedAxes.includes('pressureAltitudeFt');
  const needed = [...requiredAxes, ...(needsAltitude ? (['pressureAltitudeFt'] as const) : [])];
  return [...new Set(needed)].filter((name) => !covers(found, name));
}

interface KnownAxes {
  down: FieldName[];
  /** Those that the page's title gives. */
  titled: FieldName[];
}

/** The axis across the top is named in the header or in `names`, or is the only one that it can be. */
export function findAcross(
  columns: HeaderColumn[],
  names: string[],
  { down, titled }: KnownAxes,
  shape: Shape,
): (Heading & { guessed?: boolean }) | undefined {
  const unused = shape.allowedAxes.filter((name) => !down.includes(name));
  const values = columns.flatMap(({ value }) => value?.text ?? []);
  const isIsa = values.some((text) => /^isa/i.test(text));
  const texts = [...names, ...columns.flatMap(({ captions }) => captions), isIsa ? 'ISA' : ''];
  const named = texts.map((text) => readHeading(text, unused)).find(Boolean);
  if (named || columns.some(({ text }) => text.includes('\\'))) return named;
  const unit = values.map((text) => text.replace(/^[^a-z%]*/i, '')).find(Boolean);
  const byUnit = unit ? unused.filter((name) => !covers(down, name) && findUnit(name, unit)) : [];
  const fits = byUnit.length > 0 ? byUnit : missingAxes(shape, [...down, ...titled]);
  const [only, ...others] = fits.filter(
    (name) => !isTemperature(name) || shape.usualAxes.includes(name),
  );
  // A row of temperatures over a cruise table could be either kind.
  if (!only || only === 'isaDevC' || others.length > 0) return undefined;
  return { name: only, guessed: true };
}

/** The figure that fills a grid, and its unit, as a remark or a title states them. */
export function findFilling(
  page: Page,
  remarks: Remark[],
  { outputs }: Shape,
): Result<Heading | undefined> {
  const said: { heading: Heading; row: Row }[] = [];
  for (const row of [...remarks, ...page.titles]) {
    const isCells = row.key === squash(CELLS);
    const heading = readHeading(isCells ? row.value : row.label, outputs);
    if (isCells && (!heading || heading.unknownUnit)) {
      const example = writeHeading(outputs[0]!);
      return refuseRow(
        row,
        `${quote(row.value)} is not a figure of this table, such as "${example}".`,
      );
    }
    if (!heading || (!heading.unit && !isCells)) continue;
    const earlier = said.find((each) => each.heading.name === heading.name && each.heading.unit);
    if (earlier && heading.unit && earlier.heading.unit !== heading.unit) {
      const { label } = FIELDS[heading.name];
      return refuseRow(row, `${label} has another unit here than in ${rowName(earlier.row)}.`);
    }
    said.push(earlier ?? { heading, row });
  }
  return ok(said.pop()?.heading ?? (outputs.length === 1 ? { name: outputs[0]! } : undefined));
}
