import { invalid, ok, type Result, type WeatherItem } from '@turboprop/domain';
import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import { z } from 'zod';
import { readMetar } from '../metar.ts';
import { NEXT_TAF, readTaf } from '../taf.ts';
import { REPORTED_FAILURE, reportsFailure } from './reported-failure.ts';

type Kind = WeatherItem['kind'];

/** A report's text, and its full date where the feed gives one. */
interface Entry {
  raw: string;
  time?: string;
}

/** A feed's reports. Each is decoded only when its station is asked for. */
export interface ReportIndex {
  reportsOf(isWanted: (station: string) => boolean): WeatherItem[];
}

const unreadable = (kind: Kind) => invalid(`The reply holds no readable ${kind}`);

type XmlRow = Partial<Record<'raw_text' | 'observation_time' | 'issue_time', string>>;

const xml = new XMLParser({
  parseTagValue: false,
  processEntities: false,
  ignoreAttributes: (name, path) => name !== 'status' || path !== 'response',
  attributeNamePrefix: '',
  stopNodes: ['*.forecast'],
  isArray: (name) => name === 'METAR' || name === 'TAF',
});

function xmlEntries(kind: Kind, text: string): Result<Entry[]> {
  const { response } = xml.parse(text);
  if (reportsFailure(response)) return invalid(REPORTED_FAILURE);
  if (response?.data === undefined || !text.endsWith('</response>')) return unreadable(kind);
  const rows: XmlRow[] = response.data[kind] ?? [];
  return ok(
    rows.map((row) => ({ raw: row.raw_text ?? '', time: row.observation_time ?? row.issue_time })),
  );
}

/** Seconds since 1970, or a date and time that is in UTC even where it does not say so. */
const jsonTime = z
  .union([
    z.number().transform((seconds) => new Date(seconds * 1000).toJSON()),
    z.string().transform((time) => time.replace(/^([\d-]+)[ T]([\d:.]+)$/, '$1T$2Z')),
  ])
  .nullish();
const jsonReport = z.object({
  rawOb: z.string().nullish(),
  obsTime: jsonTime,
  rawTAF: z.string().nullish(),
  rawTaf: z.string().nullish(),
  issueTime: jsonTime,
});
const jsonReply = z.union([
  z.array(jsonReport),
  z
    .object({ features: z.array(z.object({ properties: jsonReport })) })
    .transform(({ features }) => features.map(({ properties }) => properties)),
  jsonReport.transform((report) => [report]),
]);

function jsonEntries(kind: Kind, text: string): Result<Entry[]> {
  const json: unknown = JSON.parse(text);
  if (reportsFailure(json)) return invalid(REPORTED_FAILURE);
  return ok(
    jsonReply.parse(json).map(({ rawOb, obsTime, rawTAF, rawTaf, issueTime }) => ({
      raw: (kind === 'METAR' ? rawOb : (rawTAF ?? rawTaf)) ?? '',
      time: (kind === 'METAR' ? obsTime : issueTime) ?? undefined,
    })),
  );
}

function csvEntries(text: string, header: number): Result<Entry[]> {
  // Older bulk files have status lines above the header.
  if (header > 0 && !text.startsWith('No errors')) return invalid(REPORTED_FAILURE);
  const [names = [], ...rows] = Papa.parse<string[]>(text.slice(header), {
    skipEmptyLines: true,
  }).data;
  const time = names.findIndex((name) => name === 'observation_time' || name === 'issue_time');
  return ok(rows.map((row) => ({ raw: row[0]!, time: row[time] })));
}

/** A line carries on the report above it when it is indented or starts with a change group. */
const BETWEEN_REPORTS =
  /=|\n(?<!TAF(?: AMD| COR)?\s{1,4})(?![ \t]+\S|FM\d|BECMG|TEMPO|PROB\d|INTER |RMK )/;

function entriesOf(kind: Kind, text: string): Result<Entry[]> {
  try {
    if (text.startsWith('<')) return xmlEntries(kind, text);
    if (/^[[{]/.test(text)) return jsonEntries(kind, text);
  } catch {
    return unreadable(kind);
  }
  const header = text.search(/^"?raw_text"?,/m);
  if (header >= 0) return csvEntries(text, header);
  return ok(
    text
      .split(BETWEEN_REPORTS)
      .flatMap((lines) => lines.split(NEXT_TAF))
      .filter((raw) => raw.trim())
      .map((raw) => ({ raw })),
  );
}

function itemOf(kind: Kind, { raw, time = '' }: Entry, asOf: Date): WeatherItem[] {
  const stated = Number.isNaN(Date.parse(time)) ? undefined : new Date(time);
  const report = (kind === 'METAR' ? readMetar : readTaf)(raw, stated ?? asOf);
  if (!report.success) return [];
  const { data } = report;
  const own = 'observedAt' in data ? data.observedAt : data.issuedAt;
  return [{ station: data.station, kind, raw: data.raw, observedAt: stated?.toISOString() ?? own }];
}

/** A report's station stands before its first time. */
const STATION =
  /\b([A-Z][A-Z\d]{2,3})\s+(?:(?:COR|AMD|RTD|AUTO)\s+)*(?:\d{4}(?:\d\d|Z|\/\d{4})|\d\w{5}Z)/i;

/**
 * Reads METARs or TAFs from plain text, from NOAA's bulk CSV or XML, or from JSON with `rawOb` or
 * `rawTAF`. A report that has no month of its own is taken to be from before `asOf`.
 */
export function indexReportFeed(kind: Kind, text: string, asOf: Date): Result<ReportIndex> {
  const entries = entriesOf(kind, text.trim());
  if (!entries.success) return entries;
  const stations = new Map<string, Entry[]>();
  for (const entry of entries.data) {
    const station = STATION.exec(entry.raw)?.[1]?.toUpperCase();
    if (!station) continue;
    if (!stations.has(station)) stations.set(station, []);
    stations.get(station)!.push(entry);
  }
  const isReadable = (entry: Entry) => itemOf(kind, entry, asOf).length > 0;
  if (entries.data.length > 0 && ![...stations.values()].some((own) => own.some(isReadable))) {
    return unreadable(kind);
  }
  return ok({
    reportsOf: (isWanted) =>
      [...stations]
        .filter(([station]) => isWanted(station))
        .flatMap(([, own]) => own.flatMap((entry) => itemOf(kind, entry, asOf))),
  });
}
