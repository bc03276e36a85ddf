jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@shopify/flash-list', () => jest.requireActual('./FlashList'));

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
