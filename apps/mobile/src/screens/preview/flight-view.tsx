import { ok } from '@turboprop/domain';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Awaiting, Loading } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useCycle } from '../../hooks/use-cycle.ts';
import { SPACE } from '../../theme/theme.ts';
import type { FlightViewProps } from './flight-path.ts';
import { loadMapView } from './mapbox/load-map-view';
import { ReliefView } from './relief/relief-view.tsx';

const LEAST_HEIGHT = 180;

function BundledTerrain(props: FlightViewProps) {
  const cycle = useCycle();
  const terrain = useAsync(useCallback(() => cycle.terrain().then(ok), [cycle]));
  return (
    <Awaiting state={terrain} label="Loading terrain">
      {(data) => <ReliefView {...props} terrain={data} />}
    </Awaiting>
  );
}

/** The map where there is one and it loads; otherwise the terrain that the app carries. It fills its parent. */
export function FlightView(flight: Omit<FlightViewProps, 'height'>) {
  const [height, setHeight] = useState(LEAST_HEIGHT);
  const props = { ...flight, height };
  const online = useOnline();
  const { result, retry } = useAsync(loadMapView);
  const [tilesFailed, setTilesFailed] = useState(false);
  const onFailure = useCallback(() => setTilesFailed(true), []);
  const MapView = result?.success && online && !tilesFailed ? result.data : null;
  const failed = tilesFailed || result?.success === false;
  return (
    <View style={styles.fill}>
      <View
        style={styles.view}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      >
        <View style={styles.picture}>
          {!result ? (
            <Loading label="Loading terrain" />
          ) : MapView ? (
            <MapView {...props} onFailure={onFailure} />
          ) : (
            <BundledTerrain {...props} />
          )}
        </View>
      </View>
      {failed && (
        <Row style={styles.notice}>
          <Grow>
            <Words size="small">The map did not load. This is the app’s own terrain.</Words>
          </Grow>
          <Action
            kind="quiet"
            label="Retry"
            onPress={() => {
              setTilesFailed(false);
              retry();
            }}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  view: { flexGrow: 1, minHeight: LEAST_HEIGHT },
  // Out of the flow, so that the picture's last size does not hold its frame open.
  picture: { position: 'absolute', inset: 0, justifyContent: 'center' },
  notice: { paddingLeft: SPACE.md },
});
