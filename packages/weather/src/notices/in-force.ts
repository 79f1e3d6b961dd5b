import { MINUTE_MS } from '@turboprop/aero';
import type { Notam } from '@turboprop/domain';
import { scheduleCovers } from '../notam-schedule.ts';

/** Flights run early and late, so a notice within an hour of the planned time is mentioned. */
const NEAR_MINUTES = [-60, -45, -30, -15, 15, 30, 45, 60];

/** An estimated end is no end: the NOTAM stands until it is cancelled. */
export const hasExpired = ({ end, validTo }: Notam, atMs: number): boolean =>
  end === 'fixed' && validTo !== null && Date.parse(validTo) < atMs;

/** `null` where the NOTAM's times cannot be read. */
function inForce(notam: Notam, atMs: number): boolean | null {
  if (hasExpired(notam, atMs)) return false;
  if (notam.validFrom === null) return null;
  if (atMs < Date.parse(notam.validFrom)) return false;
  return notam.schedule === null || scheduleCovers(notam.schedule, atMs);
}

/** In force at a time, perhaps so, so within an hour of it, or not at all. */
export type Timing = 'then' | 'perhaps' | 'near' | 'never';

export function timingOf(notam: Notam, at: Date): Timing {
  const then = inForce(notam, at.getTime());
  if (then !== false) return then ? 'then' : 'perhaps';
  const near = NEAR_MINUTES.some((minutes) => inForce(notam, at.getTime() + minutes * MINUTE_MS));
  return near ? 'near' : 'never';
}
