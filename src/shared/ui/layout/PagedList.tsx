import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { Callout } from '../components/Callout';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { QueryFallback, type QueryState } from '../states/QueryView';
import {
  CardListSkeleton,
  GridSkeleton,
  RowListSkeleton,
} from '../states/Skeleton';
import { useTheme } from '../theme/theme';
import { useContentEndPadding } from './Screen';
import { useRefreshControl } from './useRefreshControl';
import { useScrollDivider } from './useScrollDivider';

const LAYOUTS = {
  cards: {
    columnCount: 1,
    gutter: 0,
    itemClassName: 'px-4 pb-3',
    headerClassName: 'px-4 pb-3',
    skeleton: <CardListSkeleton />,
  },
  rows: {
    columnCount: 1,
    gutter: 0,
    itemClassName: 'border-b border-border',
    headerClassName: 'px-4 pb-3',
    skeleton: <RowListSkeleton />,
  },
  grid: {
    columnCount: 2,
    gutter: 10,
    itemClassName: 'flex-1 px-1.5 pb-3',
    headerClassName: 'px-1.5 pb-3',
    skeleton: <GridSkeleton />,
  },
};

const LIST_TOP_PADDING = 4;

// Keeps newly arrived items visible while the list is scrolled to its top.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: ListQueryState;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
  empty: EmptyStateProps;
  header?: ReactElement | false | null;
  isFiltered?: boolean;
  onClearFilters?: () => void;
  skeleton?: ReactNode;
  layout?: keyof typeof LAYOUTS;
}

export function PagedList<Item>({
  query,
  items,
  renderItem,
  keyExtractor,
  getItemType,
  empty,
  header,
  isFiltered = false,
  onClearFilters,
  skeleton,
  layout = 'cards',
}: PagedListProps<Item>) {
  const { divider, onScroll } = useScrollDivider();
  const paddingBottom = useContentEndPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const {
    columnCount,
    gutter,
    itemClassName,
    headerClassName,
    skeleton: defaultSkeleton,
  } = LAYOUTS[layout];

  if (query.data === undefined && items.length === 0) {
    return (
      <QueryFallback query={query} skeleton={skeleton ?? defaultSkeleton} />
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage?.();
    }
  }

  return (
    <View className="flex-1">
      <FlashList
        onScroll={onScroll}
        data={items}
        numColumns={columnCount}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        renderItem={({ item, index }) => (
          <View className={itemClassName}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          header ? <View className={headerClassName}>{header}</View> : null
        }
        ListEmptyComponent={
          isFiltered ? (
            <NoMatchState onClearFilters={onClearFilters} />
          ) : (
            <EmptyState {...empty} />
          )
        }
        ListFooterComponent={
          <NextPageStatus query={query} onRetry={loadNextPage} />
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingTop: LIST_TOP_PADDING,
          paddingHorizontal: gutter,
          paddingBottom,
        }}
      />
      {divider}
    </View>
  );
}

function NoMatchState({ onClearFilters }: { onClearFilters?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={
        onClearFilters && {
          label: t('noMatch.action'),
          onPress: onClearFilters,
        }
      }
    />
  );
}

function NextPageStatus({
  query,
  onRetry,
}: {
  query: ListQueryState;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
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
          message={t('errors.nextPage')}
          action={{ label: t('retry'), onPress: onRetry }}
        />
      </View>
    );
  }
  return null;
}

/** Holds the search field and filters above a list. */
export function ListToolbar({ children }: { children: ReactNode }) {
  return <View className="gap-2 px-4 pb-2 pt-1">{children}</View>;
}
