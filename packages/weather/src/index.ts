export { PLAUSIBLE } from './groups.ts';
export * from './metar.ts';
