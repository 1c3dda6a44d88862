import * as SecureStore from 'expo-secure-store';
import { secureTokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
}));

it('writes a token that a locked phone can read', async () => {
  await secureTokenStorage.writeToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('rejects on a keychain error instead of reporting no token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain locked'));

  await expect(secureTokenStorage.readToken()).rejects.toThrow('Keychain locked');
});
