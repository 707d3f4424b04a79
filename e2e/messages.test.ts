import { sendMessage, startConversation } from '../dev/seed/messages';
import {
  addMember,
  createBuilding,
  defineFeature,
  loadFeatureFile,
  openPhone,
  waitUntil,
  type Person,
  type Phone,
} from './support';

let ara: Person;
let bom: Person;
let conversationId: string;

async function createConversation() {
  const building = await createBuilding();
  ara = await addMember(building, { name: 'Ara' });
  bom = await addMember(building, { name: 'Bom' });
  conversationId = await startConversation(ara, bom);
}

async function openThread(person: Person): Promise<Phone> {
  const phone = await openPhone(person);
  await phone.navigate('Conversation', { conversationId });
  await phone.getByRole('textbox', 'Write a message').waitFor();
  return phone;
}

async function composeMessage(phone: Phone, body: string) {
  await phone.fillField('Write a message', body);
  await phone.pressButton('Send');
  await phone.waitForText(body);
}

async function listStoredBodies(): Promise<string[]> {
  const { items } = await bom.api.get(
    '/buildings/{buildingId}/conversations/{id}/messages',
    {
      path: { buildingId: bom.buildingId, id: conversationId },
    },
  );
  return items.map(message => message.body).reverse();
}

async function waitUntilSent(phone: Phone) {
  await phone
    .getByText(/^(Waiting to send|Sending…)$/)
    .waitFor({ state: 'hidden' });
}

beforeEach(createConversation);

defineFeature(loadFeatureFile('messages'), test => {
  test('Offline message', ({ given, and, when, then }) => {
    let araPhone: Phone;
    let bomPhone: Phone;

    given('Ara and Bom have their conversation open', async () => {
      araPhone = await openThread(ara);
      bomPhone = await openThread(bom);
    });
    and("Ara's airplane mode is on", () => araPhone.setOnline(false));
    when(/^Ara sends "(.+)"$/, (body: string) =>
      composeMessage(araPhone, body),
    );
    then('the message shows as pending', async () => {
      await araPhone.waitForText('Waiting to send');
      expect(await listStoredBodies()).toEqual([]);
    });
    when('Ara reconnects', () => araPhone.setOnline(true));
    then('the message is sent', () => waitUntilSent(araPhone));
    and(/^Bom sees "(.+)"$/, (body: string) => bomPhone.waitForText(body));
  });

  test('Read receipt', ({ given, when, then }) => {
    let araPhone: Phone;
    let bomPhone: Phone;

    given('Bom has an unread message from Ara', async () => {
      araPhone = await openThread(ara);
      bomPhone = await openPhone(bom);
      await composeMessage(araPhone, 'Lunch at noon?');
      await bomPhone.pressButton('Messages, 1 new');
      await bomPhone.waitForText('Lunch at noon?');
      expect(await araPhone.getByText('Read').count()).toBe(0);
    });
    when('Bom opens the thread', () => bomPhone.pressButton(/Lunch at noon/));
    then('Ara sees "Read" under that message', async () => {
      const messageRow = araPhone.page
        .getByTestId('message-row')
        .filter({ hasText: 'Lunch at noon?' });
      await messageRow.getByText('Read', { exact: true }).waitFor();
    });
  });
});

test('messages 1, 2, 3 keep their order through a first failure and a restart', async () => {
  const phone = await openThread(ara);
  await phone.setOnline(false);
  for (const body of ['First', 'Second', 'Third']) {
    await composeMessage(phone, body);
  }
  // The device reports a network, but the first attempt still cannot reach the server.
  const failedRequest = phone.page.waitForEvent(
    'requestfailed',
    request =>
      request.method() === 'POST' && request.url().endsWith('/messages'),
  );
  await phone.page.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.updateDevice({ isOnline: true });
  await failedRequest;

  await phone.launch();
  await phone.setOnline(true);

  await waitUntil(async () => (await listStoredBodies()).length === 3);
  expect(await listStoredBodies()).toEqual(['First', 'Second', 'Third']);
});

test('a retry after a lost acknowledgement gives one message', async () => {
  const phone = await openPhone(ara);
  let isConnected = false;
  let lostAcknowledgementCount = 0;
  await phone.page.routeWebSocket(/socket\.io/, socket => {
    socket.connectToServer().onMessage(packet => {
      isConnected ||= String(packet).startsWith('40');
      if (String(packet).startsWith('43')) {
        lostAcknowledgementCount += 1;
        void socket.close();
      } else {
        socket.send(packet);
      }
    });
  });
  await phone.launch();
  await waitUntil(() => isConnected);
  await phone.navigate('Conversation', { conversationId });

  const retry = phone.page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/messages'),
  );
  await composeMessage(phone, 'Only once');
  await retry;

  expect(lostAcknowledgementCount).toBe(1);
  expect(await listStoredBodies()).toEqual(['Only once']);
});

test('a message that was missed offline appears after reconnecting', async () => {
  const phone = await openThread(bom);
  await phone.setOnline(false);
  await sendMessage(ara, conversationId, 'Sent during the outage');

  await phone.setOnline(true);

  await phone.waitForText('Sent during the outage');
});

test('a conversation starts from the member list', async () => {
  const phone = await openPhone(ara);
  await phone.pressButton('Messages');
  await phone.pressButton('Find a member');

  await phone.pressButton(/Bom/);
  await composeMessage(phone, 'Hello');

  await waitUntil(async () => (await listStoredBodies()).includes('Hello'));
});
