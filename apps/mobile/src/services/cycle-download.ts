import {
  CYCLE_FORMAT,
  cycleManifestSchema,
  isNewerCycle,
  parseCycleFile,
  type CycleFile,
  type CycleInfo,
} from '@turboprop/cycle';
import { fail, ok, type Result } from '@turboprop/domain';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import type { Api } from './api-client.ts';

/** A few megabytes over a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

const refuse = (message: string) => fail({ kind: 'server', message });

/** The server's cycle, verified; `null` when it is no newer than `current`. */
export async function downloadNewerCycle(
  api: Api,
  current: CycleInfo,
  onProgress: (share: number) => void,
): Promise<Result<CycleFile | null>> {
  const manifest = await api.call(cycleManifestSchema, 'GET', '/db/cycle');
  if (!manifest.success) return manifest;
  const { format, version, bytes, sha256 } = manifest.data;
  if (!isNewerCycle(manifest.data, current)) return ok(null);
  if (format !== CYCLE_FORMAT) return refuse('The new database needs a newer version of the app.');

  onProgress(0);
  const text = await api.call(z.string(), 'GET', '/db/download', undefined, {
    responseType: 'text',
    timeout: DOWNLOAD_TIMEOUT_MS,
    onDownloadProgress: ({ loaded }) => onProgress(Math.min(1, loaded / bytes)),
  });
  if (!text.success) return text;
  onProgress(1);

  if ((await digestStringAsync(CryptoDigestAlgorithm.SHA256, text.data)) !== sha256) {
    return refuse('The download was cut off or damaged.');
  }
  const file = parseCycleFile(text.data);
  return file.success && file.data.info.version === version
    ? file
    : refuse('The server’s database is not valid.');
}
