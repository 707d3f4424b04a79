import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Checkbox,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { PendingMemberRow } from '../components/PendingMemberRow';
import { ReviewButtons } from '../components/ReviewButtons';
import { useSelection } from '../hooks/useSelection';
import { useMemberships, useReviewMemberships } from '../queries';

export function PendingMembersScreen({
  navigation,
}: ScreenProps<'PendingMembers'>) {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const { query, items } = useMemberships({ status: 'pending', search });
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  // A request that is hidden by the search, or that another manager has decided, is not reviewed.
  const selection = items.filter(({ id }) => selectedIds.includes(id));

  return (
    <Screen
      title={t('pending.title')}
      footer={
        items.length > 0 && (
          <ReviewFooter
            selection={selection}
            onReviewed={() => setSelectedIds([])}
          />
        )
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('pending.search')}
          value={search}
          onSearch={setSearch}
        />
        {items.length > 0 && (
          <Checkbox
            label={t('pending.selectAll')}
            isChecked={selection.length === items.length}
            onChange={isChecked =>
              setSelectedIds(isChecked ? items.map(({ id }) => id) : [])
            }
          />
        )}
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={items}
        keyExtractor={membership => membership.id}
        renderItem={membership => (
          <PendingMemberRow
            membership={membership}
            isSelected={selectedIds.includes(membership.id)}
            onToggle={() => toggleId(membership.id)}
            onPress={() =>
              navigation.navigate('AdminMemberDetail', {
                membershipId: membership.id,
              })
            }
          />
        )}
        empty={{
          icon: UserCheck,
          title: t('pending.emptyTitle'),
          message: t('pending.emptyMessage'),
          action: {
            label: t('pending.showJoinCode'),
            onPress: () => navigation.navigate('BuildingDetails'),
          },
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
    </Screen>
  );
}

interface ReviewFooterProps {
  selection: Schemas['Membership'][];
  onReviewed: () => void;
}

function ReviewFooter({ selection, onReviewed }: ReviewFooterProps) {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const toast = useToast();
  const review = useReviewMemberships();
  const [confirmsCompanies, setConfirmsCompanies] = useState(true);
  const count = selection.length;

  async function saveDecision(status: Schemas['ReviewDecision']) {
    try {
      const membershipIds = selection.map(({ id }) => id);
      const { reviewedCount } = await review.mutateAsync({
        membershipIds,
        status,
        confirmsCompanies,
      });
      toast.show(t(`pending.${status}`, { count: reviewedCount }));
      onReviewed();
    } catch (error) {
      toast.showError(error);
    }
  }

  async function rejectSelection() {
    const isConfirmed = await confirm({
      title: t('pending.rejectTitle', { count }),
      message: t('pending.rejectMessage'),
      confirmLabel: t('pending.reject'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveDecision('rejected');
    }
  }

  return (
    <>
      {selection.some(
        membership => membership.requestedCompanyName !== null,
      ) && (
        <Checkbox
          label={t('pending.confirmCompanies')}
          isChecked={confirmsCompanies}
          onChange={setConfirmsCompanies}
        />
      )}
      <ReviewButtons
        approveLabel={
          count > 0
            ? t('pending.approveCount', { count })
            : t('pending.approve')
        }
        isDisabled={count === 0}
        savingStatus={review.isPending ? review.variables.status : null}
        onApprove={() => saveDecision('approved')}
        onReject={rejectSelection}
      />
    </>
  );
}
