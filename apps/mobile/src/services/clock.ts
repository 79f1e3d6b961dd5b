/** A reply's time is to the second and arrives late, so a smaller difference is no fault. */
const TOLERANCE_MS = 2 * 60_000;

let deviceAheadMs = 0;

/** Takes the time from a reply of the server. */
export function noteServerTime(serverMs: number): void {
  const aheadMs = Date.now() - serverMs;
  deviceAheadMs = Math.abs(aheadMs) > TOLERANCE_MS ? aheadMs : 0;
}

/** How far this device's clock is ahead of the server's. It is 0 until the server has answered. */
export const clockErrorMs = (): number => deviceAheadMs;

/** The server's time where it is known, and otherwise the device's. */
export const trueNow = (): Date => new Date(Date.now() - deviceAheadMs);
