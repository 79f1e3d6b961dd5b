import {
  densityAltitudeFt,
  fieldPressureAltitudeFt,
  isaDeviationC,
  isaTempC,
} from '@turboprop/aero';
import { figure, row, type Section } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';
import type { Notes } from '../core/worksheet.ts';

export const STANDARD_ATMOSPHERE = 'ICAO standard atmosphere, dry air';

/** Just outside the lowest and highest sea-level pressures ever measured. */
const POSSIBLE_INHG = { min: 25.5, max: 32.5 };
const USUAL_INHG = { min: 28, max: 31 };

export const ELEVATION = number('elevationFt', 'Field elevation', 'altitude', {
  min: -1500,
  max: 20_000,
  carry: 'field.elevation',
});
export const ALTIMETER = number('altimeterInHg', 'Altimeter setting', 'altimeter', {
  ...POSSIBLE_INHG,
  carry: 'field.altimeter',
});
export const FIELD_ALTITUDE = number('pressureAltitudeFt', 'Pressure altitude', 'altitude', {
  carry: 'field.altitude',
});
export const FIELD_OAT = number('oatC', 'OAT', 'temperature', { carry: 'field.oat' });

export const fieldGroup = (altitude = FIELD_ALTITUDE, oat = FIELD_OAT) =>
  group(
    'Airfield',
    either(
      'altitudeWay',
      'Altitude given as',
      { pressure: ['Pressure altitude', altitude], elevation: ['Elevation', ELEVATION, ALTIMETER] },
      { carry: 'field.way' },
    ),
    oat,
  );

export const AIR_ALTITUDE = number('pressureAltitudeFt', 'Pressure altitude', 'altitude', {
  carry: 'air.altitude',
});
export const AIR_OAT = number('oatC', 'OAT', 'temperature', { carry: 'air.oat' });
export const ISA_DEVIATION = number('isaDevC', 'ISA deviation', 'temperatureDifference', {
  carry: 'air.isaDev',
});

export const airGroup = (altitude = AIR_ALTITUDE, oat = AIR_OAT, isaDev = ISA_DEVIATION) =>
  group(
    'Air',
    altitude,
    either(
      'temperatureWay',
      'Temperature given as',
      { oat: ['OAT', oat], isaDev: ['ISA deviation', isaDev] },
      { carry: isaDev.carry && 'air.way' },
    ),
  );

export interface Altimetry {
  elevationFt: number;
  altimeterInHg: number;
}
export type FieldInputs = (Altimetry | { pressureAltitudeFt: number }) & { oatC: number };
export type AirInputs = { pressureAltitudeFt: number } & ({ oatC: number } | { isaDevC: number });

export interface Air {
  pressureAltitudeFt: number;
  oatC: number;
}

export function pressureAltitudeOf({ elevationFt, altimeterInHg }: Altimetry, notes: Notes) {
  const altitudeFt = fieldPressureAltitudeFt(elevationFt, altimeterInHg);
  const setting = notes.show(figure(altimeterInHg, 'altimeter'));
  if (altimeterInHg < USUAL_INHG.min || altimeterInHg > USUAL_INHG.max) {
    notes.flag('caution', 'unusualAltimeter', `${setting} is a very unusual setting: check it.`);
  }
  notes.step('Pressure altitude', () => {
    const shift = notes.show(figure(altitudeFt - elevationFt, 'altitude', { signed: true }));
    const [elevation, result] = [elevationFt, altitudeFt].map(FIGURE.altitude).map(notes.show);
    return `Elevation ${elevation}, ${shift} for ${setting} = ${result}.`;
  });
  return altitudeFt;
}

/** The pressure altitude and OAT, however they were given. */
export function airOf(inputs: FieldInputs | AirInputs, notes: Notes): Air {
  const pressureAltitudeFt =
    'elevationFt' in inputs ? pressureAltitudeOf(inputs, notes) : inputs.pressureAltitudeFt;
  const oatC = 'oatC' in inputs ? inputs.oatC : isaTempC(pressureAltitudeFt) + inputs.isaDevC;
  return { pressureAltitudeFt, oatC };
}

export const airOutputs = ({ pressureAltitudeFt, oatC }: Air) => ({
  pressureAltitudeFt,
  oatC,
  isaDevC: isaDeviationC(pressureAltitudeFt, oatC),
  densityAltitudeFt: densityAltitudeFt(pressureAltitudeFt, oatC),
});

export function airSection(air: Air): Section {
  const outputs = airOutputs(air);
  return {
    title: 'Atmosphere',
    rows: [
      row('Pressure altitude', FIGURE.altitude(air.pressureAltitudeFt)),
      row('OAT', FIGURE.temperature(air.oatC)),
      row('ISA deviation', FIGURE.isaDeviation(outputs.isaDevC)),
      row('Density altitude', FIGURE.altitude(outputs.densityAltitudeFt)),
    ],
  };
}
