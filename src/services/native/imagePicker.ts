import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImagePickerService } from '../types';

/** The system picker runs outside the app, so it needs no permission. */
export const nativeImagePicker: ImagePickerService = {
  async pickImages() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      // With both of these the module copies the original file instead of encoding it again.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? null }));
  },
};
