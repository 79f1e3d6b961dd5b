import { formatQuantity, quantityParts } from '@turboprop/aero';
import { LIMIT_LABELS } from '@turboprop/tables';
import { Words } from '../../../components/words.tsx';
import { FormFigure, FormFold, type Modifying } from './form-fields.tsx';
import { LIMIT_NAMES } from './tail-form.ts';

export function LimitsFold({ editing, base }: Modifying) {
  const { units } = editing;
  const { limits, demonstratedCrosswindKt } = editing.formik.values.modifications;
  const crosswindKt = demonstratedCrosswindKt.stored;
  const changed = [
    ...LIMIT_NAMES.flatMap((name) => {
      const lb = limits[name].stored;
      return lb === undefined ? [] : `${LIMIT_LABELS[name]} ${formatQuantity(lb, 'weight', units)}`;
    }),
    ...(crosswindKt === undefined
      ? []
      : [`Crosswind ${formatQuantity(crosswindKt, 'speed', units)}`]),
  ];
  return (
    <FormFold
      editing={editing}
      paths={['modifications.limits', 'modifications.demonstratedCrosswindKt']}
      icon="weight"
      title="Limits"
      detail={changed.join(' · ') || 'Weights, usable fuel and crosswind'}
    >
      <Words size="small">Leave blank what your supplement does not change.</Words>
      {LIMIT_NAMES.map((name) => (
        <FormFigure
          key={name}
          editing={editing}
          path={`modifications.limits.${name}`}
          quantity="weight"
          label={LIMIT_LABELS[name]}
          placeholder={quantityParts(base.limits[name], 'weight', units).value}
        />
      ))}
      <FormFigure
        editing={editing}
        path="modifications.demonstratedCrosswindKt"
        quantity="speed"
        label="Demonstrated crosswind"
        placeholder={base.demonstratedCrosswindKt?.toString()}
      />
    </FormFold>
  );
}
