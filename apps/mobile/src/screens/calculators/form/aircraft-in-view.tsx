import { type AircraftConfig, type Variant } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { Banner, FailureBanner } from '../../../components/banner.tsx';
import { VariantChoice } from '../../../components/variant-choice.tsx';
import { Card } from '../../../components/layout.tsx';
import type { AsyncState } from '../../../hooks/use-async.ts';
import { useTask } from '../../../hooks/use-task.ts';
import { variantChosen } from '../../../store/conditions-slice.ts';
import { useAppDispatch } from '../../../store/store.ts';
import { AircraftChooser } from '../../aircraft/aircraft-chooser.tsx';
import { useFleet } from '../../aircraft/use-fleet.ts';

/** What a calculator works for: one of the pilot's aircraft or, with none set up, a bare variant. */
export interface AircraftState {
  config?: AircraftConfig;
  variant: Variant;
  performance: AsyncState<Performance>;
}

const variantName = (variant: Variant) => `Variant ${variant}`;

export const nameOf = ({ config, variant }: AircraftState): string =>
  config?.name ?? variantName(variant);

/** `savedFor` names the aircraft of a calculation that has been reopened. */
export function AircraftInView({ savedFor, ...aircraft }: AircraftState & { savedFor?: string }) {
  const { config, variant, performance } = aircraft;
  const dispatch = useAppDispatch();
  const { activate } = useFleet();
  const switching = useTask();
  const { result, retry } = performance;
  return (
    <>
      {config ? (
        <AircraftChooser value={config} onChange={(next) => switching.run(() => activate(next))} />
      ) : (
        <Card>
          <VariantChoice
            label="Aircraft"
            value={variant}
            onChange={(chosen) => dispatch(variantChosen(chosen))}
          />
        </Card>
      )}
      {savedFor && savedFor !== nameOf(aircraft) && (
        <Banner tone="caution" message={`These inputs were saved for ${savedFor}.`} />
      )}
      {switching.error && <FailureBanner error={switching.error} />}
      {result && !result.success && <FailureBanner error={result.error} onRetry={retry} />}
    </>
  );
}
