import { casToTas, isaDeviationC, isaTempC } from '@turboprop/aero';
import { invalid, ok, type PathDiagram, type Result } from '@turboprop/domain';
import {
  ANTI_ICE,
  checkIcingSpeed,
  checkOperatingLimits,
  checkTakeoffWeight,
  WEIGHT,
} from '../conditions/aircraft.ts';
import { airGroup, airOf, type AirInputs } from '../conditions/atmosphere.ts';
import { figure, row, type Row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group, isGiven, number } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { HEADWIND } from './climb-descent.ts';
import { marginRow, TERRAIN } from './single-engine-ceiling.ts';

/** The rate that defines the ceiling is kept in hand all the way down. */
const MARGIN_FPM = 50;
/** Without a least rate, the last few hundred feet would take for ever. */
const LEAST_DESCENT_FPM = 100;
const STEP_FT = 500;

type DriftInputs = AirInputs & {
  weightLb: number;
  antiIce: boolean;
  headwindKt: number;
  terrainFt?: number;
  terrainNm?: number;
};

interface Point {
  altitudeFt: number;
  timeMin: number;
  distanceNm: number;
}

/** Each step takes the rate at its top, which is its fastest. */
function drift(
  sheet: Worksheet,
  inputs: DriftInputs,
  isaDevC: number,
  levelFt: number,
): Result<Point[]> {
  const { pressureAltitudeFt: startFt, weightLb, headwindKt } = inputs;
  const points: Point[] = [{ altitudeFt: startFt, timeMin: 0, distanceNm: 0 }];
  for (let last = points[0]!; last.altitudeFt > levelFt; last = points.at(-1)!) {
    const { altitudeFt } = last;
    const at = { pressureAltitudeFt: altitudeFt, isaDevC, weightLb };
    const read = sheet.aside().read('singleEngineClimb', inputs, at);
    if (!read.success) return read;
    const nextFt = Math.max(levelFt, altitudeFt - STEP_FT);
    const minutes =
      (altitudeFt - nextFt) / Math.max(LEAST_DESCENT_FPM, MARGIN_FPM - read.data.rateFpm);
    const tasKt = casToTas(sheet.airframe.speeds.vyseKt, nextFt, isaTempC(nextFt) + isaDevC);
    if (headwindKt >= tasKt)
      return invalid('This headwind is more than the airspeed', 'headwindKt');
    points.push({
      altitudeFt: nextFt,
      timeMin: last.timeMin + minutes,
      distanceNm: last.distanceNm + ((tasKt - headwindKt) * minutes) / 60,
    });
  }
  return ok(points);
}

/** The path's `wanted` figure where its `known` one has this value; past its end, the last. */
function along(points: Point[], known: keyof Point, value: number, wanted: keyof Point): number {
  const sign = known === 'altitudeFt' ? -1 : 1;
  const index = points.findIndex((point) => sign * point[known] >= sign * value);
  if (index <= 0) return points.at(index)![wanted];
  const [from, to] = [points[index - 1]!, points[index]!];
  const share = (value - from[known]) / (to[known] - from[known]);
  return from[wanted] + share * (to[wanted] - from[wanted]);
}

function diagramOf(
  points: Point[],
  { terrainFt, terrainNm }: DriftInputs,
  margin?: Row,
): PathDiagram {
  const end = points.at(-1)!;
  const farNm = 1.15 * Math.max(20, end.distanceNm, terrainNm ?? 0);
  const path = [...points, { ...end, distanceNm: farNm }];
  const lines: PathDiagram['lines'] = [
    {
      label: 'One engine',
      role: 'main',
      points: path.map(({ distanceNm, altitudeFt }) => [distanceNm, altitudeFt]),
      level: margin?.level,
    },
  ];
  if (terrainFt !== undefined) {
    lines.push({
      label: 'Terrain',
      role: 'ground',
      points: [
        [0, terrainFt],
        [terrainNm ?? farNm, terrainFt],
      ],
    });
  }
  return {
    kind: 'path',
    xTitle: 'From the failure (nm)',
    yTitle: 'Altitude (ft)',
    lines,
    obstacles: [],
  };
}

export const driftDown: AircraftCalculator<DriftInputs> = {
  kind: 'driftDown',
  title: 'Drift-Down',
  summary: 'The path on one engine from a cruise level to where it settles, against the terrain',
  group: 'enRoute',
  tables: ['singleEngineCeiling', 'singleEngineClimb'],
  form: [
    airGroup(),
    group('Aircraft', WEIGHT, ANTI_ICE),
    group(
      'Wind and terrain',
      HEADWIND,
      TERRAIN,
      number('terrainNm', 'Terrain ends after', 'distance', {
        positive: true,
        max: 2000,
        optional: true,
        hint: 'Blank if it goes on',
        when: (values) => isGiven(values.terrainFt),
      }),
    ),
  ],
  solve(inputs, sheet) {
    const { weightLb, antiIce, terrainFt, terrainNm } = inputs;
    const air = airOf(inputs, sheet);
    const isaDevC = isaDeviationC(air.pressureAltitudeFt, air.oatC);
    const start = sheet.read('singleEngineClimb', inputs, { ...air, weightLb });
    if (!start.success) return start;
    const ceiling = ceilingAtDeviation(sheet, inputs, isaDevC);
    if (!ceiling.success) return ceiling;
    const levelFt = Math.min(air.pressureAltitudeFt, ceiling.data);
    const path = drift(sheet, inputs, isaDevC, levelFt);
    if (!path.success) return path;
    const points = path.data;
    const { timeMin, distanceNm } = points.at(-1)!;
    const { vyseKt } = sheet.airframe.speeds;
    checkTakeoffWeight(sheet, weightLb);
    checkOperatingLimits(sheet, air);
    checkIcingSpeed(sheet, vyseKt, antiIce);
    const holds = points.length === 1;
    if (!holds) {
      sheet.step(
        'The path',
        () =>
          `In steps of ${STEP_FT} ft at VYSE, each at the charted rate at its top less ${MARGIN_FPM} ft/min, and down at ${LEAST_DESCENT_FPM} ft/min or more, to the single-engine ceiling. No credit is taken for slowing from cruise speed or for fuel burnt.`,
      );
    }

    const lowestFt = along(points, 'distanceNm', terrainNm ?? Infinity, 'altitudeFt');
    const marginFt = terrainFt === undefined ? null : lowestFt - terrainFt;
    const margin = marginFt === null ? undefined : marginRow(sheet, marginFt);
    const reaches = terrainFt !== undefined && terrainFt > levelFt;
    const terrainAtNm = reaches ? along(points, 'altitudeFt', terrainFt, 'distanceNm') : null;
    const shownNm = (nm: number) => figure(nm, 'distance', { round: 'down' });
    return ok({
      outputs: { levelFt, ceilingFt: ceiling.data, timeMin, distanceNm, marginFt, terrainAtNm },
      headline: [
        row(holds ? 'Holds its level' : 'Settles at', FIGURE.ceiling(levelFt), {
          note: 'Pressure altitude, with 50 ft/min in hand',
        }),
        ...(margin ? [margin] : []),
        row('Drift-down speed', FIGURE.speed(vyseKt)),
      ],
      sections: [
        {
          title: 'The path on one engine',
          diagram: diagramOf(points, inputs, margin),
          rows: [
            row('Time to settle', FIGURE.endurance(timeMin)),
            row('Distance to settle', shownNm(distanceNm)),
            ...(terrainAtNm === null
              ? []
              : [row('Down to the terrain’s height after', shownNm(terrainAtNm))]),
          ],
        },
      ],
    });
  },
};

const CEILING_ROUNDS = 6;

/** A manual charts the ceiling by the OAT there, which is known only once the ceiling is. */
function ceilingAtDeviation(
  sheet: Worksheet,
  inputs: DriftInputs,
  isaDevC: number,
): Result<number> {
  let ceilingFt = sheet.airframe.ceilingFt / 2;
  for (let round = CEILING_ROUNDS; round >= 0; round--) {
    const at = { isaDevC, oatC: isaTempC(ceilingFt) + isaDevC, weightLb: inputs.weightLb };
    const read = (round === 0 ? sheet : sheet.aside()).read('singleEngineCeiling', inputs, at);
    if (!read.success) return read;
    ceilingFt = read.data.ceilingFt;
  }
  return ok(ceilingFt);
}
