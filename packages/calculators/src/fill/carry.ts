import { fieldPressureAltitudeFt, isaDeviationC } from '@turboprop/aero';
import type { Airport, FieldConditions, Runway } from '@turboprop/domain';
import { trueWindInputs } from '../conditions/surface-wind.ts';
import type { Calculator } from '../core/calculator.ts';
import { everyField, showingFields, type FormValues } from '../core/form.ts';
import type { InputValues } from '../core/input.ts';

/**
 * Conditions that pass from one calculator to the next, in stored units, by each input's `carry`
 * key. A key that is present but undefined stands for a blank field.
 */
export type Carried = InputValues;

/** The ISA deviation that the altitude and OAT aloft come to. */
function deviationAloft({ 'air.altitude': altitudeFt, 'air.oat': oatC }: Carried) {
  const known = typeof altitudeFt === 'number' && typeof oatC === 'number';
  return known ? isaDeviationC(altitudeFt, oatC) : undefined;
}

/** What the showing fields pass on. */
export function carryFrom(
  calculator: Calculator,
  values: FormValues,
  inputs: InputValues,
): Carried {
  const carried: Carried = {};
  for (const { carry, passesTo, type, name } of showingFields(calculator, values)) {
    for (const key of passesTo ?? (carry ? [carry] : [])) {
      carried[key] = type === 'either' ? values[name] : inputs[name];
    }
  }
  const { elevationFt, altimeterInHg } = inputs;
  if (typeof elevationFt === 'number' && typeof altimeterInHg === 'number') {
    carried['field.altitude'] = fieldPressureAltitudeFt(elevationFt, altimeterInHg);
    carried['field.way'] = 'elevation';
  }
  if ('air.oat' in carried) carried['air.isaDev'] = deviationAloft(carried);
  return carried;
}

/** The stored values that a calculator takes from what has been carried over. */
export function carryInto(calculator: Calculator, carried: Carried): InputValues {
  // An OAT belongs to the level that it was given for. At another, it is the deviation that holds.
  const isaDevC = carried['air.isaDev'];
  const stale = isaDevC !== undefined && isaDevC !== deviationAloft(carried);
  const current: Carried = stale
    ? { ...carried, 'air.way': 'isaDev', 'air.oat': undefined }
    : carried;
  return Object.fromEntries(
    everyField(calculator)
      .filter(({ carry }) => carry !== undefined && carry in current)
      .map(({ name, carry }) => [name, current[carry!]]),
  );
}

/** What a calculator can be filled from. */
export function fillSources(calculator: Calculator) {
  const names = everyField(calculator)
    .filter((field) => !(field.type === 'number' && field.ifCharted))
    .map((field) => field.name);
  const runway = names.includes('runwayHeadingDeg');
  return {
    airport: runway || names.includes('elevationFt'),
    runway,
    climb: names.includes('requiredToFt'),
    surface: names.includes('surface'),
    load: names.includes('weightLb'),
    places: names.includes('fromLat'),
  };
}

/** For a change of aircraft, whose weight is its own. */
export const NO_WEIGHT: Carried = { weight: undefined, 'takeoff.weight': undefined };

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

/** With no runway, its fields are blanked. */
export const carryRunway = (runway: Runway | undefined): Carried => ({
  ...atField({
    windWay: 'direction',
    runwayHeadingDeg: runway?.headingDeg,
    runwayNorth: runway ? 'true' : 'magnetic',
    slope: runway?.slopePct ?? null,
  }),
  'takeoff.length': runway?.lengthFt,
  'landing.length': runway?.landingFt,
});
