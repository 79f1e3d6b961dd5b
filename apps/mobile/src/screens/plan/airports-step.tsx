import type { Flaps, PlanEnd, Runway, RunwayUse } from '@turboprop/domain';
import { Choice, Toggle } from '../../components/choice.tsx';
import { Section } from '../../components/layout.tsx';
import { AirportPicker } from '../airports/airport-picker.tsx';
import { RunwayChooser } from '../airports/runway-chooser.tsx';
import { RUNWAY_USES } from '../airports/runway-use.ts';
import type { StepProps } from './plan-edits.ts';

/** The usual setting comes first. */
const FLAPS: Record<RunwayUse, { value: Flaps; label: string }[]> = {
  takeoff: [
    { value: 'approach', label: 'Approach' },
    { value: 'up', label: 'Up' },
  ],
  landing: [
    { value: 'down', label: 'Down' },
    { value: 'up', label: 'Up' },
  ],
};

function longestPaved(runways: readonly Runway[], use: RunwayUse): Runway {
  const { distance } = RUNWAY_USES[use];
  const paved = (runway: Runway) => Number(runway.surface === 'paved');
  return [...runways].sort((a, b) => paved(b) - paved(a) || b[distance] - a[distance])[0]!;
}

interface EndProps {
  label: string;
  use: RunwayUse;
  end: PlanEnd | undefined;
  onChange: (end: PlanEnd) => void;
}

function End({ label, use, end, onChange }: EndProps) {
  const flaps = end?.flaps ?? FLAPS[use][0]!.value;
  return (
    <Section label={label}>
      <AirportPicker
        label={`${label} airport`}
        value={end?.airport}
        onChange={(airport) =>
          onChange({ airport, runway: longestPaved(airport.runways, use), flaps, wet: false })
        }
      />
      {end && (
        <>
          <RunwayChooser
            label={`${label} runway`}
            airport={end.airport}
            use={use}
            value={end.runway}
            onChange={(runway) => onChange({ ...end, runway })}
          />
          <Choice
            label={use === 'takeoff' ? 'Takeoff flaps' : 'Landing flaps'}
            options={FLAPS[use]}
            value={flaps}
            onChange={(value) => onChange({ ...end, flaps: value })}
          />
          <Toggle
            label={`${label} runway is wet`}
            value={end.wet}
            onChange={(wet) => onChange({ ...end, wet })}
          />
        </>
      )}
    </Section>
  );
}

export function AirportsStep({ plan, onChange }: StepProps) {
  return (
    <>
      <End
        label="Departure"
        use="takeoff"
        end={plan.departure}
        onChange={(departure) => onChange({ departure })}
      />
      <End
        label="Destination"
        use="landing"
        end={plan.arrival}
        onChange={(arrival) => onChange({ arrival })}
      />
    </>
  );
}
