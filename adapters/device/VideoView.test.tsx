import { render } from '@testing-library/react-native';

import { VideoView } from './VideoView';

const mockPlayer = { play: jest.fn(), addListener: jest.fn() };

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: () => mockPlayer,
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayer.addListener.mockReturnValue({ remove: jest.fn() });
});

it('plays once mounted', () => {
  render(<VideoView uri="file:///a.mp4" style={null} onError={jest.fn()} />);

  expect(mockPlayer.play).toHaveBeenCalled();
});

it.each([
  ['error', 1],
  ['readyToPlay', 0],
])('calls onError for the status %s %i times', (status, expectedCallCount) => {
  const onError = jest.fn();
  render(<VideoView uri="file:///a.mp4" style={null} onError={onError} />);
  mockPlayer.addListener.mock.lastCall[1]({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});
