import { fieldPressureAltitudeFt } from '@turboprop/aero';
import {
  calculate,
  CALCULATORS,
  FIGURE,
  figure,
  row,
  type CalculatorKind,
  type InputValues,
} from '@turboprop/calculators';
import {
  describeCondition,
  formatInstant,
  OUTSIDE_CHARTED_DATA,
  type FieldConditions,
  type PlanEnd,
  type PlanSide,
  type ReportPart,
  type ReportSection,
} from '@turboprop/domain';
import { runwayInputs, type RunwayWeather } from '@turboprop/flight-plan';
import { magneticVariationDeg } from '@turboprop/navdata';
import { describeCategory, describeCeiling, describeWind } from '@turboprop/weather';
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

function runwayPart(facts: FlightFacts, side: TripSide): ReportPart {
  const end = facts.plan[side];
  const weather = facts.weather[side];
  const { availableFt, lengthSource, condition, conditionSource, sky } = facts.runways[side];
  const leaving = side === 'departure';
  const rows = [
    row('Time', formatInstant(leaving ? facts.plan.etd : facts.arrivesAt.toISOString())),
    leaving
      ? row('Weight', FIGURE.weight(facts.takeoffLb))
      : row('Weight', FIGURE.weight(facts.landingLb), { note: tableBurnNote(facts) }),
    row('Distance available', FIGURE.runwayAvailable(availableFt), {
      note: lengthSource && `Declared by ${lengthSource}`,
    }),
    row('Surface', describeCondition(condition), { note: conditionSource }),
    row('Elevation', FIGURE.altitude(end.airport.elevFt)),
    ...(sky
      ? [
          row('Flight category', describeCategory(sky), { note: sky.source }),
          row('Ceiling', describeCeiling(sky)),
        ]
      : []),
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
  return weather.sample
    ? { title, groups: [{ rows }], sources: [source], warnings: [source] }
    : { title, groups: [{ rows }], sources: [source, ...briefingLabels(facts)] };
}

/** The part that stands in for figures which need one end's conditions. Nothing is assumed. */
export const lackOfConditions = (title: string, side: PlanSide, { reason }: { reason: string }) =>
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
  const { condition, noticeFlags, weatherFlags } = facts.runways[side];
  // One red flag says why snow without a code has no distance, in place of each refusal.
  const surfaceNeeded = weatherFlags.some(({ code }) => code === 'surfaceNeeded');
  const part: Calculate = (name, kind, inputs) =>
    surfaceNeeded && 'surface' in inputs
      ? { title: name, missing: { message: 'surface unknown' } }
      : calculatorPart(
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
  const [first, ...rest] =
    weather.status === 'ready'
      ? partsIn(weather, part)
      : [condition.surface === 'unpaved' ? unpaved : lackOfConditions(title, side, weather)];
  const main = { ...first!, flags: [...noticeFlags, ...weatherFlags, ...(first!.flags ?? [])] };
  // A landing's third figure, the ground roll, would pass for its distance.
  const gist = gistOf(main).slice(0, side === 'arrival' ? 2 : undefined);
  return section(title, gist, [main, runwayPart(facts, side), ...rest]);
}

export const takeoffSection = (facts: FlightFacts): ReportSection =>
  runwaySection(facts, 'departure', ({ conditions }, part) => {
    const end = facts.plan.departure;
    const weightLb = facts.takeoffLb;
    return [
      part('Takeoff', 'takeoff', { ...runwayInputs(facts.plan, 'departure'), weightLb }),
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
    const onRunway = runwayInputs(facts.plan, 'arrival', facts.arrivesAt)!;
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
  const leaving = side === 'departure';
  const inputs = runwayInputs(facts.plan, side, leaving ? undefined : facts.arrivesAt);
  const answer =
    inputs &&
    calculate(
      leaving ? CALCULATORS.takeoff : CALCULATORS.landing,
      { ...inputs, weightLb: leaving ? facts.takeoffLb : facts.landingLb },
      facts.tables,
    );
  const { availableFt, lengthSource = null, condition } = facts.runways[side];
  return {
    runway: facts.plan[side].runway.ident,
    availableFt,
    lengthSource,
    ...condition,
    outputs: answer?.success ? answer.data.outputs : null,
  };
}
