import { formatNumber } from '@turboprop/aero';
import { duplicateAircraft } from '@turboprop/calculators';
import {
  SETTINGS_ID,
  fail,
  ok,
  type AircraftConfig,
  type AircraftFile,
  type Result,
  type SummaryOf,
} from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useConfirm } from '../../components/confirm.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUpdateSettings } from '../../hooks/use-settings.ts';
import { fullName } from './describe-aircraft.ts';

const MOST_NAMED = 6;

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

      async setTables(
        isChosen: (aircraft: SummaryOf<'aircraft'>) => boolean,
        tableSetId: string | undefined,
      ): Promise<Result<unknown>> {
        const chosen = await records.select('aircraft', isChosen);
        if (!chosen.success) return chosen;
        const updatedAt = new Date().toISOString();
        return records.saveMany(
          'aircraft',
          chosen.data.map((each) => ({ ...each, tableSetId, updatedAt })),
        );
      },

      /** Tables go in first, so that no aircraft is ever without its own. */
      async saveImported({
        aircraft,
        loadSheets,
        tableSets,
      }: AircraftFile): Promise<Result<unknown>> {
        const sets = await records.saveMany('tableSet', tableSets);
        if (!sets.success) return sets;
        const saved = await records.saveMany('aircraft', aircraft);
        if (!saved.success) return saved;
        if (aircraft[0]) await activateFirst(aircraft[0]);
        return records.saveMany('loadSheet', loadSheets);
      },

      /** Asks first. The answer is whether they were deleted. */
      async remove(chosen: readonly Named[]): Promise<Result<boolean>> {
        const several = chosen.length > 1;
        const names = chosen.slice(0, MOST_NAMED).map(fullName);
        if (chosen.length > MOST_NAMED)
          names.push(`and ${formatNumber(chosen.length - MOST_NAMED)} more`);
        const agreed = await confirm({
          title: `Delete ${several ? `${formatNumber(chosen.length)} aircraft` : names[0]}?`,
          message: `${several ? `${names.join('\n')}\n\nTheir` : 'Its'} load sheets go too. Your plans, reports and history stay as they are.`,
          confirmLabel: 'Delete',
          destructive: true,
        });
        if (!agreed) return ok(false);
        const ids = new Set(chosen.map(({ id }) => id));
        const removed = await records.removeMany('aircraft', [...ids]);
        if (!removed.success) return removed;
        if (ids.has(activeId() ?? '')) await updateSettings({ activeConfigId: undefined });
        await records.loadSummaries('loadSheet');
        const sheets = records.summaries('loadSheet').filter(({ configId }) => ids.has(configId));
        await records.removeMany(
          'loadSheet',
          sheets.map(({ id }) => id),
        );
        return ok(true);
      },
    };
  }, [records, updateSettings, confirm]);
}
