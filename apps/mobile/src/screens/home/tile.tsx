import { StyleSheet } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { Icon, type IconName } from '../../components/icon.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { RADIUS, SPACE, usePalette } from '../../theme/theme.ts';

interface TileProps {
  title: string;
  detail: string;
  icon: IconName;
  figure?: string;
  /** The filled, full-width tile. */
  lead?: boolean;
  onPress: () => void;
}

export function Tile({ title, detail, icon, figure, lead, onPress }: TileProps) {
  const { accent, onAccent, card } = usePalette();
  const ink = lead && { color: onAccent };
  return (
    <Tap
      onPress={onPress}
      style={[styles.tile, !lead && styles.half, { backgroundColor: lead ? accent : card }]}
    >
      <Stack gap="xs">
        <Words size={lead ? 'title' : 'heading'} style={ink}>
          {title}
        </Words>
        <Words size={lead ? 'body' : 'small'} style={ink}>
          {detail}
        </Words>
      </Stack>
      <Row style={styles.top}>
        <Grow>
          <Icon name={icon} size={30} color={lead ? onAccent : accent} />
        </Grow>
        {figure && (
          <Words size={figure.length > 3 ? 'title' : 'hero'} tone="accent">
            {figure}
          </Words>
        )}
        {lead && <Icon name="arrow-right" size={26} color={onAccent} />}
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader starts with the title.
  tile: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
  half: { flex: 1, alignSelf: 'stretch' },
  top: { minHeight: 46 },
});
