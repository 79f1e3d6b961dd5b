import { kindTitle, shapeOf, slotsOf, writeHeading, type Slot } from '@turboprop/tables/own';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Card, Grow, Row, Section, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { SelectorChoices } from '../../components/selector-choices.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { GROUPS } from './slots.ts';

const AS_THE_FILE_SAYS = 'As the file says';

export function KindList({ onChoose }: { onChoose: (slot: Slot) => void }) {
  return GROUPS.map(({ title, kinds }) => (
    <Section key={title} label={title} flush>
      {kinds.map((kind) => (
        <ListRow key={kind} title={kindTitle(kind)} onPress={() => onChoose(slotsOf(kind)[0]!)} />
      ))}
    </Section>
  ));
}

interface SlotSelectorsProps {
  slot: Slot;
  onChange: (slot: Slot) => void;
  /** Offers to choose another kind. */
  onReset?: () => void;
}

export function SlotSelectors({
  slot: { kind, selectors },
  onChange,
  onReset,
}: SlotSelectorsProps) {
  return (
    <>
      {onReset && (
        <Row>
          <Grow>
            <Words size="strong">{kindTitle(kind)}</Words>
          </Grow>
          <Action kind="quiet" label="Change" spokenLabel="Change the table" onPress={onReset} />
        </Row>
      )}
      <SelectorChoices
        kind={kind}
        selectors={selectors}
        onChange={(next) => onChange({ kind, selectors: next })}
      />
    </>
  );
}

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
          detail={slot ? undefined : 'A template or a page’s title names its table.'}
          onPress={() => setChoosing(true)}
        />
      </Section>
      {shape && (
        <Card>
          <SlotSelectors slot={slot} onChange={onChange} />
          <Words size="small">
            Columns:{' '}
            {[...shape.requiredAxes, ...shape.requiredOutputs].map(writeHeading).join(', ')}
          </Words>
        </Card>
      )}
      {choosing && (
        <Sheet title="Which table" onClose={() => setChoosing(false)}>
          <ListRow title={AS_THE_FILE_SAYS} onPress={() => choose(undefined)} />
          <KindList onChoose={choose} />
        </Sheet>
      )}
    </Stack>
  );
}
