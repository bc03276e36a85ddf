import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/account/useSession';

/** Renders nothing unless an editor is signed in. */
export function EditPlaceButton({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (!useSession().hasRole('editor')) return null;
  return (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t('placeEditing.list.edit')}
      onPress={() => router.push(`/admin/places/${placeId}`)}
    />
  );
}
