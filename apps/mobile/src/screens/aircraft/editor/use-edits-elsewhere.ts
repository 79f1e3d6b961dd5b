import type { AircraftConfig } from '@turboprop/domain';
import type { FormikProps } from 'formik';
import { useEffect, useRef } from 'react';
import { useRecords } from '../../../hooks/use-records.ts';
import type { AircraftForm } from './aircraft-form.ts';

/** What other screens set on an aircraft while its editor is open beneath them. */
const SET_ELSEWHERE = [
  'tableSetId',
  'favourite',
  'useLearnedFactors',
  'learnedFactorsOff',
] as const;

const withoutThose = (aircraft: AircraftConfig) =>
  JSON.stringify(aircraft, (key, value) =>
    key === 'updatedAt' || (SET_ELSEWHERE as readonly string[]).includes(key) ? undefined : value,
  );

/**
 * Takes into the form what other screens have set since it opened, such as a table set that was
 * attached or deleted. Returns the version that a save is based on: any other change to the stored
 * aircraft is another device's, and both versions are then kept.
 */
export function useEditsElsewhere(
  stored: AircraftConfig | undefined,
  {
    values,
    initialValues,
    submitCount,
    resetForm,
    setValues,
    setFieldValue,
  }: FormikProps<AircraftForm>,
): () => AircraftConfig | undefined {
  const basedOn = useRef(stored);
  const seen = useRef(stored);
  useEffect(() => {
    const before = seen.current;
    seen.current = stored;
    if (!stored || !before || before === stored) return;
    if (withoutThose(stored) === withoutThose(basedOn.current!)) basedOn.current = stored;
    const names = SET_ELSEWHERE.filter((name) => stored[name] !== before[name]);
    if (names.length === 0) return;
    const changes = Object.fromEntries(names.map((name) => [name, stored[name]]));
    resetForm({ values: { ...initialValues, ...changes }, submitCount });
    const keepsTables = stored.variant !== values.variant && { tableSetId: values.tableSetId };
    void setValues({ ...values, ...changes, ...keepsTables });
  });

  // A set that was chosen here but never saved can be deleted too.
  const sets = useRecords('tableSet').result;
  const { tableSetId } = values;
  const isGone =
    sets?.success &&
    tableSetId !== initialValues.tableSetId &&
    tableSetId &&
    !sets.data.some(({ id }) => id === tableSetId);
  useEffect(() => {
    if (isGone) void setFieldValue('tableSetId', undefined);
  }, [isGone, setFieldValue]);

  return () => basedOn.current;
}
