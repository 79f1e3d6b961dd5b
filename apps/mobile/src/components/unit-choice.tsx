import { unitPrefsSchema, type UnitPrefs } from '@turboprop/domain';
import { Choice } from './choice.tsx';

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
      options={unitPrefsSchema.shape[name].options.map((value) => ({
        value,
        label: name === 'temperature' ? `°${value}` : value,
      }))}
      value={units[name]}
      onChange={(value) => onChange({ ...units, [name]: value })}
    />
  );
}
