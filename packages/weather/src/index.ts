export { runwayTime, type PlanSide } from './flight-time.ts';
export { PLAUSIBLE } from './groups.ts';
export * from './metar.ts';
export { reviewNotams } from './notam-review.ts';
export { readNotam } from './notam.ts';
export * from './runway-weather.ts';
export { readTaf } from './taf.ts';
export { clockZ } from './time.ts';
