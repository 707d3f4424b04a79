import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Avatar,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenScroll,
  Text,
} from '../../../shared/ui';
import { MemberBadge } from '../components/MemberBadge';
import { MemberCompanySection } from '../components/MemberCompanySection';
import { MemberOwnerSection } from '../components/MemberOwnerSection';
import { ReviewButtons } from '../components/ReviewButtons';
import {
  useMemberActions,
  type CompanyChoice,
} from '../hooks/useMemberActions';
import { useMembership } from '../queries';

interface MembershipProps {
  membership: Schemas['Membership'];
}

export function MemberDetailScreen({
  route,
}: ScreenProps<'AdminMemberDetail'>) {
  const { t } = useTranslation('admin');
  const query = useMembership(route.params.membershipId);

  if (query.data) {
    return <MemberDetail membership={query.data} />;
  }
  return (
    <Screen title={t('member.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function buildCompanyChoice(
  id: string | null,
  name: string | null,
): CompanyChoice | null {
  return name === null ? null : { id, name };
}

function MemberDetail({ membership }: MembershipProps) {
  const { t } = useTranslation('admin');
  const actions = useMemberActions(membership);
  const { status, role, requestedCompanyId, requestedCompanyName } = membership;
  // A pending member's company is saved with the approval.
  const [pendingCompany, setPendingCompany] = useState(
    buildCompanyChoice(requestedCompanyId, requestedCompanyName),
  );
  const isPending = status === 'pending';
  const isApproved = status === 'approved';
  const isManager = role === 'manager';

  return (
    <Screen
      title={t('member.title')}
      footer={
        isPending && (
          <ReviewButtons
            approveLabel={t('pending.approve')}
            savingStatus={actions.savingStatus}
            onApprove={() => actions.approveMember(pendingCompany)}
            onReject={actions.rejectMember}
          />
        )
      }
    >
      <ScreenScroll>
        <MemberHeader membership={membership} />
        {isPending && (
          <MemberCompanySection
            company={pendingCompany}
            requestedName={requestedCompanyName}
            onChange={setPendingCompany}
          />
        )}
        {isApproved && (
          <MemberCompanySection
            company={buildCompanyChoice(
              membership.companyId,
              membership.companyName,
            )}
            requestedName={requestedCompanyName}
            onChange={actions.saveCompany}
          />
        )}
        {(isPending || isApproved) && !isManager && (
          <MemberOwnerSection
            membership={membership}
            onUnlink={actions.unlinkOwner}
          />
        )}
        {isApproved && (
          <RowGroup>
            <ListRow
              icon={ShieldCheck}
              title={t(isManager ? 'member.demote' : 'member.promote')}
              hasChevron={false}
              onPress={isManager ? actions.demoteMember : actions.promoteMember}
            />
            <ListRow
              icon={UserMinus}
              isDestructive
              title={t('member.remove')}
              onPress={actions.removeMember}
            />
          </RowGroup>
        )}
      </ScreenScroll>
    </Screen>
  );
}

function MemberHeader({ membership }: MembershipProps) {
  const { t } = useTranslation('admin');
  const format = useFormat();

  return (
    <View className="items-center gap-2">
      <Avatar name={membership.name} size="xl" />
      <View className="items-center">
        <Text variant="title" className="text-center">
          {membership.name}
        </Text>
        <Text variant="secondary" selectable className="text-center">
          {membership.email}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <MemberBadge role={membership.role} status={membership.status} />
        <Text variant="caption">
          {t('member.signedUp', { date: format.date(membership.createdAt) })}
        </Text>
      </View>
    </View>
  );
}
