import { FIELDS, type FieldName } from './fields.ts';
import { isUnit, readHeading, squash } from './headings.ts';
import { filledCells, isComment, isPlainNumber, type Row } from './sheet.ts';

/** The first header is looked for in this much of the top. */
export const TOP_ROWS = 60;
const TOP_COLUMNS = 40;
const MOST_STACKED = 3;

export interface Header {
  /** The row that names the most columns. */
  row: Row;
  /** That row with those above and below it that belong to it, from the top. */
  stack: Row[];
  /** Where it lies among the sheet's rows. */
  start: number;
  end: number;
}

const ALL_FIELDS = Object.keys(FIELDS) as FieldName[];
const AXES: FieldName[] = ['pressureAltitudeFt', 'oatC', 'isaDevC', 'weightLb', 'referenceFt'];

const names = (cell: string, fields = ALL_FIELDS) =>
  cell.split('\\').filter((part) => readHeading(part, fields)).length;

/** How many columns a row names, if it could be a header. */
export function namedColumns(cells: string[]): number {
  const filled = cells.slice(0, TOP_COLUMNS).filter(Boolean);
  if (filled.length < 2 || isComment(cells)) return 0;
  return filled.reduce((count, cell) => count + (isPlainNumber(cell) ? 0 : names(cell)), 0);
}

/** Whether a cell starts as a value of an axis does: "20 °C", "ISA+10" or "S.L.". */
export const startsAsValue = (cell: string): boolean =>
  /^([-−–+]? ?\d|isa ?[-−–+] ?\d|(s\.?l\.?|sea level)( |$))/i.test(cell);

const isValue = (cell: string) => startsAsValue(cell) && (isPlainNumber(cell) || !names(cell));
const valueCount = ({ cells }: Row) => cells.filter(isValue).length;
const leftOf = ({ cells }: Row) => cells.findIndex(Boolean);

/** With no heading that is understood, the header is whatever stands above the first figures. */
function guessHeader(top: Row[]): Header | undefined {
  const isFigures = (row: Row) => !isComment(row.cells) && valueCount(row) > 1;
  const left = Math.min(...top.filter(isFigures).map(leftOf));
  const first = top.findIndex((row) => isFigures(row) && isValue(row.cells[left]!));
  if (first < 0) return undefined;
  const above = top[first - 1];
  if (above && filledCells(above).length > 1 && !isComment(above.cells)) {
    return { row: above, stack: [above], start: first - 1, end: first };
  }
  const blank = { ...top[first]!, cells: top[first]!.cells.map(() => ''), text: undefined };
  return { row: blank, stack: [blank], start: first, end: first };
}

/** Whether `upper` is a caption or values over the columns of `lower`, or the first half of their names. */
function standsAbove(upper: Row, lower: Row): boolean {
  if (upper.number !== lower.number - 1 || isComment(upper.cells)) return false;
  const below = filledCells(lower);
  if (valueCount(upper) > 0) {
    const repeatsFigures = new Set(below).size < below.length;
    const overBlanks = upper.cells.every((cell, index) => !isValue(cell) || !lower.cells[index]);
    return valueCount(upper) > 1 && valueCount(lower) === 0 && (repeatsFigures || overBlanks);
  }
  const [left, lowerLeft] = [leftOf(upper), leftOf(lower)];
  const isMerged = left < lowerLeft || upper.cells[left] === lower.cells[left];
  if (isMerged) return names(upper.cells[left]!) > 0;
  return left > lowerLeft || filledCells(upper).length * 2 >= Math.max(4, below.length);
}

/** Whether `lower` holds the units, the figures' names or the values that go with `upper`. */
function standsBelow(lower: Row, upper: Row, hasValues: boolean): boolean {
  if (isComment(lower.cells)) return false;
  const left = leftOf(upper);
  const corner = lower.cells[left] ?? '';
  if (valueCount(lower) === 0) {
    const continues = (cell: string, index: number) =>
      isUnit(cell) || (index !== left && names(cell)) || names(`${upper.cells[index]} ${cell}`);
    return lower.cells.some((cell, index) => squash(cell) !== '' && continues(cell, index));
  }
  const spansColumns = lower.cells.some((cell, index) => isValue(cell) && !upper.cells[index]);
  return (
    !hasValues && spansColumns && (corner === '' || corner === upper.cells[left] || isUnit(corner))
  );
}

/** The header around `index`, as merged cells and a row of units stack it. It starts at `top` or later. */
function headerAt(rows: Row[], index: number, top: number): Header {
  const row = rows[index]!;
  let [start, end] = [index, index + 1];
  const highest = Math.max(top, index - MOST_STACKED);
  while (start > highest && standsAbove(rows[start - 1]!, rows[start]!)) start--;
  const lowest = Math.min(rows.length, end + MOST_STACKED);
  const hasValues = () => rows.slice(start, end).some(valueCount);
  while (end < lowest && standsBelow(rows[end]!, row, hasValues())) end++;
  return { row, stack: rows.slice(start, end), start, end };
}

/** The first row that names the most columns. */
function firstHeader(rows: Row[]): Header | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map((row) => {
    const named = namedColumns(row.cells);
    // "Weight, 12500" is a title, unless nothing else names as much.
    return named > 0 && filledCells(row).length > 2 ? named + 0.5 : named;
  });
  const best = Math.max(0, ...scores);
  return best > 0 ? headerAt(rows, scores.indexOf(best), 0) : guessHeader(top);
}

function headsAnotherPage(row: Row, header: Row): boolean {
  if (isPlainNumber(row.cells.find(Boolean)!) || isComment(row.cells)) return false;
  if (squash(row.cells.join()) === squash(header.cells.join())) return true;
  const filled = filledCells(row);
  if (filled.length < Math.min(3, filledCells(header).length)) return false;
  // A comma cuts a title such as "Weight, 12,500 lb" into as many cells as a header has.
  if (filled.length < 4 && /\d\s*(lbs?|kg|ft)$/i.test(filled[filled.length - 1]!)) return false;
  return filled.some((cell) => squash(cell) !== 'isa' && names(cell, AXES) > 0);
}

/** The header of each page of a sheet, from the top. */
export function findHeaders(rows: Row[]): Header[] {
  let last = firstHeader(rows);
  if (!last) return [];
  const headers = [last];
  for (let index = last.end; index < rows.length; index++) {
    if (!headsAnotherPage(rows[index]!, last.row)) continue;
    headers.push((last = headerAt(rows, index, last.end)));
    index = last.end - 1;
  }
  return headers;
}

/** The rows of a header that could be titles too, as a caption over the figures is. */
export const captionsOf = ({ row, stack }: Header): Row[] =>
  stack.filter((each) => each !== row && valueCount(each) === 0);
