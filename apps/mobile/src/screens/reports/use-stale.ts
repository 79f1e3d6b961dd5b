import type { FlightReport } from '@turboprop/domain';
import { isReportStale } from '@turboprop/report';
import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 15_000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** A report goes stale while it is on the screen, too. */
export const useStale = (report: Pick<FlightReport, 'fetchedAt' | 'generatedAt'>): boolean =>
  useSyncExternalStore(watchClock, () => isReportStale(report, new Date()));
