import { HOUR_MS } from '@turboprop/aero';
import {
  ok,
  pathOf,
  type Briefing,
  type BriefingItem,
  type BriefingRoute,
  type WeatherItem,
} from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import { fbLocator, namesAirport } from '@turboprop/weather';
import {
  closuresIn,
  hasExpired,
  isGrib,
  notamsOf,
  readFbBulletins,
  readGrib2,
  readNotamFeed,
  readReportFeed,
  windColumns,
  type FbBulletin,
  type GribField,
} from '@turboprop/weather/feeds';
import type { Services } from '../services.ts';
import { createFeed, oldest, type Harvest } from './feed.ts';
import type { Station } from './stations.ts';

export interface Flight {
  route: BriefingRoute;
  stations: Station[];
  navdata: Navdata;
}

/** Gives each item of a briefing that comes from outside the database. */
export type WeatherSource = {
  [Item in Exclude<BriefingItem, 'frequencies'>]: (flight: Flight) => Promise<Briefing[Item]>;
};

/** The longest TAF has run out by then. */
const OLDEST_REPORT_MS = 36 * HOUR_MS;

const unavailable = (reason = 'The feed gave nothing') =>
  ({ status: 'unavailable', reason }) as const;

export const fetched = <T>(items: T[], at: Date, note?: string) =>
  ({ status: 'fetched', fetchedAt: at.toISOString(), items, note }) as const;

const codesOf = ({ stations }: Flight) => stations.map(({ icao }) => icao);

/** Each station's newest report of each kind. */
function latestReports(items: WeatherItem[], flight: Flight, now: Date): WeatherItem[] {
  const since = new Date(now.getTime() - OLDEST_REPORT_MS).toISOString();
  return codesOf(flight).flatMap((icao) => {
    const own = items
      .filter(({ station }) => namesAirport(station, icao, flight.navdata))
      .filter(({ observedAt }) => observedAt === null || observedAt >= since)
      .sort((a, b) => (b.observedAt ?? '').localeCompare(a.observedAt ?? ''));
    return ['METAR', 'TAF']
      .flatMap((kind) => own.find((item) => item.kind === kind) ?? [])
      .map((item) => ({ ...item, station: icao }));
  });
}

/** The weather from the operator's feeds. */
export function createFeedWeather(services: Services): WeatherSource {
  const { now } = services;
  const reportFeed = (kind: WeatherItem['kind']) =>
    createFeed(services, kind, (bytes) => {
      const read = readReportFeed(kind, bytes.toString(), now());
      return read.success ? ok({ items: read.data }) : read;
    });
  const metarFeed = reportFeed('METAR');
  const tafFeed = reportFeed('TAF');
  const notamFeed = createFeed(services, 'NOTAM', (bytes) => {
    const read = readNotamFeed(bytes.toString());
    return read.success ? ok({ items: read.data.notices, nextPage: read.data.nextPage }) : read;
  });
  const windsFeed = createFeed<GribField | FbBulletin>(services, 'WINDS', (bytes) => {
    const read = isGrib(bytes) ? readGrib2(bytes) : readFbBulletins(bytes.toString(), now());
    return read.success ? ok({ items: read.data }) : read;
  });

  return {
    async reports(flight) {
      const [metars, tafs] = await Promise.all([
        metarFeed(codesOf(flight)),
        tafFeed(codesOf(flight)),
      ]);
      const at = oldest([metars.fetchedAt, tafs.fetchedAt]);
      if (!at) return unavailable(metars.failure);
      const gap = (kind: string, { failure }: Harvest<unknown>) =>
        failure ? [`${kind} are missing. ${failure}.`] : [];
      const note = [...gap('METARs', metars), ...gap('TAFs', tafs)].join(' ');
      return fetched(
        latestReports([...metars.items, ...tafs.items], flight, now()),
        at,
        note || undefined,
      );
    },

    async notams(flight) {
      const { items, fetchedAt, failure } = await notamFeed(codesOf(flight));
      // A part of the NOTAMs would read as all of them.
      if (failure || !fetchedAt) return unavailable(failure);
      const { route, navdata } = flight;
      const locations = [...new Set(items.map(({ location }) => location))];
      const sinceMs = Math.min(now().getTime(), Date.parse(route.etd));
      const notams = codesOf(flight).flatMap((icao) => {
        const isEnd = icao === route.departure.airport.icao || icao === route.arrival.airport.icao;
        const aliases = locations.filter((code) => namesAirport(code, icao, navdata));
        return notamsOf(items, [icao, ...aliases]).filter(
          (notam) => !hasExpired(notam, sinceMs) && (isEnd || closuresIn(notam).length > 0),
        );
      });
      return fetched(notams, fetchedAt);
    },

    async winds({ route, navdata }) {
      const { items, fetchedAt, failure } = await windsFeed();
      if (!fetchedAt) return unavailable(failure);
      const forecasts = {
        fields: items.filter((item) => 'pressurePa' in item),
        bulletins: items.filter((item) => 'stations' in item),
        locate: fbLocator(navdata),
      };
      const columns = windColumns(forecasts, pathOf(route), route.etd);
      if (columns.length === 0)
        return unavailable(failure ?? 'No forecast covers this route at this time');
      return fetched(columns, fetchedAt, failure && `Some forecasts are missing. ${failure}.`);
    },
  };
}
