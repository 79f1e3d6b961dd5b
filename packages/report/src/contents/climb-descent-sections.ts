import { formatLevel } from '@turboprop/aero';
import { FIGURE, row } from '@turboprop/calculators';
import type { ReportPart, ReportSection, Row } from '@turboprop/domain';
import type { Phase } from '@turboprop/planner';
import { sourceLabel } from '@turboprop/tables';
import { briefingLabels, type FlightFacts } from './flight-facts.ts';
import { calculatorPart, gistOf, section } from './parts.ts';
import { lackOfConditions } from './runway-sections.ts';

export const phaseRows = ({ timeMin, fuelLb, distanceNm }: Phase): Row[] => [
  row('Time', FIGURE.time(timeMin)),
  row('Fuel', FIGURE.fuelRequired(fuelLb)),
  row('Distance', FIGURE.distance(distanceNm)),
];

/** What the figures of the flown profile rest on. */
export const flightSources = ({ flown, airLabels }: FlightFacts): string[] => [
  ...flown.sources.map(sourceLabel),
  ...airLabels,
  ...flown.flags.filter(({ code }) => code === 'learned').map(({ message }) => message),
];

const AS_FLOWN = {
  title: 'As planned',
  text: 'The figures are flown 1,000 ft at a time, each in its own wind and temperature. The steps below check them in one piece, in still air at the ISA deviation of the top.',
};

/** The phase as the profile flew it, so that the phases add up to the trip, with the calculator's checks. */
function phasePart(facts: FlightFacts, kind: 'climb' | 'descent'): ReportPart {
  const { plan, flown, tables } = facts;
  const climbing = kind === 'climb';
  const top = climbing ? flown.topOfClimb : flown.topOfDescent;
  const level = formatLevel(top.altitudeFt, flown.airspace.flightLevels);
  const checked = calculatorPart(
    climbing ? `Climb to ${level}` : `Descent from ${level}`,
    kind,
    {
      fromAltitudeFt: climbing ? plan.departure.airport.elevFt : top.altitudeFt,
      toAltitudeFt: climbing ? top.altitudeFt : plan.arrival.airport.elevFt,
      isaDevC: top.isaDevC,
      weightLb: climbing ? facts.takeoffLb : top.weightLb,
      antiIce: plan.cruise.antiIce,
    },
    { ...tables, ifRefused: 'caution' },
  );
  return {
    ...checked,
    headline: phaseRows(flown.flight[kind]),
    // The check's one speed is its still air, which the figures were not flown in.
    given: checked.given?.filter(
      ({ cell }) => typeof cell === 'string' || cell.quantity !== 'speed',
    ),
    working: checked.working && [AS_FLOWN, ...checked.working],
    sources: [...new Set([...(checked.sources ?? []), ...flightSources(facts)])],
  };
}

export function climbSection(facts: FlightFacts): ReportSection {
  const climb = phasePart(facts, 'climb');
  return section('Climb', gistOf(climb), [
    climb,
    calculatorPart(
      'Pressure controller for the cruise',
      'pressureController',
      { cruiseAltitudeFt: facts.flown.topOfDescent.altitudeFt },
      facts.tables,
    ),
  ]);
}

export function descentSection(facts: FlightFacts): ReportSection {
  const descent = phasePart(facts, 'descent');
  const weather = facts.weather.arrival;
  const title = 'Pressure controller for landing';
  const elevationFt = facts.plan.arrival.airport.elevFt;
  return section('Descent', gistOf(descent), [
    descent,
    weather.status === 'ready'
      ? calculatorPart(
          title,
          'pressureController',
          { elevationFt, altimeterInHg: weather.conditions.altimeterInHg },
          { ...facts.tables, labels: briefingLabels(facts) },
        )
      : lackOfConditions(title, 'arrival', weather),
  ]);
}
