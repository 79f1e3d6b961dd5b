import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette, useTone, type Tone } from '../theme/theme.ts';

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  hero: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

interface WordsProps extends TextProps {
  size?: Exclude<keyof typeof styles, 'base'>;
  /** `note` is the muted colour, which `small` and `label` take by default. */
  tone?: Tone;
}

/** How far the system's text size may enlarge text before a figure is wider than a phone. */
const largestScale = (size: WordsProps['size']) =>
  size === 'hero' ? 1.4 : size === 'title' ? 1.7 : 2;

const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:lb|kg|gal|ft|m|nm|kt|fpm|min|minutes|h|inHg|hPa|UTC)\b|[%°])/g;

/** All text, with tabular digits. A line never breaks between a figure and its unit. */
export function Words({ size = 'body', tone, style, children, ...props }: WordsProps) {
  const { text } = usePalette();
  const { strong } = useTone(tone ?? 'note');
  const color = tone || size === 'small' || size === 'label' ? strong : text;
  return (
    <Text
      maxFontSizeMultiplier={largestScale(size)}
      style={[styles.base, styles[size], { color }, style]}
      {...props}
    >
      {typeof children === 'string' ? children.replace(SPACE_BEFORE_UNIT, '$1\u00a0') : children}
    </Text>
  );
}
