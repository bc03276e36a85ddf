import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import type { PlaceListItem } from '@/types/api';

import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceCardRowProps extends PropsWithChildren {
  place: PlaceListItem;
  onPress?(): void;
}

/** A row for an unpadded Card. `children` are lines below the title. */
export function PlaceCardRow({ place, onPress, children }: PlaceCardRowProps) {
  const content = (
    <>
      <PlaceThumbnail place={place} size={56} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {place.title}
        </AppText>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
