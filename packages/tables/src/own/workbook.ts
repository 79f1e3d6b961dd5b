import { invalid, ok, type Result } from '@turboprop/domain';
import { unzipSync } from 'fflate';
import { readXlsx, type Cell, type Sheet as Worksheet } from 'hucre/xlsx';
import { EMPTY_FILE, FILE_TOO_LARGE, MAX_FILE_BYTES, type Row, type Sheet } from './sheet.ts';

const MAX_UNPACKED_MB = 40;
const MAX_SHEETS = 200;

/** A true number is never thousands, so 12.125 is written in a way that leaves no doubt. */
const numberText = (value: number): string =>
  String(Number(value.toPrecision(12))).replace(/\.\d{3}$/, '$&0');

/** A cell as the pilot sees it, but unrounded: with the percent sign or the unit of its format. */
function cellText(value: Cell['value'], cell?: Cell): string {
  if (value === null) return cell?.formula ? `=${cell.formula}` : '';
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return String(value).trim();
  const format = cell?.style?.numFmt?.split(';')[0] ?? '';
  if (/[0#] ?%/.test(format)) return `${numberText(value * 100)} %`;
  const [, literal = ''] = /[0#]((?:"[^"]*"|\\.|[ °])+)$/.exec(format) ?? [];
  return `${numberText(value)} ${literal.replace(/["\\]/g, '')}`.trim();
}

/**
 * A merged cell stands in each of its rows, and a merged figure in each of its columns. Words
 * merged across columns stay in the first, as a CSV file has them.
 */
function cellsOf({ rows, cells, merges = [] }: Worksheet): string[][] {
  const texts = rows.map((row, r) =>
    row.map((value, c) => cellText(value, cells?.get(`${r},${c}`))),
  );
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const text = texts[startRow]?.[startCol];
    if (!text) continue;
    const lastColumn = typeof rows[startRow]![startCol] === 'number' ? endCol : startCol;
    for (const row of texts.slice(startRow, endRow + 1)) row.fill(text, startCol, lastColumn + 1);
  }
  return texts;
}

function unpackedBytes(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((total += originalSize), false) });
  return total;
}

/** The visible sheets of an .xlsx workbook that hold anything. */
export async function readWorkbook(bytes: Uint8Array): Promise<Result<Sheet[]>> {
  if (bytes.length > MAX_FILE_BYTES) return invalid(FILE_TOO_LARGE);
  let worksheets: Worksheet[];
  try {
    if (unpackedBytes(bytes) > MAX_UNPACKED_MB * 2 ** 20) {
      return invalid(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Split it in two.`);
    }
    const isVisible = ({ hidden, veryHidden }: Partial<Worksheet>) => !hidden && !veryHidden;
    worksheets = (await readXlsx(bytes, { readStyles: true, sheets: isVisible })).sheets;
  } catch {
    return invalid(
      'This workbook cannot be opened: it is damaged, has a password, or is of an older kind. Save it again as .xlsx.',
    );
  }
  if (worksheets.length > MAX_SHEETS) {
    return invalid(`A workbook may have at most ${MAX_SHEETS} sheets.`);
  }
  const sheets = worksheets.flatMap((worksheet) => {
    const sheet = worksheets.length > 1 ? worksheet.name : undefined;
    const rows = cellsOf(worksheet)
      .map((cells, index): Row => ({ number: index + 1, cells, sheet }))
      .filter(({ cells }) => cells.some(Boolean));
    return rows.length > 0 ? [{ name: worksheet.name, rows }] : [];
  });
  return sheets.length > 0 ? ok(sheets) : invalid(EMPTY_FILE);
}
