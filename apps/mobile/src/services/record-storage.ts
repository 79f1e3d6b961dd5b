import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@turboprop/sync';
import { Platform } from 'react-native';

/**
 * Android stores a value of any size, but cannot read back one over 2 MB, and a character takes up
 * to 3 bytes. So a longer text goes under `KEY#0`, `KEY#1`…, and its own key holds `#COUNT`. Each
 * call is one transaction there, which keeps the parts together. iOS has no such limit.
 */
const PART_CHARS = Platform.OS === 'android' ? 500_000 : Infinity;
const PART_MARK = /#\d+$/;

type Pair = [key: string, value: string];

function split([key, text]: Pair): Pair[] {
  if (text.length <= PART_CHARS) return [[key, text]];
  const parts: Pair[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_CHARS;
    // Half of a surrogate pair would not survive as UTF-8.
    if (text.codePointAt(end - 1)! > 0xffff) end++;
    parts.push([`${key}#${parts.length}`, text.slice(start, end)]);
  }
  return [...parts, [key, `#${parts.length}`]];
}

const partKeys = (key: string, value: string | null | undefined): string[] =>
  value?.[0] === '#' ? Array.from({ length: Number(value.slice(1)) }, (_, n) => `${key}#${n}`) : [];

async function read(keys: string[]): Promise<(string | null)[]> {
  const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  return keys.map((key) => found.get(key) ?? null);
}

async function remove(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

const storedPartKeys = async (keys: string[]): Promise<string[]> =>
  PART_CHARS < Infinity
    ? (await read(keys)).flatMap((value, index) => partKeys(keys[index]!, value))
    : [];

export const recordStorage: KeyValueStorage = {
  keys: async () => (await AsyncStorage.getAllKeys()).filter((key) => !PART_MARK.test(key)),
  async getMany(keys) {
    const values = await read(keys);
    for (const [index, value] of values.entries()) {
      const parts = partKeys(keys[index]!, value);
      if (parts.length > 0) values[index] = (await read(parts)).join('');
    }
    return values;
  },
  async setMany(entries) {
    if (entries.length === 0) return;
    const oldParts = await storedPartKeys(entries.map(([key]) => key));
    const pairs = entries.flatMap(split);
    await AsyncStorage.multiSet(pairs);
    await remove(oldParts.filter((part) => !pairs.some(([key]) => key === part)));
  },
  removeMany: async (keys) => remove([...keys, ...(await storedPartKeys(keys))]),
};
