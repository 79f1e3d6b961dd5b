import { formatCount } from '@turboprop/aero';
import { ok, writeAircraftFile, type AircraftFile, type Result } from '@turboprop/domain';
import { useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Toggle } from '../../../components/choice.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useTask } from '../../../hooks/use-task.ts';
import { saveFile } from '../../../services/files.ts';

function save({ aircraft, ...rest }: AircraftFile) {
  const name = aircraft.length === 1 ? aircraft[0]!.name : aircraft.length;
  return saveFile(`${name} aircraft.json`, writeAircraftFile(aircraft, rest), 'application/json');
}

function ExportSheet({ file, onClose }: { file: AircraftFile; onClose: () => void }) {
  const { aircraft, loadSheets, tableSets } = file;
  const [withTables, setWithTables] = useState(true);
  // People's weights leave the device only when asked for.
  const [withSheets, setWithSheets] = useState(false);
  const { busy, error, run } = useTask();

  async function submit() {
    const chosen = {
      aircraft,
      loadSheets: withSheets ? loadSheets : [],
      tableSets: withTables ? tableSets : [],
    };
    if ((await run(() => save(chosen))).success) onClose();
  }

  return (
    <Sheet
      title={`Export ${aircraft.length === 1 ? aircraft[0]!.name : `${aircraft.length} aircraft`}`}
      onClose={onClose}
      footer={
        <Action
          kind="primary"
          icon="export-variant"
          label="Export the file"
          busy={busy}
          onPress={submit}
        />
      }
    >
      {error && <FailureBanner error={error} />}
      {tableSets.length > 0 && (
        <Toggle
          label="With your manual’s tables"
          detail={tableSets.map(({ name }) => name).join(', ')}
          value={withTables}
          onChange={setWithTables}
        />
      )}
      {loadSheets.length > 0 && (
        <Toggle
          label="With load sheets"
          detail={`${formatCount(loadSheets.length, 'sheet', 'sheets')}, with the weight in each seat`}
          value={withSheets}
          onChange={setWithSheets}
        />
      )}
    </Sheet>
  );
}

/** Exports configurations, asking first what goes with them if anything could. */
export function useExport() {
  const { records } = useAccount();
  const [file, setFile] = useState<AircraftFile>();

  async function startExport(chosen: readonly { id: string }[]): Promise<Result<unknown>> {
    const ids = new Set(chosen.map(({ id }) => id));
    const aircraft = await records.select('aircraft', ({ id }) => ids.has(id));
    if (!aircraft.success) return aircraft;
    // The working load has its aircraft's id, and is no saved sheet.
    const loadSheets = await records.select(
      'loadSheet',
      ({ id, configId }) => ids.has(configId) && id !== configId,
    );
    if (!loadSheets.success) return loadSheets;
    const used = new Set(aircraft.data.map(({ tableSetId }) => tableSetId));
    const tableSets = await records.select('tableSet', ({ id }) => used.has(id));
    if (!tableSets.success) return tableSets;
    const whole = {
      aircraft: aircraft.data,
      loadSheets: loadSheets.data,
      tableSets: tableSets.data,
    };
    if (whole.loadSheets.length + whole.tableSets.length === 0) return save(whole);
    setFile(whole);
    return ok(null);
  }

  return {
    startExport,
    exportSheet: file && <ExportSheet file={file} onClose={() => setFile(undefined)} />,
  };
}
