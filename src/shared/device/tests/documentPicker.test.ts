import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

beforeEach(() => {
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://1', name: 'units.csv', type: 'text/csv', size: 12 },
  ]);
});

test('the picked file is a local copy', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: 'content://1',
      localUri: 'file:///units.csv',
    },
  ]);

  expect(await nativeDocumentPicker.pickSpreadsheet()).toEqual({
    status: 'picked',
    file: {
      uri: 'file:///units.csv',
      name: 'units.csv',
      mimeType: 'text/csv',
      sizeBytes: 12,
    },
  });
});

test('a failed copy is reported as failed', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: 'content://1', copyError: 'no space' },
    ]);

  expect(await nativeDocumentPicker.pickSpreadsheet()).toEqual({
    status: 'failed',
  });
});

test.each([
  ['OPERATION_CANCELED', 'canceled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('error %s is reported as %s', async (code, status) => {
  jest.mocked(pick).mockRejectedValue({ code });

  expect(await nativeDocumentPicker.pickSpreadsheet()).toEqual({ status });
});
