import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useBuilding } from '../../../shared/session';
import {
  useActionSheet,
  useConfirm,
  useToast,
  type ActionSheetOption,
} from '../../../shared/ui';
import type { Notice } from '../noticeTypes';
import { useDeleteNotice, useUpdateNotice } from '../queries';

type NoticeAction = (notice: Notice) => unknown;

export function useNoticeActions() {
  const { t } = useTranslation(['notices', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const building = useBuilding();
  const { share } = useServices();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useUpdateNotice();
  const deletion = useDeleteNotice();

  function applyChanges(
    { id }: Notice,
    changes: Schemas['UpdateNoticeRequest'],
    successMessage: string,
  ) {
    update
      .mutateAsync({ id, ...changes })
      .then(() => toast.show(successMessage), toast.showError);
  }

  function editNotice({ id }: Notice) {
    navigation.navigate('NoticeForm', { noticeId: id });
  }

  function togglePin(notice: Notice) {
    applyChanges(
      notice,
      { pinned: !notice.pinned },
      t(notice.pinned ? 'toasts.unpinned' : 'toasts.pinned'),
    );
  }

  async function publishDraft(notice: Notice) {
    const isConfirmed = await confirm({
      title: t('confirmPublish.title'),
      message: t(
        notice.type === 'urgent' ? 'form.urgentHint' : 'form.regularHint',
      ),
      confirmLabel: t('publish'),
    });
    if (isConfirmed) {
      applyChanges(notice, { status: 'published' }, t('toasts.published'));
    }
  }

  async function notifyAgain(notice: Notice) {
    const isConfirmed = await confirm({
      title: t('confirmNotify.title'),
      message: t('notifyAgainHint'),
      confirmLabel: t('confirmNotify.action'),
    });
    if (isConfirmed) {
      applyChanges(notice, { notifyAgain: true }, t('toasts.notified'));
    }
  }

  async function deleteNotice(notice: Notice) {
    const isConfirmed = await confirm({
      title: t('confirmDelete.title'),
      message: t(`confirmDelete.${notice.status}`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(notice.id, {
        onSuccess: () => {
          toast.show(t('toasts.deleted'));
          navigation.goBack();
        },
        onError: toast.showError,
      });
    }
  }

  function shareNotice({ title, body, eventStart, eventEnd }: Notice) {
    const paragraphs = [
      `[${building.name}] ${title}`,
      eventStart && format.dateTimeRange(eventStart, eventEnd),
      body,
    ];
    share
      .shareText(paragraphs.filter(Boolean).join('\n\n'))
      .catch(toast.showError);
  }

  async function openManagerMenu(notice: Notice) {
    const publishedOptions: ActionSheetOption<NoticeAction>[] = [
      {
        value: togglePin,
        label: t(notice.pinned ? 'unpin' : 'pin'),
        icon: notice.pinned ? PinOff : Pin,
      },
      { value: notifyAgain, label: t('notifyAgain'), icon: BellRing },
    ];
    const action = await showActionSheet<NoticeAction>({
      options: [
        { value: editNotice, label: t('common:edit'), icon: Pencil },
        ...(notice.status === 'published' ? publishedOptions : []),
        {
          value: deleteNotice,
          label: t('common:delete'),
          icon: Trash,
          isDestructive: true,
        },
      ],
    });
    action?.(notice);
  }

  return {
    editNotice,
    publishDraft,
    shareNotice,
    openManagerMenu,
    isUpdating: update.isPending,
  };
}
