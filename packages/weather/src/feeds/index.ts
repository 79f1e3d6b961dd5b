// Only the server reads whole feeds. Keeping them apart keeps their parsers out of the phone app.
export { hasExpired } from '../notices/in-force.ts';
export * from './fb.ts';
export * from './flight-notams.ts';
export * from './grib2.ts';
export * from './notam-feed.ts';
export * from './report-feed.ts';
export * from './route-points.ts';
export * from './wind-columns.ts';
