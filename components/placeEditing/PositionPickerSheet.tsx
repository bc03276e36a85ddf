import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CityMap } from '@/components/map/CityMap';
import { POSITION_ZOOM } from '@/components/map/PositionMap';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { usePositionMarkers, type MapPlace } from '@/hooks/map/usePositionMarkers';
import type { Bounds, Coordinate } from '@/types/geo';
import { isInsideBounds } from '@/utils/geometry';

interface PositionPickerSheetProps {
  title?: string;
  pin: Omit<MapPlace, 'lat' | 'lon'>;
  initialPosition: Coordinate | null;
  bounds: Bounds;
  onConfirm(position: Coordinate): void;
  onClose(): void;
}

export function PositionPickerSheet({
  pin,
  initialPosition,
  bounds,
  ...props
}: PositionPickerSheetProps) {
  const { t } = useTranslation();
  const [position, setPosition] = useState(initialPosition);
  const markers = usePositionMarkers(
    useMemo(() => position && { ...pin, ...position }, [pin, position]),
  );
  const isOutside = position !== null && !isInsideBounds(position, bounds);
  const isInitialInside = initialPosition !== null && isInsideBounds(initialPosition, bounds);

  const footer = (
    <>
      {isOutside ? (
        <FieldError message={t('placeEditing.position.outside')} />
      ) : (
        <AppText variant="secondary">{t('placeEditing.position.pickerHint')}</AppText>
      )}
      <Button
        label={t('placeEditing.position.confirm')}
        disabled={!position || isOutside}
        onPress={() => position && props.onConfirm(position)}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={props.title ?? t('placeEditing.position.pickerTitle')}
      footer={footer}
      onClose={props.onClose}
    >
      <View style={styles.map}>
        <CityMap
          hasHistoricalLayer
          initialCamera={
            isInitialInside ? { center: initialPosition, zoom: POSITION_ZOOM } : undefined
          }
          markers={markers}
          onMapPress={({ lat, lon }) => setPosition({ lat, lon })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, marginBottom: SPACING.md } });
