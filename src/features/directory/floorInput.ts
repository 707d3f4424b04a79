const FLOOR_PATTERN = /^(b|-|지하)?\s*(\d{1,3})\s*(f|층)?$/i;

/** Parses `5`, `5F`, `5층`, `B1`, `-1` or `지하 1층`. A basement floor is negative. */
export function parseFloor(text: string): number | null {
  const [, basementPrefix, digits] = FLOOR_PATTERN.exec(text.trim()) ?? [];
  const level = Number(digits ?? 0);
  if (level === 0) {
    return null;
  }
  return basementPrefix ? -level : level;
}

export function formatFloorInput(floor: number | null): string {
  if (floor === null) {
    return '';
  }
  return floor < 0 ? `B${-floor}` : String(floor);
}
