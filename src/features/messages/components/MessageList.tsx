import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Ref } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import {
  Callout,
  EmptyState,
  QueryView,
  Skeleton,
  useTheme,
} from '../../../shared/ui';
import type { Thread } from '../hooks/useThread';
import type { ThreadRow } from '../threadRows';
import { MessageRow } from './MessageRow';

// Follows new messages near the bottom, and holds the position while the user reads history.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

export function ThreadSkeleton() {
  return (
    <View className="flex-1 justify-end gap-3 p-4">
      <Skeleton className="h-10 w-44 rounded-2xl" />
      <Skeleton className="h-16 w-60 self-end rounded-2xl" />
      <Skeleton className="h-16 w-56 rounded-2xl" />
      <Skeleton className="h-10 w-36 self-end rounded-2xl" />
    </View>
  );
}

function HistoryStatus({ thread }: { thread: Thread }) {
  const { t } = useTranslation(['messages', 'common']);
  const { colors } = useTheme();
  if (thread.historyStatus === 'pending') {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.mutedForeground}
        className="py-4"
      />
    );
  }
  if (thread.historyStatus === 'error') {
    return (
      <View className="px-4 py-2">
        <Callout
          tone="warning"
          message={t('thread.historyError')}
          action={{ label: t('common:retry'), onPress: thread.loadHistory }}
        />
      </View>
    );
  }
  return null;
}

interface MessageListProps {
  ref: Ref<FlatList<ThreadRow>>;
  thread: Thread;
  peerName: string;
}

export function MessageList({ ref, thread, peerName }: MessageListProps) {
  const { t } = useTranslation('messages');
  if (thread.rows.length === 0) {
    return (
      <QueryView query={thread.query} skeleton={<ThreadSkeleton />}>
        {() => (
          <View className="flex-1 justify-center">
            <EmptyState
              icon={MessageCircle}
              title={t('thread.emptyTitle', { name: peerName })}
              message={t('thread.emptyMessage')}
            />
          </View>
        )}
      </QueryView>
    );
  }
  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={thread.rows}
      keyExtractor={row => row.message.id}
      renderItem={({ item }) => <MessageRow {...item} peerName={peerName} />}
      initialNumToRender={20}
      windowSize={7}
      onEndReached={
        thread.historyStatus === 'error' ? undefined : thread.loadHistory
      }
      onEndReachedThreshold={1}
      ListFooterComponent={<HistoryStatus thread={thread} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="py-3"
    />
  );
}
