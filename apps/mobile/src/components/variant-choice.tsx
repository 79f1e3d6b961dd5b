import { VARIANTS, type Variant } from '@turboprop/domain';
import { Choice } from './choice.tsx';

const OPTIONS = VARIANTS.map((value) => ({ value, label: `Variant ${value}` }));

interface VariantChoiceProps {
  label: string;
  value: Variant;
  onChange(variant: Variant): void;
}

export const VariantChoice = (props: VariantChoiceProps) => <Choice {...props} options={OPTIONS} />;
