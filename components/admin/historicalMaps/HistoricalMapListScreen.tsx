import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScanUploadFooter } from '@/components/mapScans/ScanUploadFooter';
import { UnfinishedScans } from '@/components/mapScans/UnfinishedScans';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Overline } from '@/components/ui/Overline';
import { QueryView } from '@/components/ui/QueryView';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAdminHistoricalMaps } from '@/hooks/admin/useAdminHistoricalMaps';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import { useCity } from '@/hooks/content/useCity';
import { useMapScans } from '@/hooks/mapScans/useMapScans';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { AdminHistoricalMap } from '@/types/admin';

export function HistoricalMapListScreen() {
  const { t } = useTranslation();
  const limits = useCity().data?.limits;
  const mapQuery = useAdminHistoricalMaps();
  const scanQuery = useMapScans();
  const footer = limits && <ScanUploadFooter limits={limits} />;
  return (
    <StackScreen title={t('admin.maps.title')} fallbackHref="/admin" footer={footer}>
      <QueryView query={mapQuery} shape="cards">
        {(maps) => (
          <QueryView query={scanQuery} shape="cards">
            {(scans) =>
              maps.length + scans.length === 0 ? (
                <StatusView
                  icon="layers-outline"
                  title={t('admin.maps.emptyTitle')}
                  message={t('mapScans.emptyHint')}
                />
              ) : (
                <>
                  <UnfinishedScans scans={scans.filter((scan) => !scan.isAlignmentPublished)} />
                  {maps.map((map) => (
                    <AdminMapCard key={map.id} map={map} />
                  ))}
                </>
              )
            }
          </QueryView>
        )}
      </QueryView>
    </StackScreen>
  );
}

function AdminMapCard({ map }: { map: AdminHistoricalMap }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const selectTranslation = useTranslationSelector();
  return (
    <Card
      isPadded={false}
      style={styles.card}
      onPress={() => router.push(`/admin/historical-maps/${map.id}`)}
    >
      {!hasLargeText && (
        <RemoteImage url={map.thumbnailUrl} fallback={null} style={styles.picture} />
      )}
      <View style={styles.texts}>
        <Overline>{String(map.year)}</Overline>
        <AppText variant="rowTitle" numberOfLines={3}>
          {selectTranslation(map.title)}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {map.credit}
        </AppText>
        <IconLabel
          icon={map.isHidden ? 'eye-off-outline' : 'eye-outline'}
          color={map.isHidden ? 'textSecondary' : 'success'}
          label={t(map.isHidden ? 'admin.maps.hidden' : 'admin.maps.visible')}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row' },
  picture: { width: 112, backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, gap: SPACING.xs, padding: SPACING.lg },
}));
