import { useNavigation } from '@react-navigation/native';
import type { AircraftConfig } from '@turboprop/domain';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Card } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useSummaries } from '../../hooks/use-records.ts';
import { useTask } from '../../hooks/use-task.ts';
import { AircraftFinder } from './aircraft-finder.tsx';
import { describeAircraft } from './describe-aircraft.ts';
import { useFleet } from './use-fleet.ts';

interface AircraftChooserProps {
  value: AircraftConfig | undefined;
  onChange: (aircraft: AircraftConfig) => void;
}

function AircraftSheet({
  value,
  onChange,
  onClose,
}: AircraftChooserProps & { onClose: () => void }) {
  const navigation = useNavigation();
  const state = useSummaries('aircraft');
  const { open } = useFleet();
  const { error, run } = useTask();
  async function choose({ id }: { id: string }) {
    const aircraft = await run(() => open(id));
    if (!aircraft.success) return;
    onClose();
    onChange(aircraft.data);
  }
  function add() {
    onClose();
    navigation.navigate('AircraftEditor');
  }
  return (
    <Sheet
      tall
      title="Choose an aircraft"
      onClose={onClose}
      footer={<Action icon="plus" label="Add aircraft" onPress={add} />}
    >
      {error && <FailureBanner error={error} />}
      <Awaiting state={state} label="Loading aircraft">
        {(fleet) =>
          fleet.length === 0 ? (
            <EmptyState
              icon="airplane"
              title="No aircraft yet"
              message="Add one with its empty weight and arm."
            />
          ) : (
            <AircraftFinder
              fleet={fleet}
              marked={{ id: value?.id, label: 'Chosen' }}
              onPress={choose}
            />
          )
        }
      </Awaiting>
    </Sheet>
  );
}

/** The chosen aircraft, as a card that opens a search of them all. The others are read only then. */
export function AircraftChooser({ value, onChange }: AircraftChooserProps) {
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <ListRow
        icon="airplane"
        title={value?.name ?? 'Choose an aircraft'}
        detail={value && describeAircraft(value)}
        onPress={() => setOpen(true)}
      />
      {open && <AircraftSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </Card>
  );
}
