/** The colours of the app, its charts and the report's page. */
export const DARK = {
  ground: '#14172b',
  card: '#22263f',
  raised: '#343958',
  outline: '#7c83a6',
  text: '#eceef8',
  muted: '#aab0cb',
  accent: '#7ab4f7',
  onAccent: '#0b1d33',
  accentSoft: '#1d3a5f',
  danger: '#ff9188',
  dangerSoft: '#451f26',
  caution: '#f5c35b',
  cautionSoft: '#3d321a',
  good: '#6bd6a0',
  goodSoft: '#17392f',
  terrain: '#5d6250',
  scrim: 'rgba(4, 6, 16, 0.7)',
};

export type Palette = typeof DARK;

export const LIGHT: Palette = {
  ground: '#f1f3f9',
  card: '#ffffff',
  raised: '#dfe3ef',
  outline: '#7a819c',
  text: '#161a2e',
  muted: '#545b77',
  accent: '#1759a8',
  onAccent: '#ffffff',
  accentSoft: '#dce9fb',
  danger: '#b3261e',
  dangerSoft: '#fce4e1',
  caution: '#7d5200',
  cautionSoft: '#fcefcd',
  good: '#14683f',
  goodSoft: '#d9f2e4',
  terrain: '#b3b79c',
  scrim: 'rgba(20, 23, 43, 0.5)',
};
