import AsyncStorage from '@react-native-async-storage/async-storage';
import type { secretStore as native } from './secret-store.ts';

/** A browser has no keychain, so the secret stays in this origin's storage. */
export const secretStore: typeof native = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
