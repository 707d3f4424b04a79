import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Badge,
  Callout,
  FilterChips,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { useRegisterFormat } from '../hooks/useRegisterFormat';
import { useOwners } from '../queries';

const FILTERS = {
  all: {},
  withoutAccount: { hasAccount: false },
  sameName: { hasDuplicateName: true },
};

export function OwnersScreen({ navigation }: ScreenProps<'Owners'>) {
  const { t } = useTranslation(['admin', 'common']);
  const { formatOwnedUnits } = useRegisterFormat();
  const [search, setSearch] = useState('');
  const [filterName, setFilterName] = useState<keyof typeof FILTERS>('all');
  const { query, items } = useOwners({ ...FILTERS[filterName], search });

  function clearFilters() {
    setSearch('');
    setFilterName('all');
  }

  return (
    <Screen title={t('owners.title')}>
      <ListToolbar>
        <SearchField
          placeholder={t('owners.search')}
          value={search}
          onSearch={setSearch}
        />
        <FilterChips
          options={[
            { value: 'all', label: t('common:all') },
            { value: 'withoutAccount', label: t('owners.withoutAccount') },
            { value: 'sameName', label: t('owners.sameName') },
          ]}
          value={filterName}
          onChange={setFilterName}
        />
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={items}
        header={
          filterName === 'sameName' &&
          items.length > 0 && (
            <Callout tone="info" message={t('owners.sameNameHint')} />
          )
        }
        keyExtractor={owner => owner.id}
        renderItem={owner => (
          <ListRow
            title={owner.name}
            subtitle={formatOwnedUnits(owner.units)}
            trailing={
              owner.membershipId !== null && (
                <View>
                  <Badge tone="success" label={t('owners.hasAccount')} />
                </View>
              )
            }
            onPress={() =>
              navigation.navigate('OwnerForm', { ownerId: owner.id })
            }
          />
        )}
        empty={{
          icon: KeyRound,
          title: t('owners.emptyTitle'),
          message: t('owners.emptyMessage'),
          action: {
            label: t('import.title'),
            onPress: () => navigation.navigate('UnitImport'),
          },
        }}
        isFiltered={search !== '' || filterName !== 'all'}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
