import { formatQuantity } from '@turboprop/aero';
import { totalLb } from '@turboprop/calculators';
import { loadSchema, loadSheetSchema, type Load, type LoadSheet } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action, IconAction, Tap } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Grow, Row, SectionLabel } from '../../../components/layout.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { Awaiting } from '../../../components/states.tsx';
import { TextField } from '../../../components/text-field.tsx';
import { Words } from '../../../components/words.tsx';
import { useAccount } from '../../../hooks/use-account.tsx';
import { useAircraftRecords } from '../../../hooks/use-records.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';

interface LoadSheetsProps {
  configId: string;
  /** The load on show, to be saved. */
  load: Load;
  onUse: (load: Load, name: string) => void;
  onClose: () => void;
}

/** An aircraft's named loads: save the one on show, or use or delete another. */
export function LoadSheets({ configId, load, onUse, onClose }: LoadSheetsProps) {
  const { records } = useAccount();
  const units = useUnits();
  const state = useAircraftRecords('loadSheet', configId);
  const { busy, error, run } = useTask();
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const [deleting, setDeleting] = useState<string>();

  const sheets = (state.result?.success ? state.result.data : [])
    .filter((sheet) => sheet.id !== configId)
    .sort((a, b) => a.name.localeCompare(b.name));
  const namesake = sheets.find((sheet) => sheet.name.toLowerCase() === name.trim().toLowerCase());

  async function save() {
    const sheet = loadSheetSchema.safeParse({
      ...load,
      id: namesake?.id ?? randomUUID(),
      configId,
      name,
      updatedAt: new Date().toISOString(),
    });
    setNameError(sheet.error?.issues[0]?.message);
    if (sheet.success && (await run(() => records.save('loadSheet', sheet.data))).success)
      setName('');
  }

  function choose(sheet: LoadSheet) {
    onClose();
    onUse(loadSchema.parse(sheet), sheet.name);
  }

  const weight = (lb: number) => formatQuantity(lb, 'weight', units);
  return (
    <Sheet title="Load sheets" onClose={onClose}>
      {error && <FailureBanner error={error} />}
      <TextField
        label="Name for this load"
        placeholder="Four up, full tanks"
        value={name}
        error={nameError}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <Action
        kind="primary"
        label={namesake ? `Replace ${namesake.name}` : 'Save load sheet'}
        busy={busy}
        onPress={save}
      />
      <SectionLabel>Saved</SectionLabel>
      <Awaiting state={state} label="Loading load sheets">
        {() =>
          sheets.length === 0 ? (
            <Words tone="note">
              None yet. Save a load that you fly often, and it is one tap away next time.
            </Words>
          ) : (
            sheets.map((sheet) =>
              deleting === sheet.id ? (
                <Row key={sheet.id} gap="xs">
                  <Grow>
                    <Words size="strong">{`Delete ${sheet.name}?`}</Words>
                  </Grow>
                  <Action kind="quiet" label="Keep" onPress={() => setDeleting(undefined)} />
                  <Action
                    kind="danger"
                    label="Delete"
                    onPress={() => run(() => records.remove('loadSheet', sheet.id))}
                  />
                </Row>
              ) : (
                <Row key={sheet.id}>
                  <Tap
                    aria-label={`Use ${sheet.name}`}
                    onPress={() => choose(sheet)}
                    style={styles.sheet}
                  >
                    <Words size="strong" tone="accent">
                      {sheet.name}
                    </Words>
                    <Words size="small">{`Seats ${weight(totalLb(sheet.seats))} · Bags ${weight(totalLb(sheet.baggage))} · Fuel ${weight(sheet.fuelLb)}`}</Words>
                  </Tap>
                  <IconAction
                    label={`Delete ${sheet.name}`}
                    icon="trash-can-outline"
                    onPress={() => setDeleting(sheet.id)}
                  />
                </Row>
              ),
            )
          )
        }
      </Awaiting>
    </Sheet>
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1, justifyContent: 'center' } });
