import { CYCLE_FORMAT, parseCycleFile, type CycleFile, type CycleManifest } from '@turboprop/cycle';
import { fail, type Result } from '@turboprop/domain';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import type { Api } from './api-client.ts';

/** A few megabytes over a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

const refuse = (message: string) => fail({ kind: 'server', message });

/** The cycle that the manifest describes, verified. */
export async function downloadCycle(
  api: Api,
  { format, version, bytes, sha256 }: CycleManifest,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Result<CycleFile>> {
  if (format > CYCLE_FORMAT) return refuse('The new database needs a newer version of the app.');

  onProgress(0);
  const text = await api.call(z.string(), 'GET', '/db/download', undefined, {
    responseType: 'text',
    signal,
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
