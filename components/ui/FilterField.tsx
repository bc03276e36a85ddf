import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useInputStyles } from '@/hooks/ui/useInputStyles';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface FilterFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function FilterField({ label, onFocus, ...inputProps }: FilterFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.row, isFocused && inputStyles.focused]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentFill}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.lg },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});
