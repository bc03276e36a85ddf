import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NavigateButton } from '@/components/navigation/NavigateButton';
import { useLocationFix } from '@/hooks/location/useLocation';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem } from '@/types/api';
import { calculateDistanceM } from '@/utils/geometry';

const UPDATE_DISTANCE_M = 5;

/** Navigate, labelled with the distance once there is a fix. Only this re-renders on a fix. */
export function DistanceButton({ place }: { place: PlaceListItem }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const fix = useLocationFix(UPDATE_DISTANCE_M);
  if (!fix) return <NavigateButton place={place} variant="secondary" style={styles.button} />;
  const distance = formatDistance(calculateDistanceM(fix, place));
  return (
    <NavigateButton
      place={place}
      variant="secondary"
      style={styles.button}
      label={distance}
      aria-label={t('map.navigate', { distance })}
    />
  );
}

// Fills the row when large text wraps the button onto one of its own.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });
