import {
  BRIEFING_ITEMS,
  isRouted,
  NO_FEED,
  type Briefing,
  type BriefingItem,
  type FlightPlan,
  type RoutedPlan,
  type WeatherItem,
} from '@turboprop/domain';
import { notamKey, pastedItems } from '@turboprop/weather';
import { sidesOf } from './ends.ts';

type Item<K extends BriefingItem = BriefingItem> = Briefing[K];
type Fetched<K extends BriefingItem> = Extract<Item<K>, { status: 'fetched' }>;

const AWAITED = { status: 'unavailable', reason: 'It has not been fetched yet' } as const;

export const isAwaited = (item: Item): boolean =>
  item.status === 'unavailable' && item.reason === AWAITED.reason;

export const awaitedBriefing = (sample: boolean): Briefing => ({
  sample,
  reports: AWAITED,
  notams: AWAITED,
  winds: AWAITED,
  frequencies: AWAITED,
});

const oldest = (times: string[]) => [...times].sort()[0]!;

const noteOf = (...notes: (string | false | undefined)[]) =>
  [...new Set(notes.filter(Boolean))].join(' ') || undefined;

/** Each station's newest METAR and TAF. Each keeps the time that it arrived. */
function newestReports(...lists: Fetched<'reports'>[]): Omit<Fetched<'reports'>, 'note'> {
  const newest = new Map<string, WeatherItem & { fetchedAt: string }>();
  for (const { items, fetchedAt } of lists) {
    for (const item of items) {
      const report = { ...item, fetchedAt: item.fetchedAt ?? fetchedAt };
      const key = `${item.station} ${item.kind}`;
      const age = (each: typeof report) => `${each.observedAt ?? ''} ${each.fetchedAt}`;
      const held = newest.get(key);
      if (!held || age(report) >= age(held)) newest.set(key, report);
    }
  }
  const items = [...newest.values()];
  const times = (items.length > 0 ? items : lists).map(({ fetchedAt }) => fetchedAt);
  return { status: 'fetched', fetchedAt: oldest(times), items };
}

/** What a failed feed had given before stays, with its own time. */
export function withItem(briefing: Briefing, name: BriefingItem, result: Item): Briefing {
  const earlier = briefing[name];
  if (earlier.status !== 'fetched') return { ...briefing, [name]: result };
  if (result.status === 'unavailable') {
    return { ...briefing, [name]: { ...earlier, note: `Not updated: ${result.reason}` } };
  }
  if (name !== 'reports' || !result.note) return { ...briefing, [name]: result };
  const reports = newestReports(earlier as Fetched<'reports'>, result as Fetched<'reports'>);
  return { ...briefing, reports: { ...reports, note: result.note } };
}

function join(plan: RoutedPlan, fetched: Briefing): Briefing {
  const ends = sidesOf(plan).map((side) => plan[side]!.airport);
  const codes = [...new Set(ends.map(({ icao }) => icao))];
  const pages = plan.pasted.map((pasted) => pastedItems(pasted, plan, codes));

  /** `merge` gets the sources that have the item, earliest first. */
  function item<K extends Exclude<BriefingItem, 'frequencies'>>(
    name: K,
    merge: (sources: Fetched<K>[]) => Fetched<K>,
  ): Item<K> {
    const own: Item = fetched[name];
    const sources = ([...pages.map((page) => page[name]), own] as Item<K>[])
      .filter((source): source is Fetched<K> => source.status === 'fetched')
      .sort((a, b) => a.fetchedAt.localeCompare(b.fetchedAt));
    if (sources.length > 0) return merge(sources);
    const noFeed = own.status === 'unavailable' && (own.reason === NO_FEED || isAwaited(own));
    return (noFeed ? pages.at(-1)![name] : own) as Item<K>;
  }

  /** A feed that answered has spoken for every airport. A page speaks only for those that it names. */
  function gaps(own: Item, what: string, named: string[]) {
    const lacking = codes.filter((icao) => !named.includes(icao));
    return own.status === 'fetched'
      ? own.note
      : noteOf(lacking.length > 0 && `The pasted text has no ${what} for ${lacking.join(' or ')}.`);
  }

  return {
    sample: false,
    reports: item('reports', (sources) => {
      const merged = newestReports(...sources);
      const named = merged.items.map(({ station }) => station);
      return { ...merged, note: gaps(fetched.reports, 'METAR or TAF', named) };
    }),
    notams: item('notams', (sources) => {
      const notices = new Map(
        sources.flatMap(({ items, fetchedAt }) =>
          items.map((notam) => [`${notam.location} ${notamKey(notam)}`, { notam, fetchedAt }]),
        ),
      );
      const items = [...notices.values()].map(({ notam }) => notam);
      const times = [...notices.values(), sources.at(-1)!].map(({ fetchedAt }) => fetchedAt);
      const named = items.map(({ location }) => location);
      const note = gaps(fetched.notams, 'NOTAMs', named);
      return { status: 'fetched', fetchedAt: oldest(times), items, note };
    }),
    // Winds from two forecasts would be mixed along the route, so the later one serves alone.
    winds: item('winds', (sources) => sources.at(-1)!),
    frequencies:
      fetched.frequencies.status === 'fetched'
        ? fetched.frequencies
        : {
            status: 'fetched',
            fetchedAt: plan.pasted.at(-1)!.at,
            items: codes.flatMap((airportIcao) =>
              ends
                .find(({ icao }) => icao === airportIcao)!
                .frequencies.map((each) => ({ ...each, airportIcao })),
            ),
          },
  };
}

const joined = new WeakMap<FlightPlan, Briefing>();

/** A plan's weather: what was fetched and what was pasted, as one. Sample weather stands alone. */
export function briefingOf(plan: FlightPlan): Briefing | undefined {
  const { fetched, pasted } = plan;
  if (pasted.length === 0 || fetched?.sample || !isRouted(plan)) return fetched;
  const briefing = joined.get(plan) ?? join(plan, fetched ?? awaitedBriefing(false));
  joined.set(plan, briefing);
  return briefing;
}

/** Whether every item has had an answer, if only that it is unavailable. */
export function isBriefed(plan: FlightPlan): boolean {
  const briefing = briefingOf(plan);
  return briefing !== undefined && !BRIEFING_ITEMS.some((name) => isAwaited(briefing[name]));
}
