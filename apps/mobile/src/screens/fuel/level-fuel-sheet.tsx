import { formatDuration, formatQuantity } from '@turboprop/aero';
import { fuelByLevel, loadFuel } from '@turboprop/flight-plan';
import { levelName } from '@turboprop/planner';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import type { FuelProps } from './fuel-props.ts';

/** With only the required fuel on board, the ranking has no other level to choose. */
export function LevelFuelSheet({
  plan,
  onEdit,
  trip,
  onClose,
}: FuelProps & { onClose: () => void }) {
  const levels = useMemo(() => fuelByLevel(plan, trip), [plan, trip]);
  return (
    <Sheet title="Load for another level" onClose={onClose}>
      <View style={styles.rows}>
        {levels.map((fuelling) => (
          <ListRow
            key={fuelling.flight.altitudeFt}
            title={levelName(trip.survey, fuelling.flight.altitudeFt)}
            detail={formatDuration(fuelling.flight.timeMin)}
            trailing={
              <Words size="strong">{formatQuantity(fuelling.fuelLb, 'weight', trip.units)}</Words>
            }
            onPress={() => {
              onEdit(loadFuel(fuelling));
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
