import { Ellipse, G, Line, Polygon } from 'react-native-svg';
import { useScenery } from '../../../theme/scenery.ts';
import { pair, project, type Camera } from './camera.ts';
import type { Spot } from './world.ts';

type Corner = readonly [ahead: number, right: number, up: number];

const mirrored = (corners: Corner[]) => corners.map(([a, r, u]): Corner => [a, -r, u]);
const tube = (from: number, to: number, radius: number, right = 0): Corner[] => [
  [from, right, 0],
  [from - 0.5, right, radius],
  [to + 1, right, radius],
  [to, right, radius / 2],
  [to + 1.2, right, -radius],
  [from - 0.5, right, -radius],
];

const WING: Corner[] = [
  [1.3, 0, -0.3],
  [0.8, 5, 0.25],
  [0.1, 5, 0.25],
  [-0.5, 0, -0.3],
];
const TAILPLANE: Corner[] = [
  [-3.6, 0, 1.9],
  [-4.3, 1.8, 1.9],
  [-4.8, 1.8, 1.9],
  [-4.6, 0, 1.9],
];
const FIN: Corner[] = [
  [-2.2, 0, 0.3],
  [-3.7, 0, 1.9],
  [-4.6, 0, 1.9],
  [-4.1, 0, 0.2],
];

/** A twin with a T-tail, in the order that it is painted. `girth` rounds a flat part out. */
const PARTS = [
  { corners: mirrored(WING) },
  { corners: WING },
  { corners: tube(2.5, -0.4, 0.12, -1.7), girth: 3, shaded: true },
  { corners: tube(2.5, -0.4, 0.12, 1.7), girth: 3, shaded: true },
  { corners: tube(4, -4, 0.22), girth: 4.5 },
  { corners: FIN, shaded: true },
  { corners: [...TAILPLANE, ...mirrored(TAILPLANE).reverse()] },
];

/** Far larger than life, in nm for each unit of the parts. */
const SIZE_NM = 1.1;
/** Toward the camera, in radians: from the aircraft's own level, its wings would be a line. */
const TILT = 0.3;
/** The slope of the route is stretched, and the nose need not follow all of it. */
const PITCH_SHARE = 0.4;

const turn = (a: number, b: number, angle: number): [number, number] => [
  a * Math.cos(angle) - b * Math.sin(angle),
  a * Math.sin(angle) + b * Math.cos(angle),
];

interface AircraftProps {
  camera: Camera;
  top: Spot;
  foot: Spot;
  /** Where the aircraft has just been and will soon be, which gives its heading and pitch. */
  behind: Spot;
  ahead: Spot;
}

export function Aircraft({ camera, top, foot, behind, ahead }: AircraftProps) {
  const scenery = useScenery();
  const heading = Math.atan2(ahead.x - behind.x, ahead.z - behind.z);
  const pitch = Math.atan2(ahead.y - behind.y, Math.hypot(ahead.x - behind.x, ahead.z - behind.z));
  const place = ([along, right, up]: Corner) => {
    const [forward, rise] = turn(along, up, pitch * PITCH_SHARE);
    const [away, across] = turn(forward, right, heading);
    const [z, y] = turn(away, rise, TILT);
    return pair(
      project(camera, {
        x: top.x + across * SIZE_NM,
        y: top.y + y * SIZE_NM,
        z: top.z + z * SIZE_NM,
      }),
    );
  };
  const parts = PARTS.map(({ corners, girth = 1, shaded }) => ({
    points: corners.map(place).join(' '),
    girth,
    colour: shaded ? scenery.aircraftShade : scenery.aircraft,
  }));
  const [centre, shadow] = [project(camera, top), project(camera, foot)];

  return (
    <G strokeLinejoin="round">
      <Ellipse cx={shadow.x} cy={shadow.y} rx={13} ry={5} fill={scenery.outline} opacity={0.3} />
      <Line
        x1={centre.x}
        x2={shadow.x}
        y1={centre.y}
        y2={shadow.y}
        stroke={scenery.aircraft}
        strokeWidth={1.5}
        strokeDasharray="3 4"
      />
      {parts.map(({ points, girth }, index) => (
        <Polygon key={index} points={points} stroke={scenery.outline} strokeWidth={girth + 2} />
      ))}
      {parts.map(({ points, girth, colour }, index) => (
        <Polygon key={index} points={points} fill={colour} stroke={colour} strokeWidth={girth} />
      ))}
    </G>
  );
}
