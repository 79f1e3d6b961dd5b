import { StyleSheet } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { Row } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { RADIUS, SPACE, usePalette } from '../../theme/theme.ts';

export interface TripTile {
  label: string;
  /** Undefined while the pilot has still to give it. */
  value: string | undefined;
  /** Said before the words that show, which voice control needs to find in the name. */
  spokenLabel?: string;
  caution?: boolean;
  /** Of a tile whose form opens under the row. */
  expanded?: boolean;
  onPress: () => void;
}

/** What the answer is for, in one row. Each part is a button. */
export function TripTiles({ tiles }: { tiles: readonly TripTile[] }) {
  const { accent, accentSoft, card } = usePalette();
  return (
    <Row wrap gap="xs" style={styles.row}>
      {tiles.map(({ label, value, spokenLabel, caution, expanded, onPress }) => (
        <Tap
          key={spokenLabel ?? label}
          aria-label={[spokenLabel, `${label}: ${value ?? 'Choose'}`].filter(Boolean).join(', ')}
          aria-expanded={expanded}
          onPress={onPress}
          style={[
            styles.tile,
            {
              backgroundColor: expanded ? accentSoft : card,
              borderColor: value ? 'transparent' : accent,
            },
          ]}
        >
          <Words size="small" numberOfLines={1}>
            {label}
          </Words>
          <Words size="strong" tone={caution ? 'caution' : value ? undefined : 'accent'}>
            {value ?? 'Choose'}
          </Words>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 68,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
