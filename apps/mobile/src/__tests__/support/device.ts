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
  reset() {
    Object.assign(mockDevice, FRESH, { secrets: new Map() });
  },
};
