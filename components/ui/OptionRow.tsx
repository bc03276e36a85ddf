import { useState } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { OptionProps } from './OptionList';
import { OptionSheet } from './OptionSheet';

/** A list row that shows the chosen option and opens an OptionSheet. */
export function OptionRow<Value>({ icon, ...props }: OptionProps<Value> & { icon?: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
