import { formatLevel, formatNumber } from '@turboprop/aero';
import type { ProfilePoint, TerrainPoint } from '@turboprop/planner';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { usePalette } from '../theme/theme.ts';
import { DrawnText, Plot } from './plot.tsx';

type Place = Pick<ProfilePoint, 'nm' | 'altitudeFt'>;

interface SideProfileProps {
  /** A `PlannedFlight` fits. */
  profile: {
    points: readonly Place[];
    topOfClimb: Place;
    topOfDescent: Place;
    terrain: readonly TerrainPoint[];
  };
  /** Where the aircraft is during a playback. */
  position?: Place;
  height?: number;
}

/** Leaves room above the cruise for the labels. */
const HEADROOM = 1.12;

/** A flight seen from the side, over the mean ground and the highest ground within 4 nm. */
export function SideProfile({ profile, position, height }: SideProfileProps) {
  const { points, topOfClimb, topOfDescent, terrain } = profile;
  const palette = usePalette();
  const routeNm = points[points.length - 1]!.nm;
  const floorFt = Math.min(0, ...terrain.map((point) => point.groundFt));
  const highestFt = Math.max(...terrain.map((point) => point.highestFt));
  const ground = (surface: 'groundFt' | 'highestFt'): [number, number][] => [
    [0, floorFt],
    ...terrain.map((point): [number, number] => [point.nm, point[surface]]),
    [routeNm, floorFt],
  ];
  const marks = [
    { place: topOfClimb, text: 'TOC', anchor: 'end' },
    { place: topOfDescent, text: 'TOD', anchor: 'start' },
  ] as const;
  const where = ({ nm, altitudeFt }: Place) => `${formatLevel(altitudeFt)}, ${formatNumber(nm)} nm`;

  return (
    <Plot
      label={`Side profile. Top of climb at ${where(topOfClimb)}. Top of descent at ${where(topOfDescent)}. Terrain up to about ${formatNumber(highestFt, { round: 'up', step: 100 })} ft.`}
      height={height}
      x={{ title: 'Distance (nm)', values: [0, routeNm] }}
      y={{ title: 'Altitude (ft)', values: [floorFt, topOfDescent.altitudeFt * HEADROOM] }}
    >
      {({ x, y, points: line }) => (
        <>
          <Polygon points={line(ground('highestFt'))} fill={palette.terrain} fillOpacity={0.45} />
          <Polygon points={line(ground('groundFt'))} fill={palette.terrain} />
          <Polyline
            points={line(points.map((point) => [point.nm, point.altitudeFt]))}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {marks.map(({ place, text }) => (
            <Circle
              key={text}
              cx={x(place.nm)}
              cy={y(place.altitudeFt)}
              r={4}
              fill={palette.card}
              stroke={palette.accent}
              strokeWidth={2}
            />
          ))}
          {marks.map(({ place, text, anchor }) => (
            <DrawnText
              key={text}
              x={x(place.nm)}
              y={y(place.altitudeFt) - 9}
              // Close together, the labels lean apart.
              textAnchor={x(topOfDescent.nm) - x(topOfClimb.nm) < 32 ? anchor : 'middle'}
              fill={palette.text}
            >
              {text}
            </DrawnText>
          ))}
          {position && (
            <>
              <Line
                x1={x(position.nm)}
                x2={x(position.nm)}
                y1={y(floorFt)}
                y2={y(position.altitudeFt)}
                stroke={palette.text}
                strokeDasharray="3 3"
              />
              <Circle cx={x(position.nm)} cy={y(position.altitudeFt)} r={6} fill={palette.text} />
            </>
          )}
        </>
      )}
    </Plot>
  );
}
