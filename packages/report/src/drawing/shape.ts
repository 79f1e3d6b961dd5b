import type { Palette } from './palette.ts';

/** One SVG element, with its attributes in React's spelling. The app and the page both draw these. */
export interface Shape {
  tag: 'circle' | 'line' | 'path' | 'polygon' | 'polyline' | 'text';
  text?: string;
  /** For the app's tests. */
  testID?: string;
  [attribute: string]: string | number | undefined;
}

export interface Canvas {
  width: number;
  height: number;
  palette: Palette;
}
