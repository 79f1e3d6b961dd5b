import type { Quantity } from '@turboprop/domain';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { QuantityField } from '../../components/quantity-field.tsx';
import { Sheet } from '../../components/sheet.tsx';

interface FigureSheetProps {
  title: string;
  label: string;
  hint: string;
  quantity: Quantity;
  min: number;
  max: number;
  value: number | undefined;
  onSave: (value: number | undefined) => void;
  onClose: () => void;
}

/** Asks for one figure, which may be left blank. */
export function FigureSheet({ title, value, onSave, onClose, ...field }: FigureSheetProps) {
  const [draft, setDraft] = useState({ value, valid: true });
  function save() {
    if (draft.value !== value) onSave(draft.value);
    onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Action kind="primary" label="Apply" disabled={!draft.valid} onPress={save} />}
    >
      <QuantityField
        {...field}
        optional
        value={draft.value}
        onChange={(typed, valid) => setDraft({ value: typed, valid })}
      />
    </Sheet>
  );
}
