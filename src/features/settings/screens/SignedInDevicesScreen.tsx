import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ListRow,
  QueryView,
  RowGroup,
  RowListSkeleton,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { useActiveSessions } from '../queries';

function DeviceRow({
  platform,
  isCurrent,
  lastUsedAt,
}: Schemas['ActiveSession']) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  return (
    <ListRow
      icon={Smartphone}
      tone={isCurrent ? 'info' : 'neutral'}
      title={t(`devices.platforms.${platform ?? 'unknown'}`)}
      subtitle={
        isCurrent
          ? t('devices.current')
          : t('devices.lastUsed', { date: format.date(lastUsedAt) })
      }
    />
  );
}

export function SignedInDevicesScreen({
  navigation,
}: ScreenProps<'SignedInDevices'>) {
  const { t } = useTranslation('settings');
  const query = useActiveSessions();
  return (
    <Screen title={t('devices.title')}>
      <QueryView query={query} skeleton={<RowListSkeleton />}>
        {({ items: sessions }) => (
          <ScreenScroll onRefresh={query.refetch}>
            <RowGroup footer={t('devices.footer')}>
              {sessions.map(session => (
                <DeviceRow key={session.id} {...session} />
              ))}
            </RowGroup>
            {sessions.length > 1 && (
              <RowGroup>
                <ListRow
                  icon={LogOut}
                  isDestructive
                  title={t('devices.signOutOthers')}
                  onPress={() => navigation.navigate('SignOutOtherDevices')}
                />
              </RowGroup>
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
