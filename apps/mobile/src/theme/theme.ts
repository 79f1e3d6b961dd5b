import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 12;
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 720;

const DARK = {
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

const LIGHT: Palette = {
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

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

const themeOf = (base: MD3Theme, palette: Palette): AppTheme => ({
  ...base,
  palette,
  roundness: RADIUS / 5,
  colors: {
    ...base.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: palette.accentSoft,
    onPrimaryContainer: palette.accent,
    secondary: palette.accent,
    secondaryContainer: palette.accentSoft,
    onSecondaryContainer: palette.accent,
    background: palette.ground,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.raised,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.raised,
    error: palette.danger,
    onError: palette.onAccent,
    errorContainer: palette.dangerSoft,
    onErrorContainer: palette.danger,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
  },
});

export const darkTheme = themeOf(MD3DarkTheme, DARK);
export const lightTheme = themeOf(MD3LightTheme, LIGHT);

export const usePalette = (): Palette => useTheme<AppTheme>().palette;

/** What a colour means. A `Flag`'s level is a tone. */
export type Tone = 'accent' | 'good' | 'caution' | 'danger' | 'note';

export function useTone(tone: Tone): { strong: string; soft: string } {
  const palette = usePalette();
  return tone === 'note'
    ? { strong: palette.muted, soft: palette.raised }
    : { strong: palette[tone], soft: palette[`${tone}Soft`] };
}
