import { formatQuantity } from '@turboprop/aero';
import type { AircraftConfig } from '@turboprop/domain';
import {
  aircraftChanges,
  awaitsAircraftChoice,
  confirmValue,
  forgetRoughWeight,
  leaveOutAircraftEdit,
  removeValue,
  unconfirmedValues,
  updateAircraft,
  type PlanEdit,
  type StepName,
} from '@turboprop/flight-plan';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';

interface Question {
  message: string;
  detail?: string;
  answers: [label: string, edit: PlanEdit][];
}

interface PlanQuestionsProps extends PlanProps {
  step: StepName;
  /** The plan's aircraft as it is now stored. */
  saved: AircraftConfig | undefined;
}

/** What the pilot must decide at one step, because something has changed under the plan. */
export function PlanQuestions({ plan, onEdit, step, saved }: PlanQuestionsProps) {
  const units = useUnits();
  const questions: Question[] = unconfirmedValues(plan)
    .filter((value) => value.step === step)
    .map((value) => ({
      message: `Keep ${value.label(plan)}?`,
      detail: [
        value.describe?.(value.read(plan), plan, units).text,
        'The reports, runway or route may have changed since.',
      ]
        .filter(Boolean)
        .join('. '),
      answers: [
        ['Remove', removeValue(value)],
        ['Keep', confirmValue(value)],
      ],
    }));
  const changes = step === 'load' ? aircraftChanges(plan, saved, units) : [];
  if (saved && changes.length > 0) {
    const leaveOut: Question['answers'] = awaitsAircraftChoice(plan, saved, units)
      ? [['Keep the plan’s copy', leaveOutAircraftEdit(saved)]]
      : [];
    questions.push({
      message: 'This aircraft has been edited since the plan copied it',
      detail: `Changed: ${changes.join('; ')}. What you typed in this plan stays.`,
      answers: [...leaveOut, ['Use the edited aircraft', updateAircraft(saved)]],
    });
  }
  if (step === 'load' && plan.roughZeroFuelLb !== undefined) {
    questions.push({
      message: `Best altitude used a zero-fuel weight of ${formatQuantity(plan.roughZeroFuelLb, 'weight', units)}`,
      detail: 'A plan needs to know where the weight is, so it uses the load below.',
      answers: [['The load is entered', forgetRoughWeight()]],
    });
  }
  if (questions.length === 0) return null;
  return (
    <ScrollTarget name="question">
      {questions.map(({ message, detail, answers }) => (
        <Stack key={message} gap="sm">
          <Banner tone="caution" message={message} detail={detail} />
          <Row wrap gap="sm">
            {answers.map(([label, edit]) => (
              <Grow key={label} style={{ flexBasis: 'auto' }}>
                <Action label={label} onPress={() => onEdit(edit)} />
              </Grow>
            ))}
          </Row>
        </Stack>
      ))}
    </ScrollTarget>
  );
}
