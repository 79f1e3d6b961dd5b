import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ok, type Result } from '@turboprop/domain';
import type { ManualFile } from './table-files.ts';

const NEWLINE = 10;

const cachePath = (path: string) =>
  join(
    process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
    'turboprop',
    `${createHash('sha256').update(path).digest('hex')}.jsonl`,
  );

/** It changes when the file is written, or the command is built again. */
const stampOf = (file: string): string =>
  [fileURLToPath(import.meta.url), file]
    .map((path) => {
      const { ino, size, mtimeNs, ctimeNs } = statSync(path, { bigint: true });
      return [path, ino, size, mtimeNs, ctimeNs].join();
    })
    .join();

const tablesOf = ({ slots }: ManualFile) => slots.flatMap(({ contents }) => contents.tables);

/** One line for all but the cells, and then one for each table's, so that only those used are parsed. */
function writeCache(path: string, stamp: string, manual: ManualFile): void {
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
    // With nowhere to keep it, the file is read each time.
  }
}

function readCache(path: string, stamp: string): ManualFile | undefined {
  try {
    const bytes = readFileSync(path);
    let end = bytes.indexOf(NEWLINE);
    const head = JSON.parse(bytes.toString('utf8', 0, end)) as {
      stamp: string;
      manual: ManualFile;
    };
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

/** Checking a manual takes far longer than any answer, so each file is checked once for each change. */
export async function openManualFile(file: string, label: string): Promise<Result<ManualFile>> {
  const [path, stamp] = [cachePath(file), stampOf(file)];
  const kept = readCache(path, stamp);
  if (kept) return ok(kept);
  const manual = await (await import('./table-files.ts')).readManualFile(file, label);
  if (manual.success) writeCache(path, stamp, manual.data);
  return manual;
}
