import { pointFigures, type Balance } from '@turboprop/calculators';
import { EMPTY_LOAD, type AircraftConfig, type Load } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Action, IconAction, Tap } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Icon } from '../../../components/icon.tsx';
import { Grow, Row } from '../../../components/layout.tsx';
import { Screen } from '../../../components/screen.tsx';
import { useDraft } from '../../../components/use-draft.ts';
import { WantedTarget } from '../../../components/scroll-target.tsx';
import { Words } from '../../../components/words.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useKeyboardShown } from '../../../hooks/use-keyboard-shown.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { usePalette } from '../../../theme/theme.ts';
import { useFleet } from '../use-fleet.ts';
import { LoadEditor } from './load-editor.tsx';
import { LoadSheets } from './load-sheets.tsx';
import { useUndo } from './use-undo.tsx';

interface WorkingLoadProps {
  chooser: ReactNode;
  stored: { aircraft: AircraftConfig; load: Load };
  performance: Performance;
}

/** Keeps the verdict in view while the pilot is in the cabin or the fields, and leads to the rest of it. */
function Status({ balance, onPress }: { balance: Balance | undefined; onPress: () => void }) {
  const units = useUnits();
  const { muted } = usePalette();
  // The figures stand above the cabin, until the keyboard takes their place.
  const withFigures = useKeyboardShown();
  if (!balance)
    return (
      <Words size="strong" tone="caution">
        Check your entries
      </Words>
    );
  const { weight, cg, cgUnit } = pointFigures(balance.points.takeoff, units);
  const [first] = balance.flags;
  const exceeded = balance.flags.filter(({ level }) => level === 'danger').length;
  const verdict =
    exceeded > 1 ? `${exceeded} limits exceeded` : (first?.message ?? 'Every limit is met');
  return (
    <Tap onPress={onPress} style={styles.status}>
      <Grow>
        {withFigures && (
          <Words size="strong">{`${weight} ${units.weight} · CG ${cg} ${cgUnit}`}</Words>
        )}
        <Words
          size={withFigures || exceeded === 1 ? 'small' : 'strong'}
          tone={first?.level ?? 'good'}
          numberOfLines={2}
        >
          {verdict}
        </Words>
      </Grow>
      <Icon name="chevron-right" color={muted} />
    </Tap>
  );
}

/** The load editor on an aircraft's own working load, which is saved as it changes. */
export function WorkingLoad({ chooser, stored, performance }: WorkingLoadProps) {
  const { records } = useAccount();
  const fleet = useFleet();
  const { id } = stored.aircraft;
  const aircraft = useDraft(stored.aircraft, fleet.save);
  const load = useDraft(stored.load, (next) =>
    records.save('loadSheet', {
      ...next,
      id,
      configId: id,
      name: 'Working load',
      updatedAt: new Date().toISOString(),
    }),
  );
  const { replace, undoBanner } = useUndo(load.value, load.set);
  const [balance, setBalance] = useState<Balance>();
  const [sheetsOpen, setSheetsOpen] = useState(false);
  const [wanted, setWanted] = useState<{ name: string }>();
  const failed = [load, aircraft].find(({ error }) => error);

  function replaceAll(next: Load, message: string) {
    replace(next, message);
    setWanted({ name: 'top' });
  }

  return (
    <Screen
      footer={
        <>
          {failed?.error && <FailureBanner error={failed.error} onRetry={failed.flush} />}
          <Row gap="xs">
            <Grow>
              <Status balance={balance} onPress={() => setWanted({ name: 'results' })} />
            </Grow>
            <Action label="Sheets" spokenLabel="Load sheets" onPress={() => setSheetsOpen(true)} />
            <IconAction
              label="Clear the load"
              icon="eraser"
              onPress={() => replaceAll(EMPTY_LOAD, 'Load cleared')}
            />
          </Row>
        </>
      }
    >
      <WantedTarget value={wanted}>
        <LoadEditor
          header={
            <>
              {chooser}
              {undoBanner}
            </>
          }
          aircraft={aircraft.value}
          performance={performance}
          load={load.value}
          onChange={load.set}
          onFixedItemsChange={(fixedItems) => aircraft.set({ ...aircraft.value, fixedItems })}
          onBalance={setBalance}
        />
      </WantedTarget>
      {sheetsOpen && (
        <LoadSheets
          configId={id}
          load={load.value}
          onUse={(next, name) => replaceAll(next, `Using ${name}`)}
          onClose={() => setSheetsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center' } });
