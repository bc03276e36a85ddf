import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useLocationWatch } from '@/hooks/location/useLocation';
import type { MapInsets, Size } from '@/utils/mapViewport';

import { NextStopDirection } from './NextStopDirection';
import { RouteDrawing, type RouteDrawingProps } from './RouteDrawing';

interface RouteSketchProps extends Omit<RouteDrawingProps, 'size' | 'insets'> {
  insets?: Partial<MapInsets>;
  control?: ReactNode;
}

/** Replaces a tour's map where there are no map tiles. It fills its parent. */
export function RouteSketch({ insets, control, ...drawingProps }: RouteSketchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const { top = 0, bottom = 0 } = insets ?? {};
  useLocationWatch();

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && size.height > 0 && (
        <RouteDrawing
          {...drawingProps}
          size={size}
          insets={{ top: top - SPACING.lg, bottom: bottom + MIN_TOUCH_SIZE - SPACING.md }}
        />
      )}
      <View
        aria-hidden
        style={[styles.northMark, { bottom: bottom + MIN_TOUCH_SIZE + SPACING.lg }]}
      >
        <Icon name="caret-up" size={14} color="textSecondary" />
        <Overline color="textSecondary">{t('downloads.northMark')}</Overline>
      </View>
      <View style={[styles.footer, { bottom: bottom + SPACING.sm }]}>
        <View style={styles.direction}>
          <NextStopDirection tour={drawingProps.tour} />
        </View>
        {control}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  northMark: { position: 'absolute', right: SCREEN_PADDING, alignItems: 'center' },
  footer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  direction: { flex: 1 },
}));
