export type { DateInput, Format } from './createFormat';
export { getErrorMessage } from './errorMessage';
export { countCharacters } from './text';
export { convertFromWallClock, convertToWallClock } from './timeZone';
export { TimeZoneContext, useFormat, useTimeZone } from './useFormat';
export { useToday } from './useToday';
