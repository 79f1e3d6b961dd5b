import { randomUUID } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { invalid, ok, type Result, type TableSet, type Variant } from '@turboprop/domain';
import {
  FILE_TOO_LARGE,
  importTable,
  MAX_FILE_BYTES,
  openTableFile,
  reviewTable,
  slotKey,
  withGrid,
  type Chosen,
  type Finding,
  type Grid,
  type TableFile,
} from '@turboprop/tables/own';

interface CheckedFile {
  file: TableFile;
  grid: Grid;
  findings: Finding[];
}

/** Reads one CSV file as the app's import would. */
export async function checkTableFile(path: string, chosen?: Chosen): Promise<Result<CheckedFile>> {
  let text: string;
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) return invalid(FILE_TOO_LARGE);
    text = new TextDecoder().decode(await readFile(path));
  } catch (error) {
    return invalid((error as Error).message);
  }
  const file = openTableFile(text, chosen);
  if (!file.success) return file;
  const modelled = await loadBundledPerformance(file.data.variant);
  const imported = importTable(file.data, modelled.airframe);
  if (!imported.success) return imported;
  const { findings } = reviewTable(file.data, imported.data, modelled);
  return ok({ file: file.data, grid: imported.data.grid, findings });
}

type Sets = Partial<Record<Variant, TableSet>>;

/** The CSV files of a folder as one set per variant. A table that names no manual takes the folder's name. */
export async function readTableFolder(folder: string): Promise<Result<Sets>> {
  let names: string[];
  try {
    names = (await readdir(folder)).filter((name) => /^[^.~].*\.(csv|tsv)$/i.test(name)).sort();
  } catch (error) {
    return invalid((error as Error).message);
  }
  if (names.length === 0) return invalid(`${folder} holds no CSV file.`);
  const sets: Sets = {};
  const filled = new Map<string, string>();
  for (const name of names) {
    const checked = await checkTableFile(join(folder, name));
    if (!checked.success) return invalid(`${name}: ${checked.error.message}`);
    const { file, grid, findings } = checked.data;
    const key = `${file.variant}/${slotKey(file)}`;
    if (filled.has(key)) return invalid(`${filled.get(key)} and ${name} hold the same table.`);
    filled.set(key, name);
    for (const { level, message } of findings) {
      if (level === 'caution') console.error(`${name}: ${message}`);
    }
    const label = { name: basename(resolve(folder)), revision: '' };
    const set = sets[file.variant] ?? { id: randomUUID(), variant: file.variant, tables: [] };
    sets[file.variant] = {
      ...withGrid({ ...set, ...label, ...file.manual }, file, grid),
      ...label,
    };
  }
  return ok(sets);
}
