import { useId, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { CONTROL_HEIGHT, FIELD_RADIUS, SPACE, usePalette } from '../theme/theme.ts';
import { Row } from './layout.tsx';
import { MISTAKE, ScrollTarget } from './scroll-target.tsx';
import { Words } from './words.tsx';

export interface TextFieldProps extends Omit<TextInputProps, 'selectionColor' | 'cursorColor'> {
  label: string;
  /** Shown under the field until there is an error. */
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

/** The label stands above the box, where a long one can wrap. */
export function TextField(props: TextFieldProps) {
  const { label, hint, error, trailing, style, placeholder, ...input } = props;
  const palette = usePalette();
  const noteId = useId();
  const note = error || hint;
  // A browser ties the note to the field by its id. A phone reads it out as the field's hint.
  const described = { 'aria-describedby': note ? noteId : undefined, 'aria-invalid': !!error };
  const spokenHint = [input.accessibilityHint, note].filter(Boolean).join('. ');
  return (
    <ScrollTarget name={error ? MISTAKE : undefined} gap="xs">
      <Words size="small" aria-hidden>
        {label}
      </Words>
      <PaperInput
        dense
        mode="outlined"
        aria-label={label}
        maxFontSizeMultiplier={1.7}
        {...input}
        {...described}
        accessibilityHint={spokenHint}
        error={!!error}
        outlineStyle={styles.outline}
        contentStyle={[styles.input, input.multiline && styles.multiline, style]}
        // Paper's own `right` takes a unit or a key, and a signed figure needs both.
        render={(native) => (
          <Row gap="xs">
            <TextInput {...native} placeholder={placeholder} placeholderTextColor={palette.muted} />
            {trailing}
          </Row>
        )}
      />
      {error ? (
        <Words id={noteId} size="small" tone="danger" role="alert">
          {error}
        </Words>
      ) : hint ? (
        <Words id={noteId} size="small">
          {hint}
        </Words>
      ) : null}
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: FIELD_RADIUS },
  input: {
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
  },
  multiline: { minHeight: 96, paddingTop: SPACE.sm, paddingBottom: SPACE.sm, fontSize: 15 },
});
