import { MINUTE_MS } from '@turboprop/aero';
import type { Briefing, Flag, Notam, PlanEnd, RoutedPlan } from '@turboprop/domain';
import { closuresIn, runwayKey } from './closure.ts';
import { runwayTime } from './flight-time.ts';
import { scheduleCovers } from './notam-schedule.ts';
import { oneLine } from './notam.ts';
import { clockZ } from './time.ts';

/** Flights run early and late, so a closure within an hour of the planned time is mentioned. */
const NEAR_MINUTES = [-60, -45, -30, -15, 15, 30, 45, 60];
const QUOTED_CHARS = 160;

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

function reciprocal(key: string): string {
  const side = { L: 'R', R: 'L', C: 'C' }[key.slice(-1)] ?? '';
  return `${((parseInt(key, 10) + 17) % 36) + 1}${side}`;
}

/** How a NOTAM closes the planned runway, whenever it applies. */
function effectOn(notam: Notam, { airport, runway }: PlanEnd) {
  if (notam.location !== airport.icao) return undefined;
  const key = runwayKey(runway.ident);
  return closuresIn(notam)
    .filter(
      ({ runways }) =>
        runways.length === 0 || runways.some((end) => end === key || end === reciprocal(key)),
    )
    .map(({ runways, partial }) => ({
      subject: runways.length === 0 ? airport.icao : `${airport.icao} runway ${runway.ident}`,
      whole: !partial && (runways.length === 0 || runways.includes(key)),
    }))
    .sort((a, b) => Number(b.whole) - Number(a.whole))[0];
}

function closureFlag(notam: Notam, end: PlanEnd, at: Date): Flag | undefined {
  const effect = effectOn(notam, end);
  if (!effect) return undefined;
  const then = inForce(notam, at.getTime());
  const near = NEAR_MINUTES.some((minutes) => inForce(notam, at.getTime() + minutes * MINUTE_MS));
  if (then === false && !near) return undefined;
  const state = effect.whole ? 'closed' : 'restricted';
  const time = clockZ(at.toISOString());
  const when =
    then === null
      ? `may be ${state} at ${time}: check the NOTAM’s times`
      : `is ${state} ${then ? 'at' : 'within an hour of'} ${time}`;
  const text = oneLine(notam.text);
  const quote = text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text;
  return {
    level: then && effect.whole ? 'danger' : 'caution',
    code: 'runwayClosed',
    message: `${effect.subject} ${when}. ${oneLine(`NOTAM ${notam.id}`)}: ${quote}`,
  };
}

/**
 * A plan's NOTAMs in reading order, each with its flags for the planned times. Closures of the
 * planned runways come first, then the departure's, the arrival's and the rest, newest first.
 */
export function reviewNotams(
  plan: RoutedPlan & { briefing?: Briefing },
  arrivalAt: Date = runwayTime(plan, 'arrival'),
): { notam: Notam; flags: Flag[] }[] {
  const fetched = plan.briefing?.notams;
  if (fetched?.status !== 'fetched') return [];
  const ends = [plan.departure, plan.arrival];
  const times = [runwayTime(plan, 'departure'), arrivalAt];
  return fetched.items
    .map((notam) => {
      const flags = ends.flatMap((end, index) => closureFlag(notam, end, times[index]!) ?? []);
      const priorities = [
        flags.some(({ level }) => level === 'danger'),
        flags.length > 0,
        ends.some((end) => effectOn(notam, end)),
        ...ends.map(({ airport }) => notam.location === airport.icao),
        true,
      ];
      return { notam, flags, rank: priorities.indexOf(true) };
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.notam.location.localeCompare(b.notam.location) ||
        (b.notam.validFrom ?? '').localeCompare(a.notam.validFrom ?? ''),
    )
    .map(({ notam, flags }) => ({ notam, flags }));
}
