import { quantityText } from '@turboprop/aero';
import type { Quantity } from '@turboprop/domain';
import { z } from 'zod';
import { useUnits } from '../hooks/use-settings.ts';
import { optionalFigure, typedFigure, useForm } from './form.ts';
import { NumberField, type NumberFieldProps } from './number-field.tsx';

interface QuantityFieldProps extends Omit<NumberFieldProps, 'value' | 'onChangeText' | 'unit'> {
  quantity: Quantity;
  /** In stored units. */
  value: number | undefined;
  min?: number;
  max?: number;
  /** Whether a blank field is an answer. */
  optional?: boolean;
  /**
   * Called on every edit. `valid` is false while the text is not an allowed figure: the parent
   * must then show no result that depends on it.
   */
  onChange: (value: number | undefined, valid: boolean) => void;
}

/** The text as typed, the unit that it was typed in, and the figures that it may stand for. */
const UNTYPED = { text: '', unit: '', figures: [] as unknown[] };

/** A form of one figure, which reports every edit. It is typed in the pilot's units. */
export function QuantityField(props: QuantityFieldProps) {
  const { quantity, value, min, max, optional, onChange, error, ...field } = props;
  const units = useUnits();
  const rule = (optional ? optionalFigure : typedFigure)(quantity, units, { min, max });
  const form = useForm({ initial: UNTYPED, schema: z.object({ text: rule }), live: true });
  const typed = form.field('text');

  function edit(text: string) {
    const { success, data } = rule.safeParse(text);
    // After bad text the parent may keep its last figure or drop it.
    void form.setValues({
      text,
      unit: typed.unit!,
      figures: success ? [data] : [value, undefined],
    });
    onChange(data, success);
  }

  // The text stands until the figure or the unit is changed from outside.
  const stands = form.values.unit === typed.unit && form.values.figures.includes(value);
  return (
    <NumberField
      signed={(min ?? -1) < 0}
      {...field}
      unit={typed.unit}
      value={stands ? typed.value : quantityText(value, quantity, units)}
      onChangeText={edit}
      error={(stands && typed.error) || error}
    />
  );
}
