import AsyncStorage from '@react-native-async-storage/async-storage';
import { bundledCycle, bundledParts } from '@turboprop/bundled-data';
import {
  cycleFormatSchema,
  cycleInfoSchema,
  hasCurrentTables,
  isInForce,
  isNewerCycle,
  type CycleFile,
  type CycleInfo,
  type CycleParts,
} from '@turboprop/cycle';
import {
  fail,
  ok,
  packPerformance,
  unpackPerformance,
  VARIANTS,
  type Result,
} from '@turboprop/domain';
import { z } from 'zod';
import { trueNow } from './clock.ts';
import { cycleFiles } from './cycle-files';

/** Each says that a downloaded cycle is complete. There are two, for the one in use and the next. */
const POINTER_KEYS = ['downloaded-cycle', 'downloaded-cycle-2'];
const PARTS = ['navdata', 'terrain', ...VARIANTS];

const pointerSchema = z.object({ format: cycleFormatSchema, info: cycleInfoSchema });
export type StoredCycle = z.infer<typeof pointerSchema>;

export interface StoredCycles {
  /** `null` while the bundled cycle is in use. */
  downloaded: StoredCycle | null;
  /** One that waits for its date. */
  held: StoredCycle | null;
  /** The files of a newer cycle than the one in use are gone or damaged. */
  lost: boolean;
}

const fileName = ({ version }: CycleInfo, part: string) => `${version}-${part}.json`;
const filesOf = ({ info }: StoredCycle) => PARTS.map((part) => fileName(info, part));

function readPointer(text: string | null): StoredCycle[] {
  try {
    return [pointerSchema.parse(JSON.parse(text!))];
  } catch {
    return [];
  }
}

/** The downloaded cycles that an update of the app has not overtaken. No part is read. */
export async function recallCycles(): Promise<StoredCycles> {
  const newestFirst = (await AsyncStorage.multiGet(POINTER_KEYS))
    .flatMap(([, text]) => readPointer(text))
    .filter(({ info }) => isNewerCycle(info, bundledCycle.info))
    .sort((a, b) => (isNewerCycle(a.info, b.info) ? -1 : 1));
  const names = newestFirst.length > 0 ? await cycleFiles.names().catch((): string[] => []) : [];
  const isWhole = (cycle: StoredCycle) => filesOf(cycle).every((name) => names.includes(name));
  const inForce = newestFirst.filter(({ info }) => isInForce(info, trueNow()));
  return {
    downloaded: inForce.find(isWhole) ?? null,
    held: newestFirst.find((cycle) => !inForce.includes(cycle) && isWhole(cycle)) ?? null,
    lost: inForce[0] !== undefined && !isWhole(inForce[0]),
  };
}

/** Each part is a file of its own, so that a calculator never parses airports or terrain. */
export function downloadedParts(
  { format, info }: StoredCycle,
  onUnreadable: () => void,
): CycleParts {
  async function read(part: string) {
    const name = fileName(info, part);
    try {
      return JSON.parse(await cycleFiles.read(name));
    } catch (error) {
      // Without its file, the loss is seen at the next start too.
      await cycleFiles.remove((other) => other === name).catch(() => {});
      onUnreadable();
      throw error;
    }
  }
  return {
    navdata: () => read('navdata'),
    terrain: () => read('terrain'),
    performance: hasCurrentTables(format)
      ? (variant) => read(variant).then(unpackPerformance)
      : bundledParts.performance,
  };
}

/** Files left behind only take room, and the next change removes them. */
const removeFilesBut = (kept: StoredCycle[]) =>
  cycleFiles.remove((name) => !kept.flatMap(filesOf).includes(name)).catch(() => {});

/** Points at these cycles and no others. */
export async function keepCycles(cycles: (StoredCycle | null)[]): Promise<void> {
  const kept = cycles.filter((cycle) => cycle !== null);
  await AsyncStorage.multiSet(POINTER_KEYS.map((key, n) => [key, JSON.stringify(kept[n] ?? null)]));
  await removeFilesBut(kept);
}

/** The pointers move only once every part is stored, so an interruption leaves the old cycle whole. */
export async function storeCycle(file: CycleFile): Promise<Result<void>> {
  const { format, info, navdata, terrain, performance } = file;
  const { downloaded, held } = await recallCycles();
  try {
    const [A, B] = [performance.A, performance.B].map(packPerformance);
    for (const [part, content] of Object.entries({ navdata, terrain, A, B })) {
      await cycleFiles.write(fileName(info, part), JSON.stringify(content));
    }
    await keepCycles([isInForce(info, trueNow()) ? null : downloaded, { format, info }]);
    return ok(undefined);
  } catch {
    await removeFilesBut([downloaded, held].filter((cycle) => cycle !== null));
    return fail({
      kind: 'storage',
      message: 'The new database could not be saved. Free some space and try again.',
    });
  }
}
