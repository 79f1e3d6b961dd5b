import { useLayoutEffect, useState } from 'react';
import { Screen } from '../../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../../components/states.tsx';
import { useRecord } from '../../../hooks/use-records.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { AircraftEditor } from './aircraft-editor.tsx';

export function AircraftEditorScreen({ navigation, route }: ScreenProps<'AircraftEditor'>) {
  const id = route.params?.id;
  const state = useRecord('aircraft', id);
  const stored = state.result?.success ? state.result.data : undefined;
  // Once open, the form stays, even if another device deletes the aircraft.
  const [openId, setOpenId] = useState<string>();
  if (stored && openId !== id) setOpenId(id);

  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: 'Edit aircraft' });
  }, [id, navigation]);

  if (!id || openId === id) return <AircraftEditor key={id} stored={stored} />;
  return (
    <Screen>
      <Awaiting state={state}>
        {() => (
          <EmptyState
            icon="airplane-off"
            title="Aircraft not found"
            message="It may have been deleted. Go back to your list."
          />
        )}
      </Awaiting>
    </Screen>
  );
}
