import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import {
  Button,
  Card,
  QueryView,
  Section,
  Skeleton,
  Text,
} from '../../../shared/ui';
import { useListings } from '../queries';
import { ListingCard } from './ListingCard';

/** The section of a company's profile that shows its listings. */
export function CompanyListings({ companyId }: { companyId: string }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const { membership } = useBuilding();
  const { query, listings } = useListings({ companyId });
  const addAction = {
    label: t('new'),
    onPress: () => navigation.navigate('ListingForm', {}),
  };

  return (
    <Section
      title={t('company.title')}
      action={membership.companyId === companyId ? addAction : undefined}
    >
      <QueryView
        query={query}
        skeleton={<Skeleton className="h-48 rounded-2xl" />}
      >
        {() =>
          listings.length === 0 ? (
            <Card>
              <Text variant="secondary">{t('company.empty')}</Text>
            </Card>
          ) : (
            <View className="-m-1.5 flex-row flex-wrap">
              {listings.map(listing => (
                <View key={listing.id} className="w-1/2 p-1.5">
                  <ListingCard listing={listing} />
                </View>
              ))}
            </View>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('company.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
