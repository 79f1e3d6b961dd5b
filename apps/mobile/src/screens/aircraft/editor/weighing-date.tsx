import DateTimePicker from '@react-native-community/datetimepicker';
import { formatDate } from '@turboprop/domain';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Action, IconAction } from '../../../components/action.tsx';
import { Grow, Row, Stack } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { dayOf } from './aircraft-form.ts';
import type { Editing } from './form-fields.tsx';

/** iOS opens its picker in place, and Android's is a dialog. */
export function WeighingDate({ editing }: { editing: Editing }) {
  const { values, setFieldValue } = editing.formik;
  const { weighedOn } = values;
  const { dark } = useTheme();
  const [open, setOpen] = useState(false);
  const inPlace = Platform.OS === 'ios';
  const error = editing.errors.weighedOn;
  const shown = weighedOn ? formatDate(weighedOn) : 'Choose a date';

  function choose(date: Date | undefined) {
    setOpen(inPlace && date !== undefined);
    void setFieldValue('weighedOn', date && dayOf(date));
  }

  function toggle() {
    Keyboard.dismiss();
    // The wheels report only a turn, so the day that they open on is chosen at once.
    if (inPlace && !weighedOn) choose(new Date());
    else setOpen(!open);
  }

  return (
    <Stack gap="xs">
      <Words size="small" aria-hidden>
        Weighing date
      </Words>
      <Row gap="xs">
        <Grow>
          <Action
            icon="calendar"
            label={shown}
            spokenLabel={`Weighing date: ${shown}`}
            onPress={toggle}
          />
        </Grow>
        {weighedOn && (
          <IconAction
            label="Clear the weighing date"
            icon="close"
            onPress={() => choose(undefined)}
          />
        )}
      </Row>
      {open && (
        <DateTimePicker
          testID="weighing-date-picker"
          mode="date"
          display={inPlace ? 'spinner' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          value={dayjs(weighedOn).toDate()}
          maximumDate={dayjs().endOf('day').toDate()}
          onValueChange={(_event, date) => choose(date)}
          onDismiss={() => setOpen(false)}
        />
      )}
      {error && (
        <Words size="small" tone="danger" role="alert">
          {error}
        </Words>
      )}
    </Stack>
  );
}
