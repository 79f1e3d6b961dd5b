import { formatQuantity, scaleOf } from '@turboprop/aero';
import { COLUMNS, type Curve } from '@turboprop/tables';
import { Circle, Line } from 'react-native-svg';
import { Plot } from '../../../components/plot.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { usePalette } from '../../../theme/theme.ts';

/** One output along one axis of a table, with the pilot's point on it. A blank breaks the line. */
export function CurveChart({ curve }: { curve: Curve }) {
  const units = useUnits();
  const { accent, muted, card } = usePalette();
  const [across, up] = [COLUMNS[curve.axis], COLUMNS[curve.output]];
  const [xScale, yScale] = [scaleOf(across.quantity, units), scaleOf(up.quantity, units)];
  // The point is one of the line's own, so that it stays on the line next to a cut edge.
  const points = [...curve.points.filter(({ x }) => x !== curve.at.x), curve.at]
    .sort((a, b) => a.x - b.x)
    .map(({ x, y }) => (y === null ? null : { x: xScale.show(x), y: yScale.show(y) }));
  const drawn = points.filter((point) => point !== null);
  const at = { x: xScale.show(curve.at.x), y: yScale.show(curve.at.y) };
  const reading = `${formatQuantity(curve.at.y, up.quantity, units)} at ${formatQuantity(curve.at.x, across.quantity, units)}`;
  return (
    <Plot
      label={`${up.label} against ${across.label}: ${reading}`}
      height={170}
      x={{ title: `${across.label}, ${xScale.unit}`, values: drawn.map(({ x }) => x) }}
      y={{ title: `${up.label}, ${yScale.unit}`, values: drawn.map(({ y }) => y) }}
    >
      {({ x, y }) => (
        <>
          {points.map((point, index) => {
            const next = points[index + 1];
            if (!point || !next) return null;
            const ends = { x1: x(point.x), y1: y(point.y), x2: x(next.x), y2: y(next.y) };
            return (
              <Line key={index} {...ends} stroke={muted} strokeWidth={2} strokeLinecap="round" />
            );
          })}
          <Circle cx={x(at.x)} cy={y(at.y)} r={6} fill={accent} stroke={card} strokeWidth={2} />
        </>
      )}
    </Plot>
  );
}
