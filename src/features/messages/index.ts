export { MessagesHeaderButton } from './components/MessagesHeaderButton';
export { useMessageEvents } from './hooks/useMessageEvents';
export { ConversationScreen } from './screens/ConversationScreen';
export { ConversationsScreen } from './screens/ConversationsScreen';
