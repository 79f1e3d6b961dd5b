import { convert, JET_A_LB_PER_US_GAL, KELVIN, type Dimension, type UnitOf } from '@turboprop/aero';
import { invalid, ok } from '@turboprop/domain';
import { decimalsOf, figure, row } from '../core/answer.ts';
import type { Tool } from '../core/calculator.ts';
import { choice, group, number } from '../core/input.ts';

export const FUEL_DENSITY = number('lbPerUsGal', 'Fuel density', 'number', {
  unit: 'lb/US gal',
  min: 5.5,
  max: 7.5,
  default: JET_A_LB_PER_US_GAL,
  carry: 'fuelDensity',
});

interface Measure {
  label: string;
  /** The first two are the usual pair. */
  units: string[];
  convert: (value: number, from: string, to: string, lbPerUsGal: number) => number;
}

const plain = <D extends Dimension>(label: string, dimension: D, units: UnitOf<D>[]): Measure => ({
  label,
  units,
  convert: (value, from, to) => convert(dimension, value, from as UnitOf<D>, to as UnitOf<D>),
});

const WEIGHTS = plain('Weight', 'weight', ['lb', 'kg']);
const VOLUMES = plain('Volume', 'volume', ['US gal', 'L', 'imp gal']);

const FUEL: Measure = {
  label: 'Fuel',
  units: ['US gal', 'lb', 'L', 'kg', 'imp gal'],
  convert(value, from, to, lbPerUsGal) {
    const inLb = (unit: string) =>
      WEIGHTS.units.includes(unit)
        ? WEIGHTS.convert(1, unit, 'lb', lbPerUsGal)
        : VOLUMES.convert(lbPerUsGal, unit, 'US gal', lbPerUsGal);
    return (value * inLb(from)) / inLb(to);
  },
};

const MEASURES = {
  weight: WEIGHTS,
  fuel: FUEL,
  length: plain('Length', 'length', ['ft', 'm', 'in', 'cm']),
  distance: plain('Distance', 'length', ['nm', 'km', 'sm']),
  speed: plain('Speed', 'speed', ['kt', 'km/h', 'mph', 'm/s', 'ft/min']),
  temperature: plain('Temperature', 'temperature', ['C', 'F']),
  temperatureDifference: plain('Temperature difference', 'temperatureDifference', ['C', 'F']),
  pressure: plain('Pressure', 'pressure', ['inHg', 'hPa', 'psi']),
  time: plain('Time', 'time', ['min', 'h', 's']),
};
type MeasureName = keyof typeof MEASURES;

const symbolOf = (unit: string) => (unit === 'C' || unit === 'F' ? `°${unit}` : unit);

/** At least four significant figures, and never fewer than one decimal. */
const shown = (value: number, unit: string) => {
  const whole = Math.floor(Math.log10(Math.abs(value) || 1)) + 1;
  const digits = Math.max(1, Math.min(unit === 'C' || unit === 'F' ? 1 : 6, 4 - whole));
  return figure(value, 'number', { digits, unit: symbolOf(unit) });
};

const EVERY_UNIT = [...new Set(Object.values(MEASURES).flatMap((measure) => measure.units))];

interface ConverterInputs {
  measure: MeasureName;
  value: number;
  from: string;
  lbPerUsGal: number;
}

export const converter: Tool<ConverterInputs> = {
  kind: 'converter',
  title: 'Units Converter',
  summary: 'Weight, fuel, length, distance, speed, temperature, pressure and time',
  group: 'converter',
  source: 'The definitions of the units',
  form: [
    group(
      'Convert',
      choice(
        'measure',
        'Measure',
        Object.fromEntries(Object.entries(MEASURES).map(([name, { label }]) => [name, label])),
      ),
      choice(
        'from',
        'From',
        {},
        {
          options: EVERY_UNIT.map((unit) => ({
            value: unit,
            label: symbolOf(unit),
            when: ({ measure }) => MEASURES[measure as MeasureName].units.includes(unit),
          })),
        },
      ),
      number('value', 'Value', 'number', { anySize: true, digits: 6 }),
      { ...FUEL_DENSITY, when: ({ measure }) => measure === 'fuel' },
    ),
  ],
  solve({ measure: name, value, from, lbPerUsGal }, notes) {
    const measure = MEASURES[name];
    if (!measure.units.includes(from)) {
      return invalid(`from: Must be one of: ${measure.units.join(', ')}`, 'from');
    }
    if (name === 'temperature' && measure.convert(value, from, 'C', lbPerUsGal) < -KELVIN) {
      return invalid('This is colder than absolute zero', 'value');
    }
    if (value < 0 && (name === 'weight' || name === 'fuel')) {
      return invalid('Cannot be negative', 'value');
    }
    const inUnit = (unit: string, amount = value) =>
      measure.convert(amount, from, unit, lbPerUsGal);
    const others = measure.units.filter((unit) => unit !== from);
    notes.step('Factors', () =>
      name === 'temperature'
        ? '°F = °C × 1.8 + 32'
        : others
            .map(
              (unit) =>
                `1 ${symbolOf(from)} = ${Number(inUnit(unit, 1).toPrecision(7))} ${symbolOf(unit)}`,
            )
            .join('\n'),
    );
    const given = notes.show({ ...shown(value, from), digits: decimalsOf(value, 6) });
    return ok({
      outputs: Object.fromEntries(measure.units.map((unit) => [unit, inUnit(unit)])),
      headline: others.map((unit, index) =>
        row(index === 0 ? `${given} is` : 'or', shown(inUnit(unit), unit)),
      ),
    });
  },
};
