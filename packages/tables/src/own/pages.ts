import { invalid, ok, type Result } from '@turboprop/domain';
import { captionsOf, findHeaders, startsAsValue, type Header } from './header.ts';
import { squash } from './headings.ts';
import {
  filledCells,
  isComment,
  isPlainNumber,
  MAX_FILE_BYTES,
  refuseRow,
  textOf,
  TOO_MANY_CELLS,
  type Row,
  type Sheet,
} from './sheet.ts';

export const NO_HEADER =
  'No header row was found. Name each column, as in "Pressure altitude (ft)" or "Weight (lb)".';

/** A title, or a line such as "# Flaps: approach" in one cell or in two. */
export interface Remark extends Row {
  label: string;
  /** The label, squashed. */
  key: string;
  value: string;
}

/** Rows of figures under one header and one title. */
export interface Page {
  /** What stands between the figures of the page before and these, footnotes aside. */
  titles: Remark[];
  header: Header;
  body: Row[];
}

/** A sheet, read as pages one below the other. */
export interface Spreadsheet {
  /** What holds for every page: all that is above the first header, and rows that start with #. */
  remarks: Remark[];
  pages: Page[];
  /** Prose among or below the figures. */
  footnotes: Row[];
}

export function toRemark(row: Row): Remark {
  const first = filledCells(row)[0]!;
  const label = first.split(':')[0]!;
  const value = textOf(row)
    .slice(label.length)
    .replace(/^\s*:?[\s,;|]*/, '');
  return { ...row, label, key: squash(label), value };
}

/** A row of dashes, as under a header. */
const isRule = ({ cells }: Row) => cells.every((cell) => /^[-–—:=]*$/.test(cell));

const isFootnote = (row: Row) => /^([*(`†]|notes?\b)/i.test(filledCells(row)[0]!);

/** A title or a footnote, as against a row of figures that may have a slip in it. */
function isProse(row: Row, header: Header): boolean {
  if (!/[a-z`]/i.test(row.cells.join())) return false;
  const filled = filledCells(row);
  const width = filledCells(header.row).length;
  if (/^\d[\d\s.,]*(lbs?|kg|pounds|ft)$/i.test(textOf(row))) return filled.length < width;
  if (!/^[*(`†]|^[a-z]{3}/i.test(filled[0]!)) return false;
  if (filled.length === 1) return true;
  if (startsAsValue(filled[0]!) || squash(filled[0]!) === 'isa') return false;
  const isCutShort = row.cells.length < header.row.cells.length || filled.length < 3;
  return (isCutShort && filled.length < width) || !filled.some(isPlainNumber);
}

const isFigures = ({ cells }: Row) =>
  !isComment(cells) && cells.filter(isPlainNumber).length > Math.max(1, cells.length / 2);

/** A page starts at each header, and at each title among the figures. */
export function readPages({ name, rows }: Sheet): Result<Spreadsheet> {
  const headers = findHeaders(rows);
  const [first] = headers;
  if (!first) return invalid(NO_HEADER);
  if (first.row.cells.length * rows.length > MAX_FILE_BYTES) return invalid(TOO_MANY_CELLS);
  const top = rows.slice(0, first.start);
  const stray = top.find(isFigures);
  if (stray) {
    return refuseRow(stray, `figures stand above the header, which is row ${first.row.number}.`);
  }

  const remarks = [...top, ...captionsOf(first)].map(toRemark);
  const sheet: Spreadsheet = { remarks, pages: [], footnotes: [] };
  let titles: Row[] = name === undefined ? [] : [{ number: 0, cells: [name], sheet: name }];
  titles.push(...top.filter((row) => !isFootnote(row)));
  headers.forEach((header, index) => {
    titles.push(...captionsOf(header));
    let page: Page | undefined;
    for (const row of rows.slice(header.end, headers[index + 1]?.start)) {
      if (isRule(row)) continue;
      if (isComment(row.cells)) {
        remarks.push(toRemark(row));
        titles.push(row);
      } else if (isProse(row, header)) {
        (isFootnote(row) ? sheet.footnotes : titles).push(row);
      } else {
        if (!page || titles.length > 0) {
          sheet.pages.push((page = { titles: titles.map(toRemark), header, body: [] }));
          titles = [];
        }
        page.body.push(row);
      }
    }
  });
  if (sheet.pages.length === 0)
    sheet.pages.push({ titles: titles.map(toRemark), header: first, body: [] });
  sheet.footnotes.push(...titles.filter(({ cells }) => !isComment(cells)));
  return ok(sheet);
}
