jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList measures native views, which Jest does not have.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual<typeof import('react-native')>('react-native').FlatList,
}));

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
