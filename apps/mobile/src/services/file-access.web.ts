import type * as native from './file-access.ts';

export const readPickedFile: typeof native.readPickedFile = async (asset) =>
  new Uint8Array(await asset.file!.arrayBuffer());

export const offerFile: typeof native.offerFile = async (name, text, type) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
