import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { buildCalendarItem } from '../../../../dev/server/routes/calendar';
import {
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';

function openForm(role: 'tenant' | 'manager' = 'tenant') {
  return renderApp({
    role,
    route: ['CalendarEventForm', { date: '2030-03-05' }],
  });
}

function openEvent(source: 'personal' | 'building') {
  const event = buildCalendarItem({ source });
  server.calendar.items.push(event);
  return renderApp({ route: ['CalendarEventDetail', { eventId: event.id }] });
}

async function pickValue(buttonName: string, value: string) {
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await pressButton(buttonName);
}

async function saveEvent(title: string) {
  await fillField('Title', title);
  await pressButton('Save');
}

function waitForStoredEvent(expectedFields: object) {
  return waitFor(() =>
    expect(server.calendar.items).toMatchObject([expectedFields]),
  );
}

test('an all-day event is sent as dates', async () => {
  await openForm();
  fireEvent(
    await screen.findByRole('switch', { name: 'All day' }),
    'valueChange',
    true,
  );

  await saveEvent('Trade show');

  await waitForStoredEvent({
    source: 'personal',
    allDay: true,
    start: '2030-03-05',
    end: '2030-03-05',
  });
});

test('moving the start keeps the duration', async () => {
  await openForm();
  await pickValue('Starts: time', '14:30');

  await saveEvent('Dentist');

  await waitForStoredEvent({
    start: '2030-03-05T05:30:00.000Z',
    end: '2030-03-05T06:30:00.000Z',
  });
});

test('an event that ends before it starts is refused, and the form keeps its input', async () => {
  await openForm();
  await pickValue('Ends: time', '08:00');

  await saveEvent('Dentist');

  expect(
    await screen.findByText("The event can't end before it starts."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  expect(server.calendar.items).toEqual([]);
});

test('a tenant is not offered building events', async () => {
  await openForm();

  await screen.findByText('Only you can see this event.');
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('a manager adds a building event', async () => {
  await openForm('manager');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Building event' }),
  );

  await saveEvent('Fire drill');

  await waitForStoredEvent({ source: 'building', title: 'Fire drill' });
});

test('a building event needs a connection', async () => {
  const app = await openForm('manager');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Building event' }),
  );
  app.setOnline(false);

  await saveEvent('Fire drill');

  // The offline banner and the form's error both say so.
  await waitFor(() =>
    expect(screen.getAllByText("You're offline")).toHaveLength(2),
  );
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fire drill');
});

test('a personal event added offline can be opened before it is sent', async () => {
  const app = await openForm();
  app.setOnline(false);
  await saveEvent('Dentist');

  await pressButton(/Dentist/);

  expect(
    await screen.findByText('Only you can see this event.'),
  ).toBeOnTheScreen();
});

test('an edit made offline is sent after reconnecting', async () => {
  const app = await openEvent('personal');
  await pressButton('Edit event');
  app.setOnline(false);
  await saveEvent('Dentist');
  await screen.findByRole('heading', { name: 'Dentist' });

  app.setOnline(true);

  await waitForStoredEvent({ title: 'Dentist', start: '2027-03-01' });
});

test('a personal event is deleted after confirmation', async () => {
  await openEvent('personal');

  await pressButton('Delete event');
  await pressButton('Delete');

  await waitFor(() => expect(server.calendar.items).toEqual([]));
});

test('a tenant has no controls on a building event', async () => {
  await openEvent('building');

  await screen.findByText('Everyone in the building can see this event.');
  expect(
    screen.queryByRole('button', { name: /Edit event|Delete event/ }),
  ).not.toBeOnTheScreen();
});
