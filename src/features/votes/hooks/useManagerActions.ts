import { useNavigation } from '@react-navigation/native';
import { useApi } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding, useSession } from '../../../shared/session';
import { useConfirm, useToast } from '../../../shared/ui';
import { useVoteMutation, VOTE_PATH } from '../queries';

type EndAction = 'close' | 'cancel' | 'delete';

export function useManagerActions(voteId: string) {
  const { t } = useTranslation('votes');
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useNavigation();
  const { user } = useSession();
  const path = { buildingId: useBuilding().buildingId, id: voteId };

  const end = useVoteMutation(async (action: EndAction) => {
    if (action === 'delete') {
      await api.delete(VOTE_PATH, { path });
      // Leaves before the refetch, which would report the draft as missing.
      navigation.goBack();
    } else {
      await api.post(`${VOTE_PATH}/${action}`, { path });
    }
    toast.show(t(`manage.${action}.done`));
  });
  const report = useVoteMutation<void, unknown>(() =>
    api.post(`${VOTE_PATH}/report-emails`, { path }),
  );
  const reminder = useVoteMutation<void, { recipientCount: number }>(() =>
    api.post(`${VOTE_PATH}/reminders`, { path }),
  );

  async function endVote(action: EndAction) {
    const isConfirmed = await confirm({
      title: t(`manage.${action}.title`),
      message: t(`manage.${action}.message`),
      confirmLabel: t(`manage.${action}.confirm`),
      cancelLabel: t('manage.keep'),
      isDestructive: action !== 'close',
    });
    if (isConfirmed) {
      end.mutate(action, { onError: toast.showError });
    }
  }

  function emailReport() {
    if (!report.isPending) {
      report.mutate(undefined, {
        onSuccess: () =>
          toast.show(t('manage.reportSent', { email: user.email })),
        onError: toast.showError,
      });
    }
  }

  async function remindVoters() {
    const isConfirmed = await confirm({
      title: t('voters.remindTitle'),
      message: t('voters.remindMessage'),
      confirmLabel: t('voters.remindConfirm'),
    });
    if (isConfirmed) {
      reminder.mutate(undefined, {
        onSuccess: ({ recipientCount }) =>
          toast.show(t('voters.reminded', { count: recipientCount })),
        onError: toast.showError,
      });
    }
  }

  return {
    endVote,
    emailReport,
    remindVoters,
    isReminding: reminder.isPending,
  };
}
