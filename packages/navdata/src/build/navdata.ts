import { invalid, ok, type Airport, type Result } from '@turboprop/domain';
import { magneticVariationDeg } from '../magnetic-variation.ts';
import { airportWords, type NavdataFile } from '../navdata.ts';
import { encodeAirport, encodeNavaid } from '../rows.ts';
import { encodeTermIndex } from '../term-index.ts';
import { codeKey } from '../words.ts';
import { preferNasr, type Nasr } from './nasr.ts';
import { readOurAirports, type OurAirportsFiles } from './our-airports.ts';
import { cleanRunways } from './runways.ts';
import type { SourceAirport } from './source-airport.ts';

interface NavdataSources {
  ourAirports: OurAirportsFiles;
  nasr?: Nasr;
  /** Sets the magnetic variation for headings that have to be estimated. */
  date: Date;
}

interface Entry {
  airport: Airport;
  codes: string[];
}

/** Field elevation is that of the highest point of the runways. */
function elevationFt({ elevFt, strips }: SourceAirport): number | null {
  const ends = strips.flatMap((strip) => strip.ends.flatMap((end) => end.elevFt ?? []));
  if (elevFt === null && ends.length === 0) return null;
  return Math.round(elevFt ?? Math.max(...ends));
}

/** The airports that qualify, most important first, each under a code of its own. */
function chooseAirports(sources: SourceAirport[], date: Date): Entry[] {
  const qualifying = sources.flatMap((source) => {
    if (source.strips.length === 0) return [];
    const { lat, lon, name, place, frequencies } = source;
    const field = { lat, lon, elevFt: elevationFt(source) };
    const variationDeg = magneticVariationDeg(field, date);
    const runways = cleanRunways(source.strips, { ...field, variationDeg });
    if (runways.length === 0) return [];
    const pavedFt = runways.reduce((sum, r) => sum + (r.surface === 'paved' ? r.lengthFt : 0), 0);
    return { source, pavedFt, details: { ...field, name, place, runways, frequencies } };
  });
  qualifying.sort((a, b) => b.source.importance - a.source.importance || b.pavedFt - a.pavedFt);

  const taken = new Set<string>();
  return qualifying.flatMap(({ source, details }) => {
    const icao = source.codes.find((code) => /^[\w-]+$/.test(code) && !taken.has(codeKey(code)));
    if (!icao) return [];
    taken.add(codeKey(icao));
    return {
      airport: { icao: icao.toUpperCase(), ...details },
      codes: [...source.codes, ...source.aliases],
    };
  });
}

const indexOf = <T>(rows: T[], termsOf: (row: T) => string[]) =>
  encodeTermIndex(
    rows.flatMap((each, row) =>
      termsOf(each)
        .filter(Boolean)
        .map((term): [string, number] => [term, row]),
    ),
  );

export function buildNavdata({ ourAirports, nasr, date }: NavdataSources): Result<NavdataFile> {
  const read = readOurAirports(ourAirports);
  if (!read.success) return read;
  const { airports, navaids } = read.data;
  const entries = chooseAirports(nasr ? preferNasr(airports, nasr) : airports, date);
  if (entries.length === 0) return invalid('The sources hold no airport with a usable runway.');
  return ok({
    airports: entries.map(({ airport }) => encodeAirport(airport)).join('\n'),
    airportCodes: indexOf(entries, ({ codes }) => codes.map(codeKey)),
    airportWords: indexOf(entries, ({ airport }) => airportWords(airport)),
    navaids: navaids.map(encodeNavaid).join('\n'),
    // A beacon is known by its ident; a VOR is also called by its name on the radio.
    navaidKeys: indexOf(navaids, ({ ident, name, type }) =>
      (type.startsWith('VOR') ? [ident, name] : [ident]).map(codeKey),
    ),
  });
}
