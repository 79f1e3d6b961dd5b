import type { FieldConditions, PlanSide, RoutedPlan } from '@turboprop/domain';
import {
  briefingOf,
  endTime,
  runwayToday,
  runwayWeather,
  setConditions,
} from '@turboprop/flight-plan';
import { magneticVariationDeg } from '@turboprop/navdata';
import { clockZ, readMetar, tafLines } from '@turboprop/weather';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { useForm } from '../../components/form.ts';
import { Section } from '../../components/layout.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import { Words } from '../../components/words.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { ConditionsFacts } from './conditions-facts.tsx';
import { conditionsSchema, conditionsValues } from './conditions-form.ts';
import { ConditionsSheet } from './conditions-sheet.tsx';
import { RunwayOffer, RunwayState } from './runway-state.tsx';

interface RunwayConditionsProps extends PlanProps<RoutedPlan> {
  side: PlanSide;
  /** When the runway is used, if that is known better than the estimate. */
  at?: Date;
  /** While the reports are on their way, their absence is no fault. */
  waiting?: boolean;
}

const PHASES = { departure: 'Takeoff', arrival: 'Landing', alternate: 'Alternate landing' };

/** The conditions that one end's runway will be planned with, and the ways to confirm or replace them. */
export function RunwayConditions({
  plan,
  side,
  at = endTime(plan, side),
  waiting,
  onEdit,
}: RunwayConditionsProps) {
  const units = useUnits();
  const [editing, setEditing] = useState(false);
  const end = plan[side]!;
  const { airport, runway } = end;
  const weather = runwayWeather(plan, side, at);
  const windFromReports = end.conditions ? end.conditions.windFromReports : true;
  const complete = weather.status !== 'unavailable' && {
    ...(weather.status === 'ready' ? weather.conditions : weather.prefill),
    windFromReports,
  };
  const known =
    weather.status === 'unavailable' ? { ...weather.prefill, windFromReports } : complete;
  const briefed = briefingOf(plan)?.reports;
  const reports = briefed?.status === 'fetched' ? briefed.items : [];

  const save = (conditions?: FieldConditions) => onEdit(setConditions(side, conditions));
  const [filledFrom, setFilledFrom] = useState<Partial<FieldConditions>>({});
  // The form outlives its sheet, so that closing it by mistake loses nothing.
  const form = useForm({
    initial: conditionsValues({}, units),
    schema: conditionsSchema(filledFrom, units, magneticVariationDeg(airport, at)),
    onSubmit(conditions) {
      const metar = readMetar(form.values.metar, at);
      save({ ...conditions, ...(metar.success && { metar: metar.data.raw }) });
      form.resetForm({ values: form.values });
      setEditing(false);
    },
  });
  function fill(conditions: Partial<FieldConditions>, metar: string) {
    setFilledFrom(conditions);
    void form.setValues({ ...conditionsValues(conditions, units), metar });
  }
  function edit() {
    if (!form.dirty) {
      setFilledFrom(known || {});
      form.resetForm({
        values: { ...conditionsValues(known || {}, units), metar: end.conditions?.metar ?? '' },
      });
    }
    setEditing(true);
  }

  const time = `${side === 'departure' ? '' : 'about '}${clockZ(at.toISOString())}`;
  return (
    <Section label={PHASES[side]}>
      <Words size="heading">{`${airport.icao} runway ${runway.ident}, ${time}`}</Words>
      <RunwayOffer plan={plan} side={side} at={at} onEdit={onEdit} />
      {!waiting && (
        <RunwayState plan={plan} side={side} today={runwayToday(plan, side, at)} onEdit={onEdit} />
      )}
      <ScrollTarget name={side} gap="md">
        {weather.status === 'confirm' && (
          <Banner tone="caution" message="Confirm the conditions" detail={weather.reason} />
        )}
        {weather.status === 'unavailable' &&
          (waiting ? (
            <Words tone="note">Waiting for the reports…</Words>
          ) : (
            <Banner
              tone="caution"
              message="No conditions yet"
              detail={`${weather.reason} ${PHASES[side]} figures are unavailable until you type or paste conditions.`}
            />
          ))}
        {complete && (
          <ConditionsFacts
            conditions={complete}
            headingDeg={runway.headingDeg}
            crosswindKt={weather.status === 'ready' ? weather.crosswindKt : undefined}
          />
        )}
        {weather.status === 'confirm' && complete && (
          <Action
            icon="check"
            label={`Confirm ${side} conditions`}
            onPress={() => save(complete)}
          />
        )}
      </ScrollTarget>
      {weather.status === 'ready' && <Words size="small">{weather.source}</Words>}
      <Action
        kind={complete ? 'quiet' : 'secondary'}
        icon="pencil-outline"
        label={`${complete ? 'Change' : 'Enter'} ${side} conditions`}
        onPress={edit}
      />
      {end.conditions && reports.some(({ station }) => station === airport.icao) && (
        <Action
          kind="quiet"
          label={`Use the reports for ${airport.icao}`}
          onPress={() => save(undefined)}
        />
      )}
      {reports
        .filter(({ station }) => station === airport.icao)
        .map(({ kind, raw }) => (
          <Words key={kind} size="small" selectable>
            {kind === 'TAF' ? tafLines(raw).join('\n') : raw}
          </Words>
        ))}
      {editing && (
        <ConditionsSheet
          airport={airport}
          form={form}
          onFill={fill}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
