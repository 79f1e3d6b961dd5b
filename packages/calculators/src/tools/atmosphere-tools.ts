import {
  casToMach,
  densityRatio,
  formatNumber,
  isaTempC,
  KELVIN,
  machToCas,
  machToEas,
  speedOfSoundKt,
  staticTempC,
} from '@turboprop/aero';
import { invalid, ok } from '@turboprop/domain';
import {
  AIR_ALTITUDE,
  AIR_OAT,
  airGroup,
  airOf,
  airOutputs,
  airSection,
  ALTIMETER,
  ELEVATION,
  FIELD_ALTITUDE,
  FIELD_OAT,
  fieldGroup,
  ISA_DEVIATION,
  pressureAltitudeOf,
  STANDARD_ATMOSPHERE,
  type AirInputs,
  type Altimetry,
  type FieldInputs,
} from '../conditions/atmosphere.ts';
import { figure, row } from '../core/answer.ts';
import type { Tool } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';

/** With no chart to end them, these bound what the tools accept. */
const ALTITUDES = { min: -5000, max: 60_000 };
const TEMPERATURES = { min: -100, max: 70 };
const ANY_AIR = airGroup(
  { ...AIR_ALTITUDE, ...ALTITUDES },
  { ...AIR_OAT, ...TEMPERATURES },
  { ...ISA_DEVIATION, min: -80, max: 80 },
);
const common = { group: 'tools', source: STANDARD_ATMOSPHERE } as const;
const fineTemperature = (celsius: number) => figure(celsius, 'temperature', { digits: 1 });

export const pressureAltitude: Tool<Altimetry> = {
  ...common,
  kind: 'pressureAltitude',
  title: 'Pressure Altitude',
  summary: 'From field elevation and the altimeter setting',
  form: [group('Airfield', ELEVATION, ALTIMETER)],
  solve(inputs, notes) {
    const pressureAltitudeFt = pressureAltitudeOf(inputs, notes);
    return ok({
      outputs: { pressureAltitudeFt },
      headline: [row('Pressure altitude', FIGURE.altitude(pressureAltitudeFt))],
    });
  },
};

export const isaDeviation: Tool<AirInputs> = {
  ...common,
  kind: 'isaDeviation',
  title: 'ISA Deviation',
  summary: 'From the OAT, or the OAT from it',
  form: [ANY_AIR],
  solve(inputs, notes) {
    const air = airOf(inputs, notes);
    const outputs = { ...airOutputs(air), isaTempC: isaTempC(air.pressureAltitudeFt) };
    const deviation = { ...FIGURE.isaDeviation(outputs.isaDevC), digits: 1 };
    const [oat, standard] = [fineTemperature(air.oatC), fineTemperature(outputs.isaTempC)];
    notes.step('Deviation', () => {
      const [given, isa, result] = [oat, standard, deviation].map(notes.show);
      return `OAT ${given} less the standard ${isa} = ${result}.`;
    });
    return ok({
      outputs,
      headline: [
        'oatC' in inputs ? row('ISA deviation', deviation) : row('OAT', oat),
        row('Standard temperature', standard),
      ],
    });
  },
};

export const densityAltitude: Tool<FieldInputs> = {
  ...common,
  kind: 'densityAltitude',
  title: 'Density Altitude',
  summary: 'The standard altitude with the same air density',
  form: [fieldGroup({ ...FIELD_ALTITUDE, ...ALTITUDES }, { ...FIELD_OAT, ...TEMPERATURES })],
  solve(inputs, notes) {
    const air = airOf(inputs, notes);
    const outputs = airOutputs(air);
    const result = FIGURE.altitude(outputs.densityAltitudeFt);
    notes.step('Density', () => {
      const ratio = formatNumber(densityRatio(air.pressureAltitudeFt, air.oatC), { digits: 4 });
      return `The air has ${ratio} of the standard density at sea level, as at ${notes.show(result)} on a standard day.`;
    });
    const { title, rows } = airSection(air);
    return ok({
      outputs,
      headline: [row('Density altitude', result)],
      sections: [{ title, rows: rows.slice(0, -1) }],
    });
  },
};

const MACH = number('mach', 'Mach', 'number', { positive: true, max: 0.99, digits: 3 });
const CAS = number('casKt', 'Calibrated airspeed', 'speed', { positive: true });
export const TAS = number('tasKt', 'True airspeed', 'speed', { positive: true, max: 1000 });
const SUPERSONIC = 'This is Mach 1 or more, where these formulas do not hold';

export const airspeed: Tool<
  AirInputs & ({ casKt: number } | { tasKt: number } | { mach: number })
> = {
  ...common,
  kind: 'airspeed',
  title: 'CAS, TAS and Mach',
  summary: 'Any one from another, with compressibility',
  form: [
    group(
      'Speed',
      either('speedWay', 'Known', { cas: ['CAS', CAS], tas: ['TAS', TAS], mach: ['Mach', MACH] }),
    ),
    ANY_AIR,
  ],
  solve(inputs, notes) {
    const { pressureAltitudeFt, oatC } = airOf(inputs, notes);
    const soundKt = speedOfSoundKt(oatC);
    const mach =
      'casKt' in inputs
        ? casToMach(inputs.casKt, pressureAltitudeFt)
        : 'tasKt' in inputs
          ? inputs.tasKt / soundKt
          : inputs.mach;
    if (mach >= 1) return invalid(SUPERSONIC, 'casKt' in inputs ? 'casKt' : 'tasKt');
    const casKt = machToCas(mach, pressureAltitudeFt);
    const easKt = machToEas(mach, pressureAltitudeFt);
    const tasKt = mach * soundKt;
    notes.step('Mach', () => {
      const [cas, sound, tas] = [casKt, soundKt, tasKt].map(FIGURE.speed).map(notes.show);
      const number = notes.show(FIGURE.mach(mach));
      return `The pitot pressure of ${cas} CAS is Mach ${number} at this altitude.\n${number} × the speed of sound, ${sound} = ${tas} TAS.`;
    });
    const [tas, cas] = [row('True airspeed', FIGURE.speed(tasKt)), row('CAS', FIGURE.speed(casKt))];
    return ok({
      outputs: { casKt, tasKt, easKt, mach },
      headline: [
        ...('tasKt' in inputs ? [cas, tas] : [tas, cas]),
        row('Mach', FIGURE.mach(mach)),
        row('EAS', FIGURE.speed(easKt)),
      ],
    });
  },
};

type ProbeInputs = { indicatedC: number; recovery: number } & (
  { mach: number } | { casKt: number; pressureAltitudeFt: number }
);

export const staticTemperature: Tool<ProbeInputs> = {
  ...common,
  kind: 'staticTemperature',
  title: 'Static Temperature',
  summary: 'The true OAT from an indicated one, without the ram rise',
  form: [
    group(
      'Probe',
      number('indicatedC', 'Indicated OAT', 'temperature', TEMPERATURES),
      number('recovery', 'Recovery factor', 'number', {
        min: 0,
        max: 1,
        default: 1,
        hint: 'The share of the ram rise that the probe feels.',
      }),
    ),
    group(
      'Speed',
      either('speedWay', 'Known', {
        cas: ['CAS', CAS, { ...AIR_ALTITUDE, ...ALTITUDES }],
        mach: ['Mach', MACH],
      }),
    ),
  ],
  solve(inputs, notes) {
    const { indicatedC, recovery } = inputs;
    const mach =
      'mach' in inputs ? inputs.mach : casToMach(inputs.casKt, inputs.pressureAltitudeFt);
    if (mach >= 1) return invalid(SUPERSONIC, 'casKt');
    const oatC = staticTempC(indicatedC, mach, recovery);
    notes.step('Ram rise', () => {
      const [indicated, result] = [indicatedC, oatC].map((celsius) =>
        formatNumber(celsius + KELVIN, { digits: 1 }),
      );
      return `${indicated} K ÷ (1 + 0.2 × ${recovery} × ${notes.show(FIGURE.mach(mach))}²) = ${result} K`;
    });
    return ok({
      outputs: { oatC, mach },
      headline: [
        row('Static OAT', fineTemperature(oatC)),
        row('Ram rise', figure(indicatedC - oatC, 'temperatureDifference', { digits: 1 })),
      ],
    });
  },
};
