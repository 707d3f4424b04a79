import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../services';

const DIRECTORY_NAME = 'pending-uploads';
const DIRECTORY_PATH = `${DocumentDirectoryPath}/${DIRECTORY_NAME}`;

/** iOS moves the app's container on an update, so a stored URI is resolved against the current one. */
function resolveUri(uri: string): string {
  const [, fileName] = uri.split(`/${DIRECTORY_NAME}/`);
  return fileName ? `file://${DIRECTORY_PATH}/${fileName}` : uri;
}

function convertToPath(uri: string): string {
  return decodeURIComponent(resolveUri(uri).replace('file://', ''));
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeFileStore: FileStore = {
  async persistFile(uri) {
    const extension = uri.match(/\.\w+$/)?.[0] ?? '';
    const copyPath = `${DIRECTORY_PATH}/${createUuid()}${extension}`;
    await mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(convertToPath(uri), copyPath);
    return `file://${copyPath}`;
  },

  hasFile: uri => exists(convertToPath(uri)),

  deleteFile: uri => deletePath(convertToPath(uri)),

  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a part that has a `uri` from disk.
    const nativeForm: { append(fieldName: string, part: unknown): void } = form;
    nativeForm.append(fieldName, {
      uri: resolveUri(uri),
      name,
      type: mimeType,
    });
  },
};
