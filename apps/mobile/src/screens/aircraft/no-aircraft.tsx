import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Action } from '../../components/action.tsx';
import { EmptyState } from '../../components/states.tsx';

type NoAircraftProps = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'message'>;

export function NoAircraft(props: NoAircraftProps) {
  const navigation = useNavigation();
  return (
    <EmptyState title="No aircraft yet" {...props}>
      <Action
        kind="primary"
        icon="plus"
        label="Add your first aircraft"
        onPress={() => navigation.navigate('AircraftEditor')}
      />
    </EmptyState>
  );
}
