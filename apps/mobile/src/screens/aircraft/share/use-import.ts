import { formatCount, formatNumber } from '@turboprop/aero';
import { implausibleFigures } from '@turboprop/calculators';
import {
  MAX_AIRCRAFT_FILE_MB,
  ok,
  planAircraftImport,
  readAircraftFile,
  replacingMine,
  type AircraftFile,
  type AircraftImport,
  type Flag,
  type Result,
} from '@turboprop/domain';
import { useState } from 'react';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { pickFile } from '../../../services/files.ts';
import { fullName } from '../describe-aircraft.ts';
import { useFleet } from '../use-fleet.ts';

interface ImportOutcome {
  level: Flag['level'];
  message: string;
  detail: string;
}

const named = ([first, ...others]: AircraftFile['aircraft']) =>
  fullName(first!) + (others.length > 0 ? ` and ${formatNumber(others.length)} more` : '');

const idsOf = (list: { id: string }[]) => {
  const ids = new Set(list.map(({ id }) => id));
  return ({ id }: { id: string }) => ids.has(id);
};

/** Imports an aircraft file. One that would change anything of the pilot's waits in `pending` for their choice. */
export function useImport() {
  const { records } = useAccount();
  const { saveImported } = useFleet();
  const units = useUnits();
  const [pending, setPending] = useState<AircraftImport>();
  const [outcome, setOutcome] = useState<ImportOutcome>();

  async function save(plan: AircraftImport, file: AircraftFile): Promise<Result<unknown>> {
    const saved = await saveImported(file);
    if (!saved.success) return saved;
    const { aircraft, loadSheets, tableSets } = file;
    const unusual = aircraft.filter((each) => implausibleFigures(each, units).length > 0);
    const cautions = [
      unusual.length > 0 && `Check the unusual weights or arms of ${named(unusual)}.`,
      plan.withoutTables.length > 0 &&
        `${named(plan.withoutTables)} used manual tables that you do not have, and will use the modelled ones.`,
    ].filter(Boolean);
    const { length: skipped } = plan.aircraft.unchanged;
    const notes = [
      tableSets.length > 0 && `With ${formatCount(tableSets.length, 'table set', 'table sets')}.`,
      loadSheets.length > 0 &&
        `With ${formatCount(loadSheets.length, 'load sheet', 'load sheets')}.`,
      skipped > 0 && `${formatNumber(skipped)} already in your list.`,
    ].filter(Boolean);
    setPending(undefined);
    setOutcome({
      level: cautions.length > 0 ? 'caution' : 'note',
      message: `Imported ${formatNumber(aircraft.length)} aircraft`,
      detail: [...notes, ...cautions].join(' '),
    });
    return saved;
  }

  async function start(): Promise<Result<unknown>> {
    setOutcome(undefined);
    const picked = await pickFile(MAX_AIRCRAFT_FILE_MB);
    if (!picked.success || !picked.data) return picked;
    const file = readAircraftFile(picked.data.bytes, new Date());
    if (!file.success) return file;
    const aircraft = await records.select('aircraft', idsOf(file.data.aircraft));
    if (!aircraft.success) return aircraft;
    const loadSheets = await records.select('loadSheet', idsOf(file.data.loadSheets));
    if (!loadSheets.success) return loadSheets;
    const tableSets = await records.select('tableSet', () => true);
    if (!tableSets.success) return tableSets;

    const plan = planAircraftImport(file.data, {
      aircraft: aircraft.data,
      loadSheets: loadSheets.data,
      tableSets: tableSets.data,
    });
    const differs = [plan.aircraft, plan.loadSheets, plan.tableSets].some(
      ({ changed }) => changed.length > 0,
    );
    if (!differs) return save(plan, replacingMine(plan));
    setPending(plan);
    return ok(null);
  }

  return {
    start,
    save,
    pending,
    cancel: () => setPending(undefined),
    outcome,
    dismiss: () => setOutcome(undefined),
  };
}
