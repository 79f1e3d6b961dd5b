import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../theme/theme.ts';
import { Tap } from './action.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Card, Grow, Stack } from './layout.tsx';
import { Words } from './words.tsx';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown before the chevron. It must not be tappable itself. */
  trailing?: ReactNode;
  onPress: () => void;
  expanded?: boolean;
  /** Of a row whose record shows beside its list. */
  current?: boolean;
}

/** As a browser and as a phone say it. */
const CURRENT = { 'aria-current': true, accessibilityState: { selected: true } };

/** A row that opens something. Put rows in a `flush` card. */
export function ListRow(props: ListRowProps) {
  const { title, detail, icon, trailing, onPress, expanded, current } = props;
  const { accent, accentSoft, muted } = usePalette();
  const chevron = expanded === undefined ? 'right' : expanded ? 'up' : 'down';
  return (
    <Tap
      aria-expanded={expanded}
      onPress={() => onPress()}
      {...(current && CURRENT)}
      style={[styles.row, current && { backgroundColor: accentSoft }]}
    >
      {icon && <Icon name={icon} color={accent} size={24} />}
      <Grow>
        <Words size="strong">{title}</Words>
        {detail ? <Words size="small">{detail}</Words> : null}
      </Grow>
      {trailing}
      <Icon name={`chevron-${chevron}`} color={muted} />
    </Tap>
  );
}

interface FoldProps extends Omit<ListRowProps, 'onPress' | 'expanded'> {
  startOpen?: boolean;
  /** Drops the padding, for rows that bring their own. */
  flush?: boolean;
  children: ReactNode;
}

/** A collapsible card. Its children are mounted only while it is open. */
export function Fold({ startOpen = false, flush, children, ...row }: FoldProps) {
  const [open, setOpen] = useState(startOpen);
  return (
    <Card flush>
      <ListRow {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && (flush ? children : <Stack style={styles.folded}>{children}</Stack>)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  folded: { padding: SPACE.lg, paddingTop: SPACE.xs },
});
