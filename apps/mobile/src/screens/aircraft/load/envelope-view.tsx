import type { Balance } from '@turboprop/calculators';
import type { Envelope, UnitPrefs } from '@turboprop/domain';
import { drawEnvelope, ENVELOPE_LABEL, envelopeKey } from '@turboprop/report/drawing';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Grow, Row } from '../../../components/layout.tsx';
import { Drawing, Shapes } from '../../../components/plot.tsx';
import { Words } from '../../../components/words.tsx';
import { usePalette } from '../../../theme/theme.ts';

interface EnvelopeViewProps {
  envelope: Envelope;
  balance: Pick<Balance, 'points' | 'burnPath'>;
  units: UnitPrefs;
}

const HEIGHT = 280;

/** The CG envelope with the four loading points and the burn path, over a key that gives their figures. */
export function EnvelopeView({ envelope, balance, units }: EnvelopeViewProps) {
  const palette = usePalette();
  return (
    <>
      <Drawing label={ENVELOPE_LABEL} height={HEIGHT}>
        {(width) => (
          <Shapes
            shapes={drawEnvelope(envelope, balance, units, { width, height: HEIGHT, palette })}
          />
        )}
      </Drawing>
      {envelopeKey(balance, units, palette).map(({ label, figures, mac, withinLimits, marker }) => {
        const tone = withinLimits ? undefined : 'danger';
        const state = withinLimits ? 'within limits' : 'out of limits';
        return (
          <Row
            key={label}
            gap="sm"
            accessible
            role="group"
            aria-label={`${label}: ${figures}, ${mac}, ${state}`}
          >
            <Svg width={16} height={16}>
              <Shapes shapes={[marker]} />
            </Svg>
            <Grow>
              <Words tone={tone}>{label}</Words>
              {tone && (
                <Words size="small" tone={tone}>
                  Out of limits
                </Words>
              )}
            </Grow>
            <View style={styles.figures}>
              <Words size="strong" tone={tone}>
                {figures}
              </Words>
              <Words size="small">{mac}</Words>
            </View>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', flexShrink: 1 } });
