import { formatNumber } from '@turboprop/aero';
import {
  crossSection,
  filingRules,
  describeChoice,
  levelName,
  type FlightProfile,
  type TerrainPoint,
  type Trip,
} from '@turboprop/planner';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card, Row, Stack } from '../../components/layout.tsx';
import { Drawing, Shapes } from '../../components/plot.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE, usePalette, useWide } from '../../theme/theme.ts';
import { windWords } from './figures.ts';
import { drawRouteView, type RouteView } from './picture-shapes.ts';

interface RoutePictureProps {
  trip: Trip;
  ground: TerrainPoint[];
  profile: FlightProfile | undefined;
}

function describe({ trip, profile }: RoutePictureProps, { slices }: RouteView): string {
  const feet = (ft: number) => `${formatNumber(ft, { step: 100 })} ft`;
  const icing = slices.flatMap((slice) => slice.icingFt ?? []);
  const ceilings = slices.flatMap((slice) => slice.oneEngineCeilingFt ?? []);
  return [
    'The route from the side',
    profile &&
      `${describeChoice(profile.flight, trip.survey)}, with ${windWords(profile.flight.headwindKt).full}`,
    `Terrain up to about ${feet(trip.survey.highestFt)}`,
    icing.length > 0 &&
      `Icing temperatures from ${feet(Math.min(...icing))} to ${feet(Math.max(...icing))}`,
    ceilings.length > 0 && `One-engine ceiling from ${feet(Math.min(...ceilings))}`,
  ]
    .filter(Boolean)
    .join('. ');
}

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={14} height={10}>
        {children}
      </Svg>
      <Words size="small" style={styles.key}>
        {label}
      </Words>
    </Row>
  );
}

/** The one picture that explains the answer. */
export function RoutePicture(props: RoutePictureProps) {
  const { trip, ground, profile } = props;
  const palette = usePalette();
  const height = useWide() ? 300 : 196;
  const view = useMemo((): RouteView => {
    const { legs } = trip.survey.route;
    const top = profile?.topOfDescent;
    const levelFrom = profile?.points.find(({ altitudeFt }) => altitudeFt === top!.altitudeFt);
    return {
      slices: crossSection(trip, profile?.points),
      ground,
      path: profile?.points ?? [],
      label: top && {
        nm: (levelFrom!.nm + top.nm) / 2,
        altitudeFt: top.altitudeFt,
        text: levelName(trip.survey, top.altitudeFt),
      },
      unassuredFt:
        profile && !profile.flight.tags.includes('terrain')
          ? undefined
          : filingRules(trip).assuredFt,
      from: trip.survey.aloft ? 'Now' : (legs[0]!.from.name ?? ''),
      to: legs[legs.length - 1]!.to.name ?? '',
    };
  }, [trip, ground, profile]);

  return (
    <Card flush>
      <Stack gap="xs" style={styles.frame}>
        <Drawing label={describe(props, view)} height={height}>
          {(width) => <Shapes shapes={drawRouteView(view, { width, height, palette })} />}
        </Drawing>
        <Row wrap gap="sm" aria-hidden style={styles.keys}>
          {trip.air.source !== 'none' && (
            <>
              <Key label="Head">
                <Rect width={14} height={10} rx={2} fill={palette.headwind} fillOpacity={0.7} />
              </Key>
              <Key label="Tail, kt">
                <Rect width={14} height={10} rx={2} fill={palette.tailwind} fillOpacity={0.7} />
              </Key>
            </>
          )}
          <Key label="Icing">
            {[2, 7, 12].map((x) => (
              <Line
                key={x}
                x1={x}
                x2={x}
                y1={0}
                y2={10}
                stroke={palette.muted}
                strokeDasharray="1.5 2.5"
              />
            ))}
          </Key>
          <Key label="One-engine ceiling">
            <Line
              x1={0}
              x2={14}
              y1={5}
              y2={5}
              stroke={palette.muted}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          </Key>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACE.sm },
  keys: { justifyContent: 'center', rowGap: 0 },
  key: { fontSize: 12 },
});
