export * from './describe-sky.ts';
export * from './describe-wind.ts';
export { roughDurationMs, roughTimeAt, routeLengthNm } from './flight-time.ts';
export { knownWind, PLAUSIBLE } from './groups.ts';
export * from './metar.ts';
export { notamTitle, reviewNotams } from './notam-review.ts';
export { notamKey, readNotam } from './notam.ts';
export { isAirspace } from './notices/airspace.ts';
export { isWorse, runwayEffects, worstCondition } from './notices/runway-effects.ts';
export {
  notamName,
  runwayStatus,
  type RunwayMovement,
  type RunwayStatus,
} from './notices/runway-status.ts';
export { describePage, pastedItems } from './pasted/for-route.ts';
export { pageOf, pasteBriefing } from './pasted/paste.ts';
export { remembered } from './remembered.ts';
export type { RunwayState } from './runway-state.ts';
export { flightCategory, type FlightCategory, type Sky, type WeatherGroup } from './sky.ts';
export * from './staleness.ts';
export * from './stations.ts';
export * from './surface.ts';
export { tafLines } from './taf-periods.ts';
export { readTaf, tafSkyAt, tafWindsAt, type Taf } from './taf.ts';
export { clockZ } from './time.ts';
