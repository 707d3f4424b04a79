import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { IconButton, PagedList, Screen } from '../../../shared/ui';
import { useQueuedItems } from '../../../shared/writeQueue';
import { ConversationRow } from '../components/ConversationRow';
import { useConversations } from '../queries';
import type { Message } from '../types';

const NO_MESSAGES: Message[] = [];

export function ConversationsScreen({
  navigation,
}: ScreenProps<'Conversations'>) {
  const { t } = useTranslation('messages');
  const { query, items } = useConversations();
  const queuedMessages = useQueuedItems('message', NO_MESSAGES, {
    position: 'start',
  });
  const newMessageAction = {
    label: t('list.new'),
    onPress: () => navigation.navigate('Members'),
  };

  return (
    <Screen
      title={t('title')}
      actions={<IconButton icon={SquarePen} {...newMessageAction} />}
    >
      <PagedList
        layout="rows"
        query={query}
        items={items}
        keyExtractor={conversation => conversation.id}
        renderItem={conversation => (
          <ConversationRow
            conversation={conversation}
            queuedMessages={queuedMessages.filter(
              message => message.conversationId === conversation.id,
            )}
          />
        )}
        empty={{
          icon: MessageCircle,
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: { ...newMessageAction, label: t('list.emptyAction') },
        }}
      />
    </Screen>
  );
}
