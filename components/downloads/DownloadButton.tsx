import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useTourDownload } from '@/hooks/downloads/useTourDownload';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tour } from '@/types/api';

import { RemoveDownloadSheet } from './RemoveDownloadSheet';

/** Shows the size, then the progress, then Downloaded or Update. */
export function DownloadButton({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const size = useFormatters().formatBytes(tour.bundleBytes);
  const { isDownloaded, isOutdated, percent, start, cancel } = useTourDownload(tour);
  const [isRemoving, setIsRemoving] = useState(false);

  function selectButtonProps(): ButtonProps {
    if (percent !== null) {
      return {
        icon: 'stop-circle-outline',
        label: t('common.percent', { percent }),
        'aria-label': t('downloads.cancel', { percent }),
        onPress: cancel,
      };
    }
    if (isOutdated) {
      return {
        icon: 'refresh',
        label: t('downloads.update'),
        'aria-label': t('downloads.updateLabel', { size }),
        onPress: start,
      };
    }
    if (isDownloaded) {
      return {
        icon: 'checkmark-circle-outline',
        label: t('downloads.downloaded'),
        onPress: () => setIsRemoving(true),
      };
    }
    return {
      icon: 'download-outline',
      label: size,
      'aria-label': t('downloads.download', { size }),
      onPress: start,
    };
  }

  return (
    <>
      <Button variant="secondary" style={styles.button} {...selectButtonProps()} />
      <RemoveDownloadSheet
        tour={tour}
        isVisible={isRemoving}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}

// The width stays the same while the percentage changes.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 116 } });
