import { savedPlace, savedReport, type Calculator, type InputValues } from '@turboprop/calculators';
import { ok, type AircraftConfig, type Calculation, type Variant } from '@turboprop/domain';
import { useCallback, useState } from 'react';
import { Screen } from '../../components/screen.tsx';
import { Awaiting } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useCycle } from '../../hooks/use-cycle.ts';
import { usePerformance } from '../../hooks/use-performance.ts';
import { useRecord } from '../../hooks/use-records.ts';
import { nameOf } from './form/aircraft-in-view.tsx';
import { CalculatorForm, type CalculatorFormProps } from './form/calculator-form.tsx';
import { airfieldOf } from './form/fill-bar.tsx';
import type { Reopened } from './form/use-calculator-form.ts';

interface ForAircraftProps extends CalculatorFormProps {
  saved: NonNullable<Calculation['aircraft']>;
  found?: AircraftConfig;
}

/** Another aircraft can be chosen here without becoming the active one. */
function ForSavedAircraft({ saved, found, ...form }: ForAircraftProps) {
  const [chosen, setChosen] = useState(found);
  const [bare, setBare] = useState<Variant>(saved.variant);
  const { result: live } = useRecord('aircraft', chosen?.id);
  const config = (live?.success && live.data) || chosen;
  const variant = config?.variant ?? bare;
  const performance = usePerformance(config ?? { variant });
  const same =
    variant === saved.variant &&
    (config ? config.id === found?.id : nameOf({ variant }) === saved.name);
  return (
    <CalculatorForm
      {...form}
      aircraft={{
        config,
        variant,
        performance,
        savedFor: same ? undefined : saved.name,
        chooseConfig: async (next) => ok(setChosen(next)),
        chooseVariant: setBare,
      }}
    />
  );
}

/** A saved calculation's form, for the aircraft and the airport that it was saved for. */
export function ReopenedForm({
  calculator,
  record,
}: {
  calculator: Calculator;
  record: Calculation;
}) {
  const { records } = useAccount();
  const cycle = useCycle();
  // A sync may hand over a new copy of the record, which must not start the form afresh.
  const [calculation] = useState(record);
  const state = useAsync(
    useCallback(async () => {
      const { aircraft } = calculation;
      // An older result has the aircraft's name alone.
      const fleet = await records.select('aircraft', ({ id, name, variant }) =>
        aircraft?.id ? id === aircraft.id : name === aircraft?.name && variant === aircraft.variant,
      );
      if (!fleet.success) return fleet;
      const place = savedPlace(calculation);
      const airport = place && (await cycle.navdata()).airport(place.icao);
      const reopened: Reopened = {
        inputs: calculation.inputs as InputValues,
        airfield: airport && {
          ...airfieldOf(airport),
          runway: airport.runways.find(({ ident }) => ident === place.ident),
        },
        report: savedReport(calculation),
        unplaced: !airport,
      };
      return ok({ reopened, found: fleet.data.length === 1 ? fleet.data[0] : undefined });
    }, [calculation, records, cycle]),
  );
  if (!state.result?.success) {
    return (
      <Screen>
        <Awaiting state={state}>{() => null}</Awaiting>
      </Screen>
    );
  }
  const { reopened, found } = state.result.data;
  const form = { calculator, reopened };
  return calculation.aircraft ? (
    <ForSavedAircraft {...form} saved={calculation.aircraft} found={found} />
  ) : (
    <CalculatorForm {...form} />
  );
}
