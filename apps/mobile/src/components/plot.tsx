import { layOutPlot, type PlotAxis, type PlotScales, type Shape } from '@turboprop/report/drawing';
import { createElement, useState, type ElementType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Line, Path, Polygon, Polyline, Text, type TextProps } from 'react-native-svg';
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

const ELEMENTS = {
  circle: Circle,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  text: DrawnText,
};

/** Shapes that the report's page draws too. */
export function Shapes({ shapes }: { shapes: Shape[] }) {
  return shapes.map(({ tag, text, ...attributes }, index) =>
    createElement(ELEMENTS[tag] as ElementType, { key: index, ...attributes }, text),
  );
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
  const palette = usePalette();
  return (
    <Drawing label={label} height={height}>
      {(width) => {
        const { frame, scales } = layOutPlot(x, y, { width, height, palette });
        return (
          <>
            <Shapes shapes={frame} />
            {children(scales)}
          </>
        );
      }}
    </Drawing>
  );
}
