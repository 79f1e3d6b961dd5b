import {
  chartedRange,
  climbInputs,
  climbRequirementOf,
  fieldsOf,
  fillSources,
  usesAircraft,
  type Calculator,
  type InputValues,
} from '@turboprop/calculators';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Panes } from '../../../components/panes.tsx';
import { Screen } from '../../../components/screen.tsx';
import { ScrollTarget, WantedTarget } from '../../../components/scroll-target.tsx';
import { EmptyState } from '../../../components/states.tsx';
import { useClimbs } from '../../../hooks/use-climbs.ts';
import { useTask } from '../../../hooks/use-task.ts';
import { useWide } from '../../../theme/theme.ts';
import { AircraftInView, performanceOf, type AircraftState } from './aircraft-in-view.tsx';
import { FillBar } from './fill-bar.tsx';
import { InputFields } from './input-fields.tsx';
import { Outcome } from './outcome.tsx';
import { SaveAction } from './save-action.tsx';
import { subjectOf, useCalculation, type Request } from './use-calculation.ts';
import { useCalculatorForm, type Reopened } from './use-calculator-form.ts';

export interface CalculatorFormProps {
  calculator: Calculator;
  mode?: string;
  reopened?: Reopened;
  aircraft?: AircraftState;
}

const OUTCOME = 'outcome';
const CLIMB_FIELDS = Object.keys(climbInputs(undefined));

export function CalculatorForm({ calculator, mode, reopened, aircraft }: CalculatorFormProps) {
  const wide = useWide();
  const performance = performanceOf(aircraft);
  const [request, setRequest] = useState<Request>();
  const [wanted, setWanted] = useState<{ name: string }>();
  const form = useCalculatorForm({
    calculator,
    preset: mode ? { mode } : {},
    reopened,
    configId: aircraft?.config?.id,
    onSubmit() {
      ask();
      rememberClimb();
    },
  });
  const calculation = useCalculation(calculator, form, aircraft, request);
  const { result } = calculation;

  function ask(extra?: InputValues) {
    setRequest({ values: form.formik.values, subject: subjectOf(form, aircraft), extra });
    setWanted({ name: OUTCOME });
  }

  const { remember } = useClimbs();
  const remembering = useTask();
  function rememberClimb() {
    const { airport, runway } = form.airfield ?? {};
    const climb = climbRequirementOf(form.inputs, airport?.elevFt ?? undefined);
    const typed = form.edited.some((name) => CLIMB_FIELDS.includes(name));
    if (!airport || !runway || !typed || !climb.success || !fillSources(calculator).climb) return;
    void remembering.run(() => remember(airport.icao, runway.ident, climb.data));
  }

  const [suggested, setSuggested] = useState(Boolean(reopened));
  const suggest = usesAircraft(calculator) ? calculator.suggest : undefined;
  useEffect(() => {
    if (suggested || !suggest || !performance) return;
    setSuggested(true);
    form.put(suggest(performance.airframe));
  }, [suggested, suggest, performance, form]);

  function revealField(isWanted: (name: string) => boolean) {
    const group = calculator.form.find(({ items }) =>
      items.some((item) => fieldsOf(item, form.formik.values).some(({ name }) => isWanted(name))),
    );
    setWanted({ name: (group ?? calculator.form[0]!).title });
  }
  function submit() {
    Keyboard.dismiss();
    if (Object.keys(form.errors).length > 0) revealField((name) => name in form.errors);
    void form.formik.submitForm();
  }

  const footer = result?.success ? (
    <SaveAction
      kind={calculator.kind}
      calculation={calculation}
      aircraft={aircraft}
      report={form.report}
    >
      {!wide && <Action label="Edit inputs" onPress={() => revealField(() => true)} />}
    </SaveAction>
  ) : (
    <Action kind="primary" label="Calculate" disabled={aircraft && !performance} onPress={submit} />
  );
  const outcome = result ? (
    <ScrollTarget name={OUTCOME}>
      <Outcome
        calculation={calculation}
        aircraft={aircraft}
        onAskWith={(extra) => ask({ ...request?.extra, ...extra })}
        onEdit={(input) => revealField((name) => name === input)}
      />
      {remembering.error && <FailureBanner error={remembering.error} onRetry={rememberClimb} />}
    </ScrollTarget>
  ) : (
    wide && (
      <EmptyState
        icon="calculator-variant-outline"
        title={calculator.title}
        message={`${calculator.summary}.`}
      />
    )
  );

  return (
    <Screen footer={footer}>
      <WantedTarget value={wanted}>
        <Panes aside={outcome}>
          {aircraft && (
            <AircraftInView aircraft={aircraft} onRunway={fillSources(calculator).surface} />
          )}
          <FillBar
            calculator={calculator}
            form={form}
            aircraft={aircraft}
            flags={result ? [] : calculation.reportFlags}
          />
          {calculator.form.map((group) => (
            <InputFields
              key={group.title}
              group={group}
              form={form}
              rangeOf={(input) => chartedRange(calculator, input, form.inputs, performance)}
              refusal={result?.success ? undefined : result?.error}
              onSubmit={submit}
            />
          ))}
        </Panes>
      </WantedTarget>
    </Screen>
  );
}
