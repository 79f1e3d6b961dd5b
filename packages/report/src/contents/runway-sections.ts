import { fieldPressureAltitudeFt } from '@turboprop/aero';
import {
  calculate,
  CALCULATORS,
  FIGURE,
  figure,
  row,
  trueWindInputs,
  type CalculatorKind,
  type InputValues,
} from '@turboprop/calculators';
import {
  DRY_RUNWAY,
  formatInstant,
  OUTSIDE_CHARTED_DATA,
  type FieldConditions,
  type PlanEnd,
  type ReportPart,
  type ReportSection,
  type RunwayCondition,
} from '@turboprop/domain';
import { availableFt, type RunwayWeather } from '@turboprop/flight-plan';
import { magneticVariationDeg } from '@turboprop/navdata';
import { describeWind } from '@turboprop/weather';
import {
  briefingLabels,
  landingWeightLabels,
  tableBurnNote,
  type FlightFacts,
  type TripSide,
} from './flight-facts.ts';
import { calculatorPart, gistOf, section, unavailablePart } from './parts.ts';

type Ready = Extract<RunwayWeather, { status: 'ready' }>;

const TITLES = { departure: 'Takeoff', arrival: 'Landing' };

const fieldInputs = ({ airport }: PlanEnd, { altimeterInHg, oatC }: FieldConditions) => ({
  elevationFt: airport.elevFt,
  altimeterInHg,
  oatC,
});

const conditionOf = ({ runway, condition }: PlanEnd): RunwayCondition =>
  runway.surface === 'unpaved' ? { surface: 'unpaved' } : (condition ?? DRY_RUNWAY);

const runwayInputs = (end: PlanEnd, side: TripSide, conditions: FieldConditions) => ({
  ...fieldInputs(end, conditions),
  ...trueWindInputs(conditions),
  runwayHeadingDeg: end.runway.headingDeg,
  runwayNorth: 'true',
  runwayLengthFt: availableFt(end.runway, side),
  slopePct: end.runway.slopePct,
  ...conditionOf(end),
  capHeadwind: true,
  flaps: end.flaps,
});

function runwayPart(facts: FlightFacts, side: TripSide): ReportPart {
  const end = facts.plan[side];
  const weather = facts.weather[side];
  const leaving = side === 'departure';
  const rows = [
    row('Time', formatInstant(leaving ? facts.plan.etd : facts.arrivesAt.toISOString())),
    leaving
      ? row('Weight', FIGURE.weight(facts.takeoffLb))
      : row('Weight', FIGURE.weight(facts.landingLb), { note: tableBurnNote(facts) }),
    row('Distance available', FIGURE.runwayAvailable(availableFt(end.runway, side))),
    row('Elevation', FIGURE.altitude(end.airport.elevFt)),
  ];
  const title = `${end.airport.icao} runway ${end.runway.ident}`;
  if (weather.status !== 'ready') return { title, groups: [{ rows }] };
  const { conditions, crosswindKt, source } = weather;
  rows.push(
    row('Wind', describeWind(conditions)),
    row('Strongest crosswind', figure(crosswindKt, 'speed', { round: 'up' })),
    row('Temperature', FIGURE.temperature(conditions.oatC)),
    row('Altimeter', figure(conditions.altimeterInHg, 'altimeter')),
  );
  const labels = briefingLabels(facts).filter((label) => !source.includes(label));
  return { title, groups: [{ rows }], sources: [source, ...labels] };
}

/** The part that stands in for figures which need one end's conditions. Nothing is assumed. */
export const lackOfConditions = (title: string, side: TripSide, { reason }: { reason: string }) =>
  unavailablePart(
    title,
    `${reason} The pilot can enter the ${side} conditions in the weather step.`,
  );

type Calculate = (title: string, kind: CalculatorKind, inputs: InputValues) => ReportPart;

function runwaySection(
  facts: FlightFacts,
  side: TripSide,
  partsIn: (weather: Ready, part: Calculate) => ReportPart[],
): ReportSection {
  const { airport, runway } = facts.plan[side];
  const weather = facts.weather[side];
  const title = TITLES[side];
  const variationDeg = magneticVariationDeg(airport, new Date(facts.plan.etd));
  const labels =
    side === 'arrival' && !facts.briefing?.sample
      ? landingWeightLabels(facts)
      : briefingLabels(facts);
  const part: Calculate = (name, kind, inputs) =>
    calculatorPart(
      name,
      kind,
      { ...inputs, antiIce: facts.plan.cruise.antiIce },
      {
        ...facts.tables,
        airfield: { airport, runway, variationDeg },
        ifRefused: kind === 'torque' ? 'caution' : 'danger',
        labels,
      },
    );
  const unpaved: ReportPart = {
    title,
    missing: { message: OUTSIDE_CHARTED_DATA, detail: 'The runway is unpaved.', level: 'danger' },
  };
  const [main, ...rest] =
    weather.status === 'ready'
      ? partsIn(weather, part)
      : [runway.surface === 'unpaved' ? unpaved : lackOfConditions(title, side, weather)];
  // A landing's third figure, the ground roll, would pass for its distance.
  const gist = gistOf(main!).slice(0, side === 'arrival' ? 2 : undefined);
  return section(title, gist, [main!, runwayPart(facts, side), ...rest]);
}

export const takeoffSection = (facts: FlightFacts): ReportSection =>
  runwaySection(facts, 'departure', ({ conditions }, part) => {
    const end = facts.plan.departure;
    const weightLb = facts.takeoffLb;
    return [
      part('Takeoff', 'takeoff', { ...runwayInputs(end, 'departure', conditions), weightLb }),
      part('Takeoff torque', 'torque', {
        pressureAltitudeFt: fieldPressureAltitudeFt(end.airport.elevFt, conditions.altimeterInHg),
        oatC: conditions.oatC,
        weightLb,
      }),
    ];
  });

export const landingSection = (facts: FlightFacts): ReportSection =>
  runwaySection(facts, 'arrival', ({ conditions }, part) => {
    const end = facts.plan.arrival;
    const weightLb = facts.landingLb;
    const onRunway = runwayInputs(end, 'arrival', conditions);
    const goingAround = { ...fieldInputs(end, conditions), weightLb };
    const heaviest = part('Maximum landing weight', 'maxLandingWeight', onRunway);
    return [
      part('Landing', 'landing', { ...onRunway, weightLb }),
      // Its margin is that of the heaviest weight, and says nothing about this landing.
      { ...heaviest, flags: heaviest.flags?.filter(({ code }) => code !== 'thinMargin') },
      part('Balked landing', 'balkedLanding', goingAround),
      part('Approach climb', 'approachClimb', goingAround),
    ];
  });

/** The takeoff or the landing as plain figures, for the command line. */
export function runwayResult(facts: FlightFacts, side: TripSide) {
  const end = facts.plan[side];
  const weather = facts.weather[side];
  const leaving = side === 'departure';
  const answer =
    weather.status === 'ready'
      ? calculate(
          leaving ? CALCULATORS.takeoff : CALCULATORS.landing,
          {
            ...runwayInputs(end, side, weather.conditions),
            weightLb: leaving ? facts.takeoffLb : facts.landingLb,
            antiIce: facts.plan.cruise.antiIce,
          },
          facts.tables,
        )
      : undefined;
  return {
    runway: end.runway.ident,
    availableFt: availableFt(end.runway, side),
    ...conditionOf(end),
    outputs: answer?.success ? answer.data.outputs : null,
  };
}
