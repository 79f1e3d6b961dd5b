import { fixLoad } from '@turboprop/calculators';
import type { AircraftConfig, Airframe, Load } from '@turboprop/domain';
import { useMemo } from 'react';
import { Action } from '../../../components/action.tsx';
import { Section } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useUndo } from './use-undo.tsx';

interface FixSectionProps {
  airframe: Airframe;
  aircraft: AircraftConfig;
  load: Load;
  onChange: (load: Load) => void;
}

/** Offers the smallest fix for a load that is out of limits, and then its undoing. */
export function FixSection({ airframe, aircraft, load, onChange }: FixSectionProps) {
  const units = useUnits();
  const { replace, undoBanner } = useUndo(load, onChange);
  const fix = useMemo(
    () => fixLoad(airframe, aircraft, load, { units }),
    [airframe, aircraft, load, units],
  );
  if (fix.success && fix.data.steps.length === 0) return undoBanner;
  return (
    <Section label="Fix my load">
      {fix.success ? (
        <>
          {fix.data.steps.map((step, index) => (
            <Words key={index} size="strong">
              {step}
            </Words>
          ))}
          <Words size="small">
            {fix.data.load.fuelLb < load.fuelLb
              ? 'Check that the fuel left covers your trip, alternate and reserve.'
              : 'No other fix moves less weight.'}
          </Words>
          <Action
            icon="auto-fix"
            label="Apply fix"
            onPress={() => replace(fix.data.load, 'Load fixed', fix.data.steps.join('\n'))}
          />
        </>
      ) : (
        <Words>{fix.error.message}</Words>
      )}
    </Section>
  );
}
