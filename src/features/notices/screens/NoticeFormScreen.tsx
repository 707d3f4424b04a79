import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { QueryView, Screen } from '../../../shared/ui';
import { NoticeForm } from '../components/NoticeForm';
import { useEditableNotice } from '../queries';

export function NoticeFormScreen({ route }: ScreenProps<'NoticeForm'>) {
  const { noticeId } = route.params;
  return noticeId ? <NoticeEditor noticeId={noticeId} /> : <NoticeForm />;
}

function NoticeEditor({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation('notices');
  const query = useEditableNotice(noticeId);
  if (query.data) {
    return <NoticeForm notice={query.data} />;
  }
  return (
    <Screen title={t('form.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
