import { ok } from '@turboprop/domain';
import { MAX_FILE_BYTES, openTableFile, type Slot, type TableFile } from '@turboprop/tables/own';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Section } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { TextField } from '../../components/text-field.tsx';
import { showToast } from '../../components/toast.tsx';
import { Words } from '../../components/words.tsx';
import { useLeaveGuard } from '../../components/use-leave-guard.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { pickFile } from '../../services/files.ts';
import { ImportReview } from './import-review.tsx';
import { OpenSet, type OpenedSet } from './open-set.tsx';
import { SlotChooser } from './slot-chooser.tsx';
import { findSlot } from './slots.ts';

function ImportForm({ set, modelled, route, navigation }: OpenedSet & ScreenProps<'TableImport'>) {
  const [slot, setSlot] = useState<Slot | undefined>(findSlot(route.params.slot));
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState<TableFile>();
  const { busy, error, run } = useTask();
  const release = useLeaveGuard(pasted !== '' || file !== undefined);

  function open(text: string) {
    const opened = openTableFile(text, {
      variant: set.variant,
      kind: slot?.kind,
      ...slot?.selectors,
    });
    if (opened.success) setFile(opened.data);
    return opened;
  }

  const chooseFile = () =>
    run<unknown>(async () => {
      const picked = await pickFile(MAX_FILE_BYTES / 2 ** 20);
      if (!picked.success) return picked;
      return picked.data ? open(new TextDecoder().decode(picked.data.bytes)) : ok(null);
    });

  function finish() {
    showToast('Table saved');
    release();
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('TableSet', { id: set.id });
  }

  if (file) {
    return (
      <ImportReview
        set={set}
        modelled={modelled}
        file={file}
        onBack={() => setFile(undefined)}
        onSaved={finish}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Action
            kind="primary"
            label="Preview pasted cells"
            disabled={pasted.trim() === ''}
            onPress={() => run(async () => open(pasted))}
          />
        </>
      }
    >
      <SlotChooser slot={slot} onChange={setSlot} />
      <Section label="From a file">
        <Words tone="note">
          A CSV file of up to 5 MB. You will see a preview before anything is saved.
        </Words>
        <Action
          icon="file-delimited-outline"
          label="Choose a file"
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
