import { useTranslation } from 'react-i18next';

import { useShareText } from '@/hooks/useShareText';

import { IconButton } from './IconButton';

/** For a header that floats over a picture or a map. */
export function ShareButton({ message }: { message: string }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  return (
    <IconButton
      variant="floating"
      icon="share-outline"
      label={t('common.share')}
      onPress={() => shareText(message)}
    />
  );
}
