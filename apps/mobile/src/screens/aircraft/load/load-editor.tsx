import {
  balanceSource,
  baggageLb,
  holdsBaggage,
  seatArmDoubt,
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
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/banner.tsx';
import { Disclaimer } from '../../../components/disclaimer.tsx';
import { Section } from '../../../components/layout.tsx';
import { Panes } from '../../../components/panes.tsx';
import { ScrollTarget } from '../../../components/scroll-target.tsx';
import { useLeaveGuard } from '../../../components/use-leave-guard.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useWide } from '../../../theme/theme.ts';
import { CabinDiagram } from '../cabin/cabin-diagram.tsx';
import { EnvelopeView } from './envelope-view.tsx';
import { FixSection } from './fix-section.tsx';
import { LoadFields } from './load-fields.tsx';
import { LoadSummary, PinnedSummary } from './load-summary.tsx';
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
  /** What stands above the cabin, such as the choice of aircraft. */
  header?: ReactNode;
}

/** The whole of weight and balance, which takes the rest of its `Screen`. Its scroll targets are `top`, `cabin`, `fuel` and `results`. */
export function LoadEditor({
  aircraft,
  performance,
  load,
  onChange,
  onFixedItemsChange,
  plannedTrip,
  requiredFuelLb,
  onBalance,
  header,
}: LoadEditorProps) {
  const { airframe } = performance;
  const units = useUnits();
  const { height } = useWindowDimensions();
  const wide = useWide();
  const [sheet, setSheet] = useState<WeightSheetProps>();
  const [unsettled, setUnsettled] = useState<Record<string, string | undefined>>({});
  const onUnsettled = useCallback(
    (name: string, outcome: string | undefined) =>
      setUnsettled((all) => ({ ...all, [name]: outcome })),
    [],
  );
  const outcomes = Object.values(unsettled).filter(Boolean);
  useLeaveGuard(outcomes.length > 0, {
    title: 'Leave a field unfinished?',
    message: outcomes.join('\n'),
    confirmLabel: 'Leave',
  });
  const result = useMemo(
    () => weightAndBalance(airframe, aircraft, load, units),
    [airframe, aircraft, load, units],
  );
  const balance = result.success && outcomes.length === 0 ? result.data : undefined;
  useEffect(() => onBalance?.(balance), [balance, onBalance]);

  function editSeat(seat: Seat) {
    const isBaggage = holdsBaggage(load, seat);
    setSheet({
      title: seat.label,
      holds: seat.role === 'cargo' || isBaggage ? 'baggage' : 'person',
      takesEither: seat.role === 'passenger',
      ...seatLoad(load, seat),
      stationIn: seat.armIn,
      doubtArm: (armIn) => seatArmDoubt(seat.label, armIn, aircraft.variant, units),
      onSet: (weightLb, armIn, holds) =>
        onChange(
          withSeat(load, seat, weightLb, armIn, holds === 'baggage' && seat.role !== 'cargo'),
        ),
    });
  }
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
  const envelope = balance && (
    <Section label="CG envelope">
      <EnvelopeView envelope={airframe.envelope} balance={balance} units={units} />
    </Section>
  );
  const results = balance ? (
    <>
      {wide && envelope}
      <ScrollTarget name="results">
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
        {!wide && envelope}
        <RoomSection {...shared} />
      </ScrollTarget>
      <Section label="Weight, arm and moment">
        <LoadingTable balance={balance} units={units} />
      </Section>
    </>
  ) : (
    // A page that shrank would scroll the field away from under the typing.
    <View style={!wide && { minHeight: height }}>
      <Banner
        tone="caution"
        message="Correct the field marked in red to see the envelope and the table."
      />
    </View>
  );

  return (
    <>
      <Panes
        pinned={<PinnedSummary balance={balance} envelope={airframe.envelope} />}
        aside={
          <>
            {wide && <LoadSummary balance={balance} />}
            {results}
            <Disclaimer sources={[balanceSource(performance)]} />
          </>
        }
      >
        {header && <ScrollTarget name="top">{header}</ScrollTarget>}
        <ScrollTarget name="cabin">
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
        </ScrollTarget>
        <LoadFields
          key={units.weight}
          {...shared}
          failure={result.success ? undefined : result.error}
          onChange={onChange}
          onFixedItemsChange={onFixedItemsChange}
          onUnsettled={onUnsettled}
          plannedTrip={plannedTrip}
        />
      </Panes>
      {sheet && <WeightSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
