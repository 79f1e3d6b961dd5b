import { clamp } from '@turboprop/aero';
import type { Rgb, Scenery } from '../../../theme/scenery.ts';
import { mix } from '../flight-path.ts';
import { heightOf, type World } from './world.ts';

/** Half a cell of the terrain grid. */
const SAMPLE_NM = 2.5;
/** A third of the grid's first step above the sea. */
const SHORE_FT = 30;
/** Each slice reaches this far below the sea, so that no gap opens between it and the next. */
const SKIRT_NM = 3;

interface Slice {
  /** An SVG path in nm, with y down from the sea. */
  outline: string;
  stops: { offset: number; colour: string }[];
}

function colourOf(from: Rgb, to: Rgb, share: number, light = 1): string {
  const channel = (i: 0 | 1 | 2) => Math.min(255, Math.round(mix(from[i], to[i], share) * light));
  return `rgb(${channel(0)},${channel(1)},${channel(2)})`;
}

function landColour({ land }: Scenery, heightFt: number, light: number): string {
  const above = land.findIndex(([ft]) => ft > heightFt);
  const index = above < 0 ? land.length - 1 : above;
  const [[lowFt, low], [highFt, high]] = [land[index - 1]!, land[index]!];
  return colourOf(low, high, Math.min(1, (heightFt - lowFt) / (highFt - lowFt)), light);
}

/** Lit from the camera's left. The root brings out low hills without blackening high ones. */
function lightOn(riseRightFt: number, riseAwayFt: number): number {
  const facing = riseRightFt + 0.4 * riseAwayFt;
  return clamp(1 + (Math.sign(facing) * Math.abs(facing) ** 0.6) / 210, 0.55, 1.25);
}

/** The ground along a line across the view, with its colours from left to right. */
export function cutSlice(
  world: World,
  scenery: Scenery,
  z: number,
  left: number,
  right: number,
): Slice {
  const count = (right - left) / SAMPLE_NM;
  const stops: Slice['stops'] = [];
  let outline = `M${left},${SKIRT_NM}`;
  let before = world.groundFt(left - SAMPLE_NM, z);
  let here = world.groundFt(left, z);
  for (let i = 0; i <= count; i++) {
    const x = left + i * SAMPLE_NM;
    const after = world.groundFt(x + SAMPLE_NM, z);
    const land = here > SHORE_FT;
    const colour = land
      ? landColour(
          scenery,
          here,
          lightOn((after - before) / 2, world.groundFt(x, z + SAMPLE_NM) - here),
        )
      : colourOf(scenery.sea, scenery.shallows, here / SHORE_FT);
    if (i > 0 && land !== before > SHORE_FT) {
      const offset = (i - (here - SHORE_FT) / (here - before)) / count;
      const shallows = colourOf(scenery.sea, scenery.shallows, 1);
      const shore = land ? [shallows, colour] : [stops[stops.length - 1]!.colour, shallows];
      stops.push(...shore.map((colour) => ({ offset, colour })));
    }
    // Open sea needs a stop only at each end.
    if (before + here + after > 0 || i === 0 || i === count)
      stops.push({ offset: i / count, colour });
    outline += `L${x},${-heightOf(here).toFixed(2)}`;
    before = here;
    here = after;
  }
  return { outline: `${outline}L${right},${SKIRT_NM}Z`, stops };
}
