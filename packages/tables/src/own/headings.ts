import { convert, scaleOf } from '@turboprop/aero';
import { STORED_UNITS, type Quantity, type UnitPrefs } from '@turboprop/domain';
import { FIELDS, OTHER_NAMES, type FieldName } from './fields.ts';

/** Keeps letters and digits only, so that "OAT (°C)", "oat_c" and "oatC" are the same. */
export const squash = (text: string): string =>
  text
    .toLowerCase()
    .replace(/%|percent/g, 'pct')
    .replace(/deg(rees?)?|[^a-z0-9]/g, '');

/** What it takes to bring a figure in a manual's own unit into the stored one. */
export interface UnitContext {
  /** For a column that names no unit. */
  assumed: UnitPrefs;
  fullTorqueFtLb: number;
  engines: number;
}

interface Unit {
  /** Matches the squashed spellings of the unit. */
  spelling: RegExp;
  store(value: number, context: UnitContext): number;
  /** Its figures run to thousands, although those of the stored unit do not. */
  large?: boolean;
  /** It leaves open whether the figures are in lb or kg. */
  assumes?: boolean;
  perEngine?: boolean;
}

const unit = (spelling: string, store: Unit['store'] = (value) => value): Unit => ({
  spelling: new RegExp(`^(in)?(${spelling})$`),
  store,
});

const METRIC: UnitPrefs = { ...STORED_UNITS, weight: 'kg', arm: 'mm' };
const LB = '(lbs?|pounds?)';
const KG = '(kgs?|kilograms?)';
const PER_HOUR = '(per)?(h|hr|hour)';
const PER_ENGINE = '(per)?eng(ine)?';
const fromKg = (kg: number) => convert('weight', kg, 'kg', 'lb');
const perEngine = (flow: string) => `${PER_ENGINE}(${flow})|(${flow})${PER_ENGINE}`;
const eachEngine = (spelling: string, store: Unit['store']): Unit => ({
  ...unit(spelling, (flow, context) => store(flow, context) * context.engines),
  perEngine: true,
});
const LENGTHS = [unit('ft|feet'), unit('m|met(re|er)s?', (m) => convert('length', m, 'm', 'ft'))];
const temperatures = (dimension: 'temperature' | 'temperatureDifference') => [
  unit('c|cel[sc]ius'),
  unit('f|fahrenheit', (f) => convert(dimension, f, 'F', 'C')),
];

const UNITS: Partial<Record<Quantity, Unit[]>> = {
  weight: [unit(LB), unit(KG, fromKg)],
  altitude: LENGTHS,
  runwayLength: LENGTHS,
  temperature: temperatures('temperature'),
  temperatureDifference: temperatures('temperatureDifference'),
  speed: [unit('kts?|knots?|k[ict]as')],
  verticalSpeed: [unit('fpm|ft(per)?min')],
  time: [unit('min(ute)?s?')],
  distance: [unit('nm|nauticalmiles')],
  percent: [unit('pct')],
  arm: [unit('in|inch(es)?'), { ...unit('mm', scaleOf('arm', METRIC).store), large: true }],
  fuelFlow: [
    unit(`${LB}${PER_HOUR}|pph`),
    unit(`${KG}${PER_HOUR}`, fromKg),
    eachEngine(perEngine(`${LB}${PER_HOUR}|pph`), (flow) => flow),
    eachEngine(perEngine(`${KG}${PER_HOUR}`), fromKg),
    {
      ...eachEngine(PER_ENGINE, (flow, { assumed }) => scaleOf('fuelFlow', assumed).store(flow)),
      assumes: true,
    },
  ],
  moment: [
    unit(`${LB}in|in${LB}`),
    unit(`${KG}in`, fromKg),
    unit(`${KG}mm`, scaleOf('moment', METRIC).store),
    unit(`100(${LB}in|in${LB})?|(${LB}in|in${LB})100`, (moment) => moment * 100),
  ],
};

const TORQUE_UNITS = [
  unit(`(${PER_ENGINE})?pct`),
  {
    ...unit(
      `(${PER_ENGINE})?(ft${LB}|${LB}ft)`,
      (ftLb, { fullTorqueFtLb }) => (ftLb / fullTorqueFtLb) * 100,
    ),
    large: true,
  },
];

/** The unit of this column that the text spells, if it spells one. */
export function findUnit(name: FieldName, text: string): Unit | undefined {
  const units = name === 'torquePct' ? TORQUE_UNITS : UNITS[FIELDS[name].quantity]!;
  const squashed = squash(text);
  return units.find(({ spelling }) => spelling.test(squashed));
}

const ALL_UNITS = [...Object.values(UNITS).flat(), ...TORQUE_UNITS];

/** Whether the text spells a unit of any column. */
export function isUnit(text: string): boolean {
  const squashed = squash(text);
  return ALL_UNITS.some(({ spelling }) => spelling.test(squashed));
}

/** A column as a file heads it. */
export interface Heading {
  name: FieldName;
  unit?: Unit;
  /** What stood in brackets after the name, when that is not a unit of this column. */
  unknownUnit?: string;
}

const LARGE: Quantity[] = [
  'weight',
  'altitude',
  'runwayLength',
  'fuelFlow',
  'verticalSpeed',
  'moment',
];

/** Nobody prints these columns to three decimals, and nobody prints the others in thousands. */
export const isLarge = ({ name, unit }: Heading): boolean =>
  unit?.large ?? LARGE.includes(FIELDS[name].quantity);

const LONGEST_HEADING = 80;

const NAMES = Object.fromEntries(
  Object.entries(FIELDS).map(([name, { label }]) => [
    name,
    [label, ...(OTHER_NAMES[name as FieldName] ?? [])].map(squash),
  ]),
) as Record<FieldName, string[]>;

/** Which of `candidates` a heading such as "Weight (kg)" names. */
export function readHeading(text: string, candidates: readonly FieldName[]): Heading | undefined {
  if (text.length > LONGEST_HEADING) return undefined;
  const squashed = squash(text);
  for (const name of candidates) {
    for (const alias of NAMES[name]) {
      const found = squashed.startsWith(alias) && findUnit(name, squashed.slice(alias.length));
      if (found) return { name, unit: found };
    }
  }
  const [, before, unknownUnit] = /^([^([]*)[([]([^]*?)[)\]]?$/.exec(text.trim()) ?? [];
  const named = (words: string) => candidates.find((each) => NAMES[each].includes(words));
  // Tried first, since squashing leaves nothing of a unit such as "°" or "кг".
  const inOtherUnit = unknownUnit && named(squash(before!));
  if (inOtherUnit) return { name: inOtherUnit, unknownUnit };
  const name = named(squashed);
  return name && { name };
}

export const toStored = ({ name, unit }: Heading, value: number, context: UnitContext): number =>
  unit ? unit.store(value, context) : scaleOf(FIELDS[name].quantity, context.assumed).store(value);

/** "OAT (C)". Plain ASCII, which every spreadsheet opens alike. */
export function writeHeading(name: FieldName): string {
  const { label, quantity } = FIELDS[name];
  return `${label} (${scaleOf(quantity, STORED_UNITS).unit.replace('°', '').replace('·', '-')})`;
}

const OTHER_UNITS: Partial<Record<Quantity | FieldName, string[]>> = {
  weight: ['kg'],
  altitude: ['m'],
  runwayLength: ['m'],
  temperature: ['F'],
  temperatureDifference: ['F'],
  arm: ['mm'],
  fuelFlow: ['kg/h', 'lb/h per engine', 'kg/h per engine'],
  moment: ['lb-in/100', 'kg-in', 'kg-mm'],
  torquePct: ['ft-lb'],
};

/** A heading for each unit that a column may be in, the stored one first. */
export function headingChoices(name: FieldName): string[] {
  const { label, quantity } = FIELDS[name];
  const others = OTHER_UNITS[name] ?? OTHER_UNITS[quantity] ?? [];
  const bare = name === 'fuelFlowLbPerHr' ? 'Fuel flow' : label;
  return [writeHeading(name), ...others.map((other) => `${bare} (${other})`)];
}
