import { createConnectivityAdapter } from './connectivity';

const mockNetInfo = { configure: jest.fn(), addEventListener: jest.fn() };

jest.mock('@react-native-community/netinfo', () => ({
  configure: (configuration: object) => mockNetInfo.configure(configuration),
  addEventListener: (listener: unknown) => mockNetInfo.addEventListener(listener),
}));

it('turns the reachability probe off', () => {
  createConnectivityAdapter();

  expect(mockNetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([true, false, null])(
  'reports isConnected = %s, whatever the reachability',
  (isConnected) => {
    const listener = jest.fn();
    createConnectivityAdapter().subscribe(listener);
    mockNetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(isConnected);
  },
);
