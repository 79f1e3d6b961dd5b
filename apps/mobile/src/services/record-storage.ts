import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@turboprop/sync';

export const recordStorage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? null);
  },
  setMany: async (entries) => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeMany: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
