import { screen } from '@testing-library/react-native';
import { buildCalendarItem } from '../../../dev/server/routes/calendar';
import { pressButton, renderApp, server } from '../../../dev/testing';

afterEach(() => jest.restoreAllMocks());

test('a screen that fails to render offers a way back to Home', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const event = { ...buildCalendarItem(), startDate: 'not a date' };
  server.calendar.items.push(event);
  await renderApp({ route: ['CalendarEventDetail', { eventId: event.id }] });

  await pressButton('Back to Home');

  expect(await screen.findByText('Ask about your building')).toBeOnTheScreen();
});
