import { quantityText } from '@turboprop/aero';
import { weightLimitsSchema, type WeightLimits } from '@turboprop/domain';
import { airframeOf, LIMIT_LABELS, limitConflicts } from '@turboprop/tables';
import { leastPossible, showField } from '@turboprop/tables/own';
import { useState } from 'react';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { typedFigure, useForm } from '../../components/form.ts';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { OpenedSet } from './open-set.tsx';

const NAMES = weightLimitsSchema.keyof().options;
const byName = <T,>(valueOf: (name: keyof WeightLimits) => T) =>
  Object.fromEntries(NAMES.map((name) => [name, valueOf(name)])) as Record<keyof WeightLimits, T>;

export function LimitsSheet({ set, modelled, onClose }: OpenedSet & { onClose: () => void }) {
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [basedOn] = useState(set);
  const form = useForm({
    initial: byName((name) => quantityText(set.limits?.[name], 'weight', units)),
    schema: z
      .object(
        byName((name) =>
          typedFigure('weight', units, { min: leastPossible(name), kept: basedOn.limits?.[name] }),
        ),
      )
      .superRefine((limits, context) => {
        for (const { at, message } of limitConflicts(
          airframeOf(modelled.airframe, { ...set, limits }),
          units,
        )) {
          if (at in limits) context.addIssue({ code: 'custom', path: [at], message });
        }
      }),
    async onSubmit(limits) {
      const saved = await run(() => records.save('tableSet', { ...set, limits }, { basedOn }));
      if (saved.success) onClose();
    },
  });

  return (
    <Sheet
      title="Weight limits"
      onClose={onClose}
      footer={<Action kind="primary" label="Save limits" busy={busy} onPress={form.submitForm} />}
    >
      {error && <FailureBanner error={error} />}
      {NAMES.map((name) => (
        <NumberField
          key={name}
          label={LIMIT_LABELS[name]}
          hint={`Bundled: ${showField(name, modelled.airframe.limits[name], units)}`}
          {...form.field(name)}
        />
      ))}
    </Sheet>
  );
}
