import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useInputStyles } from '@/hooks/ui/useInputStyles';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

type CodeKind = 'digits' | 'alphanumeric';

interface CodeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Read by screen readers. */
  label: string;
  kind: CodeKind;
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  /** Finds the code in a pasted text that holds more than the code. */
  findCode?: (text: string) => string | undefined;
  error?: string | null;
  /** A plain field for a row with another control. The caller shows `error` below that row. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

const REJECTED_CHARACTERS: Record<CodeKind, RegExp> = {
  digits: /[^0-9]/g,
  alphanumeric: /[^0-9A-Za-z]/g,
};

const KEYBOARD_PROPS: Record<CodeKind, TextInputProps> = {
  digits: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { autoCapitalize: 'characters', autoComplete: 'off' },
};

/** Boxes drawn under one transparent input, so that paste, autofill and screen readers work. */
export function CodeField({
  label,
  kind,
  length,
  value,
  onChangeText,
  onComplete,
  findCode,
  error,
  isCompact = false,
  ...inputProps
}: CodeFieldProps) {
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !error ? Math.min(value.length, length - 1) : null;

  // The input has no maxLength, which would cut a pasted code with spaces before this runs.
  function handleChangeText(text: string) {
    const characters = text.replace(REJECTED_CHARACTERS[kind], '').toUpperCase();
    // A paste is appended to the hidden text, but a whole code should replace it.
    const isWholeCodeAppended =
      characters.length === value.length + length && characters.startsWith(value);
    const typedCode = isWholeCodeAppended ? characters.slice(-length) : characters.slice(0, length);
    const pastedText = text.startsWith(value) ? text.slice(value.length) : text;
    const code = findCode?.(pastedText) ?? typedCode;
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  const sharedProps: TextInputProps = {
    'aria-label': label,
    value,
    onChangeText: handleChangeText,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    autoCorrect: false,
    keyboardAppearance: scheme,
    ...KEYBOARD_PROPS[kind],
    ...inputProps,
  };

  if (isCompact) {
    return (
      <View>
        <TextInput
          {...sharedProps}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentFill}
          style={[
            inputStyles.box,
            inputStyles.padded,
            inputStyles.text,
            styles.compactInput,
            value !== '' && styles.compactCode,
            activeIndex !== null && inputStyles.focused,
            Boolean(error) && inputStyles.invalid,
          ]}
        />
        <View style={styles.compactIcon}>
          <Icon name="keypad-outline" size={18} color="textSecondary" />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={[styles.boxes, length > 6 && styles.narrowBoxes]}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                index === activeIndex && inputStyles.focused,
                Boolean(error) && inputStyles.invalid,
              ]}
            >
              <AppText maxFontSizeMultiplier={1.4} style={styles.character}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...sharedProps}
          caretHidden
          style={[StyleSheet.absoluteFill, inputStyles.text, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  narrowBoxes: { gap: SPACING.xs },
  box: { flex: 1, minHeight: 52, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  character: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  compactInput: { paddingLeft: 42 },
  compactCode: { fontWeight: '700', letterSpacing: 2 },
  compactIcon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
