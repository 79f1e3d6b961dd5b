export * from './cycle.ts';
export * from './magnetic-variation.ts';
