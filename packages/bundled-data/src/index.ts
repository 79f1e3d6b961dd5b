export * from './cycle.ts';
export * from './performance.ts';
