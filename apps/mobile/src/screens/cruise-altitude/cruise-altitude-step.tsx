import type { RoutedPlan } from '@turboprop/domain';
import {
  briefingOf,
  chooseLevel,
  fuelledTrip,
  planTrip,
  planWinds,
  setCruise,
  surveyPlan,
  type PlanContext,
} from '@turboprop/flight-plan';
import {
  buildAirField,
  rankAltitudes,
  terrainProfile,
  tripSources,
  type Survey,
} from '@turboprop/planner';
import { sourceLabel } from '@turboprop/tables';
import { useMemo } from 'react';
import { FailureBanner } from '../../components/banner.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Stack } from '../../components/layout.tsx';
import { Awaiting } from '../../components/states.tsx';
import { usePlanContext } from '../../hooks/use-plan-context.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { Assumptions } from './assumptions.tsx';
import { PowerCard } from './power-card.tsx';
import { RankingView } from './ranking-view.tsx';

type StepProps = PlanProps<RoutedPlan>;

interface ToolProps extends StepProps {
  context: Required<PlanContext>;
}

/** The same object for as long as the plain data in it is the same, however often the plan is copied. */
function useSettled<T>(value: T): T {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as T, [json]);
}

function Tool({ plan, onEdit, context, survey }: ToolProps & { survey: Survey }) {
  const { aircraft, load, cruise, fuelPolicy, etd, choice } = plan;
  const briefing = briefingOf(plan);
  const weather = useSettled({
    etd,
    briefing: briefing && { sample: briefing.sample, winds: briefing.winds },
  });
  const typed = useSettled(cruise.winds ?? []);
  // The trip fuel is a result of the ranking, so choosing a level must not rank again.
  const inputs = useSettled({ aircraft, cruise, fuelPolicy, load: { ...load, tripFuelLb: 0 } });

  const ground = useMemo(() => terrainProfile(survey, context.terrain), [survey, context.terrain]);
  const forecast = useMemo(
    () => buildAirField(survey.route, planWinds(weather)),
    [survey, weather],
  );
  const air = useMemo(
    () => (typed.length ? buildAirField(survey.route, planWinds(weather, typed)) : forecast),
    [survey, weather, typed, forecast],
  );
  const alternate = useSettled(plan.alternate?.airport ?? null);
  const around = useMemo(
    () => ({ terrain: context.terrain, winds: planWinds(weather, typed), at: new Date(etd) }),
    [context.terrain, weather, typed, etd],
  );
  const direct = useMemo(
    () => planTrip(inputs, survey, air, context),
    [inputs, survey, air, context],
  );
  const fuelled = useMemo(
    () => fuelledTrip(direct, alternate ?? undefined, around),
    [direct, alternate, around],
  );
  const trip = fuelled.success ? fuelled.data : direct;
  const ranking = useMemo(
    () => (fuelled.success ? rankAltitudes(fuelled.data) : fuelled),
    [fuelled],
  );

  const power = <PowerCard cruise={cruise} onChange={(patch) => onEdit(setCruise(patch))} />;
  return (
    <Stack gap="lg">
      {ranking.success ? (
        <RankingView
          trip={trip}
          ranking={ranking.data}
          ground={ground}
          choice={choice}
          onChoose={(flight) => onEdit(chooseLevel(flight))}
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
        onEdit={onEdit}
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
