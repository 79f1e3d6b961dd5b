import type { Seat, Variant } from '@turboprop/domain';
import { G } from 'react-native-svg';
import { Drawing } from '../../../components/plot.tsx';
import { Fuselage } from './airframe-shape.tsx';
import { planCabin } from './cabin-plan.ts';
import { SeatShape } from './seat-shape.tsx';

const HEIGHT = 112;

/** A small picture of a layout, nose to the left. */
export function CabinPreview({ variant, seats }: { variant: Variant; seats: readonly Seat[] }) {
  const plan = planCabin(variant, seats);
  return (
    <Drawing label={`Cabin with ${seats.map(({ label }) => label).join(', ')}`} height={HEIGHT}>
      {(width) => {
        const scale = Math.min(0.62, width / plan.length);
        return (
          <G
            transform={`translate(${(width - plan.length * scale) / 2} ${HEIGHT / 2}) rotate(-90) scale(${scale})`}
          >
            <Fuselage plan={plan} />
            {plan.seats.map((box) => (
              <SeatShape key={box.seat.seatId} box={box} loaded={false} />
            ))}
          </G>
        );
      }}
    </Drawing>
  );
}
