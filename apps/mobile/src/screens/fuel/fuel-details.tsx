import { formatQuantity } from '@turboprop/aero';
import type { Row } from '@turboprop/domain';
import { fuelPartRows, mostFuelRow, type FuelPlan } from '@turboprop/flight-plan';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { SPACE } from '../../theme/theme.ts';
import { Facts } from '../calculators/answer/answer-view.tsx';
import { FuelBar } from './fuel-bar.tsx';
import type { FuelProps } from './fuel-props.ts';
import { InTanksSheet } from './in-tanks-sheet.tsx';
import { LevelFuelSheet } from './level-fuel-sheet.tsx';
import { PolicyRow } from './policy-row.tsx';
import { TankeringRow } from './tankering-row.tsx';

export function FuelDetails({
  fuel,
  uplift,
  ...props
}: FuelProps & { fuel: FuelPlan; uplift: Row }) {
  const { plan, onEdit, trip } = props;
  const { inTanksLb } = plan;
  const [sheet, setSheet] = useState<'tanks' | 'levels'>();
  const onClose = () => setSheet(undefined);
  return (
    <>
      <Stack style={styles.figures}>
        <FuelBar fuel={fuel} onBoardLb={plan.load.fuelLb} />
        <Stack gap="sm">
          <Facts rows={[...fuelPartRows(trip, fuel), mostFuelRow(fuel.most), uplift]} />
        </Stack>
      </Stack>
      <ListRow
        title="In the tanks now"
        detail={
          inTanksLb === undefined
            ? 'Enter it for the uplift'
            : formatQuantity(inTanksLb, 'weight', trip.units)
        }
        onPress={() => setSheet('tanks')}
      />
      <ListRow
        title="Load for another level"
        detail="The fuel that each level needs"
        onPress={() => setSheet('levels')}
      />
      <PolicyRow plan={plan} onEdit={onEdit} />
      <TankeringRow {...props} fuel={fuel} />
      {sheet === 'tanks' && <InTanksSheet {...props} onClose={onClose} />}
      {sheet === 'levels' && <LevelFuelSheet {...props} onClose={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
