import { distanceNm, HOUR_MS, MINUTE_MS } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';

// Weather is fetched before a level is chosen. These err on the slow side, so that a report that
// is fresh enough for the estimate is nearly always fresh enough for the planned arrival.
const GROUND_SPEED_KT = 230;
const TERMINAL_MS = 10 * MINUTE_MS;

/** Roughly how long a flight takes to cover `nm`. */
export const roughDurationMs = (nm: number): number =>
  TERMINAL_MS + Math.round((nm / GROUND_SPEED_KT) * HOUR_MS);

/** Roughly when a flight that leaves at `etd` has covered `nm`. */
export const roughTimeAt = (etd: string, nm: number): Date =>
  new Date(Date.parse(etd) + roughDurationMs(nm));

export const routeLengthNm = (points: LatLon[]): number =>
  points.slice(1).reduce((sum, point, index) => sum + distanceNm(points[index]!, point), 0);
