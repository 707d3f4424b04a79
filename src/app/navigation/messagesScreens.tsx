import {
  ConversationScreen,
  ConversationsScreen,
} from '../../features/messages';
import { OutboxScreen } from '../../features/outbox';
import type { StackScreens } from '../../shared/navigation';

export const messagesScreens: StackScreens = {
  Conversation: ConversationScreen,
  Conversations: ConversationsScreen,
  Outbox: OutboxScreen,
};
