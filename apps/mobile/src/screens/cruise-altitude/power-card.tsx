import { planningModeSchema, type CruiseOptions } from '@turboprop/domain';
import { Choice, Toggle } from '../../components/choice.tsx';
import { Card } from '../../components/layout.tsx';
import { MODE_LABELS } from './figures.ts';

const MODES = planningModeSchema.options.map((value) => ({ value, label: MODE_LABELS[value] }));

interface PowerCardProps {
  cruise: CruiseOptions;
  onChange: (patch: Partial<CruiseOptions>) => void;
}

export function PowerCard({ cruise, onChange }: PowerCardProps) {
  return (
    <Card>
      <Choice
        label="Cruise power"
        options={MODES}
        value={cruise.mode}
        onChange={(mode) => mode !== cruise.mode && onChange({ mode })}
      />
      <Toggle
        label="Engine anti-ice"
        detail="All the way to landing"
        value={cruise.antiIce}
        onChange={(antiIce) => onChange({ antiIce })}
      />
    </Card>
  );
}
