import { formatNumber } from '@turboprop/aero';
import { invalid, ok, type Refusal, type Result } from '@turboprop/domain';
import Papa from 'papaparse';
import { FIELDS, type FieldName } from './fields.ts';
import { MAX_CELLS } from './grid.ts';
import { readHeading, squash } from './headings.ts';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE = 'This file is larger than 5 MB, which is more than any table needs.';
export const TOO_MANY_CELLS = `A table may have at most ${formatNumber(MAX_CELLS)} cells.`;

const DELIMITERS = ['\t', ';', ',', '|'];
/** The header is looked for in this much of the top. */
const TOP = { rows: 60, characters: 200_000, columns: 40 };

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A title, or a line such as "# Flaps: approach" in one cell or in two. */
export interface Remark extends Row {
  label: string;
  /** The label, squashed. */
  key: string;
  value: string;
}

/** A file or a paste, cut into cells. */
export interface Spreadsheet {
  /** Titles and notes: all that is above the header, and rows that start with #. */
  remarks: Remark[];
  header: Row;
  /** The rows below the header, without the empty ones. */
  body: Row[];
}

export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

export const refuseCell = (row: Row, column: number, cause: string): Refusal =>
  invalid(`Row ${row.number}, column ${columnLetter(column)}: ${cause}`);

/** A cell's text in quotation marks, cut short for a message. */
export const quote = (text: string): string =>
  JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

const ALL_FIELDS = Object.keys(FIELDS) as FieldName[];
/** A spreadsheet's error in any language: #REF!, #NV or #####. */
const ERROR_CELL = /^#[^\s\d:a-z-][^\s:a-z]+$/;

/** An error stands where a figure should be, so a row that starts with one is no remark. */
function isRemark(cells: string[]): boolean {
  if (!cells.find(Boolean)?.startsWith('#')) return false;
  const [first, second] = cells.filter(Boolean);
  return !(ERROR_CELL.test(first!) && /\d/.test(second ?? ''));
}

const isFigures = (cells: string[]) =>
  cells.filter((cell) => /^[-−]?\d[\d\s.,]*$/.test(cell)).length > Math.max(1, cells.length / 2);

/** Counts the columns that a row names, and a little for values across the top beside them. */
function headerScore(cells: string[]): number {
  if (isRemark(cells)) return 0;
  const filled = cells.slice(0, TOP.columns).filter(Boolean);
  const named = filled
    .flatMap((cell) => cell.split('\\'))
    .filter((part) => readHeading(part, ALL_FIELDS)).length;
  return named > 0 && filled.length > 1 ? named + filled.length / 100 : 0;
}

function split(text: string, delimiter: string, rows: number) {
  // The parser takes no space before a quoted cell, nor after one that ends the text.
  const unpadded = `${text}\n`.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"');
  return Papa.parse<string[]>(unpadded, { delimiter, newline: '\n', preview: rows });
}

const tidy = (cells: string[]) => cells.map((cell) => cell.trim());

/** A remark is prose, so it is put together again where the delimiter cut it. */
function toRemark(row: Row, untidy: string[], delimiter: string): Remark {
  const filled = row.cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
  const [first, ...rest] = untidy.slice(filled[0], filled[filled.length - 1]! + 1);
  const [label, ...afterColon] = first!.split(':');
  const start = afterColon.join(':');
  const value = [...(start.trim() ? [start] : []), ...rest].join(delimiter).trim();
  return { ...row, label: label!, key: squash(label!), value };
}

/** Titles and decimal commas defeat a guess by counting, so the header decides the delimiter. */
function findHeader(text: string) {
  let best = { score: 0, delimiter: '', index: 0 };
  for (const delimiter of DELIMITERS) {
    split(text.slice(0, TOP.characters), delimiter, TOP.rows).data.forEach((cells, index) => {
      const score = headerScore(tidy(cells));
      if (score > best.score) best = { score, delimiter, index };
    });
  }
  return best.score > 0 ? best : undefined;
}

const linesWithFigures = (text: string): number => text.match(/\d.*/g)?.length ?? 0;

export function readSheet(saved: string): Result<Spreadsheet> {
  if (saved.length > MAX_FILE_BYTES) return invalid(FILE_TOO_LARGE);
  if (saved.trim() === '') return invalid('There is nothing to read: the file is empty.');
  if (saved.includes('\0')) {
    return invalid('This is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".');
  }
  const text = saved.replace(/\r\n?/g, '\n');
  if (linesWithFigures(text) > MAX_CELLS + TOP.rows) return invalid(TOO_MANY_CELLS);
  const found = findHeader(text);
  if (!found) {
    return invalid(
      'No header row was found. Name each column, as in "Pressure altitude (ft)" or "Weight (lb)".',
    );
  }
  // Allows for an empty row after each row of the largest table.
  const mostRows = 2 * MAX_CELLS + TOP.rows;
  const { data: rows, errors } = split(text, found.delimiter, mostRows + 1);
  if (rows.length > mostRows) return invalid(TOO_MANY_CELLS);
  if (errors[0]) {
    return invalid(`Row ${(errors[0].row ?? 0) + 1}: a quotation mark is misplaced or not closed.`);
  }
  const header = { number: found.index + 1, cells: tidy(rows[found.index]!) };
  if (header.cells.length * rows.length > MAX_FILE_BYTES) return invalid(TOO_MANY_CELLS);
  const sheet: Spreadsheet = { remarks: [], header, body: [] };
  rows.forEach((untidy, index) => {
    const row = { number: index + 1, cells: tidy(untidy) };
    if (index === found.index || !row.cells.some(Boolean)) return;
    if (index > found.index && !isRemark(row.cells)) sheet.body.push(row);
    else sheet.remarks.push(toRemark(row, untidy, found.delimiter));
  });
  const stray = sheet.remarks.find(({ cells }) => !isRemark(cells) && isFigures(cells));
  if (stray) {
    return invalid(
      `Row ${stray.number}: figures stand above the header, which is row ${header.number}.`,
    );
  }
  return ok(sheet);
}
