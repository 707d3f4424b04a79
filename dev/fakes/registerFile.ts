import type { LocalFile } from '../../src/shared/services';

/** Returns a CSV file as the document picker would. */
export function createRegisterFile(lines: string[]): LocalFile {
  const bytes = Buffer.from(lines.join('\n'));
  return {
    uri: `data:text/csv;base64,${bytes.toString('base64')}`,
    name: 'unit-register.csv',
    mimeType: 'text/csv',
    sizeBytes: bytes.length,
  };
}
