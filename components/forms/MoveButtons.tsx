import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export interface MoveButtonsProps {
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

export function MoveButtons({
  name,
  index,
  itemCount,
  onMove,
}: MoveButtonsProps & { name: string }) {
  const { t } = useTranslation();
  if (itemCount < 2) return null;
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('forms.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('forms.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
