import { StyleSheet, View } from 'react-native';
import { SPACE, useTone, type Tone } from '../theme/theme.ts';
import { Grow, Row } from './layout.tsx';
import { Words } from './words.tsx';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
}

const withUnit = (value: string, unit?: string) => (unit ? `${value} ${unit}` : value);

/** A large figure under its label. Spread `quantityParts(…)` into it. */
export function Stat({
  label,
  value,
  unit,
  tone = 'accent',
  hero,
}: FigureProps & { hero?: boolean }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${withUnit(value, unit)}`}>
      <Words size="small">{label}</Words>
      <Words size={hero ? 'hero' : 'title'} tone={tone}>
        {value}
        {unit ? <Words size="strong" tone="note">{` ${unit}`}</Words> : null}
      </Words>
    </View>
  );
}

/** A label on the left and its value on the right. */
export function Fact({ label, value, unit, tone }: FigureProps) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${withUnit(value, unit)}`}
      style={styles.fact}
    >
      <Grow>
        <Words tone="note">{label}</Words>
      </Grow>
      <Words size="strong" tone={tone} style={styles.value}>
        {withUnit(value, unit)}
      </Words>
    </Row>
  );
}

export function Tag({ label, tone = 'note' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: useTone(tone).soft }]}>
      <Words size="small" tone={tone} style={styles.tagLabel}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  value: { maxWidth: '60%', textAlign: 'right' },
  tag: { borderRadius: 6, paddingHorizontal: SPACE.sm, paddingVertical: 2, flexShrink: 1 },
  tagLabel: { fontWeight: '600' },
});
