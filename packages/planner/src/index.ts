export { buildAirField, meanWinds, warmestDevC, type AirField, type Winds } from './air-field.ts';
export { describeCourse, DIRECTION_RULES, levelName, type Airspace } from './airspace.ts';
export {
  describeExclusion,
  EXCLUSION_REASONS,
  exclusionDetail,
  type ExcludedLevel,
} from './exclusion.ts';
export { assuredByDataFt, canFile, describeFileable, filingRules, isFileable } from './filing.ts';
export * from './cross-section.ts';
export * from './typed-winds.ts';
export { describeChoice, type Flight, type Phase } from './flight.ts';
export {
  describeAllowance,
  describePolicy,
  describeReserve,
  leastFuelForBurn,
} from './fuel-budget.ts';
export * from './fuel/index.ts';
export * from './learning.ts';
export { describeTag } from './level-tags.ts';
export { median } from './median.ts';
export type { NavLogLeg } from './nav-log.ts';
export type { ProfilePoint } from './profile-point.ts';
export * from './profile.ts';
export { keepsReserve, rankAltitudes, type Ranking } from './ranking.ts';
export * from './route.ts';
export {
  surveyInSteps,
  routeEndOf,
  surveyRoute,
  terrainProfile,
  type Survey,
  type TerrainPoint,
} from './survey.ts';
export { tripSources } from './trip-flags.ts';
export { highestLevelFt, type Diversion, type Trip, type Wording } from './trip.ts';
export { LEVEL_STEP_FT } from './wind-column.ts';
export * from './flight-request.ts';
export * from './rank-request.ts';
export * from './advice/advice.ts';
export * from './advice/break-even.ts';
export * from './advice/comparison.ts';
export * from './advice/in-flight.ts';
export {
  checkChoice,
  describeOutcome,
  describeOutcomes,
  type ForecastOutcome,
} from './advice/forecast-check.ts';
export {
  describeHeldLow,
  describeMargin,
  fallbacksOf,
  findHeldLow,
  spareHeadwindKt,
} from './advice/margins.ts';
