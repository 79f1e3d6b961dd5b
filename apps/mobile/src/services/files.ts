import { fail, invalid, ok, type Result } from '@turboprop/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { offerFile, readPickedFile } from './file-access';
import { offerPdf } from './pdf';

interface PickedFile {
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

async function offer(name: string, as: (safeName: string) => Promise<void>): Promise<Result<null>> {
  try {
    await as(name.replace(/[\\/:*?"<>|#%\s]+/g, '-'));
    return ok(null);
  } catch {
    return fail({ kind: 'storage', message: 'The file could not be saved.' });
  }
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export const saveFile = (name: string, text: string, mimeType: string) =>
  offer(name, (safeName) => offerFile(safeName, text, mimeType));

/** Opens the share sheet on a phone, and the print dialog in a browser. */
export const savePdf = (name: string, html: string) =>
  offer(name, (safeName) => offerPdf(safeName, html));
