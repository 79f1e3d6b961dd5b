import type { ReportProfile } from '@turboprop/domain';
import { range } from 'd3-array';
import { useMemo } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { DrawnText } from '../../../components/plot.tsx';
import { useScenery } from '../../../theme/scenery.ts';
import { usePalette } from '../../../theme/theme.ts';
import { landingOf, pointAt, type PathPoint } from '../flight-path.ts';
import { FAR_NM, pair, project, type Camera, type Pixel } from './camera.ts';
import { heightOf, type Spot, type World } from './world.ts';

const SAMPLE_NM = 2.5;
const DROP_LINE_NM = 10;
/** Anything nearer than this is outside the view. */
const NEAR_NM = 12;
const SIGN = { height: 20, letterWidth: 7.5, pole: 26 };

interface RouteProps {
  profile: ReportProfile;
  world: World;
  camera: Camera;
}

/** A point of the flight and the ground beneath it. In a valley, the smoothed ground gives way. */
export function postAt(world: World, point: PathPoint): { top: Spot; foot: Spot } {
  const top = world.spotOf(point, point.altitudeFt);
  return { top, foot: { ...top, y: Math.min(top.y, heightOf(world.groundFt(top.x, top.z))) } };
}

const inView = (camera: Camera, { z }: Spot) => z - camera.z > NEAR_NM && z - camera.z < FAR_NM;

/** The route line at its altitudes, with a curtain and drop lines down to its track. */
export function Route({ profile, world, camera }: RouteProps) {
  const { route, aircraft } = useScenery();
  const posts = useMemo(() => {
    const corners = [profile.topOfClimb, profile.topOfDescent, ...profile.stops];
    const routeNm = landingOf(profile).nm;
    return [...range(0, routeNm, SAMPLE_NM), ...corners.map(({ nm }) => nm), routeNm]
      .sort((a, b) => a - b)
      .map((nm) => ({
        ...postAt(world, pointAt(profile, 'nm', nm)),
        drops: nm % DROP_LINE_NM === 0,
      }));
  }, [profile, world]);

  // A route that turns back can leave the view and enter it again.
  const runs: { tops: string[]; feet: string[] }[] = [];
  let drops = '';
  posts.forEach((post, index) => {
    if (!inView(camera, post.top)) return;
    if (index === 0 || !inView(camera, posts[index - 1]!.top)) runs.push({ tops: [], feet: [] });
    const [top, foot] = [pair(project(camera, post.top)), pair(project(camera, post.foot))];
    runs[runs.length - 1]!.tops.push(top);
    runs[runs.length - 1]!.feet.unshift(foot);
    if (post.drops) drops += `M${top}L${foot}`;
  });
  const path = (points: (run: (typeof runs)[number]) => string[]) =>
    runs.map((run) => `M${points(run).join('L')}`).join('');
  const line = path(({ tops }) => tops);

  return (
    <G fill="none" stroke={route} strokeLinejoin="round" strokeLinecap="round">
      <Path
        d={path(({ tops, feet }) => [...tops, ...feet])}
        fill={route}
        fillOpacity={0.16}
        stroke="none"
      />
      <Path d={drops} strokeOpacity={0.55} />
      <Path d={path(({ feet }) => feet)} strokeOpacity={0.7} strokeWidth={1.5} />
      <Path d={line} stroke={aircraft} strokeOpacity={0.35} strokeWidth={5.5} />
      <Path d={line} strokeWidth={3} testID="route-line" />
    </G>
  );
}

/** The airports' and waypoints' names, each under its place. Where two would overlap, one is left out. */
export function Stops({ profile, world, camera }: RouteProps) {
  const { card, text } = usePalette();
  const { route } = useScenery();
  const stops = useMemo(() => {
    const all = profile.stops.map(({ name, nm }) => ({
      name: name
        .split(' ')
        .slice(0, name.includes('°') ? 2 : 1)
        .join(' '),
      foot: postAt(world, pointAt(profile, 'nm', nm)).foot,
    }));
    // The destination is placed before the waypoints.
    return [...all.slice(0, 1), ...all.slice(1).reverse()];
  }, [profile, world]);

  const signs: (Pixel & { name: string; width: number })[] = [];
  for (const { name, foot } of stops.filter(({ foot }) => inView(camera, foot))) {
    const sign = { ...project(camera, foot), name, width: name.length * SIGN.letterWidth + 14 };
    const covers = ({ x, y, width }: typeof sign) =>
      Math.abs(x - sign.x) < (width + sign.width) / 2 && Math.abs(y - sign.y) < SIGN.height;
    const fits = sign.x > sign.width / 2 && sign.x < camera.width - sign.width / 2;
    if (fits && !signs.some(covers)) signs.push(sign);
  }
  return signs.map(({ x, y, name, width }, index) => (
    <G key={index} transform={`translate(${x} ${y})`}>
      <Line y2={SIGN.pole} stroke={card} strokeWidth={1.5} />
      <Circle r={4} fill={card} stroke={route} strokeWidth={2} />
      <Rect x={-width / 2} y={SIGN.pole} width={width} height={SIGN.height} rx={6} fill={card} />
      <DrawnText y={SIGN.pole + 14} textAnchor="middle" fontWeight="700" fill={text}>
        {name}
      </DrawnText>
    </G>
  ));
}
