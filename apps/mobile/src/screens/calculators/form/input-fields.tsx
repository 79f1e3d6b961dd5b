import { scaleOf } from '@turboprop/aero';
import {
  chosenOf,
  describeRange,
  fieldsOf,
  optionsOf,
  type Either,
  type Input,
  type InputGroup,
  type NumberInput,
} from '@turboprop/calculators';
import type { Failure } from '@turboprop/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice, Toggle } from '../../../components/choice.tsx';
import { Row, Section } from '../../../components/layout.tsx';
import { NumberField } from '../../../components/number-field.tsx';
import { ScrollTarget } from '../../../components/scroll-target.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';
import { inputAtFault } from './refusal-banner.tsx';
import type { InputForm } from './use-input-form.ts';

interface InputFieldsProps {
  group: InputGroup;
  form: InputForm;
  /** What the charts cover of an input. */
  rangeOf?: (input: NumberInput) => { min: number; max: number } | undefined;
  /** Why the calculator refused these inputs, which may name one of them. */
  refusal?: Failure;
  onSubmit: () => void;
}

const canBeNegative = ({ positive, min = -1 }: NumberInput) => !positive && min < 0;

const describeFault = (charted?: string) => ['Out of range', charted].filter(Boolean).join('\n');

/** One group of a calculator's inputs, two to a line where they fit. */
export function InputFields(props: InputFieldsProps) {
  const { group, form, rangeOf, refusal, onSubmit } = props;
  const units = useUnits();
  const { values, touched, submitCount, setFieldTouched } = form.formik;
  // A rare field must not vanish under the pilot who is clearing it.
  const [editedRare, setEditedRare] = useState(false);

  function numberField(input: NumberInput): ReactNode {
    const { name, label } = input;
    const text = String(values[name] ?? '');
    const range = rangeOf?.(input);
    const refused = inputAtFault(refusal) === name ? refusal : undefined;
    if (input.rare && text === '' && !editedRare && !refused) return null;
    if (input.ifCharted && !range && !form.errors[name]) return null;
    const charted = range && describeRange(input, range, units);
    // A blank field is an error only once the pilot has asked for the answer.
    const shows = submitCount > 0 || (touched[name] && text !== '');
    return (
      <NumberField
        label={label}
        unit={input.unit ?? scaleOf(input.quantity, units).unit}
        signed={canBeNegative(input)}
        placeholder={input.optional ? 'Optional' : input.unknowable ? 'Unknown' : undefined}
        hint={[charted, input.hint].filter(Boolean).join('\n')}
        error={
          (shows ? form.errors[name] : undefined) ??
          (refused?.kind === 'outsideChart' ? describeFault(charted) : refused?.message)
        }
        value={text}
        onChangeText={(typed) => form.edit(name, typed)}
        onFocus={() => input.rare && setEditedRare(true)}
        onBlur={() => void setFieldTouched(name)}
        onSubmitEditing={onSubmit}
      />
    );
  }

  function control(field: Input | Either): ReactNode {
    const { name, label } = field;
    const onChange = (value: string | boolean) => form.edit(name, value);
    if (field.type === 'number') {
      if (!field.among) return numberField(field);
      const { values: allowed, word } = field.among;
      const figures = allowed.map((value) => ({ value: String(value), label: `${word} ${value}` }));
      const options = [{ value: '', label: 'None' }, ...figures];
      return (
        <Choice
          label={label}
          options={options}
          value={String(values[name] ?? '')}
          onChange={onChange}
        />
      );
    }
    if (field.type === 'switch') {
      return (
        <Toggle
          label={label}
          detail={field.hint}
          value={values[name] === true}
          onChange={onChange}
        />
      );
    }
    const options = optionsOf(field, values);
    return (
      <Choice label={label} options={options} value={chosenOf(field, values)} onChange={onChange} />
    );
  }

  const cells = group.items
    .flatMap((item) => fieldsOf(item, values))
    .map((field) => ({ field, node: control(field) }))
    .filter(({ node }) => node);
  if (cells.length === 0) return null;
  return (
    <ScrollTarget name={group.title}>
      <Section label={group.title}>
        <Row wrap style={styles.grid}>
          {cells.map(({ field, node }) => (
            <View key={field.name} style={isNarrow(field) ? styles.half : styles.whole}>
              {node}
            </View>
          ))}
        </Row>
      </Section>
    </ScrollTarget>
  );
}

const isNarrow = (field: Input | Either) =>
  (field.type === 'number' && !field.among) ||
  (field.type === 'choice' && field.options.length === 2);

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '40%', minWidth: 150 },
  whole: { width: '100%' },
});
