import { formatNumber, formatQuantity } from '@turboprop/aero';
import { formatInstant, instantSchema, type Quantity, type UnitPrefs } from '@turboprop/domain';

/** A field's name and its value in each version, as text. */
export type Difference = [field: string, mine: string, theirs: string];

type Fields = Record<string, unknown>;

const ABSENT = '—';

/** Stored figures end in their unit. */
const QUANTITY_BY_SUFFIX: Record<string, Quantity> = {
  Lb: 'weight',
  In: 'arm',
  Ft: 'altitude',
  Kt: 'speed',
  Min: 'time',
  Deg: 'angle',
  Pct: 'percent',
  InHg: 'altimeter',
  C: 'temperature',
};
const SUFFIX = new RegExp(`(${Object.keys(QUANTITY_BY_SUFFIX).join('|')})$`);

const FIELD_NAMES: Record<string, string> = {
  updatedAt: 'saved',
  etd: 'departure time',
  rvsmApproved: 'RVSM approved',
  icao: 'code',
  oatC: 'OAT',
};

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

const wordsOf = (key: string) =>
  FIELD_NAMES[key] ??
  key.replace(SUFFIX, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

function show(value: unknown, key: string, units: UnitPrefs): string {
  if (value == null || value === '') return ABSENT;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'number') {
    return instantSchema.safeParse(value).success ? formatInstant(String(value)) : String(value);
  }
  const quantity = QUANTITY_BY_SUFFIX[SUFFIX.exec(key)?.[0] ?? ''];
  const digits = Number.isInteger(value) ? 0 : 2;
  return quantity ? formatQuantity(value, quantity, units) : formatNumber(value, { digits });
}

/** Rows are matched by name where they have one, so that a removed seat does not shift the rest. */
function partsOf(value: unknown): Fields {
  if (!Array.isArray(value)) return isFields(value) ? value : {};
  const parts: Fields = Object.create(null);
  value.forEach((row: unknown, index) => {
    const named = isFields(row) ? (row.label ?? row.seatId ?? row.zone ?? row.name) : undefined;
    const name = String(named ?? index + 1);
    parts[name in parts ? `${name} (${index + 1})` : name] = row;
  });
  return parts;
}

/** Every field in which two versions of a record differ, in the pilot's units. */
export function differences(mine: unknown, theirs: unknown, units: UnitPrefs): Difference[] {
  function compare(a: unknown, b: unknown, key: string, path: string[]): Difference[] {
    if (a === b || key === 'id') return [];
    if (!isFields(a) && !isFields(b)) {
      const [field, shownA, shownB] = [path.join(', '), show(a, key, units), show(b, key, units)];
      if (shownA === ABSENT && shownB === ABSENT) return [];
      return [[field.charAt(0).toUpperCase() + field.slice(1), shownA, shownB]];
    }
    const isList = Array.isArray(a ?? b);
    const [partsA, partsB] = [partsOf(a), partsOf(b)];
    return Object.keys({ ...partsA, ...partsB }).flatMap((part) =>
      !isList && part === 'label'
        ? []
        : compare(partsA[part], partsB[part], isList ? '' : part, [
            ...path,
            isList ? part : wordsOf(part),
          ]),
    );
  }
  return compare(mine, theirs, '', []);
}
