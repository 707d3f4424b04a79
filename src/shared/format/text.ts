/** Counts code points in Unicode NFC, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}
