import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useInvalidate } from '../../../shared/query';
import { useBuilding } from '../../../shared/session';
import {
  Badge,
  Card,
  IconButton,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Text,
} from '../../../shared/ui';
import { CompanyListings } from '../../marketplace';
import { CompanyLogo } from '../components/CompanyLogo';
import { MemberRow } from '../components/MemberRow';
import { MoveOutRow } from '../components/MoveOutRow';
import { useCompany } from '../queries';
import type { Company, DirectoryMember } from '../types';

export function CompanyDetailScreen({
  navigation,
  route,
}: ScreenProps<'CompanyDetail'>) {
  const { t } = useTranslation('directory');
  const { companyId } = route.params;
  const { isManager } = useBuilding();
  const invalidate = useInvalidate();
  const query = useCompany(companyId);
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('form.editTitle')}
      onPress={() => navigation.navigate('CompanyForm', { companyId })}
    />
  );

  return (
    <QueryScreen title={t('company')} query={query}>
      {company => (
        <Screen title={t('company')} actions={company.canEdit && editButton}>
          <ScreenScroll onRefresh={() => invalidate('company')}>
            <CompanySummary company={company} />
            {company.members && <ContactList members={company.members} />}
            <CompanyListings key={companyId} companyId={companyId} />
            {isManager && <MoveOutRow company={company} />}
          </ScreenScroll>
        </Screen>
      )}
    </QueryScreen>
  );
}

function CompanySummary({ company }: { company: Company }) {
  const { t } = useTranslation('directory');
  const location = useFormat().location(company.floor, company.unitNumber);
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-4">
        <CompanyLogo company={company} size="xl" />
        <View className="flex-1 gap-2">
          <Text role="heading" variant="title">
            {company.name}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            {company.industry !== '' && (
              <Badge tone="info" label={company.industry} />
            )}
            {location !== '' && <Badge icon={MapPin} label={location} />}
          </View>
        </View>
      </View>
      {company.description === '' ? (
        <Text variant="secondary">{t('noDescription')}</Text>
      ) : (
        <Text selectable>{company.description}</Text>
      )}
    </Card>
  );
}

function ContactList({ members }: { members: DirectoryMember[] }) {
  const { t } = useTranslation('directory');
  return (
    <Section title={t('contacts.title')}>
      {members.length === 0 ? (
        <Card>
          <Text variant="secondary">{t('contacts.empty')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {members.map(member => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
