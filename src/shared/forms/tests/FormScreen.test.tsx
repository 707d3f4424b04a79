// The building event form stands for every form that submits straight to the server.
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';

const EVENTS_PATH = '/buildings/{buildingId}/calendar-events';

async function openFilledForm() {
  await renderApp({ role: 'manager', route: ['CalendarEventForm', {}] });
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Building event' }),
  );
  await fillField('Title', 'Fire drill');
}

function waitForFormToClose() {
  return waitFor(() =>
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen(),
  );
}

test('going back keeps the input when the user chooses to keep editing', async () => {
  await openFilledForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fire drill');
});

test('going back closes the form when the user discards the input', async () => {
  await openFilledForm();

  await pressButton('Back');
  await pressButton('Discard');

  await waitForFormToClose();
});

test('a double tap submits once and closes the form without a question', async () => {
  await openFilledForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitForFormToClose();
  expect(server.router.getRequests('post', EVENTS_PATH)).toHaveLength(1);
});

test("the server's message for a field is attached to that field", async () => {
  server.router.fail(
    'post',
    EVENTS_PATH,
    createError(422, 'Invalid input.', { title: 'Choose another title.' }),
  );
  await openFilledForm();

  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getByLabelText('Title')).toHaveProp(
      'accessibilityHint',
      'Choose another title.',
    ),
  );
});

test('a refusal without a field is shown, and the input stays', async () => {
  server.router.fail(
    'post',
    EVENTS_PATH,
    createError(409, 'The calendar is full.'),
  );
  await openFilledForm();

  await pressButton('Save');

  expect(await screen.findByText('The calendar is full.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fire drill');
});

test('the form cannot be left while its request is pending', async () => {
  server.router.handle('post', EVENTS_PATH, () => new Promise(() => {}));
  await openFilledForm();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
});
