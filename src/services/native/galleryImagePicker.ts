import { launchImageLibrary } from 'react-native-image-picker';
import { trackSystemDialog } from '../systemDialogs';
import type { ImagePicker } from '../types';

/** Keeps a photo legible and well below the attachment limit of 15 MB. */
const MAX_IMAGE_DIMENSION_PX = 3000;

/**
 * The library encodes every photo that is not a PNG or GIF as JPEG. It reports `image/jpg` on iOS, and on Android the
 * name and type of the original, such as HEIC.
 */
function describeEncodedImage(fileName: string, reportedType: string | undefined) {
  if (reportedType === 'image/png' || reportedType === 'image/gif') {
    return { name: fileName, mimeType: reportedType };
  }
  return { name: `${fileName.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
}

export const galleryImagePicker: ImagePicker = {
  async pickImage() {
    const response = await trackSystemDialog(() =>
      launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: 1,
        maxWidth: MAX_IMAGE_DIMENSION_PX,
        maxHeight: MAX_IMAGE_DIMENSION_PX,
        // Below 1, so that both platforms encode HEIC as JPEG, which browsers can display.
        quality: 0.9,
        assetRepresentationMode: 'compatible',
      }),
    );
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(`The gallery returned no image: errorCode=${response.errorCode} cause=${response.errorMessage}`);
    }
    const { uri, fileName = 'Photo', type, fileSize = null } = asset;
    return { ...describeEncodedImage(fileName, type), size: fileSize, uri, body: { uri } };
  },
};
