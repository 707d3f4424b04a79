import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { ImagePicker, ImageResizer, LocalImage } from '../services';

const JPEG_QUALITY = 82;

function toLocalImages({
  uri,
  fileName = 'photo.jpg',
  type = 'image/jpeg',
  fileSize = 0,
  width = 0,
  height = 0,
}: Asset): LocalImage[] {
  return uri
    ? [
        {
          uri,
          name: fileName,
          mimeType: type,
          sizeBytes: fileSize,
          width,
          height,
        },
      ]
    : [];
}

export const libraryImagePicker: ImagePicker = {
  async pickImages({ selectionLimit }) {
    const {
      didCancel,
      errorCode,
      assets = [],
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return { status: 'canceled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    // Older Android pickers ignore `selectionLimit`.
    const images = assets.flatMap(toLocalImages).slice(0, selectionLimit);
    return images.length > 0
      ? { status: 'picked', images }
      : { status: 'failed' };
  },
};

export const nativeImageResizer: ImageResizer = {
  // Small images are re-encoded too, because the picker can label HEIC as JPEG and keep GPS data.
  async resizeImage(image, maxDimension) {
    const rotationDegrees = 0;
    const outputPath = null;
    const shouldKeepMetadata = false;
    const { uri, name, size, width, height } =
      await NativeImageResizer.createResizedImage(
        image.uri,
        maxDimension,
        maxDimension,
        'JPEG',
        JPEG_QUALITY,
        rotationDegrees,
        outputPath,
        shouldKeepMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
    return {
      uri,
      name,
      mimeType: 'image/jpeg',
      sizeBytes: size,
      width,
      height,
    };
  },
};
