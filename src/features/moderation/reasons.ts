/** A report stores one of these keys, so that each manager reads it in their own language. */
export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'privacy',
  'misleading',
  'other',
] as const;

/** The API also accepts free text as a reason. */
export function isKnownReason(
  reason: string,
): reason is (typeof REPORT_REASONS)[number] {
  return REPORT_REASONS.some(knownReason => knownReason === reason);
}
