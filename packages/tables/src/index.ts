export * from './catalogue.ts';
export * from './chart.ts';
export * from './columns.ts';
export * from './interpolator.ts';
export * from './performance.ts';
