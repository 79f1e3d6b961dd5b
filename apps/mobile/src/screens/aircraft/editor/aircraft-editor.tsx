import { useNavigation } from '@react-navigation/native';
import { createAircraft, implausibleFigures } from '@turboprop/calculators';
import type { AircraftConfig } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { Banner, FailureBanner } from '../../../components/banner.tsx';
import { Toggle } from '../../../components/choice.tsx';
import { useConfirm } from '../../../components/confirm.tsx';
import { Grow, Row, Section } from '../../../components/layout.tsx';
import { Screen } from '../../../components/screen.tsx';
import { showToast } from '../../../components/toast.tsx';
import { VariantChoice } from '../../../components/variant-choice.tsx';
import { Words } from '../../../components/words.tsx';
import { useLeaveGuard } from '../../../components/use-leave-guard.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useFleet } from '../use-fleet.ts';
import {
  BLANK,
  dayOf,
  formOf,
  hasEditedSeats,
  readForm,
  withTemplate,
  withVariant,
  type AircraftForm,
} from './aircraft-form.ts';
import { FixedItemsSection } from './fixed-items-section.tsx';
import { FormFigure, FormText, errorsOf } from './form-fields.tsx';
import { SeatsSection } from './seats-section.tsx';
import { TablesChoice } from './tables-choice.tsx';
import { WeighingDate } from './weighing-date';

/** `stored` is read once: if a sync changes it meanwhile, saving keeps both versions. */
export function AircraftEditor({ stored }: { stored: AircraftConfig | undefined }) {
  const navigation = useNavigation<ScreenProps<'AircraftEditor'>['navigation']>();
  const fleet = useFleet();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();
  const [units] = useState(useUnits());
  const [opened] = useState(stored);
  const [initialValues] = useState((): AircraftForm => {
    if (opened) return formOf(opened, units);
    const updatedAt = new Date().toISOString();
    const blank = createAircraft(
      { name: '', variant: 'A', emptyWeightLb: 0, emptyArmIn: 0, updatedAt },
      randomUUID,
    );
    return { ...formOf(blank, units), emptyWeightLb: BLANK, emptyArmIn: BLANK };
  });
  const read = (form: AircraftForm) => readForm(form, units, dayOf(new Date()));

  const formik = useFormik({
    initialValues,
    validate: (form) => read(form).errors,
    onSubmit: (form) => save(read(form).aircraft!),
  });
  const { values, dirty, setValues, setFieldValue } = formik;
  const editing = { formik, units };
  const allowLeaving = useLeaveGuard(dirty);

  function leave(message: string) {
    allowLeaving();
    showToast(message);
    // From Home the new aircraft is shown in its list; any other screen is waiting for it.
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (cameFrom === 'Home') navigation.replace('AircraftList');
    else navigation.goBack();
  }

  async function save(aircraft: AircraftConfig) {
    const accepted = opened ? implausibleFigures(opened, units) : [];
    const doubts = implausibleFigures(aircraft, units).filter((doubt) => !accepted.includes(doubt));
    const question = {
      title: 'Are these figures right?',
      message: doubts.slice(0, 4).join('\n\n'),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    };
    if (doubts.length > 0 && !(await confirm(question))) return;
    if ((await run(() => fleet.save(aircraft, opened))).success) leave('Aircraft saved');
  }

  async function remove(aircraft: AircraftConfig) {
    const removed = await run(() => fleet.remove(aircraft));
    if (removed.success && removed.data) leave('Aircraft deleted');
  }

  async function duplicate(aircraft: AircraftConfig) {
    const copy = await run(() => fleet.duplicate(aircraft));
    if (!copy.success) return;
    showToast('You are now editing the copy');
    navigation.replace('AircraftEditor', { id: copy.data.id });
  }

  /** A new variant or template asks first if it would undo something that the pilot set. */
  async function refit(next: AircraftForm) {
    const losses = [
      hasEditedSeats(values, units) &&
        'The seats and arms that you edited give way to the template’s.',
      values.tableSetId !== next.tableSetId &&
        'Your table set is for the other variant, so the modelled tables and limits take its place.',
    ].filter(Boolean);
    const question = {
      title: next.variant === values.variant ? 'Replace your seats?' : 'Change the variant?',
      message: losses.join('\n\n'),
      confirmLabel: 'Replace',
      destructive: true,
    };
    if (losses.length === 0 || (await confirm(question))) await setValues(next);
  }

  const errorCount = Object.keys(errorsOf(editing)).length;
  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          {errorCount > 0 && (
            <Banner
              tone="danger"
              message={`Correct the ${errorCount === 1 ? 'field' : `${errorCount} fields`} marked in red`}
            />
          )}
          <Action kind="primary" label="Save" busy={busy} onPress={formik.submitForm} />
        </>
      }
    >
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
            variant !== values.variant && refit(withVariant(values, variant, units))
          }
        />
      </Section>
      <Section label="Weighing report">
        <Row style={styles.pair}>
          <Grow>
            <FormFigure
              editing={editing}
              path="emptyWeightLb"
              quantity="weight"
              label="Basic empty weight"
            />
          </Grow>
          <Grow>
            <FormFigure editing={editing} path="emptyArmIn" quantity="arm" label="Empty arm" />
          </Grow>
        </Row>
        <WeighingDate editing={editing} />
      </Section>
      <SeatsSection editing={editing} onTemplate={(id) => refit(withTemplate(values, id, units))} />
      <FixedItemsSection editing={editing} />
      <Section label="Performance">
        <Toggle
          label="RVSM approved"
          detail="May fly at FL290 and above"
          value={values.rvsmApproved}
          onChange={(value) => setFieldValue('rvsmApproved', value)}
        />
        <TablesChoice editing={editing} />
      </Section>
      <Section label="Notes">
        <FormText editing={editing} path="notes" label="Notes for the crew" multiline />
      </Section>
      {opened && (
        <Section label="Manage">
          {dirty && <Words size="small">Save your edits before you duplicate or export.</Words>}
          <Action
            icon="content-copy"
            label="Duplicate"
            disabled={dirty}
            onPress={() => duplicate(opened)}
          />
          <Action
            icon="export-variant"
            label="Export"
            disabled={dirty}
            onPress={() => run(() => fleet.exportFile([opened]))}
          />
          <Action
            kind="danger"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => remove(opened)}
          />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
