import { formatQuantity } from '@turboprop/aero';
import type { Airport, PlanEnd, UnitPrefs } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import { useState } from 'react';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { typedFigure, useForm } from '../../components/form.ts';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { NavdataSearch } from './navdata-search.tsx';

/** An airport whose elevation is known. */
export type ChosenAirport = PlanEnd['airport'];

interface AirportSheetProps {
  title: string;
  onPick: (airport: ChosenAirport) => void;
  onClose: () => void;
}

const ELEVATION_FT = { min: -1500, max: 15_000 };

const find = (navdata: Navdata, text: string) => navdata.search(text);

function describe({ icao, name, place, runways }: Airport, units: UnitPrefs) {
  const longestFt = Math.max(...runways.map(({ lengthFt }) => lengthFt));
  const longest = formatQuantity(longestFt, 'runwayLength', units, { round: 'down' });
  return { title: `${icao} ${name}`, detail: `${place} · longest runway ${longest}` };
}

/** Finds an airport, and asks for its elevation if the database has none. It closes on a pick. */
export function AirportSheet({ title, onPick, onClose }: AirportSheetProps) {
  const units = useUnits();
  const [unsurveyed, setUnsurveyed] = useState<Airport>();
  const form = useForm({
    initial: { elevFt: '' },
    schema: z.object({ elevFt: typedFigure('altitude', units, ELEVATION_FT) }),
    onSubmit: ({ elevFt }) => pick(unsurveyed!, elevFt),
  });

  function pick(airport: Airport, elevFt: number | null | undefined) {
    if (elevFt == null) return setUnsurveyed(airport);
    onPick({ ...airport, elevFt });
    onClose();
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      {unsurveyed ? (
        <>
          <Words>{`The database has no elevation for ${unsurveyed.icao} ${unsurveyed.name}. Enter it from the chart.`}</Words>
          <NumberField label="Field elevation" autoFocus {...form.field('elevFt')} />
          <Action kind="primary" label="Use this airport" onPress={form.submitForm} />
        </>
      ) : (
        <NavdataSearch
          label="Airport code or name"
          help="Type an ICAO, IATA or local code, a name or a town."
          advice="The database holds airports with a land runway of 2,500 ft or more."
          find={find}
          describe={(airport) => describe(airport, units)}
          onPick={(airport) => pick(airport, airport.elevFt)}
        />
      )}
    </Sheet>
  );
}
