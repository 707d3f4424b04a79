import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useConfirm, useToast } from '../../../shared/ui';
import { useUpdateMembership } from '../queries';

/** `id` is null for a company that the server creates. */
export interface CompanyChoice {
  id: string | null;
  name: string;
}

type Change = Schemas['UpdateMembershipRequest'];

function buildCompanyChange(company: CompanyChoice | null): Change {
  return company?.id === null
    ? { companyName: company.name }
    : { companyId: company?.id ?? null };
}

export function useMemberActions({ id, name }: Schemas['Membership']) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useUpdateMembership(id);

  /** A change of status ends the review of this member, so it also leaves the screen. */
  function saveChange(change: Change, successMessage: string) {
    update.mutate(change, {
      onSuccess: () => {
        toast.show(successMessage);
        if (change.status) {
          navigation.goBack();
        }
      },
      onError: error => toast.showError(error),
    });
  }

  async function confirmChange(
    prompt: Parameters<typeof confirm>[0],
    change: Change,
    successMessage: string,
  ) {
    if (await confirm(prompt)) {
      saveChange(change, successMessage);
    }
  }

  return {
    savingStatus: update.isPending ? update.variables.status : undefined,
    approveMember: (company: CompanyChoice | null) =>
      saveChange(
        { status: 'approved', ...buildCompanyChange(company) },
        t('pending.approved', { count: 1 }),
      ),
    saveCompany: (company: CompanyChoice | null) =>
      saveChange(buildCompanyChange(company), t('member.companySaved')),
    rejectMember: () =>
      confirmChange(
        {
          title: t('pending.rejectTitle', { count: 1 }),
          message: t('pending.rejectMessage'),
          confirmLabel: t('pending.reject'),
          isDestructive: true,
        },
        { status: 'rejected' },
        t('pending.rejected', { count: 1 }),
      ),
    unlinkOwner: () =>
      confirmChange(
        {
          title: t('member.unlinkTitle', { name }),
          message: t('member.unlinkMessage'),
          confirmLabel: t('member.unlinkConfirm'),
          isDestructive: true,
        },
        { ownerIds: [] },
        t('member.unlinked'),
      ),
    promoteMember: () =>
      confirmChange(
        {
          title: t('member.promoteTitle', { name }),
          message: t('member.promoteMessage'),
          confirmLabel: t('member.roleConfirm'),
        },
        { role: 'manager' },
        t('member.roleSaved'),
      ),
    demoteMember: () =>
      confirmChange(
        {
          title: t('member.demoteTitle', { name }),
          message: t('member.demoteMessage'),
          confirmLabel: t('member.roleConfirm'),
        },
        { role: 'tenant' },
        t('member.roleSaved'),
      ),
    removeMember: () =>
      confirmChange(
        {
          title: t('member.removeTitle', { name }),
          message: t('member.removeMessage'),
          confirmLabel: t('member.removeConfirm'),
          isDestructive: true,
        },
        { status: 'removed' },
        t('member.removed'),
      ),
  };
}
