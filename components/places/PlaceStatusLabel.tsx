import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import type { PlaceStatus } from '@/types/placeEditing';

const APPEARANCES = {
  pending: { icon: 'hourglass-outline', color: 'accentText' },
  published: { icon: 'checkmark-circle-outline', color: 'success' },
  rejected: { icon: 'close-circle-outline', color: 'danger' },
  archived: { icon: 'archive-outline', color: 'textSecondary' },
} as const;

export function PlaceStatusLabel({ status }: { status: PlaceStatus }) {
  const { t } = useTranslation();
  return <IconLabel {...APPEARANCES[status]} label={t(`proposals.status.${status}`)} />;
}
