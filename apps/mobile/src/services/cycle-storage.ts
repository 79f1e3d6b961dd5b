import AsyncStorage from '@react-native-async-storage/async-storage';
import { bundledCycle } from '@turboprop/bundled-data';
import {
  CYCLE_FORMAT,
  cycleInfoSchema,
  isNewerCycle,
  type CycleFile,
  type CycleInfo,
  type CycleParts,
} from '@turboprop/cycle';
import { fail, ok, type Result } from '@turboprop/domain';
import { z } from 'zod';
import { cycleFiles } from './cycle-files';

/** Says which downloaded cycle is complete. It is all that the app reads when it starts. */
const POINTER_KEY = 'downloaded-cycle';
const pointerSchema = z.object({ format: z.literal(CYCLE_FORMAT), info: cycleInfoSchema });

const prefixOf = ({ version }: CycleInfo) => `${version}-`;
const fileName = (info: CycleInfo, part: string) => `${prefixOf(info)}${part}.json`;

/** The downloaded cycle, if there is one and an update of the app has not overtaken it. */
export async function recallDownloadedCycle(): Promise<CycleInfo | null> {
  const text = await AsyncStorage.getItem(POINTER_KEY);
  try {
    const { info } = pointerSchema.parse(JSON.parse(text ?? ''));
    return isNewerCycle(info, bundledCycle.info) ? info : null;
  } catch {
    return null;
  }
}

/** Each part is a file of its own, so that a calculator never parses airports or terrain. */
export function downloadedParts(info: CycleInfo, onUnreadable: () => void): CycleParts {
  async function read(part: string) {
    try {
      return JSON.parse(await cycleFiles.read(fileName(info, part)));
    } catch (error) {
      onUnreadable();
      throw error;
    }
  }
  return { navdata: () => read('navdata'), terrain: () => read('terrain'), performance: read };
}

/** The pointer moves only once every part is stored, so an interruption leaves the old cycle whole. */
export async function storeCycle(file: CycleFile): Promise<Result<CycleInfo>> {
  const { format, info, navdata, terrain, performance } = file;
  const isOwn = (name: string) => name.startsWith(prefixOf(info));
  // Files left behind only take room, and the next update removes them.
  const tidy = (unwanted: typeof isOwn) => cycleFiles.remove(unwanted).catch(() => {});
  try {
    for (const [part, content] of Object.entries({ navdata, terrain, ...performance })) {
      await cycleFiles.write(fileName(info, part), JSON.stringify(content));
    }
    await AsyncStorage.setItem(POINTER_KEY, JSON.stringify({ format, info }));
  } catch {
    await tidy(isOwn);
    return fail({
      kind: 'storage',
      message: 'The new database could not be saved. Free some space and try again.',
    });
  }
  await tidy((name) => !isOwn(name));
  return ok(info);
}
