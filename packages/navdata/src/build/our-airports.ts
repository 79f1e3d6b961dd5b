import { invalid, ok, type Result } from '@turboprop/domain';
import Papa from 'papaparse';
import type { Navaid } from '../rows.ts';
import { cleanFrequencies } from './frequencies.ts';
import type { SourceEnd, SourceStrip } from './runways.ts';
import type { SourceAirport } from './source-airport.ts';

/** The files of the OurAirports data set, and columns that each must have. */
const COLUMNS = {
  'airports.csv': ['ident', 'type', 'name', 'latitude_deg', 'longitude_deg', 'elevation_ft'],
  'runways.csv': ['airport_ident', 'length_ft', 'surface', 'closed', 'le_ident', 'he_ident'],
  'airport-frequencies.csv': ['airport_ident', 'type', 'frequency_mhz'],
  'navaids.csv': ['ident', 'name', 'type', 'latitude_deg', 'longitude_deg'],
  'countries.csv': ['code', 'name'],
};
type FileName = keyof typeof COLUMNS;
export type OurAirportsFiles = Record<FileName, string>;
export const OUR_AIRPORTS_FILES = Object.keys(COLUMNS) as FileName[];

export interface OurAirport extends SourceAirport {
  /** Its FAA identifier, where the FAA is the authority. */
  faaId?: string;
}

/** Every cell stays text: NA is a country, and 1E2 is an ident. */
type Row = Partial<Record<string, string>>;

const SIZES: Partial<Record<string, number>> = {
  small_airport: 0,
  medium_airport: 2,
  large_airport: 4,
};
const FAA_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'AS', 'MP', 'UM'];
const COUNTRIES_WITH_STATES = ['US', 'CA', 'AU', 'BR'];
const SHORT_COUNTRY_NAMES = [
  ['US', 'US'],
  ['GB', 'UK'],
  ['AE', 'UAE'],
] as const;

const NUMERIC_COLUMN = /_(degt?|ft|mhz)$/;

const numberIn = (cell: string | undefined) => (cell ? Number(cell) : undefined);

function positionIn(row: Row, prefix = '') {
  const lat = numberIn(row[`${prefix}latitude_deg`]);
  const lon = numberIn(row[`${prefix}longitude_deg`]);
  if (lat === undefined || lon === undefined) return undefined;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

function readTable(name: FileName, text: string): Result<Row[]> {
  const { data, meta, errors } = Papa.parse<Row>(text.replace(/\r\n?/g, '\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (column) => column.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  });
  const missing = COLUMNS[name].find((column) => !meta.fields?.includes(column));
  if (missing) return invalid(`${name} has no column "${missing}".`);
  const [error] = errors;
  if (error) return invalid(`${name}, record ${(error.row ?? 0) + 1}: ${error.message}.`);
  for (const column of meta.fields!.filter((field) => NUMERIC_COLUMN.test(field))) {
    const index = data.findIndex((row) => !Number.isFinite(Number(row[column])));
    if (index < 0) continue;
    return invalid(
      `${name}, record ${index + 1}: ${column} "${data[index]![column]}" is not a plain number.`,
    );
  }
  return ok(data);
}

function byAirport(rows: Row[]): Map<string | undefined, Row[]> {
  const groups = new Map<string | undefined, Row[]>();
  for (const row of rows) {
    groups.set(row.airport_ident, [...(groups.get(row.airport_ident) ?? []), row]);
  }
  return groups;
}

const readEnd = (row: Row, end: string): SourceEnd => ({
  ident: row[`${end}ident`] ?? '',
  position: positionIn(row, end),
  elevFt: numberIn(row[`${end}elevation_ft`]),
  headingDeg: numberIn(row[`${end}heading_degt`]),
  displacedFt: numberIn(row[`${end}displaced_threshold_ft`]),
});

const readStrip = (row: Row): SourceStrip => ({
  lengthFt: numberIn(row.length_ft) ?? 0,
  surface: row.surface ?? '',
  ends: [readEnd(row, 'le_'), readEnd(row, 'he_')],
});

export function readOurAirports(
  files: OurAirportsFiles,
): Result<{ airports: OurAirport[]; navaids: Navaid[] }> {
  const tables = {} as Record<FileName, Row[]>;
  for (const name of OUR_AIRPORTS_FILES) {
    const table = readTable(name, files[name]);
    if (!table.success) return table;
    tables[name] = table.data;
  }
  const runways = byAirport(tables['runways.csv'].filter((row) => row.closed !== '1'));
  const frequencies = byAirport(tables['airport-frequencies.csv']);
  const countries = new Map([
    ...tables['countries.csv'].map(({ code, name }) => [code, name] as const),
    ...SHORT_COUNTRY_NAMES,
  ]);

  const airports = tables['airports.csv'].flatMap((row): OurAirport | [] => {
    const { ident = '', iso_country: country = '', local_code: local = '' } = row;
    const size = SIZES[row.type ?? ''];
    const position = positionIn(row);
    if (size === undefined || !position) return [];
    const state = COUNTRIES_WITH_STATES.includes(country) && row.iso_region?.split('-')[1];
    const faa = FAA_COUNTRIES.includes(country);
    return {
      ...position,
      faaId: faa ? local : undefined,
      // Elsewhere a three-letter local code would be taken for another airport's IATA code.
      codes: [row.icao_code, row.gps_code, (faa || local.length > 3) && local, ident].flatMap(
        (code) => code || [],
      ),
      aliases: [row.iata_code, local].flatMap((code) => code || []),
      name: row.name ?? '',
      place: [row.municipality, state, countries.get(country)?.replace(/,/g, '') ?? country]
        .filter(Boolean)
        .join(', '),
      elevFt: numberIn(row.elevation_ft) ?? null,
      importance: size + (row.scheduled_service === 'yes' ? 1 : 0),
      strips: (runways.get(ident) ?? []).map(readStrip),
      frequencies: cleanFrequencies(
        (frequencies.get(ident) ?? []).map((each) => ({
          type: each.type ?? '',
          mhz: Number(each.frequency_mhz),
        })),
        'keep',
      ),
    };
  });

  const navaids = tables['navaids.csv'].flatMap((row): Navaid | [] => {
    const { ident, name = '', type = '' } = row;
    const position = positionIn(row);
    return ident && position ? { ...position, ident, name, type } : [];
  });
  return ok({ airports, navaids });
}
