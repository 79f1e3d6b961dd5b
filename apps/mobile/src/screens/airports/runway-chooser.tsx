import { formatBearing, formatNumber, formatQuantity } from '@turboprop/aero';
import type { Airport, Runway, RunwayUse } from '@turboprop/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action, Tap } from '../../components/action.tsx';
import { Fact, Tag } from '../../components/figures.tsx';
import { Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { SPACE, usePalette } from '../../theme/theme.ts';
import { RunwaySheet } from './runway-sheet.tsx';
import { RUNWAY_USES } from './runway-use.ts';

interface RunwayChooserProps {
  /** Names the group to a screen reader: "Departure runway". */
  label: string;
  airport: Airport;
  use: RunwayUse;
  value: Runway | undefined;
  /** Called with the chosen end, and again whenever the pilot corrects its figures. */
  onChange: (runway: Runway) => void;
}

const SURFACE_NAMES = { paved: 'Paved', unpaved: 'Unpaved', unknown: 'Unknown' };

function slopeText(slopePct: number | null): string {
  if (slopePct === null) return 'Unknown';
  const size = formatNumber(Math.abs(slopePct), { digits: 1 });
  return size === '0.0' ? 'Level' : `${size} % ${slopePct > 0 ? 'uphill' : 'downhill'}`;
}

export function RunwayChooser({ label, airport, use, value, onChange }: RunwayChooserProps) {
  const palette = usePalette();
  const units = useUnits();
  const [correcting, setCorrecting] = useState(false);
  const { distance, label: distanceLabel } = RUNWAY_USES[use];
  const available = (runway: Runway) =>
    formatQuantity(runway[distance], 'runwayLength', units, { round: 'down' });
  const listed = airport.runways.find(({ ident }) => ident === value?.ident);
  const corrected =
    listed && (Object.keys(listed) as (keyof Runway)[]).some((key) => listed[key] !== value?.[key]);

  return (
    <Stack>
      <Words size="small" aria-hidden style={styles.label}>
        Runway
      </Words>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {airport.runways.map((runway) => {
          const chosen = runway === listed;
          const ink = { color: chosen ? palette.onAccent : palette.text };
          return (
            <Tap
              key={runway.ident}
              role="radio"
              aria-label={`Runway ${runway.ident}`}
              aria-checked={chosen}
              onPress={() => chosen || onChange(runway)}
              style={[styles.end, { backgroundColor: chosen ? palette.accent : palette.raised }]}
            >
              <Words size="heading" style={ink}>
                {runway.ident}
              </Words>
              <Words size="small" style={ink}>
                {available(chosen && value ? value : runway)}
              </Words>
            </Tap>
          );
        })}
      </Row>
      {value && (
        <Stack gap="xs">
          <Fact label={distanceLabel} value={available(value)} />
          <Fact
            label="True heading"
            value={`${formatBearing(value.headingDeg)}${value.headingEstimated ? ', estimated' : ''}`}
            tone={value.headingEstimated ? 'caution' : undefined}
          />
          <Fact
            label="Slope"
            value={slopeText(value.slopePct)}
            tone={value.slopePct === null ? 'caution' : undefined}
          />
          <Fact
            label="Surface"
            value={SURFACE_NAMES[value.surface]}
            tone={value.surface === 'paved' ? undefined : 'caution'}
          />
          {corrected && (
            <Row style={styles.apart}>
              <Tag label="Your own figures" tone="accent" />
              <Action kind="quiet" label="Use the database’s" onPress={() => onChange(listed)} />
            </Row>
          )}
          <Action
            kind="quiet"
            icon="pencil-outline"
            label="Correct these figures"
            spokenLabel={`Correct these figures: ${label.toLowerCase()}`}
            onPress={() => setCorrecting(true)}
          />
          {correcting && (
            <RunwaySheet
              runway={value}
              use={use}
              onSave={onChange}
              onClose={() => setCorrecting(false)}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -SPACE.sm },
  end: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: 10,
  },
  apart: { justifyContent: 'space-between' },
});
