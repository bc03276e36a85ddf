import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import { usePlacesById } from '@/hooks/content/usePlaces';
import type { TourListEntry } from '@/hooks/tourAuthoring/useAuthoredTourList';
import { useLanguage } from '@/hooks/useLanguage';
import type { AuthoredTour, TourScope } from '@/types/tourAuthoring';
import { toTourContent } from '@/utils/tourAuthoring/tourContent';
import { getSaveState } from '@/utils/tourAuthoring/tourDraft';
import {
  countHiddenStops,
  isTourUnreachable,
  selectOfflineFigures,
} from '@/utils/tourAuthoring/tourFigures';

import { TourFiguresRow } from './TourFiguresRow';
import { getEditorPath } from './tourPaths';

const STATUS_COLORS = {
  draft: 'textSecondary',
  published: 'success',
  takenDown: 'danger',
} as const;

const WARNING_APPEARANCES = {
  conflict: { icon: 'git-compare-outline', color: 'danger' },
  refused: { icon: 'alert-circle-outline', color: 'danger' },
  queued: { icon: 'cloud-upload-outline', color: 'accentText' },
  unsaved: { icon: 'create-outline', color: 'accentText' },
} as const;

const getStatus = (tour?: AuthoredTour) =>
  tour?.takedownReason ? 'takenDown' : (tour?.status ?? 'draft');

export function AuthoredTourCard({ id, scope, tour, draft }: TourListEntry & { scope: TourScope }) {
  const { t } = useTranslation();
  const city = useCity().data;
  const appLanguage = useLanguage();
  const placesById = usePlacesById();
  const {
    title = '',
    stops = [],
    language,
  } = draft?.content ?? (tour && toTourContent(tour)) ?? {};
  const status = getStatus(tour);
  const saveState = getSaveState(draft, tour);
  const hiddenStopCount = tour ? countHiddenStops(tour) : 0;
  const stopPlaces = stops.flatMap(({ placeId }) => placesById.get(placeId) ?? []);
  const coverPlace = stopPlaces.find((place) => place.thumbnailUrl) ?? stopPlaces[0];

  return (
    <Card isPadded={false}>
      <Touchable style={styles.content} onPress={() => router.push(getEditorPath(scope, id))}>
        <View style={styles.header}>
          {coverPlace && <PlaceThumbnail place={coverPlace} />}
          <View style={styles.titles}>
            <Overline color={STATUS_COLORS[status]}>
              {t(`tourAuthoring.list.status.${status}`)}
            </Overline>
            <AppText variant="rowTitle" numberOfLines={3}>
              {title.trim() || t('tourAuthoring.list.untitled')}
            </AppText>
          </View>
        </View>
        <View style={styles.figures}>
          {city && <TourFiguresRow figures={selectOfflineFigures(stops, tour, city)} />}
          <IconLabel
            icon="location-outline"
            label={t('tours.stopCount', { count: stops.length })}
          />
          {language && language !== appLanguage && (
            <IconLabel icon="language-outline" label={t(`tours.inLanguage.${language}`)} />
          )}
        </View>
        {tour?.takedownReason ? (
          <IconLabel icon="ban-outline" color="danger" label={tour.takedownReason} />
        ) : null}
        {hiddenStopCount > 0 && (
          <IconLabel
            icon="eye-off-outline"
            color="danger"
            label={
              isTourUnreachable(tour)
                ? t('tourAuthoring.notices.unreachable')
                : t('tourAuthoring.list.warnings.hiddenStops', { count: hiddenStopCount })
            }
          />
        )}
        {saveState !== 'saved' && (
          <IconLabel
            {...WARNING_APPEARANCES[saveState]}
            label={t(`tourAuthoring.list.warnings.${saveState}`)}
          />
        )}
      </Touchable>
      {status === 'published' && tour?.code ? (
        <>
          <Divider />
          <ListRow
            icon="qr-code-outline"
            title={`${t('tourCode.label')} ${tour.code}`}
            subtitle={t(
              tour.isListed ? 'tourAuthoring.publish.listed' : 'tourAuthoring.publish.unlisted',
            )}
            onPress={() => router.push(`/my-tours/${id}/code`)}
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
});
