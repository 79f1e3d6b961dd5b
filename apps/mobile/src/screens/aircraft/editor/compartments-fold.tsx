import { formatQuantity } from '@turboprop/aero';
import { MAX_COMPARTMENTS } from '@turboprop/domain';
import { randomUUID } from 'expo-crypto';
import { Action } from '../../../components/action.tsx';
import { Fact } from '../../../components/figures.tsx';
import { Grow, Stack } from '../../../components/layout.tsx';
import { WING_LOCKERS } from '../cabin/cabin-plan.ts';
import { BLANK } from './figure.ts';
import { FieldRow, FormFigure, FormFold, RowName, type Modifying } from './form-fields.tsx';
import { compartmentRows, type CompartmentRow } from './tail-form.ts';

const PATH = 'modifications.compartments';

export function CompartmentsFold({ editing, base }: Modifying) {
  const { formik, units } = editing;
  const own = formik.values.modifications.compartments;
  const rows = own ?? compartmentRows(base.compartments);
  const setRows = (next: CompartmentRow[] | undefined) => formik.setFieldValue(PATH, next);
  const add = (zone: string, label: string) =>
    setRows([...rows, { zone, label, armIn: BLANK, maxLb: BLANK }]);
  const isFull = rows.length >= MAX_COMPARTMENTS;

  return (
    <FormFold
      editing={editing}
      paths={[PATH]}
      icon="bag-suitcase-outline"
      title="Compartments"
      detail={
        rows
          .map(({ label }) => label)
          .filter(Boolean)
          .join(', ') || 'None'
      }
    >
      {own?.map((row, index) => {
        const name = row.label.trim() || `Compartment ${index + 1}`;
        return (
          <Stack key={row.zone} gap="sm">
            <RowName
              editing={editing}
              path={`${PATH}.${index}.label`}
              label="Compartment"
              number={index + 1}
              name={name}
              placeholder="Nose baggage"
              onRemove={() => setRows(own.filter((other) => other !== row))}
            />
            <FieldRow>
              <Grow>
                <FormFigure
                  editing={editing}
                  path={`${PATH}.${index}.armIn`}
                  quantity="arm"
                  label="Arm"
                  aria-label={`${name} arm`}
                />
              </Grow>
              <Grow>
                <FormFigure
                  editing={editing}
                  path={`${PATH}.${index}.maxLb`}
                  quantity="weight"
                  label={row.zone === WING_LOCKERS ? 'Limit, both together' : 'Limit'}
                  aria-label={`${name} limit`}
                />
              </Grow>
            </FieldRow>
          </Stack>
        );
      }) ??
        base.compartments.map(({ zone, label, armIn, maxLb }) => (
          <Fact
            key={zone}
            label={label}
            value={`${formatQuantity(maxLb, 'weight', units)} at ${formatQuantity(armIn, 'arm', units)}`}
          />
        ))}
      {!own && (
        <Action icon="pencil-outline" label="Edit the compartments" onPress={() => setRows(rows)} />
      )}
      {!rows.some(({ zone }) => zone === WING_LOCKERS) && (
        <Action
          icon="plus"
          label="Add wing lockers"
          disabled={isFull}
          onPress={() => add(WING_LOCKERS, 'Wing lockers')}
        />
      )}
      <Action
        icon="plus"
        label="Add a compartment"
        disabled={isFull}
        onPress={() => add(randomUUID(), '')}
      />
      {own && (
        <Action
          kind="quiet"
          label="Use the unchanged compartments"
          onPress={() => setRows(undefined)}
        />
      )}
    </FormFold>
  );
}
