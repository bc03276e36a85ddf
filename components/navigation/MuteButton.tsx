import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';

export function MuteButton() {
  const { t } = useTranslation();
  const isMuted = usePreference('isGuidanceMuted');
  const setPreferences = useSetPreferences();
  return (
    <IconButton
      variant="floating"
      icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
      label={isMuted ? t('navigation.unmute') : t('navigation.mute')}
      onPress={() => setPreferences({ isGuidanceMuted: !isMuted })}
    />
  );
}
