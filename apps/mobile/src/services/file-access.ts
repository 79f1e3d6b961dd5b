import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const readPickedFile = (asset: DocumentPickerAsset): Promise<Uint8Array> =>
  new File(asset.uri).bytes();

/** A new file, which is written in parts and then offered to the pilot. */
export function startFile(name: string, mimeType: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return {
    write: (text: string): void => file.write(text, { append: true }),
    offer: (): Promise<void> => shareAsync(file.uri, { mimeType, dialogTitle: name }),
  };
}
