import { invalid, ok, type Result, type WeatherItem } from '@turboprop/domain';
import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import { readMetar } from '../metar.ts';
import { NEXT_TAF, readTaf } from '../taf.ts';

type Kind = WeatherItem['kind'];

/** A report's text, and its full date where the feed gives one. */
interface Entry {
  raw?: string;
  time?: string;
}

type Row = Partial<Record<'raw_text' | 'observation_time' | 'issue_time', string>>;

const fromRow = (row: Row): Entry => ({
  raw: row.raw_text,
  time: row.observation_time ?? row.issue_time,
});

const xml = new XMLParser({
  parseTagValue: false,
  processEntities: false,
  stopNodes: ['*.forecast'],
  isArray: (name) => name === 'METAR' || name === 'TAF',
});

function xmlEntries(kind: Kind, text: string): Entry[] | undefined {
  try {
    const data = xml.parse(text).response?.data;
    return data === undefined ? undefined : ((data[kind] ?? []) as Row[]).map(fromRow);
  } catch {
    return undefined;
  }
}

/** A line carries on the report above it when it is indented or starts with a change group. */
const BETWEEN_REPORTS =
  /=|\n(?<!TAF(?: AMD| COR)?\s{1,4})(?![ \t]+\S|FM\d|BECMG|TEMPO|PROB\d|INTER |RMK )/;

function entriesOf(kind: Kind, text: string): Entry[] | undefined {
  if (text.startsWith('<')) return xmlEntries(kind, text);
  // Older bulk files have status lines above the header.
  const header = text.search(/^"?raw_text"?,/m);
  if (header >= 0) {
    const [names = [], ...rows] = Papa.parse<string[]>(text.slice(header), {
      skipEmptyLines: true,
    }).data;
    const time = names.findIndex((name) => name === 'observation_time' || name === 'issue_time');
    return rows.map((row) => ({ raw: row[0], time: row[time] }));
  }
  return text
    .split(BETWEEN_REPORTS)
    .flatMap((lines) => lines.split(NEXT_TAF))
    .filter((raw) => raw.trim())
    .map((raw) => ({ raw }));
}

function itemOf(kind: Kind, { raw = '', time = '' }: Entry, now: Date): WeatherItem[] {
  const stated = Number.isNaN(Date.parse(time)) ? undefined : new Date(time);
  const report = (kind === 'METAR' ? readMetar : readTaf)(raw, stated ?? now);
  if (!report.success) return [];
  const { data } = report;
  const own = 'observedAt' in data ? data.observedAt : data.issuedAt;
  return [
    {
      station: data.station,
      kind,
      raw: data.raw,
      observedAt: stated?.toISOString() ?? own,
    },
  ];
}

/** Reads METARs or TAFs from plain text, or from NOAA's bulk CSV or XML. */
export function readReportFeed(kind: Kind, text: string, now: Date): Result<WeatherItem[]> {
  const entries = entriesOf(kind, text.trim());
  const items = entries?.flatMap((entry) => itemOf(kind, entry, now)) ?? [];
  return entries && (entries.length === 0 || items.length > 0)
    ? ok(items)
    : invalid(`The reply holds no readable ${kind}`);
}
