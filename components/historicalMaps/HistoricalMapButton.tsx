import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useSelectedHistoricalMap } from '@/hooks/historicalMaps/useHistoricalMaps';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';
import { toVisibleOpacity } from '@/store/preferencesStore';

import { HistoricalMapPicker } from './HistoricalMapPicker';
import { OpacityControl } from './OpacityControl';

/** The layers button and its picker. `hasOpacityControl` is for a map that shows no slider card. */
export function HistoricalMapButton({ hasOpacityControl }: { hasOpacityControl: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedMap = useSelectedHistoricalMap();
  const opacity = usePreference('historicalMapOpacity');
  const setPreferences = useSetPreferences();

  function selectMap(historicalMapId: string | null): void {
    setPreferences({ historicalMapId, historicalMapOpacity: toVisibleOpacity(opacity) });
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={selectedMap ? 'layers' : 'layers-outline'}
        variant={selectedMap ? 'accent' : 'floating'}
        label={t('historicalMaps.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('historicalMaps.title')} onClose={() => setIsOpen(false)}>
        <HistoricalMapPicker onSelect={selectMap} />
        {selectedMap && hasOpacityControl && <OpacityControl historicalMap={selectedMap} />}
      </Sheet>
    </>
  );
}
