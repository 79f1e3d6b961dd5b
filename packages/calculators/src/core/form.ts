import { parseTypedNumber, quantityText, readQuantity } from '@turboprop/aero';
import { ok, type Result, type UnitPrefs } from '@turboprop/domain';
import type { Calculator } from './calculator.ts';
import {
  applies,
  inputsOf,
  type ChoiceInput,
  type Either,
  type Input,
  type InputValue,
  type InputValues,
  type NumberInput,
  type Option,
} from './input.ts';
import { checkInput, wayTaken } from './read-inputs.ts';

/** What is on the screen: typed text in the pilot's units, choices and switches, by input name. */
export type FormValues = Record<string, string | boolean>;

/** A calculator, or any other set of inputs that is typed the same way. */
export type HasForm = Pick<Calculator, 'form'>;

const itemsOf = (calculator: HasForm) => calculator.form.flatMap((part) => part.items);

/** Every input, and every choice between ways, whether or not it is showing. */
export const everyField = (calculator: HasForm): (Input | Either)[] =>
  itemsOf(calculator).flatMap((item) =>
    item.type === 'either' ? [item, ...inputsOf(item)] : item,
  );

const typedText = ({ quantity, digits }: NumberInput, stored: number, units: UnitPrefs) =>
  quantityText(stored, quantity, units, digits);

export const optionsOf = (item: ChoiceInput | Either, values: FormValues): Option[] =>
  (item.type === 'either' ? item.ways : item.options).filter((option) => applies(option, values));

/** The option chosen, or the first on offer if another choice has withdrawn it. */
export function chosenOf(item: ChoiceInput | Either, values: FormValues): string {
  const options = optionsOf(item, values);
  return (options.find((option) => option.value === values[item.name]) ?? options[0]!).value;
}

/** The fields that one item of a form shows now, in order. */
export function fieldsOf(item: Input | Either, values: FormValues): (Input | Either)[] {
  if (!applies(item, values) || item.hidden) return [];
  if (item.type !== 'either') return [item];
  const way = item.ways.find(({ value }) => value === chosenOf(item, values))!;
  return [item, ...way.inputs.filter((input) => applies(input, values))];
}

export const showingFields = (calculator: HasForm, values: FormValues) =>
  itemsOf(calculator).flatMap((item) => fieldsOf(item, values));

/** Puts stored values on a form. A name that is present but undefined clears its field. */
export function toForm(calculator: HasForm, stored: InputValues, units: UnitPrefs): FormValues {
  const values: FormValues = {};
  for (const field of everyField(calculator)) {
    const value = stored[field.name];
    if (!(field.name in stored)) continue;
    if (field.type === 'number') {
      values[field.name] = typeof value === 'number' ? typedText(field, value, units) : '';
    } else if (typeof value === 'string' || typeof value === 'boolean') values[field.name] = value;
  }
  return values;
}

/** A request's inputs with the way that each was given, which is what a form needs to show them. */
export function withWays(calculator: HasForm, inputs: InputValues): InputValues {
  const ways = itemsOf(calculator)
    .filter((item) => item.type === 'either')
    .map((item) => [item.name, wayTaken(item, inputs)?.value]);
  return { ...Object.fromEntries(ways), ...inputs };
}

export function blankForm(calculator: HasForm, units: UnitPrefs): FormValues {
  const start = (field: Input | Either) => {
    if (field.type === 'switch') return false;
    if (field.type === 'either') return field.ways[0]!.value;
    return field.type === 'number' ? field.default : (field.default ?? field.options[0]!.value);
  };
  const stored = Object.fromEntries(
    everyField(calculator).map((field) => [field.name, start(field)]),
  );
  return toForm(calculator, stored, units);
}

function readNumber(
  input: NumberInput,
  text: string,
  units: UnitPrefs,
  filled: InputValue | undefined,
): Result<InputValue | undefined> {
  if (text.trim() === '' && (input.optional || input.unknowable)) {
    return ok(input.unknowable ? null : undefined);
  }
  // A figure that the app filled in keeps its precision, so that other units never shift it.
  if (typeof filled === 'number' && typedText(input, filled, units) === text) {
    return checkInput(input, filled, units);
  }
  const typed = input.anySize ? parseTypedNumber(text) : readQuantity(text, input.quantity, units);
  return typed.success ? checkInput(input, typed.data, units) : typed;
}

interface ReadForm {
  /** Of the fields that are showing and sound, in stored units. */
  inputs: InputValues;
  errors: Record<string, string>;
}

/** Reads the fields that are showing. `filled` holds the stored values that were put on the form. */
export function readForm(
  calculator: HasForm,
  values: FormValues,
  units: UnitPrefs,
  filled: InputValues = {},
): ReadForm {
  const read: ReadForm = { inputs: {}, errors: {} };
  for (const field of showingFields(calculator, values)) {
    const { name } = field;
    if (field.type === 'choice') read.inputs[name] = chosenOf(field, values);
    else if (field.type === 'switch') read.inputs[name] = values[name] === true;
    else if (field.type === 'number') {
      const number = readNumber(field, String(values[name] ?? ''), units, filled[name]);
      if (!number.success) read.errors[name] = number.error.message;
      else if (number.data !== undefined) read.inputs[name] = number.data;
    }
  }
  return read;
}
