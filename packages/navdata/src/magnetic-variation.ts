// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- magvar ships no types
/// <reference path="./magvar.d.ts" />
import type { LatLon } from '@turboprop/domain';
import { magvar } from 'magvar';

/** From the World Magnetic Model. East is positive: true = magnetic + variation. */
export const magneticVariationDeg = (point: LatLon, at: Date): number =>
  magvar(point.lat, point.lon, 0, at);
