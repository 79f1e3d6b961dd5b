import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  RasterDemSource,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
  Terrain,
  type LineLayerStyle,
} from '@rnmapbox/maps';
import { RAD_PER_DEG } from '@turboprop/aero';
import type { ReportProfile } from '@turboprop/domain';
import { memo, useCallback, useEffect, useState } from 'react';
import { useScenery } from '../../../theme/scenery.ts';
import type { FlightViewProps } from '../flight-path.ts';
import { aircraftShape, routeShape, stopsShape } from './shapes.ts';

const STYLE_URL = 'mapbox://styles/mapbox/satellite-streets-v12';
const TERRAIN_URL = 'mapbox://mapbox.mapbox-terrain-dem-v1';
const TERRAIN_STYLE = { exaggeration: 2 };
const ZOOM_AT_EQUATOR = 8.3;
const LOAD_TIMEOUT_MS = 15_000;

/** From off the course, the climb and the descent show as slopes. */
const CAMERA_OFF_COURSE_DEG = 30;

/** At the planned altitude above the sea, stretched as much as the terrain is. */
const ALOFT: LineLayerStyle = {
  lineElevationReference: 'sea',
  lineElevationGroundScale: 1,
  lineZOffset: [
    '+',
    ['get', 'fromM'],
    ['*', ['line-progress'], ['-', ['get', 'toM'], ['get', 'fromM']]],
  ],
  lineCap: 'round',
};

/** The token comes first: on Android, turning telemetry off makes a map, which needs one. */
export async function startMapbox(token: string): Promise<void> {
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

const Route = memo(function Route({ profile }: { profile: ReportProfile }) {
  const { route, aircraft, outline } = useScenery();
  return (
    <>
      <RasterDemSource id="terrain" url={TERRAIN_URL} tileSize={514} maxZoomLevel={14}>
        <Terrain style={TERRAIN_STYLE} />
      </RasterDemSource>
      {/* `line-progress` needs line metrics, and no tolerance keeps the short stretches of a climb. */}
      <ShapeSource id="route" shape={routeShape(profile)} lineMetrics tolerance={0}>
        <LineLayer id="track" style={{ lineColor: outline, lineOpacity: 0.5, lineWidth: 2 }} />
        <LineLayer id="route-aloft" style={{ ...ALOFT, lineColor: route, lineWidth: 4 }} />
      </ShapeSource>
      <ShapeSource id="stops" shape={stopsShape(profile)}>
        <CircleLayer id="stop-marks" style={{ circleColor: route, circleRadius: 5 }} />
        <SymbolLayer
          id="stop-names"
          style={{
            textField: ['get', 'name'],
            textAnchor: 'top',
            textOffset: [0, 0.6],
            textColor: aircraft,
            textHaloColor: outline,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </>
  );
});

export interface MapboxViewProps extends FlightViewProps {
  onFailure: () => void;
}

export function MapboxView({ profile, aircraft, height, onFailure }: MapboxViewProps) {
  const scenery = useScenery();
  // A connection that hangs raises no error.
  const [loaded, setLoaded] = useState(false);
  // A handler that changed with each frame would be registered with the native map each time.
  const onLoaded = useCallback(() => setLoaded(true), []);
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(onFailure, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded, onFailure]);
  const view = {
    centerCoordinate: [aircraft.lon, aircraft.lat],
    heading: aircraft.courseDeg - CAMERA_OFF_COURSE_DEG,
    pitch: 68,
    // Mercator magnifies toward the poles.
    zoomLevel: ZOOM_AT_EQUATOR + Math.log2(Math.max(0.1, Math.cos(aircraft.lat * RAD_PER_DEG))),
  };

  return (
    <MapView
      testID="map"
      style={{ height }}
      styleURL={STYLE_URL}
      // The globe cannot draw raised lines.
      projection="mercator"
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onDidFinishLoadingStyle={onLoaded}
      onMapLoadingError={onFailure}
    >
      <Camera {...view} defaultSettings={view} animationMode="none" animationDuration={0} />
      <Route profile={profile} />
      <ShapeSource id="aircraft" shape={aircraftShape(aircraft)} lineMetrics tolerance={0}>
        <LineLayer
          id="aircraft-aloft"
          style={{ ...ALOFT, lineColor: scenery.aircraft, lineWidth: 5 }}
        />
      </ShapeSource>
    </MapView>
  );
}
