import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SPACE, TOUCH_TARGET, usePalette } from '../theme/theme.ts';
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
  return (
    <Stack gap="xs">
      <Words size="small" aria-hidden>
        {label}
      </Words>
      <Row gap="xs" style={[styles.box, { borderColor, backgroundColor: palette.ground }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          {...input}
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
        <Words size="small" tone="danger" role="alert">
          {error}
        </Words>
      ) : hint ? (
        <Words size="small">{hint}</Words>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.sm, textAlignVertical: 'top', fontSize: 15 },
});
