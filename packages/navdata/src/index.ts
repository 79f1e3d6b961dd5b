export * from './coordinates.ts';
export * from './cycle-file.ts';
export * from './cycle.ts';
export * from './magnetic-variation.ts';
export { openNavdata } from './navdata.ts';
export { loadOnce } from './once.ts';
export type { TerrainFile } from './terrain-grid.ts';
export * from './terrain.ts';
