import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

interface ConflictSheetProps {
  isVisible: boolean;
  /** True until the other version has arrived. */
  isFetchingStored: boolean;
  onLoadStored(): void;
  onOverwrite(): void;
  onClose(): void;
}

export function ConflictSheet({
  isFetchingStored,
  onLoadStored,
  onOverwrite,
  ...sheetProps
}: ConflictSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('admin.form.loadStored')}
        isLoading={isFetchingStored}
        onPress={onLoadStored}
      />
      <Button variant="danger" label={t('admin.form.overwrite')} onPress={onOverwrite} />
    </>
  );
  return (
    <Sheet {...sheetProps} title={t('admin.form.conflictTitle')} footer={footer}>
      <AppText color="textSecondary">{t('admin.form.conflictMessage')}</AppText>
    </Sheet>
  );
}
