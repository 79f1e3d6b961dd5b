import { FIGURE, figure, row } from '@turboprop/calculators';
import type { Kneeboard, ReportPart, ReportSection, Row } from '@turboprop/domain';
import {
  fuelPartRows,
  mostFuelRow,
  planLimits,
  tanksFlags,
  upliftRow,
} from '@turboprop/flight-plan';
import { describeChoice, fuelAsFlown, mostFuel, type RequiredFuel } from '@turboprop/planner';
import { divertsAt } from './alternate-section.ts';
import { flightSources } from './climb-descent-sections.ts';
import { isAboutAir, type FlightFacts } from './flight-facts.ts';
import { navLogPart } from './nav-log.ts';

const SHOWN_ELSEWHERE = ['heldAxis', 'learned', 'metricLevels', 'oneEngineCeiling'];

export const spareFuelRow = ({ flown: { flight } }: FlightFacts): Row =>
  row('Fuel to spare', figure(flight.marginLb, 'weight', { round: 'down' }), {
    level: flight.marginLb < 0 ? 'danger' : undefined,
    note: 'Beyond the required fuel',
  });

/** The fuel as it is loaded and flown, so that it agrees with the navigation log. */
function fuelPart(facts: FlightFacts, fuel: RequiredFuel): ReportPart {
  const { plan, flown, tables, arrivesAt } = facts;
  const { trip } = flown;
  const limits = planLimits(plan, tables.performance, {
    arrival: arrivesAt,
    alternate: divertsAt(facts),
  });
  const most = mostFuel(trip, fuel, {
    ...limits,
    items: facts.withoutCg ? undefined : limits.items,
  });
  return {
    title: 'Fuel plan',
    flags: [
      ...flown.flags.filter((flag) => !isAboutAir(flag) && !SHOWN_ELSEWHERE.includes(flag.code)),
      ...tanksFlags(plan, tables.units),
    ],
    groups: [
      {
        rows: [
          ...fuelPartRows(trip, fuel),
          row('On board', FIGURE.weight(trip.fuelLb)),
          { ...spareFuelRow(facts), note: undefined },
          upliftRow(trip.fuelLb, plan.inTanksLb, tables.units),
          mostFuelRow(most, limits.unchecked),
        ],
      },
    ],
    sources: flightSources(facts),
  };
}

const CONDITIONS = ['Distance available', 'Weight', 'Surface', 'Wind', 'Temperature', 'Altimeter'];

/** A runway section's answer, and the conditions that it is for. */
function runwayFigures({ title, parts }: ReportSection, icao: string, flaps: string): ReportPart {
  const { headline = [], missing, flags } = parts[0]!;
  const runway = parts.find((part) => part.title.startsWith(icao))!;
  const given = runway.groups![0]!.rows.filter(({ label }) => CONDITIONS.includes(label));
  return {
    title: `${title}: ${runway.title}`,
    missing,
    flags: flags?.filter(({ level }) => level === 'danger'),
    groups: [
      { rows: [...headline, row('Flaps', flaps), ...given].map(({ note: _, ...bare }) => bare) },
    ],
  };
}

const FLAP_NAMES = { up: 'Up', approach: 'Approach', down: 'Down' };

function cruiseFigures({ flown }: FlightFacts, { parts }: ReportSection): ReportPart {
  // The first power mode after the planned cruise is the one that is flown.
  const { title, headline = [], missing } = parts[1]!;
  const steps =
    flown.flight.steps.length > 0 ? [row('Levels', describeChoice(flown.flight, flown))] : [];
  return {
    // The report's cruise figures are means over the flight, which gets lighter.
    title: `${title}, top of climb`,
    missing,
    groups: [{ rows: [...steps, ...headline].map(({ note: _, ...bare }) => bare) }],
  };
}

/** What a pilot flies with: the fuel plan, the navigation log, and the speeds and runway figures. */
export function kneeboardOf(facts: FlightFacts, sections: readonly ReportSection[]): Kneeboard {
  const { plan, flown } = facts;
  const named = (title: string) => sections.find((section) => section.title === title)!;
  const runway = (title: string, end = plan.arrival) =>
    runwayFigures(named(title), end.airport.icao, FLAP_NAMES[end.flaps]);
  const fuel = fuelAsFlown(flown.trip, flown.flight);
  return {
    fuel: fuelPart(facts, fuel),
    log: navLogPart(facts, fuel.parts.approachLb),
    figures: [
      runway('Takeoff', plan.departure),
      runway('Landing'),
      ...(plan.alternate ? [runway('Alternate', plan.alternate)] : []),
      cruiseFigures(facts, named('Cruise')),
    ],
    approachLb: fuel.parts.approachLb,
  };
}
