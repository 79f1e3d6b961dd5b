import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@turboprop/aero';
import {
  directionRuleSchema,
  type DirectionRule,
  type FlightLog,
  type FlightPlan,
} from '@turboprop/domain';
import {
  assuredByDataFt,
  describeCourse,
  describeLearning,
  describeReserve,
  DIRECTION_RULES,
  learnFactors,
  levelName,
} from '@turboprop/planner';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../components/choice.tsx';
import { Fact } from '../../components/figures.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import { ExtraFuelSheet, HighestElevationSheet, MinimumAltitudeSheet } from './figure-sheets.tsx';
import { fuelUsed } from './figures.ts';
import type { SetCruise } from './tool-props.ts';
import type { Ranked } from './use-ranked.ts';
import { describeWinds, WindsForm } from './winds-form.tsx';

const HALVES: Record<DirectionRule, string> = {
  eastOdd: 'East',
  westOdd: 'West',
  southOdd: 'South',
  northOdd: 'North',
};
const RULES = directionRuleSchema.options.map((value) => ({ value, label: HALVES[value] }));

interface AssumptionsProps {
  plan: FlightPlan;
  ranked: Ranked;
  flightLogs: readonly FlightLog[];
  onCruise: SetCruise;
  /** Best altitude has the winds at its top. */
  withoutWinds?: boolean;
}

/** What the ranking rests on, and the ways to change it. */
export function Assumptions({
  plan,
  ranked,
  flightLogs,
  onCruise,
  withoutWinds,
}: AssumptionsProps) {
  const { navigate } = useNavigation();
  const { trip, ranking, forecast } = ranked;
  const { units, survey } = trip;
  const { aircraft, cruise } = plan;
  const [open, setOpen] = useState<'winds' | 'direction' | 'minimum' | 'terrain' | 'extra'>();
  const close = () => setOpen(undefined);
  const toggle = (part: typeof open) => ({
    expanded: open === part,
    onPress: () => setOpen(open === part ? undefined : part),
  });
  const sheet = { trip, onCruise, onClose: close };
  const feet = (ft: number) => formatQuantity(ft, 'altitude', units, { round: 'up' });
  const rule = cruise.directionRule ?? survey.airspace.rule;

  return (
    <Section flush label="What this assumes">
      {!withoutWinds && (
        <ListRow
          icon="weather-windy"
          title="Winds aloft"
          detail={describeWinds(trip.air)}
          {...toggle('winds')}
        />
      )}
      {open === 'winds' && (
        <Stack style={styles.opened}>
          <WindsForm
            winds={cruise.winds}
            forecast={forecast}
            onSave={(winds) => {
              onCruise({ winds });
              close();
            }}
          />
        </Stack>
      )}
      <ListRow
        icon="compass-outline"
        title={DIRECTION_RULES[rule].name}
        detail={describeCourse(survey.airspace, cruise.directionRule)}
        {...toggle('direction')}
      />
      {open === 'direction' && (
        <Stack style={styles.opened}>
          <Choice
            label="Odd levels are flown toward the"
            options={RULES}
            value={rule}
            onChange={(chosen) =>
              onCruise({ directionRule: chosen === survey.airspace.rule ? undefined : chosen })
            }
          />
        </Stack>
      )}
      <ListRow
        icon="arrow-collapse-down"
        title="Minimum altitude"
        detail={
          cruise.minimumAltitudeFt === undefined
            ? `${levelName(survey, assuredByDataFt(trip))} by the terrain data. A chart may allow lower.`
            : `${feet(cruise.minimumAltitudeFt)}, from your chart`
        }
        onPress={() => setOpen('minimum')}
      />
      <ListRow
        icon="image-filter-hdr"
        title="Highest elevation"
        detail={
          cruise.terrainFt !== undefined && cruise.terrainFt > survey.highestFt
            ? `${feet(cruise.terrainFt)}, raised by you from ${feet(survey.highestFt)}`
            : `${feet(survey.highestFt)} within 4 nm: an estimate, without obstacles`
        }
        onPress={() => setOpen('terrain')}
      />
      <ListRow
        icon="gas-station-outline"
        title="Extra fuel"
        detail={cruise.extraFuelLb ? formatQuantity(cruise.extraFuelLb, 'weight', units) : 'None'}
        onPress={() => setOpen('extra')}
      />
      <ListRow
        icon="notebook-outline"
        title="Learned factors"
        detail={describeLearning(aircraft, learnFactors(aircraft, flightLogs))}
        onPress={() => navigate('FlightLog', { configId: aircraft.id })}
      />
      {ranking.success && (
        <Stack gap="xs" style={styles.opened}>
          <Fact
            label="Service ceiling"
            value={
              ranking.data.ceilingFt === undefined
                ? 'Not charted'
                : formatQuantity(ranking.data.ceilingFt, 'altitude', units, {
                    round: 'down',
                    step: 100,
                  })
            }
          />
          <Fact label="Reserve" {...fuelUsed(ranking.data.reserve.fuelLb, units)} />
          <Words size="small">{describeReserve(ranking.data.reserve, units)}</Words>
        </Stack>
      )}
      {open === 'minimum' && <MinimumAltitudeSheet {...sheet} />}
      {open === 'terrain' && <HighestElevationSheet {...sheet} />}
      {open === 'extra' && <ExtraFuelSheet {...sheet} />}
    </Section>
  );
}

const styles = StyleSheet.create({ opened: { padding: SPACE.lg, paddingTop: SPACE.xs } });
