import { distanceNm, formatCount, formatList } from '@turboprop/aero';
import {
  wholePathOf,
  type Briefing,
  type BriefingRoute,
  type Notam,
  type PastedBriefing,
  type WeatherItem,
} from '@turboprop/domain';
import { notamsOf } from '../feeds/notam-feed.ts';
import { windColumns, windPoints } from '../feeds/wind-columns.ts';
import { pageOf, windStationKey } from './paste.ts';
import type { BriefingPage } from './read-page.ts';

/** Airports farther than this from the route belong to another flight. */
const CORRIDOR_NM = 100;

/** "2 METARs, 1 TAF, 14 NOTAMs and winds for 176 stations". */
export function describePage({ reports, notices, bulletins }: BriefingPage): string {
  const count = (kind: WeatherItem['kind']) => reports.filter((item) => item.kind === kind).length;
  const stations = new Set(bulletins.flatMap((bulletin) => [...bulletin.stations.keys()])).size;
  const found = [
    count('METAR') && formatCount(count('METAR'), 'METAR', 'METARs'),
    count('TAF') && formatCount(count('TAF'), 'TAF', 'TAFs'),
    notices.length && formatCount(notices.length, 'NOTAM', 'NOTAMs'),
    stations && `winds for ${formatCount(stations, 'station', 'stations')}`,
  ];
  return formatList(found.filter((words) => words !== 0));
}

/**
 * What pasted pages say about one flight, in the form of a fetched briefing. An item that they lack
 * is unavailable, never "none found". `airports` are those that count wherever they lie.
 */
export function pastedItems(
  pasted: PastedBriefing,
  route: BriefingRoute,
  airports: readonly string[],
): Pick<Briefing, 'reports' | 'notams' | 'winds'> {
  const page = pageOf(pasted);
  const path = wholePathOf(route);
  const { points, reachNm } = windPoints(path, route.etd);
  const nameOf = (code: string) => pasted.airports[code]?.icao ?? code;
  // A code that is no airport's may be that of the airspace, so it stays.
  const matters = (code: string) => {
    const place = pasted.airports[code];
    return (
      !place ||
      airports.includes(place.icao) ||
      points.some((point) => distanceNm(point, place) <= CORRIDOR_NM + reachNm / 2)
    );
  };
  const item = <T>(items: T[], reason: string) =>
    items.length > 0
      ? ({ status: 'fetched', fetchedAt: pasted.at, items } as const)
      : ({ status: 'unavailable', reason } as const);

  const reports = page.reports
    .filter(({ station }) => matters(station))
    .map((report) => ({ ...report, station: nameOf(report.station) }));
  const codes = [...new Set(page.notices.flatMap(({ location }) => location.match(/\w+/g) ?? []))];
  const notams: Notam[] = [...new Set(codes.filter(matters).map(nameOf))].flatMap((icao) =>
    notamsOf(page.notices, [icao, ...codes.filter((code) => nameOf(code) === icao)]),
  );
  const locate = (ident: string, region?: string) =>
    pasted.windStations[windStationKey(ident, region)];
  const columns = windColumns({ fields: [], bulletins: page.bulletins, locate }, path, route.etd);
  return {
    reports: item(reports, 'The pasted text has no METAR or TAF for this route'),
    notams: item(notams, 'The pasted text has no NOTAMs for this route'),
    winds: item(
      columns,
      page.bulletins.length > 0
        ? 'The pasted winds do not cover this route at this time'
        : 'The pasted text has no winds aloft',
    ),
  };
}
