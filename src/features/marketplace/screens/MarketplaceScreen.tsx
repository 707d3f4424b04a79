import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  FilterChips,
  FloatingActionButton,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  Text,
} from '../../../shared/ui';
import { useCategoryLabel } from '../categories';
import { ListingCard } from '../components/ListingCard';
import { useListedCategories, useListings } from '../queries';

export function MarketplaceScreen({ navigation }: ScreenProps<'Marketplace'>) {
  const { t } = useTranslation(['marketplace', 'common']);
  const hasCompany = Boolean(useBuilding().membership.companyId);
  const getCategoryLabel = useCategoryLabel();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<string>();
  const categories = useListedCategories();
  const { query, listings, totalCount } = useListings({
    search: search || undefined,
    category,
  });
  const categoryOptions = [
    { value: undefined, label: t('common:all') },
    ...categories.map(value => ({ value, label: getCategoryLabel(value) })),
  ];

  function clearFilters() {
    setSearch('');
    setCategory(undefined);
  }

  return (
    <Screen
      title={t('title')}
      floatingAction={
        hasCompany && (
          <FloatingActionButton
            label={t('new')}
            onPress={() => navigation.navigate('ListingForm', {})}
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
        {categories.length > 0 && (
          <FilterChips
            options={categoryOptions}
            value={category}
            onChange={setCategory}
          />
        )}
      </ListToolbar>
      <PagedList
        layout="grid"
        query={query}
        items={listings}
        keyExtractor={listing => listing.id}
        renderItem={listing => <ListingCard listing={listing} />}
        header={
          totalCount ? (
            <Text variant="secondary">{t('count', { count: totalCount })}</Text>
          ) : null
        }
        empty={{
          icon: Store,
          title: t('empty.title'),
          message: hasCompany
            ? t('empty.message')
            : t('empty.messageWithoutCompany'),
        }}
        isFiltered={search !== '' || category !== undefined}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
