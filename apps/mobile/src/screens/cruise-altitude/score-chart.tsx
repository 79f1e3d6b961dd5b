import { formatLevel } from '@turboprop/aero';
import type { CruiseChoice } from '@turboprop/domain';
import { isAssignable, type Flight } from '@turboprop/planner';
import { Circle, Polyline } from 'react-native-svg';
import { DrawnText, Plot } from '../../components/plot.tsx';
import { usePalette } from '../../theme/theme.ts';
import { isSameChoice } from './figures.ts';

interface ScoreChartProps {
  /** Best first. */
  options: readonly Flight[];
  choice: CruiseChoice | undefined;
}

const thousands = (flight: Flight) => flight.altitudeFt / 1000;

export function ScoreChart({ options, choice }: ScoreChartProps) {
  const { accent, card, good, text } = usePalette();
  const best = options[0]!;
  const chosen = options.find((flight) => isSameChoice(flight, choice));
  const rising = [...options].sort((a, b) => a.altitudeFt - b.altitudeFt);
  const scores = rising.map((flight) => flight.score);
  // Keeps the best point's ring off the axis and its labels.
  const footroom = (Math.max(...scores) - best.score) / 12;
  const level = formatLevel(best.altitudeFt);
  return (
    <Plot
      label={`Score against altitude. It is lowest at ${level}.`}
      x={{ title: 'Altitude (1,000 ft)', values: rising.map(thousands) }}
      y={{ title: 'Score', values: [best.score - footroom, ...scores] }}
    >
      {({ x, y, points }) => {
        const centre = (flight: Flight) => ({ cx: x(thousands(flight)), cy: y(flight.score) });
        return (
          <>
            <Polyline
              points={points(rising.map((flight) => [thousands(flight), flight.score]))}
              fill="none"
              stroke={accent}
              strokeWidth={2}
            />
            {rising.map((flight) => {
              const color = flight === best ? good : accent;
              return (
                <Circle
                  key={flight.altitudeFt}
                  {...centre(flight)}
                  r={flight === best ? 5 : 3}
                  fill={isAssignable(flight) ? color : card}
                  stroke={color}
                  strokeWidth={flight === best ? 2.5 : 1.5}
                />
              );
            })}
            {chosen && <Circle {...centre(chosen)} r={9} fill="none" stroke={text} />}
            <DrawnText x={centre(best).cx} y={centre(best).cy - 14} textAnchor="middle" fill={good}>
              {level}
            </DrawnText>
          </>
        );
      }}
    </Plot>
  );
}
