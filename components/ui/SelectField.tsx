import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/config/theme';
import { useInputStyles } from '@/hooks/ui/useInputStyles';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { OptionProps } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

type SelectFieldProps<Value> = OptionProps<Value> & FieldProps & { disabled?: boolean };

/** A form field that shows the chosen option and opens an OptionSheet. */
export function SelectField<Value>({ hint, error, disabled, ...props }: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  const text = selectedOption?.label ?? t('common.choose');
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Touchable
        aria-label={`${props.label}: ${text}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          inputStyles.padded,
          styles.row,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <AppText
          numberOfLines={2}
          color={selectedOption ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, fontSize: 16 },
});
