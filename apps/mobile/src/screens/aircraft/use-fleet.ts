import { duplicateAircraft } from '@turboprop/calculators';
import {
  SETTINGS_ID,
  fail,
  ok,
  writeAircraftFile,
  type AircraftConfig,
  type Result,
} from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useConfirm } from '../../components/confirm.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUpdateSettings } from '../../hooks/use-settings.ts';
import { saveFile } from '../../services/files.ts';

type Named = Pick<AircraftConfig, 'id' | 'name' | 'registration'>;

/** What a pilot can do to their configurations, from any screen. */
export function useFleet() {
  const { records } = useAccount();
  const updateSettings = useUpdateSettings();
  const confirm = useConfirm();

  return useMemo(() => {
    const activeId = () => records.get('settings', SETTINGS_ID)?.activeConfigId;
    const activate = ({ id }: Named) => updateSettings({ activeConfigId: id });

    /** The whole of a configuration that a list knows by its summary. */
    async function open(id: string): Promise<Result<AircraftConfig>> {
      const read = await records.fetchOne('aircraft', id);
      if (!read.success) return read;
      if (read.data) return ok(read.data);
      return fail({ kind: 'notFound', message: 'This aircraft is no longer on this device.' });
    }

    /** Failing to become active is no reason to report a good save as failed. */
    async function activateFirst(aircraft: AircraftConfig) {
      if (!activeId()) await activate(aircraft);
    }

    async function save(aircraft: AircraftConfig, basedOn?: AircraftConfig) {
      const saved = await records.save(
        'aircraft',
        { ...aircraft, updatedAt: new Date().toISOString() },
        { basedOn },
      );
      if (saved.success) await activateFirst(saved.data);
      return saved;
    }

    const duplicate = (aircraft: AircraftConfig) => save(duplicateAircraft(aircraft, randomUUID));

    function exportFile(fleet: readonly AircraftConfig[]) {
      const name = fleet.length === 1 ? fleet[0]!.name : 'All';
      return saveFile(`${name} aircraft.json`, writeAircraftFile(fleet), 'application/json');
    }

    return {
      activate,
      open,
      save,
      /** This is no edit of the aircraft, so a plan's copy of it stays current. */
      async toggleFavourite({ id }: Named) {
        const read = await open(id);
        if (!read.success) return read;
        return records.save('aircraft', { ...read.data, favourite: !read.data.favourite });
      },
      duplicate,
      async duplicateListed({ id }: Named) {
        const read = await open(id);
        return read.success ? duplicate(read.data) : read;
      },

      async saveAll(fleet: AircraftConfig[]) {
        const saved = await records.saveMany('aircraft', fleet);
        if (saved.success && fleet[0]) await activateFirst(fleet[0]);
        return saved;
      },

      exportFile,
      async exportAll() {
        const all = await records.select('aircraft', () => true);
        return all.success ? exportFile(all.data) : all;
      },

      /** Asks first. The answer is whether the aircraft was deleted. */
      async remove({ id, name }: Named): Promise<Result<boolean>> {
        const agreed = await confirm({
          title: `Delete ${name}?`,
          message: 'Its load sheets go with it. Your plans, reports and history stay as they are.',
          confirmLabel: 'Delete',
          destructive: true,
        });
        if (!agreed) return ok(false);
        const removed = await records.remove('aircraft', id);
        if (!removed.success) return removed;
        if (activeId() === id) await updateSettings({ activeConfigId: undefined });
        await records.loadSummaries('loadSheet');
        for (const sheet of records.summaries('loadSheet')) {
          if (sheet.configId === id) await records.remove('loadSheet', sheet.id);
        }
        return ok(true);
      },
    };
  }, [records, updateSettings, confirm]);
}
