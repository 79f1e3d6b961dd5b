import { CLIMB_GROUPS, climbInputs, climbRequirementOf } from '@turboprop/calculators';
import type { ClimbRequirement } from '@turboprop/domain';
import { Action } from '../../components/action.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { InputFields } from './form/input-fields.tsx';
import { useInputForm } from './form/use-input-form.ts';

const DESCRIBED = { form: CLIMB_GROUPS };

interface ClimbSheetProps {
  title: string;
  elevationFt: number;
  value: ClimbRequirement | undefined;
  onSave: (climb: ClimbRequirement | undefined) => void;
  onClose: () => void;
}

/** The gradient and the obstacles of one runway end, on the calculators' own fields. */
export function ClimbSheet({ title, elevationFt, value, onSave, onClose }: ClimbSheetProps) {
  const form = useInputForm(DESCRIBED, () => climbInputs(value), save);
  const climb = climbRequirementOf(form.inputs, elevationFt);
  const { submitForm, submitCount } = form.formik;
  function save() {
    if (!climb.success) return;
    onSave(climb.data);
    onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Action kind="primary" label="Use this climb" onPress={submitForm} />}
    >
      <Words size="small">
        It is remembered for this runway end. Leave every field blank for none.
      </Words>
      {CLIMB_GROUPS.map((group) => (
        <InputFields
          key={group.title}
          group={group}
          form={form}
          refusal={climb.success || submitCount === 0 ? undefined : climb.error}
          onSubmit={submitForm}
        />
      ))}
    </Sheet>
  );
}
