import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/theme.ts';
import { IconAction } from './action.tsx';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { Words } from './words.tsx';

export interface NumberFieldProps extends Omit<TextFieldProps, 'trailing' | 'onChange'> {
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** Adds the ± key, since the iOS decimal pad has no minus. */
  signed?: boolean;
}

const MINUS = /^\s*[-−–]/;

/** A number as typed, for Formik forms. Read it with `readQuantity`. */
export function NumberField({ unit, signed, ...field }: NumberFieldProps) {
  const { value, onChangeText, label } = field;
  const flipSign = () =>
    onChangeText(MINUS.test(value) ? value.replace(MINUS, '') : `-${value.replace(/^\s*\+?/, '')}`);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      autoCorrect={false}
      accessibilityHint={unit}
      {...field}
      trailing={
        <>
          <Words tone="note" style={!signed && styles.lastUnit}>
            {unit}
          </Words>
          {signed && (
            <IconAction label={`Change sign: ${label}`} icon="plus-minus" onPress={flipSign} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ lastUnit: { paddingRight: SPACE.md } });
