import { quantityText } from '@turboprop/aero';
import { maxFuelLb } from '@turboprop/calculators';
import { setFuelInTanks } from '@turboprop/flight-plan';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { optionalFigure, useForm } from '../../components/form.ts';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import type { FuelProps } from './fuel-props.ts';

export function InTanksSheet({ plan, onEdit, trip, onClose }: FuelProps & { onClose: () => void }) {
  const { units, performance } = trip;
  const rule = { min: 0, max: maxFuelLb(performance.airframe), kept: plan.inTanksLb };
  const form = useForm({
    initial: { inTanksLb: quantityText(plan.inTanksLb, 'weight', units) },
    schema: z.object({ inTanksLb: optionalFigure('weight', units, rule) }),
    onSubmit({ inTanksLb }) {
      onEdit(setFuelInTanks(inTanksLb));
      onClose();
    },
  });
  return (
    <Sheet
      title="In the tanks now"
      onClose={onClose}
      footer={<Action kind="primary" label="Apply" onPress={form.submitForm} />}
    >
      <NumberField
        label="Fuel before the uplift"
        hint="“Load this” never takes any of it off."
        autoFocus
        {...form.field('inTanksLb')}
      />
    </Sheet>
  );
}
