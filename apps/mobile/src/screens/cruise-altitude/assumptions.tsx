import { formatNumber, formatQuantity } from '@turboprop/aero';
import {
  MAX_TERRAIN_FT,
  ZERO_WIND,
  type CruiseOptions,
  type FlightLog,
  type RoutedPlan,
} from '@turboprop/domain';
import { setCruise, updateAircraft, type PlanEdit } from '@turboprop/flight-plan';
import {
  describeFactors,
  describeReserve,
  learnFactors,
  describeCourse,
  type AirField,
  type Ranking,
  type Trip,
} from '@turboprop/planner';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Toggle } from '../../components/choice.tsx';
import { Fact } from '../../components/figures.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import { fuelLeft, fuelUsed } from './figures.ts';
import { FigureSheet } from './figure-sheet.tsx';
import { WindsSheet } from './winds-sheet.tsx';

interface AssumptionsProps {
  plan: RoutedPlan;
  onEdit: (edit: PlanEdit) => void;
  trip: Trip;
  ranking: Ranking | undefined;
  /** The briefing's winds, even while typed ones replace them. */
  forecast: AirField;
  flightLogs: readonly FlightLog[];
}

function describeWinds({ source, coverage }: AirField): string {
  if (source === 'none') return ZERO_WIND;
  if (source === 'typed') return 'Typed by you';
  const share = formatNumber(coverage * 100, { round: 'down' });
  return `${source === 'sample' ? 'Sample winds' : 'Forecast'} for ${share} % of the route`;
}

/** What the ranking rests on, and the ways to change it. */
export function Assumptions({
  plan,
  trip,
  ranking,
  forecast,
  flightLogs,
  onEdit,
}: AssumptionsProps) {
  const { aircraft, cruise } = plan;
  const { units, survey } = trip;
  const [sheet, setSheet] = useState<'winds' | 'terrain' | 'extra'>();
  const close = () => setSheet(undefined);
  const set = (patch: Partial<CruiseOptions>) => onEdit(setCruise(patch));
  const feet = (ft: number, round: 'up' | 'down') =>
    formatQuantity(ft, 'altitude', units, { round });
  const estimate = feet(survey.highestFt, 'up');
  const learned = learnFactors(aircraft, flightLogs);

  return (
    <Section flush label="What this assumes">
      {ranking && (
        <Stack gap="sm" style={styles.facts}>
          <Fact label="Reserve" {...fuelUsed(ranking.reserve.fuelLb, units)} />
          <Words size="small">{describeReserve(ranking.reserve, units)}</Words>
          <Fact
            label="Fuel available for the trip"
            {...fuelLeft(Math.max(0, ranking.maxTripFuelLb), units)}
          />
          <Fact
            label="Ceiling at takeoff weight"
            value={
              ranking.ceilingFt === undefined
                ? 'Not charted'
                : formatQuantity(ranking.ceilingFt, 'altitude', units, { round: 'down', step: 100 })
            }
          />
        </Stack>
      )}
      <ListRow
        icon="gas-station-outline"
        title="Alternate and extra fuel"
        detail={cruise.extraFuelLb ? formatQuantity(cruise.extraFuelLb, 'weight', units) : 'None'}
        onPress={() => setSheet('extra')}
      />
      <ListRow
        icon="image-filter-hdr"
        title="Highest elevation"
        detail={
          cruise.terrainFt !== undefined && cruise.terrainFt > survey.highestFt
            ? `${feet(cruise.terrainFt, 'up')}, raised by you from ${estimate}`
            : `${estimate} within 4 nm: an estimate, without obstacles`
        }
        onPress={() => setSheet('terrain')}
      />
      <ListRow
        icon="weather-windy"
        title="Winds aloft"
        detail={describeWinds(trip.air)}
        onPress={() => setSheet('winds')}
      />
      <Stack gap="sm" style={styles.toggles}>
        <Toggle
          label="Swap odd and even levels"
          detail={describeCourse(survey.airspace, cruise.directionRule)}
          value={cruise.directionRule === 'westOdd'}
          onChange={(swap) => set({ directionRule: swap ? 'westOdd' : undefined })}
        />
        {learned.used.length > 0 && (
          <Toggle
            label="Use learned factors"
            detail={`From the flight log: ${describeFactors(learned.factors)}`}
            value={aircraft.useLearnedFactors}
            onChange={(useLearnedFactors) =>
              onEdit(updateAircraft({ ...aircraft, useLearnedFactors }))
            }
          />
        )}
      </Stack>

      {sheet === 'extra' && (
        <FigureSheet
          title="Alternate and extra fuel"
          label="Fuel to keep beyond the reserve"
          hint="It is part of the fuel on board. A level that would burn into it is excluded."
          quantity="weight"
          min={0}
          max={plan.load.fuelLb}
          value={cruise.extraFuelLb || undefined}
          onSave={(extraFuelLb = 0) => set({ extraFuelLb })}
          onClose={close}
        />
      )}
      {sheet === 'terrain' && (
        <FigureSheet
          title="Highest elevation"
          label="Highest terrain or obstacle"
          hint={`Raise it from your chart, or leave it blank for the estimate of ${estimate}.`}
          quantity="altitude"
          min={survey.highestFt}
          max={MAX_TERRAIN_FT}
          value={cruise.terrainFt}
          onSave={(terrainFt) => set({ terrainFt })}
          onClose={close}
        />
      )}
      <WindsSheet
        key={JSON.stringify(cruise.winds)}
        open={sheet === 'winds'}
        winds={cruise.winds}
        forecast={forecast}
        onSave={(winds) => set({ winds })}
        onClose={close}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  toggles: { padding: SPACE.lg, paddingTop: SPACE.sm },
});
