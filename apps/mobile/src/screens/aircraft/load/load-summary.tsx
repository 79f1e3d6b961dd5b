import { scaleOf } from '@turboprop/aero';
import { envelopeChart, pointFigures, type Balance } from '@turboprop/calculators';
import type { Envelope } from '@turboprop/domain';
import { StyleSheet } from 'react-native';
import { G, Path, Polygon, Polyline } from 'react-native-svg';
import { Stat, Tag } from '../../../components/figures.tsx';
import { Card, Grow, Row, Stack } from '../../../components/layout.tsx';
import { Drawing } from '../../../components/plot.tsx';
import { Words } from '../../../components/words.tsx';
import { useKeyboardShown } from '../../../hooks/use-keyboard-shown.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { usePalette } from '../../../theme/theme.ts';

const UNKNOWN = { weight: '—', cg: '—', macPct: '—' };
const SKETCH_HEIGHT = 112;

interface SummaryProps {
  balance: Balance | undefined;
}

function VerdictTag({ balance }: SummaryProps) {
  if (!balance) return <Tag tone="caution" label="Check your entries" />;
  return balance.withinLimits ? (
    <Tag tone="good" label="Within limits" />
  ) : (
    <Tag tone="danger" label="Out of limits" />
  );
}

/** The takeoff point's figures. Each is red only if it is itself out, whatever the other points are. */
function useTakeoff(balance: Balance | undefined) {
  const units = useUnits();
  const takeoff = balance?.points.takeoff;
  const { weight, cg, macPct } = takeoff ? pointFigures(takeoff, units) : UNKNOWN;
  const toneOf = (isOut: boolean | undefined) =>
    isOut ? ('danger' as const) : ('accent' as const);
  return {
    weight: {
      label: 'Total weight at takeoff',
      value: weight,
      unit: units.weight,
      tone: toneOf(balance?.flags.some(({ code }) => code === 'takeoffWeight')),
    },
    cg: {
      label: 'CG',
      value: cg,
      unit: scaleOf('arm', units).unit,
      tone: toneOf(balance?.cgOutAt.includes('takeoff')),
    },
    mac: `${macPct} % MAC`,
  };
}

/** The answer. It keeps its height without one, so that the fields never jump while typing. */
export function LoadSummary({ balance }: SummaryProps) {
  const { weight, cg, mac } = useTakeoff(balance);
  return (
    <Card>
      <Row wrap style={styles.apart}>
        <Stat hero {...weight} />
        <Stat {...cg} />
      </Row>
      <Row style={styles.apart}>
        <VerdictTag balance={balance} />
        <Words size="small">{mac}</Words>
      </Row>
    </Card>
  );
}

/** The envelope and the load, without the scales, which the full chart has. */
function EnvelopeSketch({ balance, envelope }: { balance: Balance; envelope: Envelope }) {
  const units = useUnits();
  const { accent, accentSoft, card, danger, good, text } = usePalette();
  const label = `The load on the CG envelope, ${balance.withinLimits ? 'within' : 'out of'} limits`;
  return (
    <Drawing label={label} height={SKETCH_HEIGHT}>
      {(width) => {
        const chart = envelopeChart(envelope, balance, units, {
          width,
          height: SKETCH_HEIGHT,
          bare: true,
        });
        return (
          <G>
            <Polygon
              points={chart.polygon}
              fill={accentSoft}
              fillOpacity={0.6}
              stroke={accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Polyline points={chart.burnPath} fill="none" stroke={text} strokeWidth={1.5} />
            {chart.markers.map(({ name, path, withinLimits }) => (
              <Path key={name} d={path} fill={withinLimits ? good : danger} stroke={card} />
            ))}
          </G>
        );
      }}
    </Drawing>
  );
}

/** The answer beside the live envelope, which stays above a phone's cabin. It gives way to the keyboard. */
export function PinnedSummary({ balance, envelope }: SummaryProps & { envelope: Envelope }) {
  const { weight, cg } = useTakeoff(balance);
  if (useKeyboardShown()) return null;
  return (
    <Card>
      <Row>
        <Stack gap="xs">
          <Stat {...weight} />
          <Stat {...cg} />
        </Stack>
        <Grow>{balance && <EnvelopeSketch balance={balance} envelope={envelope} />}</Grow>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
