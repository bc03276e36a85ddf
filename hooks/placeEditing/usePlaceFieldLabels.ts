import { useTranslation } from 'react-i18next';

import type { PlaceFormValues } from '@/types/placeEditing';

/** In the order of the form. A field without a label in `placeEditing.labels` does not compile. */
export function usePlaceFieldLabels(): Record<keyof PlaceFormValues, string> {
  const { t } = useTranslation();
  return t('placeEditing.labels', { returnObjects: true });
}
