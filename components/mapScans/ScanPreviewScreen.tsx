import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/config/theme';
import { useMapScan, useScanMutation } from '@/hooks/mapScans/useMapScans';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { requestScanPreview } from '@/services/api/mapScans';
import type { MapScan } from '@/types/mapScans';

import { PreviewLayer } from './PreviewLayer';

export function ScanPreviewScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMapScan(id);
  const header = {
    title: t('mapScans.preview.title'),
    fallbackHref: `/admin/map-scans/${id}`,
  } as const;

  const scan = query.data;
  if (scan?.preview?.status !== 'ready') {
    return (
      <StackScreen {...header}>
        <QueryView query={query} shape="cards">
          {(loadedScan) => (
            <>
              <PreviewStatus scan={loadedScan} />
              <FieldError message={query.error && getErrorMessage(query.error)} />
            </>
          )}
        </QueryView>
      </StackScreen>
    );
  }

  const params = { id, previewVersion: scan.preview.version };
  const footer = (
    <FormFooter>
      <Button
        label={t('mapScans.preview.continue')}
        onPress={() => router.push({ pathname: '/admin/historical-maps/[id]', params })}
      />
    </FormFooter>
  );
  return (
    <StackScreen {...header} isScrollable={false} footer={footer}>
      <PreviewLayer scan={scan} preview={scan.preview} />
    </StackScreen>
  );
}

/** Every state in which there are no tiles to show. */
function PreviewStatus({ scan: { id, preview, isAlignmentPublished } }: { scan: MapScan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack(`/admin/map-scans/${id}`);
  const retry = useScanMutation(requestScanPreview);

  if (preview?.status === 'rendering') {
    const title = t('mapScans.preview.rendering');
    return (
      <View style={styles.progress}>
        <View>
          <StatusView
            icon="layers-outline"
            title={title}
            message={t('mapScans.preview.renderingHint')}
          />
        </View>
        <ProgressBar label={title} progress={preview.progress} />
        <AppText variant="secondary" isCentered>
          {t('common.percent', { percent: Math.round(preview.progress * 100) })}
        </AppText>
      </View>
    );
  }
  if (preview) {
    return (
      <StatusView
        icon="alert-circle-outline"
        title={t('mapScans.preview.failed')}
        message={retry.error ? getErrorMessage(retry.error) : t('mapScans.preview.failedHint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => retry.mutate(id) }}
      />
    );
  }
  if (isAlignmentPublished) {
    return (
      <StatusView
        icon="checkmark-circle-outline"
        title={t('mapScans.preview.saved')}
        message={t('mapScans.preview.savedHint')}
        action={{
          label: t('common.done'),
          onPress: () => router.dismissTo('/admin/historical-maps'),
        }}
      />
    );
  }
  return (
    <StatusView
      icon="locate-outline"
      title={t('mapScans.preview.outdated')}
      message={t('mapScans.preview.outdatedHint')}
      action={{ label: t('mapScans.align.title'), onPress: goBack }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
