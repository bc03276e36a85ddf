import * as SecureStore from 'expo-secure-store';

import { tokenAdapter } from './token';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores the token so that it is readable with the screen locked', async () => {
  await tokenAdapter.write('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token.v1', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('rejects instead of reporting no token while the keychain is locked', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(tokenAdapter.read()).rejects.toThrow('Keychain is locked');
});
