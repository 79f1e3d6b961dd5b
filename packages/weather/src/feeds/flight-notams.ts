import type { LatLon, Notam } from '@turboprop/domain';
import type { Notice } from '../notam.ts';
import { isAirspace, liesNear } from '../notices/airspace.ts';
import { runwayEffects } from '../notices/runway-effects.ts';
import { notamsOf } from './notam-feed.ts';

/** Whether a notice of an airport that is only flown over is worth a pilot's time. */
export const mattersEnRoute = (notam: Notam): boolean =>
  isAirspace(notam) || runwayEffects(notam).some(({ effect }) => effect === 'closed');

interface Region {
  /** Every code of the flight's airports, whose own notices are listed under them. */
  codes: string[];
  /** Places along the route. */
  places: LatLon[];
  /** The feed was asked for these airports, so all that it gave is meant for them. */
  byStation: boolean;
}

/** US centres, such as ZNY, file without their country's letter. */
const countryOf = (location: string) => (location.length === 3 ? 'K' : location[0]);

/**
 * The airspace notices for a flight, which are filed under a centre or a region. From a feed of
 * everything, these are those near the route, and those in its countries that give no position.
 */
export function airspaceNotams(notices: Notice[], { codes, places, byStation }: Region): Notam[] {
  const countries = codes.map(countryOf);
  const concerns = (notam: Notam) =>
    isAirspace(notam) &&
    (byStation ||
      notam.text.split(/\W+/).some((word) => codes.includes(word)) ||
      (liesNear(notam, places) ?? countries.includes(countryOf(notam.location))));
  const elsewhere = notices.filter(
    ({ location }) => location && !location.split(/\W+/).some((code) => codes.includes(code)),
  );
  const regions = new Set(elsewhere.filter(concerns).map(({ location }) => location));
  return [...regions].flatMap((region) =>
    notamsOf(
      elsewhere.filter(({ location }) => location === region),
      [region, ...region.split(/\W+/)],
    ).filter(concerns),
  );
}
