import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusView, type StatusViewProps } from '@/components/ui/StatusView';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useMapStatus } from '@/hooks/map/useMapStatus';
import { useSetPreferences } from '@/hooks/usePreferences';
import type { MapInsets } from '@/utils/mapViewport';

function useStatusProps(): StatusViewProps {
  const { t } = useTranslation();
  const { status, retry } = useMapStatus();
  const setPreferences = useSetPreferences();
  if (status === 'no-consent') {
    return {
      icon: 'map-outline',
      title: t('map.noConsentTitle'),
      message: t('map.noConsentMessage'),
      action: {
        label: t('map.giveConsent'),
        onPress: () => setPreferences({ hasMapConsent: true }),
      },
    };
  }
  const title = t('map.unavailableTitle');
  if (status === 'missing-key') return { icon: 'key-outline', title, message: t('map.missingKey') };
  return {
    icon: 'map-outline',
    title,
    message: t('map.providerFailed'),
    action: { label: t('common.retry'), icon: 'refresh', onPress: retry },
  };
}

/** Says why there is no map. `isCompact` is for a map that has only a part of the screen. */
export function MapUnavailable({ insets, isCompact }: { insets: MapInsets; isCompact: boolean }) {
  const statusProps = useStatusProps();
  return (
    <ScrollView
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={[styles.content, isCompact && styles.compact]}
    >
      {isCompact ? (
        <>
          <AppText variant="secondary" isCentered>
            {statusProps.message}
          </AppText>
          {statusProps.action && <Button variant="text" {...statusProps.action} />}
        </>
      ) : (
        <StatusView {...statusProps} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  compact: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm },
});
