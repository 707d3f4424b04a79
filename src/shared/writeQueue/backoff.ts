const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay after `attemptCount` failed attempts. `jitter`, from 0 to 1, spreads the
 * retries of a whole building's devices over the second half of the exponential delay.
 */
export function getBackoffDelayMs(
  attemptCount: number,
  jitter: number,
): number {
  const ceilingMs = Math.min(
    MAX_DELAY_MS,
    INITIAL_DELAY_MS * 2 ** Math.max(0, attemptCount - 1),
  );
  return Math.round((ceilingMs * (1 + jitter)) / 2);
}
