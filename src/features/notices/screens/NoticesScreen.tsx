import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import {
  Chip,
  FilterChips,
  FloatingActionButton,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  SectionLabel,
} from '../../../shared/ui';
import { NoticeCard } from '../components/NoticeCard';
import { NOTICE_TYPES, type Notice, type NoticeType } from '../noticeTypes';
import { useNoticeList } from '../queries';

export function NoticesScreen() {
  const { t } = useTranslation(['notices', 'common']);
  const navigation = useNavigation();
  const { isManager } = useBuilding();
  const [type, setType] = useState<NoticeType | undefined>();
  const [search, setSearch] = useState('');
  const { query, items } = useNoticeList({ type, search: search || undefined });

  const isFiltered = type !== undefined || search !== '';
  const isEmpty = query.isSuccess && items.length === 0 && !isFiltered;
  const newNoticeAction = {
    label: t('new'),
    onPress: () => navigation.navigate('NoticeForm', {}),
  };
  const typeOptions = [
    { value: undefined, label: t('common:all') },
    ...NOTICE_TYPES.map(value => ({ value, label: t(`types.${value}`) })),
  ];

  function clearFilters() {
    setType(undefined);
    setSearch('');
  }

  // Pinned notices come first. A list without any has no section labels.
  function renderNotice(notice: Notice, index: number) {
    const startsSection = notice.pinned !== (items[index - 1]?.pinned ?? false);
    return (
      <View className="gap-3">
        {startsSection && (
          <View className={notice.pinned ? 'pt-1' : 'pt-3'}>
            <SectionLabel title={t(notice.pinned ? 'pinned' : 'latest')} />
          </View>
        )}
        <NoticeCard notice={notice} />
      </View>
    );
  }

  return (
    <Screen
      variant="tab"
      title={t('title')}
      actions={
        isManager && (
          <Chip
            label={t('drafts.title')}
            onPress={() => navigation.navigate('NoticeDrafts')}
          />
        )
      }
      floatingAction={
        isManager && !isEmpty && <FloatingActionButton {...newNoticeAction} />
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('search')}
          value={search}
          onSearch={setSearch}
        />
        <FilterChips options={typeOptions} value={type} onChange={setType} />
      </ListToolbar>
      <PagedList
        query={query}
        items={items}
        keyExtractor={notice => notice.id}
        renderItem={renderNotice}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        empty={{
          icon: Megaphone,
          title: t('empty.title'),
          message: t(isManager ? 'empty.manager' : 'empty.member'),
          action: isManager ? newNoticeAction : undefined,
        }}
      />
    </Screen>
  );
}
