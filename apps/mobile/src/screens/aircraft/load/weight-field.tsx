import { formatQuantity, JET_A_LB_PER_US_GAL, L_PER_US_GAL } from '@turboprop/aero';
import { MAX_WEIGHT_LB } from '@turboprop/domain';
import { useEffect, useRef, useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Stack } from '../../../components/layout.tsx';
import { QuantityField } from '../../../components/quantity-field.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

const LB_EACH = {
  weight: 1,
  gallons: JET_A_LB_PER_US_GAL,
  litres: JET_A_LB_PER_US_GAL / L_PER_US_GAL,
};
export type Measure = keyof typeof LB_EACH;

export interface WeightFieldProps {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  measure?: Measure;
  /** Whether it may be left blank, which is stored as 0. */
  optional?: boolean;
  /** The tanks' capacity, when fuel is typed by volume. */
  fullLb?: number;
  weightLb: number;
  onChange: (weightLb: number) => void;
  /** The question to put about an unlikely weight, which then waits for a yes. */
  doubt?: (weightLb: number) => string | undefined;
  /** Told what leaving would do, while the field's text is not the weight that is saved. */
  onUnsettled: (name: string, outcome: string | undefined) => void;
}

/**
 * A weight that is saved as it is typed. Bad text puts back the figure from before the typing, or
 * deleting "40" key by key would leave 4 saved.
 */
export function WeightField({
  name,
  measure = 'weight',
  fullLb,
  weightLb,
  onChange,
  doubt,
  onUnsettled,
  ...field
}: WeightFieldProps) {
  const lbEach = LB_EACH[measure];
  const beforeLb = useRef(weightLb);
  // It stands until the weight is replaced from outside.
  const [last, setLast] = useState<{ figure: number | undefined; weightLb: number }>();
  const typed = last?.weightLb === weightLb ? last : undefined;
  if (last && !typed) setLast(undefined);

  const units = useUnits();
  const typedLb = typed?.figure === undefined ? undefined : typed.figure * lbEach;
  const question = typedLb === undefined || typedLb === weightLb ? undefined : doubt?.(typedLb);
  const isUnsettled = typed !== undefined && (typedLb === undefined || question !== undefined);
  const outcome = isUnsettled
    ? `${field.label} will stay at ${formatQuantity(weightLb, 'weight', units)}.`
    : undefined;
  useEffect(() => {
    if (!outcome) return;
    onUnsettled(name, outcome);
    return () => onUnsettled(name, undefined);
  }, [name, outcome, onUnsettled]);

  function edit(figure: number | undefined, isConfirmed = false) {
    if (!typed) beforeLb.current = weightLb;
    const isHeld = figure === undefined || (!isConfirmed && doubt?.(figure * lbEach));
    let lb = isHeld ? beforeLb.current : figure * lbEach;
    // A capacity is published to the pound: 539 US gal, at 3,611.3 lb, fills tanks of 3,611 lb.
    if (measure !== 'weight' && Math.round(lb) === fullLb) lb = fullLb;
    setLast({ figure, weightLb: lb });
    if (lb !== weightLb) onChange(lb);
  }

  const shown = typed ? typed.figure : weightLb / lbEach;
  return (
    <Stack gap="xs">
      <QuantityField
        {...field}
        error={question ?? field.error}
        quantity={measure}
        min={0}
        max={MAX_WEIGHT_LB / lbEach}
        value={field.optional && shown === 0 ? undefined : shown}
        onFocus={() => (beforeLb.current = weightLb)}
        onChange={(figure, valid) => edit(valid ? (figure ?? 0) : undefined)}
      />
      {question ? (
        <Action
          label={`Yes, ${formatQuantity(typedLb!, 'weight', units)}`}
          onPress={() => edit(typed!.figure, true)}
        />
      ) : (
        outcome && <Words size="small">{outcome}</Words>
      )}
    </Stack>
  );
}
