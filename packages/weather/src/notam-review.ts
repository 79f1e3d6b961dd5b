import type { Flag, Notam } from '@turboprop/domain';
import { isAirspace } from './notices/airspace.ts';
import { runwayStatus, touches, type RunwayMovement } from './notices/runway-status.ts';

/**
 * NOTAMs in reading order, each with its flags for some takeoffs and landings. Those that touch
 * these runways come first, then each airport's, then airspace and the rest, newest first.
 */
export function reviewNotams(
  notams: readonly Notam[],
  movements: RunwayMovement[],
): { notam: Notam; flags: Flag[] }[] {
  const raised = movements.flatMap((each) => runwayStatus(notams, each).flags);
  return notams
    .map((notam) => {
      const flags = raised.flatMap((each) => (each.notam === notam ? [each.flag] : []));
      const priorities = [
        flags.some(({ level }) => level === 'danger'),
        flags.length > 0,
        movements.some((each) => touches(notam, each)),
        ...movements.map(({ icao }) => notam.location === icao),
        isAirspace(notam),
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

/** "KTEB 01/012", or "ZNY 7/1234, airspace". */
export const notamTitle = (notam: Notam): string =>
  `${notam.location} ${notam.id}`.trim() + (isAirspace(notam) ? ', airspace' : '');
