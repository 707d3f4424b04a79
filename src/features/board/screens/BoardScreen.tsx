import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from '../../../shared/i18n';
import {
  FloatingActionButton,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { FailedComments } from '../components/FailedComments';
import { FeedSkeleton } from '../components/FeedSkeleton';
import { PostCard } from '../components/PostCard';
import { useFailedComments, usePosts } from '../queries';

export function BoardScreen() {
  const { t } = useTranslation(['board', 'common']);
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const { query, posts } = usePosts(search);
  const failedComments = useFailedComments();

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.board')}
      floatingAction={
        <FloatingActionButton
          icon={PenLine}
          label={t('new')}
          onPress={() => navigation.navigate('PostForm', {})}
        />
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('search')}
          value={search}
          onSearch={setSearch}
        />
      </ListToolbar>
      <PagedList
        query={query}
        items={posts}
        keyExtractor={post => post.id}
        getItemType={post => `images-${post.images.length}`}
        renderItem={post => <PostCard post={post} />}
        header={
          failedComments.length > 0 && (
            <FailedComments comments={failedComments} />
          )
        }
        skeleton={<FeedSkeleton />}
        empty={{
          icon: MessagesSquare,
          title: t('empty.title'),
          message: t('empty.message'),
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
    </Screen>
  );
}
