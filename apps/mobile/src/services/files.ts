import { fail, invalid, ok, type Result } from '@turboprop/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile, startFile } from './file-access';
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

async function offer(
  name: string,
  as: (safeName: string) => Promise<Result<unknown> | void>,
): Promise<Result<null>> {
  try {
    const offered = await as(name.replace(/[\\/:*?"<>|#%\s]+/g, '-'));
    return offered && !offered.success ? offered : ok(null);
  } catch {
    return fail({ kind: 'storage', message: 'The file could not be saved.' });
  }
}

/** Saves a text that may be too long for one string. Nothing is offered if `fill` fails. */
export const saveFileInParts = (
  name: string,
  fill: (write: (part: string) => void) => Promise<Result<unknown>>,
  mimeType: string,
) =>
  offer(name, async (safeName) => {
    const file = startFile(safeName, mimeType);
    const filled = await fill(file.write);
    return filled.success ? file.offer() : filled;
  });

/** Opens the share sheet on a phone, and downloads in a browser. */
export const saveFile = (name: string, text: string, mimeType: string) =>
  saveFileInParts(name, async (write) => ok(write(text)), mimeType);

/** Opens the share sheet on a phone, and the print dialog in a browser. */
export const savePdf = (name: string, html: string) =>
  offer(name, (safeName) => offerPdf(safeName, html));
