import Constants from 'expo-constants';
import type { Reporter } from './sentry.ts';

let reporter: Promise<Reporter | undefined> | undefined;

/** Without a DSN, none of Sentry's code runs. If it cannot load, the app carries on without it. */
export function startCrashReports(): void {
  const { extra, slug, version } = Constants.expoConfig ?? {};
  const dsn: string | undefined = extra?.sentryDsn;
  if (!dsn) return;
  reporter = import('./sentry.ts')
    .then(({ startSentry }) => startSentry(dsn, `${slug}@${version}`))
    .catch(() => undefined);
}

/** For an error that a boundary kept from reaching the global handler. */
export const reportCrash = (error: unknown): void =>
  void reporter?.then((sentry) => sentry?.crash(error));

export const noteScreen = (name: string): void =>
  void reporter?.then((sentry) => sentry?.screen(name));
