import type { watchOtherTabs as native } from './other-tabs.ts';

export const watchOtherTabs: typeof native = (keys, listener) => {
  const changed = ({ key }: StorageEvent) => key !== null && keys.includes(key) && listener();
  addEventListener('storage', changed);
  return () => removeEventListener('storage', changed);
};
