import type { Airport } from '@turboprop/domain';
import { useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Grow, Row, SectionLabel, Stack } from '../../../components/layout.tsx';
import { AirportSheet } from '../../airports/airport-sheet.tsx';
import type { CalculatorFormState } from './use-calculator-form.ts';

const ENDS = { from: 'Start', to: 'End' };
type End = keyof typeof ENDS;

/** Fills either end of a great circle from an airport, and names it for as long as it stands. */
export function PlaceFill({ form }: { form: CalculatorFormState }) {
  const [open, setOpen] = useState<End>();
  const [picked, setPicked] = useState<Partial<Record<End, Airport>>>({});

  function pick(end: End, airport: Airport) {
    setPicked({ ...picked, [end]: airport });
    form.pick({ [`${end}Lat`]: airport.lat, [`${end}Lon`]: airport.lon });
  }

  function labelOf(end: End) {
    const airport = picked[end];
    const { [`${end}Lat`]: lat, [`${end}Lon`]: lon } = form.inputs;
    const stands = airport && airport.lat === lat && airport.lon === lon;
    return stands ? `${ENDS[end]}: ${airport.icao}` : `${ENDS[end]} airport`;
  }

  return (
    <Stack gap="sm">
      <SectionLabel>Fill from</SectionLabel>
      <Row gap="sm">
        {(['from', 'to'] as const).map((end) => (
          <Grow key={end}>
            <Action label={labelOf(end)} onPress={() => setOpen(end)} />
          </Grow>
        ))}
      </Row>
      {open && (
        <AirportSheet
          title={`${ENDS[open]} airport`}
          onPick={(airport) => pick(open, airport)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Stack>
  );
}
