export * from './airspeed.ts';
export * from './atmosphere.ts';
export * from './constants.ts';
export * from './great-circle.ts';
export * from './quantity.ts';
export * from './typed-number.ts';
export * from './units.ts';
export * from './wind.ts';
