import type { FileStore } from '../../src/shared/services';

/** Fake files are `data:` URIs, which need no copy and survive a restart. */
export const fakeFileStore: FileStore = {
  persistFile: async uri => uri,
  hasFile: async uri => uri.startsWith('data:'),
  deleteFile: async () => undefined,
  async appendToForm(form, fieldName, file) {
    const response = await fetch(file.uri);
    // React Native's FormData type omits the standard file name parameter.
    const standardForm: {
      append(name: string, value: Blob, fileName: string): void;
    } = form;
    standardForm.append(fieldName, await response.blob(), file.name);
  },
};
