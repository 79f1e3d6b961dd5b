import { formatNumber, formatQuantity } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { planTitle, splitAtStop } from '@turboprop/flight-plan';
import {
  FUEL_NOT_CONFIRMED,
  SCREENING_DAY,
  searchForStops,
  type FlightLimits,
  type FuelStop,
  type Surroundings,
} from '@turboprop/planner';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { FailureBanner } from '../../components/banner.tsx';
import { Card, SectionLabel, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Awaiting, Loading } from '../../components/states.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import { useStepwise } from '../../hooks/use-stepwise.ts';
import { useTask } from '../../hooks/use-task.ts';
import { trueNow } from '../../services/clock.ts';
import type { FuelProps } from './fuel-props.ts';

function describeStop({ legs, runway, addedMin, addedFuelLb }: FuelStop, units: UnitPrefs): string {
  const added = [
    formatQuantity(addedMin, 'time', units, { signed: true }),
    formatQuantity(addedFuelLb, 'weight', units, { signed: true, round: 'up' }),
  ];
  const miles = legs.map(({ distanceNm }) => formatNumber(distanceNm)).join(' and ');
  const length = formatQuantity(runway.landingFt, 'runwayLength', units, { round: 'down' });
  return `${added.join(' · ')} · legs of ${miles} nm\nRunway ${runway.ident}, ${length}`;
}

interface FuelStopsProps extends FuelProps {
  around: Surroundings;
  limits: FlightLimits;
}

/** The best airports for one stop. A tap ends this plan there, and stores the rest as a draft. */
export function FuelStops({ plan, onEdit, trip, around, limits }: FuelStopsProps) {
  const { records } = useAccount();
  const { busy, error, run } = useTask();
  const database = useNavdata();
  const navdata = database.result?.success ? database.result.data : undefined;
  const stops = useStepwise(
    useMemo(
      () => navdata && (() => searchForStops(trip, { ...around, navdata }, limits)),
      [trip, around, navdata, limits],
    ),
  );

  async function stopAt(stop: FuelStop) {
    if (busy) return;
    const start = { id: randomUUID(), now: trueNow(), units: trip.units };
    const { shorten, onward } = splitAtStop(plan, stop, start);
    if (!(await run(() => records.save('plan', onward))).success) return;
    onEdit(shorten);
    showToast(
      `This plan now ends at ${stop.airport.icao}. ${planTitle(onward)} is in your drafts.`,
    );
  }

  return (
    <Stack gap="sm">
      <SectionLabel>Stop for fuel</SectionLabel>
      {error && <FailureBanner error={error} />}
      <Awaiting state={database} label="Looking for a stop">
        {() =>
          !stops ? (
            <Loading label="Looking for a stop" />
          ) : stops.length === 0 ? (
            <Card>
              <Words>
                No single stop was found that brings this trip within range. Plan it a leg at a
                time, or take less payload.
              </Words>
            </Card>
          ) : (
            <>
              <Card flush>
                {stops.map((stop) => (
                  <ListRow
                    key={stop.airport.icao}
                    title={`${stop.airport.icao} ${stop.airport.name}`}
                    detail={describeStop(stop, trip.units)}
                    onPress={() => stopAt(stop)}
                  />
                ))}
              </Card>
              <Words size="small" tone="caution">
                {FUEL_NOT_CONFIRMED}
              </Words>
              <Words size="small">
                {`A tap makes the two plans. Time on the ground is not counted. Each runway fits at ${SCREENING_DAY}.`}
              </Words>
            </>
          )
        }
      </Awaiting>
    </Stack>
  );
}
