import { VARIANTS, type Variant } from '@turboprop/domain';
import { Choice } from './choice.tsx';
import { Stack } from './layout.tsx';
import { Words } from './words.tsx';

const OPTIONS = VARIANTS.map((value) => ({ value, label: `Variant ${value}` }));

interface VariantChoiceProps {
  label: string;
  value: Variant;
  onChange(variant: Variant): void;
}

export const VariantChoice = (props: VariantChoiceProps) => (
  <Stack gap="xs">
    <Choice {...props} options={OPTIONS} />
    <Words size="small">A is modelled on the King Air 350, and B on the B200.</Words>
  </Stack>
);
