import type { RoutedPlan } from '@turboprop/domain';
import { chooseLevel, setCruise, type PlanContext } from '@turboprop/flight-plan';
import { levelName, type Flight } from '@turboprop/planner';
import { useEffect } from 'react';
import { FailureBanner } from '../../components/banner.tsx';
import { Panes } from '../../components/panes.tsx';
import { Awaiting } from '../../components/states.tsx';
import { usePlanContext } from '../../hooks/use-plan-context.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { FuelCard } from '../fuel/fuel-card.tsx';
import { Assumptions } from './assumptions.tsx';
import { ChooseAction } from './choose-action.tsx';
import { isSameChoice } from './figures.ts';
import { LevelAnswer } from './level-answer.tsx';
import { LevelDetails } from './level-details.tsx';
import type { SetCruise } from './tool-props.ts';
import { useRanked } from './use-ranked.ts';

interface StepProps extends PlanProps<RoutedPlan> {
  /** Told of the level to file, which Next takes when the pilot has chosen none. */
  onOffer: (flight: Flight | undefined) => void;
}

function Tool({ plan, onEdit, onOffer, context }: StepProps & { context: Required<PlanContext> }) {
  const result = useRanked(plan, context)!;
  const toFile =
    result.success && result.data.ranking.success ? result.data.ranking.data.toFile : undefined;
  useEffect(() => {
    onOffer(toFile);
    return () => onOffer(undefined);
  }, [onOffer, toFile]);
  if (!result.success) return <FailureBanner error={result.error} />;

  const ranked = result.data;
  const { choice } = plan;
  const onChoose = (flight: Flight) => onEdit(chooseLevel(flight));
  const onCruise: SetCruise = (options) => onEdit(setCruise(options));
  const props = { ranked, choice, onChoose, onCruise };
  return (
    <Panes
      aside={
        <LevelDetails {...props}>
          <Assumptions
            plan={plan}
            ranked={ranked}
            flightLogs={context.flightLogs}
            onCruise={onCruise}
          />
        </LevelDetails>
      }
    >
      <LevelAnswer
        {...props}
        unfuelled={plan.load.fuelLb === plan.inTanksLb}
        fuel={
          <FuelCard
            plan={plan}
            onEdit={onEdit}
            trip={ranked.trip}
            choice={choice ?? toFile}
            around={ranked.around}
          />
        }
        action={(lead) => (
          <ChooseAction
            name={levelName(ranked.trip.survey, lead.altitudeFt)}
            chosen={isSameChoice(lead, choice)}
            onPress={() => onChoose(lead)}
          />
        )}
      />
    </Panes>
  );
}

/** The cruise altitude tool in the wizard. It edits `plan.cruise`, and sets `plan.choice` and the trip fuel. */
export function CruiseAltitudeStep(props: StepProps) {
  return (
    <Awaiting state={usePlanContext(props.plan.aircraft)} label="Ranking levels">
      {(context) => <Tool {...props} context={context} />}
    </Awaiting>
  );
}
