import { runwayEndKey, type ClimbRequirement } from '@turboprop/domain';
import { useSettings, useUpdateSettings } from './use-settings.ts';

/** The climb requirements that the pilot has given, which are remembered for each runway end. */
export function useClimbs() {
  const { climbs } = useSettings();
  const updateSettings = useUpdateSettings();
  return {
    climbs,
    recall: (icao: string, ident: string) => climbs?.[runwayEndKey(icao, ident)],
    /** With none, the runway end's is forgotten. */
    remember(icao: string, ident: string, climb: ClimbRequirement | undefined) {
      const key = runwayEndKey(icao, ident);
      const others = Object.entries(climbs ?? {}).filter(([other]) => other !== key);
      return updateSettings({
        climbs: { ...Object.fromEntries(others), ...(climb && { [key]: climb }) },
      });
    },
  };
}
