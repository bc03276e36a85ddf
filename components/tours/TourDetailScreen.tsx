import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StoredAnswersNotice } from '@/components/answers/StoredAnswersNotice';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { TourHeaderActions } from '@/components/tourSharing/TourHeaderActions';
import { TourMoreActions } from '@/components/tourSharing/TourMoreActions';
import { Notice } from '@/components/ui/Notice';
import { WalkDetail } from '@/components/walks/WalkDetail';
import { RemembranceScope } from '@/context/ThemeContext';
import { usePreviewTopicId } from '@/hooks/topicPreview/useTopicPreview';
import { useWalk } from '@/hooks/walks/useWalks';

import { TourDetail } from './TourDetail';
import { TourQueryView } from './TourQueryView';

export function TourDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const walk = useWalk(id);
  const previewTopicId = usePreviewTopicId();
  return (
    <TourQueryView tourId={id}>
      {(tour) => (
        <RemembranceScope isActive={tour.isSensitive}>
          {walk ? (
            <WalkDetail walk={walk} />
          ) : previewTopicId !== null && tour.topicId === previewTopicId ? (
            // Starting or downloading a tour would store it on the phone.
            <TourDetail isStartDisabled tour={tour} startLabel={t('tours.start')}>
              <Notice icon="eye-off-outline" message={t('topicPreview.startNotice')} />
            </TourDetail>
          ) : (
            <TourDetail
              tour={tour}
              startLabel={t('tours.start')}
              headerActions={<TourHeaderActions tour={tour} />}
              footerAction={<DownloadButton tour={tour} />}
              moreActions={<TourMoreActions tour={tour} />}
              canChooseStart
            >
              <StoredAnswersNotice tour={tour} />
            </TourDetail>
          )}
        </RemembranceScope>
      )}
    </TourQueryView>
  );
}
