import type { Briefing, BriefingItem, BriefingRoute } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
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

export const unavailable = (reason = 'The feed gave nothing') =>
  ({ status: 'unavailable', reason }) as const;

export const fetched = <T>(items: T[], at: Date, note?: string) =>
  ({ status: 'fetched', fetchedAt: at.toISOString(), items, note }) as const;
