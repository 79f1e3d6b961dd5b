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
import { sourceLabel, type Performance } from '@turboprop/tables';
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

/** Where the limits, the envelope and the fuel moments come from, in the words shown with them. */
export function balanceSource({ tableSet }: Performance): string {
  const own = [
    tableSet?.limits && 'weight limits',
    tableSet?.envelope && 'CG envelope',
    tableSet?.fuelMoments && 'fuel moments',
  ].filter(Boolean);
  if (!tableSet || own.length === 0) return MODELLED_DATA;
  const label = sourceLabel({ kind: 'imported', name: tableSet.name, revision: tableSet.revision });
  return own.length === 3 ? label : `${label}: ${own.join(' and ')}. The rest: ${MODELLED_DATA}`;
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
        message: `No compartment limit was checked for "${item.zone}": this variant has ${zones}`,
      });
    }
    const label = item.label ?? `Item ${index + 1}`;
    return { ...item, kind: zone ? 'baggage' : 'seat', id: String(index), label, zone };
  });

  const loading = { ...fuel, items: [emptyAircraftItem(emptyWeightLb, emptyArmIn), ...placed] };
  const balance = balanceLoading(airframe, loading);
  if (!balance.success) return balance;
  const { flags, withinLimits, ...working } = balance.data;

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
