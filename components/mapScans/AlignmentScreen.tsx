import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EditorDataView } from '@/components/admin/EditorDataView';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { StackScreen } from '@/components/ui/StackScreen';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useAlignmentLabels } from '@/hooks/mapScans/useAlignmentLabels';
import { useMapScan, useScanMutation } from '@/hooks/mapScans/useMapScans';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/api/ApiError';
import { requestScanPreview, saveScanPoint } from '@/services/api/mapScans';
import type { MapScan, MapScanPoint, MapScanPointInput } from '@/types/mapScans';

import { DeleteScanButton } from './DeleteScanButton';
import { PointListSheet } from './PointListSheet';
import { ScanPane, type ScanPaneHandle } from './ScanPane';
import { StreetPane, type StreetPaneHandle } from './StreetPane';

const LIST_PATH = '/admin/historical-maps';

export function AlignmentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorDataView
      title={t('mapScans.align.title')}
      fallbackHref={LIST_PATH}
      query={useMapScan(id)}
    >
      {(scan, limits) => <Alignment scan={scan} maxPointCount={limits.mapScanMaxPoints} />}
    </EditorDataView>
  );
}

function Alignment({ scan, maxPointCount }: { scan: MapScan; maxPointCount: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { system } = useServices().adapters;
  const getErrorMessage = useErrorMessage();
  const { summary, problemMessage } = useAlignmentLabels(scan);
  const scanPaneRef = useRef<ScanPaneHandle>(null);
  const streetPaneRef = useRef<StreetPaneHandle>(null);
  // The ID changes only after a success, so that a retry after a lost answer adds no second point.
  const [pointId, setPointId] = useState(() => system.createUuid());
  const [isListVisible, setIsListVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const pointSave = useScanMutation((client, input: MapScanPointInput) =>
    saveScanPoint(client, scan.id, { id: pointId, ...input }),
  );
  const previewRequest = useScanMutation(requestScanPreview);

  const selectedIndex = scan.points.findIndex(({ id }) => id === pointId);
  const isMoving = selectedIndex !== -1;
  const startNextPoint = () => setPointId(system.createUuid());

  function showError(error: unknown): void {
    const isOutside = hasErrorCode(error, 'outside_covered_area');
    setErrorMessage(isOutside ? t('mapScans.align.outsideCity') : getErrorMessage(error));
  }

  function savePoint(): void {
    const pixel = scanPaneRef.current?.getCenter();
    const position = streetPaneRef.current?.getCenter();
    if (!pixel) return setErrorMessage(t('mapScans.align.outsideScan'));
    if (!position) return setErrorMessage(t('mapScans.align.mapMissing'));
    if (!isMoving && scan.points.length >= maxPointCount) {
      return setErrorMessage(t('mapScans.align.tooMany', { count: maxPointCount }));
    }
    setErrorMessage(null);
    pointSave.mutate({ ...pixel, ...position }, { onSuccess: startNextPoint, onError: showError });
  }

  function openPreview(): void {
    setErrorMessage(problemMessage);
    if (problemMessage) return;
    previewRequest.mutate(scan.id, {
      onSuccess: () => router.push(`/admin/map-scans/${scan.id}/preview`),
      onError: showError,
    });
  }

  function selectPoint(point: MapScanPoint): void {
    setIsListVisible(false);
    setErrorMessage(null);
    setPointId(point.id);
    scanPaneRef.current?.centerOn(point);
    streetPaneRef.current?.centerOn(point);
  }

  const footer = (
    <ActionBar>
      <Button
        icon={isMoving ? 'locate-outline' : 'add'}
        label={t(isMoving ? 'mapScans.align.move' : 'mapScans.align.add')}
        isLoading={pointSave.isPending}
        style={styles.mainButton}
        onPress={savePoint}
      />
      {isMoving ? (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          style={styles.button}
          onPress={startNextPoint}
        />
      ) : (
        <Button
          variant="secondary"
          icon="layers-outline"
          label={t('mapScans.align.preview')}
          isLoading={previewRequest.isPending}
          disabled={pointSave.isPending}
          style={styles.button}
          onPress={openPreview}
        />
      )}
    </ActionBar>
  );
  // Too few points are the normal start, and become an error only on Preview.
  const persistentProblem = scan.problem?.code === 'too_few' ? null : problemMessage;

  return (
    <StackScreen
      title={t('mapScans.align.title')}
      fallbackHref={LIST_PATH}
      isScrollable={false}
      right={!scan.hasMap && <DeleteScanButton scanId={scan.id} />}
      footer={footer}
    >
      <View style={styles.panes}>
        <ScanPane ref={scanPaneRef} scan={scan} />
        <StreetPane ref={streetPaneRef} points={scan.points} />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <FieldError message={errorMessage ?? persistentProblem} />
        <View style={styles.headingRow}>
          <AppText role="heading" variant="cardTitle">
            {t('mapScans.point', { number: (isMoving ? selectedIndex : scan.points.length) + 1 })}
          </AppText>
          {scan.points.length > 0 && (
            <Chip icon="list-outline" label={summary} onPress={() => setIsListVisible(true)} />
          )}
        </View>
        {!(errorMessage ?? persistentProblem) && (
          <AppText variant="secondary">{t('mapScans.align.hint')}</AppText>
        )}
      </ScrollView>
      {isListVisible && (
        <PointListSheet
          scan={scan}
          onSelect={selectPoint}
          onClose={() => setIsListVisible(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: SPACING.xs },
  // A fixed height, since a pane that resizes moves another spot of the scan under the cross.
  panel: { flexGrow: 0, height: 116 },
  panelContent: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm, gap: SPACING.xs },
  headingRow: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  mainButton: { flexGrow: 2 },
  button: { flexGrow: 1 },
});
