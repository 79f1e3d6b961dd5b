import {
  distanceNm,
  finalCourseDeg,
  formatNumber,
  FT_PER_NM,
  initialCourseDeg,
  NM_PER_DEG,
  RAD_PER_DEG,
} from '@turboprop/aero';
import { invalid, ok } from '@turboprop/domain';
import { figure, row } from '../core/answer.ts';
import type { Tool } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';
import { GROUND_SPEED } from './wind-tools.ts';

const common = { group: 'tools', source: 'Arithmetic' } as const;

const DISTANCE = number('distanceNm', 'Distance', 'distance', {
  min: 0.1,
  max: 25_000,
  anySize: true,
});
const TIME = number('timeMin', 'Time', 'time', { min: 0.1, max: 10_000, anySize: true });

interface TripInputs {
  distanceNm?: number;
  groundSpeedKt?: number;
  timeMin?: number;
  fuelFlowLbPerHr?: number;
}

export const timeSpeedDistance: Tool<TripInputs> = {
  ...common,
  kind: 'timeSpeedDistance',
  title: 'Time, Speed, Distance and Fuel',
  summary: 'Any one from the other two, and the fuel burned',
  form: [
    group(
      'Leg',
      either('tripWay', 'Find', {
        time: ['Time', DISTANCE, GROUND_SPEED],
        speed: ['Speed', DISTANCE, TIME],
        distance: ['Distance', GROUND_SPEED, TIME],
      }),
      number('fuelFlowLbPerHr', 'Total fuel flow', 'fuelFlow', { positive: true, optional: true }),
    ),
  ],
  solve(inputs, notes) {
    // Each way of asking gives two of the three.
    const timeMin = inputs.timeMin ?? (60 * inputs.distanceNm!) / inputs.groundSpeedKt!;
    const groundSpeedKt = inputs.groundSpeedKt ?? (60 * inputs.distanceNm!) / timeMin;
    const distanceNm = inputs.distanceNm ?? (groundSpeedKt * timeMin) / 60;
    const flow = inputs.fuelFlowLbPerHr;
    const fuelLb = flow === undefined ? null : (flow * timeMin) / 60;
    const time = row('Time', FIGURE.time(timeMin));
    const speed = row('Ground speed', FIGURE.speed(groundSpeedKt));
    const distance = row('Distance', FIGURE.distance(distanceNm));
    notes.step('Distance = speed × time', () => {
      const hours = formatNumber(timeMin / 60, { digits: 3 });
      return `${notes.show(distance.cell)} = ${notes.show(speed.cell)} × ${hours} h`;
    });
    return ok({
      outputs: { timeMin, groundSpeedKt, distanceNm, fuelLb },
      headline: [
        inputs.timeMin === undefined ? time : inputs.distanceNm === undefined ? distance : speed,
        ...(fuelLb === null ? [] : [row('Fuel', FIGURE.fuelRequired(fuelLb))]),
      ],
    });
  },
};

type GradientInputs = { groundSpeedKt: number } & (
  { ftPerNm: number } | { gradientPct: number } | { angleDeg: number } | { rateFpm: number }
);

function slopeOf(inputs: GradientInputs): number {
  if ('ftPerNm' in inputs) return inputs.ftPerNm / FT_PER_NM;
  if ('gradientPct' in inputs) return inputs.gradientPct / 100;
  if ('angleDeg' in inputs) return Math.tan(inputs.angleDeg * RAD_PER_DEG);
  return (60 * inputs.rateFpm) / inputs.groundSpeedKt / FT_PER_NM;
}

function gradientsOf(inputs: GradientInputs) {
  const slope = slopeOf(inputs);
  const ftPerNm = slope * FT_PER_NM;
  return {
    ftPerNm,
    gradientPct: slope * 100,
    angleDeg: Math.atan(slope) / RAD_PER_DEG,
    rateFpm: (ftPerNm * inputs.groundSpeedKt) / 60,
  };
}

const ANGLE = number('angleDeg', 'Angle', 'angle', { min: 0.1, max: 45 });
const RATE = number('rateFpm', 'Vertical speed', 'verticalSpeed', { min: 10, max: 20_000 });
const angleFigure = (deg: number) => figure(deg, 'angle', { digits: 1 });
const rateRequired = (fpm: number) => figure(fpm, 'verticalSpeed', { round: 'up', step: 10 });

export const gradient: Tool<GradientInputs> = {
  ...common,
  kind: 'gradient',
  title: 'Gradient',
  summary: 'Feet per mile, per cent, angle and vertical speed',
  form: [
    group(
      'Gradient',
      either('gradientWay', 'Known', {
        perNm: [
          'ft/nm',
          number('ftPerNm', 'Gradient', 'climbGradient', { min: 0, max: 6000, anySize: true }),
        ],
        percent: ['%', number('gradientPct', 'Gradient', 'percent', { min: 0, max: 100 })],
        angle: ['Angle', ANGLE],
        rate: ['ft/min', RATE],
      }),
      GROUND_SPEED,
    ),
  ],
  solve(inputs, notes) {
    const outputs = gradientsOf(inputs);
    // A rate gives the gradient achieved, which rounds down. A gradient given is one required.
    const achieved = 'rateFpm' in inputs;
    const round = achieved ? 'down' : 'up';
    const perNm = row('Per mile', figure(outputs.ftPerNm, 'climbGradient', { round }));
    const percent = row('Per cent', figure(outputs.gradientPct, 'percent', { round }));
    const rate = rateRequired(outputs.rateFpm);
    notes.step('Vertical speed', () => {
      const speed = notes.show(FIGURE.speed(inputs.groundSpeedKt));
      return `${notes.show(perNm.cell)} × ${speed} ÷ 60 = ${notes.show(rate)}. A mile is 6,076 ft.`;
    });
    return ok({
      outputs,
      headline: [
        ...(achieved ? [] : [row('Vertical speed', rate)]),
        perNm,
        percent,
        row('Angle', angleFigure(outputs.angleDeg)),
      ],
    });
  },
};

const HEIGHTS = { min: -2000, max: 60_000 };

export const topOfDescent: Tool<GradientInputs & { fromAltitudeFt: number; toAltitudeFt: number }> =
  {
    ...common,
    kind: 'topOfDescent',
    title: 'Top of Descent',
    summary: 'Where to start down, for an angle or a vertical speed',
    form: [
      group(
        'Descent',
        number('fromAltitudeFt', 'From altitude', 'altitude', {
          ...HEIGHTS,
          carry: 'air.altitude',
        }),
        number('toAltitudeFt', 'To altitude', 'altitude', HEIGHTS),
        GROUND_SPEED,
        either('descentWay', 'Descend by', {
          angle: ['Angle', { ...ANGLE, default: 3 }],
          rate: ['Vertical speed', RATE],
        }),
      ),
    ],
    solve(inputs, notes) {
      const heightFt = inputs.fromAltitudeFt - inputs.toAltitudeFt;
      if (heightFt < 0)
        return invalid('A descent cannot end above where it starts', 'toAltitudeFt');
      const { ftPerNm, angleDeg, rateFpm } = gradientsOf(inputs);
      const distanceNm = heightFt / ftPerNm;
      const timeMin = heightFt / rateFpm;
      const distance = figure(distanceNm, 'distance', { round: 'up' });
      notes.step('Distance', () => {
        const slope = notes.show(figure(ftPerNm, 'climbGradient'));
        return `${notes.show(FIGURE.altitude(heightFt))} ÷ ${slope} = ${notes.show(distance)}`;
      });
      return ok({
        outputs: { distanceNm, timeMin, rateFpm, angleDeg },
        headline: [
          row('Start down at', distance),
          row('Time', FIGURE.time(timeMin)),
          'rateFpm' in inputs
            ? row('Angle', angleFigure(angleDeg))
            : row('Vertical speed', rateRequired(rateFpm)),
        ],
      });
    },
  };

const place = (end: 'from' | 'to', title: string) =>
  group(
    title,
    number(`${end}Lat`, `${title} latitude`, 'angle', {
      min: -90,
      max: 90,
      digits: 5,
      hint: 'Decimal degrees; south is negative.',
    }),
    number(`${end}Lon`, `${title} longitude`, 'angle', {
      min: -180,
      max: 180,
      digits: 5,
      hint: 'Decimal degrees; west is negative.',
    }),
  );

/** No one course leads to the same point, or to its antipode. */
const hasCourse = (nm: number) => nm > 0.001 && nm < 180 * NM_PER_DEG - 0.001;

export const greatCircle: Tool<Record<`${'from' | 'to'}${'Lat' | 'Lon'}`, number>> = {
  ...common,
  source: 'A spherical Earth of mean radius',
  kind: 'greatCircle',
  title: 'Great Circle',
  summary: 'The distance and true course between two airports or points',
  form: [place('from', 'Start'), place('to', 'End')],
  solve({ fromLat, fromLon, toLat, toLon }, notes) {
    const [from, to] = [
      { lat: fromLat, lon: fromLon },
      { lat: toLat, lon: toLon },
    ];
    const nm = distanceNm(from, to);
    const [initial, final] = [initialCourseDeg, finalCourseDeg].map((course) =>
      hasCourse(nm) ? course(from, to) : null,
    ) as [number | null, number | null];
    const course = (deg: number | null) => (deg === null ? 'None' : FIGURE.bearing(deg));
    notes.step('Arc', () => {
      const arc = formatNumber(nm / NM_PER_DEG, { digits: 3 });
      return `The points are ${arc}° apart at the Earth's centre, at 60.04 nm to the degree.`;
    });
    return ok({
      outputs: { distanceNm: nm, initialCourseDeg: initial, finalCourseDeg: final },
      headline: [
        row('Distance', FIGURE.distance(nm)),
        row('Initial course', course(initial), { note: 'True' }),
        row('Final course', course(final), { note: 'True' }),
      ],
    });
  },
};
