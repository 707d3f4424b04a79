import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import {
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { libraryImagePicker, nativeImageResizer } from '../images';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const ASSET = {
  uri: 'file:///a.heic',
  fileName: 'a.heic',
  type: 'image/heic',
  fileSize: 900,
  width: 4000,
  height: 3000,
};
const IMAGE = {
  uri: 'file:///a.heic',
  name: 'a.heic',
  mimeType: 'image/heic',
  sizeBytes: 900,
  width: 4000,
  height: 3000,
};

test.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
])('picker response %j is reported as %s', async (response, status) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await libraryImagePicker.pickImages({ selectionLimit: 5 })).toEqual({
    status,
  });
});

test('images beyond the selection limit are dropped', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET, ASSET] });

  expect(await libraryImagePicker.pickImages({ selectionLimit: 1 })).toEqual({
    status: 'picked',
    images: [IMAGE],
  });
});

test('resizing produces a JPEG without metadata and never scales up', async () => {
  const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
  createResizedImage.mockResolvedValue({
    uri: 'file:///b.jpg',
    path: '/b.jpg',
    name: 'b.jpg',
    size: 300,
    width: 2048,
    height: 1536,
  });

  const resizedImage = await nativeImageResizer.resizeImage(IMAGE, 2048);

  expect(createResizedImage).toHaveBeenCalledWith(
    IMAGE.uri,
    2048,
    2048,
    'JPEG',
    expect.any(Number),
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
  expect(resizedImage).toEqual({
    uri: 'file:///b.jpg',
    name: 'b.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 300,
    width: 2048,
    height: 1536,
  });
});
