import type { watchConnection as native } from './connection.ts';

export const watchConnection: typeof native = (listener) => {
  const report = () => listener(navigator.onLine);
  const watch = new AbortController();
  addEventListener('online', report, watch);
  addEventListener('offline', report, watch);
  report();
  return () => watch.abort();
};
