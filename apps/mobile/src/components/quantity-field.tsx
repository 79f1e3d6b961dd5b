import { formatQuantity, quantityText, readQuantity, scaleOf } from '@turboprop/aero';
import { invalid, ok, type Quantity, type Result } from '@turboprop/domain';
import { useState } from 'react';
import { useUnits } from '../hooks/use-settings.ts';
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

/** A live figure, typed in the pilot's units, with its error beside it. */
export function QuantityField(props: QuantityFieldProps) {
  const {
    quantity,
    value,
    min = -Infinity,
    max = Infinity,
    optional,
    onChange,
    error,
    ...field
  } = props;
  const units = useUnits();
  const { unit } = scaleOf(quantity, units);
  const [typed, setTyped] = useState<{ text: string; unit: string; figures: unknown[] }>();

  function read(text: string): Result<number | undefined> {
    if (optional && text.trim() === '') return ok(undefined);
    const result = readQuantity(text, quantity, units);
    if (!result.success) return result;
    const limit = (edge: number, round: 'up' | 'down') =>
      formatQuantity(edge, quantity, units, { round });
    if (result.data < min) return invalid(`Must be at least ${limit(min, 'up')}`);
    return result.data > max ? invalid(`Must be at most ${limit(max, 'down')}`) : result;
  }

  function edit(text: string) {
    const result = read(text);
    // After bad text the parent may keep its last figure or drop it.
    setTyped({ text, unit, figures: result.success ? [result.data] : [value, undefined] });
    onChange(result.success ? result.data : undefined, result.success);
  }

  // The text stands until the figure or the unit is changed from outside.
  const text = typed?.unit === unit && typed.figures.includes(value) ? typed.text : undefined;
  const reading = text === undefined ? undefined : read(text);
  return (
    <NumberField
      signed={min < 0}
      {...field}
      unit={unit}
      value={text ?? quantityText(value, quantity, units)}
      onChangeText={edit}
      error={reading && !reading.success ? reading.error.message : error}
    />
  );
}
