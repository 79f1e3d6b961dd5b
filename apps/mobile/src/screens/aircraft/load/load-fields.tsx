import { JET_A_LB_PER_US_GAL, L_PER_US_GAL, formatQuantity } from '@turboprop/aero';
import { baggageLb, withBaggage, withFuel } from '@turboprop/calculators';
import {
  MAX_WEIGHT_LB,
  type AircraftConfig,
  type Airframe,
  type Failure,
  type FixedItem,
  type Load,
} from '@turboprop/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Row, Section } from '../../../components/layout.tsx';
import { QuantityField } from '../../../components/quantity-field.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

interface LoadFieldsProps {
  aircraft: AircraftConfig;
  airframe: Airframe;
  load: Load;
  plannedTrip?: boolean;
  /** What is wrong with the fuel figures, if anything. */
  failure: Failure | undefined;
  onChange: (load: Load) => void;
  onFixedItemsChange: (items: FixedItem[]) => void;
  /** Told whenever a field starts or stops holding text that is not a figure. */
  onUnreadable: (name: string, unreadable: boolean) => void;
}

const FUEL_MEASURES = {
  weight: 1,
  gallons: JET_A_LB_PER_US_GAL,
  litres: JET_A_LB_PER_US_GAL / L_PER_US_GAL,
};
type FuelMeasure = keyof typeof FUEL_MEASURES;

interface WeightFieldProps extends Pick<LoadFieldsProps, 'onUnreadable'> {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  measure?: FuelMeasure;
  weightLb: number;
  onChange: (weightLb: number) => void;
}

/** Bad text leaves the load's figure as it was, and stands until that figure is replaced. */
function WeightField({
  name,
  measure = 'weight',
  weightLb,
  onChange,
  onUnreadable,
  ...field
}: WeightFieldProps) {
  const [badAt, setBadAt] = useState<number>();
  const unreadable = badAt === weightLb;
  if (badAt !== undefined && !unreadable) setBadAt(undefined);
  useEffect(() => {
    if (!unreadable) return;
    onUnreadable(name, true);
    return () => onUnreadable(name, false);
  }, [name, unreadable, onUnreadable]);

  const lbEach = FUEL_MEASURES[measure];
  return (
    <View style={styles.cell}>
      <QuantityField
        {...field}
        quantity={measure}
        min={0}
        max={MAX_WEIGHT_LB / lbEach}
        // A volume must come back from pounds as exactly the figure that was typed.
        value={lbEach === 1 ? weightLb : Number((weightLb / lbEach).toFixed(6))}
        onChange={(typed) => {
          setBadAt(typed === undefined ? weightLb : undefined);
          if (typed !== undefined) onChange(typed * lbEach);
        }}
      />
    </View>
  );
}

const Grid = ({ children }: { children: ReactNode }) => (
  <Row wrap style={styles.grid}>
    {children}
  </Row>
);

/** The fixed items, the fuel and the baggage. */
export function LoadFields({
  aircraft,
  airframe,
  load,
  plannedTrip,
  failure,
  onChange,
  onFixedItemsChange,
  onUnreadable,
}: LoadFieldsProps) {
  const units = useUnits();
  const [measure, setMeasure] = useState<FuelMeasure>('weight');
  const { fixedItems } = aircraft;
  const { usableFuelLb } = airframe.limits;
  const weight = (lb: number, round?: 'down') => formatQuantity(lb, 'weight', units, { round });
  const errorOf = (name: string) =>
    failure?.kind === 'invalidInput' && failure.field === name ? failure.message : undefined;
  const field = (name: string) => ({ name, onUnreadable, error: errorOf(name) });
  const setFuel = (fuelLb: number) => onChange(withFuel(airframe, load, fuelLb));

  return (
    <>
      {fixedItems.length > 0 && (
        <Section label="Fixed items">
          <Grid>
            {fixedItems.map((item) => (
              <WeightField
                key={item.id}
                {...field(item.id)}
                label={item.label}
                hint={`At ${formatQuantity(item.armIn, 'arm', units, { digits: 1 })}${item.maxLb ? `, up to ${weight(item.maxLb, 'down')}` : ''}`}
                weightLb={item.weightLb}
                onChange={(weightLb) =>
                  onFixedItemsChange(
                    fixedItems.map((other) => (other === item ? { ...item, weightLb } : other)),
                  )
                }
              />
            ))}
          </Grid>
        </Section>
      )}
      <Section label="Fuel">
        <Choice<FuelMeasure>
          label="Enter fuel in"
          options={[
            { value: 'weight', label: units.weight },
            { value: 'gallons', label: 'US gal' },
            { value: 'litres', label: 'Litres' },
          ]}
          value={measure}
          onChange={setMeasure}
        />
        <Grid>
          <WeightField
            key={measure}
            {...field('fuelLb')}
            label="Fuel on board"
            hint={
              measure === 'weight'
                ? `Tanks hold ${weight(usableFuelLb, 'down')}`
                : `${weight(load.fuelLb)} at ${JET_A_LB_PER_US_GAL} lb/gal`
            }
            measure={measure}
            weightLb={load.fuelLb}
            onChange={setFuel}
          />
          <View style={[styles.cell, styles.besideField]}>
            <Action
              icon="gas-station-outline"
              label="Full tanks"
              onPress={() => setFuel(usableFuelLb)}
            />
          </View>
          <WeightField
            {...field('taxiFuelLb')}
            label="Taxi fuel"
            weightLb={load.taxiFuelLb}
            onChange={(taxiFuelLb) => onChange({ ...load, taxiFuelLb })}
          />
          {!plannedTrip && (
            <WeightField
              {...field('tripFuelLb')}
              label="Trip fuel"
              weightLb={load.tripFuelLb}
              onChange={(tripFuelLb) => onChange({ ...load, tripFuelLb })}
            />
          )}
        </Grid>
      </Section>
      <Section label="Baggage">
        <Grid>
          {airframe.compartments.map((compartment) => (
            <WeightField
              key={compartment.zone}
              {...field(compartment.zone)}
              label={compartment.label}
              hint={`Holds ${weight(compartment.maxLb, 'down')}`}
              weightLb={baggageLb(load, compartment.zone)}
              onChange={(weightLb) => onChange(withBaggage(load, compartment, weightLb))}
            />
          ))}
        </Grid>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexBasis: '40%', flexGrow: 1 },
  besideField: { marginTop: 23 },
});
