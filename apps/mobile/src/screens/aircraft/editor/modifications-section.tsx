import { formatQuantity } from '@turboprop/aero';
import { tablesShortOf, type Performance } from '@turboprop/tables';
import { Banner } from '../../../components/banner.tsx';
import { SectionLabel, Stack } from '../../../components/layout.tsx';
import { CompartmentsFold } from './compartments-fold.tsx';
import { EnvelopeFold } from './envelope-fold.tsx';
import type { Editing } from './form-fields.tsx';
import { FuelFold } from './fuel-fold.tsx';
import { LimitsFold } from './limits-fold.tsx';

/** `unmodified` is the aircraft with its tables and nothing else. */
export function ModificationsSection({
  editing,
  unmodified,
}: {
  editing: Editing;
  unmodified: Performance;
}) {
  const parts = { editing, base: unmodified.airframe };
  const takeoffLb = editing.formik.values.modifications.limits.takeoffLb.stored;
  const short = takeoffLb === undefined ? [] : tablesShortOf(unmodified, takeoffLb);
  return (
    <Stack gap="sm">
      <SectionLabel>Modifications</SectionLabel>
      <LimitsFold {...parts} />
      {short.length > 0 && (
        <Banner
          tone="note"
          message={`Some tables stop below ${formatQuantity(takeoffLb!, 'weight', editing.units)}. Beyond them the answer is “Outside charted data”.`}
          detail={`Import these from your supplement: ${short.join('; ')}.`}
        />
      )}
      <EnvelopeFold {...parts} />
      <FuelFold {...parts} />
      <CompartmentsFold {...parts} />
    </Stack>
  );
}
