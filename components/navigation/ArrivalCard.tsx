import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import type { Destination } from '@/types/navigation';

export function ArrivalCard({ place }: { place: Destination }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  useAnnouncement(t('navigation.spokenArrival', { title: place.title }));
  return (
    <Card isFloating>
      <View style={styles.heading}>
        {place.id !== null && <PlaceThumbnail place={place} />}
        <View style={styles.text}>
          <Overline>{t('navigation.arrived')}</Overline>
          <AppText role="heading" variant="cardTitle" numberOfLines={3}>
            {place.title}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {place.id !== null && (
          <Button
            label={t('navigation.openPlace')}
            style={styles.mainAction}
            onPress={() => router.dismissTo(`/places/${place.id}`)}
          />
        )}
        <Button
          variant="secondary"
          label={t('common.done')}
          style={styles.secondaryAction}
          onPress={goBack}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainAction: { flexGrow: 5 },
  secondaryAction: { flexGrow: 1 },
});
