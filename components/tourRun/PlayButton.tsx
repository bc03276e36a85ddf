import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useNarrationStatus } from '@/hooks/useNarration';
import { isAudible } from '@/store/narrationStore';

export function PlayButton({ stopId, size }: { stopId: string; size?: number }) {
  const { t } = useTranslation();
  const { tourRun } = useServices();
  const status = useNarrationStatus(stopId);
  const action = isAudible(status) ? 'pause' : 'play';
  return (
    <IconButton
      variant="accent"
      icon={action}
      label={t(`tourRun.${action}`)}
      aria-busy={status === 'loading'}
      size={size}
      onPress={tourRun.togglePlayback}
    />
  );
}
