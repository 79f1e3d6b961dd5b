import { JET_A_LB_PER_US_GAL, L_PER_US_GAL } from '@turboprop/aero';
import { MAX_WEIGHT_LB } from '@turboprop/domain';
import { useEffect, useRef, useState } from 'react';
import { QuantityField } from '../../../components/quantity-field.tsx';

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
  /** The tanks' capacity, when fuel is typed by volume. */
  fullLb?: number;
  weightLb: number;
  onChange: (weightLb: number) => void;
  /** Told whenever the field starts or stops holding text that is not a figure. */
  onUnreadable: (name: string, unreadable: boolean) => void;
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
  onUnreadable,
  ...field
}: WeightFieldProps) {
  const lbEach = LB_EACH[measure];
  const beforeLb = useRef(weightLb);
  // It stands until the weight is replaced from outside.
  const [last, setLast] = useState<{ figure: number | undefined; weightLb: number }>();
  const typed = last?.weightLb === weightLb ? last : undefined;
  if (last && !typed) setLast(undefined);

  const unreadable = typed !== undefined && typed.figure === undefined;
  useEffect(() => {
    if (!unreadable) return;
    onUnreadable(name, true);
    return () => onUnreadable(name, false);
  }, [name, unreadable, onUnreadable]);

  function edit(figure: number | undefined) {
    if (!typed) beforeLb.current = weightLb;
    let lb = figure === undefined ? beforeLb.current : figure * lbEach;
    // A capacity is published to the pound: 539 US gal, at 3,611.3 lb, fills tanks of 3,611 lb.
    if (measure !== 'weight' && Math.round(lb) === fullLb) lb = fullLb;
    setLast({ figure, weightLb: lb });
    if (lb !== weightLb) onChange(lb);
  }

  return (
    <QuantityField
      {...field}
      quantity={measure}
      min={0}
      max={MAX_WEIGHT_LB / lbEach}
      value={typed ? typed.figure : weightLb / lbEach}
      onFocus={() => (beforeLb.current = weightLb)}
      onChange={edit}
    />
  );
}
