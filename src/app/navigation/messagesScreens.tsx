import {
  ConversationScreen,
  ConversationsScreen,
} from '../../features/messages';
import type { StackScreens } from '../../shared/navigation';

export const messagesScreens: StackScreens = {
  Conversation: ConversationScreen,
  Conversations: ConversationsScreen,
};
