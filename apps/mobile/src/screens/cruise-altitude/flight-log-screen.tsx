import { formatCount, formatNumber } from '@turboprop/aero';
import {
  flightPredictionSchema,
  type AircraftConfig,
  type FlightLog,
  type FlightPrediction,
} from '@turboprop/domain';
import { describeLearning, learnFactors, percentOff, switchLearning } from '@turboprop/planner';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Toggle } from '../../components/choice.tsx';
import { Stat } from '../../components/figures.tsx';
import { Grow, Row, Section } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useAircraftRecords, useRecord } from '../../hooks/use-records.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { LogFlightForm } from './log-flight-form.tsx';
import { LoggedFlights } from './logged-flights.tsx';

function readPrediction(json: string): FlightPrediction | undefined {
  try {
    return flightPredictionSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function LearnedFactors({
  aircraft,
  logs,
}: {
  aircraft: AircraftConfig;
  logs: readonly FlightLog[];
}) {
  const { records } = useAccount();
  const { error, run } = useTask();
  const learned = learnFactors(aircraft, logs);
  const { factors, used, trust } = learned;
  const turn = (on: boolean) =>
    run(() =>
      records.save('aircraft', {
        ...switchLearning(aircraft, on),
        updatedAt: new Date().toISOString(),
      }),
    );

  return (
    <>
      <Section label={`${aircraft.name} against its tables`}>
        {used.length > 0 ? (
          <>
            <Row>
              <Grow>
                <Stat label="Speed" value={percentOff(factors.speed)} unit="%" />
              </Grow>
              <Grow>
                <Stat label="Fuel flow" value={percentOff(factors.flow)} unit="%" />
              </Grow>
            </Row>
            <Words tone="note">
              From {formatCount(used.length, 'flight', 'flights')}. A few flights prove little, so{' '}
              {formatNumber(trust * 100, { round: 'down' })} % of the difference counts so far.
            </Words>
          </>
        ) : (
          <Words tone="note">
            Nothing is learned yet. After a flight, open its report and log the actual time and
            fuel.
          </Words>
        )}
        <Toggle
          label="Use learned factors"
          detail={describeLearning(aircraft, learned)}
          value={!aircraft.learnedFactorsOff}
          onChange={turn}
        />
        <Words size="small">
          They can raise the reserve but never lower it, and runway figures always come from the
          tables.
        </Words>
        {error && <FailureBanner error={error} />}
      </Section>
      <LoggedFlights learned={learned} />
    </>
  );
}

/** One aircraft's logged flights, and the speed and flow factors learned from them. */
export function FlightLogScreen({ route, navigation }: ScreenProps<'FlightLog'>) {
  const { configId, flight } = route.params;
  const aircraftState = useRecord('aircraft', configId);
  const logsState = useAircraftRecords('flightLog', configId);
  const prediction = flight === undefined ? undefined : readPrediction(flight);

  const content = (aircraft: AircraftConfig, logs: readonly FlightLog[]) => (
    <>
      {prediction && (
        <LogFlightForm
          prediction={prediction}
          logged={logs.find((log) => log.planId === prediction.planId)}
          onSaved={() => navigation.setParams({ flight: undefined })}
        />
      )}
      {flight !== undefined && !prediction && (
        <Banner tone="caution" message="This link is damaged. Log the flight from its report." />
      )}
      <LearnedFactors aircraft={aircraft} logs={logs} />
    </>
  );

  return (
    <Screen>
      <Awaiting state={aircraftState}>
        {(aircraft) =>
          aircraft ? (
            <Awaiting state={logsState}>{(logs) => content(aircraft, logs)}</Awaiting>
          ) : (
            <EmptyState
              icon="airplane-off"
              title="This aircraft is gone"
              message="It was deleted, or has not synced to this device yet, so its flights cannot be logged."
            />
          )
        }
      </Awaiting>
    </Screen>
  );
}
