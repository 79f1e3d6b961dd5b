import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, SPACE, usePalette } from '../theme/theme.ts';
import { Row, Stack } from './layout.tsx';
import { Words } from './words.tsx';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field until there is an error. */
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, trailing, style, ...input }: TextFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? palette.danger : focused ? palette.accent : palette.outline;
  const noteId = useId();
  const note = error || hint;
  // A browser ties the note to the field by its id. A phone reads it out as the field's hint.
  const described = { 'aria-describedby': note ? noteId : undefined, 'aria-invalid': !!error };
  const spokenHint = [input.accessibilityHint, note].filter(Boolean).join('. ');
  return (
    <Stack gap="xs">
      <Words size="small" aria-hidden>
        {label}
      </Words>
      <Row gap="xs" style={[styles.box, { borderColor, backgroundColor: palette.ground }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={1.7}
          {...input}
          {...described}
          accessibilityHint={spokenHint}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: palette.text },
            style,
          ]}
        />
        {trailing}
      </Row>
      {error ? (
        <Words id={noteId} size="small" tone="danger" role="alert">
          {error}
        </Words>
      ) : hint ? (
        <Words id={noteId} size="small">
          {hint}
        </Words>
      ) : null}
    </Stack>
  );
}

const BORDER = 1;

const styles = StyleSheet.create({
  box: { borderWidth: BORDER, borderRadius: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER,
    paddingHorizontal: SPACE.md,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.sm, textAlignVertical: 'top', fontSize: 15 },
});
