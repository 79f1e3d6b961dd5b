import { formatQuantity } from '@turboprop/aero';
import { hasPilot, POINT_LABELS, weightAndBalance } from '@turboprop/calculators';
import type { AircraftConfig, Airframe, LoadSheet } from '@turboprop/domain';
import { FlatList } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { Tag } from '../../../components/figures.tsx';
import { Grow, Row, Stack } from '../../../components/layout.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { Awaiting, EmptyState } from '../../../components/states.tsx';
import { Words } from '../../../components/words.tsx';
import { useAircraftRecords } from '../../../hooks/use-records.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { SPACE } from '../../../theme/theme.ts';

interface LoadSheetPickerProps {
  config: AircraftConfig;
  airframe: Airframe;
  onPick: (weightLb: number) => void;
  onClose: () => void;
}

function LoadRow({ sheet, ...props }: LoadSheetPickerProps & { sheet: LoadSheet }) {
  const { config, airframe, onPick, onClose } = props;
  const units = useUnits();
  const balance = weightAndBalance(airframe, config, sheet, units);
  const name = sheet.id === config.id ? 'Current load' : sheet.name;
  return (
    <Stack gap="sm">
      <Row>
        <Grow>
          <Words size="strong">{name}</Words>
        </Grow>
        {!hasPilot(config, sheet) && <Tag label="No pilot" tone="caution" />}
        {balance.success && !balance.data.withinLimits && (
          <Tag label="Over a limit" tone="danger" />
        )}
      </Row>
      {balance.success ? (
        <Row gap="sm">
          {(['takeoff', 'landing'] as const).map((point) => {
            const { weightLb } = balance.data.points[point];
            const label = `${POINT_LABELS[point]} ${formatQuantity(weightLb, 'weight', units)}`;
            return (
              <Grow key={point}>
                <Action
                  label={label}
                  spokenLabel={`${name}: ${label}`}
                  onPress={() => {
                    onPick(weightLb);
                    onClose();
                  }}
                />
              </Grow>
            );
          })}
        </Row>
      ) : (
        <Words size="small" tone="danger">
          {balance.error.message}
        </Words>
      )}
    </Stack>
  );
}

/** Offers the takeoff and landing weight of each of an aircraft's loads, the current one first. */
export function LoadSheetPicker(props: LoadSheetPickerProps) {
  const { config, onClose } = props;
  const rank = (sheet: LoadSheet) => (sheet.id === config.id ? '' : sheet.name);
  return (
    <Sheet tall title="Weight from a load" onClose={onClose}>
      <Awaiting state={useAircraftRecords('loadSheet', config.id)}>
        {(sheets) => (
          <FlatList
            data={[...sheets].sort((a, b) => rank(a).localeCompare(rank(b)))}
            keyExtractor={({ id }) => id}
            contentContainerStyle={{ gap: SPACE.lg }}
            renderItem={({ item }) => <LoadRow sheet={item} {...props} />}
            ListEmptyComponent={
              <EmptyState
                icon="scale-balance"
                title="No load yet"
                message={`Load ${config.name} in Weight and Balance, and its weights appear here.`}
              />
            }
          />
        )}
      </Awaiting>
    </Sheet>
  );
}
