import type * as native from './file-access.ts';

export const readPickedFile: typeof native.readPickedFile = async (asset) =>
  new Uint8Array(await asset.file!.arrayBuffer());

export const startFile: typeof native.startFile = (name, type) => {
  // A browser can move a blob to disk, which it cannot do with a string.
  const parts: Blob[] = [];
  return {
    write: (text) => void parts.push(new Blob([text])),
    async offer() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
};
