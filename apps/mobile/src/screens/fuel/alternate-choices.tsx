import { formatQuantity } from '@turboprop/aero';
import { alternatesFor, chooseAirport } from '@turboprop/flight-plan';
import type { Navdata } from '@turboprop/navdata';
import { SCREENING_DAY } from '@turboprop/planner';
import type { Performance } from '@turboprop/tables';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Awaiting } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import { usePerformance } from '../../hooks/use-performance.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { SPACE } from '../../theme/theme.ts';
import { AirportPicker } from '../airports/airport-picker.tsx';

function Suggestions(props: PlanProps & { performance: Performance; navdata: Navdata }) {
  const { plan, onEdit, performance, navdata } = props;
  const units = useUnits();
  const near = useMemo(
    () => alternatesFor(plan, performance, navdata),
    [plan, performance, navdata],
  );
  return (
    <>
      {near.map(({ airport, runway, distanceNm }) => (
        <ListRow
          key={airport.icao}
          title={`${airport.icao} ${airport.name}`}
          detail={`${formatQuantity(distanceNm, 'distance', units)} · runway ${runway.ident}, ${formatQuantity(runway.landingFt, 'runwayLength', units, { round: 'down' })}`}
          onPress={() => onEdit(chooseAirport('alternate', airport))}
        />
      ))}
      <Words size="small" style={styles.padded}>
        {near.length > 0
          ? `The nearest whose runway fits at ${SCREENING_DAY}. Their weather is fetched once one is chosen.`
          : 'No suitable airport is near the destination.'}
      </Words>
    </>
  );
}

/** The nearest suitable airports to a plan's destination, and a search for any other. */
export function AlternateChoices(props: PlanProps) {
  const tables = usePerformance(props.plan.aircraft);
  const database = useNavdata();
  return (
    <>
      <Awaiting state={tables}>
        {(performance) => (
          <Awaiting state={database}>
            {(navdata) => <Suggestions {...props} performance={performance} navdata={navdata} />}
          </Awaiting>
        )}
      </Awaiting>
      <Stack style={styles.search}>
        <AirportPicker
          label="Alternate airport"
          value={undefined}
          onChange={(airport) => props.onEdit(chooseAirport('alternate', airport))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACE.lg },
  search: { padding: SPACE.lg },
});
