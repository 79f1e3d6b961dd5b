import { formatQuantity, quantityText } from '@turboprop/aero';
import { hasPilot, loadingOf, totalLb } from '@turboprop/calculators';
import type { AircraftConfig, FlightPlan } from '@turboprop/domain';
import { chooseAircraft, setWeights } from '@turboprop/flight-plan';
import type { Performance } from '@turboprop/tables';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { optionalFigure, useForm } from '../../components/form.ts';
import { Card, Grow, Row, Stack } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import { AircraftChooser } from '../aircraft/aircraft-chooser.tsx';
import { readLastLoad } from './last-load.ts';

/** The zero-fuel weight of a plan's load, unless nobody is in it. */
export const loadedLb = ({ aircraft, load }: FlightPlan, { airframe }: Performance) =>
  hasPilot(aircraft, load) ? totalLb(loadingOf(airframe, aircraft, load).items) : undefined;

interface WeightFormProps extends PlanProps {
  performance: Performance;
  /** The fuel is then what is on board now, and is asked with the position. */
  aloft: boolean;
  onDone: () => void;
}

function Figures({ plan, onEdit, performance, aloft, onDone }: WeightFormProps) {
  const units = useUnits();
  const { aircraft, load } = plan;
  const { limits, taxiFuelLb } = performance.airframe;
  const fromLoad = loadedLb(plan, performance);
  const weightLb = plan.roughZeroFuelLb ?? fromLoad;
  const form = useForm({
    initial: {
      zeroFuelLb: quantityText(weightLb, 'weight', units),
      fuelLb: quantityText(load.fuelLb || undefined, 'weight', units),
    },
    schema: z
      .object({
        zeroFuelLb: optionalFigure('weight', units, {
          min: aircraft.emptyWeightLb,
          max: limits.rampLb,
          kept: weightLb,
        }),
        fuelLb: optionalFigure('weight', units, {
          min: 2 * taxiFuelLb,
          max: limits.rampLb,
          kept: load.fuelLb,
        }),
      })
      .refine(({ zeroFuelLb }) => zeroFuelLb ?? fromLoad, {
        path: ['zeroFuelLb'],
        error: 'Enter a weight',
      }),
    onSubmit({ zeroFuelLb, fuelLb }) {
      onEdit(
        setWeights({
          zeroFuelLb: zeroFuelLb === fromLoad ? undefined : zeroFuelLb,
          fuelLb,
          taxiFuelLb,
        }),
      );
      onDone();
    },
  });
  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  return (
    <Card>
      <Row style={styles.pair}>
        <Grow>
          <NumberField
            label="Zero-fuel weight"
            autoFocus={weightLb === undefined}
            onSubmitEditing={form.submitForm}
            {...form.field('zeroFuelLb')}
          />
        </Grow>
        {!aloft && (
          <Grow>
            <NumberField
              label="Fuel"
              placeholder="As needed"
              onSubmitEditing={form.submitForm}
              {...form.field('fuelLb')}
            />
          </Grow>
        )}
      </Row>
      <Words size="small">
        {fromLoad === undefined
          ? `The aircraft, ${weight(aircraft.emptyWeightLb)} empty, with its people and bags.`
          : `The last load is ${weight(fromLoad)} without fuel. Balance is not checked here.`}
      </Words>
      <Action label="Use this weight" onPress={form.submitForm} />
    </Card>
  );
}

/** The aircraft, and its last load or just a weight. */
export function WeightForm(props: WeightFormProps) {
  const { plan, onEdit } = props;
  const { records } = useAccount();
  const { error, run } = useTask();
  async function choose(aircraft: AircraftConfig) {
    if (aircraft.id === plan.aircraft.id) return;
    const load = await run(() => readLastLoad(records, aircraft));
    if (load.success) onEdit(chooseAircraft(aircraft, load.data));
  }
  return (
    <Stack gap="sm">
      <AircraftChooser value={plan.aircraft} onChange={choose} />
      {error && <FailureBanner error={error} />}
      <Figures key={plan.aircraft.id} {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
