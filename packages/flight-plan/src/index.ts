export * from './plan-trip.ts';
export * from './runway-weather.ts';
