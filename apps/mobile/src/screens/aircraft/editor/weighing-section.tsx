import { formatQuantity } from '@turboprop/aero';
import { Choice } from '../../../components/choice.tsx';
import { Grow, Section } from '../../../components/layout.tsx';
import { UnitChoice } from '../../../components/unit-choice.tsx';
import { useUpdateSettings } from '../../../hooks/use-settings.ts';
import { emptyArmOf, withWeighingAs } from './aircraft-form.ts';
import { FieldRow, FormFigure, type Editing } from './form-fields.tsx';
import { WeighingDate } from './weighing-date';

const GIVEN = [
  { value: 'arm', label: 'Arm' },
  { value: 'moment', label: 'Moment' },
] as const;

export function WeighingSection({ editing }: { editing: Editing }) {
  const { formik, units } = editing;
  const { values } = formik;
  const updateSettings = useUpdateSettings();
  const armIn = emptyArmOf(values).stored;
  const weight = (
    <FormFigure
      editing={editing}
      path="emptyWeightLb"
      quantity="weight"
      label="Basic empty weight"
    />
  );
  return (
    <Section label="Weighing report">
      <FieldRow>
        <Grow>
          <Choice<'arm' | 'moment'>
            label="The report gives"
            options={GIVEN}
            value={values.emptyMomentLbIn ? 'moment' : 'arm'}
            onChange={(given) => formik.setValues(withWeighingAs(values, given))}
          />
        </Grow>
        <Grow>
          <UnitChoice
            name="arm"
            label="Arms in"
            units={units}
            onChange={(next) => updateSettings({ units: next })}
          />
        </Grow>
      </FieldRow>
      <FieldRow>
        <Grow>{weight}</Grow>
        <Grow>
          {values.emptyMomentLbIn ? (
            <FormFigure
              key="moment"
              editing={editing}
              path="emptyMomentLbIn"
              errorPath="emptyArmIn"
              quantity="moment"
              label="Empty moment"
              hint={
                armIn === undefined
                  ? 'In full, not ÷ 100'
                  : `Arm ${formatQuantity(armIn, 'arm', units)}`
              }
            />
          ) : (
            <FormFigure editing={editing} path="emptyArmIn" quantity="arm" label="Empty arm" />
          )}
        </Grow>
      </FieldRow>
      <WeighingDate editing={editing} />
    </Section>
  );
}
