import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Avatar,
  FilterChips,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { MemberBadge } from '../components/MemberBadge';
import { useMemberships } from '../queries';

const ROLES = ['owner', 'tenant', 'manager'] as const;

export function MemberListScreen({ navigation }: ScreenProps<'AdminMembers'>) {
  const { t } = useTranslation(['admin', 'common']);
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Schemas['Role'] | 'all'>('all');
  const { query, items } = useMemberships({
    status: 'approved',
    role: role === 'all' ? undefined : role,
    search,
  });

  function clearFilters() {
    setSearch('');
    setRole('all');
  }

  return (
    <Screen title={t('members.title')}>
      <ListToolbar>
        <SearchField
          placeholder={t('pending.search')}
          value={search}
          onSearch={setSearch}
        />
        <FilterChips
          options={[
            { value: 'all', label: t('common:all') },
            ...ROLES.map(value => ({
              value,
              label: t(`common:roles.${value}`),
            })),
          ]}
          value={role}
          onChange={setRole}
        />
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={items}
        keyExtractor={membership => membership.id}
        renderItem={membership => (
          <ListRow
            leading={<Avatar name={membership.name} />}
            title={membership.name}
            subtitle={membership.companyName ?? membership.email}
            trailing={
              <MemberBadge role={membership.role} status={membership.status} />
            }
            onPress={() =>
              navigation.navigate('AdminMemberDetail', {
                membershipId: membership.id,
              })
            }
          />
        )}
        empty={{
          icon: Users,
          title: t('members.emptyTitle'),
          message: t('members.emptyMessage'),
        }}
        isFiltered={search !== '' || role !== 'all'}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
