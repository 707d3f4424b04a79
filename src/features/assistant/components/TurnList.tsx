import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Callout, useTheme } from '../../../shared/ui';
import type { Chat } from '../hooks/useChat';
import type { Turn } from '../queries';
import { SuggestionChips } from './Suggestions';
import { TurnRow, UnansweredRow } from './TurnRow';

function EarlierPageStatus({ query }: Pick<Chat, 'query'>) {
  const { t } = useTranslation(['assistant', 'common']);
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.mutedForeground}
        className="py-4"
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View className="px-4 py-2">
        <Callout
          tone="warning"
          message={t('historyError')}
          action={{ label: t('common:retry'), onPress: query.fetchNextPage }}
        />
      </View>
    );
  }
  return null;
}

function LatestActivity({ chat }: { chat: Chat }) {
  if (chat.unanswered) {
    return <UnansweredRow {...chat.unanswered} onRetry={chat.ask} />;
  }
  return chat.isLimitReached ? null : (
    <SuggestionChips
      latestQuestion={chat.turns[0]?.question}
      onAsk={chat.ask}
    />
  );
}

/** The list is inverted, so its header is at the bottom. */
export function TurnList({ chat }: { chat: Chat }) {
  const { query, turns, askedAt } = chat;
  const format = useFormat();
  const listRef = useRef<FlatList<Turn>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [askedAt]);

  function isFirstOfDay(turn: Turn, earlierTurn: Turn | undefined) {
    return (
      !earlierTurn ||
      format.localDate(earlierTurn.createdAt) !==
        format.localDate(turn.createdAt)
    );
  }

  function loadEarlierTurns() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      ref={listRef}
      testID="turn-list"
      inverted
      data={turns}
      keyExtractor={turn => turn.id}
      renderItem={({ item, index }) => (
        <TurnRow turn={item} startsDay={isFirstOfDay(item, turns[index + 1])} />
      )}
      ListHeaderComponent={<LatestActivity chat={chat} />}
      ListFooterComponent={<EarlierPageStatus query={query} />}
      onEndReached={loadEarlierTurns}
      onEndReachedThreshold={1}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="py-2"
    />
  );
}
