import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  Button,
  IconButton,
  isNotFoundError,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { NoticeArticle } from '../components/NoticeArticle';
import { ReadershipCard } from '../components/ReadershipCard';
import { useNoticeActions } from '../hooks/useNoticeActions';
import { useReadMark } from '../hooks/useReadMark';
import { useNotice } from '../queries';

export function NoticeDetailScreen({ route }: ScreenProps<'NoticeDetail'>) {
  const { t } = useTranslation(['notices', 'common']);
  const { isManager } = useBuilding();
  const query = useNotice(route.params.noticeId);
  const notice = isNotFoundError(query.error) ? undefined : query.data;
  const actions = useNoticeActions();
  useReadMark(notice);

  const headerActions = notice && (
    <>
      {notice.status === 'published' && !notice.isBodyTruncated && (
        <IconButton
          icon={Share2}
          label={t('detail.share')}
          onPress={() => actions.shareNotice(notice)}
        />
      )}
      {isManager && (
        <IconButton
          icon={Ellipsis}
          label={t('common:moreActions')}
          onPress={() => actions.openManagerMenu(notice)}
        />
      )}
    </>
  );

  const draftFooter = notice?.status === 'draft' && (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        className="flex-1"
        label={t('common:edit')}
        onPress={() => actions.editNotice(notice)}
      />
      <Button
        className="flex-1"
        label={t('publish')}
        isLoading={actions.isUpdating}
        onPress={() => actions.publishDraft(notice)}
      />
    </View>
  );

  return (
    <Screen
      title={t('detail.title')}
      actions={headerActions}
      footer={draftFooter}
    >
      <QueryView query={query}>
        {loadedNotice => (
          <ScreenScroll onRefresh={query.refetch}>
            <NoticeArticle
              notice={loadedNotice}
              isLoading={!query.isPaused && !query.error}
            />
            {isManager && loadedNotice.status === 'published' && (
              <ReadershipCard noticeId={loadedNotice.id} />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
