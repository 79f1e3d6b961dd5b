import { DEFAULT_FUEL_POLICY, type Settings, type UnitPrefs } from '@turboprop/domain';
import { describePolicy } from '@turboprop/planner';
import { FailureBanner } from '../../components/banner.tsx';
import { Choice } from '../../components/choice.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Card, Grow, Row, Section } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Panes } from '../../components/panes.tsx';
import { Screen } from '../../components/screen.tsx';
import { UnitChoice } from '../../components/unit-choice.tsx';
import { useEntitlement } from '../../hooks/use-entitlement.ts';
import { useSyncStatus } from '../../hooks/use-records.ts';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useAppSelector } from '../../store/store.ts';
import { describeEntitlement } from '../subscription/describe-entitlement.ts';
import { AccountSection } from './account-section.tsx';
import { DatabaseSection } from './database-section.tsx';

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const { units, theme, fuelPolicy = DEFAULT_FUEL_POLICY } = useSettings();
  const updateSettings = useUpdateSettings();
  const entitlement = useEntitlement();
  const { unsynced } = useSyncStatus();
  const failed = useAppSelector((state) => state.status.sync.error !== undefined);
  const { error, run } = useTask();
  const save = (patch: Partial<Settings>) => run(() => updateSettings(patch));

  const unitChoice = (name: keyof UnitPrefs, label: string) => (
    <Grow>
      <UnitChoice
        name={name}
        label={label}
        units={units}
        onChange={(next) => save({ units: next })}
      />
    </Grow>
  );

  return (
    <Screen>
      <Panes
        aside={
          <>
            <DatabaseSection />
            <AccountSection />
            <Disclaimer />
          </>
        }
      >
        {error && <FailureBanner error={error} />}
        <Section label="Display">
          <Row>
            {unitChoice('weight', 'Weight')}
            {unitChoice('temperature', 'Temperature')}
          </Row>
          <Row>
            {unitChoice('pressure', 'Altimeter')}
            {unitChoice('length', 'Runway length')}
          </Row>
          <Row>{unitChoice('arm', 'Arms')}</Row>
          <Choice
            label="Theme"
            options={THEMES}
            value={theme}
            onChange={(value) => save({ theme: value })}
          />
        </Section>
        <Card flush>
          <ListRow
            icon="gas-station-outline"
            title="Fuel policy"
            detail={describePolicy(fuelPolicy, units)}
            onPress={() => navigate('FuelPolicy')}
          />
          <ListRow
            icon="book-open-variant"
            title="Your manual’s tables"
            detail="Calculate from the book’s own numbers"
            onPress={() => navigate('TableSets')}
          />
          <ListRow
            icon="star-outline"
            title="Subscription"
            detail={entitlement && describeEntitlement(entitlement).badge}
            onPress={() => navigate('Subscription')}
          />
          <ListRow
            icon="sync"
            title="Sync"
            detail={
              unsynced > 0
                ? `Edits waiting: ${unsynced}`
                : failed
                  ? 'The last sync failed'
                  : 'No edits waiting'
            }
            onPress={() => navigate('Sync')}
          />
        </Card>
      </Panes>
    </Screen>
  );
}
