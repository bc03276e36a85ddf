import { useMemo, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionMap } from '@/components/map/PositionMap';
import { SearchPanel } from '@/components/search/SearchPanel';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { useCurrentPosition } from '@/hooks/location/useCurrentPosition';
import type { SearchHit } from '@/types/api';
import type { Bounds, Coordinate } from '@/types/geo';
import type { PlaceFormValues } from '@/types/placeEditing';
import { formatCoordinate } from '@/utils/formatters';
import { isInsideBounds } from '@/utils/geometry';

import { LocationStatusNotice } from './LocationStatusNotice';
import { PositionPickerSheet } from './PositionPickerSheet';

export function PositionField({ bounds }: { bounds: Bounds }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PlaceFormValues>();
  const [topicId, category] = useWatch({ control, name: ['topicId', 'category'] });
  const [openSheet, setOpenSheet] = useState<'map' | 'search' | null>(null);
  const { field, fieldState } = useController({
    control,
    name: 'position',
    rules: {
      required: t('placeEditing.position.required'),
      validate: (value) =>
        !value || isInsideBounds(value, bounds) || t('placeEditing.position.outside'),
    },
  });
  const position = field.value;
  const title = t('placeEditing.position.pin');
  const pin = useMemo(() => ({ topicId, category, title }), [topicId, category, title]);

  function applyPosition({ lat, lon }: Coordinate): void {
    setValue('position', { lat, lon }, { shouldValidate: true });
    setOpenSheet(null);
  }

  function applyHit(hit: SearchHit): void {
    const address = hit.kind === 'place' ? hit.subtitle : hit.title;
    if (address) setValue('address', address, { shouldValidate: true });
    applyPosition(hit);
  }

  const currentPosition = useCurrentPosition(applyPosition);

  function showSheet(sheet: 'map' | 'search'): void {
    currentPosition.cancel();
    setOpenSheet(sheet);
  }

  return (
    <View style={styles.field}>
      <Card isPadded={false}>
        {position && <PositionMap place={{ ...pin, ...position }} style={styles.map} />}
        <ListRow
          icon="pin-outline"
          title={t(position ? 'placeEditing.position.movePin' : 'placeEditing.position.setPin')}
          subtitle={position ? formatCoordinate(position) : undefined}
          onPress={() => showSheet('map')}
        />
        <Divider />
        <ListRow
          icon="search-outline"
          title={t('placeEditing.position.search')}
          onPress={() => showSheet('search')}
        />
        <Divider />
        <ListRow
          icon="locate-outline"
          title={t('placeEditing.position.useLocation')}
          trailing={null}
          onPress={() => void currentPosition.locate()}
        />
      </Card>
      <LocationStatusNotice {...currentPosition} />
      <FieldError message={fieldState.error?.message} />
      {openSheet === 'map' && (
        <PositionPickerSheet
          pin={pin}
          initialPosition={position}
          bounds={bounds}
          onConfirm={applyPosition}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <Sheet
        isVisible={openSheet === 'search'}
        isScrollable={false}
        title={t('placeEditing.position.search')}
        onClose={() => setOpenSheet(null)}
      >
        <SearchPanel onSelect={applyHit} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm }, map: { height: 160 } });
