import { useNavigation } from '@react-navigation/native';
import { createAircraft, implausibleFigures } from '@turboprop/calculators';
import type { AircraftConfig } from '@turboprop/domain';
import { unlikelyLimits } from '@turboprop/tables';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { Action } from '../../../components/action.tsx';
import { Banner, FailureBanner } from '../../../components/banner.tsx';
import { Toggle } from '../../../components/choice.tsx';
import { useConfirm } from '../../../components/confirm.tsx';
import { Section, Stack } from '../../../components/layout.tsx';
import { Panes } from '../../../components/panes.tsx';
import { Screen } from '../../../components/screen.tsx';
import { showToast } from '../../../components/toast.tsx';
import { useLeaveGuard } from '../../../components/use-leave-guard.ts';
import { VariantChoice } from '../../../components/variant-choice.tsx';
import { Words } from '../../../components/words.tsx';
import { usePerformance } from '../../../hooks/use-performance.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useExport } from '../share/use-export.tsx';
import { RunwayPolicyRow } from '../runway-policy-row.tsx';
import { useFleet } from '../use-fleet.ts';
import {
  dayOf,
  formOf,
  hasEditedSeats,
  readForm,
  withTemplate,
  withVariant,
  type AircraftForm,
} from './aircraft-form.ts';
import { CorrectionsFold } from './corrections-fold.tsx';
import { BLANK } from './figure.ts';
import { FixedItemsSection } from './fixed-items-section.tsx';
import { FormText } from './form-fields.tsx';
import { ModificationsSection } from './modifications-section.tsx';
import { SeatsSection } from './seats-section.tsx';
import { TablesChoice } from './tables-choice.tsx';
import { isSet } from './tail-form.ts';
import { useEditsElsewhere } from './use-edits-elsewhere.ts';
import { WeighingSection } from './weighing-section.tsx';

function blankForm(): AircraftForm {
  const updatedAt = new Date().toISOString();
  const basics = { name: '', variant: 'A', emptyWeightLb: 0, emptyArmIn: 0, updatedAt } as const;
  return { ...formOf(createAircraft(basics, randomUUID)), emptyWeightLb: BLANK, emptyArmIn: BLANK };
}

export function AircraftEditor({ stored }: { stored: AircraftConfig | undefined }) {
  const navigation = useNavigation<ScreenProps<'AircraftEditor'>['navigation']>();
  const fleet = useFleet();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();
  const { startExport, exportSheet } = useExport();
  const units = useUnits();
  const [initialValues] = useState(() => (stored ? formOf(stored) : blankForm()));
  const formik = useFormik({
    initialValues,
    onSubmit: async (): Promise<void> => aircraft && save(aircraft),
  });
  const { values, dirty, setValues, setFieldValue } = formik;
  const basedOn = useEditsElsewhere(stored, formik);
  const tables = usePerformance({ variant: values.variant, tableSetId: values.tableSetId }).result;
  const unmodified = tables?.success ? tables.data : undefined;
  const base = unmodified?.airframe;
  const { aircraft, errors } = readForm(values, { units, today: dayOf(new Date()), base });
  const editing = { formik, units, errors: formik.submitCount > 0 ? errors : {} };
  const allowLeaving = useLeaveGuard(dirty);

  function leave(message: string) {
    allowLeaving();
    showToast(message);
    // From Home the new aircraft is shown in its list; any other screen is waiting for it.
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (cameFrom === 'Home') navigation.replace('AircraftList');
    else navigation.goBack();
  }

  const doubtsAbout = (config: AircraftConfig) => [
    ...implausibleFigures(config, units),
    ...(base && config.modifications ? unlikelyLimits(config.modifications, base, units) : []),
  ];

  async function save(edited: AircraftConfig) {
    const accepted = stored ? doubtsAbout(stored) : [];
    const doubts = doubtsAbout(edited).filter((doubt) => !accepted.includes(doubt));
    const question = {
      title: 'Are these figures right?',
      message: doubts.slice(0, 4).join('\n\n'),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    };
    if (doubts.length > 0 && !(await confirm(question))) return;
    if ((await run(() => fleet.save(edited, basedOn()))).success) leave('Aircraft saved');
  }

  async function remove(saved: AircraftConfig) {
    const removed = await run(() => fleet.remove([saved]));
    if (removed.success && removed.data) leave('Aircraft deleted');
  }

  async function duplicate(saved: AircraftConfig) {
    const copy = await run(() => fleet.duplicate(saved));
    if (!copy.success) return;
    showToast('You are now editing the copy');
    navigation.replace('AircraftEditor', { id: copy.data.id });
  }

  /** A new variant or template asks first if it would undo something that the pilot set. */
  async function refit(next: AircraftForm) {
    const losses = [
      hasEditedSeats(values) && 'The seats and arms that you edited give way to the template’s.',
      values.tableSetId !== next.tableSetId &&
        'Your table set is for the other variant, so the modelled tables and limits take its place.',
      next.variant !== values.variant &&
        (isSet(values.modifications) || isSet(values.corrections)) &&
        'Your modifications and corrections are for the other variant, and will be cleared.',
    ].filter(Boolean);
    const question = {
      title: next.variant === values.variant ? 'Replace your seats?' : 'Change the variant?',
      message: losses.join('\n\n'),
      confirmLabel: 'Replace',
      destructive: true,
    };
    if (losses.length === 0 || (await confirm(question))) await setValues(next);
  }

  const aside = (
    <>
      <Stack gap="sm">
        <Section label="Performance">
          <Toggle
            label="RVSM approved"
            detail="May fly at FL290 and above"
            value={values.rvsmApproved}
            onChange={(value) => setFieldValue('rvsmApproved', value)}
          />
          <TablesChoice editing={editing} />
        </Section>
        <RunwayPolicyRow
          variant={values.variant}
          value={values.runwayPolicy}
          onSave={(policy) => setFieldValue('runwayPolicy', policy)}
        />
        <CorrectionsFold key={values.variant} editing={editing} />
      </Stack>
      {unmodified && <ModificationsSection editing={editing} unmodified={unmodified} />}
      <Section label="Notes">
        <FormText editing={editing} path="notes" label="Notes for the crew" multiline />
      </Section>
      {stored && (
        <Section label="Manage">
          {dirty && <Words size="small">Save your edits before you duplicate or export.</Words>}
          <Action
            icon="content-copy"
            label="Duplicate"
            disabled={dirty}
            onPress={() => duplicate(stored)}
          />
          <Action
            icon="export-variant"
            label="Export"
            disabled={dirty}
            onPress={() => run(() => startExport([stored]))}
          />
          <Action
            kind="danger"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => remove(stored)}
          />
        </Section>
      )}
    </>
  );

  const [firstError, ...otherErrors] = Object.entries(editing.errors);
  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          {firstError && (
            <Banner
              tone="danger"
              message={`Correct the ${otherErrors.length === 0 ? 'field' : `${otherErrors.length + 1} fields`} marked in red`}
              detail={
                firstError[0].startsWith('modifications') ? 'Look under Modifications.' : undefined
              }
            />
          )}
          <Action kind="primary" label="Save" busy={busy} onPress={formik.submitForm} />
        </>
      }
    >
      <Panes aside={aside}>
        <Section label="Aircraft">
          <FormText editing={editing} path="name" label="Name" placeholder="Executive fit" />
          <FormText
            editing={editing}
            path="registration"
            label="Registration"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <VariantChoice
            label="Variant"
            value={values.variant}
            onChange={(variant) =>
              variant !== values.variant && refit(withVariant(values, variant))
            }
          />
        </Section>
        <WeighingSection editing={editing} />
        <SeatsSection editing={editing} onTemplate={(id) => refit(withTemplate(values, id))} />
        <FixedItemsSection editing={editing} />
      </Panes>
      {exportSheet}
    </Screen>
  );
}
