import { render, screen } from '@testing-library/react-native';

import type { VideoViewProps } from '../types';
import { VideoView } from './VideoView';

const mockListeners = new Map<string, (event: object) => void>();
const mockPlayer = {
  playing: false,
  play: () => void (mockPlayer.playing = true),
  pause: () => void (mockPlayer.playing = false),
  addListener(eventName: string, listener: (event: object) => void) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
};

jest.mock('expo-video', () => ({ VideoView: () => null, useVideoPlayer: () => mockPlayer }));

const createVideo = (props: Partial<VideoViewProps> = {}) => (
  <VideoView
    uri="file:///a.mp4"
    style={null}
    isInterrupted={false}
    onPlayingChange={jest.fn()}
    onError={jest.fn()}
    {...props}
  />
);

beforeEach(mockPlayer.pause);

it('plays once mounted', () => {
  render(createVideo());

  expect(mockPlayer.playing).toBe(true);
});

it('stays paused after an interruption', () => {
  render(createVideo());
  screen.rerender(createVideo({ isInterrupted: true }));
  screen.rerender(createVideo());

  expect(mockPlayer.playing).toBe(false);
});

it('reports a start through the native controls', () => {
  const onPlayingChange = jest.fn();
  render(createVideo({ onPlayingChange }));
  mockListeners.get('playingChange')?.({ isPlaying: true });

  expect(onPlayingChange).toHaveBeenCalledWith(true);
});

it.each([
  ['error', 1],
  ['readyToPlay', 0],
])('calls onError for the status %s %i times', (status, expectedCallCount) => {
  const onError = jest.fn();
  render(createVideo({ onError }));
  mockListeners.get('statusChange')?.({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});
