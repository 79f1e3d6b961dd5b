import type { FuelPlan } from '@turboprop/flight-plan';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { usePalette } from '../../theme/theme.ts';

/** The required fuel within the most that can be loaded, with a mark at the fuel on board. */
export function FuelBar({ fuel, onBoardLb }: { fuel: FuelPlan; onBoardLb: number }) {
  const { accent, outline, good, raised, text } = usePalette();
  const { taxiLb, tripLb, reserveLb, requiredLb } = fuel.parts;
  const wholeLb = Math.max(fuel.most.fuelLb, requiredLb, onBoardLb);
  const share = (lb: number) => `${(100 * lb) / wholeLb}%` as const;
  const parts = [
    { label: 'Taxi and trip', lb: taxiLb + tripLb, colour: accent },
    { label: 'Alternate and other', lb: requiredLb - taxiLb - tripLb - reserveLb, colour: outline },
    { label: 'Reserve', lb: reserveLb, colour: good },
    { label: 'Room', lb: fuel.most.fuelLb - requiredLb, colour: raised },
  ].filter(({ lb }) => lb >= 1);
  return (
    <Stack gap="sm" aria-hidden>
      <View>
        <View style={styles.bar}>
          {parts.map(({ label, lb, colour }) => (
            <View key={label} style={{ width: share(lb), backgroundColor: colour }} />
          ))}
        </View>
        {onBoardLb > 0 && (
          <View style={[styles.mark, { left: share(onBoardLb), backgroundColor: text }]} />
        )}
      </View>
      <Row wrap gap="xs" style={styles.key}>
        {parts.map(({ label, colour }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colour }]} />
            <Words size="small">{label}</Words>
          </Row>
        ))}
        {onBoardLb > 0 && (
          <Row gap="xs">
            <View style={[styles.swatch, styles.thin, { backgroundColor: text }]} />
            <Words size="small">On board</Words>
          </Row>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 16, borderRadius: 4, overflow: 'hidden' },
  mark: { position: 'absolute', top: -4, bottom: -4, width: 3, marginLeft: -1.5, borderRadius: 2 },
  key: { rowGap: 0, columnGap: 12 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  thin: { width: 3, height: 12 },
});
