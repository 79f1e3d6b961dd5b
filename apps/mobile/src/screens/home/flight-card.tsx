import { useNavigation } from '@react-navigation/native';
import { formatInstant, type FlightReport } from '@turboprop/domain';
import { isReportStale, LEVEL_WORDS } from '@turboprop/report';
import { StyleSheet } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { SourceTag } from '../../components/disclaimer.tsx';
import { Tag } from '../../components/figures.tsx';
import { Icon } from '../../components/icon.tsx';
import { Card, Grow, Row } from '../../components/layout.tsx';
import { SideProfile } from '../../components/side-profile.tsx';
import { Words } from '../../components/words.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { SPACE, usePalette, useWide } from '../../theme/theme.ts';
import { Figure } from '../calculators/answer/answer-view.tsx';

/** A report's key figures, with whatever qualifies them. It opens the report. */
export function FlightCard({ next, report }: { next: boolean; report: FlightReport }) {
  const { navigate } = useNavigation();
  const { muted } = usePalette();
  const wide = useWide();
  const { id, title, etd, flags, labels, summary, profile } = report;
  const figures = summary.headline?.slice(0, 3) ?? [];
  const red = flags.some(({ level }) => level === 'danger');
  const stale = isReportStale(report, useNow()) && next;
  return (
    <Card flush>
      <Tap onPress={() => navigate('Report', { id })} style={styles.card}>
        <Row>
          <Grow>
            <Words size="label">{next ? 'Next flight' : 'Last flight'}</Words>
            <Words size="heading">{title}</Words>
            <Words size="small">{formatInstant(etd)}</Words>
          </Grow>
          {red && <Tag tone="danger" label={LEVEL_WORDS.danger} />}
          <Icon name="chevron-right" color={muted} />
        </Row>
        <Row wrap style={styles.figures}>
          {figures.map((row) => (
            <Figure key={row.label} inLine row={row} />
          ))}
        </Row>
        {wide && <SideProfile profile={profile} height={170} />}
        <Row wrap gap="xs">
          {stale && <Tag tone="caution" label="Stale" />}
          {labels.map((source) => (
            <SourceTag key={source} source={source} />
          ))}
        </Row>
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.sm },
  figures: { alignItems: 'flex-start' },
});
