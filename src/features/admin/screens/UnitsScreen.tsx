import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  FloatingActionButton,
  IconButton,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { ListSectionHeader } from '../components/ListSectionHeader';
import { useRegisterFormat } from '../hooks/useRegisterFormat';
import { useBuildingDetails, useUnits } from '../queries';

export function UnitsScreen({ navigation }: ScreenProps<'Units'>) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const { formatUnit, formatOwners } = useRegisterFormat();
  const [search, setSearch] = useState('');
  const { query, items } = useUnits(search);
  const { data: building } = useBuildingDetails();
  const openImport = () => navigation.navigate('UnitImport');

  return (
    <Screen
      title={t('units.title')}
      subtitle={
        building &&
        t('units.summary', {
          units: t('hub.unitCount', { count: building.unitCount }),
          area: format.area(building.totalVotingArea),
        })
      }
      actions={
        <IconButton
          icon={FileUp}
          label={t('import.title')}
          onPress={openImport}
        />
      }
      floatingAction={
        <FloatingActionButton
          label={t('units.add')}
          onPress={() => navigation.navigate('UnitForm', {})}
        />
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('units.search')}
          value={search}
          onSearch={setSearch}
        />
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={items}
        keyExtractor={unit => unit.id}
        renderItem={(unit, index) => (
          <>
            {items[index - 1]?.floor !== unit.floor && (
              <ListSectionHeader title={format.floor(unit.floor)} />
            )}
            <ListRow
              title={formatUnit(unit)}
              subtitle={formatOwners(unit.ownerships)}
              value={format.area(unit.exclusiveArea)}
              onPress={() =>
                navigation.navigate('UnitForm', { unitId: unit.id })
              }
            />
          </>
        )}
        empty={{
          icon: DoorClosed,
          title: t('units.emptyTitle'),
          message: t('units.emptyMessage'),
          action: { label: t('import.title'), onPress: openImport },
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
    </Screen>
  );
}
