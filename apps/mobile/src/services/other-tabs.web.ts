import type { watchOtherTabs as native } from './other-tabs.ts';

export const watchOtherTabs: typeof native = (keys, listener) => {
  const changed = ({ key }: StorageEvent) =>
    keys.some((start) => key?.startsWith(start)) && listener();
  addEventListener('storage', changed);
  return () => removeEventListener('storage', changed);
};
