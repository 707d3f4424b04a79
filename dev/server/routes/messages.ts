import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toPage } from '../responses';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

const CONVERSATIONS = '/buildings/{buildingId}/conversations';
const BLOCK = '/buildings/{buildingId}/blocks/{id}';

/** Holds the conversations of the one account under test. */
export function registerMessagesRoutes({ router, io }: ServerContext) {
  const conversations: Conversation[] = [];
  const messages: Message[] = [];

  function addConversation(peer: Partial<Conversation['peer']> = {}) {
    const conversation: Conversation = {
      id: randomUUID(),
      buildingId: BUILDING.id,
      memberIds: [],
      peer: {
        userId: randomUUID(),
        name: 'Minjun Kim',
        role: 'owner',
        companyName: 'Hanul Robotics',
        isMember: true,
        ...peer,
      },
      lastMessage: null,
      lastMessageAt: null,
      unreadCount: 0,
      readSequence: 0,
      peerReadSequence: 0,
      isBlocked: false,
    };
    conversations.push(conversation);
    return conversation;
  }

  /** Stores and emits a message, by default one from the peer. */
  function addMessage(
    conversation: Conversation,
    fields: Partial<Message> & { body: string },
  ) {
    const message: Message = {
      id: randomUUID(),
      buildingId: BUILDING.id,
      conversationId: conversation.id,
      senderId: conversation.peer.userId,
      sequence: (conversation.lastMessage?.sequence ?? 0) + 1,
      sentAt: new Date().toISOString(),
      readAt: null,
      ...fields,
    };
    messages.push(message);
    conversation.lastMessage = message;
    conversation.lastMessageAt = message.sentAt;
    if (message.senderId === conversation.peer.userId) {
      conversation.unreadCount += 1;
    }
    io.emit('message:new', message);
    return message;
  }

  function markRead(userId: string, upToMessageId: string) {
    const { conversationId, sequence } = findById(messages, upToMessageId);
    const conversation = findById(conversations, conversationId);
    Object.assign(
      conversation,
      userId === conversation.peer.userId
        ? { peerReadSequence: sequence }
        : { readSequence: sequence, unreadCount: 0 },
    );
    io.emit('read:update', {
      buildingId: BUILDING.id,
      conversationId,
      userId,
      upToMessageId,
      upToSequence: sequence,
    });
  }

  function storeOnce(
    conversationId: string,
    fields: Pick<Message, 'id' | 'body' | 'senderId'>,
  ) {
    return (
      messages.find(message => message.id === fields.id) ??
      addMessage(findById(conversations, conversationId), fields)
    );
  }

  function setBlocked(userId: string, isBlocked: boolean) {
    conversations
      .filter(({ peer }) => peer.userId === userId)
      .forEach(conversation => Object.assign(conversation, { isBlocked }));
  }

  const state = {
    conversations,
    messages,
    addConversation,
    addMessage,
    markRead,
    refusesSocketMessages: false,
  };

  router.handle('get', CONVERSATIONS, () =>
    toPage(conversations.filter(({ lastMessage }) => lastMessage)),
  );
  router.handle(
    'post',
    CONVERSATIONS,
    ({ body: { userId } }) =>
      conversations.find(({ peer }) => peer.userId === userId) ??
      addConversation({ userId }),
  );
  router.handle('get', `${CONVERSATIONS}/unread-count`, () => ({
    count: conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  }));
  router.handle('get', `${CONVERSATIONS}/{id}`, ({ path }) =>
    findById(conversations, path.id),
  );
  router.handle('get', `${CONVERSATIONS}/{id}/messages`, ({ path, query }) =>
    toPage(
      messages
        .filter(
          ({ conversationId, sequence }) =>
            conversationId === path.id &&
            sequence > Number(query.afterSequence ?? 0) &&
            sequence < Number(query.beforeSequence ?? Infinity),
        )
        .reverse()
        .slice(0, Number(query.limit ?? 20)),
    ),
  );
  router.handle(
    'post',
    `${CONVERSATIONS}/{id}/messages`,
    ({ path, body, account }) =>
      storeOnce(path.id, { ...body, senderId: account.user.id }),
  );
  router.handle('post', `${CONVERSATIONS}/{id}/read`, ({ body, account }) =>
    markRead(account.user.id, body.upToMessageId),
  );
  router.handle('put', BLOCK, ({ path }) => setBlocked(path.id, true));
  router.handle('delete', BLOCK, ({ path }) => setBlocked(path.id, false));

  io.on('connection', socket => {
    const userId = socket.data.account.user.id;
    socket.on('message:send', ({ conversationId, id, body }, acknowledge) => {
      if (state.refusesSocketMessages) {
        return acknowledge({ error: { code: 'refused', message: 'Refused.' } });
      }
      const { sentAt, sequence } = storeOnce(conversationId, {
        id,
        body,
        senderId: userId,
      });
      acknowledge({ sentAt, sequence });
    });
    socket.on('message:read', ({ upToMessageId }) =>
      markRead(userId, upToMessageId),
    );
  });

  return state;
}
