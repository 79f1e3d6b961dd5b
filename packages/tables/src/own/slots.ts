import { tableKindSchema, type Selectors, type TableKind } from '@turboprop/domain';
import { describeKind, selectorCombinations, tableKey, tableTitle } from '../catalogue.ts';

/** The loading data that a set can replace. Each is typed as a small table. */
const PARTS = { limits: 'Weight limits', envelope: 'CG envelope', fuelMoments: 'Fuel moments' };

export type Part = keyof typeof PARTS;
export type SlotKind = TableKind | Part;

/** One thing that a set can hold: a table, or a part of the loading data. */
export interface Slot {
  kind: SlotKind;
  selectors: Selectors;
}

export const SLOT_KINDS: SlotKind[] = [
  ...tableKindSchema.options,
  ...(Object.keys(PARTS) as Part[]),
];

export const isPart = (kind: SlotKind): kind is Part => kind in PARTS;

export const kindTitle = (kind: SlotKind): string =>
  isPart(kind) ? PARTS[kind] : describeKind(kind).title;

export const selectorsOf = (kind: SlotKind) => (isPart(kind) ? {} : describeKind(kind).selectors);

export const slotsOf = (kind: SlotKind): Slot[] =>
  (isPart(kind) ? [{}] : selectorCombinations(kind)).map((selectors) => ({ kind, selectors }));

export const slotKey = ({ kind, selectors }: Slot): string =>
  isPart(kind) ? kind : tableKey(kind, selectors);

export const slotTitle = ({ kind, selectors }: Slot): string =>
  isPart(kind) ? kindTitle(kind) : tableTitle(kind, selectors);
