import {
  fromWindVector,
  toWindVector,
  windComponents,
  windTriangle as solveTriangle,
} from '@turboprop/aero';
import { ok, type Result } from '@turboprop/domain';
import {
  COMPASS,
  headingAsWind,
  runwayWindOf,
  WIND_BY_DIRECTION,
  windRows,
  type WindByDirection,
} from '../conditions/surface-wind.ts';
import { figure, row } from '../core/answer.ts';
import type { Findings, Tool } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';
import type { Notes } from '../core/worksheet.ts';
import { TAS } from './atmosphere-tools.ts';

const common = { group: 'tools', source: 'Plane trigonometry' } as const;
const SLIGHT_KT = 0.05;

export const runwayWind: Tool<WindByDirection> = {
  ...common,
  kind: 'runwayWind',
  title: 'Runway Wind',
  summary: 'Headwind and crosswind, with gusts and variable winds',
  form: [group('Wind', ...WIND_BY_DIRECTION)],
  solve(inputs, notes) {
    const wind = runwayWindOf(inputs, notes);
    if (!wind.success) return wind;
    const { windDirDeg, windKt, windVariable } = inputs;
    const crosswindFromRightKt =
      windVariable || windDirDeg === undefined
        ? null
        : windComponents(headingAsWind(inputs), windDirDeg, windKt).crosswindKt;
    const [along, across] = windRows(wind.data);
    const side =
      Math.abs(crosswindFromRightKt ?? 0) < SLIGHT_KT
        ? undefined
        : `From the ${crosswindFromRightKt! > 0 ? 'right' : 'left'}`;
    return ok({
      outputs: { ...wind.data, crosswindFromRightKt },
      headline: [along!, { ...across!, note: side }],
    });
  },
};

interface Leg {
  courseDeg: number;
  tasKt: number;
}
interface KnownWind {
  windDirDeg: number;
  windKt: number;
}
interface Flown {
  headingDeg: number;
  groundSpeedKt: number;
}

function findHeading(inputs: Leg & KnownWind, notes: Notes): Result<Findings> {
  const { courseDeg, tasKt, windDirDeg, windKt } = inputs;
  const triangle = solveTriangle(courseDeg, tasKt, windDirDeg, windKt);
  if (!triangle.success) return triangle;
  const { correctionDeg, headingDeg, groundSpeedKt } = triangle.data;
  const correction = figure(correctionDeg, 'angle', { signed: true });
  notes.step('Wind triangle', () => {
    const { headwindKt, crosswindKt } = windComponents(courseDeg, windDirDeg, windKt);
    const [cross, head, tas, ground] = [crosswindKt, headwindKt, tasKt, groundSpeedKt]
      .map((kt) => figure(kt, 'speed', { digits: 1 }))
      .map(notes.show);
    const angle = notes.show({ ...correction, digits: 1 });
    return `Correction = asin(crosswind ${cross} ÷ ${tas}) = ${angle}\nGround speed = ${tas} × cos ${angle} less headwind ${head} = ${ground}`;
  });
  return ok({
    outputs: triangle.data,
    headline: [
      row('Heading', FIGURE.bearing(headingDeg)),
      row('Ground speed', FIGURE.speed(groundSpeedKt)),
      row('Correction', correction),
    ],
  });
}

function findWind(inputs: Leg & Flown, notes: Notes): Result<Findings> {
  const ground = toWindVector(inputs.courseDeg + 180, inputs.groundSpeedKt);
  const air = toWindVector(inputs.headingDeg + 180, inputs.tasKt);
  const vector = { eastKt: ground.eastKt - air.eastKt, northKt: ground.northKt - air.northKt };
  const wind = fromWindVector(vector);
  notes.step('Wind triangle', () => {
    const [east, north] = [vector.eastKt, vector.northKt].map(FIGURE.speed).map(notes.show);
    return `The motion over the ground less the motion through the air is ${east} east and ${north} north.`;
  });
  const calm = wind.windKt < SLIGHT_KT;
  return ok({
    outputs: { ...wind, windDirDeg: calm ? null : wind.windDirDeg },
    headline: [
      row('Wind from', calm ? 'Calm' : FIGURE.bearing(wind.windDirDeg)),
      row('Wind speed', FIGURE.speed(wind.windKt)),
    ],
  });
}

export const GROUND_SPEED = number('groundSpeedKt', 'Ground speed', 'speed', {
  min: 1,
  max: 1000,
  carry: 'groundSpeed',
});

export const windTriangle: Tool<Leg & (KnownWind | Flown)> = {
  ...common,
  kind: 'windTriangle',
  title: 'Wind Triangle',
  summary: 'Heading and ground speed from the wind, or the wind from them',
  form: [
    group(
      'Flight',
      number('courseDeg', 'Course', 'angle', {
        ...COMPASS,
        hint: 'Give every direction true, or every one magnetic.',
      }),
      TAS,
      either('triangleWay', 'Find', {
        heading: [
          'Heading',
          number('windDirDeg', 'Wind from', 'angle', COMPASS),
          number('windKt', 'Wind speed', 'speed', { min: 0, max: 300 }),
        ],
        wind: ['Wind', number('headingDeg', 'Heading flown', 'angle', COMPASS), GROUND_SPEED],
      }),
    ),
  ],
  solve: (inputs, notes) =>
    'windKt' in inputs ? findHeading(inputs, notes) : findWind(inputs, notes),
};
