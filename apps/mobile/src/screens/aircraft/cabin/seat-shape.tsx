import type { Seat } from '@turboprop/domain';
import { G, Rect } from 'react-native-svg';
import { usePalette } from '../../../theme/theme.ts';
import type { Box } from './cabin-plan.ts';

/** A marked-out patch of floor, for cargo or baggage. */
export function BayShape({
  box: { x, y, width, height },
  loaded,
  overloaded,
}: {
  box: Box;
  loaded: boolean;
  overloaded?: boolean;
}) {
  const { accent, danger, ground, outline } = usePalette();
  return (
    <Rect
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      rx={8}
      fill={overloaded ? danger : loaded ? accent : ground}
      stroke={loaded ? undefined : outline}
      strokeDasharray="4 3"
    />
  );
}

/** A chair, a stretcher or a cargo bay from above. */
export function SeatShape({ box, loaded }: { box: Box & { seat: Seat }; loaded: boolean }) {
  const { accent, accentSoft, card, outline } = usePalette();
  const { x, y, width, height, seat } = box;
  if (seat.role === 'cargo') return <BayShape box={box} loaded={loaded} />;
  const [left, top] = [-width / 2, -height / 2];
  const cushion = { fill: loaded ? accent : accentSoft, stroke: card };
  const frame = { fill: loaded ? accent : outline, stroke: card };
  return (
    <G transform={`translate(${x} ${y}) scale(1 ${seat.facesAft ? -1 : 1})`}>
      {seat.role === 'stretcher' ? (
        <>
          <Rect x={left} y={top + 22} width={width} height={height - 44} rx={3} {...frame} />
          <Rect x={left + 4} y={top} width={width - 8} height={height} rx={9} {...cushion} />
          <Rect x={-13} y={top + 6} width={26} height={15} rx={6} fill={card} />
        </>
      ) : (
        <>
          <Rect x={left - 1} y={top + 9} width={width + 2} height={height - 15} rx={3} {...frame} />
          <Rect x={left + 4} y={top} width={width - 8} height={height - 4} rx={8} {...cushion} />
          <Rect x={left + 2} y={-top - 9} width={width - 4} height={9} rx={4.5} {...frame} />
        </>
      )}
    </G>
  );
}
