import { formatNumber } from '@turboprop/aero';
import {
  invalid,
  MAX_PASTED_CHARS,
  ok,
  type LatLon,
  type PastedBriefing,
  type Result,
} from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import { fbLocator, namesAirport } from '../stations.ts';
import { readBriefingPage, type BriefingPage } from './read-page.ts';

const pages = new WeakMap<PastedBriefing, BriefingPage>();

export function pageOf(pasted: PastedBriefing): BriefingPage {
  const page = pages.get(pasted) ?? readBriefingPage(pasted.text, new Date(pasted.at));
  pages.set(pasted, page);
  return page;
}

export const windStationKey = (ident: string, region = 'US'): string => `${region} ${ident}`;

const positionOf = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

/** Takes in a briefing page, and looks up where its stations are. It is for no route in particular. */
export function pasteBriefing(text: string, now: Date, navdata: Navdata): Result<PastedBriefing> {
  if (text.length > MAX_PASTED_CHARS) {
    const limit = formatNumber(MAX_PASTED_CHARS);
    return invalid(`This is too long: paste at most ${limit} characters.`, 'briefing');
  }
  const pasted: PastedBriefing = { text, at: now.toISOString(), airports: {}, windStations: {} };
  const { reports, notices, bulletins } = pageOf(pasted);
  if (reports.length + notices.length + bulletins.length === 0) {
    return invalid(
      'No METAR, TAF, NOTAM or FB winds were found. Paste the coded text, not a decoded page.',
      'briefing',
    );
  }
  const codes = [
    ...reports.map(({ station }) => station),
    ...notices.flatMap(({ location }) => location.match(/\w+/g) ?? []),
  ];
  for (const code of new Set(codes)) {
    const airport = [`K${code}`, code, code.slice(1)]
      .flatMap((each) => navdata.airport(each) ?? [])
      .find(({ icao }) => namesAirport(code, icao, navdata));
    if (airport) pasted.airports[code] = { icao: airport.icao, ...positionOf(airport) };
  }
  const locate = fbLocator(navdata);
  for (const { region, stations } of bulletins) {
    for (const ident of stations.keys()) {
      const place = locate(ident, region);
      if (place) pasted.windStations[windStationKey(ident, region)] = positionOf(place);
    }
  }
  return ok(pasted);
}
