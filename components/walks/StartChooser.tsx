import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionPickerSheet } from '@/components/placeEditing/PositionPickerSheet';
import { SearchPanel } from '@/components/search/SearchPanel';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { StatusView } from '@/components/ui/StatusView';
import type { WalkStartStatus } from '@/hooks/walks/useWalkStart';
import type { City } from '@/types/api';
import type { Coordinate } from '@/types/geo';

interface StartChooserProps {
  city: City;
  status: WalkStartStatus;
  onChoose(position: Coordinate): void;
}

/** Says why the visitor's position is not the start, and offers three ways to name another. */
export function StartChooser({ city, status, onChoose }: StartChooserProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'map' | 'search' | null>(null);
  const [pin] = useState({ title: t('tours.firstStop'), topicId: '', category: '' });
  const closeSheet = () => setOpenSheet(null);
  const choosePosition = ({ lat, lon }: Coordinate) => onChoose({ lat, lon });

  return (
    <>
      <StatusView
        icon={status === 'locating' ? 'locate-outline' : 'flag-outline'}
        title={t(status === 'locating' ? 'nearby.noFixTitle' : 'walks.start.title')}
        message={status === 'idle' ? undefined : t(`walks.start.${status}`)}
      />
      <ListSection title={t('walks.start.choose')}>
        <ListRow
          icon="business-outline"
          title={t('walks.start.centre')}
          subtitle={city.name}
          onPress={() => choosePosition(city.center)}
        />
        <ListRow
          icon="search"
          title={t('walks.start.search')}
          onPress={() => setOpenSheet('search')}
        />
        <ListRow
          icon="map-outline"
          title={t('walks.start.map')}
          onPress={() => setOpenSheet('map')}
        />
      </ListSection>
      <Sheet
        isVisible={openSheet === 'search'}
        isScrollable={false}
        title={t('walks.start.title')}
        onClose={closeSheet}
      >
        <SearchPanel onSelect={choosePosition} />
      </Sheet>
      {openSheet === 'map' && (
        <PositionPickerSheet
          title={t('walks.start.title')}
          pin={pin}
          initialPosition={null}
          bounds={city.bounds}
          onConfirm={choosePosition}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
