import { formatDuration, formatQuantity, parseTypedDuration, quantityText } from '@turboprop/aero';
import type { FlightLog, FlightPrediction } from '@turboprop/domain';
import { doubtsAbout } from '@turboprop/planner';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { readText, typedFigure, useForm } from '../../components/form.ts';
import { Section } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { TextField } from '../../components/text-field.tsx';
import { showToast } from '../../components/toast.tsx';
import { useLeaveGuard } from '../../components/use-leave-guard.ts';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { hoursAndMinutes } from './figures.ts';

/** Well beyond either variant's endurance and tanks. */
const LONGEST_FLIGHT_MIN = 900;
const MOST_FUEL_LB = 8000;

const typedMinutes = readText(parseTypedDuration).refine(
  (minutes) => minutes >= 1 && minutes <= LONGEST_FLIGHT_MIN,
  {
    error: `Must be from 1 min to ${formatDuration(LONGEST_FLIGHT_MIN)}`,
  },
);

interface LogFlightFormProps {
  prediction: FlightPrediction;
  /** This flight's entry, if it has one already. */
  logged: FlightLog | undefined;
  onSaved: () => void;
}

export function LogFlightForm({ prediction, logged, onSaved }: LogFlightFormProps) {
  const { records } = useAccount();
  const units = useUnits();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();
  const form = useForm({
    initial: {
      actualTimeMin: logged ? hoursAndMinutes(logged.actualTimeMin) : '',
      actualFuelLb: quantityText(logged?.actualFuelLb, 'weight', units),
    },
    schema: z.object({
      actualTimeMin: typedMinutes,
      actualFuelLb: typedFigure('weight', units, {
        min: 1,
        max: MOST_FUEL_LB,
        kept: logged?.actualFuelLb,
      }),
    }),
    async onSubmit(actual) {
      const entry = {
        ...prediction,
        ...actual,
        id: logged?.id ?? randomUUID(),
        loggedAt: logged?.loggedAt ?? new Date().toISOString(),
      };
      const doubts = doubtsAbout(entry, units);
      const question = {
        title: 'Is this right?',
        message: doubts.join(' '),
        confirmLabel: 'Log it as typed',
        cancelLabel: 'Correct it',
      };
      if (doubts.length > 0 && !(await confirm(question))) return;
      if (!(await run(() => records.save('flightLog', entry))).success) return;
      showToast('Flight logged');
      onSaved();
    },
  });
  useLeaveGuard(form.dirty);

  return (
    <Section label={`Log ${prediction.route}`}>
      <TextField
        label="Flight time"
        placeholder="h:mm"
        hint={`Takeoff to landing. The tables gave ${formatDuration(prediction.plannedTimeMin)}.`}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...form.field('actualTimeMin')}
      />
      <NumberField
        label="Fuel burned"
        hint={`Without taxi fuel. The tables gave ${formatQuantity(prediction.plannedFuelLb, 'weight', units, { round: 'up' })}.`}
        {...form.field('actualFuelLb')}
      />
      <Words size="small">Log only flights flown as planned, in about the planned winds.</Words>
      {error && <FailureBanner error={error} />}
      <Action
        kind="primary"
        label={logged ? 'Update this flight' : 'Log this flight'}
        busy={busy}
        onPress={form.submitForm}
      />
    </Section>
  );
}
