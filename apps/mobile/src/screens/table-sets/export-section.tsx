import {
  exportFileName,
  exportTable,
  gridOf,
  shapeOf,
  templateOf,
  type CsvLayout,
  type Grid,
  type Slot,
} from '@turboprop/tables/own';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Choice } from '../../components/choice.tsx';
import { Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { saveFile } from '../../services/files.ts';
import type { OpenedSet } from './open-set.tsx';

const LAYOUTS = [
  { value: 'grid', label: 'Grid' },
  { value: 'rows', label: 'One row per point' },
] as const;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

export function ExportSection({
  set,
  modelled: { airframe, tables },
  slot,
}: OpenedSet & { slot: Slot }) {
  const [layout, setLayout] = useState<CsvLayout>('grid');
  const { error, run } = useTask();
  const identity = { ...slot, variant: set.variant };
  const own = gridOf(set, slot);
  const save = (grid: Grid, prefix = '') =>
    run(() =>
      saveFile(
        prefix + exportFileName(identity),
        BYTE_ORDER_MARK + exportTable(identity, grid, { layout, set: own && set }),
        'text/csv',
      ),
    );

  return (
    <Section label="Export as CSV">
      <Words tone="note">
        Open the template in a spreadsheet, give it the values of your manual’s page, and import it.
      </Words>
      {shapeOf(slot.kind).usualAxes.length > 1 && (
        <Choice label="Layout" options={LAYOUTS} value={layout} onChange={setLayout} />
      )}
      {error && <FailureBanner error={error} />}
      <Action
        icon="table"
        label="Empty template"
        onPress={() => save(templateOf(slot.kind, airframe), 'template-')}
      />
      <Action
        icon="table-check"
        label={own ? 'Your figures' : 'Modelled figures'}
        onPress={() =>
          own ? save(own) : save(gridOf({ ...airframe, tables }, slot)!, 'modelled-')
        }
      />
    </Section>
  );
}
