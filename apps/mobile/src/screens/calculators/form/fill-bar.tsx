import {
  fillAirport,
  fillReport,
  fillRunway,
  fillSources,
  forgetAirport,
  type Airfield,
  type Calculator,
  type FieldReport,
} from '@turboprop/calculators';
import type { Airport, Flag, Runway } from '@turboprop/domain';
import { magneticVariationDeg } from '@turboprop/navdata';
import { metarConditions, metarRunway, type Metar } from '@turboprop/weather';
import { useState } from 'react';
import { Action, IconAction } from '../../../components/action.tsx';
import { FlagList } from '../../../components/banner.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Card, Grow, Row, SectionLabel, Stack } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { useClimbs } from '../../../hooks/use-climbs.ts';
import { AirportSheet } from '../../airports/airport-sheet.tsx';
import type { AircraftState } from './aircraft-in-view.tsx';
import { LoadSheetPicker } from './load-sheet-picker.tsx';
import { MetarSheet } from './metar-sheet.tsx';
import { PlaceFill } from './place-fill.tsx';
import type { CalculatorFormState } from './use-calculator-form.ts';

interface FillBarProps {
  calculator: Calculator;
  form: CalculatorFormState;
  aircraft?: AircraftState;
  /** What must be said of the report that filled the form. */
  flags: Flag[];
}

export const airfieldOf = (airport: Airport): Airfield => ({
  airport,
  variationDeg: magneticVariationDeg(airport, new Date()),
});

function reportOf(metar: Metar): FieldReport {
  const { condition, ...runway } = metarRunway(metar);
  const { station, observedAt } = metar;
  return {
    station,
    observedAt,
    weather: metarConditions(metar),
    surface: condition.surface,
    ...runway,
  };
}

/** Fills the form from an airport and runway, a pasted METAR or a load sheet. */
export function FillBar({ calculator, form, aircraft, flags }: FillBarProps) {
  const { recall } = useClimbs();
  const [open, setOpen] = useState<'airport' | 'metar' | 'load'>();
  const close = () => setOpen(undefined);
  const sources = fillSources(calculator);
  const loaded = aircraft?.performance.result;
  const loadOf = sources.load &&
    aircraft?.config &&
    loaded?.success && {
      config: aircraft.config,
      airframe: loaded.data.airframe,
    };
  if (sources.places) return <PlaceFill form={form} />;
  if (!sources.airport && !loadOf) return null;

  const airfield = sources.airport ? form.airfield : undefined;

  const chooseAirport = (airport: Airport) =>
    form.fill((now) => fillAirport(now, airfieldOf(airport)));
  const chooseRunway = (runway: Runway) =>
    form.fill((now) => fillRunway(now, runway, recall(airfield!.airport.icao, runway.ident)));
  const takeMetar = (metar: Metar, station: Airport | undefined) =>
    form.fill((now) => fillReport(now, reportOf(metar), station && airfieldOf(station)));

  const source = (name: typeof open, label: string, spokenLabel: string) => (
    <Grow>
      <Action label={label} spokenLabel={spokenLabel} onPress={() => setOpen(name)} />
    </Grow>
  );

  return (
    <Stack gap="sm">
      <SectionLabel>Fill from</SectionLabel>
      <Row gap="sm">
        {sources.airport && source('airport', 'Airport', 'Fill from an airport')}
        {sources.airport && source('metar', 'METAR', 'Fill from a METAR')}
        {loadOf && source('load', 'Load', 'Fill from a load sheet')}
      </Row>
      {airfield && (
        <Card>
          <Row>
            <Grow>
              <Words size="strong">{`${airfield.airport.icao} ${airfield.airport.name}`}</Words>
            </Grow>
            <IconAction
              label="Forget this airport"
              icon="close"
              onPress={() => form.fill(forgetAirport)}
            />
          </Row>
          {sources.runway && (
            <Choice
              label="Runway"
              options={airfield.airport.runways.map((end) => ({ value: end, label: end.ident }))}
              value={airfield.runway}
              onChange={chooseRunway}
            />
          )}
        </Card>
      )}
      <FlagList flags={flags} />
      {open === 'airport' && (
        <AirportSheet title="Airport" onPick={chooseAirport} onClose={close} />
      )}
      {open === 'metar' && <MetarSheet onRead={takeMetar} onClose={close} />}
      {open === 'load' && loadOf && (
        <LoadSheetPicker
          {...loadOf}
          onPick={(weightLb) => form.pick({ weightLb })}
          onClose={close}
        />
      )}
    </Stack>
  );
}
