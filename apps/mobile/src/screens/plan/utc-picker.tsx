import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Action } from '../../components/action.tsx';
import { Grow, Row } from '../../components/layout.tsx';

export interface UtcPickerProps {
  value: string | undefined;
  /** Undefined while what is typed is not a time. */
  onChange: (instant: string | undefined) => void;
}

/** iOS shows its picker in place. Android's are dialogs, one for the date and one for the time. */
export function UtcPicker({ value, onChange }: UtcPickerProps) {
  const { dark } = useTheme();
  const [dialog, setDialog] = useState<'date' | 'time'>();
  const common = {
    testID: 'utc-picker',
    value: new Date(value ?? Date.now()),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => {
      setDialog(undefined);
      onChange(date.toISOString());
    },
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...common}
        mode="datetime"
        display="spinner"
        locale="en-GB"
        themeVariant={dark ? 'dark' : 'light'}
        aria-label="Departure date and time, UTC"
      />
    );
  }
  return (
    <Row>
      <Grow>
        <Action icon="calendar" label="Date" onPress={() => setDialog('date')} />
      </Grow>
      <Grow>
        <Action icon="clock-outline" label="Time" onPress={() => setDialog('time')} />
      </Grow>
      {dialog && (
        <DateTimePicker {...common} mode={dialog} is24Hour onDismiss={() => setDialog(undefined)} />
      )}
    </Row>
  );
}
