import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTurn } from '../../../../dev/server/routes/assistant';
import {
  BUILDING,
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import { navigationRef } from '../../../shared/navigation';

const HISTORY_PATH = '/buildings/{buildingId}/assistant-turns';
const QUESTION = 'Where can I smoke?';
const ANSWER = 'Smoking is allowed on the rooftop.';

async function openAssistant() {
  const app = await renderApp({ route: ['Assistant'] });
  await screen.findByText(/left today$/);
  return app;
}

async function ask(question: string) {
  await fillField('Ask about your building', question);
  await pressButton('Ask');
}

function listAskedBodies() {
  return server.router
    .getRequests('post', '/assistant')
    .map(({ body }) => body);
}

test('asks a suggested question', async () => {
  await openAssistant();

  await pressButton('When is the water shut off?');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(listAskedBodies()).toEqual([
    { buildingId: BUILDING.id, question: 'When is the water shut off?' },
  ]);
});

test('shows the question and a typing indicator until the answer arrives', async () => {
  let sendReply = () => {};
  server.assistant.reply = new Promise(resolve => {
    sendReply = () => resolve({});
  });
  await openAssistant();

  await ask(QUESTION);

  expect(
    await screen.findByLabelText('Looking for an answer'),
  ).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  sendReply();
  await screen.findByText(ANSWER);
  await waitFor(() =>
    expect(screen.queryByLabelText('Looking for an answer')).toBeNull(),
  );
});

test('lowers the count of questions left', async () => {
  server.assistant.quota.remaining = 2;
  await openAssistant();

  await ask(QUESTION);

  expect(await screen.findByText('1 question left today')).toBeOnTheScreen();
});

test('asks the question of the route once, and keeps the history', async () => {
  server.assistant.turns.push(
    buildTurn({ question: 'Earlier', answer: 'Earlier answer' }),
  );

  await renderApp({ route: ['Assistant', { question: QUESTION }] });

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(await screen.findByText('Earlier answer')).toBeOnTheScreen();
  expect(listAskedBodies()).toHaveLength(1);
});

test.each([
  ['notice', 'Notice', 'NoticeDetail', 'noticeId'],
  ['post', 'Board post', 'PostDetail', 'postId'],
  ['company', 'Company', 'CompanyDetail', 'companyId'],
  ['event', 'Event', 'CalendarEventDetail', 'eventId'],
  ['vote', 'Vote', 'VoteDetail', 'voteId'],
] as const)('opens a cited %s', async (kind, label, routeName, parameter) => {
  server.assistant.turns.push(
    buildTurn({ sources: [{ kind, id: 'source-id', title: 'Smoking' }] }),
  );
  await openAssistant();

  await pressButton(`${label}: Smoking`);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { [parameter]: 'source-id' },
  });
});

test('loads earlier turns at the top of the list', async () => {
  server.assistant.turns.push(...Array.from({ length: 21 }, () => buildTurn()));
  await openAssistant();

  await waitFor(() => {
    fireEvent(screen.getByTestId('turn-list'), 'endReached');
    expect(screen.getByTestId('turn-list').props.data).toHaveLength(21);
  });
});

test('keeps a failed question and answers it on retry', async () => {
  const restore = server.router.fail('post', '/assistant');
  await openAssistant();
  await ask(QUESTION);
  await screen.findByRole('button', { name: 'Retry' });
  restore();

  await pressButton('Retry');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(server.assistant.turns[0]?.question).toBe(QUESTION);
});

test('refuses a question while offline', async () => {
  const app = await openAssistant();
  app.setOnline(false);

  await ask(QUESTION);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/You're offline/).length).toBeGreaterThan(0);
  expect(listAskedBodies()).toEqual([]);
});

test('replaces the composer when the server reports the daily limit', async () => {
  await openAssistant();
  server.assistant.quota.remaining = 0;

  await ask(QUESTION);

  expect(await screen.findByText("That's all for today")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ask about your building')).toBeNull();
});

test('offers a retry when the history fails to load', async () => {
  server.assistant.turns.push(buildTurn());
  const restore = server.router.fail('get', HISTORY_PATH);
  await renderApp({ route: ['Assistant'] });
  await screen.findByRole('button', { name: 'Retry' });
  restore();

  await pressButton('Retry');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});
