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

function readPress(event: GestureResponderEvent, isRepeatable: boolean): Press {
  // The touch's own time, since a busy JavaScript thread delivers the second tap late.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, timeMs: timestamp, isRepeatable };
}

/**
 * An `onStartShouldSetResponderCapture` handler for a native view that handles its own taps. It
 * counts the touch as the first half of a double tap, and leaves the touch to that view.
 */
export function recordTouch(event: GestureResponderEvent): false {
  lastPress = readPress(event, false);
  return false;
}

/** Wraps `onPress` so that the second half of a double tap does nothing. */
export function guardPress(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  isRepeatable = false,
) {
  return (event: GestureResponderEvent): void => {
    // A press by keyboard or screen reader has no position.
    if (event?.nativeEvent?.pageX) {
      const press = readPress(event, isRepeatable);
      if (lastPress && isDoubleTap(lastPress, press)) return;
      lastPress = press;
    }
    onPress?.(event);
  };
}
