import { loadingOf, searchForFix, totalLb } from '@turboprop/calculators';
import type { AircraftConfig, Load } from '@turboprop/domain';
import { leastFuelForBurn } from '@turboprop/planner';
import type { Performance } from '@turboprop/tables';
import { useCallback, useMemo } from 'react';
import { Action } from '../../../components/action.tsx';
import { Section } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { useSettings } from '../../../hooks/use-settings.ts';
import { useStepwise } from '../../../hooks/use-stepwise.ts';
import { useUndo } from './use-undo.tsx';

interface FixSectionProps {
  performance: Performance;
  aircraft: AircraftConfig;
  load: Load;
  /** Whether the load is out of limits. */
  needed: boolean;
  /** In a plan the burn is the planner's, and so is the required fuel, once it is known. */
  plannedTrip?: boolean;
  requiredFuelLb?: number;
  onChange: (load: Load) => void;
}

/** The search waits for a pause in the typing. */
const PAUSE_MS = 250;

/** Offers the smallest fix for a load that is out of limits, and then its undoing. */
export function FixSection({
  performance,
  aircraft,
  load,
  needed,
  plannedTrip,
  requiredFuelLb,
  onChange,
}: FixSectionProps) {
  const { airframe } = performance;
  const { units, fuelPolicy } = useSettings();
  const leastFuelLb = useMemo(() => {
    if (plannedTrip) return requiredFuelLb;
    const zeroFuelWeightLb = totalLb(loadingOf(airframe, aircraft, load).items);
    return leastFuelForBurn({ ...load, performance, zeroFuelWeightLb, fuelPolicy, units });
  }, [plannedTrip, requiredFuelLb, airframe, aircraft, load, performance, fuelPolicy, units]);
  const { replace, undoBanner } = useUndo(load, onChange);
  const search = useCallback(
    () => searchForFix(airframe, aircraft, load, { units, leastFuelLb }),
    [airframe, aircraft, load, units, leastFuelLb],
  );
  const fix = useStepwise(needed ? search : undefined, PAUSE_MS);

  if (!needed) return undoBanner;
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
      {fixed.fuelLb < load.fuelLb && !plannedTrip && (
        <Words size="small" tone="caution">
          This keeps the trip fuel and your fuel policy. Check that it covers any alternate.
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
