import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { useAlignmentLabels } from '@/hooks/mapScans/useAlignmentLabels';
import { useScanMutation } from '@/hooks/mapScans/useMapScans';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { deleteScanPoint } from '@/services/api/mapScans';
import type { MapScan, MapScanPoint } from '@/types/mapScans';

interface PointListSheetProps {
  scan: MapScan;
  onSelect(point: MapScanPoint): void;
  onClose(): void;
}

export function PointListSheet({ scan, onSelect, onClose }: PointListSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { formatError, summary } = useAlignmentLabels(scan);
  const removal = useScanMutation((client, pointId: string) =>
    deleteScanPoint(client, scan.id, pointId),
  );

  return (
    <Sheet isVisible title={summary} onClose={onClose}>
      <AppText color="textSecondary">{t('mapScans.list.hint')}</AppText>
      <FieldError message={removal.error && getErrorMessage(removal.error)} />
      <ListSection>
        {scan.points.map((point, index) => (
          <View key={point.id} style={styles.row}>
            <View style={styles.description}>
              <ListRow
                title={t('mapScans.point', { number: index + 1 })}
                value={point.errorM === null ? undefined : formatError(point.errorM)}
                trailing={null}
                onPress={() => onSelect(point)}
              />
            </View>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('mapScans.list.remove', { number: index + 1 })}
              disabled={removal.isPending}
              onPress={() => removal.mutate(point.id)}
            />
          </View>
        ))}
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1 },
});
