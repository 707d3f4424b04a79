import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useSession } from '../../../shared/session';
import {
  ListRow,
  Logo,
  RowGroup,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { AccountActions } from '../components/AccountActions';
import { Hero } from '../components/Hero';
import { MembershipRow } from '../components/MembershipRow';

/** The first screen of a user with several buildings, and later the way to switch between them. */
export function BuildingPickerScreen({
  navigation,
}: ScreenProps<'BuildingPicker'>) {
  const { t } = useTranslation('auth');
  const {
    user,
    memberships,
    approvedMemberships,
    currentMembership,
    selectBuilding,
  } = useSession();
  const pendingMemberships = memberships.filter(
    ({ status }) => status === 'pending',
  );

  return (
    <Screen
      title={currentMembership ? t('buildingPicker.switchTitle') : undefined}
    >
      <ScreenScroll>
        {!currentMembership && (
          <Hero
            emblem={<Logo />}
            title={t('buildingPicker.title')}
            message={t('buildingPicker.message')}
          />
        )}
        <RowGroup>
          {approvedMemberships.map(membership => {
            const isCurrent = membership.id === currentMembership?.id;
            return (
              <MembershipRow
                key={membership.id}
                membership={membership}
                isCurrent={isCurrent}
                onPress={() =>
                  isCurrent
                    ? navigation.goBack()
                    : selectBuilding(membership.building.id)
                }
              />
            );
          })}
          {pendingMemberships.map(membership => (
            <MembershipRow key={membership.id} membership={membership} />
          ))}
          <ListRow
            icon={Plus}
            tone="neutral"
            title={t('join.title')}
            onPress={() => navigation.navigate('JoinBuilding')}
          />
        </RowGroup>
        {!currentMembership && (
          <AccountActions footer={t('signedInAs', { email: user.email })} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
