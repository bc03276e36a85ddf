import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { Schemas } from '@/types/api';
import { formatNames, splitBirthName } from '@/utils/formatPerson';

/** Names all the other people at the address of `place`, for a tour stop. */
export function SameAddressNames({ place }: { place: Schemas['PlaceContent'] }) {
  const { t } = useTranslation();
  const names = place.sameAddressPlaces.map(({ title }) => splitBirthName(title, null).name);
  if (names.length === 0) return null;
  return (
    <AppText variant="secondary" color="text">
      {t('people.sameAddressNames', { names: formatNames(t, names) })}
    </AppText>
  );
}
