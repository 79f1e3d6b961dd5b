import { quantityText } from '@turboprop/aero';
import { fuelPolicySchema, type FuelPolicy, type UnitPrefs } from '@turboprop/domain';
import { z } from 'zod';
import { Choice } from '../../components/choice.tsx';
import { optionalFigure, typedFigure, useForm } from '../../components/form.ts';
import { NumberField } from '../../components/number-field.tsx';
import { useUnits } from '../../hooks/use-settings.ts';

const POWERS = [
  { value: 'normal', label: 'Normal cruise' },
  { value: 'holding', label: 'Holding' },
] as const;

const noneIfBlank = (...rule: Parameters<typeof optionalFigure>) => {
  const figure = optionalFigure(...rule);
  return figure.transform((value) => value ?? 0).meta(figure.meta()!);
};

export const policyTexts = (policy: FuelPolicy, units: UnitPrefs) => ({
  reserveMin: quantityText(policy.reserveMin, 'time', units),
  reservePower: policy.reservePower,
  leastLandingLb: quantityText(policy.leastLandingLb || undefined, 'weight', units),
  contingencyPct: quantityText(policy.contingencyPct || undefined, 'percent', units),
  approachMin: quantityText(policy.approachMin || undefined, 'time', units),
});

export function usePolicyForm(policy: FuelPolicy, onSubmit: (policy: FuelPolicy) => unknown) {
  const units = useUnits();
  const typed = z.object({
    reserveMin: typedFigure('time', units),
    reservePower: fuelPolicySchema.shape.reservePower,
    leastLandingLb: noneIfBlank('weight', units, { kept: policy.leastLandingLb }),
    contingencyPct: noneIfBlank('percent', units),
    approachMin: noneIfBlank('time', units),
  });
  return useForm({
    initial: policyTexts(policy, units),
    schema: typed.pipe(fuelPolicySchema),
    onSubmit,
  });
}

export function PolicyFields({ form }: { form: ReturnType<typeof usePolicyForm> }) {
  return (
    <>
      <NumberField label="Reserve" {...form.field('reserveMin')} />
      <Choice label="Reserve power" options={POWERS} {...form.bind('reservePower')} />
      <NumberField
        label="Least landing fuel"
        placeholder="None"
        hint="The reserve is never less than this."
        {...form.field('leastLandingLb')}
      />
      <NumberField
        label="Contingency"
        placeholder="None"
        hint="A share of the trip fuel."
        {...form.field('contingencyPct')}
      />
      <NumberField
        label="Approach"
        placeholder="None"
        hint="Flown at holding power, 1,500 ft above the destination."
        {...form.field('approachMin')}
      />
    </>
  );
}
