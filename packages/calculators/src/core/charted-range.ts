import { fieldPressureAltitudeFt, isaTempC } from '@turboprop/aero';
import { outsideChart, type Refusal, type Selectors, type UnitPrefs } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { figure, formatCell } from './answer.ts';
import { usesAircraft, type Calculator } from './calculator.ts';
import type { InputValues, NumberInput } from './input.ts';
import type { ReadInputs } from './read-inputs.ts';

function altitudeOf({ pressureAltitudeFt, elevationFt, altimeterInHg }: InputValues) {
  if (typeof pressureAltitudeFt === 'number') return pressureAltitudeFt;
  if (typeof elevationFt !== 'number' || typeof altimeterInHg !== 'number') return undefined;
  return fieldPressureAltitudeFt(elevationFt, altimeterInHg);
}

/** What to add to a figure on the `from` axis to have it on the `to` axis, if that can be done. */
function offsetBetween(from: string, to: string, altitudeFt: number | undefined) {
  if (from === to) return 0;
  if (altitudeFt === undefined) return undefined;
  if (from === 'isaDevC' && to === 'oatC') return isaTempC(altitudeFt);
  return from === 'oatC' && to === 'isaDevC' ? -isaTempC(altitudeFt) : undefined;
}

/** The range of an input that all of a calculator's tables cover, given the other inputs so far. */
export function chartedRange(
  calculator: Calculator,
  input: NumberInput,
  inputs: InputValues,
  performance: Performance | undefined,
): { min: number; max: number } | undefined {
  if (!performance || !usesAircraft(calculator)) return undefined;
  const selectors = { antiIce: false, ...calculator.selectors, ...inputs } as Selectors;
  const altitudeFt = altitudeOf(inputs);
  let [min, max] = [-Infinity, Infinity];
  for (const kind of calculator.tables) {
    const { axes, bounds } = performance.chart(kind, selectors).table;
    const spans = axes.map(({ name, values }) => ({ name, min: values[0], max: values.at(-1) }));
    for (const span of [...spans, ...bounds]) {
      const offset = offsetBetween(span.name, input.axis ?? input.name, altitudeFt);
      if (offset === undefined) continue;
      min = Math.max(min, (span.min ?? -Infinity) + offset);
      max = Math.min(max, (span.max ?? Infinity) + offset);
    }
  }
  return Number.isFinite(min + max) && min <= max ? { min, max } : undefined;
}

/** "Chart 8,000 to 15,100 lb", rounded inward so that both ends are accepted. */
export function describeRange(
  { quantity }: NumberInput,
  { min, max }: { min: number; max: number },
  units: UnitPrefs,
): string {
  const low = formatCell(figure(min, quantity, { round: 'up', unit: '' }), units);
  return `Chart ${low} to ${formatCell(figure(max, quantity, { round: 'down' }), units)}`;
}

const TEMPERATURES = ['oatC', 'isaDevC'];

/**
 * A table refuses a temperature by whichever of its edges it meets first, which may be stated the
 * other way. This restates the refusal as the pilot gave the temperature, with the form's range.
 */
export function restateTemperature(
  refusal: Refusal,
  calculator: Calculator,
  { used, values }: ReadInputs,
  performance: Performance | undefined,
  units: UnitPrefs,
): Refusal {
  const { error } = refusal;
  if (error.kind !== 'outsideChart' || !TEMPERATURES.includes(error.input ?? '')) return refusal;
  const input = used.find(({ name }) => TEMPERATURES.includes(name));
  if (input?.type !== 'number' || altitudeOf(values) === undefined) return refusal;
  const range = chartedRange(calculator, input, values, performance);
  const value = values[input.name] as number;
  if (!range || (value >= range.min && value <= range.max)) return refusal;
  const show = (celsius: number, round: 'up' | 'down') =>
    formatCell(figure(celsius, input.quantity, { round }), units);
  const given = show(value, value < range.min ? 'down' : 'up');
  const span = `from ${show(range.min, 'up')} up to ${show(range.max, 'down')}`;
  return outsideChart(`${input.label} is ${given}; at this altitude the chart runs ${span}.`, {
    input: input.name,
    ...range,
  });
}
