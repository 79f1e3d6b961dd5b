import { quantityText } from '@turboprop/aero';
import type { Failure, Selectors } from '@turboprop/domain';
import {
  BOOK_FIGURES,
  checkFigure,
  COLUMNS,
  describeKind,
  selectorCombinations,
  type BookCheck,
  type BookFigureName,
  type ColumnName,
  type Performance,
} from '@turboprop/tables';
import { useState } from 'react';
import { z } from 'zod';
import { Action } from '../../../components/action.tsx';
import { FailureBanner } from '../../../components/banner.tsx';
import { typedFigure, useForm } from '../../../components/form.ts';
import { Card, Grow, Row } from '../../../components/layout.tsx';
import { ListRow } from '../../../components/list-row.tsx';
import { NumberField } from '../../../components/number-field.tsx';
import { SelectorChoices } from '../../../components/selector-choices.tsx';
import { Words } from '../../../components/words.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

interface BookFigureFormProps {
  modelled: Performance;
  /** The next figure is most likely from the same page. */
  last: BookCheck | undefined;
  onCheck: (check: BookCheck) => void;
  onCancel?: () => void;
}

const SIGNED: ColumnName[] = ['pressureAltitudeFt', 'oatC', 'isaDevC'];

function FigureFields({
  name,
  modelled,
  last,
  onCheck,
  onCancel,
}: BookFigureFormProps & { name: BookFigureName }) {
  const units = useUnits();
  const { kind, output } = BOOK_FIGURES[name];
  const { axes } = describeKind(kind);
  const same = last?.name === name ? last : undefined;
  const usual = selectorCombinations(kind).find(
    ({ flaps }) => !kind.startsWith('landing') || flaps === 'down',
  )!;
  const [selectors, setSelectors] = useState<Selectors>(same?.selectors ?? usual);
  const [error, setError] = useState<Failure>();
  const textOf = (axis: ColumnName) =>
    quantityText(same?.conditions[axis], COLUMNS[axis].quantity, units);
  const form = useForm({
    initial: { value: '', ...Object.fromEntries(axes.map((axis) => [axis, textOf(axis)])) },
    schema: z.object({
      ...Object.fromEntries(axes.map((axis) => [axis, typedFigure(COLUMNS[axis].quantity, units)])),
      value: typedFigure(COLUMNS[output].quantity, units, { min: 1 }),
    }),
    onSubmit({ value, ...conditions }) {
      const check = checkFigure(modelled, { name, selectors, conditions, value }, units);
      if (check.success) onCheck(check.data);
      else setError(check.error);
    },
  });

  return (
    <>
      <Words size="small">
        From a page for a dry, level, paved runway in still air, with anti-ice off.
      </Words>
      <SelectorChoices
        kind={kind}
        selectors={selectors}
        without="antiIce"
        onChange={setSelectors}
      />
      {axes.map((axis) => (
        <NumberField
          key={axis}
          label={COLUMNS[axis].label}
          {...form.field(axis)}
          signed={SIGNED.includes(axis)}
        />
      ))}
      <NumberField label="The book says" {...form.field('value')} />
      {error && <FailureBanner error={error} />}
      <Row>
        {onCancel && <Action label="Cancel" onPress={onCancel} />}
        <Grow>
          <Action kind="primary" label="Compare" onPress={form.submitForm} />
        </Grow>
      </Row>
    </>
  );
}

/** Asks which figure the book gives, and then for its conditions and its value. */
export function BookFigureForm(props: BookFigureFormProps) {
  const [name, setName] = useState(props.last?.name);
  if (!name) {
    return (
      <Card flush>
        {Object.entries(BOOK_FIGURES).map(([each, { label }]) => (
          <ListRow key={each} title={label} onPress={() => setName(each as BookFigureName)} />
        ))}
      </Card>
    );
  }
  return (
    <>
      <Row>
        <Grow>
          <Words size="strong">{BOOK_FIGURES[name].label}</Words>
        </Grow>
        <Action
          kind="quiet"
          label="Change"
          spokenLabel="Change the figure"
          onPress={() => setName(undefined)}
        />
      </Row>
      <FigureFields {...props} name={name} />
    </>
  );
}
