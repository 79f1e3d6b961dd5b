import { formatNumber } from '@turboprop/aero';
import type { CruiseChoice, UnitPrefs } from '@turboprop/domain';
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
  type TerrainPoint,
  type Trip,
} from '@turboprop/planner';
import { useMemo } from 'react';
import { FailureBanner, FlagList } from '../../components/banner.tsx';
import { DataTable } from '../../components/data-table.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { SideProfile } from '../../components/side-profile.tsx';
import { Words } from '../../components/words.tsx';
import { fuelUsed, hoursAndMinutes } from './figures.ts';

const VERDICT_TONES = { holds: 'note', beaten: 'caution', fails: 'danger' } as const;

function PhaseTable({ flight, units }: { flight: Flight; units: UnitPrefs }) {
  const { climb, cruise, descent } = flight;
  const distanceNm = climb.distanceNm + cruise.distanceNm + descent.distanceNm;
  const phases = {
    Climb: climb,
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
  ground: TerrainPoint[];
  /** The best level stands in until the pilot chooses. */
  choice: CruiseChoice;
  chosen: boolean;
  advice: Advice | undefined;
}

/** One level or step climb as it is flown, and how much room for error it leaves. */
export function ChoiceDetail({ trip, ranking, ground, choice, chosen, advice }: ChoiceDetailProps) {
  const { units } = trip;
  const profile = useMemo(() => flyProfile(trip, choice), [trip, choice]);
  const spareKt = useMemo(() => spareHeadwindKt(trip, ranking, choice), [trip, ranking, choice]);
  const outcomes = useMemo(
    () => advice && checkChoice(advice.wrongForecasts, choice),
    [advice, choice],
  );
  if (!profile.success) return <FailureBanner error={profile.error} />;
  const { flight, flags } = profile.data;

  return (
    <>
      <Section label={chosen ? 'Your profile' : 'Profile at the best level'}>
        <Words size="heading">{describeChoice(choice, trip.survey)}</Words>
        <SideProfile profile={{ ...profile.data, terrain: ground }} />
        <Words size="small">
          The ground is drawn at its mean and its estimated highest. The climb and descent are not
          checked against it.
        </Words>
        <PhaseTable flight={flight} units={units} />
        {flight.marginLb >= 0 ? (
          <Words>It has {describeMargin(flight, spareKt, units)}.</Words>
        ) : (
          <FlagList flags={flags.filter((flag) => flag.code === 'reserve')} />
        )}
      </Section>
      <ForecastCheck outcomes={outcomes} trip={trip} />
    </>
  );
}
