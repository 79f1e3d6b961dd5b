import {
  fieldConditionsSchema,
  type FieldConditions,
  type FlightPlan,
  type RoutedPlan,
} from '@turboprop/domain';
import { runwayWeather } from '@turboprop/flight-plan';
import { magneticVariationDeg } from '@turboprop/navdata';
import { clockZ, runwayTime, type PlanSide } from '@turboprop/weather';
import { useFormik } from 'formik';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { ConditionsFacts } from './conditions-facts.tsx';
import { conditionsValues, readConditions, type ConditionsValues } from './conditions-form.ts';
import { ConditionsSheet } from './conditions-sheet.tsx';

interface RunwayConditionsProps {
  plan: RoutedPlan;
  side: PlanSide;
  /** When the runway is used, if that is known better than the estimate. */
  at?: Date;
  /** While the reports are on their way, their absence is no fault. */
  waiting?: boolean;
  onChange: (patch: Partial<FlightPlan>) => void;
}

const PHASES = { departure: 'Takeoff', arrival: 'Landing' };

/** The conditions that one end's runway will be planned with, and the ways to confirm or replace them. */
export function RunwayConditions({
  plan,
  side,
  at = runwayTime(plan, side),
  waiting,
  onChange,
}: RunwayConditionsProps) {
  const units = useUnits();
  const [editing, setEditing] = useState(false);
  const end = plan[side];
  const { airport, runway } = end;
  const weather = runwayWeather(plan, side, at);
  const known =
    weather.status === 'unavailable'
      ? {}
      : {
          ...(weather.status === 'ready' ? weather.conditions : weather.prefill),
          windFromReports: end.conditions ? end.conditions.windFromReports : true,
        };
  const complete = fieldConditionsSchema.safeParse(known).data;
  const reports = plan.briefing?.reports.status === 'fetched' ? plan.briefing.reports.items : [];

  const save = (conditions: FieldConditions | undefined) =>
    onChange({ [side]: { ...end, conditions } });
  const read = (values: ConditionsValues) =>
    readConditions(values, units, magneticVariationDeg(airport, at));
  // The form outlives its sheet, so that closing it by mistake loses nothing.
  const form = useFormik({
    initialValues: conditionsValues({}, units),
    validate: (values) => read(values).errors,
    onSubmit(values, { resetForm }) {
      save(read(values).conditions);
      resetForm({ values });
      setEditing(false);
    },
  });
  function edit() {
    if (!form.dirty) form.resetForm({ values: conditionsValues(known, units) });
    setEditing(true);
  }

  const time = `${side === 'arrival' ? 'about ' : ''}${clockZ(at.toISOString())}`;
  return (
    <Section label={PHASES[side]}>
      <Words size="heading">{`${airport.icao} runway ${runway.ident}, ${time}`}</Words>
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
      {weather.status === 'ready' && <Words size="small">{weather.source}</Words>}
      {reports
        .filter(({ station }) => station === airport.icao)
        .map(({ kind, raw }) => (
          <Words key={kind} size="small" selectable>
            {raw}
          </Words>
        ))}
      {weather.status === 'confirm' && complete && (
        <Action icon="check" label={`Confirm ${side} conditions`} onPress={() => save(complete)} />
      )}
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
      {editing && (
        <ConditionsSheet airport={airport} form={form} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
