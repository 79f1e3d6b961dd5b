import type { WeatherItem } from '@turboprop/domain';
import { readFbBulletins, type FbBulletin } from '../feeds/fb.ts';
import { readMetar } from '../metar.ts';
import { oneLine, readNotam, type Notice } from '../notam.ts';
import { readTaf } from '../taf.ts';
import { passagesOf } from './passages.ts';

/** What a briefing page holds. */
export interface BriefingPage {
  reports: WeatherItem[];
  notices: Notice[];
  bulletins: FbBulletin[];
  /** Passages that look like weather or notices, and could not be read. Headings are not among them. */
  unread: string[];
}

const SAYS_SOMETHING =
  /\b(?:RWY|CLSD|CLOSED?|U\/S|FICON|SNOWTAM|SIGMET|AIRMET|UUA|RUNWAY \d)|\d\d(?:KT|MPS)\b|\d{10}|\d{4}[+-]\d\d|\b[A-E]\) /i;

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

/** Reads METARs, TAFs, NOTAMs and FB winds in any order, among headings. `now` supplies the month. */
export function readBriefingPage(text: string, now: Date): BriefingPage {
  const page: BriefingPage = { reports: [], notices: [], bulletins: [], unread: [] };
  for (const { kind, text: passage } of passagesOf(text)) {
    const report = kind === 'report' && reportOf(passage, now);
    const notice = kind === 'notam' && readNotam(passage, now);
    const winds = kind === 'winds' && readFbBulletins(inColumns(passage), now);
    if (report) page.reports.push(report);
    else if (notice && notice.success) page.notices.push(notice.data);
    else if (winds && winds.success) page.bulletins.push(...winds.data);
    else if (kind !== 'other' || SAYS_SOMETHING.test(passage)) page.unread.push(oneLine(passage));
  }
  return page;
}
