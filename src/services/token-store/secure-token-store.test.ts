import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureTokenStore } from './secure-token-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('secure token store', () => {
  it('keeps a token out of backups to other devices', async () => {
    await secureTokenStore.setItem('session', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: 'this-device-only',
    });
  });

  it('reads a token from the keychain', async () => {
    jest.mocked(getItemAsync).mockResolvedValue('token');

    expect(await secureTokenStore.getItem('session')).toBe('token');
  });

  it('deletes a token from the keychain', async () => {
    await secureTokenStore.removeItem('session');

    expect(deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
  });
});
