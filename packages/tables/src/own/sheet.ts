import { formatNumber } from '@turboprop/aero';
import { invalid, type Refusal } from '@turboprop/domain';
import { MAX_CELLS } from './grid.ts';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE = 'This file is larger than 5 MB, which is more than any table needs.';
export const TOO_MANY_CELLS = `A table may have at most ${formatNumber(MAX_CELLS)} cells.`;
export const EMPTY_FILE = 'There is nothing to read: the file is empty.';

export interface Row {
  /** As a spreadsheet numbers it. What the pilot says beside the file has the number 0. */
  number: number;
  cells: string[];
  /** The sheet's name, in a workbook of several. */
  sheet?: string;
  /** The row as one line, if it is prose that a delimiter has cut into cells. */
  text?: string;
}

/** A CSV file, a paste or one sheet of a workbook, cut into cells and without its empty rows. */
export interface Sheet {
  name?: string;
  rows: Row[];
}

export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** A cell's text in quotation marks, cut short for a message. */
export const quote = (text: string): string =>
  JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

/** "row 3", or `sheet "ISA", row 3`. */
export const rowName = ({ number, sheet }: Row): string =>
  [sheet !== undefined && `sheet ${quote(sheet)}`, number > 0 && `row ${number}`]
    .filter(Boolean)
    .join(', ') || 'your answer';

export const cellName = (row: Row, column: number): string =>
  `${rowName(row)}, column ${columnLetter(column)}`;

export const capitalised = (text: string): string => text[0]!.toUpperCase() + text.slice(1);

export const refuseRow = (row: Row, cause: string): Refusal =>
  invalid(`${capitalised(rowName(row))}: ${cause}`);

export const refuseCell = (row: Row, column: number, cause: string): Refusal =>
  invalid(`${capitalised(cellName(row, column))}: ${cause}`);

export const filledCells = ({ cells }: Pick<Row, 'cells'>): string[] => cells.filter(Boolean);

export const textOf = (row: Row): string => row.text ?? filledCells(row).join(' ');

export const isPlainNumber = (cell: string): boolean => /^[-−–+]? ?\d[\d\s.,]*$/.test(cell);

/** A spreadsheet's error in any language: #REF!, #NV or #####. */
const ERROR_CELL = /^#[^\s\d:a-z-][^\s:a-z]+$/;

/** An error stands where a figure should be, so a row that starts with one is no comment. */
export function isComment(cells: string[]): boolean {
  if (!cells.find(Boolean)?.startsWith('#')) return false;
  const [first, ...others] = cells.filter(Boolean);
  return !(ERROR_CELL.test(first!) && others.some((cell) => /\d/.test(cell)));
}
