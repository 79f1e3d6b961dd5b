import { distanceNm } from '@turboprop/aero';
import { z } from 'zod';
import { cleanFrequencies } from './frequencies.ts';
import type { OurAirport } from './our-airports.ts';
import type { SourceAirport } from './source-airport.ts';

const figure = z.number().optional();

const endSchema = z.object({
  id: z.string(),
  lat: figure,
  lon: figure,
  elevationFt: figure,
  trueHeadingDeg: figure,
  displacedThresholdFt: figure,
  toraFt: figure,
  asdaFt: figure,
  ldaFt: figure,
});

const recordSchema = z.object({
  faaId: z.string(),
  icao: z.string().optional(),
  name: z.string(),
  facilityType: z.string(),
  status: z.string(),
  city: z.string(),
  state: z.string().optional(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationFt: figure,
  runways: z.array(
    z.object({ lengthFt: figure, surfaceType: z.string().optional(), ends: z.array(endSchema) }),
  ),
  frequencies: z.array(z.object({ frequencyMhz: z.number(), use: z.string() })),
});
type NasrRecord = z.infer<typeof recordSchema>;

/** The FAA's National Airspace System Resources, as the JSON of @squawk/airport-data. */
export const nasrSchema = z.object({
  meta: z.object({ nasrCycleDate: z.iso.date() }),
  records: z.array(recordSchema),
});
export type Nasr = z.infer<typeof nasrSchema>;

const SAME_CODE_NM = 5;
const SAME_PLACE_NM = 0.5;
const SAME_PLACE_DEG = 0.01;

const titleCase = (text: string) =>
  text.toLowerCase().replace(/(^|[\s/(-])[a-z]/g, (start) => start.toUpperCase());

/** The FAA's figures, under the fuller name and the other codes that OurAirports has. */
function merge(record: NasrRecord, twin: OurAirport | undefined): SourceAirport {
  const { faaId, icao, lat, lon } = record;
  const frequencies = cleanFrequencies(
    record.frequencies
      // The FAA also lists each frequency under every arrival and departure route that uses it.
      .filter(({ use }) => !/ (STAR|DP|RCAG)$/.test(use))
      .map(({ use, frequencyMhz }) => ({ type: use, mhz: frequencyMhz })),
    'drop',
  );
  const kCode = /^[A-Z]{3}$/.test(faaId) ? twin?.codes.find((code) => code === `K${faaId}`) : '';
  const open = record.facilityType === 'AIRPORT' && record.status === 'OPEN';
  return {
    lat,
    lon,
    codes: [icao, kCode, faaId, ...(twin?.codes ?? [])].flatMap((code) => code || []),
    aliases: twin?.aliases ?? [],
    name: twin?.name ?? titleCase(record.name),
    place: twin?.place ?? [titleCase(record.city), record.state, 'US'].filter(Boolean).join(', '),
    elevFt: record.elevationFt ?? twin?.elevFt ?? null,
    importance: twin?.importance ?? 0,
    strips: (open ? record.runways : []).map(({ lengthFt = 0, surfaceType = '', ends }) => ({
      lengthFt,
      surface: surfaceType,
      ends: ends.map(({ id, lat, lon, toraFt, asdaFt, ldaFt, ...end }) => ({
        ident: id,
        position: lat === undefined || lon === undefined ? undefined : { lat, lon },
        elevFt: end.elevationFt,
        headingDeg: end.trueHeadingDeg,
        displacedFt: end.displacedThresholdFt,
        toraFt,
        asdaFt,
        ldaFt,
      })),
    })),
    frequencies: frequencies.length > 0 ? frequencies : (twin?.frequencies ?? []),
  };
}

/** Replaces each United States airport with the FAA's record of it, and adds those it lacks. */
export function preferNasr(airports: OurAirport[], { records }: Nasr): SourceAirport[] {
  const unmatched = new Set(airports.filter(({ faaId }) => faaId !== undefined));
  const byCode = new Map([...unmatched].flatMap((each) => each.codes.map((code) => [code, each])));
  const domestic = records.filter(({ country }) => country === 'US');

  const twins = domestic.map((record) => {
    const twin = [record.icao, record.faaId]
      .map((code) => byCode.get(code ?? ''))
      .find((each) => each && unmatched.has(each) && distanceNm(each, record) < SAME_CODE_NM);
    if (twin) unmatched.delete(twin);
    return twin;
  });

  // An airport that has changed its identifier is still in the same place.
  const leftOver = [...unmatched];
  function twinByPlace(record: NasrRecord): OurAirport | undefined {
    if (record.facilityType !== 'AIRPORT') return undefined;
    const twin = leftOver.find(
      (each) =>
        Math.abs(each.lat - record.lat) < SAME_PLACE_DEG &&
        unmatched.has(each) &&
        distanceNm(each, record) < SAME_PLACE_NM,
    );
    if (twin) unmatched.delete(twin);
    return twin;
  }

  const merged = domestic.map((record, i) => merge(record, twins[i] ?? twinByPlace(record)));
  return [...merged, ...airports.filter((each) => each.faaId === undefined || unmatched.has(each))];
}
