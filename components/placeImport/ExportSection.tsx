import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { toast } from 'sonner-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useTheme } from '@/context/ThemeContext';
import { usePlaceExport } from '@/hooks/placeImport/usePlaceImport';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function ExportSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = usePlaceExport();
  return (
    <ListSection title={t('placeImport.export.section')}>
      <ListRow
        icon="grid-outline"
        title={t('placeImport.export.title')}
        subtitle={t('placeImport.export.subtitle')}
        disabled={isPending}
        trailing={
          isPending ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
          ) : (
            <Icon name="share-outline" color="textSecondary" />
          )
        }
        onPress={() =>
          mutate(undefined, { onError: (error) => toast.error(getErrorMessage(error)) })
        }
      />
    </ListSection>
  );
}
