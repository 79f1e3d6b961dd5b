import { formatNumber } from '@turboprop/aero';
import { duplicateAircraft, implausibleFigures } from '@turboprop/calculators';
import {
  MAX_AIRCRAFT_FILE_MB,
  ok,
  planAircraftImport,
  readAircraftFile,
  type Flag,
  type Result,
} from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useConfirm } from '../../../components/confirm.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { pickFile } from '../../../services/files.ts';
import { useFleet } from '../use-fleet.ts';

export interface ImportOutcome {
  level: Flag['level'];
  message: string;
  detail: string;
}

const named = (fleet: { name: string }[]) =>
  fleet.length === 1
    ? fleet[0]!.name
    : `${fleet[0]!.name} and ${formatNumber(fleet.length - 1)} more`;

/** Asks for a file and imports it. There is no outcome when the pilot backs out. */
export function useImport(): () => Promise<Result<ImportOutcome | undefined>> {
  const { records } = useAccount();
  const { saveAll } = useFleet();
  const confirm = useConfirm();
  const units = useUnits();

  return async () => {
    const file = await pickFile(MAX_AIRCRAFT_FILE_MB);
    if (!file.success) return file;
    if (!file.data) return ok(undefined);
    const incoming = readAircraftFile(file.data.bytes, new Date());
    if (!incoming.success) return incoming;
    for (const kind of ['aircraft', 'tableSet'] as const) {
      const loaded = await records.load(kind);
      if (!loaded.success) return loaded;
    }

    const { added, changed, unchangedCount, withoutTablesCount } = planAircraftImport(
      incoming.data,
      records.list('aircraft'),
      records.list('tableSet'),
    );
    const replace =
      changed.length === 0 ||
      (await confirm({
        title: 'Replace your version?',
        message: `The file has a different version of ${named(changed)}.`,
        confirmLabel: 'Replace mine',
        cancelLabel: 'Keep both',
        destructive: true,
      }));
    const fleet = [
      ...added,
      ...(replace ? changed : changed.map((aircraft) => duplicateAircraft(aircraft, randomUUID))),
    ];
    const saved = await saveAll(fleet);
    if (!saved.success) return saved;

    const unusual = fleet.filter((aircraft) => implausibleFigures(aircraft, units).length > 0);
    const cautions = [
      unusual.length > 0 && `Check the unusual weights or arms of ${named(unusual)}.`,
      withoutTablesCount > 0 &&
        `${formatNumber(withoutTablesCount)} used manual tables that you do not have, and now use the modelled ones.`,
    ].filter(Boolean);
    const skipped =
      unchangedCount > 0 ? [`${formatNumber(unchangedCount)} already in your list.`] : [];
    return ok({
      level: cautions.length > 0 ? 'caution' : 'note',
      message: `Imported ${formatNumber(fleet.length)} aircraft`,
      detail: [...skipped, ...cautions].join(' '),
    });
  };
}
