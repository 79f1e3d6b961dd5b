import { invalid, ok, type Result } from '@turboprop/domain';
import { readCsv } from './csv.ts';
import type { Finding } from './grid.ts';
import { squash } from './headings.ts';
import { identifySheet, type Chosen, type Identity } from './identity.ts';
import { NO_HEADER, readPages, type Spreadsheet } from './pages.ts';
import { FORMAT } from './remarks.ts';
import type { Sheet } from './sheet.ts';
import { slotKey } from './slots.ts';

/** Pages that are cut into cells, and known to be of one table of one variant. */
export interface TableFile extends Identity {
  sheets: Spreadsheet[];
  /** What the titles said that the pilot should know. */
  findings: Finding[];
  /** The manual and its revision, where the file names them. */
  manual?: { name: string; revision: string };
}

function openSheet(sheet: Sheet, chosen: Chosen, usual?: Chosen): Result<TableFile> {
  const read = readPages(sheet);
  if (!read.success) return read;
  const stated = (wanted: string) => read.data.remarks.find(({ key }) => key === wanted)?.value;
  if (Number(stated(squash(FORMAT.label))) > FORMAT.version) {
    return invalid('This file is from a newer version of the app. Update the app to read it.');
  }
  const identity = identifySheet({ chosen, usual, sheet: read.data });
  if (!identity.success) return identity;
  const name = stated('source');
  const manual = name ? { name, revision: stated('revision') ?? '' } : undefined;
  return ok({ ...identity.data, sheets: [read.data], manual });
}

/** Opens a CSV file or a paste, which holds one table. */
export function openTableFile(text: string, chosen: Chosen = {}): Result<TableFile> {
  const sheet = readCsv(text);
  return sheet.success ? openSheet(sheet.data, chosen) : sheet;
}

/** The table that the pilot says a sheet is for, by the sheet's place, or null to leave it out. */
export type SheetChoices = Record<number, Chosen | null>;

export interface OpenedSheet {
  name?: string;
  /** Undefined for a sheet that is left out, or that holds no table. */
  opened?: Result<TableFile>;
}

/**
 * Finds the table that each sheet is a page of. A lone sheet must agree with `chosen`. Among
 * several, a sheet's own title comes first, and `chosen` stands in for what it does not say.
 */
export function openSheets(
  sheets: Sheet[],
  chosen: Chosen,
  choices: SheetChoices = {},
): OpenedSheet[] {
  return sheets.map((sheet, index) => {
    const { name } = sheet;
    const choice = choices[index];
    if (choice === null) return { name };
    if (sheets.length === 1) return { name, opened: openSheet(sheet, { ...chosen, ...choice }) };
    const opened = openSheet(sheet, { variant: chosen.variant, ...choice }, chosen);
    return !opened.success && opened.error.message === NO_HEADER ? { name } : { name, opened };
  });
}

/** Puts the sheets of each table together. */
export function tablesOf(sheets: OpenedSheet[]): TableFile[] {
  const tables = new Map<string, TableFile>();
  for (const { opened } of sheets) {
    if (!opened?.success) continue;
    const file = opened.data;
    const key = `${file.variant}/${slotKey(file)}`;
    const first = tables.get(key);
    tables.set(
      key,
      first
        ? {
            ...first,
            sheets: [...first.sheets, ...file.sheets],
            findings: [...first.findings, ...file.findings],
          }
        : file,
    );
  }
  return [...tables.values()];
}

/** A workbook is told by its name, since it is not text. */
export const isWorkbookName = (name: string): boolean => /\.xls[xmb]?$/i.test(name);

/** Why the first sheet that could not be opened was not, naming it. */
export function unreadSheet(sheets: OpenedSheet[]): string | undefined {
  for (const { name, opened } of sheets) {
    if (!opened || opened.success) continue;
    const { message } = opened.error;
    return sheets.length === 1 || message.startsWith('Sheet')
      ? message
      : `Sheet "${name}": ${message}`;
  }
  return undefined;
}
