export * from './coordinates.ts';
export * from './countries.ts';
export * from './magnetic-variation.ts';
export {
  findUnreadableAirport,
  navdataFileSchema,
  openNavdata,
  type NavdataFile,
} from './navdata.ts';
export { loadOnce } from './once.ts';
export * from './sources.ts';
export { terrainFileSchema, type TerrainFile } from './terrain-grid.ts';
export * from './terrain.ts';
export * from './waypoints.ts';
