import { pointFigures, type Balance } from '@turboprop/calculators';
import { StyleSheet } from 'react-native';
import { Stat, Tag } from '../../../components/figures.tsx';
import { Card, Row } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

const UNKNOWN = { weight: '—', cg: '—', macPct: '—' };

function VerdictTag({ balance }: { balance: Balance | undefined }) {
  if (!balance) return <Tag tone="caution" label="Check your entries" />;
  return balance.withinLimits ? (
    <Tag tone="good" label="Within limits" />
  ) : (
    <Tag tone="danger" label="Out of limits" />
  );
}

/** The answer. It keeps its height without one, so that the fields below never jump while typing. */
export function LoadSummary({ balance }: { balance: Balance | undefined }) {
  const units = useUnits();
  const takeoff = balance?.points.takeoff;
  const { weight, cg, macPct } = takeoff ? pointFigures(takeoff, units) : UNKNOWN;
  const heavy = balance?.flags.some(({ code }) => code === 'takeoffWeight');
  const unbalanced = balance?.flags.some(({ code }) => code.endsWith('Cg'));
  return (
    <Card>
      <Row wrap style={styles.apart}>
        <Stat
          hero
          label="Total weight at takeoff"
          value={weight}
          unit={units.weight}
          tone={heavy ? 'danger' : 'accent'}
        />
        <Stat label="CG" value={cg} unit="in" tone={unbalanced ? 'danger' : 'accent'} />
      </Row>
      <Row style={styles.apart}>
        <VerdictTag balance={balance} />
        <Words size="small">{`${macPct} % MAC`}</Words>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
