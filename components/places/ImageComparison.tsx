import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { DarkScope } from '@/context/ThemeContext';
import type { Media } from '@/types/api';

type ComparedImage = Pick<Media, 'url' | 'year' | 'altText' | 'caption'>;

interface ImageComparisonProps {
  thenImage: ComparedImage;
  nowImage: ComparedImage;
  /** The height at the bottom that other content covers. */
  bottomInset?: number;
  style: StyleProp<ViewStyle>;
}

const DRAG_AREA_WIDTH = 72;
const DRAG_THRESHOLD = 6;

/** Two pictures in one frame. The divider can be dragged, and a button shows either one whole. */
export function ImageComparison({
  thenImage,
  nowImage,
  bottomInset = 0,
  style,
}: ImageComparisonProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  // The share of the width that shows `thenImage`, from 0 to 1.
  const ratio = useSharedValue(0.5);

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => ratio.set(clamp(ratio.get() + changeX / width, 0, 1)));
  const tap = Gesture.Tap().onEnd(() => ratio.set(ratio.get() > 0.5 ? 0 : 1));

  const clipStyle = useAnimatedStyle(() => ({ width: ratio.get() * width }));
  // The handle stays inside the frame, clear of the system's gestures at the screen's edges.
  const handleStyle = useAnimatedStyle(() => ({
    left: clamp(ratio.get() * width - DRAG_AREA_WIDTH / 2, 0, width - DRAG_AREA_WIDTH),
  }));

  function renderButton(side: 'then' | 'now', { year }: ComparedImage) {
    const label = year === null ? t(`places.comparison.${side}`) : String(year);
    return (
      <Touchable
        aria-label={t('places.comparison.show', { label })}
        onPress={() => ratio.set(side === 'then' ? 1 : 0)}
        style={styles.button}
      >
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <DarkScope>
      <View style={[styles.frame, style]}>
        <View
          testID="image-comparison"
          style={StyleSheet.absoluteFill}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <RemoteImage
            url={nowImage.url}
            label={nowImage.altText ?? nowImage.caption ?? undefined}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View testID="then-clip" style={[styles.clip, clipStyle]}>
            <RemoteImage
              url={thenImage.url}
              label={thenImage.altText ?? thenImage.caption ?? undefined}
              style={[styles.thenImage, { width }]}
            />
            <View style={styles.line} />
          </Animated.View>
        </View>
        <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
          <Animated.View aria-hidden style={[styles.dragArea, handleStyle]}>
            <View style={styles.handle}>
              <Icon name="swap-horizontal" size={22} color="background" />
            </View>
          </Animated.View>
        </GestureDetector>
        <View style={[styles.buttons, { bottom: bottomInset + SPACING.md }]}>
          {renderButton('then', thenImage)}
          {renderButton('now', nowImage)}
        </View>
      </View>
    </DarkScope>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: OVERLAY_COLORS.scrim },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  thenImage: { height: '100%', backgroundColor: OVERLAY_COLORS.scrim },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 2,
    backgroundColor: OVERLAY_COLORS.text,
  },
  dragArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: DRAG_AREA_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.text,
    boxShadow: FLOATING_SHADOW,
  },
  buttons: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.control,
  },
});
