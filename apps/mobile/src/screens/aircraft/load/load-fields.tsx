import { JET_A_LB_PER_US_GAL, formatQuantity } from '@turboprop/aero';
import { baggageLb, itemWeightDoubt, withBaggage, withFuel } from '@turboprop/calculators';
import {
  type AircraftConfig,
  type Airframe,
  type Failure,
  type FixedItem,
  type Load,
} from '@turboprop/domain';
import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Row, Section } from '../../../components/layout.tsx';
import { ScrollTarget } from '../../../components/scroll-target.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { WeightField, type Measure, type WeightFieldProps } from './weight-field.tsx';

interface LoadFieldsProps extends Pick<WeightFieldProps, 'onUnsettled'> {
  aircraft: AircraftConfig;
  airframe: Airframe;
  load: Load;
  plannedTrip?: boolean;
  /** What is wrong with the fuel figures, if anything. */
  failure: Failure | undefined;
  onChange: (load: Load) => void;
  onFixedItemsChange: (items: FixedItem[]) => void;
}

/** Two to a row. */
const Grid = ({ children }: { children: ReactNode }) => (
  <Row wrap style={styles.grid}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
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
  onUnsettled,
}: LoadFieldsProps) {
  const units = useUnits();
  const [measure, setMeasure] = useState<Measure>('weight');
  const { fixedItems } = aircraft;
  const { usableFuelLb } = airframe.limits;
  const weight = (lb: number, round?: 'down') => formatQuantity(lb, 'weight', units, { round });
  const errorOf = (name: string) =>
    failure?.kind === 'invalidInput' && failure.field === name ? failure.message : undefined;
  const field = (name: string) => ({ name, onUnsettled, error: errorOf(name) });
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
                hint={`At ${formatQuantity(item.armIn, 'arm', units, { digits: units.arm === 'mm' ? 0 : 1 })}${item.maxLb ? `, up to ${weight(item.maxLb, 'down')}` : ''}`}
                weightLb={item.weightLb}
                doubt={(lb) => itemWeightDoubt(item.label, lb, units)}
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
        <Choice<Measure>
          label="Enter fuel in"
          options={[
            { value: 'weight', label: units.weight },
            { value: 'gallons', label: 'US gal' },
            { value: 'litres', label: 'Litres' },
          ]}
          value={measure}
          onChange={setMeasure}
        />
        <ScrollTarget name="fuel">
          {' '}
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
              optional={plannedTrip}
              fullLb={usableFuelLb}
              weightLb={load.fuelLb}
              onChange={setFuel}
            />
            <View style={styles.besideField}>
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
        </ScrollTarget>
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
