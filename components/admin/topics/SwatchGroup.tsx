import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/config/theme';
import { PIN_FOREGROUND_COLOR } from '@/config/topicStyles';
import { createThemedStyles } from '@/context/ThemeContext';

interface SwatchGroupProps<Value> {
  label: string;
  hint?: string;
  /** Each swatch shows either a colour or an icon. */
  options: { value: Value; label: string; color?: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SwatchGroup<Value extends string>(props: SwatchGroupProps<Value>) {
  const { label, hint, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              style={[styles.ring, isSelected && styles.selectedRing]}
              onPress={() => onChange(option.value)}
            >
              <View
                style={[styles.swatch, option.color ? { backgroundColor: option.color } : null]}
              >
                {option.icon && <Icon name={option.icon} size={20} />}
                {option.color && isSelected ? (
                  <Icon name="checkmark" size={20} tintColor={PIN_FOREGROUND_COLOR} />
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Five swatches a row, on every phone.
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, maxWidth: 300 },
  ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
