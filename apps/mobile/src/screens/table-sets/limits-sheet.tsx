import type { WeightLimits } from '@turboprop/domain';
import { FIELDS, leastPossible, outOfOrder, shapeOf, showField } from '@turboprop/tables/own';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { QuantityField } from '../../components/quantity-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { OpenedSet } from './open-set.tsx';

const NAMES = shapeOf('limits').outputs as (keyof WeightLimits)[];

export function LimitsSheet({ set, modelled, onClose }: OpenedSet & { onClose: () => void }) {
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [basedOn] = useState(set);
  const [limits, setLimits] = useState<Partial<WeightLimits>>(set.limits ?? {});
  const [tried, setTried] = useState(false);
  const data = NAMES.map((name) => limits[name] ?? null);
  const errors = data.map((value, index) =>
    value === null
      ? 'Enter the limit'
      : outOfOrder({ outputs: NAMES, data }).find((fault) => fault.index === index)?.cause,
  );

  async function save() {
    setTried(true);
    if (errors.some(Boolean)) return;
    const saved = await run(() =>
      records.save('tableSet', { ...set, limits: limits as WeightLimits }, { basedOn }),
    );
    if (saved.success) onClose();
  }

  return (
    <Sheet
      title="Weight limits"
      onClose={onClose}
      footer={<Action kind="primary" label="Save limits" busy={busy} onPress={save} />}
    >
      {error && <FailureBanner error={error} />}
      {NAMES.map((name, index) => (
        <QuantityField
          key={name}
          label={FIELDS[name].label}
          hint={`Bundled: ${showField(name, modelled.airframe.limits[name], units)}`}
          quantity="weight"
          min={leastPossible(name)}
          value={limits[name]}
          error={tried ? errors[index] : undefined}
          onChange={(value) => setLimits({ ...limits, [name]: value })}
        />
      ))}
    </Sheet>
  );
}
