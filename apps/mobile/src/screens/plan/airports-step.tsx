import type { PlanSide } from '@turboprop/domain';
import {
  chooseAirport,
  FLAP_CHOICES,
  removeAlternate,
  runwayUseOf,
  setFlaps,
  setRunway,
} from '@turboprop/flight-plan';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { Section } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Panes } from '../../components/panes.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { AirportPicker } from '../airports/airport-picker.tsx';
import { RunwayChooser } from '../airports/runway-chooser.tsx';
import { AlternateChoices } from '../fuel/alternate-choices.tsx';
import { EnterRoute } from '../route/enter-route.tsx';
import { DepartureClimb } from './departure-climb.tsx';

const FLAP_NAMES = { up: 'Up', approach: 'Approach', down: 'Down' };

function End({ label, side, plan, onEdit }: PlanProps & { label: string; side: PlanSide }) {
  const end = plan[side];
  const use = runwayUseOf(side);
  return (
    <ScrollTarget name={side}>
      <Section label={label}>
        <AirportPicker
          label={`${label} airport`}
          value={end?.airport}
          onChange={(airport) => onEdit(chooseAirport(side, airport))}
        />
        {end && (
          <>
            <RunwayChooser
              label={`${label} runway`}
              airport={end.airport}
              use={use}
              value={end.runway}
              onChange={(runway) => onEdit(setRunway(side, runway))}
            />
            <Choice
              label={use === 'takeoff' ? 'Takeoff flaps' : 'Landing flaps'}
              options={FLAP_CHOICES[use].map((value) => ({ value, label: FLAP_NAMES[value] }))}
              value={end.flaps}
              onChange={(flaps) => onEdit(setFlaps(side, flaps))}
            />
            {side === 'departure' && <DepartureClimb end={end} onEdit={onEdit} />}
          </>
        )}
        {side === 'alternate' && (
          <Action
            kind="quiet"
            label="Remove the alternate"
            onPress={() => onEdit(removeAlternate())}
          />
        )}
      </Section>
    </ScrollTarget>
  );
}

function Alternate(props: PlanProps) {
  const { arrival, alternate } = props.plan;
  if (alternate) return <End label="Alternate" side="alternate" {...props} />;
  if (!arrival) return null;
  return (
    <Fold
      flush
      icon="directions-fork"
      title="Add an alternate"
      detail="Optional. Its fuel is worked out for you."
    >
      <AlternateChoices {...props} />
    </Fold>
  );
}

export function AirportsStep(props: PlanProps) {
  return (
    <Panes
      aside={
        <>
          <End label="Destination" side="arrival" {...props} />
          <Alternate {...props} />
        </>
      }
    >
      <EnterRoute {...props} />
      <End label="Departure" side="departure" {...props} />
    </Panes>
  );
}
