import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useBuilding, useSession } from '../../../shared/session';
import {
  Avatar,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { AccountActions, OfficeContact } from '../../auth';
import { BiometricToggle } from '../components/BiometricToggle';
import { DisplaySettings } from '../components/DisplaySettings';
import { NotificationSettings } from '../components/NotificationSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const { deviceInfo } = useServices();
  const { user } = useSession();
  const { name: buildingName, membership } = useBuilding();

  return (
    <Screen title={t('title')}>
      <ScreenScroll>
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.name} size="lg" />}
            title={user.name}
            subtitle={user.email}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </RowGroup>
        <NotificationSettings />
        <RowGroup title={t('security')}>
          <BiometricToggle />
          <ListRow
            icon={KeyRound}
            tone="neutral"
            title={t('changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon={Smartphone}
            tone="neutral"
            title={t('devices.title')}
            onPress={() => navigation.navigate('SignedInDevices')}
          />
        </RowGroup>
        <DisplaySettings />
        <RowGroup title={t('building')}>
          <ListRow
            icon={Building2}
            title={t('auth:buildingPicker.switchTitle')}
            subtitle={buildingName}
            onPress={() => navigation.navigate('BuildingPicker')}
          />
          <ListRow
            icon={Plus}
            tone="neutral"
            title={t('auth:join.title')}
            onPress={() => navigation.navigate('JoinBuilding')}
          />
        </RowGroup>
        <OfficeContact building={membership.building} />
        <AccountActions
          footer={t('version', { version: deviceInfo.appVersion })}
        />
      </ScreenScroll>
    </Screen>
  );
}
