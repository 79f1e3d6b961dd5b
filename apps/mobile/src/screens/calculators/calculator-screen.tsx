import { findCalculator, usesAircraft, type Calculator } from '@turboprop/calculators';
import type { AircraftConfig } from '@turboprop/domain';
import { useLayoutEffect } from 'react';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { usePerformance } from '../../hooks/use-performance.ts';
import { useRecord, useSummaries } from '../../hooks/use-records.ts';
import { useSettings, useUnits } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { variantChosen } from '../../store/conditions-slice.ts';
import { useAppDispatch, useAppSelector } from '../../store/store.ts';
import { useFleet } from '../aircraft/use-fleet.ts';
import { CalculatorForm, type CalculatorFormProps } from './form/calculator-form.tsx';
import { ReopenedForm } from './reopened-form.tsx';

function FormFor({ config, ...form }: CalculatorFormProps & { config?: AircraftConfig }) {
  const variant = useAppSelector((state) => state.conditions.variant);
  const dispatch = useAppDispatch();
  const { activate } = useFleet();
  const performance = usePerformance(config ?? { variant });
  return (
    <CalculatorForm
      {...form}
      aircraft={{
        config,
        variant: config?.variant ?? variant,
        performance,
        chooseConfig: activate,
        chooseVariant: (chosen) => dispatch(variantChosen(chosen)),
      }}
    />
  );
}

function FirstAircraftForm(form: CalculatorFormProps) {
  const fleet = useSummaries('aircraft');
  const first = useRecord('aircraft', fleet.result?.success ? fleet.result.data[0]?.id : undefined);
  if (!fleet.result?.success) return <Pending state={fleet} />;
  if (!first.result?.success) return <Pending state={first} />;
  return <FormFor {...form} config={first.result.data} />;
}

/** The fleet is listed only when none of it is active. */
function AircraftForm(form: CalculatorFormProps) {
  const { activeConfigId } = useSettings();
  const active = useRecord('aircraft', activeConfigId);
  // One that was just chosen is in memory already, so the form stays mounted with what was typed.
  const config = useAccount().records.get('aircraft', activeConfigId ?? '');
  if (config) return <FormFor {...form} config={config} />;
  return active.result?.success ? <FirstAircraftForm {...form} /> : <Pending state={active} />;
}

function Pending({ state }: Pick<Parameters<typeof Awaiting>[0], 'state'>) {
  return (
    <Screen>
      <Awaiting state={state}>{() => null}</Awaiting>
    </Screen>
  );
}

function OpenCalculator(props: { calculator: Calculator; mode?: string; savedId?: string }) {
  const { calculator, mode, savedId } = props;
  const units = useUnits();
  const saved = useRecord('calculation', savedId);
  if (savedId && !saved.result?.success) return <Pending state={saved} />;
  const record = saved.result?.success ? saved.result.data : undefined;
  // Text typed in one set of units must never be read in another.
  const key = [calculator.kind, mode, savedId, ...Object.values(units)].join();
  if (record?.kind === calculator.kind)
    return <ReopenedForm key={key} calculator={calculator} record={record} />;
  const Form = usesAircraft(calculator) ? AircraftForm : CalculatorForm;
  return <Form key={key} calculator={calculator} mode={mode} />;
}

export function CalculatorScreen({ navigation, route }: ScreenProps<'Calculator'>) {
  const { kind, mode, savedId } = route.params;
  const calculator = findCalculator(kind);
  useLayoutEffect(() => {
    if (calculator) navigation.setOptions({ title: calculator.title });
  }, [navigation, calculator]);

  if (calculator) return <OpenCalculator calculator={calculator} mode={mode} savedId={savedId} />;
  return (
    <Screen>
      <EmptyState
        icon="calculator-variant-outline"
        title="No such calculator"
        message="Go back and choose one from the list."
      />
    </Screen>
  );
}
