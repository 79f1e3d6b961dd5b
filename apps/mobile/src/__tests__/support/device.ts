import { Dimensions } from 'react-native';

const listeners = new Set();
const FRESH = { online: true, colorScheme: 'light', url: null };

/** The phone around the app. */
export const mockDevice = {
  ...FRESH,
  secrets: new Map(),
  watch(listener) {
    listeners.add(listener);
    listener();
    return () => listeners.delete(listener);
  },
  change(patch) {
    Object.assign(mockDevice, patch);
    listeners.forEach((listener) => listener());
  },
  /** Before the app starts. */
  resize(width, height) {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
  },
  reset() {
    mockDevice.resize(390, 844);
    Object.assign(mockDevice, FRESH, { secrets: new Map() });
  },
};
