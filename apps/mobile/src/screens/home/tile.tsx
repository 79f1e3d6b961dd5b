import { StyleSheet } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { Icon, type IconName } from '../../components/icon.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { RADIUS, SPACE, usePalette, useWide } from '../../theme/theme.ts';

interface TileProps {
  title: string;
  detail: string;
  icon: IconName;
  figure?: string;
  /** Filled with the accent. */
  lead?: boolean;
  onPress: () => void;
}

export function Tile({ title, detail, icon, figure, lead, onPress }: TileProps) {
  const { accent, onAccent, card } = usePalette();
  const wide = useWide();
  const ink = lead && { color: onAccent };
  return (
    <Tap
      onPress={onPress}
      style={[styles.tile, wide && styles.tall, { backgroundColor: lead ? accent : card }]}
    >
      <Stack gap="xs">
        <Words size="heading" style={ink}>
          {title}
        </Words>
        <Words size="small" numberOfLines={2} style={ink}>
          {detail}
        </Words>
      </Stack>
      <Row style={styles.top}>
        <Grow>
          <Icon name={icon} size={wide ? 34 : 26} color={lead ? onAccent : accent} />
        </Grow>
        {figure && (
          <Words size="title" tone="accent">
            {figure}
          </Words>
        )}
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader starts with the title.
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.xs,
  },
  tall: { minHeight: 140, paddingVertical: SPACE.lg },
  top: { minHeight: 30 },
});
