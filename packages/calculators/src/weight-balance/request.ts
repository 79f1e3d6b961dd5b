import {
  MODELLED_DATA,
  aircraftConfigSchema,
  loadSchema,
  loadingRules,
  ok,
  parse,
  type Flag,
  type Result,
} from '@turboprop/domain';
import { LIMIT_LABELS, sourceLabel, type Performance } from '@turboprop/tables';
import { z } from 'zod';
import { balanceLoading, type Balance } from './balance.ts';
import { POINT_NAMES } from './limits.ts';
import { emptyAircraftItem, type Compartment, type LoadItem } from './loading.ts';

const { weightLb, armIn } = loadingRules;

const inputsSchema = z.strictObject({
  ...aircraftConfigSchema.pick({ emptyWeightLb: true, emptyArmIn: true }).shape,
  items: z
    .array(z.object({ weightLb, armIn, zone: z.string().optional(), label: z.string().optional() }))
    .max(1000),
  ...loadSchema.pick({ fuelLb: true, taxiFuelLb: true, tripFuelLb: true }).shape,
});

interface WeightBalanceAnswer {
  /** A CG is null when the fuel is beyond its moment table. */
  outputs: Record<string, number | null>;
  working: Pick<Balance, 'items' | 'points' | 'burnPath'>;
  source: string;
  flags: Flag[];
}

const PARTS = { limits: 'weight limits', envelope: 'CG envelope', fuelMoments: 'fuel moments' };
const PART_NAMES = Object.keys(PARTS) as (keyof typeof PARTS)[];

/** The parts that the tail has `modified`, those `left` to the tables, and the pilot's `own` among those. */
function originsOf({ tableSet, tail: { modifications } }: Performance) {
  const modified = PART_NAMES.filter((name) => modifications?.[name]);
  // A tail may change some of the weight limits and keep the rest.
  const isWhole = (name: keyof typeof PARTS) =>
    name !== 'limits' ||
    Object.keys(modifications!.limits!).length === Object.keys(LIMIT_LABELS).length;
  const left = PART_NAMES.filter((name) => !modified.includes(name) || !isWhole(name));
  const own = left.filter((name) => tableSet?.[name]);
  return { modified, left, own };
}

export function isBalanceModelled(performance: Performance): boolean {
  const { left, own } = originsOf(performance);
  return own.length < left.length;
}

/** Where the limits, the envelope and the fuel moments come from, in the words shown with them. */
export function balanceSource(performance: Performance): string {
  const { tableSet, tail } = performance;
  const { modifications } = tail;
  const { modified, own } = originsOf(performance);
  const typed = [
    ...modified.map((name) => PARTS[name]),
    ...(modifications?.compartments ? ['compartments'] : []),
  ];
  if (typed.length === 0 && own.length === 0) return MODELLED_DATA;
  const label = tableSet && sourceLabel({ kind: 'imported', ...tableSet });
  if (typed.length === 0 && own.length === PART_NAMES.length) return label!;
  return [
    typed.length > 0 && `This aircraft's modifications: ${typed.join(', ')}`,
    own.length > 0 && `${label}: ${own.map((name) => PARTS[name]).join(' and ')}`,
    isBalanceModelled(performance) && `The rest: ${MODELLED_DATA}`,
  ]
    .filter(Boolean)
    .join('. ');
}

const letters = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

/** "aftBaggage", "Aft baggage", "aft" and "baggage" all name the same compartment. */
function findCompartment(compartments: Compartment[], name: string): Compartment | undefined {
  const wanted = letters(name);
  return compartments.find(
    ({ zone, label }) => wanted.length >= 3 && letters(zone + label).includes(wanted),
  );
}

/** Answers the `weightBalance` request of the command line. */
export function answerWeightBalance(
  performance: Performance,
  inputs: unknown,
): Result<WeightBalanceAnswer> {
  const { airframe } = performance;
  const parsed = parse(inputsSchema, inputs);
  if (!parsed.success) return parsed;
  const { emptyWeightLb, emptyArmIn, items, ...fuel } = parsed.data;

  const zones = airframe.compartments.map(({ zone }) => zone).join(', ');
  const unchecked: Flag[] = [];
  const placed = items.map((item, index): LoadItem => {
    const zone =
      item.zone === undefined ? undefined : findCompartment(airframe.compartments, item.zone)?.zone;
    if (item.zone !== undefined && !zone) {
      unchecked.push({
        level: 'caution',
        code: 'unknownZone',
        message: `No compartment limit was checked for "${item.zone}": this aircraft has ${zones}`,
      });
    }
    const label = item.label ?? `Item ${index + 1}`;
    return { ...item, kind: zone ? 'baggage' : 'seat', id: String(index), label, zone };
  });

  const loading = { ...fuel, items: [emptyAircraftItem(emptyWeightLb, emptyArmIn), ...placed] };
  const balance = balanceLoading(airframe, loading);
  if (!balance.success) return balance;
  const { flags, cgOutAt, withinLimits, ...working } = balance.data;

  const outputs: WeightBalanceAnswer['outputs'] = {};
  for (const name of POINT_NAMES) {
    const point = working.points[name];
    outputs[`${name}Lb`] = point.weightLb;
    outputs[`${name}CgIn`] = point.cgIn;
    outputs[`${name}MacPct`] = point.macPct;
  }
  return ok({
    outputs,
    working,
    source: balanceSource(performance),
    flags: [...flags, ...unchecked],
  });
}
