import type { Selectors } from '@turboprop/domain';
import { selectorsOf, type SlotKind } from '@turboprop/tables/own';
import { Choice } from './choice.tsx';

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

interface SelectorChoicesProps {
  kind: SlotKind;
  selectors: Selectors;
  /** One that is not the pilot's to choose here. */
  without?: keyof Selectors;
  onChange: (selectors: Selectors) => void;
}

/** Picks among the tables of one kind. */
export function SelectorChoices({ kind, selectors, without, onChange }: SelectorChoicesProps) {
  const offered = Object.entries(selectorsOf(kind)).filter(([name]) => name !== without);
  return offered.map(([name, values]) => (
    <Choice
      key={name}
      label={TITLES[name]!}
      options={values.map((value) => ({ value, label: wordFor(String(value)) }))}
      value={selectors[name as keyof typeof selectors]}
      onChange={(value) => onChange({ ...selectors, [name]: value })}
    />
  ));
}
