export * from './describe-wind.ts';
export { roughTimeAt, runwayTime, type PlanSide } from './flight-time.ts';
export { knownWind, PLAUSIBLE } from './groups.ts';
export * from './metar.ts';
export { reviewNotams } from './notam-review.ts';
export { readNotam } from './notam.ts';
export * from './staleness.ts';
export { readTaf, tafWindsAt, type Taf } from './taf.ts';
export { clockZ } from './time.ts';
