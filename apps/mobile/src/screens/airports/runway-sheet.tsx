import { quantityText } from '@turboprop/aero';
import type { Runway, RunwayUse } from '@turboprop/domain';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { optionalFigure, typedFigure, useForm } from '../../components/form.ts';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { RUNWAY_USES } from './runway-use.ts';

interface RunwaySheetProps {
  runway: Runway;
  use: RunwayUse;
  onSave: (runway: Runway) => void;
  onClose: () => void;
}

const SURFACES = [
  { value: 'paved', label: 'Paved' },
  { value: 'unpaved', label: 'Unpaved' },
] as const;

/** Replaces the database's figures for a runway end with those of a chart or a NOTAM. */
export function RunwaySheet({ runway, use, onSave, onClose }: RunwaySheetProps) {
  const { distance, label } = RUNWAY_USES[use];
  const units = useUnits();
  const slopePct = runway.slopePct ?? undefined;
  const form = useForm({
    initial: {
      distanceFt: quantityText(runway[distance], 'runwayLength', units),
      slopePct: quantityText(slopePct, 'percent', units),
      headingDeg: quantityText(runway.headingDeg, 'angle', units),
      surface: runway.surface,
    },
    schema: z.object({
      distanceFt: typedFigure('runwayLength', units, {
        min: 500,
        max: 25_000,
        kept: runway[distance],
      }),
      slopePct: optionalFigure('percent', units, { min: -20, max: 20, kept: slopePct }),
      headingDeg: typedFigure('angle', units, { min: 0, max: 360, kept: runway.headingDeg }),
      surface: z.custom<Runway['surface']>(),
    }),
    live: true,
    onSubmit({ distanceFt, ...typed }) {
      onSave({
        ...runway,
        ...typed,
        [distance]: distanceFt,
        slopePct: typed.slopePct ?? null,
        ...(typed.headingDeg !== runway.headingDeg && { headingEstimated: false }),
      });
      onClose();
    },
  });

  return (
    <Sheet
      title={`Runway ${runway.ident}`}
      onClose={onClose}
      footer={
        <Action
          kind="primary"
          label="Use these figures"
          disabled={!form.output}
          onPress={form.submitForm}
        />
      }
    >
      <NumberField label={label} {...form.field('distanceFt')} />
      <NumberField
        label="Slope"
        hint="Uphill is positive. Blank if unknown."
        {...form.field('slopePct')}
      />
      <NumberField
        label="True heading"
        hint="Magnetic, plus easterly variation."
        {...form.field('headingDeg')}
      />
      <Choice label="Surface" options={SURFACES} {...form.bind('surface')} />
    </Sheet>
  );
}
