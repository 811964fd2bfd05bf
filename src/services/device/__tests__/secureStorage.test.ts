import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
  it('should write values that a locked phone can read', async () => {
    await secureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('should reject a failed read instead of reporting a missing key', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('key')).rejects.toThrow('User interaction is not allowed');
  });
});
