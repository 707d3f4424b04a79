import FilePen from 'lucide-react-native/icons/file-pen';

import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { PagedList, Screen } from '../../../shared/ui';
import { NoticeCard } from '../components/NoticeCard';
import { useNoticeList } from '../queries';

export function NoticeDraftsScreen({
  navigation,
}: ScreenProps<'NoticeDrafts'>) {
  const { t } = useTranslation('notices');
  const { query, items } = useNoticeList({ status: 'draft' });

  return (
    <Screen title={t('drafts.title')}>
      <PagedList
        query={query}
        items={items}
        keyExtractor={notice => notice.id}
        renderItem={notice => <NoticeCard notice={notice} />}
        empty={{
          icon: FilePen,
          title: t('drafts.emptyTitle'),
          message: t('drafts.emptyMessage'),
          action: {
            label: t('new'),
            onPress: () => navigation.navigate('NoticeForm', {}),
          },
        }}
      />
    </Screen>
  );
}
