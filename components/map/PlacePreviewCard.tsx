import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceOverline } from '@/components/places/PlaceOverline';
import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import { usePlace } from '@/hooks/content/usePlace';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PlaceListItem } from '@/types/api';
import { formatLifeYears } from '@/utils/formatPerson';
import { joinLabels } from '@/utils/joinLabels';

import { DistanceButton } from './DistanceButton';

/** One line of the large title on a phone that is 360 points wide. */
const MAX_LARGE_TITLE_LENGTH = 15;

interface PlacePreviewCardProps {
  place: PlaceListItem;
  /** Replaces the buttons that open the place and start a navigation. */
  actions?: ReactNode;
  onClose(): void;
}

export function PlacePreviewCard({ place, actions, onClose }: PlacePreviewCardProps) {
  const { t } = useTranslation();
  const { isSensitive } = useCategoryLookup()(place);
  // The list has no summaries. This request also lets the detail screen open at once.
  const content = usePlace(place.id).data;
  const summary = content?.summary || content?.person?.fate;
  const isPerson = place.kind === 'person';
  const facts = joinLabels(formatLifeYears(t, place), place.address);
  const titleVariant = place.title.length > MAX_LARGE_TITLE_LENGTH ? 'rowTitle' : 'cardTitle';
  useAnnouncement(place.title);

  return (
    <RemembranceScope isActive={isSensitive}>
      <Card isFloating>
        <View style={styles.header}>
          <PlaceThumbnail place={place} size={72} />
          <View style={styles.texts}>
            <View style={styles.titles}>
              <PlaceOverline place={place} showsPeriod />
              <AppText role="heading" variant={titleVariant} numberOfLines={2}>
                {place.title}
              </AppText>
            </View>
            {facts ? (
              <AppText variant="secondaryStrong" color="textSecondary" numberOfLines={2}>
                {facts}
              </AppText>
            ) : null}
            <AppText variant="secondary" numberOfLines={2} style={styles.summary}>
              {summary}
            </AppText>
          </View>
        </View>
        {actions ?? (
          <View style={styles.actions}>
            <Button
              label={t(isPerson ? 'map.readMore' : 'map.readStory')}
              style={styles.mainAction}
              onPress={() => router.push(`/places/${place.id}`)}
            />
            <DistanceButton place={place} />
          </View>
        )}
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </Card>
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  titles: { gap: 2, paddingRight: SPACING.xxl },
  // Reserves two lines, so that the card does not grow when the summary arrives.
  summary: { minHeight: 36 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  mainAction: { flexGrow: 3 },
  close: { position: 'absolute', top: 0, right: 0 },
});
