import { OptionList, type OptionProps } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = OptionProps<Value> & Omit<SheetProps, 'title'>;

/** Closes when an option is chosen. */
export function OptionSheet<Value>({
  isVisible,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    onChange(value);
    onClose();
  }
  return (
    <Sheet isVisible={isVisible} title={listProps.label} onClose={onClose}>
      <OptionList {...listProps} onChange={selectOption} />
    </Sheet>
  );
}
