import { calculationSchema, STORED_UNITS } from '@turboprop/domain';
import { carryAirport, carryRunway, carryWeather } from '../fill/carry.ts';
import { describe, expect, it } from 'vitest';
import {
  blankForm,
  CALCULATORS,
  carryFrom,
  carryInto,
  chartedRange,
  describeRange,
  everyField,
  freezeCalculation,
  readForm,
  savedAnswer,
  toForm,
  withWays,
} from '../index.ts';
import { answer, BUNDLED, ORDINARY, run, shown } from './calculator-fixtures.ts';
import saved from './fixtures/calculation-v1.json' with { type: 'json' };

const { takeoff, landing, cruise, climb, descent, holding, torque, cabinAltitude, converter } =
  CALCULATORS;
const METRIC = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };
const read = (calculator, typed, units = STORED_UNITS, filled = {}) =>
  readForm(calculator, { ...blankForm(calculator, units), ...typed }, units, filled);

describe('typed figures', () => {
  it.each(['12,500', '12500', ' 12 500 ', '12.500'])(
    'reads "%s" as the same weight',
    (weightLb) => {
      expect(read(takeoff, { weightLb }).inputs.weightLb).toBe(12_500);
    },
  );

  it.each([
    ['weightLb', '', 'Enter a number'],
    ['weightLb', 'heavy', 'This is not a number'],
    ['weightLb', '\u0000', 'This is not a number'],
    ['weightLb', '-12500', 'Must be more than 0'],
    ['headwindKt', '', 'Enter a number'],
    ['altimeterInHg', '1013', 'Must be from 25.50 inHg to 32.50 inHg'],
  ])('refuses %s "%s" at its field', (name, text, message) => {
    const form = read(takeoff, { altitudeWay: 'elevation', [name]: text });
    expect(form.errors[name]).toBe(message);
    expect(form.inputs).not.toHaveProperty(name);
  });

  it("reads the pilot's units, a temperature difference without the 32", () => {
    const typed = {
      altitudeWay: 'elevation',
      altimeterInHg: '1,013',
      oatC: '86',
      weightLb: '5000',
    };
    expect(read(takeoff, { ...typed, runwayLengthFt: '1524' }, METRIC).inputs).toMatchObject({
      altimeterInHg: expect.closeTo(29.914),
      oatC: expect.closeTo(30),
      weightLb: expect.closeTo(11_023.11),
      runwayLengthFt: expect.closeTo(5000),
    });
    expect(read(climb, { isaDevC: '36' }, METRIC).inputs.isaDevC).toBeCloseTo(20);
  });

  it('never shifts a figure that the app filled in', () => {
    const filled = { weightLb: 15_000 };
    expect(read(takeoff, toForm(takeoff, filled, METRIC), METRIC, filled).inputs.weightLb).toBe(
      15_000,
    );
  });

  it('takes a blank slope as unknown, and leaves out the fields that are hidden', () => {
    const { inputs } = read(takeoff, { slopePct: '', elevationFt: '500', windKt: '20' });
    expect(inputs).toMatchObject({ slopePct: null, headwindKt: 0 });
    expect(Object.keys(inputs)).not.toEqual(expect.arrayContaining(['elevationFt']));
    expect(inputs).not.toHaveProperty('windKt');
  });

  it("falls back to a unit of the converter's new measure", () => {
    const { inputs } = read(converter, { measure: 'pressure', from: 'kg', value: '29,92' });
    expect(inputs).toEqual({ measure: 'pressure', from: 'inHg', value: 29.92 });
  });
});

it('narrows the charted OAT as the altitude rises', () => {
  const oat = everyField(takeoff).find(({ name }) => name === 'oatC');
  const range = chartedRange(takeoff, oat, { flaps: 'up', pressureAltitudeFt: 5000 }, BUNDLED.A);
  expect(describeRange(oat, range, STORED_UNITS)).toBe('Chart −54 to 42 °C');
  for (const oatC of [43, 70]) {
    const { error } = run(
      'takeoff',
      { ...ORDINARY.takeoff, pressureAltitudeFt: 5000, oatC },
      BUNDLED.A,
    );
    expect(error.detail).toBe(
      `OAT is ${oatC} °C; at this altitude the chart runs from −54 °C up to 42 °C.`,
    );
  }
});

describe('carrying over', () => {
  const carry = (from, typed) => {
    const values = { ...blankForm(from, STORED_UNITS), ...typed };
    return carryFrom(from, values, readForm(from, values, STORED_UNITS).inputs);
  };

  it('passes the weather on, but not the flaps or the distance available', () => {
    const carried = carry(takeoff, { oatC: '25', flaps: 'up', runwayLengthFt: '6000' });
    expect(carryInto(landing, carried).oatC).toBe(25);
    expect(carryInto(landing, carried)).not.toHaveProperty('flaps');
    expect(carryInto(landing, carried)).not.toHaveProperty('runwayLengthFt');
  });

  it('never takes the temperature aloft for that of the airfield', () => {
    const carried = carry(cruise, { pressureAltitudeFt: '24000', oatC: '-30', weightLb: '11000' });
    expect(carryInto(takeoff, carried)).toEqual({ antiIce: false });
    expect(carryInto(torque, carried)).toEqual({ weightLb: 11_000, antiIce: false });
  });

  it('lets no other phase move the airfield or lighten the takeoff', () => {
    const day = { pressureAltitudeFt: 7800, oatC: 25 };
    const departure = carry(takeoff, { ...day, weightLb: '14000' });
    expect(carryInto(climb, departure)).toMatchObject({ fromAltitudeFt: 7800, weightLb: 14_000 });
    expect(carryInto(torque, departure)).toMatchObject(day);
    const later = {
      ...departure,
      ...carry(landing, { ...day, weightLb: '11000' }),
      ...carry(climb, { fromAltitudeFt: '0', weightLb: '13000' }),
      ...carry(descent, { toAltitudeFt: '3000' }),
      ...carry(torque, { pressureAltitudeFt: '20000', oatC: '-20' }),
    };
    expect(carryInto(takeoff, later)).toMatchObject({ ...day, weightLb: 14_000 });
  });

  it('keeps an OAT for its own level, and takes its ISA deviation to any other', () => {
    const carried = carry(cruise, { pressureAltitudeFt: '10000', oatC: '5' });
    const isaDevC = expect.closeTo(9.812);
    expect(carryInto(holding, carried)).toMatchObject({ temperatureWay: 'oat', oatC: 5 });
    expect(carryInto(climb, carried)).toMatchObject({ isaDevC });
    const higher = { ...carried, ...carry(cabinAltitude, { pressureAltitudeFt: '28000' }) };
    expect(carryInto(cruise, higher)).toMatchObject({
      pressureAltitudeFt: 28_000,
      temperatureWay: 'isaDev',
      oatC: undefined,
      isaDevC,
    });
  });

  it('fills a runway and a report, blanking what the report lacks', () => {
    const runway = {
      headingDeg: 20,
      lengthFt: 7000,
      landingFt: 6100,
      slopePct: null,
      surface: 'paved',
    };
    const filled = carryInto(landing, {
      'field.oat': 35,
      ...carryAirport({ elevFt: 9 }, -14),
      ...carryRunway(runway),
      ...carryWeather({ windDirDeg: 140, windKt: 10, altimeterInHg: 30.42 }),
      weight: 11_000,
    });
    const { inputs, errors } = read(
      landing,
      toForm(landing, filled, STORED_UNITS),
      STORED_UNITS,
      filled,
    );
    expect(errors).toEqual({ oatC: 'Enter a number' });
    const result = answer('landing', { ...inputs, oatC: 10 }, BUNDLED.A);
    expect(shown(result)).toMatchObject({ Tailwind: '5 kt', 'Pressure altitude': '−449 ft' });
    expect(result.runway.availableFt).toBe(6100);
  });
});

describe('a saved calculation', () => {
  it('comes back just as it was', () => {
    const result = answer('takeoff', ORDINARY.takeoff, BUNDLED.B, { explain: true });
    const record = freezeCalculation(saved, ORDINARY.takeoff, result, { units: STORED_UNITS });
    expect(savedAnswer(calculationSchema.parse(JSON.parse(JSON.stringify(record)))).data).toEqual(
      result,
    );
  });

  it('reopens with each input given the way that it was', () => {
    const inputs = { ...ORDINARY.holding, timeMin: undefined, fuelLb: 400, antiIce: true };
    const values = toForm(holding, withWays(holding, inputs), STORED_UNITS);
    expect(read(holding, values)).toEqual({ inputs, errors: {} });
  });

  it('opens in format 1, and says so when it is of a later one', () => {
    const record = calculationSchema.parse(saved);
    expect({ ...savedAnswer(record).data, version: 1 }).toEqual({
      ...saved.shown,
      outputs: saved.outputs,
      modelled: true,
    });
    expect(shown(savedAnswer(record).data)['Load factor']).toBe('1.15 g');
    const later = { ...record, shown: { ...record.shown, version: 3 } };
    expect(savedAnswer(later).error.message).toMatch(/another version/);
  });
});
