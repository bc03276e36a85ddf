jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@shopify/flash-list', () => jest.requireActual('./FlashList'));

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// React captures at most 10,000 of these stacks per second of this clock, so a constant makes that
// the limit per file. It also replaces the preset's `jest.fn`, which retains each of React's calls.
performance.now = () => 0;
