export * from './fixes.ts';
export { pointsOf, routeLengths, waypointsAhead, type ReadRoute } from './read-route.ts';
export * from './request.ts';
export * from './route-file.ts';
export * from './route-text.ts';
export * from './skipped.ts';
