import type { Airport } from '@turboprop/domain';
import { readMetar, type Metar } from '@turboprop/weather';
import { useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { TextField } from '../../../components/text-field.tsx';
import { useNavdata } from '../../../hooks/use-navdata.ts';
import { trueNow } from '../../../services/clock.ts';

interface MetarSheetProps {
  /** `station` is the reporting airport, where the database has it. */
  onRead: (metar: Metar, station: Airport | undefined) => void;
  onClose: () => void;
}

export function MetarSheet({ onRead, onClose }: MetarSheetProps) {
  const { result: navdata } = useNavdata();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function read() {
    const metar = readMetar(text, trueNow());
    if (!metar.success) return setError(metar.error.message);
    onRead(metar.data, navdata?.success ? navdata.data.airport(metar.data.station) : undefined);
    onClose();
  }

  return (
    <Sheet
      title="Paste a METAR"
      onClose={onClose}
      footer={<Action kind="primary" label="Use this METAR" busy={!navdata} onPress={read} />}
    >
      <TextField
        label="METAR"
        hint="It gives the wind, the temperature, the altimeter setting, the surface and the airport."
        error={error}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        multiline
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
