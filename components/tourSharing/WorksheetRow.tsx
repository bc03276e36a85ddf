import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { usePublicUrl } from '@/hooks/content/usePublicUrl';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { Tour } from '@/types/api';

/** Opens the browser: unlike the tour's page, the worksheet has a path that the app does not claim. */
export function WorksheetRow({ tour }: { tour: Pick<Tour, 'id' | 'code' | 'language'> }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const url = usePublicUrl(`/worksheets/${tour.code ?? tour.id}?language=${tour.language}`);
  return (
    <ListRow
      role="link"
      icon="print-outline"
      title={t('tourCode.worksheet')}
      subtitle={t('tourCode.worksheetHint')}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openUrl(url)}
    />
  );
}
