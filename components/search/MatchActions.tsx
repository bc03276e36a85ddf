import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/config/theme';
import { useMatchingPlaceIds } from '@/hooks/search/useSearchQueries';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface MatchActionsProps {
  text: string;
  showAllLabel?: string;
  onShowAll?(): void;
  onShowOnMap?(placeIds: string[]): void;
}

/** "Show all" and "On the map", each where it has a handler. */
export function MatchActions({ text, showAllLabel, onShowAll, onShowOnMap }: MatchActionsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const placeIds = useMatchingPlaceIds();
  if (!onShowAll && !onShowOnMap) return null;

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {onShowAll && showAllLabel && (
          <Button
            variant="secondary"
            icon="list"
            label={showAllLabel}
            style={styles.button}
            onPress={onShowAll}
          />
        )}
        {onShowOnMap && (
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('search.showOnMap')}
            isLoading={placeIds.isPending}
            style={styles.button}
            onPress={() => placeIds.mutate(text, { onSuccess: (ids) => onShowOnMap(ids) })}
          />
        )}
      </View>
      <FieldError message={placeIds.error && getErrorMessage(placeIds.error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
