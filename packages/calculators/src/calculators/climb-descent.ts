import { formatNumber, isaDeviationC, isaTempC } from '@turboprop/aero';
import { fail, invalid, ok, type Result } from '@turboprop/domain';
import {
  ANTI_ICE,
  checkIcingSpeed,
  checkOperatingLimits,
  checkTakeoffWeight,
  WEIGHT,
  WEIGHT_IF_CHARTED,
} from '../conditions/aircraft.ts';
import { ISA_DEVIATION, type Air } from '../conditions/atmosphere.ts';
import { readAloft } from '../conditions/ceiling.ts';
import { figure, row, type Section } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import { group, isGiven, number } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';

interface SegmentInputs {
  fromAltitudeFt: number;
  toAltitudeFt: number;
  isaDevC?: number;
  fromOatC?: number;
  toOatC?: number;
  weightLb?: number;
  antiIce: boolean;
  headwindKt: number;
}

type End = 'from' | 'to';

const TOP = { carry: 'air.altitude' };
/** It starts at the airfield, but any altitude may be typed, which says nothing of a runway. */
const BOTTOM = { carry: 'field.altitude', passesTo: [] };

const altitude = (end: End, label: string, carried: typeof TOP) =>
  number(`${end}AltitudeFt`, label, 'altitude', { axis: 'pressureAltitudeFt', ...carried });

export const HEADWIND = number('headwindKt', 'Average headwind', 'speed', {
  default: 0,
  min: -300,
  max: 300,
  hint: 'Negative is a tailwind.',
  carry: 'air.headwind',
});

function airAt(end: End, inputs: SegmentInputs): Air {
  const pressureAltitudeFt = inputs[`${end}AltitudeFt`];
  const oatC = inputs[`${end}OatC`] ?? isaTempC(pressureAltitudeFt) + inputs.isaDevC!;
  return { pressureAltitudeFt, oatC };
}

function deviationAt(end: End, inputs: SegmentInputs): number {
  const oatC = inputs[`${end}OatC`];
  return oatC === undefined ? inputs.isaDevC! : isaDeviationC(inputs[`${end}AltitudeFt`], oatC);
}

function readEnd(kind: 'climb' | 'descent', end: End, inputs: SegmentInputs, sheet: Worksheet) {
  const air = airAt(end, inputs);
  const read = readAloft(sheet, kind, inputs, { ...air, weightLb: inputs.weightLb });
  if (read.success) checkOperatingLimits(sheet, air);
  if (read.success || read.error.kind !== 'outsideChart') return read;
  const temperature = inputs[`${end}OatC`] === undefined ? 'isaDevC' : `${end}OatC`;
  const fields: Record<string, string> = {
    pressureAltitudeFt: `${end}AltitudeFt`,
    isaDevC: temperature,
    oatC: temperature,
  };
  const { input } = read.error;
  return fail({ ...read.error, input: input && (fields[input] ?? input) });
}

const TOTALS = [
  ['timeMin', 'time'],
  ['fuelLb', 'weight'],
  ['distanceNm', 'distance'],
] as const;
type Totals = Record<(typeof TOTALS)[number][0], number>;

const BANDS = 8;

/**
 * A cumulative total holds its own temperature all the way up from the lowest altitude, so totals
 * at two deviations cannot be subtracted. Each band is read at one: that of its middle, on a
 * straight line from a warmer start to the top.
 */
function byBands(inputs: SegmentInputs, sheet: Worksheet): Result<Totals> {
  const { fromAltitudeFt, toAltitudeFt, weightLb } = inputs;
  const [fromC, toC] = [deviationAt('from', inputs), deviationAt('to', inputs)];
  const altitudeFt = (band: number) =>
    fromAltitudeFt + ((toAltitudeFt - fromAltitudeFt) * band) / BANDS;
  const totals: Totals = { timeMin: 0, fuelLb: 0, distanceNm: 0 };
  const lines: (() => string)[] = [];
  for (let band = 0; band < BANDS; band++) {
    const isaDevC = fromC + ((toC - fromC) * (band + 0.5)) / BANDS;
    const read = (edge: number) =>
      sheet
        .aside()
        .read('climb', inputs, { pressureAltitudeFt: altitudeFt(edge), isaDevC, weightLb });
    const [low, high] = [read(band), read(band + 1)];
    if (!low.success) return low;
    if (!high.success) return high;
    for (const [name] of TOTALS) totals[name] += high.data[name] - low.data[name];
    lines.push(() => {
      const parts = TOTALS.map(([name, quantity]) =>
        sheet.show(figure(high.data[name] - low.data[name], quantity, { digits: 1 })),
      );
      const top = sheet.show(FIGURE.altitude(altitudeFt(band + 1)));
      return `To ${top} at ISA ${sheet.show(FIGURE.isaDeviation(isaDevC))}: ${parts.join(', ')}`;
    });
  }
  sheet.step('Top less bottom, band by band', () => lines.map((line) => line()).join('\n'));
  return ok(totals);
}

function topLessBottom(top: Totals, bottom: Totals, sheet: Worksheet): Result<Totals> {
  sheet.step('Top less bottom', () =>
    TOTALS.map(([name, quantity]) => {
      const [high, low, rest] = [top[name], bottom[name], top[name] - bottom[name]].map((value) =>
        sheet.show(figure(value, quantity, { digits: 1 })),
      );
      return `${high} − ${low} = ${rest}`;
    }).join('\n'),
  );
  return ok({
    timeMin: top.timeMin - bottom.timeMin,
    fuelLb: top.fuelLb - bottom.fuelLb,
    distanceNm: top.distanceNm - bottom.distanceNm,
  });
}

/** The tables are cumulative, so a segment is its top less its bottom. */
function segment(
  kind: 'climb' | 'descent',
  inputs: SegmentInputs,
  sheet: Worksheet,
): Result<Findings> {
  const [topEnd, bottomEnd]: [End, End] = kind === 'climb' ? ['to', 'from'] : ['from', 'to'];
  if (inputs[`${topEnd}AltitudeFt`] < inputs[`${bottomEnd}AltitudeFt`]) {
    const side = kind === 'climb' ? 'below' : 'above';
    return invalid(`A ${kind} cannot end ${side} where it starts`, 'toAltitudeFt');
  }
  const top = readEnd(kind, topEnd, inputs, sheet);
  if (!top.success) return top;
  const [topC, bottomC] = [deviationAt(topEnd, inputs), deviationAt(bottomEnd, inputs)];
  const given = readEnd(kind, bottomEnd, inputs, bottomC < topC ? sheet.aside() : sheet);
  if (!given.success) return given;
  // The manual reads a climb at the temperature of its top, so a colder start earns no credit.
  const asAtTop = { ...inputs, isaDevC: topC, fromOatC: undefined };
  const bottom = bottomC < topC ? readEnd(kind, bottomEnd, asAtTop, sheet) : given;
  if (!bottom.success) return bottom;

  const totals =
    bottomC > topC ? byBands(inputs, sheet) : topLessBottom(top.data, bottom.data, sheet);
  if (!totals.success) return totals;
  const { timeMin, fuelLb, distanceNm: stillAirNm } = totals.data;
  if (Math.min(timeMin, fuelLb, stillAirNm) < 0) {
    return invalid(`The ${kind} table gives less at the top than at the bottom`, 'toAltitudeFt');
  }
  const distanceNm = stillAirNm - (inputs.headwindKt * timeMin) / 60;
  if (distanceNm < 0) return invalid('This headwind is more than the airspeed', 'headwindKt');

  const fine = (value: number, quantity: 'time' | 'weight' | 'distance') =>
    sheet.show(figure(value, quantity, { digits: 1 }));
  if (inputs.headwindKt !== 0) {
    sheet.step('Wind', () => {
      const wind = `${inputs.headwindKt > 0 ? '−' : '+'} ${formatNumber(Math.abs(inputs.headwindKt))} kt`;
      return `${fine(stillAirNm, 'distance')} ${wind} for ${fine(timeMin, 'time')} = ${fine(distanceNm, 'distance')}`;
    });
  }
  return ok({
    outputs: { timeMin, fuelLb, distanceNm },
    headline: [
      row('Time', FIGURE.time(timeMin)),
      row('Fuel', FIGURE.fuelRequired(fuelLb)),
      row('Distance', FIGURE.distance(distanceNm)),
    ],
  });
}

function speedSchedule(inputs: SegmentInputs, sheet: Worksheet): Section {
  const { fromAltitudeFt, toAltitudeFt } = inputs;
  const bands = sheet.airframe.climbSchedule.filter(
    ({ upToFt }, index, all) =>
      upToFt > fromAltitudeFt && (all[index - 1]?.upToFt ?? -Infinity) < toAltitudeFt,
  );
  const slowest = bands.at(-1);
  if (slowest) checkIcingSpeed(sheet, slowest.iasKt, inputs.antiIce);
  return {
    title: 'Climb speed, indicated',
    rows: bands.map(({ upToFt, iasKt }) =>
      row(`To ${sheet.show(FIGURE.altitude(Math.min(upToFt, toAltitudeFt)))}`, FIGURE.speed(iasKt)),
    ),
  };
}

const SLOW_CLIMB_FPM = 300;
const endOat = (end: End, label: string) =>
  number(`${end}OatC`, label, 'temperature', {
    optional: true,
    hint: 'Replaces the ISA deviation at this end.',
  });

export const climb: AircraftCalculator<SegmentInputs & { weightLb: number }> = {
  kind: 'climb',
  title: 'Climb',
  summary: 'Time, fuel and distance to climb, with the speed schedule',
  group: 'enRoute',
  tables: ['climb'],
  form: [
    group(
      'Pressure altitude',
      altitude('from', 'From altitude', BOTTOM),
      altitude('to', 'To altitude', TOP),
    ),
    group(
      'Air',
      { ...ISA_DEVIATION, when: (values) => !isGiven(values.fromOatC) || !isGiven(values.toOatC) },
      HEADWIND,
      endOat('from', 'OAT at the start'),
      endOat('to', 'OAT at the top'),
    ),
    group('Aircraft', WEIGHT, ANTI_ICE),
  ],
  solve(inputs, sheet) {
    const found = segment('climb', inputs, sheet);
    if (!found.success) return found;
    const { weightLb } = inputs;
    checkTakeoffWeight(sheet, weightLb);
    const rate = sheet.read('climbRate', inputs, { ...airAt('to', inputs), weightLb });
    const rateAtTopFpm = rate.success ? rate.data.rateFpm : null;
    const shownRate = rateAtTopFpm === null ? NOT_CHARTED : FIGURE.climbRate(rateAtTopFpm);
    if (rateAtTopFpm !== null && rateAtTopFpm < SLOW_CLIMB_FPM) {
      sheet.flag('caution', 'slowClimb', `The climb slows to ${sheet.show(shownRate)} at the top.`);
    }
    return ok({
      outputs: { ...found.data.outputs, rateAtTopFpm },
      headline: found.data.headline,
      sections: [
        { title: 'At the top', rows: [row('Rate of climb', shownRate)] },
        speedSchedule(inputs, sheet),
      ].filter((section) => section.rows.length > 0),
    });
  },
};

export const descent: AircraftCalculator<SegmentInputs> = {
  kind: 'descent',
  title: 'Descent',
  summary: 'Time, fuel and distance to descend at 1,500 ft/min',
  group: 'enRoute',
  tables: ['descent'],
  form: [
    group(
      'Pressure altitude',
      altitude('from', 'From altitude', TOP),
      altitude('to', 'To altitude', BOTTOM),
    ),
    group('Air', { ...ISA_DEVIATION, default: 0 }, HEADWIND),
    group('Aircraft', WEIGHT_IF_CHARTED, ANTI_ICE),
  ],
  solve: (inputs, sheet) => segment('descent', inputs, sheet),
};
