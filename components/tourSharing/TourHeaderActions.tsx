import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getEditorPath } from '@/components/tourAuthoring/tourPaths';
import { IconButton } from '@/components/ui/IconButton';
import { ShareButton } from '@/components/ui/ShareButton';
import { useSession } from '@/hooks/account/useSession';
import { useAuthoredTour, useTourSync } from '@/hooks/tourAuthoring/useTourWorkspace';
import { useTourSharing } from '@/hooks/tourSharing/useTourSharing';
import type { Tour } from '@/types/api';
import { getTourScope } from '@/utils/tourAuthoring/tourDraft';

function EditButton({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="floating"
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => router.push(getEditorPath(getTourScope(tour), tour.id))}
    />
  );
}

/** A public tour names no owner, so the user's own list decides. */
function OwnerEditButton({ tour }: { tour: Tour }) {
  useTourSync('own');
  return useAuthoredTour(tour.id).tour ? <EditButton tour={tour} /> : null;
}

export function TourHeaderActions({ tour }: { tour: Tour }) {
  const { user, hasRole } = useSession();
  const { message } = useTourSharing(tour);
  return (
    <>
      {tour.curated && hasRole('editor') && <EditButton tour={tour} />}
      {!tour.curated && user && <OwnerEditButton tour={tour} />}
      <ShareButton message={message} />
    </>
  );
}
