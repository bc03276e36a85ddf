import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAlignmentLabels } from '@/hooks/mapScans/useAlignmentLabels';
import type { MapScan } from '@/types/mapScans';
import { joinLabels } from '@/utils/joinLabels';

/** Scans whose current points visitors do not see yet. */
export function UnfinishedScans({ scans }: { scans: MapScan[] }) {
  const { t } = useTranslation();
  if (scans.length === 0) return null;
  return (
    <ListSection title={t('mapScans.unfinished')}>
      {scans.map((scan) => (
        <ScanRow key={scan.id} scan={scan} />
      ))}
    </ListSection>
  );
}

function ScanRow({ scan }: { scan: MapScan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { summary } = useAlignmentLabels(scan);
  return (
    <ListRow
      icon="locate-outline"
      title={scan.fileName}
      subtitle={joinLabels(scan.hasMap ? t('mapScans.correction') : null, summary)}
      onPress={() => router.push(`/admin/map-scans/${scan.id}`)}
    />
  );
}
