import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { useInputStyles } from '@/hooks/ui/useInputStyles';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  /** Shows a counter near the limit. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD_RATIO = 0.8;

export function TextField({
  label,
  hint,
  error,
  characterLimit = Infinity,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value.length;
  const counter = characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
    <AppText variant="secondary" color={characterCount > characterLimit ? 'danger' : undefined}>
      {`${characterCount} / ${characterLimit}`}
    </AppText>
  );
  return (
    <Field label={label} hint={hint} error={error} labelAccessory={counter}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentFill}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          inputStyles.padded,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          isFocused && !error && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, maxHeight: 280, lineHeight: 22, textAlignVertical: 'top' },
});
