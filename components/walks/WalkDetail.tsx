import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterButton } from '@/components/placeFilter/FilterButton';
import { TourDetail } from '@/components/tours/TourDetail';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { Notice } from '@/components/ui/Notice';
import { ShareButton } from '@/components/ui/ShareButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import { usePublicUrl } from '@/hooks/content/usePublicUrl';
import { useTourProgress } from '@/hooks/tourRun/useTourRun';
import { useWalkEdits, useWalkMediaStatus } from '@/hooks/walks/useWalks';
import type { Tour, TourStop } from '@/types/api';
import type { Walk } from '@/types/walks';
import { getWalkPath } from '@/utils/walks/walkLink';

import { WalkMediaNotice } from './WalkMediaNotice';
import { WalkMoreActions } from './WalkMoreActions';

function ShareWalkButton({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const url = usePublicUrl(getWalkPath(tour));
  return <ShareButton message={t('walks.shareMessage', { url })} />;
}

function OfflineStatus({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  if (!useWalkMediaStatus(walk).isComplete) return <WalkMediaNotice walk={walk} />;
  return <IconLabel icon="checkmark-circle" color="success" label={t('walks.media.complete')} />;
}

/** The tour screen, with the controls that edit a walk until it is started. */
export function WalkDetail({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { plan, tour, unavailablePlaceCount } = walk;
  const edits = useWalkEdits(walk);
  const minStopCount = useCity().data?.limits.tourMinStops ?? Infinity;
  const isEditable = useTourProgress(tour.id) === undefined;
  const canSuggest = isEditable && plan.suggestion !== null;
  const canRemoveStops = isEditable && tour.stops.length > minStopCount;

  const renderRemoveButton = ({ place }: TourStop) => (
    <IconButton
      icon="close"
      color="textSecondary"
      label={t('walks.removeStop', { title: place.title })}
      disabled={edits.isPending}
      style={styles.removeButton}
      onPress={() => edits.removeStop(place.id)}
    />
  );
  const anotherButton = (
    <Button
      variant="secondary"
      icon="shuffle"
      label={t('walks.another')}
      disabled={edits.isPending}
      style={styles.anotherButton}
      onPress={edits.suggestAnother}
    />
  );

  return (
    <TourDetail
      tour={tour}
      startLabel={t('walks.startWalk')}
      isUpdating={edits.isPending}
      headerActions={
        <>
          {canSuggest && <FilterButton onChange={edits.applyFilter} />}
          <ShareWalkButton tour={tour} />
        </>
      }
      footerAction={canSuggest && anotherButton}
      moreActions={<WalkMoreActions walk={walk} />}
      renderStopAction={canRemoveStops ? renderRemoveButton : undefined}
    >
      {unavailablePlaceCount > 0 && (
        <Notice message={t('walks.unavailable', { count: unavailablePlaceCount })} />
      )}
      {isEditable ? (
        <View style={styles.switch}>
          <SwitchRow
            title={t('walks.roundTrip')}
            value={plan.isRoundTrip}
            disabled={edits.isPending}
            onChange={edits.setRoundTrip}
          />
        </View>
      ) : (
        <OfflineStatus walk={walk} />
      )}
    </TourDetail>
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  removeButton: { marginRight: -SPACING.md },
  anotherButton: { flexGrow: 1 },
});
