import {
  balanceSource,
  baggageLb,
  seatLoad,
  weightAndBalance,
  withBaggage,
  withSeat,
  withoutItem,
  type Balance,
  type Compartment,
} from '@turboprop/calculators';
import type { AircraftConfig, FixedItem, Load, Seat } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/banner.tsx';
import { Disclaimer } from '../../../components/disclaimer.tsx';
import { Section, Stack } from '../../../components/layout.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { CabinDiagram } from '../cabin/cabin-diagram.tsx';
import { EnvelopeView } from './envelope-view.tsx';
import { FixSection } from './fix-section.tsx';
import { LoadFields } from './load-fields.tsx';
import { LoadSummary } from './load-summary.tsx';
import { LoadingTable } from './loading-table.tsx';
import { RoomSection } from './room-section.tsx';
import { WeightSheet, type WeightSheetProps } from './weight-sheet.tsx';

interface LoadEditorProps {
  aircraft: AircraftConfig;
  performance: Performance;
  load: Load;
  /** Both changes must reach the props at once, since they follow each keystroke. */
  onChange: (load: Load) => void;
  onFixedItemsChange: (items: FixedItem[]) => void;
  /** In a plan the trip fuel comes from the cruise level, so it cannot be typed. */
  plannedTrip?: boolean;
  /** A plan's, once its burn is known. "Fix my load" never cuts into it. */
  requiredFuelLb?: number;
  /** The result on show. There is none while a field is unreadable or the fuel does not add up. */
  onBalance?: (balance: Balance | undefined) => void;
  /** How far down the page the banners, the fix and the envelope start. */
  onResultsAt?: (y: number) => void;
}

/** The whole of weight and balance, as a run of sections for a scrolling `Screen`. */
export function LoadEditor({
  aircraft,
  performance,
  load,
  onChange,
  onFixedItemsChange,
  plannedTrip,
  requiredFuelLb,
  onBalance,
  onResultsAt,
}: LoadEditorProps) {
  const { airframe } = performance;
  const units = useUnits();
  const { height } = useWindowDimensions();
  const [sheet, setSheet] = useState<WeightSheetProps>();
  const [unreadable, setUnreadable] = useState<string[]>([]);
  const onUnreadable = useCallback(
    (name: string, isUnreadable: boolean) =>
      setUnreadable((names) =>
        isUnreadable ? [...names, name] : names.filter((other) => other !== name),
      ),
    [],
  );
  const result = useMemo(
    () => weightAndBalance(airframe, aircraft, load, units),
    [airframe, aircraft, load, units],
  );
  const balance = result.success && unreadable.length === 0 ? result.data : undefined;
  useEffect(() => onBalance?.(balance), [balance, onBalance]);

  const editSeat = (seat: Seat) =>
    setSheet({
      title: seat.label,
      holds: seat.role === 'cargo' ? 'baggage' : 'person',
      ...seatLoad(load, seat),
      stationIn: seat.armIn,
      onSet: (weightLb, armIn) => onChange(withSeat(load, seat, weightLb, armIn)),
    });
  const editCompartment = (compartment: Compartment) =>
    setSheet({
      title: compartment.label,
      holds: 'baggage',
      weightLb: baggageLb(load, compartment.zone),
      armIn: compartment.armIn,
      onSet: (weightLb) => onChange(withBaggage(load, compartment, weightLb)),
    });
  const takeOffAction = (code: string) => {
    const item = balance?.items.find(({ id, unplaced }) => unplaced && code === `unplaced:${id}`);
    return item && { label: 'Take it off', onPress: () => onChange(withoutItem(load, item)) };
  };

  const shared = { aircraft, airframe, load };
  return (
    <>
      <LoadSummary balance={balance} />
      <Section flush label="Cabin: tap a seat">
        <CabinDiagram
          aircraft={aircraft}
          compartments={airframe.compartments}
          load={load}
          cgIn={balance?.points.takeoff.cgIn ?? undefined}
          onSeat={editSeat}
          onCompartment={editCompartment}
        />
      </Section>
      <LoadFields
        key={units.weight}
        {...shared}
        failure={result.success ? undefined : result.error}
        onChange={onChange}
        onFixedItemsChange={onFixedItemsChange}
        onUnreadable={onUnreadable}
        plannedTrip={plannedTrip}
      />
      {balance ? (
        <Stack gap="lg" onLayout={({ nativeEvent }) => onResultsAt?.(nativeEvent.layout.y)}>
          {balance.flags.map(({ code, level, message }) => (
            <Banner key={code} tone={level} message={message} action={takeOffAction(code)} />
          ))}
          <FixSection
            aircraft={aircraft}
            performance={performance}
            load={load}
            plannedTrip={plannedTrip}
            requiredFuelLb={requiredFuelLb}
            needed={!balance.withinLimits}
            onChange={onChange}
          />
          <Section label="CG envelope">
            <EnvelopeView envelope={airframe.envelope} balance={balance} units={units} />
          </Section>
          <RoomSection {...shared} />
          <Section label="Weight, arm and moment">
            <LoadingTable balance={balance} units={units} />
          </Section>
        </Stack>
      ) : (
        // A page that shrank would scroll the field away from under the typing.
        <View style={{ minHeight: height }}>
          <Banner
            tone="caution"
            message="Correct the field marked in red to see the envelope and the table."
          />
        </View>
      )}
      <Disclaimer sources={[balanceSource(performance)]} />
      {sheet && <WeightSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
