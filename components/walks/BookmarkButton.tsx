import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { IconButton, type IconButtonVariant } from '@/components/ui/IconButton';
import { useBookmark } from '@/hooks/walks/useSavedPlaces';
import type { PlaceListItem } from '@/types/api';

interface BookmarkButtonProps {
  place: Pick<PlaceListItem, 'id' | 'title'>;
  variant?: IconButtonVariant;
}

/** One toast for all bookmarks, so that the latest replaces the previous one. */
const TOAST_ID = 'bookmark';

export function BookmarkButton({ place, variant = 'floating' }: BookmarkButtonProps) {
  const { t } = useTranslation();
  const { isSaved, setSaved, hasWriteError } = useBookmark(place.id);

  // Depends on `isSaved`, so that the error also replaces the confirmation of each further tap.
  useEffect(() => {
    if (hasWriteError) toast.error(t('errors.writeFailed'), { id: TOAST_ID, action: undefined });
  }, [hasWriteError, isSaved, t]);

  function savePlace(): void {
    setSaved(true);
    toast(t('walks.saved.added'), { id: TOAST_ID, action: undefined });
  }

  function removePlace(): void {
    setSaved(false);
    const action = { label: t('common.undo'), onClick: savePlace };
    toast(t('walks.saved.removed'), { id: TOAST_ID, action });
  }

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'walks.saved.remove' : 'walks.saved.add', { title: place.title })}
      onPress={isSaved ? removePlace : savePlace}
    />
  );
}
