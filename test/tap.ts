import { fireEvent, screen } from '@testing-library/react-native';

/** Presses a button as a finger does, with the position and time of the touch. */
export function tapButton(name: string | RegExp, touch: { timestamp: number; pageY?: number }) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 100, pageY: 100, ...touch },
  });
}
