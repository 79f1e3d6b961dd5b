import type { RoutedPlan } from '@turboprop/domain';
import { planTrip, planWinds, surveyPlan, type PlanContext } from '@turboprop/flight-plan';
import {
  buildAirField,
  rankAltitudes,
  terrainProfile,
  tripSources,
  type Flight,
  type Survey,
} from '@turboprop/planner';
import { sourceLabel } from '@turboprop/tables';
import { useMemo } from 'react';
import { FailureBanner } from '../../components/banner.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Stack } from '../../components/layout.tsx';
import { Awaiting } from '../../components/states.tsx';
import { usePlanContext } from '../../hooks/use-plan-context.ts';
import { Assumptions } from './assumptions.tsx';
import { PowerCard } from './power-card.tsx';
import { RankingView } from './ranking-view.tsx';

interface StepProps {
  plan: RoutedPlan;
  onChange: (patch: Partial<RoutedPlan>) => void;
}

interface ToolProps extends StepProps {
  context: Required<PlanContext>;
}

/** The same object for as long as the plain data in it is the same, however often the plan is copied. */
function useSettled<T>(value: T): T {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as T, [json]);
}

function Tool({ plan, onChange, context, survey }: ToolProps & { survey: Survey }) {
  const { aircraft, load, cruise, briefing, etd, choice } = plan;
  const weather = useSettled({
    etd,
    briefing: briefing && { sample: briefing.sample, winds: briefing.winds },
  });
  const typed = useSettled(cruise.winds ?? []);
  // The trip fuel is a result of the ranking, so choosing a level must not rank again.
  const inputs = useSettled({ aircraft, cruise, load: { ...load, tripFuelLb: 0 } });

  const ground = useMemo(() => terrainProfile(survey, context.terrain), [survey, context.terrain]);
  const forecast = useMemo(
    () => buildAirField(survey.route, planWinds(weather)),
    [survey, weather],
  );
  const air = useMemo(
    () => (typed.length ? buildAirField(survey.route, planWinds(weather, typed)) : forecast),
    [survey, weather, typed, forecast],
  );
  const trip = useMemo(
    () => planTrip(inputs, survey, air, context),
    [inputs, survey, air, context],
  );
  const ranking = useMemo(() => rankAltitudes(trip), [trip]);

  const choose = ({ altitudeFt, steps, tableFuelLb }: Flight) =>
    onChange({
      choice: { altitudeFt, steps },
      // The landing weight follows from this, and learned factors never touch runway figures.
      load: { ...load, tripFuelLb: tableFuelLb },
    });

  const power = (
    <PowerCard
      cruise={cruise}
      onChange={(patch) => onChange({ cruise: { ...cruise, ...patch } })}
    />
  );
  return (
    <Stack gap="lg">
      {ranking.success ? (
        <RankingView
          trip={trip}
          ranking={ranking.data}
          ground={ground}
          choice={choice}
          onChoose={choose}
          controls={power}
        />
      ) : (
        <FailureBanner error={ranking.error} />
      )}
      <Assumptions
        plan={plan}
        trip={trip}
        ranking={ranking.success ? ranking.data : undefined}
        forecast={forecast}
        flightLogs={context.flightLogs}
        onChange={onChange}
      />
      <Disclaimer sources={tripSources(trip).map(sourceLabel)} />
    </Stack>
  );
}

function SurveyedTool(props: ToolProps) {
  const { departure, waypoints, arrival, etd } = props.plan;
  const { terrain } = props.context;
  const route = useSettled({ departure, waypoints, arrival, etd });
  const survey = useMemo(() => surveyPlan(route, terrain), [route, terrain]);
  return survey.success ? (
    <Tool {...props} survey={survey.data} />
  ) : (
    <FailureBanner error={survey.error} />
  );
}

/** The cruise altitude tool. It edits `plan.cruise`, and sets `plan.choice` and the trip fuel. */
export function CruiseAltitudeStep(props: StepProps) {
  return (
    <Awaiting state={usePlanContext(props.plan.aircraft)} label="Ranking levels">
      {(context) => <SurveyedTool {...props} context={context} />}
    </Awaiting>
  );
}
