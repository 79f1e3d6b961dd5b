import { HOUR_MS } from '@turboprop/aero';
import { airportsOf, ok, wholePathOf, type WeatherItem } from '@turboprop/domain';
import { fbLocator, namesAirport } from '@turboprop/weather';
import {
  airspaceNotams,
  hasExpired,
  indexReportFeed,
  isGrib,
  mattersEnRoute,
  notamsOf,
  readFbBulletins,
  readGrib2,
  readNotamFeed,
  windColumns,
  windPoints,
  type FbBulletin,
  type GribField,
  type ReportIndex,
} from '@turboprop/weather/feeds';
import { createFeed, oldest, type FeedServices, type Harvest } from './feed.ts';
import { fetched, unavailable, type Flight, type WeatherSource } from './source.ts';

/** The longest TAF has run out by then. */
const OLDEST_REPORT_MS = 36 * HOUR_MS;

const codesOf = ({ stations }: Flight) => stations.map(({ icao }) => icao);

const wantedBy = (flight: Flight) => ({
  stations: codesOf(flight),
  timesMs: windPoints(wholePathOf(flight.route), flight.route.etd).points.map(({ atMs }) => atMs),
});

/** Each station's newest report. A feed that has only old ones has stopped. */
function latestReports(
  harvest: Harvest<ReportIndex>,
  flight: Flight,
  now: Date,
): Harvest<WeatherItem> {
  const newest = codesOf(flight).flatMap((icao) =>
    harvest.items
      .flatMap((index) => index.reportsOf((code) => namesAirport(code, icao, flight.navdata)))
      .sort((a, b) => (b.observedAt ?? '').localeCompare(a.observedAt ?? ''))
      .slice(0, 1)
      .map((item) => ({ ...item, station: icao })),
  );
  const since = new Date(now.getTime() - OLDEST_REPORT_MS).toISOString();
  const items = newest.filter(({ observedAt }) => observedAt === null || observedAt >= since);
  if (items.length > 0 || newest.length === 0) return { ...harvest, items };
  const failure = `The feed’s reports are over ${OLDEST_REPORT_MS / HOUR_MS} hours old`;
  return { ...harvest, items, fetchedAt: undefined, failure };
}

/** The weather from the operator's feeds, read in this thread. */
export function createFeedWeather(services: FeedServices): WeatherSource {
  const { now } = services;
  function reportFeed(kind: WeatherItem['kind']) {
    const feed = createFeed(services, kind, (bytes, asOf) => {
      const read = indexReportFeed(kind, bytes.toString(), asOf);
      return read.success ? ok({ items: [read.data] }) : read;
    });
    return async (flight: Flight) => latestReports(await feed(wantedBy(flight)), flight, now());
  }
  const metarFeed = reportFeed('METAR');
  const tafFeed = reportFeed('TAF');
  const notamFeed = createFeed(services, 'NOTAM', (bytes, asOf) => {
    const read = readNotamFeed(bytes.toString(), asOf);
    return read.success ? ok({ items: read.data.notices, nextPage: read.data.nextPage }) : read;
  });
  const windsFeed = createFeed<GribField | FbBulletin>(services, 'WINDS', (bytes, asOf) => {
    if (!isGrib(bytes)) {
      const read = readFbBulletins(bytes.toString(), asOf);
      return read.success ? ok({ items: read.data }) : read;
    }
    const read = readGrib2(bytes);
    if (!read.success) return read;
    return ok({
      items: read.data,
      heldBytes: read.data.reduce((sum, { bytes }) => sum + bytes, 0),
    });
  });

  return {
    async reports(flight) {
      const [metars, tafs] = await Promise.all([metarFeed(flight), tafFeed(flight)]);
      const items = codesOf(flight).flatMap((icao) =>
        [...metars.items, ...tafs.items].filter(({ station }) => station === icao),
      );
      const at = oldest([metars.fetchedAt, tafs.fetchedAt]);
      const failure = metars.failure ?? tafs.failure;
      // With nothing from either, a note of the failure would stand beside "None found".
      if (!at || (failure && items.length === 0)) return unavailable(failure);
      const gap = (kind: string, { failure }: Harvest<unknown>) =>
        failure ? [`${kind} are missing. ${failure}.`] : [];
      const note = [...gap('METARs', metars), ...gap('TAFs', tafs)].join(' ');
      return fetched(items, at, note || undefined);
    },

    async notams(flight) {
      const { items, fetchedAt, failure, byStation } = await notamFeed(wantedBy(flight));
      // A part of the NOTAMs would read as all of them.
      if (failure || !fetchedAt) return unavailable(failure);
      const { route, navdata } = flight;
      const locations = [...new Set(items.map(({ location }) => location))];
      const sinceMs = Math.min(now().getTime(), Date.parse(route.etd));
      const airports = codesOf(flight).map((icao): [string, ...string[]] => [
        icao,
        ...locations.filter((code) => namesAirport(code, icao, navdata)),
      ]);
      const local = airports.flatMap((codes) => {
        const [icao] = codes;
        const isEnd = airportsOf(route).some((end) => end.icao === icao);
        return notamsOf(items, codes).filter((notam) => isEnd || mattersEnRoute(notam));
      });
      const places = windPoints(wholePathOf(route), route.etd).points;
      const airspace = airspaceNotams(items, { codes: airports.flat(), places, byStation });
      const current = [...local, ...airspace].filter((notam) => !hasExpired(notam, sinceMs));
      return fetched(current, fetchedAt);
    },

    async winds(flight) {
      const { route, navdata } = flight;
      const { items, fetchedAt, failure } = await windsFeed(wantedBy(flight));
      if (!fetchedAt) return unavailable(failure);
      const forecasts = {
        fields: items.filter((item) => 'pressurePa' in item),
        bulletins: items.filter((item) => 'stations' in item),
        locate: fbLocator(navdata),
      };
      const columns = windColumns(forecasts, wholePathOf(route), route.etd);
      if (columns.length === 0)
        return unavailable(failure ?? 'No forecast covers this route at this time');
      return fetched(columns, fetchedAt, failure && `Some forecasts are missing. ${failure}.`);
    },
  };
}
