import { memo, useId, useMemo } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useScenery, type Scenery } from '../../../theme/scenery.ts';
import { FAR_NM, nearestNm, project, type Camera } from './camera.ts';
import { cutSlice } from './slice.ts';
import type { World } from './world.ts';

/** Slices lie closer together near the camera. Each band keeps those of the band behind it. */
const BANDS = [
  { beyondNm: 170, apartNm: 6 },
  { beyondNm: 105, apartNm: 3 },
  { beyondNm: 62, apartNm: 1.5 },
  { beyondNm: 0, apartNm: 0.75 },
];
/** A slice is cut again only when the view has moved this far sideways. */
const SIDEWAYS_NM = 20;
const CLEAR_NM = 70;
const HAZE_STEPS = 25;

interface SliceShapeProps {
  world: World;
  scenery: Scenery;
  z: number;
  left: number;
  right: number;
  haze: number;
}

const SliceShape = memo(function SliceShape({
  world,
  scenery,
  z,
  left,
  right,
  haze,
}: SliceShapeProps) {
  const id = useId();
  const [outline, ground] = useMemo(() => {
    const { outline, stops } = cutSlice(world, scenery, z, left, right);
    return [
      outline,
      <>
        <Defs>
          <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={left} x2={right} y1={0} y2={0}>
            {stops.map(({ offset, colour }, index) => (
              <Stop key={index} offset={offset} stopColor={colour} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={outline} fill={`url(#${id})`} />
      </>,
    ] as const;
  }, [id, world, scenery, z, left, right]);
  return (
    <>
      {ground}
      {haze > 0 && <Path d={outline} fill={scenery.haze} fillOpacity={haze} />}
    </>
  );
});

/** The depths of the slices in view, from the horizon to the camera. */
function sliceDepths(camera: Camera): number[] {
  const depths: number[] = [];
  // High ground stays in view for longer than the sea would.
  const nearest = nearestNm(camera, 0) * 0.65;
  let from = camera.z + FAR_NM;
  for (const { beyondNm, apartNm } of BANDS) {
    const to = camera.z + Math.max(beyondNm, nearest);
    for (let z = Math.floor(from / apartNm) * apartNm; z > to; z -= apartNm) depths.push(z);
    from = to;
  }
  return depths;
}

/** The sky, and shaded relief that fades into it. */
export function Ground({ world, camera }: { world: World; camera: Camera }) {
  const scenery = useScenery();
  const skyId = useId();
  const { width, height, horizonY } = camera;
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={scenery.sky} />
          <Stop offset={(horizonY * 1.6) / height} stopColor={scenery.haze} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${skyId})`} />
      {sliceDepths(camera).map((z) => {
        const depth = z - camera.z;
        const scale = camera.focal / depth;
        const { x, y } = project(camera, { x: 0, y: 0, z });
        const reach = width / 2 / scale;
        const haze = (0.9 * (depth - CLEAR_NM)) / (FAR_NM - CLEAR_NM);
        return (
          <G key={z} transform={[scale, 0, 0, scale, x, y]}>
            <SliceShape
              world={world}
              scenery={scenery}
              z={z}
              left={Math.floor((camera.x - reach) / SIDEWAYS_NM) * SIDEWAYS_NM}
              right={Math.ceil((camera.x + reach) / SIDEWAYS_NM) * SIDEWAYS_NM}
              haze={Math.max(0, Math.round(haze * HAZE_STEPS) / HAZE_STEPS)}
            />
          </G>
        );
      })}
    </>
  );
}
