import * as SecureStore from 'expo-secure-store';
import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('the token stays readable on a locked phone and out of backups', async () => {
  await tokenStore.write('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
