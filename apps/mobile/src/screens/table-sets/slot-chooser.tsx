import { kindTitle, shapeOf, slotsOf, writeHeading, type Slot } from '@turboprop/tables/own';
import { useState } from 'react';
import { Card, Section, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { SelectorChoices } from './selector-choices.tsx';
import { GROUPS } from './slots.ts';

const AS_THE_FILE_SAYS = 'As the file says';

interface SlotChooserProps {
  /** Undefined leaves it to the file. */
  slot: Slot | undefined;
  onChange: (slot: Slot | undefined) => void;
}

export function SlotChooser({ slot, onChange }: SlotChooserProps) {
  const [choosing, setChoosing] = useState(false);
  const shape = slot && shapeOf(slot.kind);

  function choose(next: Slot | undefined) {
    setChoosing(false);
    onChange(next);
  }

  return (
    <Stack gap="sm">
      <Section label="Which table" flush>
        <ListRow
          icon="table"
          title={slot ? kindTitle(slot.kind) : AS_THE_FILE_SAYS}
          detail={slot ? undefined : 'A template names its table. For other cells, choose one.'}
          onPress={() => setChoosing(true)}
        />
      </Section>
      {shape && (
        <Card>
          <SelectorChoices slot={slot} onChange={onChange} />
          <Words size="small">
            Columns: {[...shape.requiredAxes, ...shape.outputs].map(writeHeading).join(', ')}
          </Words>
        </Card>
      )}
      {choosing && (
        <Sheet title="Which table" onClose={() => setChoosing(false)}>
          <ListRow title={AS_THE_FILE_SAYS} onPress={() => choose(undefined)} />
          {GROUPS.map(({ title, kinds }) => (
            <Section key={title} label={title} flush>
              {kinds.map((kind) => (
                <ListRow
                  key={kind}
                  title={kindTitle(kind)}
                  onPress={() => choose(slotsOf(kind)[0])}
                />
              ))}
            </Section>
          ))}
        </Sheet>
      )}
    </Stack>
  );
}
