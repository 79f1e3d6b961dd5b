export * from './amounts.ts';
export * from './fuelled-trip.ts';
