import { invalid, ok, type Result } from '@turboprop/domain';
import Papa from 'papaparse';
import { MAX_CELLS } from './grid.ts';
import { namedColumns, TOP_ROWS } from './header.ts';
import {
  EMPTY_FILE,
  FILE_TOO_LARGE,
  isPlainNumber,
  MAX_FILE_BYTES,
  TOO_MANY_CELLS,
  type Row,
  type Sheet,
} from './sheet.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const TOP_CHARACTERS = 200_000;

function split(text: string, delimiter: string, rows: number) {
  // The parser takes no space before a quoted cell, nor after one that ends the text.
  const unpadded = text.includes(' "')
    ? text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"')
    : text;
  return Papa.parse<string[]>(`${unpadded}\n`, { delimiter, newline: '\n', preview: rows });
}

const tidy = (cells: string[]) => cells.map((cell) => cell.trim());

/**
 * Titles and decimal commas defeat a guess by counting, so the header decides the delimiter. With
 * no heading to go by, it is the first that cuts rows into figures.
 */
function findDelimiter(text: string): string {
  const top = text.slice(0, TOP_CHARACTERS);
  const tried = DELIMITERS.filter((delimiter) => top.includes(delimiter)).map((delimiter) => {
    const rows = split(top, delimiter, TOP_ROWS).data.map(tidy);
    return {
      delimiter,
      named: Math.max(...rows.map(namedColumns)),
      hasFigures: rows.some((cells) => cells.filter(isPlainNumber).length > 1),
    };
  });
  const most = Math.max(0, ...tried.map(({ named }) => named));
  const best = tried.find(({ named, hasFigures }) => (most > 0 ? named === most : hasFigures));
  return best?.delimiter ?? ',';
}

/** Prose is put together again where the delimiter cut it. */
function rejoined(untidy: string[], cells: string[], delimiter: string): string {
  const filled = cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
  return untidy
    .slice(filled[0], filled[filled.length - 1]! + 1)
    .join(delimiter)
    .trim();
}

const linesWithFigures = (text: string): number => text.match(/\d.*/g)?.length ?? 0;

/** Cuts a CSV file, or cells pasted from a spreadsheet, into rows. */
export function readCsv(saved: string): Result<Sheet> {
  if (saved.length > MAX_FILE_BYTES) return invalid(FILE_TOO_LARGE);
  if (saved.trim() === '') return invalid(EMPTY_FILE);
  if (saved.includes('\0')) {
    return invalid(
      'This is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8" or as an .xlsx workbook.',
    );
  }
  const text = saved.replace(/\r\n?/g, '\n');
  if (linesWithFigures(text) > MAX_CELLS + TOP_ROWS) return invalid(TOO_MANY_CELLS);
  const delimiter = findDelimiter(text);
  // Allows for an empty row after each row of the largest table.
  const mostRows = 2 * MAX_CELLS + TOP_ROWS;
  const { data, errors } = split(text, delimiter, mostRows + 1);
  if (data.length > mostRows) return invalid(TOO_MANY_CELLS);
  if (errors[0]) {
    return invalid(`Row ${(errors[0].row ?? 0) + 1}: a quotation mark is misplaced or not closed.`);
  }
  const rows: Row[] = [];
  data.forEach((untidy, index) => {
    const cells = tidy(untidy);
    if (!cells.some(Boolean)) return;
    const hasWords = cells.some((cell) => /[a-z]/i.test(cell));
    const line = hasWords ? rejoined(untidy, cells, delimiter) : undefined;
    rows.push({ number: index + 1, cells, text: line });
  });
  return rows.length > 0 ? ok({ rows }) : invalid(EMPTY_FILE);
}
