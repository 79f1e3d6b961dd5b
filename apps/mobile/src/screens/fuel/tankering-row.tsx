import { formatQuantity, quantityText } from '@turboprop/aero';
import {
  carryRows,
  describeBreakEvenPrice,
  fuellingOf,
  loadFuel,
  setFuelPrices,
  volumesPerGal,
  volumeUnit,
  type FuelPlan,
} from '@turboprop/flight-plan';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { optionalFigure, useForm } from '../../components/form.ts';
import { Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import { Facts } from '../calculators/answer/answer-view.tsx';
import type { FuelProps } from './fuel-props.ts';

const SIDES = ['departure', 'arrival'] as const;
const PRICE_DIGITS = 4;

function PricesSheet({
  plan,
  onEdit,
  trip: { units },
  onClose,
}: FuelProps & { onClose: () => void }) {
  const perGal = volumesPerGal(units);
  const textOf = (price: number | undefined) =>
    quantityText(price && price / perGal, 'number', units, PRICE_DIGITS);
  const price = optionalFigure('number', units, { min: 0.01, max: 1e6 }).transform(
    (typed) => typed && typed * perGal,
  );
  const form = useForm({
    initial: {
      departure: textOf(plan.departure.fuelPricePerGal),
      arrival: textOf(plan.arrival.fuelPricePerGal),
    },
    schema: z.object({ departure: price, arrival: price }),
    onSubmit(prices) {
      onEdit(setFuelPrices(prices));
      onClose();
    },
  });
  return (
    <Sheet
      title="Fuel prices"
      onClose={onClose}
      footer={<Action kind="primary" label="Apply" onPress={form.submitForm} />}
    >
      <Words tone="note">Give both in the same currency.</Words>
      {SIDES.map((side) => (
        <NumberField
          key={side}
          label={`Price at ${plan[side].airport.icao}`}
          {...form.field(side)}
          unit={`per ${volumeUnit(units)}`}
        />
      ))}
    </Sheet>
  );
}

function verdictOf({ plan, trip }: FuelProps, { tankering, most }: FuelPlan): string {
  if (SIDES.some((side) => !plan[side].fuelPricePerGal)) return 'Enter the price at each end';
  if (!tankering) return `No more fuel fits: ${most.limit}`;
  if (!tankering.best) return 'Carrying more does not pay';
  return `Carrying ${formatQuantity(tankering.best.addedLb, 'weight', trip.units)} more pays`;
}

export function TankeringRow({ fuel, ...props }: FuelProps & { fuel: FuelPlan }) {
  const { plan, onEdit, trip } = props;
  const { tankering } = fuel;
  const [open, setOpen] = useState(false);
  const fuelling =
    tankering?.best && fuellingOf(trip, fuel, fuel.toLoadLb + tankering.best.addedLb);
  return (
    <>
      <ListRow title="Tankering" detail={verdictOf(props, fuel)} onPress={() => setOpen(true)} />
      {tankering && (
        <Stack gap="sm" style={styles.result}>
          <Facts rows={carryRows(tankering.best ?? tankering.most, trip.units)} />
          <Words size="small">
            {describeBreakEvenPrice(tankering, plan.arrival.airport.icao, trip.units)}
          </Words>
          {fuelling && fuelling.fuelLb !== plan.load.fuelLb && (
            <Action
              label={`Load ${formatQuantity(fuelling.fuelLb, 'weight', trip.units)}`}
              onPress={() => onEdit(loadFuel(fuelling))}
            />
          )}
        </Stack>
      )}
      {open && <PricesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ result: { padding: SPACE.lg, paddingTop: 0 } });
