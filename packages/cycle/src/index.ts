export * from './cycle-file.ts';
export * from './cycle.ts';
