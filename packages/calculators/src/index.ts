export * from './weight-balance/index.ts';
