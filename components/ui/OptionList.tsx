import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface OptionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ label, options, value, onChange }: OptionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListSection>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'accentText' : 'inputBorder'}
                />
              }
            />
          );
        })}
      </ListSection>
    </View>
  );
}
