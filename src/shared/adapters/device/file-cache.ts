import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileCache } from '../types';

/** Where expo-image-picker and expo-image-manipulator write, on both platforms. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export const deviceFileCache: FileCache = {
  async clear() {
    // The cache directory also holds files that the system and other libraries have open.
    for (const entry of Paths.cache.list()) {
      if (entry.name.endsWith('.csv') || PHOTO_DIRECTORY_NAMES.includes(entry.name)) entry.delete();
    }
    await Image.clearDiskCache();
  },
};
