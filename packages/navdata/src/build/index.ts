export { nasrSchema } from './nasr.ts';
export * from './navdata.ts';
export { OUR_AIRPORTS_FILES, type OurAirportsFiles } from './our-airports.ts';
export * from './terrain.ts';
