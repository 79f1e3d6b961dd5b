import { FIGURE, figure, row } from '@turboprop/calculators';
import {
  flightReportSchema,
  formatInstant,
  gravestFirst,
  MODELLED_DATA,
  ok,
  parse,
  REPORT_VERSION,
  SAMPLE_WEATHER,
  STORED_UNITS,
  ZERO_WIND,
  type Flag,
  type FlagCode,
  type FlightReport,
  type ReportPart,
  type ReportSection,
  type Result,
  type RoutedPlan,
  type Row,
} from '@turboprop/domain';
import {
  flyPlan,
  planFlags,
  typedRows,
  type PlanContext,
  type PlanSetting,
} from '@turboprop/flight-plan';
import { describeChoice } from '@turboprop/planner';
import { briefingTime } from '@turboprop/weather';
import { alternateSection } from './alternate-section.ts';
import { balanceSection } from './balance-section.ts';
import {
  frequencySection,
  notamSection,
  reportsSection,
  windsSection,
} from './briefing-sections.ts';
import { climbSection, descentSection } from './climb-descent-sections.ts';
import { cruiseSection, levelRow, levelRows } from './cruise-section.ts';
import { gatherFacts, isAboutAir, warningLines, type FlightFacts } from './flight-facts.ts';
import { kneeboardOf, spareFuelRow } from './kneeboard.ts';
import { flagsOf } from './parts.ts';
import { landingSection, takeoffSection } from './runway-sections.ts';

const SECTIONS = [
  takeoffSection,
  climbSection,
  cruiseSection,
  descentSection,
  landingSection,
  alternateSection,
  balanceSection,
  reportsSection,
  notamSection,
  windsSection,
  frequencySection,
];

/** Red, then amber. Each is said once, after the parts that raised it unless it names them itself or is about the whole route's air. */
function leadingFlags(parts: ReportPart[]): Flag[] {
  return (['danger', 'caution'] as const).flatMap((level) => {
    const raised = new Map<string, { code: FlagCode; by: string[] }>();
    for (const part of parts) {
      for (const { code, message } of flagsOf(part).filter((flag) => flag.level === level)) {
        raised.set(message, { code, by: [...(raised.get(message)?.by ?? []), part.title] });
      }
    }
    return [...raised].map(([message, { code, by }]) => {
      const isNamed = (title: string) =>
        isAboutAir({ code }) || title.split(' ').every((word) => message.includes(word));
      const names = [...new Set(by)].filter((title) => !isNamed(title)).join(', ');
      return { level, code, message: names ? `${names}: ${message}` : message };
    });
  });
}

function labelsOf({ briefing, flown }: FlightFacts, sections: ReportSection[]): string[] {
  const modelled =
    flown.sources.some(({ kind }) => kind === 'modelled') ||
    sections.some(({ parts }) => parts.some((part) => part.modelled));
  return [
    ...(briefing?.sample ? [SAMPLE_WEATHER] : []),
    ...(flown.winds.source === 'none' ? [ZERO_WIND] : []),
    ...(modelled ? [MODELLED_DATA] : []),
  ];
}

/** Marks the sources of each part that come from an amber flag of the air, or from sample weather. */
function withWarnings(section: ReportSection, facts: FlightFacts): ReportSection {
  const lines = warningLines(facts);
  const parts = section.parts.map((part) => {
    const own = part.sources?.filter(
      (line) => lines.includes(line) || part.warnings?.includes(line),
    );
    return own?.length ? { ...part, warnings: own } : part;
  });
  return { ...section, parts };
}

function summaryOf(facts: FlightFacts, typed: Row[]): ReportPart {
  const { plan, flown, arrivesAt } = facts;
  const { flight } = flown;
  const endRow = (label: string, side: 'departure' | 'arrival', at: string) => {
    const { airport, runway } = plan[side];
    return row(label, `${airport.icao} runway ${runway.ident}`, { note: formatInstant(at) });
  };
  const via = flown.stops.slice(1, -1).map(({ name }) => name);
  return {
    title: 'Summary',
    headline: [
      levelRow(facts),
      row('Time en route', FIGURE.time(flight.timeMin)),
      row('Trip fuel', FIGURE.fuelRequired(flight.fuelLb)),
    ],
    groups: [
      {
        rows: [
          endRow('Departure', 'departure', plan.etd),
          endRow('Arrival', 'arrival', arrivesAt.toISOString()),
          ...(plan.alternate
            ? [
                row(
                  'Alternate',
                  `${plan.alternate.airport.icao} runway ${plan.alternate.runway.ident}`,
                ),
              ]
            : []),
          ...(via.length > 0 ? [row('Via', via.join(', '))] : []),
          ...(flight.steps.length > 0 ? [row('Step climb', describeChoice(flight, flown))] : []),
          ...levelRows(facts),
          row('Distance', FIGURE.distance(flown.distanceNm)),
          row('Fuel at landing', figure(flight.landingFuelLb, 'weight', { round: 'down' })),
          spareFuelRow(facts),
        ],
      },
      ...(typed.length > 0 ? [{ title: 'Entered by the pilot', rows: typed }] : []),
    ],
  };
}

export interface ReportContext extends PlanContext, Pick<PlanSetting, 'saved'> {
  /** The load is known only by its weight, so its balance cannot be checked. */
  withoutCg?: boolean;
}

/** A report, and the facts that it was worked out from. */
export function workReport(
  plan: RoutedPlan,
  context: ReportContext,
  { id, generatedAt }: Pick<FlightReport, 'id' | 'generatedAt'>,
): Result<{ report: FlightReport; facts: FlightFacts }> {
  const { performance, saved, units = STORED_UNITS } = context;
  const setting = { saved, units, now: new Date(generatedAt) };
  const flown = flyPlan(plan, context);
  if (!flown.success) return flown;
  const facts = {
    ...gatherFacts(plan, flown.data, { performance, units }),
    withoutCg: context.withoutCg,
  };
  const sections = SECTIONS.flatMap((build) => build(facts) ?? []).map((each) =>
    withWarnings(each, facts),
  );
  const kneeboard = kneeboardOf(facts, sections);
  const parts = [kneeboard.fuel, ...sections.flatMap((section) => section.parts)];
  const { name, registration, variant } = plan.aircraft;
  // The schema drops what a report does not keep, and copies the rest.
  const report = parse(flightReportSchema, {
    version: REPORT_VERSION,
    id,
    planId: plan.id,
    title: `${plan.departure.airport.icao} to ${plan.arrival.airport.icao}`,
    aircraft: [...new Set([name, registration, `Variant ${variant}`])].filter(Boolean).join(' · '),
    generatedAt,
    etd: plan.etd,
    eta: facts.arrivesAt.toISOString(),
    fetchedAt: (facts.briefing && briefingTime(facts.briefing)) ?? null,
    units,
    labels: labelsOf(facts, sections),
    flags: gravestFirst([...planFlags(plan, setting), ...leadingFlags(parts)]),
    summary: summaryOf(facts, typedRows(plan, setting)),
    kneeboard,
    profile: flown.data,
    prediction: flown.data.prediction,
    sections,
  } satisfies FlightReport);
  return report.success ? ok({ report: report.data, facts }) : report;
}

/** Works out every section of a plan's report. It fails only if the chosen level cannot be flown. */
export function buildReport(...args: Parameters<typeof workReport>): Result<FlightReport> {
  const worked = workReport(...args);
  return worked.success ? ok(worked.data.report) : worked;
}
