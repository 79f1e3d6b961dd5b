import {
  EMPTY_LOAD,
  loadSchema,
  ok,
  type AircraftConfig,
  type Load,
  type Result,
} from '@turboprop/domain';
import { chooseAircraft, setFixedItems, setLoad } from '@turboprop/flight-plan';
import type { RecordStore } from '@turboprop/sync';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Awaiting } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { usePerformance } from '../../hooks/use-performance.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useTask } from '../../hooks/use-task.ts';
import { AircraftChooser } from '../aircraft/aircraft-chooser.tsx';
import { LoadEditor } from '../aircraft/load/load-editor.tsx';
import { LoadSheets } from '../aircraft/load/load-sheets.tsx';
import { WithRequiredFuel } from '../fuel/with-required-fuel.tsx';

/** A copy of what the weight and balance screen last held for an aircraft. */
export async function currentLoad(
  records: RecordStore,
  { id }: AircraftConfig,
): Promise<Result<Load>> {
  const sheet = await records.fetchOne('loadSheet', id);
  if (!sheet.success) return sheet;
  return ok(loadSchema.parse(sheet.data ?? EMPTY_LOAD));
}

export function LoadStep({
  plan,
  onEdit,
  onReadable,
}: PlanProps & { onReadable: (balance: unknown) => void }) {
  const { aircraft, load } = plan;
  const { records } = useAccount();
  const performance = usePerformance(aircraft);
  const [sheetsOpen, setSheetsOpen] = useState(false);
  const { error, run } = useTask();

  async function choose(chosen: AircraftConfig) {
    if (chosen.id === aircraft.id) return;
    const loaded = await run(() => currentLoad(records, chosen));
    if (loaded.success) onEdit(chooseAircraft(chosen, loaded.data));
  }

  const header = (
    <>
      <AircraftChooser value={aircraft} onChange={choose} />
      {error && <FailureBanner error={error} />}
      <Row>
        <Grow>
          <Words size="small">
            This load is the plan’s own copy. Leave the fuel blank, and step 6 says how much to
            load.
          </Words>
        </Grow>
        <Action label="Sheets" spokenLabel="Load sheets" onPress={() => setSheetsOpen(true)} />
      </Row>
    </>
  );

  return (
    <>
      {!performance.result?.success && header}
      <Awaiting state={performance}>
        {(tables) => (
          <WithRequiredFuel plan={plan}>
            {(requiredFuelLb) => (
              <LoadEditor
                key={aircraft.id}
                header={header}
                aircraft={aircraft}
                performance={tables}
                load={load}
                plannedTrip
                requiredFuelLb={requiredFuelLb}
                onChange={(changed) => onEdit(setLoad(changed))}
                onFixedItemsChange={(fixedItems) => onEdit(setFixedItems(fixedItems))}
                onBalance={onReadable}
              />
            )}
          </WithRequiredFuel>
        )}
      </Awaiting>
      {sheetsOpen && (
        <LoadSheets
          configId={aircraft.id}
          load={load}
          onUse={(changed) => onEdit(setLoad(changed))}
          onClose={() => setSheetsOpen(false)}
        />
      )}
    </>
  );
}
