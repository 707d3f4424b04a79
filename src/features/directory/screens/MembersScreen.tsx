import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from '../../../shared/i18n';
import {
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { MemberRow } from '../components/MemberRow';
import { useMembers } from '../queries';

export function MembersScreen() {
  const { t } = useTranslation('directory');
  const [search, setSearch] = useState('');
  const { query, members, totalCount } = useMembers(search);
  return (
    <Screen
      title={t('members.title')}
      subtitle={
        totalCount === undefined
          ? null
          : t('members.count', { count: totalCount })
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('members.search')}
          value={search}
          onSearch={setSearch}
        />
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={members}
        keyExtractor={member => member.userId}
        renderItem={member => (
          <MemberRow
            member={member}
            subtitle={
              member.isManager
                ? t('members.managementOffice')
                : member.companyName
            }
          />
        )}
        empty={{ icon: Users, title: t('members.empty') }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
    </Screen>
  );
}
