import { VARIANTS, type AircraftConfig, type Result, type Variant } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { Banner, FailureBanner } from '../../../components/banner.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Card } from '../../../components/layout.tsx';
import type { AsyncState } from '../../../hooks/use-async.ts';
import { useTask } from '../../../hooks/use-task.ts';
import { AircraftChooser } from '../../aircraft/aircraft-chooser.tsx';
import { RunwayPolicyRow } from '../../aircraft/runway-policy-row.tsx';
import { useFleet } from '../../aircraft/use-fleet.ts';

/** What a calculator works for: one of the pilot's aircraft or, with none, a bare variant. */
export interface AircraftState {
  config?: AircraftConfig;
  variant: Variant;
  performance: AsyncState<Performance>;
  /** The aircraft of a reopened calculation, where it is not this one. */
  savedFor?: string;
  chooseConfig(config: AircraftConfig): Promise<Result<unknown>>;
  chooseVariant(variant: Variant): void;
}

const variantName = (variant: Variant) => `Variant ${variant}`;

export const nameOf = ({ config, variant }: Pick<AircraftState, 'config' | 'variant'>): string =>
  config?.name ?? variantName(variant);

export function performanceOf(aircraft: AircraftState | undefined): Performance | undefined {
  const loaded = aircraft?.performance.result;
  return loaded?.success ? loaded.data : undefined;
}

/** `onRunway` offers the aircraft's runway rules too. */
export function AircraftInView({
  aircraft,
  onRunway,
}: {
  aircraft: AircraftState;
  onRunway: boolean;
}) {
  const { config, variant, performance, savedFor } = aircraft;
  const { save } = useFleet();
  const task = useTask();
  const { result, retry } = performance;
  return (
    <>
      {config ? (
        <AircraftChooser
          value={config}
          onChange={(next) => task.run(() => aircraft.chooseConfig(next))}
        />
      ) : (
        <Card>
          <Choice
            label="Aircraft"
            options={VARIANTS.map((value) => ({ value, label: variantName(value) }))}
            value={variant}
            onChange={aircraft.chooseVariant}
          />
        </Card>
      )}
      {config && onRunway && (
        <RunwayPolicyRow
          variant={variant}
          value={config.runwayPolicy}
          onSave={(runwayPolicy) => void task.run(() => save({ ...config, runwayPolicy }))}
        />
      )}
      {savedFor && <Banner tone="caution" message={`These inputs were saved for ${savedFor}.`} />}
      {task.error && <FailureBanner error={task.error} />}
      {result && !result.success && <FailureBanner error={result.error} onRetry={retry} />}
    </>
  );
}
