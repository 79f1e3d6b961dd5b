import { useState } from 'react';
import { z } from 'zod';
import { Grow, Row } from '../../components/layout.tsx';
import { TextField } from '../../components/text-field.tsx';
import type { UtcPickerProps } from './utc-picker.tsx';

const TIME = /^([01]?\d|2[0-3])[:.]?([0-5]\d)\s*z?$/i;

function read({ date, time }: { date: string; time: string }) {
  const day = z.iso.date().safeParse(date.trim()).data;
  const [, hours, minutes] = TIME.exec(time.trim()) ?? [];
  const clock = hours && `${hours.padStart(2, '0')}:${minutes}`;
  return { day, clock, instant: day && clock && `${day}T${clock}:00.000Z` };
}

/** The native picker draws nothing in a browser, and the browser's own would show AM and PM. */
export function UtcPicker({ value, onChange }: UtcPickerProps) {
  const [typed, setTyped] = useState<{ date: string; time: string }>();
  const text =
    typed && read(typed).instant === value
      ? typed
      : { date: value?.slice(0, 10) ?? '', time: value?.slice(11, 16) ?? '' };
  const { day, clock } = read(text);

  function edit(patch: Partial<typeof text>) {
    const next = { ...text, ...patch };
    setTyped(next);
    onChange(read(next).instant);
  }

  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Grow>
        <TextField
          label="Date, UTC"
          value={text.date}
          error={typed && !day ? 'Type it as 2027-03-21' : undefined}
          onChangeText={(date) => edit({ date })}
        />
      </Grow>
      <Grow>
        <TextField
          label="Time, UTC"
          inputMode="numeric"
          value={text.time}
          error={typed && !clock ? 'Type it as 1430' : undefined}
          onChangeText={(time) => edit({ time })}
        />
      </Grow>
    </Row>
  );
}
