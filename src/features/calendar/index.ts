export { selectItemsOnDate } from './calendarItems';
export { CalendarItemRow } from './components/CalendarItemRow';
export { useItemsWithQueuedEvents } from './queries';
export { CalendarEventDetailScreen } from './screens/CalendarEventDetailScreen';
export { CalendarEventFormScreen } from './screens/CalendarEventFormScreen';
export { CalendarScreen } from './screens/CalendarScreen';
