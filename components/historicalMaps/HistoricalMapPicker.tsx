import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/config/theme';
import {
  useHistoricalMaps,
  useSelectedHistoricalMap,
} from '@/hooks/historicalMaps/useHistoricalMaps';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';

import { HistoricalMapOption } from './HistoricalMapOption';

export function HistoricalMapPicker({ onSelect }: { onSelect(mapId: string | null): void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { data: historicalMaps, error, refetch } = useHistoricalMaps();
  const selectedMap = useSelectedHistoricalMap();

  if (!historicalMaps) {
    if (!error) return <LoadingPlaceholder itemCount={2} />;
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice tone="error" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (historicalMaps.length === 0) return <Notice message={t('historicalMaps.empty')} />;

  return (
    <>
      {isOffline && <Notice icon="cloud-offline-outline" message={t('historicalMaps.offline')} />}
      <View role="radiogroup" aria-label={t('historicalMaps.title')} style={styles.options}>
        <HistoricalMapOption
          overline={t('historicalMaps.today')}
          title={t('historicalMaps.none')}
          isSelected={!selectedMap}
          onPress={() => onSelect(null)}
        />
        {historicalMaps.map(({ id, year, title, credit, thumbnailUrl }) => (
          <HistoricalMapOption
            key={id}
            overline={String(year)}
            title={title}
            credit={credit}
            thumbnailUrl={thumbnailUrl}
            isSelected={id === selectedMap?.id}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
