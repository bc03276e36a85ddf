import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlaceCardRow } from '@/components/places/PlaceCardRow';
import { PlaceStatusLabel } from '@/components/places/PlaceStatusLabel';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { SPACING } from '@/config/theme';
import { useHasPlaceDraft } from '@/hooks/placeEditing/usePlaceDraft';
import { usePlaceYears } from '@/hooks/usePlaceYears';
import type { Schemas } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

interface EditablePlaceRowProps {
  place: Schemas['EditablePlaceListItem'];
  isInDraftTopic: boolean;
}

export function EditablePlaceRow({ place, isInDraftTopic }: EditablePlaceRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const years = usePlaceYears(place);
  const hasDraft = useHasPlaceDraft('editor', place.id);
  const section = place.status === 'pending' ? 'review' : 'places';
  return (
    <Card isPadded={false} style={styles.card}>
      <PlaceCardRow place={place} onPress={() => router.push(`/admin/${section}/${place.id}`)}>
        <AppText variant="secondary" numberOfLines={2}>
          {joinLabels(years, place.address)}
        </AppText>
        {place.status !== 'published' && <PlaceStatusLabel status={place.status} />}
        {isInDraftTopic && (
          <IconLabel icon="eye-off-outline" label={t('placeEditing.list.inDraftTopic')} />
        )}
        {hasDraft && (
          <IconLabel
            icon="create-outline"
            color="accentText"
            label={t('placeEditing.list.unsaved')}
          />
        )}
      </PlaceCardRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });
