import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { invalid, ok, type Result, type TableSet, type Variant } from '@turboprop/domain';

/** A folder of tables, read and checked. */
export interface Manual {
  sets: Partial<Record<Variant, TableSet>>;
  cautions: string[];
}

const NEWLINE = 10;

const cachePath = (folder: string) =>
  join(
    process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
    'turboprop',
    `${createHash('sha256').update(resolve(folder)).digest('hex')}.jsonl`,
  );

/** It changes when any of the files is written, or the command is built again. */
const stampOf = (paths: string[]): string =>
  [fileURLToPath(import.meta.url), ...paths]
    .map((path) => {
      const { ino, size, mtimeNs, ctimeNs } = statSync(path, { bigint: true });
      return [path, ino, size, mtimeNs, ctimeNs].join();
    })
    .join();

const tablesOf = ({ sets }: Manual) => Object.values(sets).flatMap(({ tables }) => tables);

/** One line for all but the cells, and then one for each table's, so that only those used are parsed. */
function writeCache(path: string, stamp: string, manual: Manual): void {
  const head = JSON.stringify({ stamp, manual }, (key, value) =>
    key === 'data' ? undefined : value,
  );
  const lines = [head, ...tablesOf(manual).map(({ data }) => JSON.stringify(data))];
  const unfinished = `${path}.${process.pid}`;
  try {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    writeFileSync(unfinished, `${lines.join('\n')}\n`, { mode: 0o600 });
    renameSync(unfinished, path);
  } catch {
    // With nowhere to keep it, the folder is read each time.
  }
}

function readCache(path: string, stamp: string): Manual | undefined {
  try {
    const bytes = readFileSync(path);
    let end = bytes.indexOf(NEWLINE);
    const head = JSON.parse(bytes.toString('utf8', 0, end)) as { stamp: string; manual: Manual };
    if (head.stamp !== stamp) return undefined;
    for (const table of tablesOf(head.manual)) {
      const start = end + 1;
      end = bytes.indexOf(NEWLINE, start);
      if (end < 0) return undefined;
      const line = bytes.subarray(start, end);
      let data: unknown;
      const get = () => (data ??= JSON.parse(line.toString()));
      Object.defineProperty(table, 'data', { get, enumerable: true });
    }
    return head.manual;
  } catch {
    return undefined;
  }
}

/** Checking a whole manual takes far longer than any answer, so it is done once for each change. */
export async function openManual(folder: string): Promise<Result<Manual>> {
  let names: string[];
  let stamp: string;
  try {
    names = readdirSync(folder)
      .filter((name) => /^[^.~].*\.(csv|tsv|xlsx)$/i.test(name))
      .sort();
    stamp = stampOf(names.map((name) => resolve(folder, name)));
  } catch (error) {
    return invalid((error as Error).message);
  }
  if (names.length === 0) return invalid(`${folder} holds no CSV file or workbook.`);
  const path = cachePath(folder);
  const kept = readCache(path, stamp);
  if (kept) return ok(kept);
  const manual = await (await import('./table-files.ts')).readManual(folder, names);
  if (manual.success) writeCache(path, stamp, manual.data);
  return manual;
}
