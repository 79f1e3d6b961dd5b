import { fieldPressureAltitudeFt } from '@turboprop/aero';
import type { Airport, FieldConditions, Runway } from '@turboprop/domain';
import { trueWindInputs } from './conditions/surface-wind.ts';
import type { Calculator } from './core/calculator.ts';
import { everyField, showingFields, type FormValues } from './core/form.ts';
import type { InputValues } from './core/input.ts';

/**
 * Conditions that pass from one calculator to the next, in stored units, by each input's `carry`
 * key. A key that is present but undefined stands for a blank field.
 */
export type Carried = InputValues;

/** What the showing fields pass on. */
export function carryFrom(
  calculator: Calculator,
  values: FormValues,
  inputs: InputValues,
): Carried {
  const carried: Carried = {};
  for (const { carry, type, name } of showingFields(calculator, values)) {
    if (carry) carried[carry] = type === 'either' ? values[name] : inputs[name];
  }
  const { elevationFt, altimeterInHg } = inputs;
  if (typeof elevationFt === 'number' && typeof altimeterInHg === 'number') {
    carried['field.altitude'] = fieldPressureAltitudeFt(elevationFt, altimeterInHg);
    carried['field.way'] = 'elevation';
  }
  return carried;
}

/** The stored values that a calculator takes from what has been carried over. */
export const carryInto = (calculator: Calculator, carried: Carried): InputValues =>
  Object.fromEntries(
    everyField(calculator)
      .filter(({ carry }) => carry !== undefined && carry in carried)
      .map(({ name, carry }) => [name, carried[carry!]]),
  );

/** What a calculator can be filled from. */
export function fillSources(calculator: Calculator) {
  const keys = everyField(calculator)
    .filter((field) => !(field.type === 'number' && field.ifCharted))
    .map((field) => field.carry);
  const runway = keys.includes('field.runwayHeadingDeg');
  return {
    airport: runway || keys.includes('field.elevation'),
    runway,
    load: keys.includes('weight'),
  };
}

const atField = (values: InputValues): Carried =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [`field.${name}`, value]));

/** Blanks whatever the report lacks, so that no older weather is mixed in with it. */
export const carryWeather = (weather: Partial<FieldConditions>): Carried =>
  atField({
    way: 'elevation',
    altitude: undefined,
    altimeter: weather.altimeterInHg,
    oat: weather.oatC,
    windWay: 'direction',
    ...trueWindInputs(weather),
  });

/** Blanks the weather too, for when it was that of another airport. */
export const carryNoWeather = (): Carried => ({
  ...carryWeather({}),
  ...atField({ windNorth: 'magnetic', headwind: 0 }),
});

export const carryAirport = (airport: Airport, variationDeg: number): Carried =>
  atField({
    way: 'elevation',
    altitude: undefined,
    elevation: airport.elevFt ?? undefined,
    variationDeg,
  });

/**
 * With no runway, its fields are blanked. The runway decides whether the surface is paved, and the
 * pilot whether it is wet, so `surface` is the one that the form has now.
 */
export const carryRunway = (runway: Runway | undefined, surface: InputValues[string]): Carried => ({
  ...atField({
    windWay: 'direction',
    runwayHeadingDeg: runway?.headingDeg,
    runwayNorth: runway ? 'true' : 'magnetic',
    slope: runway?.slopePct ?? null,
    ...(surface === 'unpaved' && { surface: 'dry' }),
    ...(runway?.surface === 'unpaved' && { surface: 'unpaved' }),
  }),
  'takeoff.length': runway?.lengthFt,
  'landing.length': runway?.landingFt,
});
