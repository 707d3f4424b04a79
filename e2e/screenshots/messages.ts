import type { RouteTarget } from '../../dev/preview/protocol';
import { CAST, type CastKey } from '../../dev/seed/cast';
import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

type Interaction = NonNullable<ScreenSpec['interact']>;

async function findConversation(
  { person, buildingId }: ScreenContext,
  peerKey: CastKey,
) {
  const { items } = await person.api.get(
    '/buildings/{buildingId}/conversations',
    { path: { buildingId } },
  );
  const conversation = items.find(
    ({ peer }) => peer.name === CAST[peerKey].name,
  );
  if (!conversation) {
    throw new Error(`The seed has no conversation with ${peerKey}`);
  }
  return conversation;
}

function createThreadRoute(peerKey: CastKey) {
  return async (context: ScreenContext): Promise<RouteTarget> => [
    'Conversation',
    { conversationId: (await findConversation(context, peerKey)).id },
  ];
}

async function blockPeer(context: ScreenContext, peerKey: CastKey) {
  const { peer } = await findConversation(context, peerKey);
  await context.person.api.put('/buildings/{buildingId}/blocks/{id}', {
    path: { buildingId: context.buildingId, id: String(peer.userId) },
  });
}

const sendMessage: Interaction = async (phone, pickText) => {
  await phone.fillField(
    pickText({ en: 'Write a message', ko: '메시지 입력' }),
    pickText({
      en: "I'm in the B3 car park, up in five minutes.",
      ko: '지하 3층 주차장이에요. 5분 뒤에 올라갈게요.',
    }),
  );
  await phone.pressButton(pickText({ en: 'Send', ko: '보내기' }));
};

export const messagesScreens: ScreenSpec[] = [
  {
    name: 'conversations',
    user: 'tenant',
    route: ['Conversations'],
    states: LIST_STATES,
  },
  {
    name: 'conversation',
    user: 'tenant',
    route: createThreadRoute('owner'),
    states: DETAIL_STATES,
  },
  {
    name: 'conversation-new',
    user: 'tenant4',
    async route({ person, buildingId }) {
      const { items } = await person.api.get(
        '/buildings/{buildingId}/members',
        { path: { buildingId } },
      );
      const peer = items.find(({ name }) => name === CAST.owner4.name);
      return ['Conversation', { userId: String(peer?.userId) }];
    },
  },
  {
    name: 'conversation-pending',
    user: 'tenant',
    route: createThreadRoute('owner'),
    async interact(phone, pickText) {
      await phone.waitForText('Got everything.');
      await phone.setOnline(false);
      await sendMessage(phone, pickText);
    },
  },
  {
    name: 'outbox',
    user: 'tenant',
    route: createThreadRoute('owner'),
    async interact(phone, pickText) {
      await phone.waitForText('Got everything.');
      await phone.setOnline(false);
      await sendMessage(phone, pickText);
      await phone.navigate('Outbox');
    },
  },
  { name: 'outbox-empty', user: 'tenant', route: ['Outbox'] },
  {
    name: 'conversation-blocked',
    user: 'tenant5',
    async route(context) {
      await blockPeer(context, 'tenant');
      return createThreadRoute('tenant')(context);
    },
  },
  {
    // The previous screen's block makes the server refuse this message.
    name: 'conversation-failed',
    user: 'tenant',
    route: createThreadRoute('tenant5'),
    async interact(phone, pickText) {
      await sendMessage(phone, pickText);
      await phone
        .getByRole('button', pickText({ en: 'Retry', ko: '다시 시도' }))
        .waitFor();
    },
  },
];
