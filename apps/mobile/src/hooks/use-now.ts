import { MINUTE_MS } from '@turboprop/aero';
import { useMemo, useSyncExternalStore } from 'react';
import { trueNow } from '../services/clock.ts';

const CHECK_EVERY_MS = 5000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

const thisMinute = () => Math.floor(trueNow().getTime() / MINUTE_MS);

/** The time, by the server's clock where that is known. It moves on once a minute. */
export function useNow(): Date {
  const minute = useSyncExternalStore(watchClock, thisMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
