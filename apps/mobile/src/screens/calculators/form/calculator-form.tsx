import {
  calculate,
  fieldsOf,
  fillSources,
  freezeCalculation,
  usesAircraft,
  withWays,
  type Answer,
  type Calculator,
  type FormValues,
  type InputValues,
} from '@turboprop/calculators';
import { ok, type Calculation, type Result } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Grow, Row } from '../../../components/layout.tsx';
import { Screen } from '../../../components/screen.tsx';
import { showToast } from '../../../components/toast.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import { airfieldForgotten } from '../../../store/conditions-slice.ts';
import { useAppDispatch, useAppSelector } from '../../../store/store.ts';
import { SPACE } from '../../../theme/theme.ts';
import { AnswerView } from '../answer/answer-view.tsx';
import { AircraftInView, nameOf, type AircraftState } from './aircraft-in-view.tsx';
import { FillBar } from './fill-bar.tsx';
import { InputFields } from './input-fields.tsx';
import { inputAtFault, RefusalBanner } from './refusal-banner.tsx';
import { useCalculatorForm } from './use-calculator-form.ts';

export interface CalculatorFormProps {
  calculator: Calculator;
  mode?: string;
  /** A saved calculation, whose inputs the form starts with. */
  reopened?: Calculation;
  aircraft?: AircraftState;
}

/** A press of Calculate. It lapses as soon as the form, the aircraft or the airport changes. */
interface Request {
  values: FormValues;
  context: object;
  capHeadwind?: true;
}

export function CalculatorForm({ calculator, mode, reopened, aircraft }: CalculatorFormProps) {
  const { records } = useAccount();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const loaded = aircraft?.performance.result;
  const performance = loaded?.success ? loaded.data : undefined;
  const chosenField = useAppSelector((state) => state.conditions.airfield);
  const airfield = fillSources(calculator).airport ? chosenField : undefined;
  const configId = aircraft?.config?.id;
  const context = useMemo(
    () => ({ performance, units, airfield, configId }),
    [performance, units, airfield, configId],
  );

  const [request, setRequest] = useState<Request>();
  const form = useCalculatorForm({
    calculator,
    preset: reopened ? withWays(calculator, reopened.inputs as InputValues) : mode ? { mode } : {},
    isolated: Boolean(reopened),
    configId,
    onSubmit: () => setRequest({ values, context }),
  });
  const values: FormValues = form.formik.values;
  const sound = Object.keys(form.errors).length === 0;
  const stands = sound && request?.values === values && request.context === context;
  const current = stands ? request : undefined;
  const inputs = useMemo(
    () => (current?.capHeadwind ? { ...form.inputs, capHeadwind: true } : form.inputs),
    [current, form.inputs],
  );
  const result = useMemo(
    () => current && calculate(calculator, inputs, context),
    [current, calculator, inputs, context],
  );
  const explained = (): Result<Answer> =>
    calculate(calculator, inputs, { ...context, explain: true });

  const isReopened = Boolean(reopened);
  useEffect(() => {
    // A saved calculation has nothing to do with the airport that was last chosen.
    if (isReopened) dispatch(airfieldForgotten());
  }, [dispatch, isReopened]);

  const [suggested, setSuggested] = useState(isReopened);
  const suggest = usesAircraft(calculator) ? calculator.suggest : undefined;
  useEffect(() => {
    if (suggested || !suggest || !performance) return;
    setSuggested(true);
    form.put(suggest(performance.airframe));
  }, [suggested, suggest, performance, form]);

  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const outcome = useRef<View>(null);
  const groups = useRef<(View | null)[]>([]);
  function reveal(view: View | null | undefined) {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y }));
  }
  function revealField(isWanted: (name: string) => boolean) {
    const index = calculator.form.findIndex(({ items }) =>
      items.some((item) => fieldsOf(item, values).some(({ name }) => isWanted(name))),
    );
    reveal(groups.current[Math.max(0, index)]);
  }
  function submit() {
    Keyboard.dismiss();
    if (sound) reveal(outcome.current);
    else revealField((name) => name in form.errors);
    void form.formik.submitForm();
  }

  const saving = useTask();
  const [savedRequest, setSavedRequest] = useState<Request>();
  async function save() {
    const stored = await saving.run(async () => {
      const answer = explained();
      if (!answer.success) return answer;
      const record = {
        id: randomUUID(),
        kind: calculator.kind,
        aircraft: aircraft && { name: nameOf(aircraft), variant: aircraft.variant },
        createdAt: new Date().toISOString(),
      };
      const saved = await records.save(
        'calculation',
        freezeCalculation(record, inputs, answer.data),
      );
      return saved.success ? ok(null) : saved;
    });
    if (!stored.success) return;
    setSavedRequest(current);
    showToast('Saved to history');
  }

  const footer = result?.success ? (
    <>
      {saving.error && <FailureBanner error={saving.error} onRetry={save} />}
      <Row gap="sm">
        <Grow>
          <Action label="Edit inputs" onPress={() => revealField(() => true)} />
        </Grow>
        <Grow>
          <Action
            kind="primary"
            label={savedRequest === current ? 'Saved' : 'Save to history'}
            disabled={savedRequest === current}
            busy={saving.busy}
            onPress={save}
          />
        </Grow>
      </Row>
    </>
  ) : (
    <Action kind="primary" label="Calculate" disabled={aircraft && !performance} onPress={submit} />
  );

  return (
    <Screen scrollRef={scroll} footer={footer}>
      <View ref={content} collapsable={false} style={{ gap: SPACE.lg }}>
        {aircraft && <AircraftInView {...aircraft} savedFor={reopened?.aircraft?.name} />}
        <FillBar calculator={calculator} form={form} airfield={airfield} aircraft={aircraft} />
        {calculator.form.map((group, index) => (
          <InputFields
            key={group.title}
            ref={(view) => void (groups.current[index] = view)}
            calculator={calculator}
            group={group}
            form={form}
            performance={performance}
            refusal={result?.success ? undefined : result?.error}
            onSubmit={submit}
          />
        ))}
        {result && (
          <View key={String(result.success)} ref={outcome} collapsable={false}>
            <OnFirstLayout run={() => reveal(outcome.current)} />
            {result.success ? (
              <AnswerView
                answer={result.data}
                caption={aircraft && nameOf(aircraft)}
                explain={explained}
              />
            ) : (
              <RefusalBanner
                error={result.error}
                onEdit={() => revealField((name) => name === inputAtFault(result.error))}
                onCapHeadwind={() => setRequest({ values, context, capHeadwind: true })}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

/** A view that never changes size is laid out once, by which time its neighbours have theirs. */
function OnFirstLayout({ run }: { run: () => void }) {
  return <View collapsable={false} style={{ height: 1 }} onLayout={run} />;
}
