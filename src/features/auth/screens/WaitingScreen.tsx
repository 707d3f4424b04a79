import { useQueryClient } from '@tanstack/react-query';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { ACCOUNT_QUERY_KEY, useSession } from '../../../shared/session';
import {
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { AccountActions } from '../components/AccountActions';
import { Hero } from '../components/Hero';
import { MembershipRow } from '../components/MembershipRow';
import { OfficeContact } from '../components/OfficeContact';

/** Shown while the user has no approved membership. The navigator leaves it on approval. */
export function WaitingScreen({
  navigation,
}: ScreenProps<'WaitingForApproval'>) {
  const { t } = useTranslation('auth');
  const queryClient = useQueryClient();
  const { user, memberships } = useSession();
  const featuredMembership =
    memberships.find(({ status }) => status === 'pending') ??
    memberships.at(-1);
  const isPending = featuredMembership?.status === 'pending';
  const messageKey = isPending
    ? 'pending'
    : featuredMembership?.status === 'rejected'
      ? 'rejected'
      : 'removed';

  return (
    <Screen>
      <ScreenScroll
        onRefresh={() =>
          queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY })
        }
      >
        <Hero
          emblem={
            <IconTile
              size="lg"
              icon={isPending ? Hourglass : DoorClosed}
              tone={isPending ? 'warning' : 'neutral'}
            />
          }
          title={t(`waiting.${messageKey}.title`)}
          message={t(`waiting.${messageKey}.message`)}
        />
        <RowGroup>
          {memberships.map(membership => (
            <MembershipRow key={membership.id} membership={membership} />
          ))}
          <ListRow
            icon={Plus}
            tone="neutral"
            title={t(isPending ? 'join.title' : 'waiting.applyAgain')}
            onPress={() => navigation.navigate('JoinBuilding')}
          />
        </RowGroup>
        {featuredMembership && (
          <OfficeContact building={featuredMembership.building} />
        )}
        <AccountActions footer={t('signedInAs', { email: user.email })} />
      </ScreenScroll>
    </Screen>
  );
}
