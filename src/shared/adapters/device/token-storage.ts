import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStorage } from '../types';

const TOKEN_KEY = 'token';
const INSTALL_MARKER_KEY = 'adapters/install-marker';

// The default accessibility makes reads throw while the phone is locked.
const options: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain survives an uninstall and `storage` does not. A token without the marker in
 * `storage` therefore belongs to an earlier installation, and is deleted.
 */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  const clearToken = (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY, options);

  return {
    async getToken() {
      const markers = await storage.getItemsByPrefix(INSTALL_MARKER_KEY);
      if (markers.length > 0) return SecureStore.getItemAsync(TOKEN_KEY, options);
      await clearToken();
      return null;
    },
    async setToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, options);
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
    },
    clearToken,
  };
}
