import {
  CalendarEventDetailScreen,
  CalendarEventFormScreen,
} from '../../features/calendar';
import type { StackScreens } from '../../shared/navigation';

export const calendarScreens: StackScreens = {
  CalendarEventDetail: CalendarEventDetailScreen,
  CalendarEventForm: CalendarEventFormScreen,
};
