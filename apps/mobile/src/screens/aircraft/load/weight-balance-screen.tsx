import { EMPTY_LOAD, type AircraftConfig } from '@turboprop/domain';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen.tsx';
import { Awaiting } from '../../../components/states.tsx';
import { usePerformance } from '../../../hooks/use-performance.ts';
import { useRecord, useRecordCount } from '../../../hooks/use-records.ts';
import { useSettings } from '../../../hooks/use-settings.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { AircraftChooser } from '../aircraft-chooser.tsx';
import { NoAircraft } from '../no-aircraft.tsx';
import { WorkingLoad } from './working-load.tsx';

function AircraftLoading({ aircraft, chooser }: { aircraft: AircraftConfig; chooser: ReactNode }) {
  const performance = usePerformance(aircraft);
  const sheet = useRecord('loadSheet', aircraft.id);
  if (performance.result?.success && sheet.result?.success) {
    const stored = { aircraft, load: sheet.result.data ?? EMPTY_LOAD };
    return <WorkingLoad chooser={chooser} stored={stored} performance={performance.result.data} />;
  }
  return (
    <Screen>
      {chooser}
      <Awaiting state={performance}>
        {() => <Awaiting state={sheet}>{() => null}</Awaiting>}
      </Awaiting>
    </Screen>
  );
}

export function WeightBalanceScreen({ navigation, route }: ScreenProps<'WeightBalance'>) {
  const { activeConfigId } = useSettings();
  const state = useRecord('aircraft', route.params?.configId ?? activeConfigId);
  const count = useRecordCount('aircraft');
  const aircraft = state.result?.success ? state.result.data : undefined;
  const chooser = (
    <AircraftChooser
      value={aircraft}
      onChange={({ id }) => navigation.setParams({ configId: id })}
    />
  );

  if (aircraft) return <AircraftLoading key={aircraft.id} aircraft={aircraft} chooser={chooser} />;
  return (
    <Screen>
      <Awaiting state={state}>
        {() =>
          count === 0 ? (
            <NoAircraft
              icon="scale-balance"
              message="Loading starts from your aircraft’s empty weight and cabin."
            />
          ) : (
            chooser
          )
        }
      </Awaiting>
    </Screen>
  );
}
