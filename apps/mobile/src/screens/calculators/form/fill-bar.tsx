import {
  carryAirport,
  carryNoWeather,
  carryRunway,
  carryWeather,
  fillSources,
  type Airfield,
  type Calculator,
} from '@turboprop/calculators';
import type { Airport, Flag, Runway } from '@turboprop/domain';
import { magneticVariationDeg } from '@turboprop/navdata';
import { metarConditions, type Metar } from '@turboprop/weather';
import { useState } from 'react';
import { Action, IconAction } from '../../../components/action.tsx';
import { FlagList } from '../../../components/banner.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Card, Grow, Row, SectionLabel, Stack } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { airfieldChosen, airfieldForgotten } from '../../../store/conditions-slice.ts';
import { useAppDispatch, useAppStore } from '../../../store/store.ts';
import { AirportSheet } from '../../airports/airport-sheet.tsx';
import type { AircraftState } from './aircraft-in-view.tsx';
import { LoadSheetPicker } from './load-sheet-picker.tsx';
import { describeMetar, servesAirport } from './metar-notes.ts';
import { MetarSheet } from './metar-sheet.tsx';
import { PlaceFill } from './place-fill.tsx';
import type { CalculatorFormState } from './use-calculator-form.ts';

interface FillBarProps {
  calculator: Calculator;
  form: CalculatorFormState;
  airfield?: Airfield;
  aircraft?: AircraftState;
}

/** Fills the form from an airport and runway, a pasted METAR or a load sheet. */
export function FillBar({ calculator, form, airfield, aircraft }: FillBarProps) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'airport' | 'metar' | 'load'>();
  const [metarNotes, setMetarNotes] = useState<Flag[]>([]);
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

  const runwayFields = (runway?: Runway) =>
    carryRunway(runway, store.getState().conditions.carried['field.surface']);

  function chooseAirport(airport: Airport, keepRunway = false) {
    if (airport.icao === airfield?.airport.icao) {
      return form.fill(carryAirport(airport, airfield.variationDeg));
    }
    const variationDeg = magneticVariationDeg(airport, new Date());
    dispatch(airfieldChosen({ airport, variationDeg }));
    setMetarNotes([]);
    const earlierFt = store.getState().conditions.carried['field.elevation'];
    const moved = airfield || (earlierFt !== undefined && earlierFt !== airport.elevFt);
    form.fill({
      ...(moved && carryNoWeather()),
      ...(keepRunway ? {} : runwayFields()),
      ...carryAirport(airport, variationDeg),
    });
  }

  function forgetAirport() {
    dispatch(airfieldForgotten());
    setMetarNotes([]);
    form.fill(runwayFields());
  }

  function chooseRunway(runway: Runway) {
    dispatch(airfieldChosen({ ...airfield!, runway }));
    form.fill(runwayFields(runway));
  }

  function takeMetar(metar: Metar, station: Airport | undefined) {
    const stays = !station || (airfield && servesAirport(station, airfield.airport));
    // A runway that the pilot typed is theirs, but one filled in for another airport is not.
    if (!stays) chooseAirport(station, !airfield);
    form.fill(carryWeather(metarConditions(metar)));
    setMetarNotes(describeMetar(metar, stays ? airfield?.airport : station, new Date()));
  }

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
            <IconAction label="Forget this airport" icon="close" onPress={forgetAirport} />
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
      <FlagList flags={metarNotes} />
      {open === 'airport' && (
        <AirportSheet title="Airport" onPick={chooseAirport} onClose={close} />
      )}
      {open === 'metar' && <MetarSheet onRead={takeMetar} onClose={close} />}
      {open === 'load' && loadOf && (
        <LoadSheetPicker
          {...loadOf}
          onPick={(weightLb) => form.put({ weightLb })}
          onClose={close}
        />
      )}
    </Stack>
  );
}
