import { MINUTE_MS } from '@turboprop/aero';
import type { SummaryOf } from '@turboprop/domain';
import { greatest, least } from 'd3-array';

/** A flight is still the next one while it may only be running late. */
const GRACE_MS = 30 * MINUTE_MS;

/** The next flight to leave, or else the last that left. The reports come newest first. */
export function flightInView(reports: readonly SummaryOf<'report'>[], now: Date) {
  // A plan's newest report replaces its earlier ones, whatever their times.
  const flights = [...new Map([...reports].reverse().map((one) => [one.planId, one])).values()];
  const leaves = ({ etd }: SummaryOf<'report'>) => Date.parse(etd);
  const next = least(
    flights.filter((flight) => leaves(flight) > now.getTime() - GRACE_MS),
    leaves,
  );
  const report = next ?? greatest(flights, leaves);
  return report && { id: report.id, next: next !== undefined };
}
