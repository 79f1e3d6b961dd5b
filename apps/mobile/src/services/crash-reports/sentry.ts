import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import { safeBreadcrumb, safeEvent, SCREEN_CATEGORY } from './safe-event.ts';

export interface Reporter {
  crash(error: unknown): void;
  screen(name: string): void;
}

export function startSentry(dsn: string, release: string): Reporter {
  init({
    dsn,
    release,
    // The native SDKs send reports and breadcrumbs of their own, which no filter here would see.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: safeBreadcrumb,
    beforeSend: safeEvent,
  });
  return {
    crash: (error) => captureException(error, { mechanism: { type: 'boundary', handled: false } }),
    screen: (name) => addBreadcrumb({ category: SCREEN_CATEGORY, message: name }),
  };
}
