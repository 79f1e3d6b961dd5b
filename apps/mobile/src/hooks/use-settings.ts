import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  type Result,
  type Settings,
  type UnitPrefs,
} from '@turboprop/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount, useOptionalAccount } from './use-account.tsx';

const noChanges = () => () => {};

/** The account's settings, which are read before the first screen; the defaults without one. */
export function useSettings(): Settings {
  const records = useOptionalAccount()?.records;
  return useSyncExternalStore(
    records?.subscribe ?? noChanges,
    () => records?.get('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS,
  );
}

export const useUnits = (): UnitPrefs => useSettings().units;

export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<Result<Settings>> {
  const { records } = useAccount();
  return useCallback(
    (patch) =>
      records.save('settings', {
        ...(records.get('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS),
        ...patch,
      }),
    [records],
  );
}
