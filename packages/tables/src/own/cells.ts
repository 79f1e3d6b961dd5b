import { parseTypedNumber } from '@turboprop/aero';
import { ok, STORED_UNITS, type Result } from '@turboprop/domain';
import { FIELDS, leastPossible } from './fields.ts';
import { showField } from './grid.ts';
import { findUnit, isLarge, toStored, type Heading, type UnitContext } from './headings.ts';
import { quote, refuseCell, rowName, type Row } from './sheet.ts';

const BLANK = /^([-−–—‑]*|n\/?a)$/i;
/** Nearly every cell is this, and needs no more thought. */
const WHOLE = /^-?\d{1,9}$/;
/** So is this, which cannot be thousands. */
const DECIMAL = /^-?\d{1,9}\.(\d{1,2}|\d{4,20})$/;
const SCIENTIFIC = /^-?\d+([.,]\d+)?e[-+]?\d{1,2}$/i;
const WITH_UNIT = /^([-−–+]?[\d\s.,'’]*\d)\s*([^\d\s.,].*)?$/;
/** "12,500" or "12.500": thousands in one country, a decimal in another. */
const EITHER_WAY = /^[-−–+]?[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_MARK = /^[-−–+]?[\d\s.,'’]*\d([.,])\d+$/;
const GROUPS_ONLY = /^[-−–+]?\d{1,3}([.,])\d{3}(\1\d{3})+$/;
const LONGEST_NUMBER = 40;

const isBlank = (text: string): boolean => BLANK.test(text);

/** The words that manuals print in place of a figure. */
function spellOut(text: string, { name }: Heading): string {
  if (name === 'pressureAltitudeFt') return text.replace(/^(s\.?l\.?|sea level)$/i, '0');
  if (name === 'isaDevC') return text.replace(/^isa$/i, '0').replace(/^isa\s*([-−–+])\s*/i, '$1');
  return text;
}

/** The first cell to use each decimal mark in a way that leaves no doubt. */
function findDecimalMarks(rows: readonly Row[], columns: readonly number[]) {
  const marks = new Map<string, string>();
  for (const row of rows) {
    for (const column of columns) {
      const text = row.cells[column] ?? '';
      if (!text.includes(',') && (marks.has('.') || !text.includes('.'))) continue;
      const mark = text.length <= LONGEST_NUMBER && DECIMAL_MARK.exec(text)?.[1];
      if (!mark || marks.has(mark) || EITHER_WAY.test(text) || GROUPS_ONLY.test(text)) continue;
      marks.set(mark, `${quote(text)} in ${rowName(row)}`);
    }
  }
  return marks;
}

export interface CellReader {
  /** A cell's figure in the stored unit, or null for a blank. */
  read(row: Row, column: number, heading: Heading): Result<number | null>;
  /** The columns that were read in the assumed unit, since neither heading nor cell named one. */
  assumed: Set<Heading['name']>;
}

/** Reads the numbers of one table, whose `columns` of `headers` and `body` show its decimal mark. */
export function createCellReader(
  headers: readonly Row[],
  body: readonly Row[],
  columns: readonly number[],
  context: UnitContext,
): CellReader {
  const rows = [...headers, ...body];
  const marks = findDecimalMarks(rows, columns);
  const marksByColumn = new Map<number, typeof marks>();
  const assumed: CellReader['assumed'] = new Set();
  /** For each column whose heading names no unit, what 1 was worth in its last cell. */
  const worthOfOne = new Map<Heading['name'], number>();

  /** Why "12.500" cannot be read here, if it cannot. */
  function doubtAbout(mark: string, row: Row, column: number, large: boolean) {
    if (marks.size > 1) {
      const both = [...marks.values()].join(' and ');
      return `could be thousands or a decimal, since the file has both ${both}`;
    }
    if (!large || !marks.has(mark)) return undefined;
    // Decimals in the time column are no proof that an altitude of "5.000" is five feet.
    if (!marksByColumn.has(column)) marksByColumn.set(column, findDecimalMarks(rows, [column]));
    if (!headers.includes(row) && marksByColumn.get(column)!.has(mark)) return undefined;
    return `could be thousands, or a decimal like ${marks.get(mark)}. Type it without a thousands separator`;
  }

  /** A unit beside only some cells, as in "32 °F, 50, 68", leaves that of the others in doubt. */
  function changesUnit({ name, unit }: Heading, value: number): boolean {
    if (value === 0 && name !== 'oatC') return false;
    const worth = toStored({ name, unit }, 1, context);
    const before = worthOfOne.get(name) ?? worth;
    worthOfOne.set(name, worth);
    return worth !== before;
  }

  function read(row: Row, column: number, heading: Heading): Result<number | null> {
    const text = row.cells[column] ?? '';
    const { name } = heading;
    const refuse = (cause: string) =>
      refuseCell(row, column, `${FIELDS[name].label} ${quote(text)} ${cause}.`);
    let value: number;
    let { unit } = heading;

    if (WHOLE.test(text) || DECIMAL.test(text)) value = Number(text) + 0;
    else if (isBlank(text)) return ok(null);
    else if (SCIENTIFIC.test(text)) value = Number(text.replace(',', '.'));
    else {
      const parts = text.length <= LONGEST_NUMBER && WITH_UNIT.exec(spellOut(text, heading));
      const [, digits = '', suffix] = parts || [];
      const ownUnit = suffix === undefined ? undefined : findUnit(name, suffix);
      if (suffix !== undefined && !ownUnit) return refuse('is not a number');
      if (ownUnit && unit && ownUnit !== unit) return refuse('is not in the unit of its heading');
      unit ??= ownUnit;
      const mark = EITHER_WAY.exec(digits)?.[1];
      const large = isLarge({ name, unit });
      const doubt = mark && doubtAbout(mark, row, column, large);
      if (doubt) return refuse(doubt);
      const isThousands = mark && (marks.size > 0 ? !marks.has(mark) : large);
      const number = parseTypedNumber(digits, isThousands ? 'large' : 'small');
      if (!number.success) return refuse('is not a number');
      value = number.data;
    }
    if (!heading.unit && changesUnit({ name, unit }, value)) {
      return refuse('may not be in the unit of the cells before it. Put the unit in the heading');
    }

    if (!unit || unit.assumes) assumed.add(name);
    const stored = toStored({ name, unit }, value, context);
    if (stored >= leastPossible(name)) return ok(stored);
    const least = showField(name, leastPossible(name), STORED_UNITS);
    return refuse(`cannot be right: it is less than ${least}`);
  }

  return { read, assumed };
}
