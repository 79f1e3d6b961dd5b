import { formatQuantity } from '@turboprop/aero';
import type { FlightLog, FlightPrediction } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Section } from '../../components/layout.tsx';
import { QuantityField } from '../../components/quantity-field.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useLeaveGuard } from '../../components/use-leave-guard.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';

/** Well beyond either variant's endurance and tanks. */
const LONGEST_FLIGHT_MIN = 900;
const MOST_FUEL_LB = 8000;

interface LogFlightFormProps {
  prediction: FlightPrediction;
  /** This flight's entry, if it has one already. */
  logged: FlightLog | undefined;
  onSaved: () => void;
}

export function LogFlightForm({ prediction, logged, onSaved }: LogFlightFormProps) {
  const { records } = useAccount();
  const units = useUnits();
  const { busy, error, run } = useTask();
  const [actualTimeMin, setTime] = useState(logged?.actualTimeMin);
  const [actualFuelLb, setFuel] = useState(logged?.actualFuelLb);
  const [tried, setTried] = useState(false);
  useLeaveGuard(actualTimeMin !== logged?.actualTimeMin || actualFuelLb !== logged?.actualFuelLb);
  const missing = (value: number | undefined) =>
    tried && value === undefined ? 'Enter a number' : undefined;

  async function save() {
    setTried(true);
    if (actualTimeMin === undefined || actualFuelLb === undefined) return;
    const entry = {
      ...prediction,
      id: logged?.id ?? randomUUID(),
      loggedAt: logged?.loggedAt ?? new Date().toISOString(),
      actualTimeMin,
      actualFuelLb,
    };
    if (!(await run(() => records.save('flightLog', entry))).success) return;
    showToast('Flight logged');
    onSaved();
  }

  return (
    <Section label={`Log ${prediction.route}`}>
      <QuantityField
        label="Flight time"
        hint={`Takeoff to landing. The tables gave ${formatQuantity(prediction.plannedTimeMin, 'time', units)}.`}
        quantity="time"
        min={1}
        max={LONGEST_FLIGHT_MIN}
        value={actualTimeMin}
        error={missing(actualTimeMin)}
        onChange={setTime}
      />
      <QuantityField
        label="Fuel burned"
        hint={`Without taxi fuel. The tables gave ${formatQuantity(prediction.plannedFuelLb, 'weight', units, { round: 'up' })}.`}
        quantity="weight"
        min={1}
        max={MOST_FUEL_LB}
        value={actualFuelLb}
        error={missing(actualFuelLb)}
        onChange={setFuel}
      />
      <Words size="small">
        Log only a flight that was flown as planned, in about the winds that the plan used. Any
        other difference would be put down to the aircraft.
      </Words>
      {error && <FailureBanner error={error} />}
      <Action
        kind="primary"
        label={logged ? 'Update this flight' : 'Log this flight'}
        busy={busy}
        onPress={save}
      />
    </Section>
  );
}
