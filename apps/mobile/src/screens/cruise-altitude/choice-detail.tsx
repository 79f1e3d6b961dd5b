import { formatNumber } from '@turboprop/aero';
import type { CruiseChoice } from '@turboprop/domain';
import {
  checkChoice,
  describeChoice,
  describeMargin,
  describeOutcome,
  describeOutcomes,
  flyProfile,
  spareHeadwindKt,
  type Advice,
  type Flight,
  type ForecastOutcome,
  type Ranking,
  type Trip,
} from '@turboprop/planner';
import { useMemo } from 'react';
import { DataTable } from '../../components/data-table.tsx';
import { Stack } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { fuelUsed, hoursAndMinutes } from './figures.ts';

const VERDICT_TONES = { holds: 'note', beaten: 'caution', fails: 'danger' } as const;

function PhaseTable({ flight, trip: { survey, units } }: { flight: Flight; trip: Trip }) {
  const { climb, cruise, descent } = flight;
  const distanceNm = climb.distanceNm + cruise.distanceNm + descent.distanceNm;
  const phases = {
    [survey.aloft ? 'Level change' : 'Climb']: climb,
    Cruise: cruise,
    Descent: descent,
    Trip: { ...flight, distanceNm },
  };
  return (
    <DataTable
      columns={['', 'nm', 'h:min', `Fuel (${units.weight})`].map((title) => ({ title }))}
      rows={Object.entries(phases).map(([name, phase]) => ({
        strong: name === 'Trip',
        cells: [
          name,
          formatNumber(phase.distanceNm),
          hoursAndMinutes(phase.timeMin),
          fuelUsed(phase.fuelLb, units).value,
        ],
      }))}
    />
  );
}

function ForecastCheck({ outcomes, trip }: { outcomes?: ForecastOutcome[]; trip: Trip }) {
  return (
    <Fold
      title="If the forecast is wrong"
      detail={outcomes ? describeOutcomes(outcomes) : 'Checking…'}
    >
      {outcomes?.map((outcome) => (
        <Stack key={outcome.label} gap="xs" accessible>
          <Words size="strong">{outcome.label}</Words>
          <Words tone={VERDICT_TONES[outcome.verdict]}>{describeOutcome(outcome, trip)}</Words>
        </Stack>
      ))}
    </Fold>
  );
}

interface ChoiceDetailProps {
  trip: Trip;
  ranking: Ranking;
  choice: CruiseChoice;
  advice: Advice | undefined;
}

/** One level or step climb as it is flown, and how much room for error it leaves. */
export function ChoiceDetail({ trip, ranking, choice, advice }: ChoiceDetailProps) {
  const { units } = trip;
  const profile = useMemo(() => flyProfile(trip, choice), [trip, choice]);
  const spareKt = useMemo(() => spareHeadwindKt(trip, ranking, choice), [trip, ranking, choice]);
  const outcomes = useMemo(
    () => advice && checkChoice(advice.wrongForecasts, choice),
    [advice, choice],
  );
  if (!profile.success) return null;
  const { flight } = profile.data;

  return (
    <>
      <Fold title="Climb, cruise and descent" detail={describeChoice(choice, trip.survey)}>
        <PhaseTable flight={flight} trip={trip} />
        {flight.marginLb >= 0 && <Words>It has {describeMargin(flight, spareKt, units)}.</Words>}
        <Words size="small">
          The picture draws the ground at its mean and its estimated highest. The climb and descent
          are not checked against it.
        </Words>
      </Fold>
      <ForecastCheck outcomes={outcomes} trip={trip} />
    </>
  );
}
