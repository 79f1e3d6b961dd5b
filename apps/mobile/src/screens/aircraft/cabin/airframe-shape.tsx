import { Ellipse, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../../theme/theme.ts';
import { HALF_WIDTH, NACELLE_X, stationY, type CabinPlan } from './cabin-plan.ts';

const W = HALF_WIDTH;
const SIDES = [1, -1];

/** The wings, which run out of the picture, each with its nacelle and propeller. */
export function Wings() {
  const { raised, outline } = usePalette();
  const [leading, trailing, propeller] = [stationY(172), stationY(262), stationY(108)];
  const nacelle = `M${NACELLE_X},${propeller - 16} c7,4 9,12 10,18 c12,14 15,44 15,${leading - propeller} V${trailing - 34} q0,34 -25,52 q-25,-18 -25,-52 V${leading + 2} c0,-${leading - propeller - 44} 3,-${leading - propeller - 14} 15,-${leading - propeller} c1,-6 3,-14 10,-18z`;
  return SIDES.map((side) => (
    <G key={side} transform={`scale(${side} 1)`}>
      <Path
        d={`M${W},${leading - 12} q6,12 24,12 H150 L400,${leading + 22} V${trailing - 44} L150,${trailing} H${W + 30} q-24,2 -30,30z`}
        fill={raised}
        fillOpacity={0.45}
        stroke={raised}
        strokeWidth={1.5}
      />
      <Path
        d={`M${W + 8},${trailing - 24} H150 L400,${trailing - 62}`}
        fill="none"
        stroke={raised}
      />
      <Ellipse cx={NACELLE_X} cy={propeller} rx={38} ry={3} fill={outline} opacity={0.55} />
      <Path d={nacelle} fill={raised} />
    </G>
  ));
}

/** The fuselage with its roof off: windscreen, panel, portholes, aisle, door and bulkheads. */
export function Fuselage({ plan: { bulkheadY, length } }: { plan: CabinPlan }) {
  const { ground, card, raised, outline, accentSoft, accent } = usePalette();
  const [panelY, partitionY] = [stationY(106), stationY(153)];
  const taperY = bulkheadY - 80;
  const half = (side: number) =>
    `M0,3 C${side * 26},3 ${side * W},46 ${side * W},${panelY + 36} V${taperY} Q${side * W},${bulkheadY - 24} ${side * (W - 16)},${length}`;
  const floor = `M${-(W - 18)},${panelY} Q${-(W - 7)},${panelY + 16} ${-(W - 7)},${panelY + 40} V${taperY} L${-(W - 14)},${bulkheadY} H${W - 14} L${W - 7},${taperY} V${panelY + 40} Q${W - 7},${panelY + 16} ${W - 18},${panelY}z`;
  const portholes: number[] = [];
  for (let y = stationY(176); y < bulkheadY - 140; y += 42) portholes.push(y);

  return (
    <>
      {SIDES.map((side) => (
        <Path key={side} d={`${half(side)} H${-side}V3z`} fill={raised} />
      ))}
      <Path d={floor} fill={card} />
      <Rect x={-7} y={partitionY} width={14} height={bulkheadY - partitionY} fill={ground} />
      <Rect x={-6} y={panelY} width={12} height={44} rx={3} fill={raised} />
      {SIDES.map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d={half(1)} fill="none" stroke={outline} strokeWidth={1.5} />
          <Path
            d={`M2,${panelY - 28} Q28,${panelY - 27} 42,${panelY - 15} L47,${panelY - 4} Q26,${panelY - 10} 2,${panelY - 10}z`}
            fill={accentSoft}
            stroke={accent}
            strokeOpacity={0.5}
          />
          <Path
            d={`M34,${panelY} v7 m-8,3 v-3 h16 v3`}
            fill="none"
            stroke={outline}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Line
            x1={12}
            x2={W - 7}
            y1={partitionY}
            y2={partitionY}
            stroke={raised}
            strokeWidth={4}
          />
          {portholes.map((y) => (
            <Rect
              key={y}
              x={W - 5.5}
              y={y - 8}
              width={4}
              height={16}
              rx={2}
              fill={accent}
              opacity={0.55}
            />
          ))}
        </G>
      ))}
      <Path
        d={`M${-W},${bulkheadY - 118} h-17 v40 h17 m-6,0 v-40 m-5.5,0 v40`}
        fill={ground}
        stroke={outline}
      />
    </>
  );
}
