import { tableSetSchema, type TableSet, type Variant } from '@turboprop/domain';
import { renamed } from '@turboprop/tables/own';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { VariantChoice } from '../../components/variant-choice.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';

const { shape } = tableSetSchema;

interface SetSheetProps {
  /** Leave out to make a new set. */
  set?: TableSet;
  onClose: () => void;
  onSaved?: (id: string) => void;
}

export function SetSheet({ set, onClose, onSaved }: SetSheetProps) {
  const { records } = useAccount();
  const { busy, error, run } = useTask();
  const [basedOn] = useState(set);
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues: {
      name: set?.name ?? '',
      revision: set?.revision ?? '',
      variant: set?.variant ?? ('A' as Variant),
    },
    validate: ({ name }) => (shape.name.safeParse(name).success ? {} : { name: 'Enter a name' }),
    async onSubmit({ name, revision, variant }) {
      const naming = { name: name.trim(), revision: revision.trim() };
      const base = set ?? { ...naming, id: randomUUID(), variant, tables: [] };
      const saved = await run(() => records.save('tableSet', renamed(base, naming), { basedOn }));
      if (!saved.success) return;
      onClose();
      onSaved?.(base.id);
    },
  });

  return (
    <Sheet
      title={set ? 'Name and revision' : 'New table set'}
      onClose={onClose}
      footer={
        <Action
          kind="primary"
          label={set ? 'Save' : 'Create set'}
          busy={busy}
          onPress={submitForm}
        />
      }
    >
      {error && <FailureBanner error={error} />}
      <TextField
        label="Name of the manual"
        hint="Every figure from this set carries it."
        maxLength={shape.name.maxLength!}
        value={values.name}
        error={submitCount > 0 ? errors.name : undefined}
        onChangeText={(text) => setFieldValue('name', text)}
      />
      <TextField
        label="Revision"
        maxLength={shape.revision.maxLength!}
        value={values.revision}
        onChangeText={(text) => setFieldValue('revision', text)}
      />
      {!set && (
        <VariantChoice
          label="Aircraft"
          value={values.variant}
          onChange={(variant) => setFieldValue('variant', variant)}
        />
      )}
    </Sheet>
  );
}
