import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../types';

/** Keeps a photo legible and well below the attachment limit of 15 MB. */
const MAX_IMAGE_DIMENSION_PX = 3000;

export const galleryImagePicker: ImagePicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAX_IMAGE_DIMENSION_PX,
      maxHeight: MAX_IMAGE_DIMENSION_PX,
      quality: 0.9,
      // Converts HEIC to JPEG, which browsers can display.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(`The gallery returned no image: errorCode=${response.errorCode} cause=${response.errorMessage}`);
    }
    const { uri, fileName = 'Photo.jpg', type = 'image/jpeg', fileSize = null } = asset;
    return { name: fileName, mimeType: type, size: fileSize, uri, body: { uri } };
  },
};
