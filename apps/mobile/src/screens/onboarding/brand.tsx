import { Circle, G, Line, Path } from 'react-native-svg';
import { Drawing } from '../../components/plot.tsx';
import { usePalette } from '../../theme/theme.ts';

/** A flight's side profile over mountains. */
export function Brand() {
  const { accent, accentSoft, raised, outline, ground } = usePalette();
  return (
    <Drawing label="A flight climbing over mountains, cruising and descending" height={150}>
      {(width) => {
        const x = (share: number) => 8 + share * (width - 16);
        const profile = `M${x(0)} 140 Q${x(0.12)} 60 ${x(0.3)} 30 L${x(0.68)} 30 L${x(1)} 140`;
        const ridge = [138, 126, 131, 104, 118, 88, 112, 99, 124, 117, 134, 138]
          .map((y, index) => `L${x((index + 1) / 13)} ${y}`)
          .join(' ');
        return (
          <G strokeLinejoin="round" strokeLinecap="round">
            <Path d={`${profile} Z`} fill={accentSoft} opacity={0.6} />
            {[8, 52, 74].map((y) => (
              <Line
                key={y}
                x1={x(0)}
                x2={x(1)}
                y1={y}
                y2={y}
                stroke={outline}
                strokeDasharray="2 8"
              />
            ))}
            <Path d={`M${x(0)} 140 ${ridge} L${x(1)} 140 Z`} fill={raised} stroke={outline} />
            <Path d={profile} fill="none" stroke={accent} strokeWidth={3} />
            {[
              [0, 140],
              [0.3, 30],
              [0.68, 30],
              [1, 140],
            ].map(([share, y]) => (
              <Circle
                key={share}
                cx={x(share!)}
                cy={y}
                r={5}
                fill={ground}
                stroke={accent}
                strokeWidth={3}
              />
            ))}
          </G>
        );
      }}
    </Drawing>
  );
}
