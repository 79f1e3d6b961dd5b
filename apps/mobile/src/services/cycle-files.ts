import { Directory, File, Paths } from 'expo-file-system';

export interface CycleFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(unwanted: (name: string) => boolean): Promise<void>;
}

const folder = () => new Directory(Paths.document, 'cycles');
const stored = () => (folder().exists ? folder().list() : []);

/** Files, because a value in AsyncStorage is limited to 2 MB on Android. */
export const cycleFiles: CycleFiles = {
  names: async () => stored().map(({ name }) => name),
  read: async (name) => new File(folder(), name).text(),
  async write(name, text) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },
  async remove(unwanted) {
    for (const file of stored()) if (unwanted(file.name)) file.delete();
  },
};
