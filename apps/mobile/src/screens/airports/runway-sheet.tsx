import type { Runway, RunwayUse } from '@turboprop/domain';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { QuantityField } from '../../components/quantity-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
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
  const [draft, setDraft] = useState(runway);
  const [faults, setFaults] = useState<Record<string, boolean>>({});

  const edit =
    (field: string, patch: (value: number | undefined) => Partial<Runway>) =>
    (value: number | undefined, valid: boolean) => {
      setFaults({ ...faults, [field]: !valid });
      if (valid) setDraft({ ...draft, ...patch(value) });
    };

  return (
    <Sheet
      title={`Runway ${runway.ident}`}
      onClose={onClose}
      footer={
        <Action
          kind="primary"
          label="Use these figures"
          disabled={Object.values(faults).includes(true)}
          onPress={() => {
            onSave(draft);
            onClose();
          }}
        />
      }
    >
      <QuantityField
        label={label}
        quantity="runwayLength"
        min={500}
        max={25_000}
        value={draft[distance]}
        onChange={edit('distance', (ft) => ({ [distance]: ft }))}
      />
      <QuantityField
        label="Slope"
        hint="Uphill is positive. Leave it blank if you do not know it."
        quantity="percent"
        optional
        min={-20}
        max={20}
        value={draft.slopePct ?? undefined}
        onChange={edit('slope', (pct) => ({ slopePct: pct ?? null }))}
      />
      <QuantityField
        label="True heading"
        hint="Charts usually give the magnetic heading: add easterly variation to it."
        quantity="angle"
        min={0}
        max={360}
        value={draft.headingDeg}
        onChange={edit('heading', (headingDeg) => ({ headingDeg, headingEstimated: false }))}
      />
      <Choice<Runway['surface']>
        label="Surface"
        options={SURFACES}
        value={draft.surface}
        onChange={(surface) => setDraft({ ...draft, surface })}
      />
    </Sheet>
  );
}
