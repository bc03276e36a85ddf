import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/config/doubleTap';

interface Press {
  x: number;
  y: number;
  timeMs: number;
  isRepeatable: boolean;
}

// Shared by all controls, because the first tap may have put another control under the finger.
let lastPress: Press | null = null;

function isDoubleTap(first: Press, second: Press): boolean {
  return (
    !(first.isRepeatable && second.isRepeatable) &&
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP.intervalMs &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.radiusPt
  );
}

/** Wraps `onPress` so that the second half of a double tap does nothing. */
export function guardPress(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  isRepeatable = false,
) {
  return (event: GestureResponderEvent): void => {
    // A press by keyboard or screen reader has no position.
    if (event?.nativeEvent?.pageX) {
      // The touch's own time, since a busy JavaScript thread delivers the second tap late.
      const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
      const press = { x: pageX, y: pageY, timeMs: timestamp, isRepeatable };
      if (lastPress && isDoubleTap(lastPress, press)) return;
      lastPress = press;
    }
    onPress?.(event);
  };
}
