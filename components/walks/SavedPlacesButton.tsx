import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSavedPlaces } from '@/hooks/walks/useSavedPlaces';

export function SavedPlacesButton() {
  const { t } = useTranslation();
  const count = useSavedPlaces().length;
  return (
    <Button
      variant="secondary"
      icon="bookmark-outline"
      label={count > 0 ? t('walks.saved.count', { count }) : t('walks.saved.title')}
      style={{ flexGrow: 1 }}
      onPress={() => router.push('/saved-places')}
    />
  );
}
