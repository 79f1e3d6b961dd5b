import { fail, invalid, ok, type Result } from '@turboprop/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { offerFile, readPickedFile } from './file-access';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Asks for one file; `null` when the pilot backs out. A file over the limit is never read. */
export async function pickFile(maxMegabytes: number): Promise<Result<PickedFile | null>> {
  try {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return ok(null);
    if ((asset.size ?? 0) > maxMegabytes * 1024 * 1024) {
      return invalid(`${asset.name} is larger than ${maxMegabytes} MB.`);
    }
    return ok({ name: asset.name, bytes: await readPickedFile(asset) });
  } catch {
    return fail({ kind: 'storage', message: 'The file could not be read.' });
  }
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function saveFile(
  name: string,
  text: string,
  mimeType: string,
): Promise<Result<null>> {
  try {
    await offerFile(name.replace(/[\\/:*?"<>|#%\s]+/g, '-'), text, mimeType);
    return ok(null);
  } catch {
    return fail({ kind: 'storage', message: 'The file could not be saved.' });
  }
}
