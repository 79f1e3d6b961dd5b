import { distanceNm } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import type { WindForecasts } from './feeds/wind-columns.ts';

/** Whether a feed's code means this airport. US feeds use the FAA's own, with or without a K. */
export const namesAirport = (code: string, icao: string, navdata: Navdata): boolean =>
  code === icao ||
  `K${code}` === icao ||
  code === `K${icao}` ||
  (code.length === 3 && /^[PT]/.test(icao) && navdata.airport(code)?.icao === icao);

/** Idents repeat around the world, so a bulletin's stations are looked for in its own region. */
const FB_REGIONS: Record<string, LatLon & { radiusNm: number; letters: string }> = {
  US: { lat: 39, lon: -97, radiusNm: 1500, letters: 'K' },
  AK: { lat: 61, lon: -158, radiusNm: 1200, letters: 'P' },
  HW: { lat: 21, lon: -157, radiusNm: 300, letters: 'P' },
  CN: { lat: 60, lon: -95, radiusNm: 1800, letters: 'C' },
  OC: { lat: 8, lon: 165, radiusNm: 2100, letters: 'PN' },
};

/** Places an FB station at the navaid of its name, or else the airport. Others stay unknown. */
export const fbLocator =
  (navdata: Navdata): WindForecasts['locate'] =>
  (ident, regionName = 'US') => {
    const region = FB_REGIONS[regionName];
    if (!region) return undefined;
    const navaids = navdata
      .findWaypoints(ident, region)
      .filter(({ name }) => name?.startsWith(`${ident} `));
    const airports = [region.letters[0] + ident, ident]
      .flatMap((code) => navdata.airport(code) ?? [])
      .filter(({ icao }) => icao.length === 4 && region.letters.includes(icao[0]!));
    return [...navaids, ...airports].find((place) => distanceNm(place, region) <= region.radiusNm);
  };
