import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { TourStop } from '@/types/api';

interface StartStopRowProps {
  stops: TourStop[];
  startStop: TourStop | undefined;
  onChange(stopId: string): void;
}

export function StartStopRow({ stops, startStop, onChange }: StartStopRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = stops.map(({ id, place }, index) => ({
    value: id,
    label: t('tours.stopLabel', { number: index + 1, title: place.title }),
  }));
  return (
    <>
      <ListSection>
        <ListRow
          icon="sync-outline"
          title={t('tours.chooseStart')}
          subtitle={
            options.find(({ value }) => value === startStop?.id)?.label ??
            t('tours.chooseStartHint')
          }
          onPress={() => setIsOpen(true)}
        />
      </ListSection>
      <OptionSheet
        isVisible={isOpen}
        label={t('tours.chooseStart')}
        options={options}
        value={startStop?.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
