import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services';

export const nativeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      // Android file providers often label a CSV file as Excel or plain text.
      const [document] = await pick({
        type: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
      });
      const name = document.name ?? 'register';
      // The file is uploaded twice, to preview and to apply, and access to the original may expire in between.
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: name }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        return { status: 'failed' };
      }
      return {
        status: 'picked',
        file: {
          uri: copy.localUri,
          name,
          mimeType: document.type ?? 'application/octet-stream',
          sizeBytes: document.size ?? 0,
        },
      };
    } catch (error) {
      const isCanceled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return { status: isCanceled ? 'canceled' : 'failed' };
    }
  },
};
