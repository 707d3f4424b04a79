import { useEffect, useState } from 'react';

import { useFormat } from './useFormat';

const CHECK_INTERVAL_MS = 30_000;

/** Returns the building's current date as YYYY-MM-DD, and re-renders after midnight. */
export function useToday(): string {
  const format = useFormat();
  const [today, setToday] = useState(() => format.localDate(new Date()));

  useEffect(() => {
    const timer = setInterval(
      () => setToday(format.localDate(new Date())),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [format]);

  return today;
}
