import type { Spot } from './world.ts';

/**
 * The camera follows the aircraft but never turns or tilts. A slice of ground that faces it then
 * only moves and grows on the screen, so each slice is drawn once and a frame is just transforms.
 */
export interface Camera extends Spot {
  width: number;
  height: number;
  horizonY: number;
  /** Points on the screen for each nm, at a depth of 1 nm. */
  focal: number;
}

export interface Pixel {
  x: number;
  y: number;
}

const BEHIND_NM = 55;
const HEIGHT_NM = 25;
/** The camera climbs at this share of the aircraft's rate, which keeps the ground beneath in view. */
const CLIMB_SHARE = 0.45;
/** The aircraft sits left of the middle, since the route leads off to the right. */
const LEAD_NM = 5;
export const FAR_NM = 260;

export const cameraBehind = (aircraft: Spot, width: number, height: number): Camera => ({
  x: aircraft.x + LEAD_NM,
  y: HEIGHT_NM + aircraft.y * CLIMB_SHARE,
  z: aircraft.z - BEHIND_NM,
  width,
  height,
  horizonY: height * 0.14,
  focal: height * 1.12,
});

export function project(camera: Camera, { x, y, z }: Spot): Pixel {
  const scale = camera.focal / (z - camera.z);
  return {
    x: camera.width / 2 + (x - camera.x) * scale,
    y: camera.horizonY + (camera.y - y) * scale,
  };
}

/** How far away something of a height is when it leaves the bottom of the view. */
export const nearestNm = (camera: Camera, y: number): number =>
  (camera.focal * (camera.y - y)) / (camera.height - camera.horizonY);

export const pair = ({ x, y }: Pixel): string => `${x.toFixed(1)},${y.toFixed(1)}`;
