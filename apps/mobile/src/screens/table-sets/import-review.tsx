import { STORED_UNITS, type TableSet, type UnitPrefs } from '@turboprop/domain';
import {
  gridOf,
  importTable,
  overflowOf,
  reviewTable,
  slotTitle,
  withGrid,
  type Grid,
  type TableFile,
} from '@turboprop/tables/own';
import { useMemo, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Grow, Row, Section, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { UnitChoice } from '../../components/unit-choice.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { OpenedSet } from './open-set.tsx';
import { TablePreview } from './table-preview.tsx';

const UNIT_TITLES = { weight: 'Weight', temperature: 'Temperature', length: 'Runway length' };

interface ImportReviewProps extends OpenedSet {
  file: TableFile;
  onBack: () => void;
  onSaved: () => void;
}

/** The preview of a file, or the reason that it is refused. Nothing is stored until Save. */
export function ImportReview({ set, modelled, file, onBack, onSaved }: ImportReviewProps) {
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [assumed, setAssumed] = useState(STORED_UNITS);
  const [noted, setNoted] = useState<Grid>();
  const imported = useMemo(
    () => importTable(file, modelled.airframe, assumed),
    [file, modelled, assumed],
  );
  const review = useMemo(
    () => imported.success && reviewTable(file, imported.data, modelled, units),
    [file, imported, modelled, units],
  );
  const grid = imported.success ? (noted ?? imported.data.grid) : undefined;
  const withTable = useMemo(() => grid && withGrid(set, file, grid), [set, file, grid]);
  const overflow = useMemo(() => withTable && overflowOf(withTable), [withTable]);
  const refusal = imported.success ? overflow : imported.error.message;
  // The choices stay when one of them gets the file refused, so that it can be undone.
  const [openUnits] = useState(imported.success ? imported.data.openUnits : []);

  function assume(next: UnitPrefs) {
    setAssumed(next);
    setNoted(undefined);
  }

  async function save(next: TableSet) {
    const saved = await run(() => records.save('tableSet', next));
    if (saved.success) onSaved();
  }

  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Row>
            <Grow>
              <Action label="Change the input" onPress={onBack} />
            </Grow>
            {withTable && !refusal && (
              <Grow>
                <Action
                  kind="primary"
                  label="Save table"
                  busy={busy}
                  onPress={() => save(withTable)}
                />
              </Grow>
            )}
          </Row>
        </>
      }
    >
      <Stack gap="xs">
        <Words size="heading">{slotTitle(file)}</Words>
        <Words size="small">
          {gridOf(set, file) ? `Replaces the table in ${set.name}` : `Goes into ${set.name}`}
        </Words>
      </Stack>
      {refusal && <Banner tone="danger" message={refusal} detail="Nothing was changed." />}
      {openUnits.length > 0 && (
        <Section label="Columns that name no unit">
          {openUnits.map((name) => (
            <UnitChoice
              key={name}
              name={name}
              label={UNIT_TITLES[name]}
              units={assumed}
              onChange={assume}
            />
          ))}
        </Section>
      )}
      {grid && review && !refusal && (
        <TablePreview slot={file} grid={grid} review={review} onChange={setNoted} />
      )}
    </Screen>
  );
}
