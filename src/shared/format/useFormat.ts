import { createContext, useContext, useMemo } from 'react';

import { useLanguage } from '../i18n';
import { createFormat, type Format } from './createFormat';

/** The current building's IANA time zone. Undefined, outside a building, means the device's. */
export const TimeZoneContext = createContext<string | undefined>(undefined);

export function useTimeZone(): string | undefined {
  return useContext(TimeZoneContext);
}

export function useFormat(): Format {
  const language = useLanguage();
  const timeZone = useTimeZone();
  return useMemo(() => createFormat(language, timeZone), [language, timeZone]);
}
