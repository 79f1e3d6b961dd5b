import type { Quantity } from '@turboprop/domain';
import type { ColumnName } from '@turboprop/tables';

export type InputValue = number | string | boolean | null;
export type InputValues = Record<string, InputValue | undefined>;

/** Whether an input has any effect, given the choices made and which other inputs are present. */
type Applies = (values: InputValues) => boolean;

interface BaseInput {
  name: string;
  label: string;
  hint?: string;
  when?: Applies;
  /** Set by an action or a request, never by a field. */
  hidden?: boolean;
  /** Inputs that share this key carry over from one calculator to the next. */
  carry?: string;
  /** The keys that it passes its value to, where these are not just the one that it starts from. */
  passesTo?: string[];
}

export interface NumberInput extends BaseInput {
  type: 'number';
  quantity: Quantity;
  /** A fixed unit, for what no setting converts. */
  unit?: string;
  /** Decimals to keep when the app fills it in, where the quantity's own are too few. */
  digits?: number;
  /** It may be tiny or run into thousands, so "12,500" is thousands and "12.500" a decimal. */
  anySize?: boolean;
  /** What is possible at all. The charts set narrower limits of their own. */
  min?: number;
  max?: number;
  positive?: boolean;
  /** The only values that it takes, which a form offers as choices: "Code 6", "Code 5". */
  among?: { values: number[]; word: string };
  /** Stands in when a request leaves the input out. A form shows it, and a blank is still refused. */
  default?: number;
  optional?: boolean;
  /** A blank means "unknown", which is null, and the calculator takes the worst case. */
  unknowable?: boolean;
  /** The table axis that it is read against, where that is not its name. */
  axis?: ColumnName;
  /** A form offers it only once something else has filled it in. */
  rare?: boolean;
  /** The bundled tables do without it. It is asked for when a manual's table has such an axis. */
  ifCharted?: boolean;
}

export interface Option {
  value: string;
  label: string;
  when?: Applies;
}

export interface ChoiceInput extends BaseInput {
  type: 'choice';
  options: Option[];
  default?: string;
  optional?: boolean;
}

export interface SwitchInput extends BaseInput {
  type: 'switch';
}

export type Input = NumberInput | ChoiceInput | SwitchInput;

/** Different ways to give the same thing, of which exactly one is used. */
export interface Either extends BaseInput {
  type: 'either';
  ways: (Option & { inputs: Input[] })[];
}

export interface InputGroup {
  title: string;
  items: (Input | Either)[];
}

type Rest<T> = Partial<Omit<T, 'type'>>;

export const number = (
  name: string,
  label: string,
  quantity: Quantity,
  rest?: Rest<NumberInput>,
): NumberInput => ({ type: 'number', name, label, quantity, ...rest });

export const ifCharted = (input: NumberInput): NumberInput => ({
  ...input,
  optional: true,
  ifCharted: true,
  passesTo: [],
});

export const choice = (
  name: string,
  label: string,
  labels: Record<string, string>,
  rest?: Rest<ChoiceInput>,
): ChoiceInput => ({
  type: 'choice',
  name,
  label,
  options: Object.entries(labels).map(([value, label]) => ({ value, label })),
  ...rest,
});

export const toggle = (name: string, label: string, rest?: Rest<SwitchInput>): SwitchInput => ({
  type: 'switch',
  name,
  label,
  ...rest,
});

export const either = (
  name: string,
  label: string,
  ways: Record<string, [label: string, ...inputs: Input[]]>,
  rest?: Rest<Either>,
): Either => ({
  type: 'either',
  name,
  label,
  ways: Object.entries(ways).map(([value, [label, ...inputs]]) => ({ value, label, inputs })),
  ...rest,
});

export const group = (title: string, ...items: InputGroup['items']): InputGroup => ({
  title,
  items,
});

export const applies = (item: { when?: Applies }, values: InputValues): boolean =>
  item.when?.(values) ?? true;

export const isGiven = (value: unknown): boolean => value !== undefined && value !== '';

export const inputsOf = (item: Input | Either): Input[] =>
  item.type === 'either' ? item.ways.flatMap((way) => way.inputs) : [item];
