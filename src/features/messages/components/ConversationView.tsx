import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef } from 'react';
import { View, type FlatList } from 'react-native';
import { TEXT_LIMITS } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useDraft } from '../../../shared/offline';
import {
  Avatar,
  Button,
  Composer,
  IconButton,
  Screen,
  Text,
  useToast,
} from '../../../shared/ui';
import { useConversationActions } from '../hooks/useConversationActions';
import { usePeerLabels } from '../hooks/usePeerLabels';
import { useThread } from '../hooks/useThread';
import { conversationKeys } from '../queries';
import type { ThreadRow } from '../threadRows';
import type { Conversation } from '../types';
import { MessageList } from './MessageList';

function PeerHeading({
  name,
  detail,
}: {
  name: string;
  detail?: string | null;
}) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function ConversationView({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation(['messages', 'common']);
  const toast = useToast();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const { peer, isBlocked } = conversation;
  const { name, affiliation } = usePeerLabels(conversation);
  const draft = useDraft(
    conversationKeys.draft(conversation.buildingId, conversation.id),
  );
  const thread = useThread(conversation);
  const actions = useConversationActions(conversation, name);
  const canSend = peer.isMember && !isBlocked;

  async function sendMessage(body: string) {
    try {
      await thread.sendMessage(body);
      listRef.current?.scrollToOffset({ offset: 0 });
    } catch (error) {
      toast.showError(error);
      throw error;
    }
  }

  return (
    <Screen
      titleSlot={<PeerHeading name={name} detail={affiliation} />}
      actions={
        peer.isMember && (
          <IconButton
            icon={Ellipsis}
            label={t('common:moreActions')}
            onPress={actions.openMenu}
          />
        )
      }
      composer={
        canSend && (
          <Composer
            {...draft}
            placeholder={t('thread.placeholder')}
            characterLimit={TEXT_LIMITS.MessageBody.maxLength}
            onSend={sendMessage}
          />
        )
      }
      footer={
        !canSend && (
          <>
            <Text variant="secondary" className="text-center">
              {peer.isMember
                ? t('block.notice', { name })
                : t('thread.peerLeft')}
            </Text>
            {peer.isMember && (
              <Button
                variant="secondary"
                label={t('block.unblock')}
                isLoading={actions.isUnblocking}
                onPress={actions.unblock}
              />
            )}
          </>
        )
      }
    >
      <View className="flex-1 border-t border-border">
        <MessageList ref={listRef} thread={thread} peerName={name} />
      </View>
    </Screen>
  );
}
