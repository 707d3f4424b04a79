import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { useSession } from '../../../shared/session';
import { Avatar, Badge, CountBadge, Text } from '../../../shared/ui';
import type { Queued } from '../../../shared/writeQueue';
import { usePeerLabels } from '../hooks/usePeerLabels';
import type { Conversation, Message } from '../types';

interface ConversationRowProps {
  conversation: Conversation;
  /** The conversation's messages in the write queue, newest first. */
  queuedMessages: Queued<Message>[];
}

function StatusBadge({ conversation, queuedMessages }: ConversationRowProps) {
  const { t } = useTranslation('messages');
  const statuses = queuedMessages.map(message => message.queuedWrite?.status);
  if (statuses.includes('failed')) {
    return <Badge tone="danger" icon={CircleAlert} label={t('list.failed')} />;
  }
  if (statuses.includes('pending')) {
    return <Badge tone="warning" icon={Clock} label={t('list.pending')} />;
  }
  if (conversation.isBlocked) {
    return <Badge tone="neutral" icon={Ban} label={t('list.blocked')} />;
  }
  return null;
}

export function ConversationRow({
  conversation,
  queuedMessages,
}: ConversationRowProps) {
  const { t } = useTranslation('messages');
  const format = useFormat();
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const { id, unreadCount } = conversation;
  const { name, affiliation } = usePeerLabels(conversation);
  const message = queuedMessages[0] ?? conversation.lastMessage;
  const isUnread = unreadCount > 0;

  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: id })
      }
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <Avatar name={name} size="lg" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {name}
            {affiliation ? (
              <Text variant="secondary">{`  ${affiliation}`}</Text>
            ) : null}
          </Text>
          {message && (
            <Text variant="caption" color={isUnread ? 'primary' : 'muted'}>
              {format.relativeTime(message.sentAt)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="secondary"
            color={isUnread ? 'default' : 'muted'}
            weight={isUnread ? 'medium' : 'regular'}
            numberOfLines={2}
            className="flex-1"
          >
            {message?.senderId === userId
              ? t('list.ownPreview', { body: message.body })
              : message?.body}
          </Text>
          <View>
            <StatusBadge
              conversation={conversation}
              queuedMessages={queuedMessages}
            />
          </View>
          {isUnread && (
            <View
              accessible
              aria-label={t('list.unread', { count: unreadCount })}
            >
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}
