import { formatCount, formatNumber, formatQuantity } from '@turboprop/aero';
import { aircraftDifferences, totalLb, type Difference } from '@turboprop/calculators';
import {
  keepingBoth,
  replacingMine,
  type AircraftFile,
  type AircraftImport,
  type LoadSheet,
  type Result,
  type TableSet,
  type UnitPrefs,
} from '@turboprop/domain';
import { gridOf, SLOT_KINDS, slotsOf, slotTitle } from '@turboprop/tables/own';
import { randomUUID } from 'expo-crypto';
import { Action } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { DataTable } from '../../../components/data-table.tsx';
import { Card, Grow, Row, Stack } from '../../../components/layout.tsx';
import { Screen } from '../../../components/screen.tsx';
import { Words } from '../../../components/words.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import { fullName } from '../describe-aircraft.ts';

const MOST_SHOWN = 20;
const COLUMNS = [{ title: '' }, { title: 'Yours' }, { title: 'The file’s' }];

function compared<T>(
  mine: T,
  theirs: T,
  facts: Record<string, (record: T) => string>,
): Difference[] {
  return Object.entries(facts)
    .map(([label, fact]) => ({ label, mine: fact(mine), theirs: fact(theirs) }))
    .filter((difference) => difference.mine !== difference.theirs);
}

function sheetDifferences(mine: LoadSheet, theirs: LoadSheet, units: UnitPrefs) {
  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  return compared(mine, theirs, {
    Name: ({ name }) => name,
    Seats: ({ seats }) => weight(totalLb(seats)),
    Baggage: ({ baggage }) => weight(totalLb(baggage)),
    Fuel: ({ fuelLb }) => weight(fuelLb),
    'Taxi fuel': ({ taxiFuelLb }) => weight(taxiFuelLb),
    'Trip fuel': ({ tripFuelLb }) => weight(tripFuelLb),
  });
}

function setDifferences(mine: TableSet, theirs: TableSet): Difference[] {
  const tables = SLOT_KINDS.flatMap(slotsOf).flatMap((slot) => {
    const [own, other] = [gridOf(mine, slot), gridOf(theirs, slot)];
    if (JSON.stringify(own) === JSON.stringify(other)) return [];
    const fromFile = !other ? 'Modelled' : own ? 'Other figures' : 'From the manual';
    return [
      { label: slotTitle(slot), mine: own ? 'From the manual' : 'Modelled', theirs: fromFile },
    ];
  });
  return [
    ...compared(mine, theirs, { Name: ({ name }) => name, Revision: ({ revision }) => revision }),
    ...tables,
  ];
}

interface ImportDifferencesProps {
  plan: AircraftImport;
  onSave: (plan: AircraftImport, file: AircraftFile) => Promise<Result<unknown>>;
  onCancel: () => void;
}

/** What a file would change. Nothing is stored until the pilot chooses. */
export function ImportDifferences({ plan, onSave, onCancel }: ImportDifferencesProps) {
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const { aircraft, tableSets, loadSheets } = plan;
  const setName = (id: string) =>
    (records.get('tableSet', id) ?? tableSets.added.find((set) => set.id === id))?.name ??
    'A missing set';
  const changes = [
    ...tableSets.changed.map(({ mine, theirs }) => ({
      title: `Table set ${mine.name}`,
      note: 'Replacing it changes every aircraft that uses it.',
      differences: () => setDifferences(mine, theirs),
    })),
    ...aircraft.changed.map(({ mine, theirs }) => ({
      title: fullName(mine),
      note: undefined,
      differences: () => aircraftDifferences(mine, theirs, units, setName),
    })),
    ...loadSheets.changed.map(({ mine, theirs }) => ({
      title: `Load sheet ${mine.name}`,
      note: undefined,
      differences: () => sheetDifferences(mine, theirs, units),
    })),
  ];
  const choose = (file: () => AircraftFile) => () => run(() => onSave(plan, file()));

  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Row gap="sm">
            <Action kind="quiet" label="Cancel" disabled={busy} onPress={onCancel} />
            <Grow>
              <Action
                kind="danger"
                label="Replace mine"
                disabled={busy}
                onPress={choose(() => replacingMine(plan))}
              />
            </Grow>
            <Grow>
              <Action
                kind="primary"
                label="Keep both"
                disabled={busy}
                onPress={choose(() => keepingBoth(plan, randomUUID))}
              />
            </Grow>
          </Row>
        </>
      }
    >
      <Stack gap="xs">
        <Words size="heading" role="heading" aria-level={2}>
          The file differs from yours
        </Words>
        <Words size="small">
          {`Nothing is imported yet.${aircraft.added.length > 0 ? ` It also has ${formatCount(aircraft.added.length, 'new aircraft', 'new aircraft')}.` : ''}`}
        </Words>
      </Stack>
      {changes.slice(0, MOST_SHOWN).map(({ title, note, differences }, index) => {
        const rows = differences().map(({ label, mine, theirs }) => ({
          cells: [label, mine, theirs],
        }));
        return (
          <Card key={index}>
            <Words size="strong">{title}</Words>
            {note && <Words size="small">{note}</Words>}
            {rows.length > 0 ? (
              <DataTable columns={COLUMNS} rows={rows} />
            ) : (
              <Words size="small">It differs only in small details.</Words>
            )}
          </Card>
        );
      })}
      {changes.length > MOST_SHOWN && (
        <Words tone="note">{`And ${formatNumber(changes.length - MOST_SHOWN)} more.`}</Words>
      )}
    </Screen>
  );
}
