import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import { Badge, Card, Icon, Text } from '../../../shared/ui';
import type { Company } from '../types';
import { CompanyLogo } from './CompanyLogo';

export function CompanyCard({ company }: { company: Company }) {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { membership } = useBuilding();
  const location = useFormat().location(company.floor, company.unitNumber);
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() =>
        navigation.navigate('CompanyDetail', { companyId: company.id })
      }
    >
      <CompanyLogo company={company} size="lg" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" numberOfLines={2} className="shrink">
            {company.name}
          </Text>
          {membership.companyId === company.id && (
            <Badge tone="info" label={t('ownCompany')} />
          )}
        </View>
        {company.industry !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {company.industry}
          </Text>
        )}
        {location !== '' && (
          <View className="flex-row items-center gap-1 pt-0.5">
            <Icon icon={MapPin} size={12} color="muted" />
            <Text variant="caption" numberOfLines={1} className="shrink">
              {location}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
