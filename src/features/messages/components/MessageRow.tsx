import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { cn, Icon, Text } from '../../../shared/ui';
import { QueuedWriteStatus } from '../../../shared/writeQueue';
import { useMessageMenu } from '../hooks/useMessageMenu';
import type { ThreadRow } from '../threadRows';

interface MessageRowProps extends ThreadRow {
  peerName: string;
}

function Separator({ label }: { label: string }) {
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-4">
      <View className="h-px flex-1 bg-border" />
      <Text
        role="heading"
        variant="caption"
        weight="medium"
        className="shrink text-center"
      >
        {label}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

function OwnBubble({ message, startsGroup }: MessageRowProps) {
  const { t } = useTranslation('messages');
  const isUnsent = message.hasUnsentCreate === true;
  return (
    <View
      className={cn(
        'max-w-[80%] rounded-2xl rounded-br-md px-3.5 py-2',
        isUnsent ? 'bg-info' : 'bg-primary',
        !startsGroup && 'rounded-tr-md',
      )}
    >
      <Text
        selectable
        aria-label={t('list.ownPreview', { body: message.body })}
        color={isUnsent ? 'info' : 'onPrimary'}
      >
        {message.body}
      </Text>
    </View>
  );
}

function PeerBubble({ message, startsGroup, peerName }: MessageRowProps) {
  const { t } = useTranslation('messages');
  const openMenu = useMessageMenu(message.id);
  return (
    <Pressable
      aria-label={`${peerName}: ${message.body}`}
      accessibilityActions={[{ name: 'longpress', label: t('report.action') }]}
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
      className={cn(
        'max-w-[80%] rounded-2xl rounded-bl-md border border-border bg-card px-3.5 py-2 active:opacity-70',
        !startsGroup && 'rounded-tl-md',
      )}
    >
      <Text>{message.body}</Text>
    </Pressable>
  );
}

function MessageFooter({ message, endsGroup, hasReadReceipt }: ThreadRow) {
  const { t } = useTranslation('messages');
  const format = useFormat();
  if (!endsGroup && !hasReadReceipt) {
    return null;
  }
  if (message.hasUnsentCreate) {
    return (
      <View className="max-w-[80%]">
        <QueuedWriteStatus write={message.queuedWrite} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-1 px-1">
      <Text variant="caption">{format.time(message.sentAt)}</Text>
      {hasReadReceipt && (
        <>
          <Icon icon={CheckCheck} size={14} color="primary" />
          <Text variant="caption" color="primary" weight="medium">
            {t('thread.read')}
          </Text>
        </>
      )}
    </View>
  );
}

function MessageRowView(props: MessageRowProps) {
  const { message, isOwn, startsDay, startsGroup, missingCount } = props;
  const { t } = useTranslation('messages');
  const format = useFormat();
  return (
    <View testID="message-row" className="px-4">
      {missingCount > 0 && (
        <Separator label={t('thread.missing', { count: missingCount })} />
      )}
      {startsDay && <Separator label={format.day(message.sentAt)} />}
      <View
        className={cn(
          'gap-1',
          isOwn ? 'items-end' : 'items-start',
          startsGroup ? 'pt-3' : 'pt-1',
        )}
      >
        {isOwn ? <OwnBubble {...props} /> : <PeerBubble {...props} />}
        <MessageFooter {...props} />
      </View>
    </View>
  );
}

export const MessageRow = memo(MessageRowView);
