import { formatNumber } from '@turboprop/aero';
import type { Result } from '@turboprop/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../theme/theme.ts';
import { FailureBanner } from './banner.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Card, Stack } from './layout.tsx';
import { Words } from './words.tsx';

export function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <Stack style={styles.centred}>
      <ActivityIndicator color={usePalette().accent} aria-label={label} />
      <Words tone="note">{label}…</Words>
    </Stack>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Card flush>
      <Stack style={styles.centred}>
        <Icon name={icon} size={40} color={usePalette().accent} />
        <Words size="heading" style={styles.text}>
          {title}
        </Words>
        <Words tone="note" style={styles.text}>
          {message}
        </Words>
        {children}
      </Stack>
    </Card>
  );
}

interface AwaitedProps<T> {
  /** From `useAsync` or a hook built on it. */
  state: {
    result: Result<T> | undefined;
    retry: () => void;
    progress?: { done: number; total: number };
  };
  label?: string;
  children: (data: T) => ReactNode;
}

/** Shows the loading and error states of something awaited, then its content. */
export function Awaiting<T>({ state, label = 'Loading', children }: AwaitedProps<T>) {
  const { result, retry, progress } = state;
  const count = progress
    ? `: ${formatNumber(progress.done)} of ${formatNumber(progress.total)}`
    : '';
  if (!result) return <Loading label={label + count} />;
  return result.success ? (
    children(result.data)
  ) : (
    <FailureBanner error={result.error} onRetry={retry} />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', padding: SPACE.xl },
  text: { textAlign: 'center' },
});
