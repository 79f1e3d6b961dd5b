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

/** All text, with tabular digits. */
export function Words({ size = 'body', tone, style, ...props }: WordsProps) {
  const { text } = usePalette();
  const { strong } = useTone(tone ?? 'note');
  const color = tone || size === 'small' || size === 'label' ? strong : text;
  return <Text style={[styles.base, styles[size], { color }, style]} {...props} />;
}
