export * from './catalogue.ts';
export * from './chart.ts';
export * from './columns.ts';
export * from './corrections.ts';
export * from './interpolator.ts';
export * from './performance.ts';
export type { Conditions } from './conditions.ts';
export * from './working.ts';
