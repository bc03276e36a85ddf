import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PickedFile } from '@/adapters/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { RingedIcon } from '@/components/ui/RingedIcon';
import { SPACING } from '@/config/theme';
import { useSpreadsheetPicker } from '@/hooks/placeImport/usePlaceImport';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';

interface SpreadsheetFieldProps {
  file: PickedFile | null;
  error?: string;
  onChange(file: PickedFile): void;
}

export function SpreadsheetField({ file, error, onChange }: SpreadsheetFieldProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const picker = useSpreadsheetPicker();

  function pickFile() {
    picker.mutate(undefined, { onSuccess: (pickedFile) => pickedFile && onChange(pickedFile) });
  }

  return (
    <View style={styles.field}>
      <Card onPress={pickFile} style={styles.card}>
        <RingedIcon name={file ? 'document-text-outline' : 'folder-open-outline'} />
        <AppText variant="cardTitle" isCentered>
          {file?.name ?? t('placeImport.file.choose')}
        </AppText>
        <AppText variant="secondary" isCentered>
          {file
            ? t('placeImport.file.replace', { size: formatBytes(file.sizeBytes) })
            : t('placeImport.file.formats')}
        </AppText>
      </Card>
      <FieldError message={picker.error ? getErrorMessage(picker.error) : error} />
      <AppText variant="secondary">{t('placeImport.file.hint')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  card: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xl },
});
