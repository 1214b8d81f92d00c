import { createFakeStorage } from '../../../../dev/fakes';
import { createTokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

test('a token survives a restart', async () => {
  const storage = createFakeStorage();
  await createTokenStorage(storage).setToken('token');

  expect(await createTokenStorage(storage).getToken()).toBe('token');
});

test('a token that the keychain kept across a reinstall is not used', async () => {
  await createTokenStorage(createFakeStorage()).setToken('token');

  expect(await createTokenStorage(createFakeStorage()).getToken()).toBeNull();
});
