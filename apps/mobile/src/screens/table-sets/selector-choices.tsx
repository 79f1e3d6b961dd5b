import { selectorsOf, type Slot } from '@turboprop/tables/own';
import { Choice } from '../../components/choice.tsx';

const TITLES: Record<string, string> = {
  flaps: 'Flaps',
  mode: 'Power',
  rating: 'Rating',
  antiIce: 'Anti-ice',
};

const WORDS: Record<string, string> = {
  true: 'On',
  false: 'Off',
  max: 'Maximum',
  singleEngine: 'One engine',
};

const wordFor = (value: string) => WORDS[value] ?? value[0]!.toUpperCase() + value.slice(1);

/** Picks among the tables of one kind. */
export function SelectorChoices({
  slot,
  onChange,
}: {
  slot: Slot;
  onChange: (slot: Slot) => void;
}) {
  const { kind, selectors } = slot;
  return Object.entries(selectorsOf(kind)).map(([name, values]) => (
    <Choice
      key={name}
      label={TITLES[name]!}
      options={values.map((value) => ({ value, label: wordFor(String(value)) }))}
      value={selectors[name as keyof typeof selectors]}
      onChange={(value) => onChange({ kind, selectors: { ...selectors, [name]: value } })}
    />
  ));
}
