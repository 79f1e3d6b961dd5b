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
  planningModeSchema,
  type CruiseMode,
  type AlertLevel,
  type ReportPart,
  type ReportSection,
  type Row,
} from '@turboprop/domain';
import {
  describeChoice,
  describeDifference,
  describeFactors,
  rankAltitudes,
  LEVEL_STEP_FT,
  describeTag,
  describeCourse,
  DIRECTION_RULES,
  levelName,
  type ProfilePoint,
} from '@turboprop/planner';
import { flightSources, phaseRows } from './climb-descent-sections.ts';
import { landingWeightLabels, type FlightFacts, type TripSide } from './flight-facts.ts';
import { calculatorPart, section } from './parts.ts';

const MODE_TITLES: Record<CruiseMode, string> = {
  normal: 'Normal cruise',
  max: 'Maximum cruise',
  range: 'Maximum range',
  singleEngine: 'Single-engine cruise',
};

const HOLD_MIN = 30;
const HOLD_HEIGHT_FT = 5000;

/** The air where a stretch of the profile comes closest to an altitude. */
function airAt(points: readonly ProfilePoint[], pressureAltitudeFt: number) {
  const gap = ({ altitudeFt }: ProfilePoint) => Math.abs(altitudeFt - pressureAltitudeFt);
  const nearest = points.reduce((best, point) => (gap(point) < gap(best) ? point : best));
  return { pressureAltitudeFt, isaDevC: nearest.isaDevC };
}

function aloftPart(
  { plan, tables, airLabels }: FlightFacts,
  title: string,
  kind: CalculatorKind,
  inputs: InputValues,
  ifRefused?: AlertLevel,
): ReportPart {
  const options = { ...tables, labels: airLabels, ifRefused };
  return calculatorPart(title, kind, { ...inputs, antiIce: plan.cruise.antiIce }, options);
}

/** A case that is not planned warns whoever reads it, and not the whole flight. */
const unplanned = (part: ReportPart): ReportPart => ({
  ...part,
  flags: part.flags?.map((flag) => ({ ...flag, level: 'note' })),
});

/** For the summary: the level to file where another is planned, and any learned factors. */
export function levelRows({ flown }: FlightFacts): Row[] {
  const { trip, flight } = flown;
  const ranking = rankAltitudes(trip);
  const toFile = ranking.success ? ranking.data.toFile : undefined;
  const rows: Row[] = [];
  if (toFile?.altitudeFt !== flight.altitudeFt && flight.steps.length === 0) {
    const note = toFile && `It ${describeDifference(flight, toFile, trip.units)}`;
    rows.push(
      row('Level to file', toFile ? levelName(flown, toFile.altitudeFt) : 'None', { note }),
    );
  }
  if (trip.factors) rows.push(row('Learned factors', describeFactors(trip.factors)));
  return rows;
}

/** The summary's headline. It is the level to file unless `levelRows` names another. */
export const levelRow = ({ flown }: FlightFacts): Row =>
  row(
    flown.flight.steps.length > 0 ? 'First level' : 'Level',
    levelName(flown, flown.flight.altitudeFt),
  );

/** At the ceiling's weight and temperature, whose part raises the flags about the terrain. */
function driftDownPart(facts: FlightFacts): ReportPart {
  const { flown, takeoffLb } = facts;
  const pressureAltitudeFt = flown.topOfClimb.altitudeFt;
  const part = aloftPart(
    facts,
    `Drift-down from ${levelName(flown, pressureAltitudeFt)}`,
    'driftDown',
    {
      pressureAltitudeFt,
      isaDevC: flown.terrainIsaDevC,
      weightLb: takeoffLb,
      terrainFt: flown.highestElevationFt,
    },
  );
  const flags = part.flags?.filter(({ code }) => code !== 'belowTerrain' && code !== 'nearTerrain');
  return unplanned({ ...part, flags });
}

function plannedPart(facts: FlightFacts): ReportPart {
  const { flight, flags, highestElevationFt, airspace } = facts.flown;
  const rule = facts.plan.cruise.directionRule;
  const tags = flight.tags
    .filter((tag) => tag !== 'cabin')
    .map((tag) => describeTag(tag, facts.flown.winds));
  const wind = flight.headwindKt < 0 ? 'Mean tailwind' : 'Mean headwind';
  return {
    title: `Cruise at ${describeChoice(flight, facts.flown)}`,
    flags: [...tags, ...flags.filter(({ code }) => code === 'heldAxis' || code === 'metricLevels')],
    headline: phaseRows(flight.cruise),
    groups: [
      {
        rows: [
          row('Power', MODE_TITLES[facts.plan.cruise.mode]),
          row('Direction of flight', DIRECTION_RULES[rule ?? airspace.rule].name, {
            note: describeCourse(airspace, rule),
          }),
          row('Mean true airspeed', FIGURE.speed(flight.tasKt)),
          row(wind, FIGURE.speed(Math.abs(flight.headwindKt))),
          row(
            'Highest terrain',
            figure(highestElevationFt, 'altitude', { round: 'up', step: 100 }),
            {
              note: 'An estimate, without obstacles',
            },
          ),
        ],
      },
    ],
    sources: flightSources(facts),
  };
}

/** A mode at the weight of the top of climb. The modes stand side by side as parts, so it has no table. */
function modePart(facts: FlightFacts, mode: CruiseMode, altitudeFt: number): ReportPart {
  const { points, topOfClimb } = facts.flown;
  const planned = mode === facts.plan.cruise.mode;
  const { table, ...part } = aloftPart(
    facts,
    `${MODE_TITLES[mode]} at ${levelName(facts.flown, altitudeFt)}`,
    'cruise',
    { ...airAt(points, altitudeFt), weightLb: topOfClimb.weightLb, mode },
    planned ? 'caution' : undefined,
  );
  return planned ? part : unplanned(part);
}

/** The cruise level, or the highest whole level below it that one engine holds. */
function oneEngineLevelFt({ plan, flown, tables }: FlightFacts): number {
  const { altitudeFt, weightLb } = flown.topOfClimb;
  const holds = (ft: number) => {
    const inputs = { ...airAt(flown.points, ft), weightLb, antiIce: plan.cruise.antiIce };
    return calculate(CALCULATORS.cruise, { ...inputs, mode: 'singleEngine' }, tables).success;
  };
  for (let ft = altitudeFt; ft > 0; ft -= LEVEL_STEP_FT) if (holds(ft)) return ft;
  return altitudeFt;
}

function holdingPart(facts: FlightFacts): ReportPart {
  const { airport } = facts.plan.arrival;
  const altitudeFt = Math.round((airport.elevFt + HOLD_HEIGHT_FT) / LEVEL_STEP_FT) * LEVEL_STEP_FT;
  const descent = facts.flown.points.filter(({ phase }) => phase === 'descent');
  return unplanned(
    aloftPart(
      facts,
      `Holding, ${HOLD_MIN} min at ${levelName(facts.flown, altitudeFt)} over ${airport.icao}`,
      'holding',
      { ...airAt(descent, altitudeFt), weightLb: facts.landingLb, timeMin: HOLD_MIN },
    ),
  );
}

function stallPart(facts: FlightFacts, side: TripSide): ReportPart {
  const { plan, flown, tables } = facts;
  const leaving = side === 'departure';
  const { flaps } = plan[side];
  // The air matters only to a manual's table that has an axis for it.
  const { altitudeFt, oatC } = flown.points[leaving ? 0 : flown.points.length - 1]!;
  const part = calculatorPart(
    `Stall speeds at ${leaving ? 'takeoff' : 'landing'} weight`,
    'stall',
    {
      weightLb: leaving ? facts.takeoffLb : facts.landingLb,
      flaps,
      pressureAltitudeFt: altitudeFt,
      oatC,
    },
    { ...tables, labels: leaving ? [] : landingWeightLabels(facts) },
  );
  const label = `Wings level, flaps ${flaps}`;
  return {
    ...part,
    headline: part.headline?.slice(0, 1).map((speed) => ({ ...speed, label })),
    table: part.table && {
      ...part.table,
      columns: ['Flaps, by bank', ...part.table.columns.slice(1)],
    },
  };
}

export function cruiseSection(facts: FlightFacts): ReportSection {
  const { plan, flown, tables, takeoffLb } = facts;
  const { flight, topOfClimb, topOfDescent } = flown;
  const modes = new Set([plan.cruise.mode, ...planningModeSchema.options]);
  return section(
    'Cruise',
    [
      [describeChoice(flight, facts.flown)],
      ['TAS', FIGURE.speed(flight.tasKt)],
      [FIGURE.fuelFlow(flight.fuelFlowLbPerHr)],
    ],
    [
      plannedPart(facts),
      ...[...modes].map((mode) => modePart(facts, mode, topOfClimb.altitudeFt)),
      modePart(facts, 'singleEngine', oneEngineLevelFt(facts)),
      aloftPart(
        facts,
        'Single-engine ceiling at takeoff weight',
        'singleEngineCeiling',
        { weightLb: takeoffLb, isaDevC: flown.terrainIsaDevC, terrainFt: flown.highestElevationFt },
        'caution',
      ),
      driftDownPart(facts),
      holdingPart(facts),
      calculatorPart(
        `Cabin at ${levelName(facts.flown, topOfDescent.altitudeFt)}`,
        'cabinAltitude',
        {
          pressureAltitudeFt: topOfDescent.altitudeFt,
          differentialPsi: tables.performance.airframe.cabin.differentialPsi,
        },
        tables,
      ),
      stallPart(facts, 'departure'),
      stallPart(facts, 'arrival'),
    ],
  );
}
