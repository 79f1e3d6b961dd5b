import { formatQuantity } from '@turboprop/aero';
import { ok, type Waypoint } from '@turboprop/domain';
import { drawRouteMap, LABEL_HEIGHT, loadAtlas, type Atlas } from '@turboprop/route/map';
import { Fragment, useMemo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Card } from '../../components/layout.tsx';
import { Drawing, DrawnText } from '../../components/plot.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { SPACE, usePalette } from '../../theme/theme.ts';

interface RouteMapProps {
  /** From the departure to the destination. */
  points: readonly Waypoint[];
  height: number;
}

const openAtlas = () => loadAtlas().then(ok);

/** The route is drawn at once, and the land under it when that has loaded. */
const NO_LAND: Atlas = { land: [], stateLines: [] };

function Layers({ points, atlas, width, height }: RouteMapProps & { atlas: Atlas; width: number }) {
  const { accent, accentSoft, card, outline, text, muted } = usePalette();
  const units = useUnits();
  // By value, since typing a route makes a new list of the same points on most keystrokes.
  const places = JSON.stringify(points);
  const { land, stateLines, route, marks, scaleBar } = useMemo(
    () => drawRouteMap(JSON.parse(places), atlas, { width, height }),
    [places, atlas, width, height],
  );
  const barY = height - SPACE.sm;
  return (
    <>
      <Rect width={width} height={height} fill={atlas === NO_LAND ? card : accentSoft} />
      <Path
        testID="land"
        d={land}
        fill={card}
        stroke={outline}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path d={stateLines} fill="none" stroke={outline} strokeWidth={0.5} strokeOpacity={0.7} />
      <Path d={route} fill="none" stroke={accent} strokeWidth={3} strokeLinejoin="round" />
      {marks.map(({ x, y, isEnd, label }, index) => (
        <Fragment key={index}>
          <Circle
            cx={x}
            cy={y}
            r={isEnd ? 5 : 3}
            fill={isEnd ? accent : card}
            stroke={isEnd ? card : accent}
            strokeWidth={1.5}
          />
          {label && (
            <DrawnText
              x={label.x}
              y={label.y}
              textAnchor="middle"
              fontSize={LABEL_HEIGHT}
              fontWeight={isEnd ? '700' : '400'}
              fill={text}
            >
              {label.text}
            </DrawnText>
          )}
        </Fragment>
      ))}
      <Path d={`M${SPACE.md},${barY - 4}v4h${scaleBar.width}v-4`} fill="none" stroke={muted} />
      <DrawnText x={SPACE.md + 4} y={barY - 5}>
        {formatQuantity(scaleBar.nm, 'distance', units, { digits: 0 })}
      </DrawnText>
    </>
  );
}

/** The route over coasts and borders. It needs no connection. */
export function RouteMap({ points, height }: RouteMapProps) {
  const { result } = useAsync(openAtlas);
  const atlas = result?.success ? result.data : NO_LAND;
  return (
    <Card flush>
      <Drawing
        label={`Map of the route from ${points[0]!.name} to ${points.at(-1)!.name}`}
        height={height}
      >
        {(width) => <Layers {...{ points, atlas, width, height }} />}
      </Drawing>
    </Card>
  );
}
