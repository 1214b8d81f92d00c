import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

export const deviceStorage: KeyValueStorage = {
  async getItemsByPrefix(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    // Android refuses an empty key list.
    if (keys.length === 0) return [];
    const items = await AsyncStorage.multiGet(keys);
    return items.filter((item): item is [string, string] => item[1] !== null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
