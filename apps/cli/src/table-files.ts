import { readFile, stat } from 'node:fs/promises';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { invalid, ok, type Result, type Variant } from '@turboprop/domain';
import {
  FILE_TOO_LARGE,
  importTable,
  isWorkbookName,
  MAX_FILE_BYTES,
  openSheets,
  readCsv,
  reviewTable,
  slotKey,
  slotTitle,
  tablesOf,
  unreadSheet,
  withGrid,
  type Answers,
  type Chosen,
  type Contents,
  type Finding,
  type Grid,
  type Sheet,
  type TableFile,
} from '@turboprop/tables/own';

/** A CSV file as its one sheet, or a workbook as its sheets. */
export async function readSheets(path: string): Promise<Result<Sheet[]>> {
  let bytes: Uint8Array;
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) return invalid(FILE_TOO_LARGE);
    bytes = await readFile(path);
  } catch (error) {
    return invalid((error as Error).message);
  }
  if (isWorkbookName(path)) return (await import('@turboprop/tables/workbook')).readWorkbook(bytes);
  const sheet = readCsv(new TextDecoder().decode(bytes));
  return sheet.success ? ok([sheet.data]) : sheet;
}

interface CheckedTable {
  file: TableFile;
  grid: Grid;
  findings: Finding[];
}

export interface CheckOptions {
  chosen?: Chosen;
  answers?: Answers;
  /** The names of the only sheets to read. */
  only?: string[];
}

/** Reads each table of a file as the app's import would. */
export async function checkTableFile(
  path: string,
  { chosen = {}, answers, only }: CheckOptions = {},
): Promise<Result<CheckedTable[]>> {
  const read = await readSheets(path);
  if (!read.success) return read;
  const absent = only?.find((wanted) => !read.data.some(({ name }) => name === wanted));
  if (absent !== undefined) return invalid(`There is no sheet "${absent}".`);
  const sheets = openSheets(
    read.data.filter(({ name }) => !only || only.includes(name!)),
    chosen,
  );
  const unread = unreadSheet(sheets);
  if (unread) return invalid(unread);
  const files = tablesOf(sheets);
  if (files.length === 0) return invalid('No sheet holds a table with a header row.');
  const tables: CheckedTable[] = [];
  for (const file of files) {
    const modelled = await loadBundledPerformance(file.variant);
    const imported = importTable(file, modelled.airframe, { answers });
    if (!imported.success) return imported;
    const findings = reviewTable(file, imported.data, modelled).findings.map((finding) =>
      files.length > 1
        ? { ...finding, message: `${slotTitle(file)}: ${finding.message}` }
        : finding,
    );
    tables.push({ file, grid: imported.data.grid, findings });
  }
  for (const { name } of sheets.filter(({ opened }) => !opened)) {
    tables[0]!.findings.push({
      level: 'note',
      message: `Sheet "${name}" holds no table and was left out.`,
    });
  }
  return ok(tables);
}

/** What one file gives to a set, and the likely errors in it. */
export interface ManualFile {
  slots: { key: string; variant: Variant; contents: Contents }[];
  cautions: string[];
}

/** A table that names no manual takes `label` for its name. */
export async function readManualFile(path: string, label: string): Promise<Result<ManualFile>> {
  const checked = await checkTableFile(path);
  if (!checked.success) return checked;
  return ok({
    slots: checked.data.map(({ file, grid }) => {
      const { variant, manual = { name: label, revision: '' } } = file;
      const contents = withGrid({ ...manual, variant, tables: [] }, file, grid);
      return { key: slotKey(file), variant, contents };
    }),
    cautions: checked.data
      .flatMap(({ findings }) => findings)
      .flatMap(({ level, message }) => (level === 'caution' ? [message] : [])),
  });
}
