import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImage } from '../../../shared/images';
import { Badge, Icon, Text } from '../../../shared/ui';
import { getCategoryIcon } from '../categories';
import { useServedImageId } from '../hooks/useServedImageId';
import type { Listing } from '../types';

export function ListingCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const imageId = useServedImageId(listing);
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('ListingDetail', { listingId: listing.id })
      }
      className="grow overflow-hidden rounded-2xl border border-border bg-card active:opacity-70"
    >
      <View className="aspect-[4/3] w-full items-center justify-center bg-muted">
        {imageId ? (
          <RemoteImage imageId={imageId} />
        ) : (
          <Icon
            icon={getCategoryIcon(listing.category)}
            size={36}
            color="muted"
          />
        )}
        {listing.status === 'hidden' && (
          <View className="absolute left-2 top-2">
            <Badge tone="warning" icon={EyeOff} label={t('hidden')} />
          </View>
        )}
      </View>
      <View className="grow gap-0.5 p-3">
        <Text variant="caption" numberOfLines={1}>
          {listing.companyName}
        </Text>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text
          variant="label"
          color={listing.priceText ? 'primary' : 'muted'}
          numberOfLines={2}
          className="mt-auto pt-1"
        >
          {listing.priceText ?? t('priceOnRequest')}
        </Text>
      </View>
    </Pressable>
  );
}
