import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { RADIUS, SPACE, usePalette } from '../theme/theme.ts';
import { Words } from './words.tsx';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Stack({ gap = 'md', style, ...props }: StackProps) {
  return <View style={[{ gap: SPACE[gap] }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Takes the free width of a `Row`. */
export function Grow({ style, ...props }: ViewProps) {
  return <View style={[styles.grow, style]} {...props} />;
}

/** `flush` drops the padding, for rows that bring their own. */
export function Card({ flush, style, children, ...props }: ViewProps & { flush?: boolean }) {
  const { card } = usePalette();
  return (
    <PaperCard mode="contained" style={[styles.card, { backgroundColor: card }, style]} {...props}>
      <View style={flush ? styles.flush : styles.padded}>{children}</View>
    </PaperCard>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Words size="label" role="heading" aria-level={2}>
      {children}
    </Words>
  );
}

/** A card under its label. */
export function Section({
  label,
  ...props
}: {
  label: string;
  flush?: boolean;
  children: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <SectionLabel>{label}</SectionLabel>
      <Card {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  card: { borderRadius: RADIUS },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { borderRadius: RADIUS, overflow: 'hidden' },
});
