import { formatNumber } from '@turboprop/aero';
import {
  describeChoice,
  describeDifference,
  levelName,
  type Flight,
  type Trip,
} from '@turboprop/planner';
import { Row, Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { ChooseAction } from './choose-action.tsx';
import { LevelTags } from './level-tags.tsx';

interface StepClimbCardProps {
  flight: Flight;
  /** The single level that it beats. */
  rival: Flight;
  trip: Trip;
  chosen: boolean;
  onChoose: (flight: Flight) => void;
}

export function StepClimbCard({ flight, rival, trip, chosen, onChoose }: StepClimbCardProps) {
  return (
    <Section label="A step climb does better">
      <Words size="heading" tone="accent">
        {describeChoice(flight, trip.survey)}
      </Words>
      <Words>
        Against {levelName(trip.survey, rival.altitudeFt)} all the way, it{' '}
        {describeDifference(rival, flight, trip.units)}, and scores{' '}
        {formatNumber(rival.score - flight.score)} better.
      </Words>
      {flight.tags.length > 0 && (
        <Row wrap gap="xs">
          <LevelTags trip={trip} flight={flight} />
        </Row>
      )}
      <ChooseAction name="the step climb" chosen={chosen} onPress={() => onChoose(flight)} />
    </Section>
  );
}
