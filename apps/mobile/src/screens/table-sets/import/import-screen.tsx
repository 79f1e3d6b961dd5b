import { fail, invalid, ok, type Result } from '@turboprop/domain';
import {
  GRAPH_KINDS,
  isWorkbookName,
  MAX_FILE_BYTES,
  readCsv,
  type Sheet,
  type Slot,
} from '@turboprop/tables/own';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Action, IconAction } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { Choice } from '../../../components/choice.tsx';
import { Grow, Row, Section } from '../../../components/layout.tsx';
import { Screen } from '../../../components/screen.tsx';
import { TextField } from '../../../components/text-field.tsx';
import { showToast } from '../../../components/toast.tsx';
import { useLeaveGuard } from '../../../components/use-leave-guard.ts';
import { Words } from '../../../components/words.tsx';
import { useTask } from '../../../hooks/use-task.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { pickFile } from '../../../services/files.ts';
import { OpenSet, type OpenedSet } from '../open-set.tsx';
import { SlotChooser } from '../slot-chooser.tsx';
import { findSlot } from '../slots.ts';
import { GraphReview } from './graph-review.tsx';
import { TablesReview } from './tables-review.tsx';

const SHAPES = [
  { value: false, label: 'A table' },
  { value: true, label: 'A graph' },
];

function sheetOf(text: string): Result<Sheet[]> {
  const sheet = readCsv(text);
  return sheet.success ? ok([sheet.data]) : sheet;
}

/** The library is large, and most starts of the app never need it. */
const readWorkbook = (bytes: Uint8Array): Promise<Result<Sheet[]>> =>
  import('@turboprop/tables/workbook').then(
    (reader) => reader.readWorkbook(bytes),
    () =>
      fail({
        kind: 'offline',
        message: 'The workbook reader could not be loaded. Connect, and try again.',
      }),
  );

/** No sheets when the pilot backs out. */
async function pickSheets(): Promise<Result<{ name: string; sheets: Sheet[] } | null>> {
  const picked = await pickFile(MAX_FILE_BYTES / 2 ** 20);
  if (!picked.success || !picked.data) return picked as Result<null>;
  const { name, bytes } = picked.data;
  const sheets = isWorkbookName(name)
    ? await readWorkbook(bytes)
    : sheetOf(new TextDecoder().decode(bytes));
  return sheets.success ? ok({ name, sheets: sheets.data }) : sheets;
}

function PanelList({ panels, onChange }: { panels: Sheet[]; onChange: (panels: Sheet[]) => void }) {
  return (
    <Section label="Panels, from left to right">
      <Words size="small">
        The first is a table by altitude and temperature. Each of the others has its weights,
        slopes, winds or obstacle heights across the top, and a row for each guide line.
      </Words>
      {panels.map((panel, index) => (
        <Row key={index}>
          <Grow>
            <Words size="strong">{`${index + 1}. ${panel.name ?? 'Pasted cells'}`}</Words>
          </Grow>
          <IconAction
            label={`Remove panel ${index + 1}`}
            icon="close"
            onPress={() => onChange(panels.filter((other) => other !== panel))}
          />
        </Row>
      ))}
    </Section>
  );
}

function ImportForm({ set, modelled, route, navigation }: OpenedSet & ScreenProps<'TableImport'>) {
  const [slot, setSlot] = useState<Slot | undefined>(findSlot(route.params.slot));
  const [wantsGraph, setWantsGraph] = useState(false);
  const [pasted, setPasted] = useState('');
  const [panels, setPanels] = useState<Sheet[]>([]);
  const [sheets, setSheets] = useState<Sheet[]>();
  const { busy, error, run } = useTask();
  const release = useLeaveGuard(pasted !== '' || panels.length > 0 || sheets !== undefined);
  const mayBeGraph = !slot || GRAPH_KINDS.includes(slot.kind);
  const isGraph = wantsGraph && mayBeGraph;

  const chooseFile = () =>
    run(async () => {
      const picked = await pickSheets();
      if (!picked.success || !picked.data) return picked;
      const { name, sheets: read } = picked.data;
      if (isGraph) setPanels([...panels, ...read.map((sheet) => ({ name, ...sheet }))]);
      else setSheets(read);
      return picked;
    });

  const takePasted = () =>
    run(async () => {
      const read = sheetOf(pasted);
      if (!read.success) return read;
      if (!isGraph) setSheets(read.data);
      else {
        setPanels([...panels, ...read.data]);
        setPasted('');
      }
      return read;
    });

  const previewGraph = () =>
    run(async () =>
      slot ? ok(setSheets(panels)) : invalid('Choose which table this graph gives.'),
    );

  function finish(count: number) {
    showToast(count === 1 ? 'Table saved' : `${count} tables saved`);
    release();
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('TableSet', { id: set.id });
  }

  if (sheets) {
    const review = { set, modelled, sheets, onBack: () => setSheets(undefined), onSaved: finish };
    return isGraph ? (
      <GraphReview {...review} slot={slot!} />
    ) : (
      <TablesReview {...review} slot={slot} />
    );
  }
  const hasPaste = pasted.trim() !== '';
  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          {isGraph ? (
            <Action
              kind="primary"
              label="Preview the graph"
              disabled={panels.length === 0 || hasPaste}
              onPress={previewGraph}
            />
          ) : (
            <Action
              kind="primary"
              label="Preview pasted cells"
              disabled={!hasPaste}
              onPress={takePasted}
            />
          )}
        </>
      }
    >
      <SlotChooser slot={slot} onChange={setSlot} />
      {mayBeGraph && (
        <Choice
          label="My manual has it as"
          options={SHAPES}
          value={isGraph}
          onChange={setWantsGraph}
        />
      )}
      {isGraph && <PanelList panels={panels} onChange={setPanels} />}
      <Section label="From a file">
        <Words tone="note">
          {`An .xlsx workbook with a ${isGraph ? 'panel' : 'page'} to a sheet, or a CSV file, of up to 5 MB. You will see a preview before anything is saved.`}
        </Words>
        <Action
          icon="file-table-outline"
          label={isGraph ? `Choose the file of panel ${panels.length + 1}` : 'Choose a file'}
          busy={busy}
          onPress={chooseFile}
        />
      </Section>
      <Section label="From a spreadsheet">
        <TextField
          multiline
          label="Pasted cells"
          hint="Copy the cells with their header row, and paste them here."
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
          style={styles.cells}
        />
        {isGraph && (
          <Action
            icon="plus"
            label={`Add as panel ${panels.length + 1}`}
            disabled={!hasPaste}
            onPress={takePasted}
          />
        )}
      </Section>
    </Screen>
  );
}

export function ImportScreen(props: ScreenProps<'TableImport'>) {
  return (
    <OpenSet id={props.route.params.id}>
      {(opened) => <ImportForm {...opened} {...props} />}
    </OpenSet>
  );
}

const styles = StyleSheet.create({
  cells: {
    height: 160,
    fontSize: 13,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
