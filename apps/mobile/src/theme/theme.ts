import { DARK, LIGHT, type Palette } from '@turboprop/report/drawing';
import { useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 12;
export const FIELD_RADIUS = 10;
export const TOUCH_TARGET = 44;
/** Of buttons, choices and fields, so that they line up side by side. */
export const CONTROL_HEIGHT = 48;
export const CONTENT_WIDTH = 720;
/** Of two panes together. */
export const PANES_WIDTH = 1400;

/** Whether two panes fit: on a tablet either way up, and not on a phone on its side. */
export function useWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= CONTENT_WIDTH && height >= 500;
}

interface AppTheme extends MD3Theme {
  palette: Palette;
}

const SYSTEM_TYPE = { fontFamily: 'System', letterSpacing: 0 };

const themeOf = (base: MD3Theme, palette: Palette): AppTheme => ({
  ...base,
  palette,
  roundness: RADIUS / 5,
  fonts: {
    ...base.fonts,
    labelLarge: {
      ...base.fonts.labelLarge,
      ...SYSTEM_TYPE,
      fontSize: 15,
      lineHeight: 21,
      fontWeight: '600',
    },
    bodyLarge: { ...base.fonts.bodyLarge, ...SYSTEM_TYPE },
  },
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
    surfaceDisabled: palette.raised,
    onSurfaceDisabled: palette.outline,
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
