import { formatNumber } from '@turboprop/aero';
import { extent, nice, ticks } from 'd3-array';
import { Fragment, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Line, Text, type TextProps } from 'react-native-svg';
import { usePalette } from '../theme/theme.ts';

/** A drawing as wide as its parent. */
export function Drawing({
  label,
  height,
  children,
}: {
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}) {
  const [width, setWidth] = useState(296);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height, overflow: 'hidden' }}
      // A screen that is covered by another measures zero on the web.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

/** Text inside a drawing. */
export function DrawnText(props: TextProps) {
  const fontFamily = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' });
  return <Text fontSize={11} fontFamily={fontFamily} fill={usePalette().muted} {...props} />;
}

export interface PlotAxis {
  title: string;
  /** The axis grows to round figures that hold all of these. */
  values: readonly number[];
  format?: (value: number) => string;
}

export interface PlotScales {
  x: (value: number) => number;
  y: (value: number) => number;
  /** Pairs of values as an SVG `points` attribute. */
  points: (pairs: readonly (readonly [number, number])[]) => string;
}

const MARGIN = { left: 48, right: 18, top: 24, bottom: 36 };

function layOut({ values, format }: PlotAxis, from: number, to: number) {
  const [least = 0, most = 1] = extent(values);
  const count = 4;
  const [low, high] = least === most ? [least - 1, most + 1] : nice(least, most, count * 2);
  const marks = ticks(low, high, count);
  const digits = Math.max(0, -Math.floor(Math.log10((marks[1] ?? 1) - (marks[0] ?? 0)) + 1e-9));
  const scale = (value: number) => from + ((value - low) / (high - low)) * (to - from);
  const text = format ?? ((value: number) => formatNumber(value, { digits }));
  return { scale, marks: marks.map((value) => ({ at: scale(value), text: text(value) })) };
}

interface PlotProps {
  /** What the plot says, for a screen reader. */
  label: string;
  x: PlotAxis;
  y: PlotAxis;
  height?: number;
  children: (scales: PlotScales) => ReactNode;
}

/** Axes and a grid, in the units that the pilot sees. The children draw the SVG shapes. */
export function Plot({ label, x, y, height = 200, children }: PlotProps) {
  const { raised } = usePalette();
  const bottom = height - MARGIN.bottom;
  return (
    <Drawing label={label} height={height}>
      {(width) => {
        const right = width - MARGIN.right;
        const across = layOut(x, MARGIN.left, right);
        const up = layOut(y, bottom, MARGIN.top);
        return (
          <>
            {up.marks.map(({ at, text }) => (
              <Fragment key={at}>
                <Line x1={MARGIN.left} x2={right} y1={at} y2={at} stroke={raised} />
                <DrawnText x={MARGIN.left - 6} y={at + 4} textAnchor="end">
                  {text}
                </DrawnText>
              </Fragment>
            ))}
            {across.marks.map(({ at, text }) => (
              <Fragment key={at}>
                <Line x1={at} x2={at} y1={MARGIN.top} y2={bottom} stroke={raised} />
                <DrawnText x={at} y={bottom + 15} textAnchor="middle">
                  {text}
                </DrawnText>
              </Fragment>
            ))}
            <DrawnText x={0} y={11}>
              {y.title}
            </DrawnText>
            <DrawnText x={(MARGIN.left + right) / 2} y={height - 3} textAnchor="middle">
              {x.title}
            </DrawnText>
            {children({
              x: across.scale,
              y: up.scale,
              points: (pairs) =>
                pairs.map(([a, b]) => `${across.scale(a)},${up.scale(b)}`).join(' '),
            })}
          </>
        );
      }}
    </Drawing>
  );
}
