import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CityMap } from '@/components/map/CityMap';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Slider } from '@/components/ui/Slider';
import { useServices } from '@/context/ServicesContext';
import { useAlignmentLabels } from '@/hooks/mapScans/useAlignmentLabels';
import type { MapScan, MapScanPreview } from '@/types/mapScans';
import { createTileOverlay, OPACITY_STEP } from '@/utils/historicalLayer';

const INITIAL_OPACITY = 70;

/** The warped scan over today's streets. */
export function PreviewLayer({ scan, preview }: { scan: MapScan; preview: MapScanPreview }) {
  const { t } = useTranslation();
  const { resolveUrl } = useServices();
  const { summary } = useAlignmentLabels(scan);
  const [opacity, setOpacity] = useState(INITIAL_OPACITY);
  const tileOverlay = useMemo(
    () => createTileOverlay(resolveUrl(preview.tileUrlTemplate), preview.minZoom, opacity),
    [preview, opacity, resolveUrl],
  );

  const card = (
    <Card>
      <AppText variant="secondaryStrong">{summary}</AppText>
      <Slider
        label={t('historicalMaps.opacity')}
        valueText={t('common.percent', { percent: opacity })}
        value={opacity}
        minimumValue={0}
        maximumValue={100}
        step={OPACITY_STEP}
        minimumLabel={t('mapScans.align.today')}
        maximumLabel={t('mapScans.align.scan')}
        onValueChange={setOpacity}
      />
    </Card>
  );
  return <CityMap fitPoints={scan.points} tileOverlay={tileOverlay} card={card} />;
}
