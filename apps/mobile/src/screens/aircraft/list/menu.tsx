import { Action } from '../../../components/action.tsx';
import type { IconName } from '../../../components/icon.tsx';
import { Sheet } from '../../../components/sheet.tsx';

export interface MenuProps {
  title: string;
  items: { label: string; icon: IconName; kind?: 'danger'; onPress: () => void }[];
}

/** It closes before the chosen item runs, since that may ask a question. */
export function Menu({ title, items, onClose }: MenuProps & { onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ onPress, ...item }) => (
        <Action
          key={item.label}
          {...item}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
