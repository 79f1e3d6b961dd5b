import { gravestFirst, type Failure, type Flag } from '@turboprop/domain';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette, useTone, type Tone } from '../theme/theme.ts';
import { Action } from './action.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Grow, Row, Stack } from './layout.tsx';
import { Words } from './words.tsx';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  note: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-octagon-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, detail, action }: BannerProps) {
  const { strong, soft } = useTone(tone);
  const { text } = usePalette();
  return (
    <Stack
      gap="xs"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: soft }]}
    >
      <Row gap="sm" style={styles.top}>
        <Icon name={ICONS[tone]} size={20} color={strong} />
        <Grow>
          <Words
            size={tone === 'note' ? 'body' : 'strong'}
            tone={tone === 'note' ? undefined : tone}
          >
            {message}
          </Words>
          {detail ? (
            <Words size="small" style={{ color: text }}>
              {detail}
            </Words>
          ) : null}
        </Grow>
      </Row>
      {action && (
        <Row style={styles.end}>
          <Action kind="quiet" {...action} />
        </Row>
      )}
    </Stack>
  );
}

export function FailureBanner({ error, onRetry }: { error: Failure; onRetry?: () => void }) {
  return (
    <Banner
      tone="danger"
      message={error.message}
      detail={error.kind === 'outsideChart' ? error.detail : undefined}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

/** One banner for each flag, the gravest first. */
export function FlagList({ flags }: { flags: readonly Flag[] }) {
  if (flags.length === 0) return null;
  return (
    <Stack gap="sm">
      {gravestFirst(flags).map((flag, index) => (
        <Banner key={index} tone={flag.level} message={flag.message} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS, padding: SPACE.md },
  top: { alignItems: 'flex-start' },
  end: { justifyContent: 'flex-end', marginBottom: -SPACE.sm },
});
