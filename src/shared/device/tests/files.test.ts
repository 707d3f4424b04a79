import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { nativeFileStore } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/current',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

test('a file is copied from its decoded path into the documents directory', async () => {
  const uri = await nativeFileStore.persistFile('file:///cache/my%20photo.jpg');

  expect(uri).toMatch(/^file:\/\/\/current\/pending-uploads\/[\w-]+\.jpg$/);
  expect(copyFile).toHaveBeenCalledWith(
    '/cache/my photo.jpg',
    uri.replace('file://', ''),
  );
});

test('a file persisted before an app update is uploaded from the current container', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await nativeFileStore.appendToForm(form, 'file', {
    uri: 'file:///previous/pending-uploads/a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1,
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///current/pending-uploads/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('deleting a missing file does nothing', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await nativeFileStore.deleteFile('file:///missing.jpg');

  expect(unlink).not.toHaveBeenCalled();
});
