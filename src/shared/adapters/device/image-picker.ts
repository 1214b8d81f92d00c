import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '../types';

const AVATAR_SIZE_PX = 512;

/**
 * Resolves with the URI of a resized JPEG, or null when the user cancels. The picker can return
 * HEIC and location tags; encoding again removes both.
 */
export async function pickAvatarUri(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const size = asset.width < asset.height ? { width: AVATAR_SIZE_PX } : { height: AVATAR_SIZE_PX };
  const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return uri;
}

export const deviceImagePicker: ImagePicker = {
  async pickAvatar() {
    const uri = await pickAvatarUri();
    if (!uri) return null;
    const formData = new FormData();
    // React Native's XMLHttpRequest streams this kind of part, which the DOM types do not describe.
    formData.append('avatar', { uri, name: 'avatar.jpg', type: 'image/jpeg' } as unknown as Blob);
    return { uri, formData };
  },
};
