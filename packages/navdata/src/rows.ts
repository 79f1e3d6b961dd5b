import type { Airport, Frequency, LatLon, Runway } from '@turboprop/domain';

// One line of text per airport or navaid, so that only the lines in use are ever decoded.
// Every line starts with its latitude, which `parseFloat` reads without splitting the line.

export interface Navaid extends LatLon {
  ident: string;
  name: string;
  /** VOR-DME, NDB and so on. */
  type: string;
}

const SURFACES = ['paved', 'unpaved', 'unknown'] as const;

const clean = (text: string) => text.replace(/[|\s]+/g, ' ').trim();
const rounded = (value: number, digits: number) => Number(value.toFixed(digits));
const position = ({ lat, lon }: LatLon) => [rounded(lat, 4), rounded(lon, 4)];
const numberOrNull = (text: string | undefined) => (text ? Number(text) : null);
const list = (text: string | undefined) => (text ? text.split(';') : []);

const encodeRunway = (runway: Runway) =>
  [
    runway.ident,
    Math.round(runway.headingDeg) || 360,
    runway.lengthFt,
    SURFACES.indexOf(runway.surface),
    runway.headingEstimated ? 'e' : '',
    runway.slopePct === null ? '' : rounded(runway.slopePct, 2),
    runway.landingFt === runway.lengthFt ? '' : runway.landingFt,
  ]
    .join(',')
    .replace(/,+$/, '');

function decodeRunway(text: string): Runway {
  const [ident, heading, length, surface, estimated, slope, landing] = text.split(',');
  return {
    ident: ident!,
    headingDeg: Number(heading),
    headingEstimated: estimated === 'e',
    lengthFt: Number(length),
    landingFt: Number(landing ?? length),
    slopePct: numberOrNull(slope),
    surface: SURFACES[Number(surface)]!,
  };
}

const encodeFrequency = ({ type, mhz }: Frequency) => `${type.replace(/[|;,]/g, ' ')},${mhz}`;

function decodeFrequency(text: string): Frequency {
  const [type, mhz] = text.split(',');
  return { type: type!, mhz: Number(mhz) };
}

export const encodeAirport = (airport: Airport): string =>
  [
    ...position(airport),
    airport.icao,
    clean(airport.name),
    clean(airport.place),
    airport.elevFt ?? '',
    airport.runways.map(encodeRunway).join(';'),
    airport.frequencies.map(encodeFrequency).join(';'),
  ].join('|');

export function decodeAirport(line: string): Airport {
  const [lat, lon, icao, name, place, elevFt, runways, frequencies] = line.split('|');
  return {
    icao: icao!,
    name: name!,
    place: place!,
    lat: Number(lat),
    lon: Number(lon),
    elevFt: numberOrNull(elevFt),
    runways: list(runways).map(decodeRunway),
    frequencies: list(frequencies).map(decodeFrequency),
  };
}

export const encodeNavaid = (navaid: Navaid): string =>
  [...position(navaid), clean(navaid.ident), clean(navaid.name), clean(navaid.type)].join('|');

export function decodeNavaid(line: string): Navaid {
  const [lat, lon, ident, name, type] = line.split('|');
  return { lat: Number(lat), lon: Number(lon), ident: ident!, name: name!, type: type! };
}

export const decodeLongitude = (line: string): number =>
  parseFloat(line.slice(line.indexOf('|') + 1));
