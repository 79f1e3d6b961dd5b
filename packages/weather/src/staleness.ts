import { HOUR_MS } from '@turboprop/aero';
import { BRIEFING_ITEMS, type Briefing } from '@turboprop/domain';

/** A briefing is as old as its oldest successful fetch. */
export const briefingTime = (briefing: Briefing): string | undefined =>
  BRIEFING_ITEMS.map((item) => briefing[item])
    .flatMap((result) => (result.status === 'fetched' ? [result.fetchedAt] : []))
    .sort()[0];

export const isStale = (fetchedAt: string, now: Date): boolean =>
  now.getTime() - Date.parse(fetchedAt) > HOUR_MS;
