import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { OptionProps } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';

/** Shows the chosen option, and opens the others in a sheet. */
export function FilterChip<Value>(props: OptionProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label ?? props.label;
  return (
    <>
      <Chip icon="chevron-down" label={label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
