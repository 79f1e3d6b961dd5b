import { unitPrefsSchema, type UnitPrefs } from '@turboprop/domain';
import { Choice } from './choice.tsx';

const OPTIONS = { ...unitPrefsSchema.shape, arm: unitPrefsSchema.shape.arm.unwrap() };

interface UnitChoiceProps {
  name: keyof UnitPrefs;
  label: string;
  units: UnitPrefs;
  onChange: (units: UnitPrefs) => void;
}

export function UnitChoice({ name, label, units, onChange }: UnitChoiceProps) {
  return (
    <Choice
      label={label}
      options={OPTIONS[name].options.map((value) => ({
        value,
        label: name === 'temperature' ? `°${value}` : value,
      }))}
      value={units[name] ?? 'in'}
      onChange={(value) => onChange({ ...units, [name]: value })}
    />
  );
}
