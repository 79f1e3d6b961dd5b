import { formatQuantity, quantityParts, scaleOf } from '@turboprop/aero';
import { baggageLb, holdsBaggage, seatLoad, type Compartment } from '@turboprop/calculators';
import type { AircraftConfig, Load, Seat } from '@turboprop/domain';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path } from 'react-native-svg';
import { Tap } from '../../../components/action.tsx';
import { Drawing, DrawnText } from '../../../components/plot.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { usePalette } from '../../../theme/theme.ts';
import { Fuselage, Wings } from './airframe-shape.tsx';
import { planCabin, stationY, type Box } from './cabin-plan.ts';
import { BayShape, SeatShape } from './seat-shape.tsx';

interface CabinDiagramProps {
  aircraft: AircraftConfig;
  compartments: readonly Compartment[];
  load: Load;
  /** Marked in the aisle. */
  cgIn: number | undefined;
  onSeat: (seat: Seat) => void;
  onCompartment: (compartment: Compartment) => void;
}

const TOP = 10;
const RULER = { in: [100, 150, 200, 250, 300, 350], mm: [3000, 4000, 5000, 6000, 7000, 8000] };

/** A place's name, with its weight under it once it is loaded. */
function Caption({ x, y, name, weight }: { x: number; y: number; name: string; weight?: string }) {
  const { onAccent, text } = usePalette();
  const common = { x, textAnchor: 'middle', fill: weight ? onAccent : text } as const;
  return (
    <>
      <DrawnText {...common} y={weight ? y - 5 : y + 4} fontSize={weight ? 10 : 11}>
        {name}
      </DrawnText>
      {weight && (
        <DrawnText {...common} y={y + 10} fontSize={14} fontWeight="700">
          {weight}
        </DrawnText>
      )}
    </>
  );
}

/** What fits on the cushion: "1L" for Seat 1L, "Toilet" for Toilet seat. */
const shortName = (label: string, { width }: Box) =>
  label.replace(/^(Seat|Stretcher) (?=\w)| seat$/g, '').slice(0, Math.floor(width / 7));

/** The cabin from above, nose up, with each seat and hold at its station and ready to tap. */
export function CabinDiagram({
  aircraft,
  compartments,
  load,
  cgIn,
  onSeat,
  onCompartment,
}: CabinDiagramProps) {
  const units = useUnits();
  const { outline, text, card } = usePalette();
  const arm = scaleOf('arm', units);
  const seats = aircraft.seats.map((seat) => ({ ...seat, armIn: seatLoad(load, seat).armIn }));
  const plan = planCabin(aircraft.variant, seats, compartments);
  const fitted = ({ seatId }: Seat) => aircraft.seats.find((seat) => seat.seatId === seatId)!;
  const figure = (lb: number) => (lb > 0 ? quantityParts(lb, 'weight', units).value : undefined);

  const target = (
    { x, y, width, height }: Box,
    label: string,
    weightLb: number,
    onPress: () => void,
  ) => (
    <Tap
      key={`${x} ${y}`}
      aria-label={`${label}: ${weightLb > 0 ? formatQuantity(weightLb, 'weight', units) : 'empty'}`}
      onPress={onPress}
      style={[
        styles.target,
        { marginLeft: x - width / 2, top: TOP + y - height / 2, width, height },
      ]}
    />
  );

  return (
    <View>
      <Drawing label="The cabin from above" height={TOP + plan.length}>
        {(width) => (
          <G transform={`translate(${width / 2} ${TOP})`}>
            <Wings />
            <Fuselage plan={plan} />
            <G transform={`translate(${-width / 2} 0)`}>
              <DrawnText x={6} y={14} fontSize={10}>
                {`Station (${arm.unit})`}
              </DrawnText>
              {RULER[units.arm ?? 'in'].map(arm.store).map((armIn) => (
                <Fragment key={armIn}>
                  <Line x1={0} x2={4} y1={stationY(armIn)} y2={stationY(armIn)} stroke={outline} />
                  <DrawnText x={6} y={stationY(armIn) + 3.5} fontSize={10}>
                    {Math.round(arm.show(armIn))}
                  </DrawnText>
                </Fragment>
              ))}
            </G>
            {plan.holds.map((box) => {
              const { zone, label, maxLb } = box.compartment;
              const lb = baggageLb(load, zone);
              return (
                <Fragment key={`${zone} ${box.x}`}>
                  <BayShape box={box} loaded={lb > 0} overloaded={lb > maxLb} />
                  <Caption
                    x={box.x}
                    y={box.y}
                    name={box.inWing ? 'Locker' : label.slice(0, 16)}
                    weight={figure(box.inWing ? lb / 2 : lb)}
                  />
                </Fragment>
              );
            })}
            {plan.seats.map((box) => {
              const { seatId, label, role, facesAft } = box.seat;
              const { weightLb } = seatLoad(load, fitted(box.seat));
              const offBackrest = role === 'cargo' ? 0 : facesAft ? 4 : -4;
              return (
                <Fragment key={seatId}>
                  <SeatShape box={box} loaded={weightLb > 0} />
                  <Caption
                    x={box.x}
                    y={box.y + offBackrest}
                    name={holdsBaggage(load, box.seat) ? 'Bags' : shortName(label, box)}
                    weight={figure(weightLb)}
                  />
                </Fragment>
              );
            })}
            {cgIn !== undefined && (
              <G transform={`translate(0 ${stationY(cgIn)})`}>
                <Circle r={6} fill={card} stroke={text} />
                <Path d="M0,0v-6a6,6 0 0 1 6,6zM0,0v6a6,6 0 0 1 -6,-6z" fill={text} />
              </G>
            )}
          </G>
        )}
      </Drawing>
      {plan.seats.map((box) => {
        const seat = fitted(box.seat);
        return target(box, seat.label, seatLoad(load, seat).weightLb, () => onSeat(seat));
      })}
      {plan.holds.map((box) => {
        const { compartment, inWing, x } = box;
        const label = inWing
          ? `${compartment.label}, from the ${x < 0 ? 'left' : 'right'}`
          : compartment.label;
        return target(box, label, baggageLb(load, compartment.zone), () =>
          onCompartment(compartment),
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: '50%', borderRadius: 8 },
});
