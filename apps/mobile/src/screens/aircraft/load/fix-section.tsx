import { fixLoad, type LoadFix } from '@turboprop/calculators';
import type { AircraftConfig, Airframe, Load, Result } from '@turboprop/domain';
import { useCallback, useEffect, useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Section } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useUndo } from './use-undo.tsx';

interface FixSectionProps {
  airframe: Airframe;
  aircraft: AircraftConfig;
  load: Load;
  /** Whether the load is out of limits. */
  needed: boolean;
  onChange: (load: Load) => void;
}

/** A hard search takes a few frames, so it waits for a pause in the typing. */
const PAUSE_MS = 250;

/** Offers the smallest fix for a load that is out of limits, and then its undoing. */
export function FixSection({ airframe, aircraft, load, needed, onChange }: FixSectionProps) {
  const units = useUnits();
  const { replace, undoBanner } = useUndo(load, onChange);
  const search = useCallback(
    () => fixLoad(airframe, aircraft, load, { units }),
    [airframe, aircraft, load, units],
  );
  const [found, setFound] = useState<{ by: unknown; fix: Result<LoadFix> }>();
  useEffect(() => {
    if (!needed) return;
    const timer = setTimeout(() => setFound({ by: search, fix: search() }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [needed, search]);

  if (!needed) return undoBanner;
  const fix = found?.by === search ? found.fix : undefined;
  if (!fix?.success) {
    return (
      <Section label="Fix my load">
        <Words>{fix ? fix.error.message : 'Looking for the smallest change…'}</Words>
      </Section>
    );
  }

  const { steps, load: fixed } = fix.data;
  return (
    <Section label="Fix my load">
      {steps.map((step, index) => (
        <Words key={index} size="strong">
          {step}
        </Words>
      ))}
      {fixed.fuelLb < load.fuelLb && (
        <Words size="small" tone="caution">
          Check that the fuel left covers your trip, alternate and reserve.
        </Words>
      )}
      <Action
        icon="auto-fix"
        label="Apply fix"
        onPress={() => replace(fixed, 'Load fixed', steps.join('\n'))}
      />
    </Section>
  );
}
