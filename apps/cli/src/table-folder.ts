import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { invalid, ok, type Result, type TableSet, type Variant } from '@turboprop/domain';
import { aboveEnvelope, airframeOf } from '@turboprop/tables';
import { openManualFile } from './table-cache.ts';

/** A folder of tables, read and checked. */
interface Manual {
  sets: Partial<Record<Variant, TableSet>>;
  cautions: string[];
}

const failed = (error: Error) => invalid(error.message);

/** A folder's files as one set per variant, which has the folder's name. */
export async function openManual(folder: string): Promise<Result<Manual>> {
  const listed = await readdir(folder).then(ok, failed);
  if (!listed.success) return listed;
  const names = listed.data.filter((name) => /^[^.~].*\.(csv|tsv|xlsx)$/i.test(name)).sort();
  if (names.length === 0) return invalid(`${folder} holds no CSV file or workbook.`);

  const { sets, cautions }: Manual = { sets: {}, cautions: [] };
  const label = { name: basename(resolve(folder)), revision: '' };
  const filled = new Map<string, string>();
  for (const name of names) {
    const file = await openManualFile(resolve(folder, name), label.name).catch(failed);
    if (!file.success) return invalid(`${name}: ${file.error.message}`);
    cautions.push(...file.data.cautions.map((message) => `${name}: ${message}`));
    for (const { key, variant, contents } of file.data.slots) {
      const earlier = filled.get(`${variant}/${key}`);
      if (earlier) return invalid(`${earlier} and ${name} hold the same table.`);
      filled.set(`${variant}/${key}`, name);
      const set = sets[variant] ?? { id: randomUUID(), variant, tables: [] };
      const tables = [...set.tables, ...contents.tables];
      sets[variant] = { ...set, ...contents, ...label, tables };
    }
  }
  for (const set of Object.values(sets).filter(({ limits }) => limits)) {
    const { airframe } = await loadBundledPerformance(set.variant);
    const conflict = aboveEnvelope(airframeOf(airframe, set));
    if (conflict) return invalid(`${filled.get(`${set.variant}/limits`)}: ${conflict}`);
  }
  return ok({ sets, cautions });
}
