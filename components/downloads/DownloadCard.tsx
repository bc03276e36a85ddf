import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { useTour } from '@/hooks/content/useTours';
import { useTourDownload } from '@/hooks/downloads/useTourDownload';
import { useFormatters } from '@/hooks/useFormatters';
import type { Download } from '@/store/downloadStore';

import { DownloadButton } from './DownloadButton';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';

export function DownloadCard({ download }: { download: Download }) {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const tour = useTour(download.tourId).data ?? download.manifest.tour;
  const { isOutdated, percent } = useTourDownload(tour);
  const [isRemoving, setIsRemoving] = useState(false);
  const firstPlace = download.manifest.tour.stops[0]?.place;

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          style={[styles.row, styles.link]}
          onPress={() => router.push(`/tours/${tour.id}`)}
        >
          {firstPlace && <PlaceThumbnail place={firstPlace} />}
          <View style={styles.text}>
            {isOutdated && <Overline>{t('downloads.updateAvailable')}</Overline>}
            <AppText variant="rowTitle">{tour.title}</AppText>
            <AppText variant="secondary">
              {t('downloads.details', {
                size: formatBytes(download.bytes),
                date: formatDate(download.downloadedAt),
              })}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('downloads.removeLabel', { title: tour.title })}
          style={styles.remove}
          onPress={() => setIsRemoving(true)}
        />
      </View>
      {percent !== null && <ProgressBar label={t('downloads.progress')} progress={percent / 100} />}
      {isOutdated && <DownloadButton tour={tour} />}
      <RemoveDownloadSheet
        tour={tour}
        isVisible={isRemoving}
        onClose={() => setIsRemoving(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  remove: { marginRight: -SPACING.sm },
});
