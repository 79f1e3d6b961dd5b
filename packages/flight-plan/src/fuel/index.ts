export * from './amounts.ts';
export * from './flight-limits.ts';
export * from './follow-on.ts';
export { tanksFlags } from './fuel-check.ts';
export * from './fuel-plan.ts';
export * from './fuel-rows.ts';
export * from './fuelled-trip.ts';
