import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { bundledCycle, bundledParts } from '@turboprop/bundled-data';
import {
  assembleCycleFile,
  isNewerCycle,
  parseCycleFile,
  type CycleFile,
  type CycleManifest,
} from '@turboprop/cycle';
import { loadOnce } from '@turboprop/navdata';

interface PublishedCycle {
  manifest: CycleManifest;
  body: Buffer;
  gzipped: Buffer;
}

async function publish(file: CycleFile): Promise<PublishedCycle> {
  const body = Buffer.from(JSON.stringify(file));
  const sha256 = createHash('sha256').update(body).digest('hex');
  return {
    manifest: { ...file.info, format: file.format, bytes: body.length, sha256 },
    body,
    gzipped: await promisify(gzip)(body),
  };
}

/** Gives the newer of the bundled cycle and the one at `path`, which is read again on a change. */
export function cyclePublisher(path: string | undefined): () => Promise<PublishedCycle> {
  const bundled = loadOnce(() => assembleCycleFile(bundledCycle.info, bundledParts).then(publish));
  if (!path) return bundled;

  const read = async () => {
    const file = parseCycleFile(await readFile(path, 'utf8'));
    if (!file.success) throw new Error(`${path}: ${file.error.message}`);
    return isNewerCycle(file.data.info, bundledCycle.info) ? publish(file.data) : bundled();
  };
  let latest: { stamp: string; cycle: Promise<PublishedCycle> } | undefined;
  return async () => {
    const { ino, ctimeMs, size } = await stat(path);
    const stamp = `${ino} ${ctimeMs} ${size}`;
    if (latest?.stamp !== stamp) latest = { stamp, cycle: read() };
    return latest.cycle;
  };
}
