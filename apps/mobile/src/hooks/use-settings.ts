import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  type Result,
  type Settings,
  type UnitPrefs,
} from '@turboprop/domain';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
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

/** A frozen result is shown in the units of its own sentences, so that one screen never mixes two. */
export const FrozenUnits = createContext<UnitPrefs | undefined>(undefined);

export function useUnits(): UnitPrefs {
  const { units } = useSettings();
  return useContext(FrozenUnits) ?? units;
}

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
