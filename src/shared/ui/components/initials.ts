const CORPORATE_DESIGNATOR = /\(주\)|㈜|주식회사/g;
const HANGUL_PERSONAL_NAME = /^[가-힣]{3}$/;
const HANGUL_START = /^[가-힣]/;

/** Returns up to two characters: Latin initials, a Korean given name, or a Korean name's start. */
export function getInitials(name: string): string {
  const trimmedName = name.replace(CORPORATE_DESIGNATOR, '').trim();
  if (HANGUL_PERSONAL_NAME.test(trimmedName)) {
    return trimmedName.slice(1);
  }
  if (HANGUL_START.test(trimmedName)) {
    return Array.from(trimmedName).slice(0, 2).join('').trim();
  }
  return trimmedName
    .split(/[\s&]+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
