import type { Terrain } from '@turboprop/navdata';
import { useMemo } from 'react';
import { Drawing } from '../../../components/plot.tsx';
import { pointAt, type FlightViewProps } from '../flight-path.ts';
import { Aircraft } from './aircraft.tsx';
import { cameraBehind } from './camera.ts';
import { Ground } from './ground.tsx';
import { postAt, Route, Stops } from './route.tsx';
import { createWorld } from './world.ts';

/** The aircraft turns and levels off over twice this distance. */
const EASE_NM = 2;

/** The flight in perspective over the terrain of the database cycle. It needs no network. */
export function ReliefView({
  profile,
  aircraft,
  height,
  terrain,
}: FlightViewProps & { terrain: Terrain }) {
  const world = useMemo(() => createWorld(profile, terrain), [profile, terrain]);
  const post = postAt(world, aircraft);
  const along = (nm: number) => postAt(world, pointAt(profile, 'nm', aircraft.nm + nm)).top;
  return (
    <Drawing
      label={`The route over the terrain in 3D. The aircraft is in the ${aircraft.phase}.`}
      height={height}
    >
      {(width) => {
        const camera = cameraBehind(post.top, width, height);
        return (
          <>
            <Ground world={world} camera={camera} />
            <Route profile={profile} world={world} camera={camera} />
            <Stops profile={profile} world={world} camera={camera} />
            <Aircraft camera={camera} {...post} behind={along(-EASE_NM)} ahead={along(EASE_NM)} />
          </>
        );
      }}
    </Drawing>
  );
}
