import { formatQuantity } from '@turboprop/aero';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { Icon } from '../../components/icon.tsx';
import { Grow } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { SPACE, usePalette } from '../../theme/theme.ts';
import { AirportSheet, type ChosenAirport } from './airport-sheet.tsx';

interface AirportPickerProps {
  /** Names the button to a screen reader, and the sheet: "Departure airport". */
  label: string;
  value: ChosenAirport | undefined;
  onChange: (airport: ChosenAirport) => void;
}

const PROMPT = 'Search by code or name';

export function AirportPicker({ label, value, onChange }: AirportPickerProps) {
  const { accent, ground, outline } = usePalette();
  const units = useUnits();
  const [open, setOpen] = useState(false);
  const detail =
    value && `${value.place} · elevation ${formatQuantity(value.elevFt, 'altitude', units)}`;
  return (
    <>
      <Tap
        aria-label={
          value ? `${label}: ${value.icao} ${value.name} ${detail}` : `${label}: ${PROMPT}`
        }
        onPress={() => setOpen(true)}
        style={[styles.box, { backgroundColor: ground, borderColor: outline }]}
      >
        <Grow>
          {value ? (
            <>
              <Words size="title" tone="accent">
                {value.icao}
              </Words>
              <Words size="strong">{value.name}</Words>
              <Words size="small">{detail}</Words>
            </>
          ) : (
            <Words tone="note">{PROMPT}</Words>
          )}
        </Grow>
        <Icon name="magnify" size={24} color={accent} />
      </Tap>
      {open && <AirportSheet title={label} onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: 10,
  },
});
