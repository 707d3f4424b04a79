import Building from 'lucide-react-native/icons/building-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  Button,
  FloatingActionButton,
  ListToolbar,
  PagedList,
  RowListSkeleton,
  Screen,
  SearchField,
  Text,
} from '../../../shared/ui';
import { CompanyCard } from '../components/CompanyCard';
import { MenuFilter } from '../components/MenuFilter';
import { useCompanies, useCompanyFilters } from '../queries';

export function DirectoryScreen({ navigation }: ScreenProps<'Directory'>) {
  const { t } = useTranslation('directory');
  const format = useFormat();
  const { isManager } = useBuilding();
  const [search, setSearch] = useState('');
  const [industry, setIndustry] = useState<string>();
  const [floor, setFloor] = useState<number>();
  const { industries, floors } = useCompanyFilters();
  const { query, companies, totalCount } = useCompanies({
    search: search || undefined,
    industry,
    floor,
  });

  function clearFilters() {
    setSearch('');
    setIndustry(undefined);
    setFloor(undefined);
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <Button
          size="sm"
          variant="ghost"
          icon={Users}
          label={t('members.title')}
          onPress={() => navigation.navigate('Members')}
        />
      }
      floatingAction={
        isManager && (
          <FloatingActionButton
            label={t('form.newTitle')}
            onPress={() => navigation.navigate('CompanyForm', {})}
          />
        )
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('search')}
          value={search}
          onSearch={setSearch}
        />
        <View className="flex-row flex-wrap items-center gap-x-2">
          <MenuFilter
            label={t('industry')}
            options={industries.map(value => ({ value, label: value }))}
            value={industry}
            onChange={setIndustry}
          />
          <MenuFilter
            label={t('floor')}
            options={floors.map(value => ({
              value,
              label: format.floor(value),
            }))}
            value={floor}
            onChange={setFloor}
          />
          {totalCount !== undefined && (
            <Text variant="secondary" aria-live="polite" className="ml-auto">
              {t('count', { count: totalCount })}
            </Text>
          )}
        </View>
      </ListToolbar>
      <PagedList
        query={query}
        items={companies}
        keyExtractor={company => company.id}
        renderItem={company => <CompanyCard company={company} />}
        skeleton={<RowListSkeleton />}
        empty={{
          icon: Building,
          title: t('empty.title'),
          message: isManager ? t('empty.managerMessage') : t('empty.message'),
        }}
        isFiltered={
          search !== '' || industry !== undefined || floor !== undefined
        }
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
