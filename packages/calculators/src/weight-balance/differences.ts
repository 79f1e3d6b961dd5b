import { formatQuantity } from '@turboprop/aero';
import {
  CORRECTION_NAMES,
  TAKEOFF_RULE_NAMES,
  type AircraftConfig,
  type UnitPrefs,
} from '@turboprop/domain';
import { CORRECTIONS, correctionAmount, LIMIT_LABELS } from '@turboprop/tables';
import { seatTemplateOf } from './templates.ts';

/** One thing in which two versions of a configuration differ, in words. */
export interface Difference {
  label: string;
  mine: string;
  theirs: string;
}

const NONE = '—';

/** Everything that a configuration says, by its label. */
function factsOf(aircraft: AircraftConfig, units: UnitPrefs, setName: (id: string) => string) {
  const { modifications = {}, corrections = {}, runwayPolicy = {}, tableSetId } = aircraft;
  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  const arm = (inches: number) => formatQuantity(inches, 'arm', units);
  const upTo = (lb?: number) => (lb === undefined ? '' : `, up to ${weight(lb)}`);
  const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
  const facts = new Map<string, string>();
  const add = (label: string, value: string | undefined) => {
    if (value) facts.set(label, facts.has(label) ? `${facts.get(label)}; ${value}` : value);
  };

  add('Name', aircraft.name);
  add('Registration', aircraft.registration);
  add('Variant', aircraft.variant);
  add('Empty weight', weight(aircraft.emptyWeightLb));
  add('Empty arm', arm(aircraft.emptyArmIn));
  add('Weighed on', aircraft.weighedOn);
  add('Tables', tableSetId ? setName(tableSetId) : 'Modelled');
  for (const [name, label] of Object.entries(LIMIT_LABELS)) {
    const lb = modifications.limits?.[name as keyof typeof LIMIT_LABELS];
    add(label, lb === undefined ? undefined : weight(lb));
  }
  for (const [index, corner] of (modifications.envelope ?? []).entries())
    add(`Envelope point ${index + 1}`, `${weight(corner.weightLb)} at ${arm(corner.armIn)}`);
  for (const row of modifications.fuelMoments ?? [])
    add(`Moment of ${weight(row.fuelLb)} of fuel`, formatQuantity(row.momentLbIn, 'moment', units));
  for (const hold of modifications.compartments ?? [])
    add(hold.label, `At ${arm(hold.armIn)}${upTo(hold.maxLb)}`);
  const crosswindKt = modifications.demonstratedCrosswindKt;
  add(
    'Crosswind',
    crosswindKt === undefined ? undefined : formatQuantity(crosswindKt, 'speed', units),
  );
  for (const name of CORRECTION_NAMES) {
    const { by, onOwnTables } = corrections[name] ?? {};
    if (by)
      add(
        CORRECTIONS[name].label,
        correctionAmount(name, by) + (onOwnTables ? ', on all tables' : ''),
      );
  }
  add('Takeoff rule', runwayPolicy.takeoffRule && TAKEOFF_RULE_NAMES[runwayPolicy.takeoffRule]);
  add('Landing factor', runwayPolicy.landingFactor?.toString());
  add('Surface factors', Object.values(runwayPolicy.surfaceFactors ?? {}).join(', '));
  for (const item of aircraft.fixedItems)
    add(item.label, `${weight(item.weightLb)} at ${arm(item.armIn)}${upTo(item.maxLb)}`);
  add('Seat layout', seatTemplateOf(aircraft.variant, aircraft.seatTemplate).label);
  for (const seat of aircraft.seats) add(seat.label, `${arm(seat.armIn)}, ${seat.side}`);
  add('RVSM approved', yesOrNo(aircraft.rvsmApproved));
  add('Notes', aircraft.notes);
  return facts;
}

/** What would change if `theirs` replaced `mine`. */
export function aircraftDifferences(
  mine: AircraftConfig,
  theirs: AircraftConfig,
  units: UnitPrefs,
  setName: (id: string) => string,
): Difference[] {
  const [before, after] = [factsOf(mine, units, setName), factsOf(theirs, units, setName)];
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((label) => ({ label, mine: before.get(label) ?? NONE, theirs: after.get(label) ?? NONE }))
    .filter((difference) => difference.mine !== difference.theirs);
}
