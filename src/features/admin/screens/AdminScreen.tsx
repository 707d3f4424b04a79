import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Ruler from 'lucide-react-native/icons/ruler';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import {
  Callout,
  ListRow,
  QueryView,
  RowGroup,
  RowListSkeleton,
  Screen,
  ScreenScroll,
  StatTile,
} from '../../../shared/ui';
import { useOpenReportCount } from '../../moderation';
import { useBuildingDetails } from '../queries';

export function AdminScreen() {
  const { t } = useTranslation('admin');
  const query = useBuildingDetails();

  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeleton={<RowListSkeleton />}>
        {building => (
          <ScreenScroll onRefresh={query.refetch}>
            <BuildingSummary building={building} />
            <AdminMenu building={building} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function BuildingSummary({ building }: { building: Schemas['Building'] }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const format = useFormat();

  if (building.unitCount === 0) {
    return (
      <Callout
        tone="info"
        icon={FileUp}
        title={t('hub.setUpTitle')}
        message={t('hub.setUpMessage')}
        action={{
          label: t('import.title'),
          onPress: () => navigation.navigate('UnitImport'),
        }}
      />
    );
  }
  return (
    <View className="flex-row gap-3">
      <StatTile
        icon={Users}
        label={t('hub.members')}
        value={format.number(building.memberCount)}
        caption={t('hub.pendingCount', { count: building.pendingMemberCount })}
      />
      <StatTile
        icon={Ruler}
        label={t('hub.votingArea')}
        value={format.area(Math.round(building.totalVotingArea))}
        caption={t('hub.unitCount', { count: building.unitCount })}
      />
    </View>
  );
}

function AdminMenu({ building }: { building: Schemas['Building'] }) {
  const { t } = useTranslation(['admin', 'auditLog']);
  const navigation = useNavigation();
  const openReportCount = useOpenReportCount();
  const { ownerCount, linkedOwnerCount } = building;

  return (
    <>
      <RowGroup title={t('hub.reviewSection')}>
        <ListRow
          icon={UserPlus}
          tone="warning"
          title={t('pending.title')}
          badgeCount={building.pendingMemberCount}
          onPress={() => navigation.navigate('PendingMembers')}
        />
        <ListRow
          icon={Flag}
          tone="danger"
          title={t('hub.reports')}
          badgeCount={openReportCount}
          onPress={() => navigation.navigate('Reports')}
        />
      </RowGroup>
      <RowGroup title={t('hub.peopleSection')}>
        <ListRow
          icon={Users}
          title={t('members.title')}
          onPress={() => navigation.navigate('AdminMembers')}
        />
        <ListRow
          icon={Building}
          title={t('hub.companies')}
          onPress={() => navigation.navigate('Directory')}
        />
      </RowGroup>
      <RowGroup title={t('hub.registerSection')}>
        <ListRow
          icon={DoorClosed}
          tone="success"
          title={t('units.title')}
          onPress={() => navigation.navigate('Units')}
        />
        <ListRow
          icon={KeyRound}
          tone="success"
          title={t('owners.title')}
          subtitle={
            ownerCount > 0
              ? t('hub.linkedOwners', {
                  linked: linkedOwnerCount,
                  total: ownerCount,
                })
              : null
          }
          onPress={() => navigation.navigate('Owners')}
        />
        <ListRow
          icon={FileUp}
          tone="success"
          title={t('import.title')}
          onPress={() => navigation.navigate('UnitImport')}
        />
      </RowGroup>
      <RowGroup title={t('hub.buildingSection')}>
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('building.title')}
          subtitle={t('building.subtitle')}
          onPress={() => navigation.navigate('BuildingDetails')}
        />
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title={t('auditLog:title')}
          subtitle={t('auditLog:subtitle')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </RowGroup>
    </>
  );
}
