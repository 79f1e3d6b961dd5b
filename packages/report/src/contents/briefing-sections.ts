import { formatCount, formatLevel } from '@turboprop/aero';
import { FIGURE, row } from '@turboprop/calculators';
import {
  airportsOf,
  formatInstant,
  ZERO_WIND,
  type Briefing,
  type BriefingItem,
  type Frequency,
  type Notam,
  type ReportPart,
  type ReportSection,
} from '@turboprop/domain';
import type { NavLogLeg } from '@turboprop/planner';
import { movementOf, sidesOf } from '@turboprop/flight-plan';
import {
  describeCategory,
  describeCeiling,
  isAirspace,
  notamTitle,
  readMetar,
  reviewNotams,
  tafLines,
} from '@turboprop/weather';
import { flightSources } from './climb-descent-sections.ts';
import { briefingLabels, type FlightFacts } from './flight-facts.ts';
import { forecastParts, windText } from './forecast-parts.ts';
import { NONE_FOUND, noneFoundPart, section, UNAVAILABLE, unavailablePart } from './parts.ts';

function itemOf<K extends BriefingItem>({ briefing }: FlightFacts, item: K): Briefing[K] {
  return briefing?.[item] ?? { status: 'unavailable', reason: 'It was not fetched.' };
}

const endsOf = ({ plan }: FlightFacts) => [
  ...new Map(airportsOf(plan).map((airport) => [airport.icao, airport])).values(),
];

const countOf = (count: number, one: string, many: string) =>
  count === 0 ? NONE_FOUND : formatCount(count, one, many);

/** Says what is lacking where only some of the feeds answered. */
const gapParts = (title: string, note?: string): ReportPart[] =>
  note ? [{ title, missing: { message: 'incomplete', detail: note, level: 'caution' } }] : [];

const unavailableSection = (title: string, reason: string, rest: ReportPart[] = []) =>
  section(title, [[UNAVAILABLE]], [unavailablePart(title, reason), ...rest]);

function skyGroups(raw: string, at: string): ReportPart['groups'] {
  const metar = readMetar(raw, new Date(at));
  if (!metar.success) return undefined;
  const { data } = metar;
  return [
    {
      rows: [row('Flight category', describeCategory(data)), row('Ceiling', describeCeiling(data))],
    },
  ];
}

export function reportsSection(facts: FlightFacts): ReportSection {
  const title = 'METAR/TAF';
  const reports = itemOf(facts, 'reports');
  if (reports.status === 'unavailable') return unavailableSection(title, reports.reason);
  const { items, note } = reports;
  const sources = briefingLabels(facts);
  const issued = items.map(({ station, kind, raw, observedAt }) => ({
    title: `${station} ${kind}${observedAt ? `, ${formatInstant(observedAt)}` : ''}`,
    ...(kind === 'TAF'
      ? { raw: tafLines(raw).join('\n') }
      : { raw, groups: skyGroups(raw, observedAt ?? reports.fetchedAt) }),
    sources,
  }));
  // With a feed down, a report that is not here may still exist.
  const absent = (note ? [] : endsOf(facts)).flatMap(({ icao }) =>
    ['METAR', 'TAF']
      .filter((kind) => !items.some((item) => item.station === icao && item.kind === kind))
      .map((kind) => noneFoundPart(`${icao} ${kind}`)),
  );
  const count = [countOf(items.length, 'report', 'reports')];
  const gist = note ? [...(items.length ? [count] : []), ['incomplete']] : [count];
  return section(title, gist, [...gapParts(title, note), ...absent, ...issued]);
}

function validityRows({ validFrom, validTo, end, schedule }: Notam) {
  const until = validTo ? formatInstant(validTo) : 'Unknown';
  return [
    row('From', validFrom ? formatInstant(validFrom) : 'Unknown'),
    row('Until', end === 'permanent' ? 'Permanent' : until, {
      note: end === 'estimated' ? 'Estimated: it stands until it is cancelled' : undefined,
    }),
    ...(schedule ? [row('Schedule', schedule)] : []),
  ];
}

export function notamSection(facts: FlightFacts): ReportSection {
  const title = 'NOTAM';
  const notams = itemOf(facts, 'notams');
  if (notams.status === 'unavailable') return unavailableSection(title, notams.reason);
  const sources = briefingLabels(facts);
  const { plan, arrivesAt } = facts;
  const movements = sidesOf(plan).map((side) =>
    movementOf(plan, side, side === 'arrival' ? arrivesAt : undefined),
  );
  const notices = reviewNotams(notams.items, movements).map(({ notam, flags }) => ({
    title: notamTitle(notam),
    flags,
    raw: notam.raw,
    groups: [{ rows: validityRows(notam) }],
    sources,
  }));
  const airspace = notams.items.filter(isAirspace).length;
  const quiet = (notams.note ? [] : endsOf(facts))
    .filter(({ icao }) => !notams.items.some(({ location }) => location === icao))
    .map(({ icao }) => ({ ...noneFoundPart(icao), sources }));
  const scope = {
    title: 'Along the route',
    sources: [
      'Only closures and airspace notices are listed for airports other than the two ends and the alternate.',
      'Airspace notices are listed, but not checked against the route.',
    ],
  };
  return section(
    title,
    [
      [countOf(notices.length, 'notice', 'notices')],
      ...(airspace > 0 ? [[`${airspace} on airspace`]] : []),
    ],
    [...gapParts(title, notams.note), ...notices, ...quiet, scope],
  );
}

function windCell(leg: NavLogLeg, startFt: number, topFt: number | null): string {
  if (leg.coverage === 0) return 'Zero wind';
  const held = topFt !== null && Math.max(startFt, leg.altitudeFt) > topFt;
  return [
    windText(leg),
    leg.coverage < 1 && 'partly zero wind',
    held && `held from ${formatLevel(topFt)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The means of a climb or a descent are not those of the altitude where it ends. */
const heightOf = ({ phase, altitudeFt }: NavLogLeg, flightLevels: boolean): string =>
  ({
    climb: 'climbing',
    cruise: `at ${formatLevel(altitudeFt, flightLevels)}`,
    descent: 'descending',
  })[phase];

function legParts(facts: FlightFacts): ReportPart[] {
  const { legs, winds } = facts.flown;
  const sources = flightSources(facts);
  return [
    {
      title: 'Winds aloft',
      flags: facts.airFlags.filter(({ code }) =>
        ['partialWinds', 'isaAssumed', 'windHeld'].includes(code),
      ),
      table: {
        columns: ['Leg to', 'Mean wind, true', 'Mean OAT', 'ISA dev.'],
        rows: legs.map((leg, index) => ({
          cells: [
            `${leg.to}\n${heightOf(leg, facts.flown.airspace.flightLevels)}`,
            windCell(leg, legs[index - 1]?.altitudeFt ?? 0, winds.windsTopFt),
            FIGURE.temperature(leg.oatC),
            FIGURE.isaDeviation(leg.isaDevC),
          ],
        })),
      },
      sources,
    },
  ];
}

export function windsSection(facts: FlightFacts): ReportSection {
  const title = 'Winds/Temps';
  const { winds, legs } = facts.flown;
  const forecast = itemOf(facts, 'winds');
  if (winds.source === 'none') {
    const reason =
      forecast.status === 'unavailable' ? forecast.reason : 'No forecast covers this flight.';
    return section(
      title,
      [[UNAVAILABLE], [ZERO_WIND]],
      [unavailablePart(title, reason), ...legParts(facts)],
    );
  }
  const note =
    winds.source !== 'typed' && forecast.status === 'fetched' ? forecast.note : undefined;
  return section(
    title,
    [[countOf(legs.length, 'leg', 'legs')], ...facts.airLabels.map((label) => [label])],
    [...gapParts(title, note), ...legParts(facts), ...forecastParts(facts)],
  );
}

function frequencyPart(title: string, frequencies: Frequency[]): ReportPart {
  if (frequencies.length === 0) return noneFoundPart(title);
  const rows = frequencies.map(({ type, mhz }) => row(type, `${mhz.toFixed(3)} MHz`));
  return { title, groups: [{ rows }] };
}

export function frequencySection(facts: FlightFacts): ReportSection {
  const title = 'Frequencies';
  const result = itemOf(facts, 'frequencies');
  const ends = endsOf(facts);
  if (result.status === 'unavailable') {
    const kept = ends.map(({ icao, name, frequencies }) => ({
      ...frequencyPart(`${icao} ${name}`, frequencies),
      sources: ['From the database on the device'],
    }));
    return unavailableSection(title, result.reason, kept);
  }
  const parts = ends.map(({ icao, name }) =>
    frequencyPart(
      `${icao} ${name}`,
      result.items.filter(({ airportIcao }) => airportIcao === icao),
    ),
  );
  return section(
    title,
    [[countOf(result.items.length, 'frequency', 'frequencies')]],
    [...gapParts(title, result.note), ...parts],
  );
}
