export * from './catalogue.ts';
export {
  CLIMB_GROUPS,
  climbInputs,
  climbRequirementOf,
  describeClimb,
} from './conditions/climb-requirement.ts';
export { trueWindInputs } from './conditions/surface-wind.ts';
export * from './core/answer.ts';
export { calculate, compareRunwayEnds, type CalculateOptions } from './core/calculate.ts';
export * from './core/calculator.ts';
export { chartedRange, describeRange } from './core/charted-range.ts';
export { FIGURE } from './core/figures.ts';
export * from './core/form.ts';
export type { Either, Input, InputGroup, InputValues, NumberInput } from './core/input.ts';
export { carryFrom, carryInto, fillSources, NO_WEIGHT, type Carried } from './fill/carry.ts';
export { reportFlags, usesReport, type FieldReport } from './fill/field-report.ts';
export * from './fill/situation.ts';
export * from './history.ts';
export * from './request.ts';
export { isStrongHeadwind } from './runway/distance.ts';
export * from './runway/quick.ts';
export { ALL_ENGINE_FACTOR } from './runway/required-length.ts';
export { offersRule } from './runway/takeoff-distances.ts';
export * from './weight-balance/index.ts';
