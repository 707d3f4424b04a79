import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Vote from 'lucide-react-native/icons/vote';
import { View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { useBuilding, useSession } from '../../../shared/session';
import {
  Avatar,
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  Text,
} from '../../../shared/ui';
import { OutboxLink } from '../../outbox';

export function MoreScreen() {
  const { t } = useTranslation(['more', 'admin', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const building = useBuilding();

  return (
    <Screen variant="tab" title={t('common:tabs.more')}>
      <ScreenScroll>
        <Card className="flex-row items-center gap-3">
          <Avatar name={user.name} size="lg" />
          <View className="flex-1">
            <Text variant="heading">{user.name}</Text>
            <Text variant="secondary">{`${t(`common:roles.${building.role}`)} · ${building.name}`}</Text>
          </View>
        </Card>
        <OutboxLink />
        <RowGroup title={t('buildingSection')}>
          <ListRow
            icon={Vote}
            tone="highlight"
            title={t('votes.title')}
            subtitle={t('votes.description')}
            onPress={() => navigation.navigate('Votes')}
          />
          <ListRow
            icon={Building}
            tone="info"
            title={t('directory.title')}
            subtitle={t('directory.description')}
            onPress={() => navigation.navigate('Directory')}
          />
          <ListRow
            icon={Store}
            tone="success"
            title={t('marketplace.title')}
            subtitle={t('marketplace.description')}
            onPress={() => navigation.navigate('Marketplace')}
          />
          <ListRow
            icon={Sparkles}
            tone="warning"
            title={t('assistant.title')}
            subtitle={t('assistant.description')}
            onPress={() => navigation.navigate('Assistant')}
          />
        </RowGroup>
        <RowGroup>
          {building.role === 'owner' && (
            <ListRow
              icon={DoorClosed}
              tone="neutral"
              title={t('admin:ownUnits.title')}
              subtitle={t('admin:ownUnits.subtitle')}
              onPress={() => navigation.navigate('OwnUnits')}
            />
          )}
          {building.isManager && (
            <ListRow
              icon={ShieldCheck}
              tone="neutral"
              title={t('admin.title')}
              subtitle={t('admin.description')}
              onPress={() => navigation.navigate('Admin')}
            />
          )}
          <ListRow
            icon={Settings}
            tone="neutral"
            title={t('settings.title')}
            subtitle={t('settings.description')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
