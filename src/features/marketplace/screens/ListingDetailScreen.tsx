import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImageGrid, useImageSource } from '../../../shared/images';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Avatar,
  Badge,
  Button,
  IconButton,
  ListRow,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenScroll,
  Text,
  useToast,
} from '../../../shared/ui';
import { HiddenNotice, useContentMenu } from '../../moderation';
import { getCategoryIcon, useCategoryLabel } from '../categories';
import { ContactButton } from '../components/ContactButton';
import { useServedImageId } from '../hooks/useServedImageId';
import { useDeleteListing, useListing } from '../queries';
import type { Listing, ListingDetail } from '../types';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { t } = useTranslation('marketplace');
  const query = useListing(route.params.listingId);
  return (
    <QueryScreen title={t('listing')} query={query}>
      {listing => <ListingView listing={listing} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

interface ListingViewProps {
  listing: ListingDetail;
  onRefresh: () => Promise<unknown>;
}

function ListingView({ listing, onRefresh }: ListingViewProps) {
  const { t } = useTranslation(['marketplace', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const getCategoryLabel = useCategoryLabel();
  const openContentMenu = useContentMenu();
  const deletion = useDeleteListing(listing.id);
  const imageId = useServedImageId(listing);
  const isHidden = listing.status === 'hidden';

  function openEditor() {
    navigation.navigate('ListingForm', { listingId: listing.id });
  }

  async function deleteListing() {
    await deletion.mutateAsync();
    toast.show(t('deleted'));
    navigation.goBack();
  }

  function openMenu() {
    openContentMenu({
      kind: 'listing',
      id: listing.id,
      isOwn: listing.canEdit,
      isHidden,
      onEdit: openEditor,
      onDelete: deleteListing,
    });
  }

  const footer = listing.canEdit ? (
    <Button
      variant="secondary"
      icon={Pencil}
      label={t('form.editTitle')}
      onPress={openEditor}
    />
  ) : (
    <ContactButton contacts={listing.contacts} />
  );

  return (
    <Screen
      title={t('listing')}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('common:moreActions')}
          onPress={openMenu}
        />
      }
      footer={!isHidden && footer}
    >
      <ScreenScroll onRefresh={onRefresh}>
        {isHidden && <HiddenNotice />}
        {imageId !== null && <RemoteImageGrid imageIds={[imageId]} />}
        <View className="gap-2">
          <View className="flex-row items-center justify-between gap-3">
            <Badge
              tone="info"
              icon={getCategoryIcon(listing.category)}
              label={getCategoryLabel(listing.category)}
            />
            <Text variant="caption">
              {format.relativeTime(listing.createdAt)}
            </Text>
          </View>
          <Text role="heading" variant="title">
            {listing.title}
          </Text>
          <Text
            variant="heading"
            color={listing.priceText ? 'primary' : 'muted'}
          >
            {listing.priceText ?? t('priceOnRequest')}
          </Text>
          <Text selectable className="pt-2">
            {listing.description}
          </Text>
        </View>
        <ProviderRow listing={listing} />
      </ScreenScroll>
    </Screen>
  );
}

function ProviderRow({ listing }: { listing: Listing }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const format = useFormat();
  const logoSource = useImageSource(listing.companyLogoImageId, 'thumbnail');
  const { companyId, companyName, companyFloor, companyUnitNumber } = listing;
  return (
    <RowGroup title={t('offeredBy')}>
      <ListRow
        leading={
          <Avatar name={companyName} source={logoSource} shape="square" />
        }
        title={companyName}
        subtitle={format.location(companyFloor, companyUnitNumber)}
        onPress={() => navigation.navigate('CompanyDetail', { companyId })}
      />
    </RowGroup>
  );
}
