import { invalid, ok, type Result, type UnitPrefs } from '@turboprop/domain';
import { z } from 'zod';
import { figure, formatCell } from './answer.ts';
import type { Calculator } from './calculator.ts';
import {
  applies,
  inputsOf,
  type Either,
  type Input,
  type InputValue,
  type InputValues,
  type NumberInput,
} from './input.ts';

function buildSchema(input: Input): z.ZodType<InputValue> {
  if (input.type === 'switch') return z.boolean('Must be true or false');
  if (input.type === 'choice') {
    const values = input.options.map((option) => option.value);
    return z.enum(values, `Must be one of: ${values.join(', ')}`);
  }
  if (input.among) return z.literal(input.among.values);
  const { min = -LARGEST, max = LARGEST, positive, unknowable } = input;
  const base = positive ? z.number().positive() : z.number().min(min);
  return unknowable ? base.max(max).nullable() : base.max(max);
}

/** Far beyond any real figure, and small enough that no sum overflows. */
const LARGEST = 1e9;
const schemas = new WeakMap<Input, z.ZodType<InputValue>>();

function numberMessage(input: NumberInput, code: string, units: UnitPrefs): string {
  const { quantity, unit, min, max, positive } = input;
  const show = (limit: number, round: 'up' | 'down') =>
    formatCell(figure(limit, quantity, { round, unit }), units);
  if (input.among) return `Must be one of: ${input.among.values.join(', ')}`;
  if (code === 'invalid_type') return 'Must be a number';
  if (min !== undefined && max !== undefined) {
    return `Must be from ${show(min, 'up')} to ${show(max, 'down')}`;
  }
  if (code === 'too_big') {
    return max === undefined ? 'This is too large' : `Must be at most ${show(max, 'down')}`;
  }
  if (positive) return 'Must be more than 0';
  if (min === undefined) return 'This is too far below 0';
  return min === 0 ? 'Cannot be negative' : `Must be at least ${show(min, 'up')}`;
}

/** Checks one stored value against its input's rules, which a form and a request share. */
export function checkInput(input: Input, value: unknown, units: UnitPrefs): Result<InputValue> {
  if (!schemas.has(input)) schemas.set(input, buildSchema(input));
  const parsed = schemas.get(input)!.safeParse(value);
  if (parsed.success) return ok(parsed.data);
  const { code, message } = parsed.error.issues[0]!;
  return invalid(input.type === 'number' ? numberMessage(input, code, units) : message, input.name);
}

/** The first way that has a place for every input given, if there is one. */
export function wayTaken(item: Either, values: InputValues): Either['ways'][number] | undefined {
  const given = inputsOf(item).filter(({ name }) => values[name] !== undefined);
  return item.ways.find(({ inputs }) =>
    given.every(({ name }) => inputs.some((input) => input.name === name)),
  );
}

export interface ReadInputs {
  /** With the defaults filled in. */
  values: InputValues;
  /** Those that have a value and an effect. */
  used: Input[];
}

const contents = new WeakMap<Calculator, { items: (Input | Either)[]; names: Set<string> }>();

function contentsOf(calculator: Calculator) {
  if (!contents.has(calculator)) {
    const items = calculator.form.flatMap((part) => part.items);
    const names = new Set(items.flatMap(inputsOf).map((input) => input.name));
    contents.set(calculator, { items, names });
  }
  return contents.get(calculator)!;
}

/** Checks a request's inputs. A name that the calculator does not have is refused. */
export function readInputs(
  calculator: Calculator,
  given: InputValues,
  units: UnitPrefs,
): Result<ReadInputs> {
  const { items, names } = contentsOf(calculator);
  const stray = Object.keys(given).find((name) => !names.has(name) && given[name] !== undefined);
  if (stray !== undefined) {
    const known = [...names].join(', ');
    return invalid(`${stray}: ${calculator.kind} has no such input. It takes ${known}`, stray);
  }

  const values: InputValues = {};
  const used: Input[] = [];
  const known = { ...given };
  for (const item of items) {
    const inputs = item.type === 'either' ? wayTaken(item, given)?.inputs : [item];
    if (!inputs) {
      const clash = [...new Set(inputsOf(item).map(({ name }) => name))].filter(
        (name) => given[name] !== undefined,
      );
      return invalid(`${clash.join(', ')}: these cannot all be given together`, clash[0]);
    }
    for (const input of inputs) {
      const { name } = input;
      const matters = applies(item, known) && applies(input, known);
      const fallback = input.type === 'switch' ? false : input.default;
      const value = given[name] === undefined ? fallback : given[name];
      if (value === undefined) {
        if (!matters || (input.type !== 'switch' && input.optional)) continue;
        return invalid(`${name}: ${input.label} is needed`, name);
      }
      const checked = checkInput(input, value, units);
      if (!checked.success) return invalid(`${name}: ${checked.error.message}`, name);
      known[name] = values[name] = checked.data;
      if (matters) used.push(input);
    }
  }
  return ok({ values, used });
}
