import type { WeatherItem } from '@turboprop/domain';
import { readFbBulletins, type FbBulletin } from '../feeds/fb.ts';
import { readMetar } from '../metar.ts';
import { oneLine, readNotam, type Notice } from '../notam.ts';
import { readTaf } from '../taf.ts';
import { isTitle } from './headings.ts';
import { WEATHER_GROUP } from './passage-length.ts';
import { passagesOf } from './passages.ts';

/** What a briefing page holds. */
export interface BriefingPage {
  reports: WeatherItem[];
  notices: Notice[];
  bulletins: FbBulletin[];
  /** Passages that look like weather or notices, and could not be read. Headings are not among them. */
  unread: string[];
}

const TELLING =
  /\b(?:RWY|CLSD|CLOSED?|U\/S|FICON|SNOWTAM|SIGMET|AIRMET|TFR|UUA|UA ?\/OV|RUNWAY \d|NOTAM[NRC]|\w{4} \d{6}Z|[A-E]\) )|\d\d(?:KT|MPS)\b|\d{10}|\b\d{4}[+-]\d\d(?![\d-])|\d\/\d{2,4} +(?:VALID|- )/i;

const saysSomething = (passage: string) =>
  passage
    .split('\n')
    .some((line) => !isTitle(line) && (TELLING.test(line) || WEATHER_GROUP.test(line)));

function reportOf(text: string, now: Date): WeatherItem | undefined {
  const metar = readMetar(text, now);
  if (metar.success) {
    const { station, raw, observedAt } = metar.data;
    return { station, kind: 'METAR', raw, observedAt };
  }
  const taf = readTaf(text, now);
  if (!taf.success) return undefined;
  const { station, raw, issuedAt, validFrom } = taf.data;
  return { station, kind: 'TAF', raw, observedAt: issuedAt ?? validFrom };
}

const COLUMN = 8;

/**
 * A page can lose a bulletin's columns. Only its lowest levels are ever blank, so each row is set
 * out again from the right; a row that does not end at the top level is then refused by its signs.
 */
function inColumns(bulletin: string): string {
  const lines = bulletin.split('\n').map((line) => line.trim());
  const heading = lines.find((line) => /^FT\s/.test(line));
  if (!heading || /^FT {2,}\d[ \d]+$/.test(heading)) return lines.join('\n');
  const [, ...levels] = heading.split(/\s+/);
  const unsignedTop = Number(levels.at(-1)) > 24_000;
  return lines
    .map((line) => {
      const [name = '', ...groups] = line.split(/\s+/);
      if (name.length > 3 || !name) return line;
      const whole = name === 'FT' || /^\d{6}$/.test(groups.at(-1) ?? '') === unsignedTop;
      const cells = groups.map((group) => group.padStart(COLUMN)).join('');
      return whole ? name.padEnd(3) + cells.padStart(levels.length * COLUMN) : '';
    })
    .join('\n');
}

/** The rows of a bulletin that were not read whole. */
const unreadRows = (text: string, bulletins: FbBulletin[]): string[] =>
  text
    .split('\n')
    .map(oneLine)
    .filter((row) => {
      const [name = '', ...groups] = row.split(' ');
      const whole = ({ stations }: FbBulletin) => stations.get(name)?.length === groups.length;
      return name.length === 3 && !bulletins.some(whole);
    });

/** Reads METARs, TAFs, NOTAMs and FB winds in any order, among headings. `now` supplies the month. */
export function readBriefingPage(text: string, now: Date): BriefingPage {
  const page: BriefingPage = { reports: [], notices: [], bulletins: [], unread: [] };
  for (const { kind, text: passage } of passagesOf(text)) {
    const report = kind === 'report' && reportOf(passage, now);
    const notice = kind === 'notam' && readNotam(passage, now);
    const winds = kind === 'winds' && readFbBulletins(inColumns(passage), now);
    if (report) page.reports.push(report);
    else if (notice && notice.success) page.notices.push(notice.data);
    else if (winds && winds.success) {
      page.bulletins.push(...winds.data);
      const rows = unreadRows(passage, winds.data);
      if (rows.length > 0) page.unread.push(rows.join('; '));
    } else if (kind !== 'other' || saysSomething(passage)) page.unread.push(oneLine(passage));
  }
  return page;
}
