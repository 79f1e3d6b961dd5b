import { formatNumber, isaTempC } from '@turboprop/aero';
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

const HEADWIND = number('headwindKt', 'Average headwind', 'speed', {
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
  const bottom = readEnd(kind, bottomEnd, inputs, sheet);
  if (!bottom.success) return bottom;

  const timeMin = top.data.timeMin - bottom.data.timeMin;
  const fuelLb = top.data.fuelLb - bottom.data.fuelLb;
  const stillAirNm = top.data.distanceNm - bottom.data.distanceNm;
  if (Math.min(timeMin, fuelLb, stillAirNm) < 0) {
    return invalid('The two temperatures are too far apart for so short a climb', 'toOatC');
  }
  const distanceNm = stillAirNm - (inputs.headwindKt * timeMin) / 60;
  if (distanceNm < 0) return invalid('This headwind is more than the airspeed', 'headwindKt');

  const fine = (value: number, quantity: 'time' | 'weight' | 'distance') =>
    sheet.show(figure(value, quantity, { digits: 1 }));
  sheet.step('Top less bottom', () =>
    (
      [
        ['timeMin', 'time'],
        ['fuelLb', 'weight'],
        ['distanceNm', 'distance'],
      ] as const
    )
      .map(([name, quantity]) => {
        const [high, low] = [top.data[name], bottom.data[name]];
        return `${fine(high, quantity)} − ${fine(low, quantity)} = ${fine(high - low, quantity)}`;
      })
      .join('\n'),
  );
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
